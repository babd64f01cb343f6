import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import type { ReadingPlacement } from '@/components/pages/plan/editor/useReadingPlacement';
import { formatCount } from '@/domain/format/text';
import { findLabelArea } from '@/domain/plan/drawing/labelAnchor';
import { buildRoomScene } from '@/domain/plan/drawing/scene';
import { snapPointToGrid } from '@/domain/plan/editing/snapping';
import type { Plan } from '@/domain/plan/schema';
import { formatLocationName } from '@/domain/readings/formatReading';
import { PanelHint } from './PanelHint';

export function ReadingToolPanel({
  plan,
  placement,
}: {
  plan: Plan;
  placement: ReadingPlacement;
}): ReactElement {
  const { requestedLocation, unplacedLocations, startPlacement } = placement;

  function getDetail(): string {
    if (requestedLocation) {
      return `Placing pin ${requestedLocation.number}: ${formatLocationName(requestedLocation)}`;
    }
    if (unplacedLocations.length > 0) {
      return `${formatCount(unplacedLocations.length, 'location')} still to place.`;
    }
    return 'Drag a pin to move it, or tap it to open it.';
  }

  return (
    <PanelHint title="Tap where you took the reading" detail={getDetail()}>
      <Button
        isCompact
        variant="tonal"
        label="Add in centre"
        onPress={() => startPlacement(snapPointToGrid(findLabelArea(buildRoomScene(plan)).center))}
      />
    </PanelHint>
  );
}
