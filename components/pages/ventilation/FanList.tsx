import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import type { LabelledAction } from '@/components/common/types';
import { useServices } from '@/components/hooks/useServices';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { DocumentEquipmentCard } from '@/components/pages/equipment/DocumentEquipmentCard';
import { createFan } from '@/domain/ventilation/editFan';
import type { Fan } from '@/domain/ventilation/schema';
import { FanCard } from './FanCard';
import { FanSheet } from './FanSheet';

/** The fans of the open document, then `children`, then the test instrument, as sibling cards. */
export function FanList({ children }: { children?: ReactNode }): ReactElement {
  const { createId } = useServices();
  const fans = useDocument((document) => document.fans);
  const purpose = useDocument(({ ventilation }) => ventilation.purpose);
  const isCertificate = useDocument(({ type }) => type === 'ventCert');
  const isReadOnly = useIsReadOnly();
  const [editedFan, setEditedFan] = useState<Fan | null>(null);

  const addAction: LabelledAction = {
    label: 'Add fan',
    icon: 'plus',
    onPress: () => setEditedFan(createFan(createId, purpose, fans.at(-1))),
  };

  function renderAddAction(): ReactElement {
    const button = <Button {...addAction} variant="tonal" isCompact />;
    if (fans.length > 0) return button;
    if (!isCertificate) {
      return <Card title="Fan tests" subtitle="Measured airflow" action={button} />;
    }
    return (
      <Card>
        <EmptyState
          isCompact
          icon="fan"
          title="No fans yet"
          message="Choose the room and type what you measured. The required rate fills itself in."
          action={addAction}
        />
      </Card>
    );
  }

  return (
    <>
      {fans.map((fan) => (
        <FanCard key={fan.id} fan={fan} onEdit={isReadOnly ? undefined : setEditedFan} />
      ))}
      {!isReadOnly && renderAddAction()}
      {children}
      {(isCertificate || fans.length > 0) && <DocumentEquipmentCard slot="instrumentId" />}
      {editedFan && <FanSheet initialFan={editedFan} onClose={() => setEditedFan(null)} />}
    </>
  );
}
