import { addLocalDays, type LocalDate, type Moment } from '@fernday/domain';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { useRef, useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSession, useUser } from '@/hooks/app/useSession';
import { useAllEntries } from '@/hooks/journal/useAllEntries';
import { type ListenerStatus, useListener } from '@/hooks/queries/useListener';
import { getCutoffDate, selectTogetherMoments } from '@/lib/friends/togetherMoments';

const PAGE_SIZE = 60;

interface TaggedResult {
  moments: Moment[];
  maxCount: number;
  cutoffDate: LocalDate | null;
}

interface TogetherMoments extends ListenerStatus {
  /** Newest first. */
  moments: Moment[];
  isLoading: boolean;
  hasMore: boolean;
  loadNextPage(): void;
}

/** Listens to the latest `maxCount` moments of all friends that tag the user. */
function useTaggedMoments(maxCount: number): ListenerStatus & { result?: TaggedResult } {
  const { logger, repositories } = useServices();
  const { friends, userId } = useSession();
  const { friendIds } = useUser();
  const [result, setResult] = useState<TaggedResult>();
  const previousMomentsRef = useRef<Moment[]>([]);

  /** A moment that left the result is withdrawn or only untagged. Its story page shows which. */
  function reloadMoment({ ownerId, localDate }: Moment): void {
    friends.moments
      .loadStoryPage(ownerId, addLocalDays(localDate, 1))
      .catch(error => logger.warn(`Failed to reload ${localDate} of user ${ownerId}`, error));
  }

  const status = useListener<Moment[]>({
    id: `friends/tagged/${maxCount}/${friendIds.join()}`,
    subscribe: observer =>
      repositories.sharedMoments.subscribeToTaggedMoments(
        { friendIds, taggedUserId: userId, maxCount },
        observer,
      ),
    onValue(moments) {
      friends.moments.addMoments(moments);
      differenceBy(previousMomentsRef.current, moments, moment => moment.mediaKey)
        .filter(moment => friendIds.includes(moment.ownerId))
        .forEach(reloadMoment);
      previousMomentsRef.current = moments;
      setResult({ moments, maxCount, cutoffDate: getCutoffDate(moments, maxCount) });
    },
  });
  return { ...status, result };
}

/** Returns the moments that show both the user and `friendId`: theirs, the user's, or a common friend's. */
export function useTogetherMoments(friendId: string): TogetherMoments {
  const { userId } = useSession();
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const { result, ...status } = useTaggedMoments(maxCount);
  const ownMoments = useAllEntries();
  // Both sources appear together, so that no tile moves. A failure shows only `ownMoments`.
  const loadedMoments =
    ownMoments && (result || status.error) ? [...ownMoments, ...(result?.moments ?? [])] : [];
  const cutoffDate = result?.cutoffDate ?? null;
  return {
    ...status,
    moments: selectTogetherMoments(loadedMoments, [friendId, userId], cutoffDate),
    isLoading: result?.maxCount !== maxCount || ownMoments === undefined,
    hasMore: cutoffDate !== null,
    loadNextPage: () => setMaxCount(maxCount + PAGE_SIZE),
  };
}
