import { type MediaType, type Mood, MOODS } from '@fernday/domain';
import { formatLocalDate, historyStrings, mediaTypeNames, moodNames } from '@fernday/strings';
import { memoize } from 'es-toolkit/function/memoize';
import { once } from 'es-toolkit/function/once';
import { range } from 'es-toolkit/math/range';

import type { JournalEntry } from '@/lib/journal/journalTypes';

import { containsTerm, createSearchText, parseTerms, type SearchTerm } from './textMatching';

export const SEARCH_MEDIA_TYPES = ['photo', 'video'] as const;

/** An entry must match `query` and one value of each list that is not empty. */
export interface SearchFilter {
  query: string;
  moods: readonly Mood[];
  mediaTypes: readonly MediaType[];
  userIds: readonly string[];
  placeNames: readonly string[];
  years: readonly string[];
}

export const EMPTY_SEARCH_FILTER: SearchFilter = {
  query: '',
  moods: [],
  mediaTypes: [],
  userIds: [],
  placeNames: [],
  years: [],
};

/** The names that entries refer to and do not store. */
export interface EntryNames {
  /** Of tagged people, by user id. */
  personNames: ReadonlyMap<string, string>;
  /** By the `label` of an entry's place. */
  placeNames: ReadonlyMap<string, string>;
}

type EntryPredicate = (entry: JournalEntry) => boolean;

/**
 * The words for moods, media types and months. They match only as whole words, because the start
 * of one, such as "pho", would match much of the journal.
 */
const getKeywordPredicates = once(() => {
  const predicates = new Map<string, EntryPredicate>();
  const addKeywords = (words: string[], predicate: EntryPredicate): void =>
    words.forEach(word => predicates.set(word.toUpperCase(), predicate));

  for (const mood of MOODS) {
    addKeywords([moodNames[mood]], entry => entry.mood === mood);
  }
  for (const mediaType of SEARCH_MEDIA_TYPES) {
    const words = [mediaTypeNames[mediaType], historyStrings.search.mediaTypes[mediaType]];
    addKeywords(words, entry => entry.mediaType === mediaType);
  }
  for (const monthNumber of range(1, 13)) {
    const infix = `-${String(monthNumber).padStart(2, '0')}-`;
    const sampleDate = `2000${infix}01`;
    const words = [formatLocalDate(sampleDate, 'month'), formatLocalDate(sampleDate, 'shortMonth')];
    addKeywords(words, entry => entry.localDate.includes(infix));
  }
  return predicates;
});

const noteSearchTexts = new WeakMap<JournalEntry, string>();

/** Normalizes each note once, so that later keystrokes cost only substring comparisons. */
function getNoteSearchText(entry: JournalEntry): string {
  let searchText = noteSearchTexts.get(entry);
  if (searchText === undefined) {
    searchText = createSearchText(entry.note ?? '');
    noteSearchTexts.set(entry, searchText);
  }
  return searchText;
}

function getEntryYear({ localDate }: JournalEntry): string {
  return localDate.slice(0, 4);
}

export function getEntryPlaceName({ place }: JournalEntry, names: EntryNames): string | undefined {
  return place ? names.placeNames.get(place.label) : undefined;
}

function createTermPredicate(term: SearchTerm, names: EntryNames): EntryPredicate {
  const matchesKeyword = /^\d{4}$/.test(term.word)
    ? (entry: JournalEntry) => getEntryYear(entry) === term.word
    : getKeywordPredicates().get(term.word);
  const matchesName = memoize((name: string | undefined) =>
    containsTerm(createSearchText(name ?? ''), term),
  );
  const matchesPerson = (userId: string): boolean => matchesName(names.personNames.get(userId));
  return entry =>
    containsTerm(getNoteSearchText(entry), term) ||
    matchesKeyword?.(entry) ||
    matchesName(getEntryPlaceName(entry, names)) ||
    entry.taggedUserIds.some(matchesPerson);
}

/** Returns one predicate for each list of `filter` that is not empty. */
function listOptionPredicates(filter: SearchFilter, names: EntryNames): EntryPredicate[] {
  const { moods, mediaTypes, userIds, placeNames, years } = filter;
  const conditions: [readonly string[], EntryPredicate][] = [
    [moods, ({ mood }) => mood !== null && moods.includes(mood)],
    [mediaTypes, entry => mediaTypes.includes(entry.mediaType)],
    [userIds, entry => entry.taggedUserIds.some(userId => userIds.includes(userId))],
    [placeNames, entry => placeNames.includes(getEntryPlaceName(entry, names) ?? '')],
    [years, entry => years.includes(getEntryYear(entry))],
  ];
  return conditions.filter(([values]) => values.length > 0).map(([, predicate]) => predicate);
}

export function isFilterActive({ query, ...lists }: SearchFilter): boolean {
  return parseTerms(query).length > 0 || Object.values(lists).some(values => values.length > 0);
}

/**
 * Returns the entries that match `filter`. Each word of its query must match the note, the mood, a
 * tagged person, the place name, the month, the year or the media type.
 */
export function searchEntries(
  entries: readonly JournalEntry[],
  filter: SearchFilter,
  names: EntryNames,
): readonly JournalEntry[] {
  const predicates = [
    ...listOptionPredicates(filter, names),
    ...parseTerms(filter.query).map(term => createTermPredicate(term, names)),
  ];
  return predicates.reduce((matches, predicate) => matches.filter(predicate), entries);
}
