import fc from 'fast-check';

import { addLocalDays } from './dates';
import { computeStreaks } from './streaks';

const FIRST_TO_THIRD = new Set(['2026-03-01', '2026-03-02', '2026-03-03']);

test('an empty journal has no streak', () => {
  expect(computeStreaks(new Set(), '2026-03-05')).toEqual({ current: 0, longest: 0 });
});

test('a streak that ends yesterday is still current', () => {
  expect(computeStreaks(FIRST_TO_THIRD, '2026-03-04')).toEqual({ current: 3, longest: 3 });
});

test('a missed day ends the current streak and keeps the longest', () => {
  expect(computeStreaks(FIRST_TO_THIRD, '2026-03-05')).toEqual({ current: 0, longest: 3 });
});

test('an entry dated tomorrow, after westward travel, does not end the streak', () => {
  expect(computeStreaks(FIRST_TO_THIRD, '2026-03-02').current).toBe(2);
});

describe('properties', () => {
  // The range includes a leap day, a new year and the start of daylight saving.
  const dateArbitrary = fc
    .integer({ min: 0, max: 100 })
    .map(offset => addLocalDays('2023-12-25', offset));
  const datesArbitrary = fc
    .array(dateArbitrary, { maxLength: 200, size: 'max' })
    .map(dates => new Set(dates));
  const parameters = { seed: 20260301, numRuns: 200 };

  function countRunEndingOn(dates: Set<string>, date: string): number {
    return dates.has(date) ? 1 + countRunEndingOn(dates, addLocalDays(date, -1)) : 0;
  }

  test('both streaks equal a day-by-day count', () => {
    const property = fc.property(datesArbitrary, dateArbitrary, (dates, today) => {
      expect(computeStreaks(dates, today)).toEqual({
        current: countRunEndingOn(dates, today) || countRunEndingOn(dates, addLocalDays(today, -1)),
        longest: Math.max(0, ...[...dates].map(date => countRunEndingOn(dates, date))),
      });
    });
    fc.assert(property, parameters);
  });

  test('writing another day never shortens a streak', () => {
    const property = fc.property(
      datesArbitrary,
      dateArbitrary,
      dateArbitrary,
      (dates, newDate, today) => {
        const before = computeStreaks(dates, today);
        const after = computeStreaks(new Set([...dates, newDate]), today);
        expect(after.current).toBeGreaterThanOrEqual(before.current);
        expect(after.longest).toBeGreaterThanOrEqual(before.longest);
      },
    );
    fc.assert(property, parameters);
  });
});
