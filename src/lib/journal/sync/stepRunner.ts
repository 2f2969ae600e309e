import pLimit from 'p-limit';

import type { PendingChange } from '@/lib/journal/outbox/pendingChangeFormat';

import { commitCapture } from './commitCapture';
import type { SyncStep } from './getNextStep';
import { compressLocalMedia, createLocalThumbnail } from './processMedia';
import { removeUnusedMedia } from './removeUnusedMedia';
import { downloadRetakenMedia, removeRetakenMedia } from './retakenMedia';
import { sendDeletion } from './sendDeletion';
import { sendDetails } from './sendDetails';
import { sendNarrowing } from './sendNarrowing';
import { sendTags } from './sendTags';
import type { SyncContext } from './syncContext';
import { uploadMedia } from './uploadMedia';
import { verifyCaptureDate } from './verifyCaptureDate';

/** Android's video encoder has one global state. */
const COMPRESSION_CONCURRENCY = 1;
const UPLOAD_CONCURRENCY = 2;

/**
 * Runs `step` of `change`, then removes the part that it sent from the outbox, unless the user has
 * edited that part meanwhile.
 */
type RunStep = (step: SyncStep, change: PendingChange, signal: AbortSignal) => Promise<void>;

export function createStepRunner(context: SyncContext): RunStep {
  const enqueueCompression = pLimit(COMPRESSION_CONCURRENCY);
  const enqueueUpload = pLimit(UPLOAD_CONCURRENCY);

  return (step, change, signal) => {
    const { localDate } = change;
    switch (step.kind) {
      case 'send-deletion':
        return sendDeletion(context, change, step.deletion);
      case 'send-narrowing':
        return sendNarrowing(context, change, step.narrowing);
      case 'verify-capture-date':
        return verifyCaptureDate(context, change);
      case 'create-thumbnail':
        return createLocalThumbnail(context, localDate, step.media);
      case 'compress-media':
        return enqueueCompression(() => compressLocalMedia(context, localDate, step.media));
      case 'upload-media':
        return enqueueUpload(() => uploadMedia(context, localDate, step.media, signal));
      case 'download-retaken-media':
        return downloadRetakenMedia(context, localDate, step.capture);
      case 'remove-retaken-media':
        return removeRetakenMedia(context, localDate, step.media);
      case 'commit-capture':
        return commitCapture(context, change, step.capture);
      case 'send-details':
        return sendDetails(context, change);
      case 'send-tags':
        return sendTags(context, change, step.taggedUserIds);
      case 'remove-unused-media':
        return removeUnusedMedia(context, change);
    }
  };
}
