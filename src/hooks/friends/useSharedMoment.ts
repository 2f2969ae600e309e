import { type Moment, parseMomentId } from '@fernday/domain';
import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSession, useUser } from '@/hooks/app/useSession';
import { useIsOnline } from '@/hooks/device/useDeviceState';
import { findStoryMoment, getStoryQueryKey } from '@/lib/friends/stories';
import { keepSubscribed } from '@/lib/tasks/keepSubscribed';

import { useTodayMoments } from './useFriends';

export type SharedMomentState =
  | { status: 'ready'; moment: Moment }
  /** `offline` turns into `ready` by itself. `gone` is deleted, private, or not a friend's. */
  | { status: 'loading' | 'offline' | 'gone' };

/** Follows a friend's moment. A copy from today's list or a story shows until the server answers. */
export function useSharedMoment(momentId: string): SharedMomentState {
  const { ownerId, localDate } = parseMomentId(momentId);
  const { queryClient } = useSession();
  const isOnline = useIsOnline();
  const isFriend = useUser().friendIds.includes(ownerId);
  const serverState = useServerState(momentId, isFriend);
  const listedMoment =
    useTodayMoments().value?.find(
      moment => moment.ownerId === ownerId && moment.localDate === localDate,
    ) ?? findStoryMoment(queryClient, ownerId, localDate);

  if (!isFriend) {
    return { status: 'gone' };
  }
  if (serverState.status === 'ready' || serverState.status === 'gone') {
    return serverState;
  }
  if (listedMoment) {
    return { status: 'ready', moment: listedMoment };
  }
  return isOnline ? serverState : { status: 'offline' };
}

function useServerState(momentId: string, isEnabled: boolean): SharedMomentState {
  const { clock, repositories } = useServices();
  const { queryClient } = useSession();
  const [result, setResult] = useState<{ momentId: string; state: SharedMomentState }>();

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    return keepSubscribed<Moment>(
      clock,
      observer => repositories.sharedMoments.subscribeToMoment(momentId, observer),
      {
        onValue: moment => setResult({ momentId, state: { status: 'ready', moment } }),
        onError({ reason }) {
          const { ownerId, localDate } = parseMomentId(momentId);
          const isGone = reason === 'permission-denied';
          setResult({ momentId, state: { status: isGone ? 'gone' : 'offline' } });
          if (isGone && findStoryMoment(queryClient, ownerId, localDate)) {
            void queryClient.invalidateQueries({ queryKey: getStoryQueryKey(ownerId) });
          }
        },
      },
    );
  }, [clock, isEnabled, momentId, queryClient, repositories]);

  return result?.momentId === momentId ? result.state : { status: 'loading' };
}
