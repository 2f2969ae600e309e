import { getLocalDate, MINUTE_MS, type Profile, SECOND_MS } from '@fernday/domain';
import type { QueryClient } from '@tanstack/react-query';
import { compact } from 'es-toolkit/array/compact';
import isEqual from 'fast-deep-equal';

import { type FriendMoments, selectTodayMoments } from '@/lib/friends/friendMoments';
import { getProfileQuery } from '@/lib/friends/profiles';
import { selectEntry } from '@/lib/journal/journalStore';
import type { Journal, JournalState } from '@/lib/journal/journalTypes';
import type { MediaCache } from '@/lib/media/mediaCache';
import type { Services } from '@/lib/services';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { subscribeToTicks } from '@/lib/time/subscribeToTicks';
import type { WidgetSnapshot } from '@/platform/widget';

import { buildWidgetSnapshot, type ImagePaths, type WidgetContent } from './buildWidgetSnapshot';

const MAX_FRIEND_TILE_COUNT = 3;

/**
 * A session's first snapshot waits this long at most for its images. Without the wait, every
 * background launch would empty the widget until the cached files have been found.
 */
const STARTUP_TIMEOUT_MS = 2 * SECOND_MS;

interface WidgetSources {
  friendMoments: FriendMoments;
  journal: Journal;
  mediaCache: MediaCache;
  queryClient: QueryClient;
}

export interface WidgetUpdates {
  /** Resolves when every image has loaded or failed and the result is published. Never rejects. */
  updateSnapshot(): Promise<void>;
  /** As `updateSnapshot`, and publishes an unchanged snapshot too, for a new or resized widget. */
  republishSnapshot(): Promise<void>;
  stop(): void;
}

function getContent(services: Services, sources: WidgetSources): WidgetContent {
  const { clock } = services;
  const entry = sources.journal.getEntry(getLocalDate(clock.now(), clock.getTimeZone()));
  const moments = selectTodayMoments(sources.friendMoments.query.getData(), clock.now());
  return {
    // Until a capture has a ThumbHash, its thumbKey is the original, too large for a widget.
    ownMoment: entry?.thumbHash ? entry : null,
    friendMoments: moments.slice(0, MAX_FRIEND_TILE_COUNT).map(moment => {
      const { queryKey } = getProfileQuery(services, moment.ownerId);
      return { moment, profile: sources.queryClient.getQueryData<Profile>(queryKey) ?? null };
    }),
  };
}

function listThumbnailKeys({ ownMoment, friendMoments }: WidgetContent): string[] {
  return compact([ownMoment?.thumbKey, ...friendMoments.map(({ moment }) => moment.thumbKey)]);
}

function listAvatarKeys({ friendMoments }: WidgetContent): string[] {
  return compact(friendMoments.map(({ profile }) => profile))
    .filter(profile => profile.avatarKind === 'photo')
    .map(profile => profile.avatarValue);
}

/** Publishes a snapshot whenever it changes. After startup, no tile waits for another's download. */
export function startWidgetUpdates(services: Services, sources: WidgetSources): WidgetUpdates {
  const { clock, logger, network, widget } = services;
  const imagePaths: ImagePaths = new Map();
  let publishedSnapshot: WidgetSnapshot | null = null;
  let lastPublication = Promise.resolve();
  let isStarting = true;
  let isStopped = false;
  const cancelStartupTimeout = clock.setTimer(endStartup, STARTUP_TIMEOUT_MS);

  function publishIfChanged(): void {
    if (isStarting || isStopped) {
      return;
    }
    const snapshot = buildWidgetSnapshot(getContent(services, sources), imagePaths, clock);
    if (isEqual(snapshot, publishedSnapshot)) {
      return;
    }
    publishedSnapshot = snapshot;
    lastPublication = widget.publishSnapshot(snapshot).catch(error => {
      publishedSnapshot = null;
      logger.warn('Cannot publish the widget snapshot', error);
    });
  }

  function endStartup(): void {
    cancelStartupTimeout();
    isStarting = false;
    publishIfChanged();
  }

  /** A failed download is tried again by the next update. */
  async function loadImage(key: string): Promise<void> {
    const path = await sources.mediaCache.getPath(key).catch(() => null);
    if (path !== imagePaths.get(key)) {
      imagePaths.set(key, path);
      publishIfChanged();
    }
  }

  async function loadProfiles({ friendMoments }: WidgetContent): Promise<void> {
    const queries = friendMoments.map(({ moment }) =>
      getProfileQuery(services, moment.ownerId, Infinity),
    );
    await Promise.all(queries.map(query => sources.queryClient.prefetchQuery(query)));
    publishIfChanged();
    await Promise.all(listAvatarKeys(getContent(services, sources)).map(loadImage));
  }

  async function updateSnapshot(): Promise<void> {
    if (isStopped) {
      return;
    }
    const content = getContent(services, sources);
    publishIfChanged();
    await Promise.all([...listThumbnailKeys(content).map(loadImage), loadProfiles(content)]);
    endStartup();
    await lastPublication;
  }

  /** A restore or an upload changes the journal many times, but rarely today's image. */
  function handleJournalChange(state: JournalState, previousState: JournalState): void {
    const today = getLocalDate(clock.now(), clock.getTimeZone());
    const entry = selectEntry(state, today);
    const previousEntry = selectEntry(previousState, today);
    if (
      entry?.thumbKey !== previousEntry?.thumbKey ||
      entry?.thumbHash !== previousEntry?.thumbHash
    ) {
      void updateSnapshot();
    }
  }

  const unsubscribe = combineUnsubscribes([
    cancelStartupTimeout,
    subscribeToTicks(services, MINUTE_MS, updateSnapshot),
    network.subscribe(updateSnapshot),
    sources.journal.store.subscribe(handleJournalChange),
    sources.friendMoments.query.subscribe(updateSnapshot),
  ]);
  void updateSnapshot();

  return {
    updateSnapshot,

    republishSnapshot() {
      publishedSnapshot = null;
      return updateSnapshot();
    },

    stop() {
      isStopped = true;
      unsubscribe();
    },
  };
}
