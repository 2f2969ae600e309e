import { countGraphemes } from 'unicode-segmenter/grapheme';

export { countGraphemes };

/** firestore.rules cannot count graphemes, so it allows this many UTF-16 units for each one. */
const MAX_UTF16_UNITS_PER_GRAPHEME = 15;

export function isWithinTextLimit(text: string, maxGraphemeCount: number): boolean {
  return (
    text.length <= maxGraphemeCount * MAX_UTF16_UNITS_PER_GRAPHEME &&
    countGraphemes(text) <= maxGraphemeCount
  );
}

/**
 * Normalizes a typed or pasted identifier: full-width characters become ASCII, invisible format
 * characters and surrounding whitespace are removed, and letters become lower case.
 */
export function normalizeIdentifier(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}
