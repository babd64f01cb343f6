import type { ReactElement } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { LivePath } from '@/components/pages/plan/canvas/LivePath';
import type { Viewport } from '@/domain/plan/drawing/viewport';
import { traceSelection } from '@/domain/plan/editing/selectionPaths';
import type { PlanDrag } from './usePlanDrag';

interface SelectionHighlightProps {
  drag: PlanDrag;
  viewport: SharedValue<Viewport>;
}

export function SelectionHighlight({
  drag: { scene, liveMode },
  viewport,
}: SelectionHighlightProps): ReactElement {
  const paths = useDerivedValue(() => traceSelection(scene.get(), liveMode.get(), viewport.get()));

  return (
    <>
      <LivePath paths={paths} name="halos" fill="accent" opacity={0.18} />
      <LivePath paths={paths} name="opening" stroke="accent" strokeLinecap="round" opacity={0.28} />
      <LivePath paths={paths} name="wall" stroke="accent" />
      <LivePath paths={paths} name="corners" fill="surface" stroke="text" />
      <LivePath paths={paths} name="handles" fill="surface" stroke="accent" />
    </>
  );
}
