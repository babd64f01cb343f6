import { useState, type ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { RowList } from '@/components/common/RowList';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { useDocumentActions } from '@/components/pages/editor/useDocumentActions';
import { hasAirMeasurement } from '@/domain/condensation/assessRoomAir';
import { listMeasuredFigures } from '@/domain/condensation/describeAir';
import { AirCard } from './AirCard';
import { AirFigures } from './AirFigures';
import { AirSheet } from './AirSheet';

export function OutsideAirCard(): ReactElement {
  const isReadOnly = useIsReadOnly();
  const outsideAir = useDocument((document) => document.outsideAir);
  const { updateGroup } = useDocumentActions();
  const [isEditing, setIsEditing] = useState(false);
  const isMeasured = hasAirMeasurement(outsideAir);

  return (
    <>
      {isMeasured && (
        <AirCard title="Outside air" editLabel="Edit outside air" onEdit={() => setIsEditing(true)}>
          <AirFigures figures={listMeasuredFigures(outsideAir)} />
        </AirCard>
      )}
      {!isMeasured && !isReadOnly && (
        <Card>
          <RowList>
            <ListRow
              icon="weather-partly-cloudy"
              title="Outside air"
              subtitle="Compare each room with outside"
              accessibilityLabel="Outside air"
              onPress={() => setIsEditing(true)}
            />
          </RowList>
        </Card>
      )}
      {isEditing && (
        <AirSheet
          title="Outside air"
          subtitle="Measured once for the visit"
          air={outsideAir}
          onChange={(changes) => updateGroup('outsideAir', changes)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
