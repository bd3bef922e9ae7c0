export const CODE_LENGTH = 6;

/**
 * Returns the digits of the input's `text`, at most CODE_LENGTH. A whole code pasted after
 * `previousCode` replaces it.
 */
export function parseCode(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const isWholeCodeAppended =
    digits.startsWith(previousCode) && digits.length >= previousCode.length + CODE_LENGTH;
  const startIndex = isWholeCodeAppended ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_LENGTH);
}
