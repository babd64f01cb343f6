import type { Haptics } from '@/services/device/haptics';

export interface FakeHaptics extends Haptics {
  playedEffects: ('snap' | 'success')[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: FakeHaptics['playedEffects'] = [];
  return {
    playedEffects,
    playSnap: () => playedEffects.push('snap'),
    playSuccess: () => playedEffects.push('success'),
  };
}
