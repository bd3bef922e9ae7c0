import { computePeriod, countEntriesByWeek } from './statsPeriod';

const SUNDAY = 0;
const MONDAY = 1;

test.each([
  ['days', '2026-12-25'],
  ['weeks', '2026-11-02'],
  ['months', '2026-02-01'],
] as const)('on January 23, the range of %s starts on %s', (range, expectedFrom) => {
  expect(computePeriod(range, '2027-01-23', MONDAY)).toEqual({
    from: expectedFrom,
    to: '2027-01-23',
  });
});

test('twelve weeks without entries are twelve zeros', () => {
  const weeks = countEntriesByWeek([], computePeriod('weeks', '2027-01-24', SUNDAY), SUNDAY);

  expect(weeks.map(week => week.entryCount)).toEqual(Array(12).fill(0));
});

test.each([
  [SUNDAY, [1, 2]],
  [MONDAY, [2, 1]],
] as const)('weeks that start on weekday %i count %j', (firstDayOfWeek, expectedCounts) => {
  const saturdayToMonday = ['2027-01-16', '2027-01-17', '2027-01-18'];
  const period = { from: '2027-01-12', to: '2027-01-22' };

  const weeks = countEntriesByWeek(saturdayToMonday, period, firstDayOfWeek);

  expect(weeks.map(week => week.entryCount)).toEqual(expectedCounts);
});

test('a partial first week starts with the period', () => {
  const weeks = countEntriesByWeek([], { from: '2027-01-14', to: '2027-01-20' }, MONDAY);

  expect(weeks.map(week => week.startDate)).toEqual(['2027-01-14', '2027-01-18']);
});
