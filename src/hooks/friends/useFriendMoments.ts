import { getMomentId, type Moment, parseMomentId } from '@fernday/domain';
import { partition } from 'es-toolkit/array/partition';
import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSession, useUser } from '@/hooks/app/useSession';
import { useNow } from '@/hooks/device/useClock';
import { useIsScreenVisible } from '@/hooks/device/useDeviceState';
import { type ListenerStatus, useListener } from '@/hooks/queries/useListener';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { selectTodayMoments } from '@/lib/friends/friendMoments';

interface TodayMoments {
  /** `unseenMoments`, then `seenMoments`. Each is ordered newest first. */
  moments: Moment[];
  seenMoments: Moment[];
  unseenMoments: Moment[];
  /** False until the server has answered once on this phone. */
  isLoaded: boolean;
  error: Error | null;
}

type FriendMomentState =
  | { status: 'ready'; moment: Moment }
  | ({ status: 'failed' } & ListenerStatus)
  /** `unavailable` means deleted, private, or not a friend's. */
  | { status: 'loading' | 'unavailable' };

export function useCachedMoments(): Moment[] {
  return useLiveQuery(useSession().friends.moments.query).data ?? [];
}

export function useTodayMoments(): TodayMoments {
  const { friends } = useSession();
  const { data: isLoaded = false, error } = useLiveQuery(friends.moments.isTodayLoaded);
  const seenMediaKeys = useLiveQuery(friends.seenMediaKeys).data;
  const todayMoments = selectTodayMoments(useCachedMoments(), useNow());
  // A retake has a new `mediaKey`, so it counts as unseen.
  const [seenMoments, unseenMoments] = partition(
    todayMoments,
    moment => seenMediaKeys?.includes(moment.mediaKey) === true,
  );
  return {
    moments: [...unseenMoments, ...seenMoments],
    seenMoments,
    unseenMoments,
    isLoaded,
    error,
  };
}

/** Marks `moment` as seen while its screen is visible. A moment that is not today's is ignored. */
export function useMarkAsSeen(moment: Moment | undefined): void {
  const { seenMediaKeys } = useSession().friends;
  const { seenMoments, unseenMoments } = useTodayMoments();
  const isScreenVisible = useIsScreenVisible();

  useEffect(() => {
    if (
      isScreenVisible &&
      moment &&
      unseenMoments.some(({ mediaKey }) => mediaKey === moment.mediaKey)
    ) {
      seenMediaKeys.setData([...seenMoments, moment].map(({ mediaKey }) => mediaKey));
    }
  }, [isScreenVisible, moment, seenMediaKeys, seenMoments, unseenMoments]);
}

/** Listens to a friend's moment while `isEnabled` is true. Its cached copy shows until the server answers. */
export function useFriendMoment(momentId: string, isEnabled: boolean): FriendMomentState {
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
    isEnabled && isReadable,
  );

  if (moment) {
    return { status: 'ready', moment };
  }
  if (!isReadable) {
    return { status: 'unavailable' };
  }
  return listenerStatus.error ? { status: 'failed', ...listenerStatus } : { status: 'loading' };
}
