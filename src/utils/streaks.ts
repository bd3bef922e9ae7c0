import type { LocalDate } from './dates';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

export interface Streaks {
  /** The number of consecutive dates that end today or yesterday. */
  current: number;
  longest: number;
}

// A date-only string parses as UTC, where daylight saving never changes the length of a day.
function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function computeStreaks(dates: ReadonlySet<LocalDate>, today: LocalDate): Streaks {
  const todayNumber = toDayNumber(today);
  const dayNumbers = [...dates].sort().map(toDayNumber);
  const streaks = { current: 0, longest: 0 };

  let runLength = 0;
  dayNumbers.forEach((dayNumber, index) => {
    runLength = dayNumber - 1 === dayNumbers[index - 1] ? runLength + 1 : 1;
    streaks.longest = Math.max(streaks.longest, runLength);
    if (dayNumber === todayNumber || dayNumber === todayNumber - 1) {
      streaks.current = runLength;
    }
  });
  return streaks;
}
