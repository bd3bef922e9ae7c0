import { useServices } from '../platform/ServicesProvider';
import type { ClockContext } from '../utils/messageTimes';
import { useToday } from './useToday';

export function useClockContext(): ClockContext {
  const { locale } = useServices();
  return { today: useToday(), uses24HourClock: locale.uses24HourClock() };
}
