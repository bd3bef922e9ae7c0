// Text at the contract's limits, and in scripts that stress layout.
import { limits } from '../../src/services/api/limits.generated';
import { createHandle } from './users';

const PROSE =
  'My neighbor carried the groceries up four flights of stairs, then stayed for tea and told me about the village where she grew up. ';

/** Repeats `text` up to exactly `maxLength` code points, ending in one that trimming keeps. */
export function fillToLimit({ maxLength }: { maxLength: number }, text = PROSE): string {
  const codePoints = Array.from(text);
  return Array.from({ length: maxLength }, (_, index) => codePoints[index % codePoints.length])
    .join('')
    .replace(/ $/, '.');
}

export const EMOJI_TEXT = 'Pancakes with the whole family 👨‍👩‍👧‍👦🥞🙏🏽☀️🇰🇷❤️';
export const KOREAN_TEXT = '오늘 아침 따뜻한 커피 한 잔과 오랜 친구의 안부 전화에 감사합니다.';
export const ARABIC_TEXT = 'أنا ممتن لفنجان القهوة الدافئ هذا الصباح ولمكالمة من صديق قديم.';
export const MULTILINGUAL_ITEMS = [EMOJI_TEXT, KOREAN_TEXT, ARABIC_TEXT];

export const LONGEST_DISPLAY_NAME = fillToLimit(
  limits.displayName,
  'Maximiliana Wolfeschlegelsteinhausen-Featherington ',
);
export const LONGEST_COMMUNITY_NAME = fillToLimit(
  limits.communityName,
  'Wednesday Morning Mountaineering Society ',
);
export const LONGEST_BIO = fillToLimit(limits.bio);
export const LONGEST_COMMENT = fillToLimit(limits.commentText);
export const LONGEST_MESSAGE = fillToLimit(limits.messageText);
export const LONGEST_ITEMS = [PROSE, `${KOREAN_TEXT} `, `${ARABIC_TEXT} `].map(text =>
  fillToLimit(limits.itemText, text),
);

/** Handles are unique, so each call returns another one. */
export function createLongestHandle(): string {
  return createHandle('maximiliana').padEnd(limits.handle.maxLength, 'w');
}
