import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '@/components/hooks/useServices';
import { getStart, isSameJoint, type Segment } from '@/domain/plan/geometry/segments';

interface SnapGuides {
  guides: SharedValue<Segment[]>;
  /** A worklet. It plays the snap haptic when `nextGuides` has an alignment that was not shown. */
  showGuides(nextGuides: Segment[]): void;
}

export function useSnapGuides(): SnapGuides {
  const { device } = useServices();
  const guides = useSharedValue<Segment[]>([]);
  const playSnap = (): void => device.haptics.playSnap();

  function showGuides(nextGuides: Segment[]): void {
    'worklet';
    const shownOrigins = guides.get().map(getStart);
    const isShown = (guide: Segment): boolean =>
      shownOrigins.some((origin) => isSameJoint(origin, getStart(guide)));
    if (!nextGuides.every(isShown)) scheduleOnRN(playSnap);
    guides.set(nextGuides);
  }

  return { guides, showGuides };
}
