import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useIsReadOnly } from '@/components/pages/editor/useDocument';
import { RoomPlanView } from '@/components/pages/plan/RoomPlanView';
import { ScanRoomButton } from '@/components/pages/scan/ScanRoomButton';
import { SIZES } from '@/constants/theme';
import type { Room } from '@/domain/document/schema';
import { describePlan } from '@/domain/plan/labels';

/** Leaves the first readings in view beneath the plan. */
const MAX_PLAN_HEIGHT_PT = 240;
const MAX_TABLET_PLAN_HEIGHT_PT = 400;

export function RoomPlanCard({ room }: { room: Room }): ReactElement {
  const navigation = useAppNavigation();
  const isReadOnly = useIsReadOnly();
  const isTablet = useWindowDimensions().width >= SIZES.maxContentWidth;
  const openPlan = (): void => navigation.navigate('PlanEditor', { roomId: room.id });

  if (room.plan === null) {
    return (
      <Card title="Plan" subtitle="Not drawn">
        {!isReadOnly && (
          <ScanRoomButton roomId={room.id}>
            <Button
              isCompact
              variant="tonal"
              icon="pencil-ruler"
              label="Draw plan"
              onPress={openPlan}
            />
          </ScanRoomButton>
        )}
      </Card>
    );
  }

  const actionLabel = isReadOnly ? 'View' : 'Edit';
  return (
    <Card
      title="Plan"
      subtitle={describePlan(room.plan)}
      action={
        <Button
          isCompact
          variant="tonal"
          icon={isReadOnly ? 'magnify-plus-outline' : 'pencil-ruler'}
          label={actionLabel}
          accessibilityLabel={`${actionLabel} plan`}
          onPress={openPlan}
        />
      }
    >
      <RoomPlanView
        room={room}
        maxHeight={isTablet ? MAX_TABLET_PLAN_HEIGHT_PT : MAX_PLAN_HEIGHT_PT}
      />
    </Card>
  );
}
