import { findNamedPlace, type PlaceNames } from '@fernday/domain';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useUser } from '@/hooks/app/useSession';
import { useProfiles, useVisibleUserIds } from '@/hooks/friends/useProfile';
import type { JournalEntry } from '@/lib/journal/journalTypes';
import type { EntryNames } from '@/lib/search/searchEntries';

function createNameMap(pairs: [string, string | undefined][]): Map<string, string> {
  return new Map(pairs.filter((pair): pair is [string, string] => pair[1] !== undefined));
}

function resolvePlaceNames(
  entries: readonly JournalEntry[],
  placeNames: PlaceNames | undefined,
): Map<string, string> {
  const places = entries.map(entry => entry.place).filter(place => place !== null);
  return createNameMap(
    uniqBy(places, place => place.label).map(place => [
      place.label,
      findNamedPlace(placeNames, place)?.name,
    ]),
  );
}

/** Returns the names of the places in `entries`, and of the tagged people whom the user may see. */
export function useEntryNames(entries: readonly JournalEntry[]): EntryNames {
  const user = useUser();
  const taggedUserIds = useMemo(
    () => uniq(entries.flatMap(entry => entry.taggedUserIds)),
    [entries],
  );
  const placeNames = useMemo(
    () => resolvePlaceNames(entries, user.placeNames),
    [entries, user.placeNames],
  );
  const visibleUserIds = useVisibleUserIds(taggedUserIds);
  const profiles = useProfiles(visibleUserIds);
  const personNames = createNameMap(
    visibleUserIds.map((userId, index) => [userId, profiles[index]?.displayName]),
  );
  // `useVisibleUserIds` returns a new array on every render, which must not repeat the search.
  const stablePersonNames = useShallow((names: Map<string, string>) => names)(personNames);
  return useMemo(
    () => ({ personNames: stablePersonNames, placeNames }),
    [placeNames, stablePersonNames],
  );
}
