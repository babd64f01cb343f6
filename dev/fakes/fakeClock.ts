import type { Clock } from '@/services/device/clock';
import { add, type Duration } from 'date-fns';

/** A clock that moves only when told to. */
export interface FakeClock extends Clock {
  setCurrentTime(time: Date | string): void;
  advanceTime(duration: Duration): void;
}

export function createFakeClock(initialTime: Date | string = '2027-01-08T09:00:00Z'): FakeClock {
  let currentTime = new Date(initialTime);
  return {
    getCurrentTime: () => new Date(currentTime),
    setCurrentTime(time) {
      currentTime = new Date(time);
    },
    advanceTime(duration) {
      currentTime = add(currentTime, duration);
    },
  };
}
