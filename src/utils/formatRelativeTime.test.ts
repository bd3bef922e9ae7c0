import { formatRelativeTime } from './formatRelativeTime';

test.each([
  ['2027-01-23T12:03', '2027-01-23T12:00', 'Just now'],
  ['2027-01-23T11:48', '2027-01-23T12:00', '12m'],
  ['2027-01-23T01:00', '2027-01-23T12:00', '11h'],
  ['2027-01-22T23:00', '2027-01-23T01:00', '2h'],
  ['2027-01-22T20:00', '2027-01-23T12:00', 'Yesterday'],
  ['2027-01-21T20:00', '2027-01-23T12:00', 'Thursday'],
  ['2027-01-16T20:00', '2027-01-23T12:00', 'Jan 16'],
  ['2026-12-15T20:00', '2027-01-23T12:00', 'Dec 15, 2026'],
])('%s is formatted at %s as "%s"', (timestamp, now, expectedText) => {
  expect(formatRelativeTime(timestamp, new Date(now))).toBe(expectedText);
});
