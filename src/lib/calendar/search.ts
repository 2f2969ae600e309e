import type { Mood } from '@fernday/domain';
import deburr from 'es-toolkit/compat/deburr';

import type { JournalEntry } from '@/lib/journal/journalTypes';

/** Whitespace or the end of the text, with the punctuation before it. */
const WORD_SEPARATOR_REGEX = /([.,:;!?…]*(?:\s+|$))/g;

export interface SearchFilter {
  query: string;
  /** An empty list matches every entry, including those without a mood. */
  moods: readonly Mood[];
}

export const EMPTY_SEARCH_FILTER: SearchFilter = { query: '', moods: [] };

export type SearchIndex = { entry: JournalEntry; normalizedNote: string }[];

/**
 * Removes differences of case, accent, character width, quote style and emoji presentation. The
 * final NFC recomposes Hangul and kana, so that a syllable does not match part of another.
 */
function normalizeText(text: string): string {
  return deburr(text.normalize('NFKD'))
    .toUpperCase()
    .replace(/['‘’"“”„]|\uFE0F|\p{Cf}/gu, '')
    .normalize('NFC');
}

function parseTerms(query: string): string[] {
  return normalizeText(query).split(/\s+/).filter(Boolean);
}

export function isFilterActive({ query, moods }: SearchFilter): boolean {
  return moods.length > 0 || parseTerms(query).length > 0;
}

/** Normalizes each note once, so that a keystroke costs only substring comparisons. */
export function buildSearchIndex(entries: readonly JournalEntry[]): SearchIndex {
  return entries.map(entry => ({ entry, normalizedNote: normalizeText(entry.note ?? '') }));
}

/** Returns the entries that have one of the moods and whose note contains every term. */
export function searchEntries(index: SearchIndex, { query, moods }: SearchFilter): JournalEntry[] {
  const terms = parseTerms(query);
  return index
    .filter(({ normalizedNote }) => terms.every(term => normalizedNote.includes(term)))
    .map(({ entry }) => entry)
    .filter(({ mood }) => moods.length === 0 || (mood !== null && moods.includes(mood)));
}

/** Splits `note` into words and separators, and marks the words that contain a term of `query`. */
export function markMatches(note: string, query: string): { text: string; isMatch: boolean }[] {
  const terms = parseTerms(query.replace(WORD_SEPARATOR_REGEX, ' '));
  return note
    .split(WORD_SEPARATOR_REGEX)
    .map(text => ({ text, isMatch: terms.some(term => normalizeText(text).includes(term)) }));
}
