import { AppError, getHttpErrorReason, MEDIA_URL_TTL_MS } from '@fernday/domain';
import pLimit from 'p-limit';

import type { Services } from '@/lib/services';
import type { MediaStore } from '@/repositories/mediaStore';

export interface DownloadServices extends Pick<
  Services,
  'fileSystem' | 'fileTransfer' | 'network'
> {
  repositories: { media: MediaStore };
}

export interface MediaDownloader {
  /** After a rejection, the file at `path` can be incomplete or an error page. */
  downloadMedia(key: string, path: string, signal: AbortSignal): Promise<void>;
}

const THUMBNAIL_CONCURRENCY = 6;
const FULL_SIZE_CONCURRENCY = 3;
const HTTP_OK = 200;
const HTTP_FORBIDDEN = 403;
const HTTP_NOT_FOUND = 404;

export function createMediaDownloader({
  fileTransfer,
  network,
  repositories,
}: DownloadServices): MediaDownloader {
  // Separate queues prevent pending thumbnails from delaying a full-size download.
  const enqueueThumbnail = pLimit(THUMBNAIL_CONCURRENCY);
  const enqueueFullSize = pLimit(FULL_SIZE_CONCURRENCY);

  function assertCanDownload(key: string, signal: AbortSignal): void {
    if (signal.aborted || !network.isOnline()) {
      throw new AppError('unreachable', `The download of key "${key}" is aborted or offline`);
    }
  }

  /** Requests the URL before queueing, so that all keys of a screen share one batched call. */
  async function transferFile(key: string, path: string, signal: AbortSignal): Promise<number> {
    assertCanDownload(key, signal);
    const url = await repositories.media.getUrl(key, MEDIA_URL_TTL_MS);
    const enqueueDownload = key.endsWith('.thumb.jpg') ? enqueueThumbnail : enqueueFullSize;
    const { status } = await enqueueDownload(() => {
      assertCanDownload(key, signal);
      return fileTransfer.downloadFile({ url, path, signal });
    });
    return status;
  }

  return {
    async downloadMedia(key, path, signal) {
      let status = await transferFile(key, path, signal);
      if (status === HTTP_FORBIDDEN) {
        // The URL expired while the download was queued.
        status = await transferFile(key, path, signal);
      }
      if (status !== HTTP_OK || signal.aborted) {
        const reason = status === HTTP_NOT_FOUND ? 'not-found' : getHttpErrorReason(status);
        throw new AppError(reason, `The download of key "${key}" ended with status ${status}`);
      }
    },
  };
}
