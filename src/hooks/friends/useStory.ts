import { isSealed, type LocalDate, type Moment } from '@fernday/domain';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useSession } from '@/hooks/app/useSession';
import { useNow } from '@/hooks/device/useClock';
import { useLoadNextPage } from '@/hooks/queries/useLoadNextPage';
import { getStoryQueryKey } from '@/lib/friends/friendQueryKeys';
import type { Unsubscribe } from '@/platform/subscription';

import { useCachedMoments } from './useFriendMoments';

interface Story {
  /** Newest first. */
  moments: Moment[];
  /** Each page holds only its oldest date, or null at the end; its moments are in `friends.moments`. */
  pages: UseInfiniteQueryResult<InfiniteData<LocalDate | null>>;
  loadNextPage(): void;
}

/** Runs one listener for the dates of each page, so that a new page reads no earlier one again. */
function usePageListeners(ownerId: string, startDates: (LocalDate | null)[] | undefined): void {
  const { moments } = useSession().friends;
  const listenersRef = useRef(new Map<string, Unsubscribe>());

  useEffect(() => {
    startDates?.forEach((startDate, index) => {
      const beforeDate = startDates[index - 1] ?? null;
      const key = `${startDate}/${beforeDate}`;
      if (!listenersRef.current.has(key)) {
        listenersRef.current.set(
          key,
          moments.listenToStoryRange({ ownerId, startDate, beforeDate }),
        );
      }
    });
  }, [moments, ownerId, startDates]);

  useEffect(() => {
    const listeners = listenersRef.current;
    return () => {
      listeners.forEach(stopListener => stopListener());
      listeners.clear();
    };
  }, [moments, ownerId]);
}

/** Pages through the shared moments of `ownerId`, and keeps every loaded page current. */
export function useStory(ownerId: string): Story {
  const { friends } = useSession();
  const now = useNow();
  const pages = useInfiniteQuery({
    queryKey: getStoryQueryKey(ownerId),
    queryFn: ({ pageParam }) => friends.moments.loadStoryPage(ownerId, pageParam),
    initialPageParam: null as LocalDate | null,
    getNextPageParam: startDate => startDate,
    staleTime: Infinity,
    // A closed story has no listeners, so its pages could show a withdrawn moment on the next visit.
    gcTime: 0,
  });
  usePageListeners(ownerId, pages.data?.pages);
  const oldestLoadedDate = pages.data?.pages.at(-1) ?? '';
  const moments = useCachedMoments()
    .filter(moment => moment.ownerId === ownerId)
    // Today's moment is stored on the phone, so it shows before the first page and offline.
    .filter(moment => (pages.data ? moment.localDate >= oldestLoadedDate : !isSealed(moment, now)))
    .sort((first, second) => (first.localDate < second.localDate ? 1 : -1));
  return { moments, pages, loadNextPage: useLoadNextPage(pages) };
}
