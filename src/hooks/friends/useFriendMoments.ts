import { getMomentId, isSealed, type LocalDate, type Moment, parseMomentId } from '@fernday/domain';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSession, useUser } from '@/hooks/app/useSession';
import { useNow } from '@/hooks/device/useClock';
import { type ListenerStatus, useListener } from '@/hooks/queries/useListener';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { useLoadNextPage } from '@/hooks/queries/useLoadNextPage';
import { selectTodayMoments } from '@/lib/friends/friendMoments';
import { getStoryQueryKey } from '@/lib/friends/friendQueryKeys';

interface TodayMoments {
  /** Newest first. */
  moments: Moment[];
  /** False until the server has answered once on this phone. */
  isLoaded: boolean;
  error: Error | null;
}

interface Story {
  /** Newest first. */
  moments: Moment[];
  /** Each page holds only the cursor of the next one; its moments are in `friends.moments`. */
  pages: UseInfiniteQueryResult<InfiniteData<LocalDate | null>>;
  loadNextPage(): void;
}

type FriendMomentState =
  | { status: 'ready'; moment: Moment }
  | ({ status: 'failed' } & ListenerStatus)
  /** `unavailable` means deleted, private, or not a friend's. */
  | { status: 'loading' | 'unavailable' };

function useCachedMoments(): Moment[] {
  return useLiveQuery(useSession().friends.moments.query).data ?? [];
}

export function useTodayMoments(): TodayMoments {
  const { data: isLoaded = false, error } = useLiveQuery(
    useSession().friends.moments.isTodayLoaded,
  );
  return { moments: selectTodayMoments(useCachedMoments(), useNow()), isLoaded, error };
}

export function useStory(ownerId: string): Story {
  const { friends } = useSession();
  const now = useNow();
  const pages = useInfiniteQuery({
    queryKey: getStoryQueryKey(ownerId),
    queryFn: ({ pageParam }) => friends.moments.loadStoryPage(ownerId, pageParam),
    initialPageParam: null as LocalDate | null,
    getNextPageParam: nextBeforeDate => nextBeforeDate,
    // Every visit refetches, because a moment can have turned private since the last one.
    staleTime: 0,
  });
  const oldestLoadedDate = pages.data?.pages.at(-1) ?? '';
  const moments = useCachedMoments()
    .filter(moment => moment.ownerId === ownerId)
    // Today's moment is stored on the phone, so it shows before the first page and offline.
    .filter(moment => (pages.data ? moment.localDate >= oldestLoadedDate : !isSealed(moment, now)))
    .sort((first, second) => (first.localDate < second.localDate ? 1 : -1));
  return { moments, pages, loadNextPage: useLoadNextPage(pages) };
}

/** Listens to a friend's moment. Its cached copy shows until the server answers. */
export function useFriendMoment(momentId: string): FriendMomentState {
  const { sharedMoments } = useServices().repositories;
  const { friends } = useSession();
  const isFriend = useUser().friendIds.includes(parseMomentId(momentId).ownerId);
  const [deniedMomentId, setDeniedMomentId] = useState<string>();
  const moment = useCachedMoments().find(
    ({ ownerId, localDate }) => getMomentId(ownerId, localDate) === momentId,
  );
  // A moment that is shared again returns to the cache, which restarts the listener.
  const isReadable = isFriend && (moment !== undefined || deniedMomentId !== momentId);
  const listenerStatus = useListener<Moment>(
    {
      id: `moments/${momentId}`,
      subscribe: ({ onValue, onError }) =>
        sharedMoments.subscribeToMoment(momentId, {
          onValue,
          onError(error) {
            if (error.reason === 'permission-denied') {
              setDeniedMomentId(momentId);
              friends.moments.setMoment(momentId, null);
            } else {
              onError(error);
            }
          },
        }),
      onValue: serverMoment => friends.moments.setMoment(momentId, serverMoment),
    },
    isReadable,
  );

  if (moment) {
    return { status: 'ready', moment };
  }
  if (!isReadable) {
    return { status: 'unavailable' };
  }
  return listenerStatus.error ? { status: 'failed', ...listenerStatus } : { status: 'loading' };
}
