import { parseCode } from './parseCode';

test.each([
  ['spaces are dropped', ' 482 913 ', ''],
  ['surrounding words are dropped', 'Your code is 482913. It lasts 10 minutes.', ''],
  ['full-width digits are converted', '４８２９１３', ''],
  ['a seventh digit is ignored', '4829137', '482913'],
  ['a pasted code replaces typed digits', '48482913', '48'],
  ['a pasted code replaces a whole code', '111111482 913', '111111'],
])('%s', (_behavior, text, previousCode) => {
  expect(parseCode(text, previousCode)).toBe('482913');
});
