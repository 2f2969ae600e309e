import { AppError, type MediaType } from '@fernday/domain';
import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';

import { createThumbnail } from '@/lib/media/thumbnails';

import { forEachMediaFile } from './forEachMediaFile';
import { getImportDirectories, type ImportContext } from './importContext';
import type { Importer } from './importTypes';
import type { MediaLocation } from './sources/sourceTypes';

interface PreviewRequest {
  location: MediaLocation;
  fileType: MediaType;
  signal: AbortSignal;
  /** Called when the preview exists, or will not be created. */
  onSettled(): void;
}

function getLocationKey({ fileName, entryPath }: MediaLocation): string {
  return `${fileName}/${entryPath}`;
}

/** Creates thumbnails on request, one at a time, until `importSignal` aborts. */
export function createPreviewLoader(
  context: ImportContext,
  importId: string,
  importSignal: AbortSignal,
): Importer['loadPreview'] {
  const { fileSystem, logger } = context.services;
  const urisByKey = new Map<string, string>();
  const queuedRequests: PreviewRequest[] = [];
  const enqueueRun = pLimit(1);
  const logFailure = (error: unknown): void => logger.warn('Creating a preview failed', error);

  function isNeeded({ location, signal }: PreviewRequest): boolean {
    return !signal.aborted && !urisByKey.has(getLocationKey(location));
  }

  async function storePreview({ location, fileType }: PreviewRequest, path: string): Promise<void> {
    const previewPath = `${getImportDirectories(context, importId).previews}/${createUuid()}.jpg`;
    await fileSystem.moveFile(await createThumbnail(context.services, path, fileType), previewPath);
    urisByKey.set(getLocationKey(location), fileSystem.getUri(previewPath));
  }

  /** Takes every request that arrived during the previous run, so that they share an extraction. */
  async function processQueue(): Promise<void> {
    const requests = queuedRequests.splice(0);
    const options = { importId, items: requests.filter(isNeeded), signal: importSignal };
    await forEachMediaFile(context, options, async (request, path) => {
      if (path !== null && isNeeded(request)) {
        await storePreview(request, path).catch(logFailure);
      }
      request.onSettled();
    }).catch(error => importSignal.aborted || logFailure(error));
    requests.forEach(request => request.onSettled());
  }

  return async ({ location, fileType }, signal) => {
    const key = getLocationKey(location);
    if (!urisByKey.has(key)) {
      await new Promise<void>(onSettled => {
        queuedRequests.push({ location, fileType, signal, onSettled });
        void enqueueRun(processQueue);
      });
    }
    const uri = urisByKey.get(key);
    if (uri === undefined) {
      throw new AppError('media-invalid', `The preview of "${key}" failed or was aborted`);
    }
    return uri;
  };
}
