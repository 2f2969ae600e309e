import { isSealed, type LocalDate, type Moment } from '@fernday/domain';

import { addAlternative } from '@/lib/journal/outbox/alternatives';
import { removeLocalMedia } from '@/lib/journal/outbox/localMedia';
import { getPendingMedia } from '@/lib/journal/outbox/pendingChange';
import type { LocalMedia, PendingCapture } from '@/lib/journal/outbox/pendingChangeFormat';
import { removeUnsavedContent } from '@/lib/journal/outbox/unsavedContent';

import { downloadAlternative } from './captureConflict';
import type { SyncContext } from './syncContext';

/**
 * Returns the files of `moment` as outbox media, or null when they are not on the phone. Never
 * rejects or waits for the network, because the retake of `moment` is not stored yet.
 */
export async function prepareRetakenMedia(
  context: SyncContext,
  moment: Moment,
): Promise<LocalMedia | null> {
  const { mediaCache, outbox, services } = context;
  const pendingMedia = getPendingMedia(outbox.getChange(moment.localDate), moment);
  if (pendingMedia) {
    return pendingMedia;
  }
  if (![moment.mediaKey, moment.thumbKey].every(mediaCache.getCachedPath)) {
    return null;
  }
  return downloadAlternative(context, moment).catch(error => {
    services.logger.warn(`Copying mediaKey "${moment.mediaKey}" failed`, error);
    return null;
  });
}

/** Downloads the server's capture that `capture` replaces, and clears `isAlternativeMissing`. */
export async function downloadRetakenMedia(
  context: SyncContext,
  localDate: LocalDate,
  capture: PendingCapture,
): Promise<void> {
  const { outbox, replica, services } = context;
  const moment = replica.getMoment(localDate);
  const canBeChosen =
    moment !== null &&
    capture.replacedMediaKeys.includes(moment.mediaKey) &&
    !isSealed(moment, services.clock.now());
  const media = canBeChosen ? await downloadAlternative(context, moment) : null;
  await outbox.updateChange(localDate, change => {
    if (!change.capture?.isAlternativeMissing) {
      return change;
    }
    const nextChange = { ...change, capture: { ...change.capture, isAlternativeMissing: false } };
    return moment ? addAlternative(nextChange, 'retaken', moment, media) : nextChange;
  });
}

export async function removeRetakenMedia(
  context: SyncContext,
  localDate: LocalDate,
  media: LocalMedia,
): Promise<void> {
  await context.outbox.updateChange(localDate, change =>
    removeUnsavedContent(change, media.mediaKey),
  );
  await removeLocalMedia(context, media);
}
