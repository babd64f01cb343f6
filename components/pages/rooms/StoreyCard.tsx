import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { StoreyPlanView } from '@/components/pages/plan/StoreyPlanView';
import { formatStorey } from '@/domain/format/storey';
import { describeRooms } from '@/domain/plan/labels';

/** One room drawn at full width would push the room list off the screen. */
const SINGLE_ROOM_PLAN_HEIGHT = 170;

export function StoreyCard({ storey }: { storey: number }): ReactElement {
  const navigation = useAppNavigation();
  const isReadOnly = useIsReadOnly();
  const rooms = useDocument((document) => document.rooms.filter((room) => room.storey === storey));
  const plannedRoomCount = rooms.filter(({ plan }) => plan !== null).length;
  const title = formatStorey(storey);
  const actionLabel = isReadOnly ? 'View' : 'Arrange';

  return (
    <Card
      title={title}
      subtitle={describeRooms(rooms)}
      action={
        <Button
          isCompact
          variant="tonal"
          icon={isReadOnly ? 'magnify-plus-outline' : 'cursor-move'}
          label={actionLabel}
          accessibilityLabel={`${actionLabel} ${title}`}
          onPress={() => navigation.navigate('Arrange', { storey })}
        />
      }
    >
      <StoreyPlanView
        storey={storey}
        maxHeight={plannedRoomCount === 1 ? SINGLE_ROOM_PLAN_HEIGHT : undefined}
      />
    </Card>
  );
}
