import { countCodePoints } from '../../utils/text';

/** A longer first name would be truncated in the header. */
const MAX_NAME_LENGTH = 16;

function getDayPeriod(hour: number): string {
  if (hour >= 4 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

export function formatGreeting(hour: number, displayName?: string): string {
  const greeting = `Good ${getDayPeriod(hour)}`;
  const firstName = displayName?.split(/\s/)[0];
  const isNameShown = firstName && countCodePoints(firstName) <= MAX_NAME_LENGTH;
  return isNameShown ? `${greeting}, ${firstName}` : greeting;
}
