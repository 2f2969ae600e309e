import {
  createPlace,
  findNamedPlace,
  getPlaceKey,
  type Place,
  type PlaceNames,
} from '@fernday/domain';
import { memoize } from 'es-toolkit/function/memoize';

import type { JournalEntry } from '@/lib/journal/journalTypes';

/** The moments at one rounded position, or at all the positions that one name covers. */
export interface JournalPlace extends Place {
  key: string;
  name: string | null;
  entries: JournalEntry[];
}

export function getPlaceTitle({ name, label }: JournalPlace): string {
  return name ?? label;
}

/** Returns the places with the most entries first. Each keeps the order of `entries`. */
export function groupEntriesByPlace(
  entries: readonly JournalEntry[],
  placeNames: PlaceNames | undefined,
): JournalPlace[] {
  const placesByKey = new Map<string, JournalPlace>();

  function getJournalPlace(place: Place): JournalPlace {
    const namedPlace = findNamedPlace(placeNames, place);
    const key = getPlaceKey(namedPlace ?? place);
    const journalPlace = placesByKey.get(key) ?? {
      ...(namedPlace ? createPlace(namedPlace) : place),
      key,
      name: namedPlace?.name ?? null,
      entries: [],
    };
    placesByKey.set(key, journalPlace);
    return journalPlace;
  }

  // Most entries share a few positions, so each position is resolved once.
  const getCachedPlace = memoize(getJournalPlace, { getCacheKey: place => place.label });
  for (const entry of entries) {
    if (entry.place) {
      getCachedPlace(entry.place).entries.push(entry);
    }
  }
  return [...placesByKey.values()].sort(
    (left, right) => right.entries.length - left.entries.length,
  );
}
