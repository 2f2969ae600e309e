import { createOutboxFiles } from '@/lib/journal/outbox/outboxFiles';
import { createMediaCache, type MediaCache } from '@/lib/media/mediaCache';
import type { Services } from '@/lib/services';
import { clearAccountStorage } from '@/lib/storage/accountStorage';
import { readActiveUserId } from '@/lib/storage/activeUserId';

import { buildWidgetSnapshot, type ImagePaths } from './buildWidgetSnapshot';
import { fetchFriendMoments } from './fetchFriendMoments';
import { EMPTY_SNAPSHOT } from './snapshotTiles';
import {
  EMPTY_CONTENT,
  listAvatarKeys,
  listThumbnailKeys,
  readWidgetContent,
  type WidgetContent,
  writeWidgetContent,
} from './widgetContent';

/** A capture that has not been uploaded has its thumbnail only in the outbox. */
async function openMediaCache(
  services: Services,
  userId: string,
  { ownMoment }: WidgetContent,
): Promise<MediaCache> {
  const mediaCache = createMediaCache(services, userId);
  if (ownMoment) {
    const { thumbPath } = createOutboxFiles(services.fileSystem, userId).getPaths(ownMoment);
    if (await services.fileSystem.getByteCount(thumbPath)) {
      await mediaCache.linkFile(ownMoment.thumbKey, thumbPath);
    }
  }
  return mediaCache;
}

async function loadImages(
  services: Services,
  userId: string,
  content: WidgetContent,
): Promise<ImagePaths> {
  const mediaCache = await openMediaCache(services, userId, content);
  const imagePaths: ImagePaths = new Map();
  await Promise.all(
    [...listThumbnailKeys(content), ...listAvatarKeys(content)].map(async key => {
      imagePaths.set(key, await mediaCache.getPath(key).catch(() => null));
    }),
  );
  await mediaCache.close();
  return imagePaths;
}

async function publishStoredContent(services: Services, userId: string): Promise<void> {
  const imagePaths = await loadImages(services, userId, await readWidgetContent(services, userId));
  // The user may have opened the app, deleted a moment or signed out during the downloads.
  const content = await readWidgetContent(services, userId);
  if ((await readActiveUserId(services)) !== userId) {
    await clearAccountStorage(services, userId, 'cache');
  } else if (!services.appState.isActive()) {
    await services.widget.publishSnapshot(buildWidgetSnapshot(content, imagePaths, services.clock));
  }
}

async function updateStoredContent(services: Services, userId: string): Promise<void> {
  const friendMoments = await fetchFriendMoments(services, userId);
  const { ownMoment } = await readWidgetContent(services, userId);
  await writeWidgetContent(
    services,
    userId,
    friendMoments ? { ownMoment, friendMoments } : EMPTY_CONTENT,
  );
}

/**
 * The background task of both platforms. It opens no journal, so it cannot start a second sync
 * queue beside a running session. Never rejects.
 */
export async function refreshWidgetInBackground(services: Services): Promise<void> {
  try {
    const userId = await readActiveUserId(services);
    if (userId === null) {
      await services.widget.publishSnapshot(EMPTY_SNAPSHOT);
      return;
    }
    // Drops expired tiles and fills a new widget, even when the server cannot be reached.
    await publishStoredContent(services, userId);
    await updateStoredContent(services, userId);
    await publishStoredContent(services, userId);
  } catch (error) {
    services.logger.warn('The background refresh of the widget failed', error);
  }
}
