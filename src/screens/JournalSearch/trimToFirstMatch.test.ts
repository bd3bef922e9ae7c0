import { splitByMatches } from './splitByMatches';
import { trimToFirstMatch } from './trimToFirstMatch';

const LONG_TEXT = 'My neighbor carried the groceries up four flights, then stayed for tea';

test.each([
  [LONG_TEXT, 'tea', '…flights, then stayed for tea'],
  [LONG_TEXT, 'carried', LONG_TEXT],
  [LONG_TEXT, 'my', LONG_TEXT],
  [LONG_TEXT, 'coffee', LONG_TEXT],
  ['A\nB\nC\nD\ntea', 'tea', 'A B C D tea'],
  [`${'🙏'.repeat(31)}tea`, 'tea', `…${'🙏'.repeat(30)}tea`],
])('%j searched for %j shows as %j', (text, query, expectedText) => {
  const segments = trimToFirstMatch(splitByMatches(text, query));

  expect(segments.map(segment => segment.text).join('')).toBe(expectedText);
});
