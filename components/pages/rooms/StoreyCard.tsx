import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { useDocument, useIsReadOnly } from '@/components/pages/editor/useDocument';
import { StoreyPlanView } from '@/components/pages/plan/StoreyPlanView';
import { formatStorey } from '@/domain/format/storey';
import { describeRooms } from '@/domain/plan/labels';

const GROUND_STOREY = 0;
/** One room drawn at full width would push the room list off the screen. */
const SINGLE_ROOM_PLAN_HEIGHT_PT = 170;

/** Shows the plan of one of `storeys` at a time, which keeps the room list in view. */
export function StoreyCard({ storeys }: { storeys: number[] }): ReactElement {
  const navigation = useAppNavigation();
  const isReadOnly = useIsReadOnly();
  const [selectedStorey, setSelectedStorey] = useState(GROUND_STOREY);
  const storey = storeys.includes(selectedStorey) ? selectedStorey : storeys[0];
  const rooms = useDocument((document) => document.rooms.filter((room) => room.storey === storey), {
    isPaused: !useIsFocused(),
  });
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
      {storeys.length > 1 && (
        <ChoiceChips<number>
          isScrollable
          isLabelHidden
          label="Floor shown"
          options={storeys.map((value) => ({ value, label: formatStorey(value) }))}
          value={storey}
          onChange={setSelectedStorey}
        />
      )}
      <StoreyPlanView
        storey={storey}
        maxHeight={plannedRoomCount === 1 ? SINGLE_ROOM_PLAN_HEIGHT_PT : undefined}
      />
    </Card>
  );
}
