import { getLocalDate, MINUTE_MS, type Profile } from '@fernday/domain';
import isEqual from 'fast-deep-equal';

import { selectTodayMoments } from '@/lib/friends/friendMoments';
import { getProfileQuery } from '@/lib/friends/profiles';
import type { Services } from '@/lib/services';
import type { Session } from '@/lib/session/sessionTypes';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { subscribeToTicks } from '@/lib/time/subscribeToTicks';
import type { Unsubscribe } from '@/platform/subscription';
import type { WidgetSnapshot } from '@/platform/widget';

import { buildWidgetSnapshot, type ImagePaths } from './buildWidgetSnapshot';
import {
  listAvatarKeys,
  listThumbnailKeys,
  selectNewestMoments,
  type WidgetContent,
  writeWidgetContent,
} from './widgetContent';

function getContent(services: Services, { friends, journal, queryClient }: Session): WidgetContent {
  const { clock } = services;
  const entry = journal.getEntry(getLocalDate(clock.now(), clock.getTimeZone()));
  const moments = selectNewestMoments(
    selectTodayMoments(friends.moments.query.getData(), clock.now()),
  );
  return {
    // Until a capture has a ThumbHash, its thumbKey is the original, too large for a widget.
    ownMoment: entry?.thumbHash ? entry : null,
    friendMoments: moments.map(moment => {
      const { queryKey } = getProfileQuery(services, moment.ownerId);
      return { moment, profile: queryClient.getQueryData<Profile>(queryKey) ?? null };
    }),
  };
}

/** Publishes a snapshot whenever it changes. No tile waits for the download of another. */
export function startWidgetUpdates(services: Services, session: Session): Unsubscribe {
  const { appState, clock, logger, network, widget } = services;
  const imagePaths: ImagePaths = new Map();
  let publishedSnapshot: WidgetSnapshot | null = null;
  let isStopped = false;

  function publishSnapshot(): void {
    const content = getContent(services, session);
    const snapshot = buildWidgetSnapshot(content, imagePaths, clock);
    if (isStopped || isEqual(snapshot, publishedSnapshot)) {
      return;
    }
    publishedSnapshot = snapshot;
    Promise.all([
      widget.publishSnapshot(snapshot),
      writeWidgetContent(services, session.userId, content),
    ]).catch(error => {
      publishedSnapshot = null;
      logger.warn('Cannot publish the widget snapshot', error);
    });
  }

  /** A failed download is tried again by the next refresh. */
  async function loadImage(key: string): Promise<void> {
    imagePaths.set(key, await session.mediaCache.getPath(key).catch(() => null));
    publishSnapshot();
  }

  async function loadProfiles({ friendMoments }: WidgetContent): Promise<void> {
    const queries = friendMoments.map(({ moment }) => getProfileQuery(services, moment.ownerId));
    await Promise.all(queries.map(query => session.queryClient.prefetchQuery(query)));
    publishSnapshot();
    listAvatarKeys(getContent(services, session)).forEach(loadImage);
  }

  function refreshWidget(): void {
    const content = getContent(services, session);
    publishSnapshot();
    listThumbnailKeys(content).forEach(loadImage);
    void loadProfiles(content);
  }

  const unsubscribe = combineUnsubscribes([
    // The background task may have published another snapshot while the app was inactive.
    appState.subscribe(() => {
      publishedSnapshot = null;
    }),
    subscribeToTicks(services, MINUTE_MS, refreshWidget),
    network.subscribe(refreshWidget),
    session.journal.store.subscribe(refreshWidget),
    session.friends.moments.query.subscribe(refreshWidget),
  ]);
  refreshWidget();

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
