import type { Reminder } from '../../platform/localNotifications';
import type { TimeOfDay } from '../../platform/timePicker';
import { addLocalDays, parseLocalDate, toLocalDate, type LocalDate } from '../../utils/dates';

const SCHEDULED_DAY_COUNT = 30;

export const REMINDER_TEXT = {
  title: 'Three good things',
  body: 'What are you grateful for today?',
};

/** Returns one reminder per unwritten date after `now`. A repeating one could not skip a date. */
export function listReminders(
  time: TimeOfDay,
  writtenDates: ReadonlySet<LocalDate>,
  now: Date,
): Reminder[] {
  const today = toLocalDate(now);
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) => addLocalDays(today, index))
    .filter(date => !writtenDates.has(date))
    .map(date => {
      const fireAt = parseLocalDate(date);
      fireAt.setHours(time.hour, time.minute);
      return { ...REMINDER_TEXT, id: `reminder:${date}`, data: { reminderDate: date }, fireAt };
    })
    .filter(reminder => reminder.fireAt > now);
}
