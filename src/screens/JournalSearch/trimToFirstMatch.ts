import type { TextSegment } from './splitByMatches';

/** In code points. About one line, or two of a wide script. */
const MAX_CONTEXT_LENGTH = 30;

/** Shortens the text before the first match, so that the match shows in a truncated item. */
export function trimToFirstMatch(segments: TextSegment[]): TextSegment[] {
  const [firstSegment, ...otherSegments] = segments;
  if (otherSegments.length === 0 || firstSegment.isMatch) {
    return segments;
  }
  const codePoints = Array.from(firstSegment.text.replaceAll('\n', ' '));
  if (codePoints.length <= MAX_CONTEXT_LENGTH) {
    return [{ text: codePoints.join(''), isMatch: false }, ...otherSegments];
  }
  const context = codePoints.slice(-MAX_CONTEXT_LENGTH).join('');
  const wholeWords = context.slice(context.indexOf(' ') + 1);
  return [{ text: `…${wholeWords}`, isMatch: false }, ...otherSegments];
}
