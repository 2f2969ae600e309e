import { type ErrorReason, getErrorReason, type Moment } from '@fernday/domain';

import { removeSyncedDetails } from './editSteps';
import { cacheLocalMedia, linkLocalMedia } from './localMedia';
import {
  addObsoleteKeys,
  clearContent,
  type LocalMedia,
  type PendingCapture,
  type PendingChange,
} from './pendingChange';
import { planCapture } from './planCapture';
import { addRejection, removeMomentRejection } from './rejections';
import { runMomentTransaction, throwContentError } from './runMomentTransaction';
import type { SyncContext } from './syncContext';
import { NO_WRITE } from './writePlans';

/**
 * Commits `capture` with the details beside it, or settles it against the server's copy. Without
 * `isUploaded` it never commits, since the document would refer to missing media.
 */
export async function commitCapture(
  context: SyncContext,
  sentChange: PendingChange,
  capture: PendingCapture,
  isUploaded: boolean,
): Promise<void> {
  const { moment, plan } = await runMomentTransaction(
    context,
    sentChange,
    (serverMoment, now, tombstone) => {
      const capturePlan = planCapture(sentChange, capture, serverMoment, now, tombstone);
      const isUploadRequired = capturePlan.outcome === 'commit' && !isUploaded;
      return isUploadRequired ? { outcome: 'upload-required' as const, ...NO_WRITE } : capturePlan;
    },
  ).catch(throwContentError);

  /** A retake or deletion made meanwhile has taken over, and the outcome no longer applies. */
  const settleCapture = (update: (change: PendingChange) => PendingChange): Promise<void> =>
    context.queue.updateChange(sentChange.localDate, change =>
      change.capture?.media.mediaKey === capture.media.mediaKey ? update(change) : change,
    );

  const { outcome } = plan;
  if (outcome === 'commit' || outcome === 'replay') {
    await cacheLocalMedia(context, capture.media);
    await settleCapture(change => removeSyncedDetails({ ...change, capture: null }, moment));
  } else if (outcome === 'moment-sealed' || outcome === 'moment-superseded') {
    await settleCapture(change => rejectCapture(change, capture, moment, outcome));
  } else if (outcome === 'deleted') {
    await settleCapture(change => addObsoleteKeys({ ...change, capture: null }, capture.media));
  } else if (outcome === 'conflict' && moment) {
    const media = await downloadToOutbox(context, moment);
    await settleCapture(change => rejectServerCopy(change, moment, media));
  }
}

function rejectCapture(
  change: PendingChange,
  { media }: PendingCapture,
  moment: Moment | null,
  reason: ErrorReason,
): PendingChange {
  const note = removeSyncedDetails(change, moment).details.note ?? null;
  // The server's copy stays, so an earlier rejection of it is void.
  return addRejection(removeMomentRejection(clearContent(change), moment), { reason, media, note });
}

/**
 * The phone that made the earlier capture has already reported it as saved, and cannot tell this
 * conflict from a retake. So the phone that overwrites it is the one that keeps it for the user.
 */
function rejectServerCopy(
  change: PendingChange,
  moment: Moment,
  media: LocalMedia | null,
): PendingChange {
  const isRetake = change.capture?.isRetake;
  const note = isRetake && change.details.note === undefined ? null : moment.note;
  const taggedUserIds = change.taggedUserIds ?? (isRetake ? null : []);
  const nextChange = addObsoleteKeys({ ...change, taggedUserIds }, moment);
  return media || note
    ? addRejection(nextChange, { reason: 'moment-superseded', media, note })
    : nextChange;
}

/** Returns null when the server no longer has the media of `moment`. */
async function downloadToOutbox(context: SyncContext, moment: Moment): Promise<LocalMedia | null> {
  const { files, mediaCache } = context;
  const { mediaType, mediaKey, thumbKey, thumbHash } = moment;
  const { mediaPath, thumbPath } = files.getPaths(moment);
  try {
    // An interrupted attempt leaves the keys linked, and a file cannot be copied onto itself.
    [mediaKey, thumbKey].forEach(mediaCache.unlinkFile);
    await files.copyFile(await mediaCache.getPath(mediaKey), mediaPath);
    await files.copyFile(await mediaCache.getPath(thumbKey), thumbPath);
  } catch (error) {
    if (getErrorReason(error) === 'not-found') {
      return null;
    }
    throw error;
  }
  const media = { mediaType, mediaKey, thumbKey, thumbHash, isCompressed: true };
  await linkLocalMedia(context, media);
  return media;
}
