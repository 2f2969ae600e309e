import { getMediaQueryKey } from '@/lib/media/mediaCache';
import type { Unsubscribe } from '@/platform/subscription';

import type { ActivityFeed } from './activityFeed';
import { type FriendMoments, selectTodayMoments } from './friendMoments';
import type { FriendAccount, FriendServices } from './friendServices';

/**
 * Removes the files of friends' sealed moments whenever the app enters the background, because no
 * listener would report their withdrawal. The files of the loaded activity and of mounted views stay.
 */
export function startSealedMediaCleanup(
  { appState, clock, logger }: FriendServices,
  { mediaCache, queryClient, userId }: FriendAccount,
  moments: FriendMoments,
  activity: ActivityFeed,
): Unsubscribe {
  function removeSealedMedia(): Promise<void> {
    const todayMoments = selectTodayMoments(moments.query.getData(), clock.now());
    const activityItems = [
      ...(activity.query.getData()?.items ?? []),
      ...(activity.latestTags.getData() ?? []),
    ];
    const usedKeys = new Set([
      ...todayMoments.flatMap(moment => [moment.mediaKey, moment.thumbKey]),
      ...activityItems.map(item => item.thumbnail?.thumbKey),
    ]);
    return mediaCache.removeMatchingFiles(
      key =>
        key.startsWith('moments/') &&
        !key.startsWith(`moments/${userId}/`) &&
        !usedKeys.has(key) &&
        queryClient.getQueryState(getMediaQueryKey(key)) === undefined,
    );
  }

  return appState.subscribeToStatus(status => {
    if (status === 'background') {
      removeSealedMedia().catch(error =>
        logger.warn('Failed to remove the media of sealed friend moments', error),
      );
    }
  });
}
