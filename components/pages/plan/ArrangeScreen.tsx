import type { ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Screen } from '@/components/layout/Screen';
import type { RootStackParams } from '@/components/navigation/routeParams';
import { formatStorey } from '@/domain/format/storey';
import { describeRooms } from '@/domain/plan/labels';
import { ArrangeWorkspace } from './arrange/ArrangeWorkspace';
import { useArrangement } from './arrange/useArrangement';
import { CanvasHeader } from './canvas/CanvasHeader';

export function ArrangeScreen({ storey }: RootStackParams['Arrange']): ReactElement {
  const arrangement = useArrangement(storey);
  const { rooms } = arrangement;

  if (rooms.length === 0) {
    return (
      <DetailScreen title={formatStorey(storey)}>
        <EmptyState
          icon="floor-plan"
          title="Nothing to arrange yet"
          message="Draw a plan for a room on this floor first."
        />
      </DetailScreen>
    );
  }

  return (
    <Screen header={<CanvasHeader title={formatStorey(storey)} subtitle={describeRooms(rooms)} />}>
      <ArrangeWorkspace arrangement={arrangement} />
    </Screen>
  );
}
