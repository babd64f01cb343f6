import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import type { LabelledAction } from '@/components/common/types';
import { useServices } from '@/components/hooks/useServices';
import { useDocumentFields, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { formatLength } from '@/domain/plan/labels';
import { createTreatment } from '@/domain/treatments/createTreatment';
import { listUntreatedAreas, type DampArea } from '@/domain/treatments/dampAreas';
import type { Treatment } from '@/domain/treatments/schema';
import { TreatmentRow } from './TreatmentRow';
import { TreatmentSheet } from './TreatmentSheet';

/** The treatments of the open document, and the damp segments that can become treatments. */
export function TreatmentList(): ReactElement {
  const { createId } = useServices();
  const { rooms, treatments } = useDocumentFields('rooms', 'treatments');
  const isReadOnly = useIsReadOnly();
  const [editedTreatment, setEditedTreatment] = useState<Treatment | null>(null);
  const offeredAreas = isReadOnly
    ? []
    : rooms.flatMap((room) => listUntreatedAreas(room, treatments));

  function addTreatment(dampArea?: DampArea): void {
    setEditedTreatment({ ...createTreatment(createId(), treatments.at(-1)), ...dampArea });
  }

  const addAction: LabelledAction = {
    label: 'Add treatment',
    icon: 'plus',
    onPress: () => addTreatment(),
  };

  function renderEmptyList(): ReactElement {
    if (isReadOnly) return <AppText color="textSecondary">No treatments were recorded.</AppText>;
    return (
      <EmptyState
        isCompact
        icon="wall"
        title="No treatments yet"
        message="Record what was done in each area."
        action={addAction}
      />
    );
  }

  return (
    <>
      <Card title="Treatments">
        {treatments.length === 0 ? (
          renderEmptyList()
        ) : (
          <>
            <RowList>
              {treatments.map((treatment) => (
                <TreatmentRow
                  key={treatment.id}
                  treatment={treatment}
                  onEdit={isReadOnly ? undefined : setEditedTreatment}
                />
              ))}
            </RowList>
            {!isReadOnly && <Button {...addAction} variant="tonal" isCompact />}
          </>
        )}
      </Card>
      {offeredAreas.length > 0 && (
        <Card title="Damp runs on the plan" subtitle="Tap one that you treated.">
          <RowList>
            {offeredAreas.map((dampArea) => (
              <ListRow
                key={`${dampArea.roomId} ${dampArea.area}`}
                icon="water-outline"
                iconTone="error"
                title={dampArea.area}
                subtitle={formatLength(dampArea.lengthM)}
                trailing={<Icon name="plus" color="accent" />}
                hasChevron={false}
                onPress={() => addTreatment(dampArea)}
              />
            ))}
          </RowList>
        </Card>
      )}
      {editedTreatment && (
        <TreatmentSheet
          initialTreatment={editedTreatment}
          onClose={() => setEditedTreatment(null)}
        />
      )}
    </>
  );
}
