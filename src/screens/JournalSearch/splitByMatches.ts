/** Characters that Unicode decomposition leaves as they are. */
const PLAIN_EQUIVALENTS: Record<string, string | undefined> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

/** Diacritics, variation selectors, and the optional vowel marks of Hebrew and Arabic. */
const ACCENT_PATTERN = /[\u0300-\u036f]|\p{Variation_Selector}|(?=\p{Mn})[\u0590-\u06ff]/gu;

/** A character with the marks, Hangul vowels and finals, and emoji parts that attach to it. */
const CLUSTER_PATTERN =
  /.(?:\u200d.|\p{M}|\p{Emoji_Modifier}|[\u1160-\u11ff\u314f-\u3163\uff9e\uff9f])*/gsu;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Removes case and accents. It must agree with the server's `usertext.Fold`. */
function foldText(text: string): string {
  // The round trip through upper case applies full case folding, as from "ß" to "ss".
  const caseless = text.normalize('NFKD').toLowerCase().toUpperCase().toLowerCase();
  const characters = Array.from(caseless.replace(ACCENT_PATTERN, ''));
  return characters
    .map(character => PLAIN_EQUIVALENTS[character] ?? character)
    .join('')
    .normalize('NFC');
}

/** Returns, for each UTF-16 index of `text`, whether an occurrence of one of `words` covers it. */
function markOccurrences(text: string, words: string[]): boolean[] {
  const isCovered = new Array<boolean>(text.length).fill(false);
  for (const word of words) {
    for (let index = text.indexOf(word); index !== -1; index = text.indexOf(word, index + 1)) {
      isCovered.fill(true, index, index + word.length);
    }
  }
  return isCovered;
}

/** Splits `text` into the runs that do and do not match a word of `query`. */
export function splitByMatches(text: string, query: string): TextSegment[] {
  // Folding changes lengths, so each cluster is folded alone to map a match back to the text.
  const clusters = text.match(CLUSTER_PATTERN) ?? [];
  const foldedClusters = clusters.map(foldText);
  const isCovered = markOccurrences(foldedClusters.join(''), foldText(query).match(/\S+/g) ?? []);

  const segments: TextSegment[] = [];
  let startIndex = 0;
  clusters.forEach((cluster, clusterIndex) => {
    const endIndex = startIndex + foldedClusters[clusterIndex].length;
    const isMatch = isCovered.slice(startIndex, endIndex).includes(true);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += cluster;
    } else {
      segments.push({ text: cluster, isMatch });
    }
    startIndex = endIndex;
  });
  return segments;
}
