import { formatGreeting } from './formatGreeting';

test.each([
  [3, 'Maya Chen', 'Good evening, Maya'],
  [4, undefined, 'Good morning'],
  [12, '민지', 'Good afternoon, 민지'],
  [17, 'Maximiliana-Featherington', 'Good evening'],
])('at hour %d, %j is greeted with %j', (hour, displayName, expectedGreeting) => {
  expect(formatGreeting(hour, displayName)).toBe(expectedGreeting);
});
