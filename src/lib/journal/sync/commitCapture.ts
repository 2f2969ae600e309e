import { AppError, type Moment } from '@fernday/domain';

import { settleLateEdit } from '@/lib/journal/outbox/lateEdits';
import { cacheLocalMedia } from '@/lib/journal/outbox/localMedia';
import {
  clearCapture,
  clearContent,
  omitUnchangedFields,
} from '@/lib/journal/outbox/pendingChange';
import type { PendingCapture, PendingChange } from '@/lib/journal/outbox/pendingChangeFormat';
import { addUnsavedContent } from '@/lib/journal/outbox/unsavedContent';
import { raiseMaxServerVisibility } from '@/lib/journal/outbox/visibility';

import {
  downloadAlternative,
  resetUpload,
  settleEarlierCapture,
  settleLaterCapture,
} from './captureConflict';
import { planCapture } from './planCapture';
import { runMomentTransaction } from './runMomentTransaction';
import type { SyncContext } from './syncContext';

/**
 * Commits `sentCapture` with the details of `sentChange`, then updates the outbox for the outcome
 * of `planCapture`.
 */
export async function commitCapture(
  context: SyncContext,
  sentChange: PendingChange,
  sentCapture: PendingCapture,
): Promise<void> {
  const { outbox, services } = context;
  const { localDate } = sentChange;

  /** Skips `update` when a retake or deletion has replaced `sentCapture` meanwhile. */
  function updateCapture(
    update: (change: PendingChange, capture: PendingCapture) => PendingChange,
  ): Promise<void> {
    return outbox.updateChange(localDate, change =>
      change.capture?.media.mediaKey === sentCapture.media.mediaKey
        ? update(change, change.capture)
        : change,
    );
  }

  await outbox.updateChange(localDate, change => ({
    ...raiseMaxServerVisibility(change, sentCapture.visibility),
    capture: change.capture && { ...change.capture, isCommitSent: true },
  }));
  const { moment, plan } = await runMomentTransaction(
    context,
    sentChange,
    (serverMoment, now, tombstone) =>
      planCapture(sentChange, sentCapture, serverMoment, now, tombstone),
  );
  const now = services.clock.now();

  switch (plan.outcome) {
    case 'commit':
    case 'already-committed': {
      const savedDetails = plan.outcome === 'commit' ? sentChange.details : plan.moment;
      await cacheLocalMedia(context, sentCapture.media);
      return updateCapture(change => ({
        ...change,
        capture: null,
        details: omitUnchangedFields(change.details, savedDetails),
      }));
    }
    case 'upload-required':
      return;
    case 'upload-uncertain':
      return updateCapture((change, capture) => ({ ...change, capture: resetUpload(capture) }));
    case 'already-deleted':
      return updateCapture(clearCapture);
    case 'conflict': {
      const media = await downloadAlternative(context, plan.moment);
      return updateCapture((change, capture) =>
        settleLaterCapture(change, capture, plan.moment, media),
      );
    }
    case 'superseded':
      return updateCapture((change, capture) => settleEarlierCapture(change, capture, moment, now));
    case 'sealed':
      return updateCapture((change, capture) =>
        settleLateCapture(change, capture, plan.moment, now),
      );
    case 'too-late':
      throw new AppError(
        'moment-too-late',
        `The upload window of localDate ${localDate} has ended`,
      );
    case 'future-date':
      throw new AppError('clock-incorrect', `localDate ${localDate} has not begun on the server`);
  }
}

function settleLateCapture(
  change: PendingChange,
  { media, isRetake, replacedMediaKeys }: PendingCapture,
  moment: Moment,
  now: Date,
): PendingChange {
  const { details, taggedUserIds } = change;
  const isMediaReplaced = replacedMediaKeys.includes(moment.mediaKey);
  // A first capture replaces nothing of another phone's moment, which the user has not seen.
  const isMomentSeen = isMediaReplaced || isRetake;
  return clearContent(
    isMomentSeen
      ? settleLateEdit(change, moment, now, { media, isMediaReplaced, details, taggedUserIds })
      : addUnsavedContent(change, { reason: 'superseded', media, details }),
  );
}
