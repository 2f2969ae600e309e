import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export { countGraphemes };

/** firestore.rules cannot count graphemes, so it allows this many UTF-16 units for each one. */
const MAX_UTF16_UNITS_PER_GRAPHEME = 15;

export function isWithinTextLimit(text: string, maxGraphemeCount: number): boolean {
  return (
    text.length <= maxGraphemeCount * MAX_UTF16_UNITS_PER_GRAPHEME &&
    countGraphemes(text) <= maxGraphemeCount
  );
}

/** Returns the longest prefix of whole graphemes that satisfies `isWithinTextLimit`. */
export function truncateText(text: string, maxGraphemeCount: number): string {
  if (text.length <= maxGraphemeCount) {
    return text;
  }
  const maxLength = maxGraphemeCount * MAX_UTF16_UNITS_PER_GRAPHEME;
  let graphemeCount = 0;
  let length = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (graphemeCount === maxGraphemeCount || length + grapheme.length > maxLength) {
      break;
    }
    graphemeCount += 1;
    length += grapheme.length;
  }
  return text.slice(0, length);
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

const DIGIT_REGEX = /\p{Nd}/u;

/** Unicode encodes each set of decimal digits as ten consecutive code points. Sets can be adjacent. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let precedingDigitCount = 0;
  while (DIGIT_REGEX.test(String.fromCodePoint(codePoint - precedingDigitCount - 1))) {
    precedingDigitCount++;
  }
  return precedingDigitCount % 10;
}

/** Replaces the decimal digits of every script in `text` with ASCII digits. */
export function normalizeDigits(text: string): string {
  return Array.from(text, character =>
    DIGIT_REGEX.test(character) ? getDigitValue(character) : character,
  ).join('');
}

const DIRECTION_OVERRIDE_REGEX = /[\u202A-\u202E\u2066-\u2069]/g;

/** Captures a surrogate pair, and matches a lone surrogate without capturing it. */
const SURROGATE_REGEX = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;

export function removeLoneSurrogates(text: string): string {
  return text.replace(SURROGATE_REGEX, '$1');
}

/** Returns `text` as one line of well-formed Unicode that cannot reverse the text around it. */
export function normalizeLine(text: string): string {
  return removeLoneSurrogates(text)
    .replace(DIRECTION_OVERRIDE_REGEX, '')
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** U+2800 is the blank Braille pattern. */
export function hasVisibleCharacter(text: string): boolean {
  return /[^\s\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u.test(text);
}
