import { type Moment, parseMediaKey } from '@fernday/domain';
import { differenceBy } from 'es-toolkit/array/differenceBy';

import type { LiveQuery } from '@/lib/queries/liveQuery';
import type { Unsubscribe } from '@/platform/subscription';
import type { LatestActivity } from '@/repositories/activityRepository';
import type { StoryRange } from '@/repositories/sharedMomentRepository';

import type { FriendAccount } from './friendServices';
import { isInRange } from './storyRange';

/**
 * Removes the cached files in `range` that none of `sharedMoments` uses. It reads the directory, so it
 * also finds the files of sealed moments, which are not stored, from an earlier session.
 */
export function removeUnusedFiles(
  mediaCache: FriendAccount['mediaCache'],
  range: StoryRange,
  sharedMoments: LiveQuery<Moment[]>,
): Promise<void> {
  const isUsed = (key: string): boolean =>
    (sharedMoments.getData() ?? []).some(
      moment => key === moment.mediaKey || key === moment.thumbKey,
    );
  return mediaCache.removeMatchingFiles(key => {
    const parsedKey = key.startsWith(`moments/${range.ownerId}/`) ? parseMediaKey(key) : null;
    return parsedKey?.kind === 'moment' && isInRange(parsedKey, range) && !isUsed(key);
  });
}

/**
 * Reports each moment whose `posted` item the server deletes. That reveals the withdrawal of a sealed
 * moment while no story is open.
 */
export function subscribeToDeletedPosts(
  activity: LiveQuery<LatestActivity>,
  listener: (momentId: string) => void,
): Unsubscribe {
  let previousItems = activity.getData()?.items ?? [];
  return activity.subscribe(() => {
    const { items = [], hasMore = false } = activity.getData() ?? {};
    // An older item has only moved to a page that is not loaded.
    const oldestLoadedTime = hasMore ? (items.at(-1)?.createdAt ?? Infinity) : 0;
    differenceBy(previousItems, items, item => item.id)
      .filter(item => item.kind === 'posted' && item.createdAt > oldestLoadedTime)
      .forEach(item => listener(item.refId));
    previousItems = items;
  });
}
