import {
  getMomentId,
  isSealed,
  type LocalDate,
  type Moment,
  STORY_PAGE_SIZE,
} from '@fernday/domain';
import { differenceBy } from 'es-toolkit/array/differenceBy';

import { createLiveQuery, type LiveQuery } from '@/lib/queries/liveQuery';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { createEmitter } from '@/lib/tasks/emitter';
import { startListener } from '@/lib/tasks/listener';
import type { Unsubscribe } from '@/platform/subscription';
import type { StoryRange } from '@/repositories/sharedMomentRepository';

import { FRIEND_MOMENTS_KEY, IS_TODAY_LOADED_KEY } from './friendQueryKeys';
import type { FriendAccount, FriendServices } from './friendServices';
import { getSingleDayRange, isInRange } from './storyRange';
import { removeUnusedFiles } from './withdrawnMedia';

/**
 * The only copy of friends' moments on the phone. Every server result is merged into it and every
 * screen selects from it, so a withdrawal that one request reveals reaches them all.
 */
export interface FriendMoments {
  /** Every loaded moment, newest first. */
  query: LiveQuery<Moment[]>;
  /** True once today's moments have loaded on this phone. Its error is that of their listener. */
  isTodayLoaded: LiveQuery<true>;
  /** Applies the server's result for one moment. Null means that it is deleted or private. */
  setMoment(momentId: string, moment: Moment | null): void;
  /** Applies the server's result for the moments that seal after `queryTime`. */
  setTodayMoments(moments: Moment[], queryTime: Date): void;
  /** Loads the page before `beforeDate`, and returns its range. The last one has no `startDate`. */
  loadStoryPage(ownerId: string, beforeDate: LocalDate | null): Promise<StoryRange>;
  /** Keeps the moments in `range` equal to the server's until unsubscribed. */
  listenToStoryRange(range: StoryRange): Unsubscribe;
  /** Applies a server result that implies nothing about the moments that it omits. */
  addMoments(moments: Moment[]): void;
  /** Removes the cached files in `range` that no loaded moment uses. */
  removeWithdrawnMedia(range: StoryRange): void;
  removeFormerFriendMoments(): void;
  /** Listens to today's moments until unsubscribed. */
  startListening(): Unsubscribe;
}

interface ServerResult {
  moments: Moment[];
  /** A cached moment that matches the server query but is not in `moments` has been withdrawn. */
  matchesQuery(moment: Moment): boolean;
}

/** A moment belongs to "today" until it seals in its owner's time zone, whatever the viewer's date. */
export function selectTodayMoments(moments: Moment[] | undefined, now: Date): Moment[] {
  return moments?.filter(moment => !isSealed(moment, now)) ?? [];
}

function mergeResult(cachedMoments: Moment[], { moments, matchesQuery }: ServerResult): Moment[] {
  const momentsById = new Map(
    [...cachedMoments.filter(moment => !matchesQuery(moment)), ...moments].map(moment => [
      getMomentId(moment.ownerId, moment.localDate),
      moment,
    ]),
  );
  return [...momentsById.values()];
}

function toRangeResult(range: StoryRange, moments: Moment[]): ServerResult {
  return { moments, matchesQuery: moment => isInRange(moment, range) };
}

export function createFriendMoments(
  services: FriendServices,
  { mediaCache, queryClient, userStore }: FriendAccount,
): FriendMoments {
  const { clock, logger, repositories } = services;
  const query = createLiveQuery<Moment[]>(queryClient, FRIEND_MOMENTS_KEY);
  const isTodayLoaded = createLiveQuery<true>(queryClient, IS_TODAY_LOADED_KEY);
  const resultEmitter = createEmitter<ServerResult>();

  function removeWithdrawnMedia(range: StoryRange): void {
    removeUnusedFiles(mediaCache, range, query).catch(error =>
      logger.warn(`Failed to remove the withdrawn media of user ${range.ownerId}`, error),
    );
  }

  /** Merges `results` in order, and keeps only the moments of current friends. */
  function updateCache(results: ServerResult[]): void {
    const isFriendMoment = (moment: Moment): boolean =>
      userStore.getState().friendIds.includes(moment.ownerId);
    const previousMoments = query.getData()?.filter(isFriendMoment) ?? [];
    const moments = results
      .reduce(mergeResult, previousMoments)
      .filter(isFriendMoment)
      .sort((first, second) => second.capturedAt - first.capturedAt);
    query.setData(moments);
    for (const moment of differenceBy(previousMoments, moments, ({ mediaKey }) => mediaKey)) {
      removeWithdrawnMedia(getSingleDayRange(moment));
    }
  }

  function applyResult(result: ServerResult): void {
    updateCache([result]);
    resultEmitter.emit(result);
  }

  function setTodayMoments(moments: Moment[], queryTime: Date): void {
    applyResult({ moments, matchesQuery: moment => moment.sealAt > queryTime.getTime() });
    isTodayLoaded.setData(true);
  }

  function listenToFriends(friendIds: string[]): Unsubscribe | null {
    let queryTime = clock.now();
    if (friendIds.length === 0) {
      setTodayMoments([], queryTime);
      return null;
    }
    return startListener<Moment[]>(services, {
      id: 'friends/today',
      subscribe(observer) {
        queryTime = clock.now();
        return repositories.sharedMoments.subscribeToTodayMoments(friendIds, queryTime, observer);
      },
      onValue: moments => setTodayMoments(moments, queryTime),
      onError: isTodayLoaded.setError,
    });
  }

  return {
    query,
    isTodayLoaded,
    setTodayMoments,
    removeWithdrawnMedia,
    addMoments: moments => applyResult({ moments, matchesQuery: () => false }),
    removeFormerFriendMoments: () => updateCache([]),

    setMoment: (momentId, moment) =>
      applyResult({
        moments: moment ? [moment] : [],
        matchesQuery: ({ ownerId, localDate }) => getMomentId(ownerId, localDate) === momentId,
      }),

    async loadStoryPage(ownerId, beforeDate) {
      // The page can predate a result that arrives during its request, so those are applied again.
      const concurrentResults: ServerResult[] = [];
      const unsubscribe = resultEmitter.subscribe(result => concurrentResults.push(result));
      const moments = await repositories.sharedMoments
        .listStoryMoments(ownerId, beforeDate)
        .finally(unsubscribe);
      const startDate = moments[STORY_PAGE_SIZE - 1]?.localDate ?? null;
      const range = { ownerId, startDate, beforeDate };
      updateCache([toRangeResult(range, moments), ...concurrentResults]);
      removeWithdrawnMedia(range);
      return range;
    },

    listenToStoryRange: range =>
      startListener<Moment[]>(services, {
        id: `friends/story/${range.ownerId}/${range.startDate}`,
        subscribe: observer => repositories.sharedMoments.subscribeToStoryRange(range, observer),
        onValue: moments => applyResult(toRangeResult(range, moments)),
      }),

    startListening() {
      let stopListener = listenToFriends(userStore.getState().friendIds);
      return combineUnsubscribes([
        // The rules deny a query that names a former friend, so each friend list needs a new query.
        userStore.subscribe(({ friendIds }, previousUser) => {
          if (friendIds !== previousUser.friendIds) {
            stopListener?.();
            stopListener = listenToFriends(friendIds);
          }
        }),
        () => stopListener?.(),
      ]);
    },
  };
}
