import deburr from 'es-toolkit/compat/deburr';
import { memoize } from 'es-toolkit/function/memoize';

/** Runs of characters that need more normalization than upper case. */
const SPECIAL_CHARACTERS_REGEX = /[^A-Za-z0-9 ]+/g;

/**
 * Format characters, the emoji selector, the Arabic elongation stroke, and the optional vowel marks
 * of Hebrew, Arabic and Syriac. The vowel signs of Indic scripts and Thai are part of the spelling.
 */
const IGNORED_CHARACTER_REGEX = /\p{Cf}|\uFE0F|\u0640|(?=\p{Mn})[\u0590-\u074F]/gu;

const PUNCTUATION_REGEX = /[\p{P}\u02BC`]+/gu;

/** Symbols, and scripts without spaces: Han, kana, Thai, Lao, Tibetan, Burmese and Khmer. */
const UNSPACED_TEXT_REGEX = /[\p{S}\p{Script=Han}\u3040-\u30FF\u0E00-\u109F\u1780-\u17FF]+/gu;

/** Replaces each run of punctuation in normalized text. */
const PUNCTUATION_MARKER = '-';

/** Whitespace or the end of the text, with the punctuation before it. */
const WORD_SEPARATOR_REGEX = /([.,:;!?…]*(?:\s+|$))/g;

/** One word of a query. A pattern is a substring to find in the result of `createSearchText`. */
export interface SearchTerm {
  /** Normalized, without punctuation. */
  word: string;
  wordPattern: string;
  /** One for each part of the word between punctuation, so that "ice-cream" finds "ice cream". */
  partPatterns: string[];
}

/** The NFC step recomposes Hangul and kana, so that a syllable does not match part of another. */
const normalizeSpecialCharacters = memoize((text: string) =>
  deburr(text.normalize('NFKD'))
    .toUpperCase()
    .replace(IGNORED_CHARACTER_REGEX, '')
    .normalize('NFC')
    .replace(PUNCTUATION_REGEX, PUNCTUATION_MARKER)
    .replace(UNSPACED_TEXT_REGEX, ' $& ')
    .replace(/\s/g, ' '),
);

/** Removes differences of case, accent, vowel marks, character width and kind of punctuation. */
function normalizeText(text: string): string {
  return text.replace(SPECIAL_CHARACTERS_REGEX, normalizeSpecialCharacters).toUpperCase();
}

/**
 * Returns `text` normalized, with a space before every word. Text with punctuation appears twice,
 * split at it and joined across it, so that both "cream" and "icecream" find "ice-cream".
 */
export function createSearchText(text: string): string {
  const parts = normalizeText(text).split(PUNCTUATION_MARKER);
  return parts.length > 1 ? ` ${parts.join(' ')} ${parts.join('')}` : ` ${parts[0]}`;
}

/** The leading space anchors a pattern at the start of a word. */
function createPattern(word: string): string {
  return word.search(UNSPACED_TEXT_REGEX) === 0 ? word : ` ${word}`;
}

export function parseTerms(query: string): SearchTerm[] {
  // An apostrophe does not split a term, or "mum's" would find "mum sings".
  return normalizeText(query.replace(/['’]/g, ''))
    .split(' ')
    .map(word => word.split(PUNCTUATION_MARKER).filter(Boolean))
    .filter(parts => parts.length > 0)
    .map(parts => ({
      word: parts.join(''),
      wordPattern: createPattern(parts.join('')),
      partPatterns: parts.map(createPattern),
    }));
}

export function containsTerm(
  searchText: string,
  { wordPattern, partPatterns }: SearchTerm,
): boolean {
  return (
    searchText.includes(wordPattern) ||
    (partPatterns.length > 1 && partPatterns.every(pattern => searchText.includes(pattern)))
  );
}

/** Splits `text` into words and separators, and marks the words that match part of `query`. */
export function markMatches(text: string, query: string): { text: string; isMatch: boolean }[] {
  const patterns = parseTerms(query).flatMap(term => term.partPatterns);
  if (patterns.length === 0) {
    return [{ text, isMatch: false }];
  }
  return text.split(WORD_SEPARATOR_REGEX).map(word => {
    const searchText = createSearchText(word);
    return { text: word, isMatch: patterns.some(pattern => searchText.includes(pattern)) };
  });
}
