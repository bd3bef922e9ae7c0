import { useAppSelector } from '../store/hooks';
import { selectReminderTime } from '../store/reminder/reminderSlice';
import { formatTime } from '../utils/messageTimes';
import { useClockContext } from './useClockContext';

/** Returns "8:00 PM" or "20:00". */
export function useReminderTimeLabel(): string {
  const { hour, minute } = useAppSelector(selectReminderTime);
  // A fixed date, because today may lack an hour when daylight saving starts.
  return formatTime(new Date(2024, 0, 10, hour, minute), useClockContext());
}
