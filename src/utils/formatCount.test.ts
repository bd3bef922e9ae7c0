import { formatCompactNumber } from './formatCount';

test.each([
  [0, '0'],
  [999, '999'],
  [1000, '1K'],
  [1299, '1.2K'],
  [9999, '9.9K'],
  [12_900, '12K'],
  [999_999, '999K'],
  [1_250_000, '1.2M'],
])('formatCompactNumber(%i) is %s', (count, expectedText) => {
  expect(formatCompactNumber(count)).toBe(expectedText);
});
