import { formatConversationTime, formatMessageTime } from './messageTimes';

const CLOCK = { today: '2026-01-17', uses24HourClock: false };

test.each([
  ['2026-01-17T20:12', '8:12 PM'],
  ['2026-01-16T23:59', 'Yesterday'],
  ['2026-01-11T08:00', 'Sunday'],
  ['2026-01-10T08:00', 'Jan 10'],
  ['2025-12-24T08:00', 'Dec 24, 2025'],
])('a conversation last active at %s shows "%s"', (localTime, expectedText) => {
  expect(formatConversationTime(new Date(localTime), CLOCK)).toBe(expectedText);
});

test("a message's time follows the 24-hour setting", () => {
  const clock = { ...CLOCK, uses24HourClock: true };

  expect(formatMessageTime(new Date('2026-01-17T20:12'), clock)).toBe('Today, 20:12');
});
