import { formatCount } from './formatCount';

/** Counts as the server does. `text.length` counts UTF-16 units, two for most emoji. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the message for `text` over `maxLength` code points, or undefined if it fits. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  const excessCount = countCodePoints(text) - maxLength;
  return excessCount > 0
    ? `That's ${excessCount.toLocaleString('en-US')} over the limit of ${formatCount(maxLength, 'character')}.`
    : undefined;
}
