export const CODE_LENGTH = 6;

/**
 * Returns the digits of the input's `text`, at most CODE_LENGTH. A whole code pasted after
 * `previousCode` replaces it. If `isPreviousCodeRefused`, so does a single digit.
 */
export function parseCode(
  text: string,
  previousCode: string,
  isPreviousCodeRefused: boolean,
): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const appendedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  const isReplacement = appendedDigits.length >= (isPreviousCodeRefused ? 1 : CODE_LENGTH);
  return (isReplacement ? appendedDigits : digits).slice(0, CODE_LENGTH);
}
