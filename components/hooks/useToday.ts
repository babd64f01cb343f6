import { getCalendarDate } from '@/domain/format/dates';
import { useServices } from './useServices';

/** Returns the injected clock's date as `YYYY-MM-DD`. */
export function useToday(): string {
  return getCalendarDate(useServices().device.clock.getCurrentTime());
}
