import { splitByMatches } from './splitByMatches';

test.each([
  ['cafe', 'A [Café] visit'],
  ['cafe', 'A [Cafe\u0301] visit'],
  ['CAFÉ', 'A [cafe] visit'],
  ['strasse hund', '[Straße] mit [Hund]'],
  ['lodz', '[Łódź]'],
  ['istanbul kirmizi', '[İstanbul] [kırmızı]'],
  ["mom's", '[Mom’s] soup'],
  ['ΦΙΛΟΣ', '[φίλος] και [φιλοσ]οφία'],
  ['fine', '[ﬁne] and [ｆｉｎｅ]'],
  ['شكرا', '[شُكْرًا] لك'],
  ['감사', '전화에 [감사]합니다'],
  ['감사', `[${'감사'.normalize('NFD')}]합니다`],
  ['가', '감사'],
  ['か', 'ありがとう'],
  ['❤', '🥞 [❤️] 🥞'],
  ['🙏', '[🙏🏽]'],
  ['  rain   tea ', '[Tea] in the [rain], more [tea]'],
  ['ana', 'b[anana]'],
  ['.*', 'a[.*]b'],
  ['', 'Two\nlines'],
])('%j highlights %j', (query, expectedText) => {
  const segments = splitByMatches(expectedText.replace(/[[\]]/g, ''), query);

  expect(segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('')).toBe(
    expectedText,
  );
});
