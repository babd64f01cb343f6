import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useIsReadOnly } from '@/components/pages/editor/useDocument';
import { RoomPlanView } from '@/components/pages/plan/RoomPlanView';
import { ScanRoomButton } from '@/components/pages/scan/ScanRoomButton';
import type { Room } from '@/domain/document/schema';
import { describePlan } from '@/domain/plan/labels';

/** Leaves the first readings in view beneath the plan. */
const MAX_PLAN_HEIGHT = 240;

export function RoomPlanCard({ room }: { room: Room }): ReactElement {
  const navigation = useAppNavigation();
  const isReadOnly = useIsReadOnly();

  const editButton = !isReadOnly && (
    <Button
      isCompact
      variant="tonal"
      icon="pencil-ruler"
      label={room.plan ? 'Edit' : 'Draw plan'}
      accessibilityLabel={room.plan ? 'Edit plan' : 'Draw plan'}
      onPress={() => navigation.navigate('PlanEditor', { roomId: room.id })}
    />
  );

  if (room.plan === null) {
    return (
      <Card title="Plan" subtitle="Not drawn">
        {editButton && <ScanRoomButton roomId={room.id}>{editButton}</ScanRoomButton>}
      </Card>
    );
  }

  return (
    <Card title="Plan" subtitle={describePlan(room.plan)} action={editButton}>
      <RoomPlanView room={room} maxHeight={MAX_PLAN_HEIGHT} />
    </Card>
  );
}
