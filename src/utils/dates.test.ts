/**
 * @jest-environment ./test/timeZoneEnvironment.js
 * @time-zone America/Los_Angeles
 */
import { addLocalDays, formatDayTitle, listWeekDates, toLocalDate } from './dates';
import { computeStreaks } from './streaks';

test('23:30 in Los Angeles belongs to that date, not to the UTC date', () => {
  expect(toLocalDate(new Date('2026-01-16T07:30:00Z'))).toBe('2026-01-15');
});

test('a date keeps its day when formatted west of UTC', () => {
  expect(formatDayTitle('2026-01-15', '2026-01-20')).toBe('Thursday, January 15');
});

test('a date in another year shows the year', () => {
  expect(formatDayTitle('2025-12-31', '2026-01-20')).toBe('December 31, 2025');
});

test.each([
  [0, '2026-01-11'],
  [1, '2026-01-05'],
  [6, '2026-01-10'],
] as const)('with first weekday %d, the week of a Sunday starts on %s', (weekday, expectedDate) => {
  expect(listWeekDates('2026-01-11', weekday)[0]).toBe(expectedDate);
});

describe.each([
  ['23', ['2026-03-07', '2026-03-08', '2026-03-09']],
  ['25', ['2026-10-31', '2026-11-01', '2026-11-02']],
])('across a %s-hour day', (_hourCount, dates) => {
  test('adding days skips and repeats no date', () => {
    expect([0, 1, 2].map(dayCount => addLocalDays(dates[0], dayCount))).toEqual(dates);
  });

  test('the streak continues', () => {
    expect(computeStreaks(new Set(dates), dates[2])).toEqual({ current: 3, longest: 3 });
  });
});
