import type { Mood } from '@fernday/domain';
import deburr from 'es-toolkit/compat/deburr';
import { memoize } from 'es-toolkit/function';

import type { JournalEntry } from '@/lib/journal/journalTypes';

/** Whitespace or the end of the text, with the punctuation before it. */
const WORD_SEPARATOR_REGEX = /([.,:;!?…]*(?:\s+|$))/g;

/** Quotes and characters outside ASCII, which need more normalization than upper case. */
const SPECIAL_CHARACTERS_REGEX = /['"\u0080-\uffff]+/g;

export interface SearchFilter {
  query: string;
  /** An empty list matches every entry, including those without a mood. */
  moods: readonly Mood[];
}

export const EMPTY_SEARCH_FILTER: SearchFilter = { query: '', moods: [] };

/**
 * Removes differences of case, accent, character width, quote style and emoji presentation. The
 * final NFC recomposes Hangul and kana, so that a syllable does not match part of another.
 */
const normalizeSpecialCharacters = memoize((text: string) =>
  deburr(text.normalize('NFKD'))
    .toUpperCase()
    .replace(/['‘’"“”„]|\uFE0F|\p{Cf}/gu, '')
    .normalize('NFC'),
);

function normalizeText(text: string): string {
  return text.replace(SPECIAL_CHARACTERS_REGEX, normalizeSpecialCharacters).toUpperCase();
}

const normalizedNotes = new WeakMap<JournalEntry, string>();

/** Normalizes each note once, so that later keystrokes cost only substring comparisons. */
function getNormalizedNote(entry: JournalEntry): string {
  let note = normalizedNotes.get(entry);
  if (note === undefined) {
    note = normalizeText(entry.note ?? '');
    normalizedNotes.set(entry, note);
  }
  return note;
}

function parseTerms(query: string): string[] {
  return normalizeText(query).split(/\s+/).filter(Boolean);
}

export function isFilterActive({ query, moods }: SearchFilter): boolean {
  return moods.length > 0 || parseTerms(query).length > 0;
}

/** Returns the entries that have one of the moods and whose note contains every term. */
export function searchEntries(
  entries: readonly JournalEntry[],
  { query, moods }: SearchFilter,
): JournalEntry[] {
  const terms = parseTerms(query);
  return entries
    .filter(entry => terms.every(term => getNormalizedNote(entry).includes(term)))
    .filter(({ mood }) => moods.length === 0 || (mood !== null && moods.includes(mood)));
}

/** Splits `note` into words and separators, and marks the words that contain a term of `query`. */
export function markMatches(note: string, query: string): { text: string; isMatch: boolean }[] {
  const terms = parseTerms(query.replace(WORD_SEPARATOR_REGEX, ' '));
  return note
    .split(WORD_SEPARATOR_REGEX)
    .map(text => ({ text, isMatch: terms.some(term => normalizeText(text).includes(term)) }));
}
