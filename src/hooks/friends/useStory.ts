import { isSealed, type LocalDate, type Moment } from '@fernday/domain';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useSession } from '@/hooks/app/useSession';
import { useNow } from '@/hooks/device/useClock';
import { useLoadNextPage } from '@/hooks/queries/useLoadNextPage';
import { useSubscriptions } from '@/hooks/queries/useSubscriptions';
import { getStoryQueryKey } from '@/lib/friends/friendQueryKeys';
import type { StoryRange } from '@/repositories/sharedMomentRepository';

import { useCachedMoments } from './useFriendMoments';

interface Story {
  /** Newest first. */
  moments: Moment[];
  /** Each page holds only its range of dates; its moments are in `friends.moments`. */
  pages: UseInfiniteQueryResult<InfiniteData<StoryRange>>;
  loadNextPage(): void;
}

/** Pages through the shared moments of `ownerId`, and keeps every loaded page current. */
export function useStory(ownerId: string): Story {
  const { friends } = useSession();
  const now = useNow();
  const pages = useInfiniteQuery({
    queryKey: getStoryQueryKey(ownerId),
    queryFn: ({ pageParam }) => friends.moments.loadStoryPage(ownerId, pageParam),
    initialPageParam: null as LocalDate | null,
    getNextPageParam: range => range.startDate,
    staleTime: Infinity,
    // A closed story has no listeners, so its pages could show a withdrawn moment on the next visit.
    gcTime: 0,
  });
  // Each page has its own listener, so that a new page reads no earlier one again.
  useSubscriptions(pages.data?.pages ?? [], friends.moments.listenToStoryRange);
  const oldestLoadedDate = pages.data?.pages.at(-1)?.startDate ?? '';
  const moments = useCachedMoments()
    .filter(moment => moment.ownerId === ownerId)
    // Today's moment is stored on the phone, so it shows before the first page and offline.
    .filter(moment => (pages.data ? moment.localDate >= oldestLoadedDate : !isSealed(moment, now)))
    .sort((first, second) => (first.localDate < second.localDate ? 1 : -1));
  return { moments, pages, loadNextPage: useLoadNextPage(pages) };
}
