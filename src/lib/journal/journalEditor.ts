import {
  AppError,
  type ErrorReason,
  getMonthKey,
  isSealed,
  type LocalDate,
  type Moment,
} from '@fernday/domain';
import { differenceBy } from 'es-toolkit/array/differenceBy';

import { createWriteLock } from '@/lib/tasks/writeLock';

import type { Journal } from './journalTypes';
import { listRetakenMedia } from './outbox/alternatives';
import { applyPendingChange } from './outbox/applyPendingChange';
import { settleFutureCapture } from './outbox/futureCapture';
import { linkLocalMedia, removeLocalMedia } from './outbox/localMedia';
import { listLocalMedia, resetUploadStage } from './outbox/pendingChange';
import type { LocalMedia, PendingChange } from './outbox/pendingChangeFormat';
import {
  recordAlternative,
  recordCapture,
  recordDeletion,
  recordDetails,
  recordDiscard,
} from './outbox/recordEdits';
import {
  dismissNotices,
  recordOrphanedNote,
  removeAlternativeCopy,
  removeUnsavedContent,
} from './outbox/unsavedContent';
import { raiseMaxServerVisibility } from './outbox/visibility';
import { prepareRetakenMedia } from './sync/retakenMedia';
import type { SyncEngine } from './sync/startSyncEngine';
import type { SyncContext } from './sync/syncContext';

const UNUSABLE_MEDIA_REASONS: ErrorReason[] = ['media-invalid', 'media-missing', 'media-too-large'];

type JournalEditor = Pick<
  Journal,
  | 'saveCapture'
  | 'updateDetails'
  | 'deleteMoment'
  | 'chooseAlternative'
  | 'discardChanges'
  | 'discardUnsavedContent'
  | 'dismissNotices'
  | 'waitForEdits'
  | 'close'
>;

/** Stores the user's actions in the outbox, in the order of the calls. */
export function createJournalEditor(context: SyncContext, engine: SyncEngine): JournalEditor {
  const { files, outbox, replica, services } = context;
  const lock = createWriteLock();

  /**
   * Passes `edit` the moment that the user acted on. It is read before any write, so that a capture
   * that arrives from another phone meanwhile is neither replaced nor shared unseen.
   */
  function runEdit(
    localDate: LocalDate,
    edit: (moment: Moment | null, now: Date) => Promise<void>,
  ): Promise<void> {
    const now = services.clock.now();
    return lock.runExclusive(async () => {
      await replica.loadMonths([getMonthKey(localDate)]);
      const moment = applyPendingChange(replica.getMoment(localDate), outbox.getChange(localDate));
      const retakenMedia = listRetakenMedia(outbox.getChange(localDate));
      await edit(moment, now);
      engine.retryWrite(localDate);
      if (moment && isMediaDiscarded(outbox.getChange(localDate), moment.mediaKey)) {
        await removeLocalMedia(context, moment);
      }
      const usedMedia = listLocalMedia(outbox.getChange(localDate));
      for (const media of differenceBy(retakenMedia, usedMedia, ({ mediaKey }) => mediaKey)) {
        await removeLocalMedia(context, media);
      }
    });
  }

  function hasUnusableMedia(localDate: LocalDate): boolean {
    const status = engine.getStatus(outbox.getChange(localDate));
    return status.kind === 'failed' && UNUSABLE_MEDIA_REASONS.includes(status.reason);
  }

  /**
   * Applies `update`, and copies the replica's visibility to `maxServerVisibility`, because a
   * sign-out clears the replica but not the outbox.
   */
  function storeEdit(
    localDate: LocalDate,
    update: (change: PendingChange) => PendingChange,
  ): Promise<void> {
    const storedVisibility = replica.getMoment(localDate)?.visibility ?? 'private';
    return outbox.updateChange(localDate, change =>
      update(raiseMaxServerVisibility(change, storedVisibility)),
    );
  }

  return {
    close: lock.close,
    waitForEdits: () => lock.runExclusive(async () => {}),

    saveCapture: (capture, visibility) =>
      runEdit(capture.localDate, async (moment, now) => {
        const { localDate, mediaType } = capture;
        const needsAlternative = moment && !isSealed(moment, now) && !hasUnusableMedia(localDate);
        const retakenMedia = needsAlternative
          ? await prepareRetakenMedia(context, moment)
          : undefined;
        const keys = files.createKeys(localDate, mediaType);
        const media: LocalMedia = { ...keys, mediaType, thumbHash: '', stage: 'captured' };
        const { originalPath } = files.getPaths(media);
        await files.moveFile(capture.path, originalPath);
        linkLocalMedia(context, media);
        try {
          await storeEdit(localDate, change =>
            recordCapture(change, moment, now, { ...capture, media, retakenMedia, visibility }),
          );
        } catch (error) {
          // Moving the file back to `capture.path` lets the caller retry after a storage-full
          // error.
          await files.moveFile(originalPath, capture.path);
          throw error;
        }
      }),

    updateDetails: (localDate, details) =>
      runEdit(localDate, async (moment, now) => {
        const { note } = details;
        // A location fix or an autosave can arrive after its moment has been deleted.
        if (moment) {
          await storeEdit(localDate, change => recordDetails(change, moment, now, details));
        } else if (note !== undefined) {
          await storeEdit(localDate, change => recordOrphanedNote(change, note));
        }
      }),

    deleteMoment: localDate =>
      runEdit(localDate, async (moment, now) => {
        if (moment) {
          assertUnsealed(moment, now);
          await storeEdit(localDate, change => recordDeletion(change, moment, now));
        }
      }),

    chooseAlternative: (localDate, id) =>
      runEdit(localDate, async (moment, now) => {
        const { unsavedContents } = outbox.getChange(localDate);
        const { media, alternative } = unsavedContents.find(content => content.id === id) ?? {};
        if (!moment || !media || !alternative) {
          throw new AppError(
            'not-found',
            `localDate ${localDate} has no alternative with id "${id}"`,
          );
        }
        assertUnsealed(moment, now);
        // The copy gets new keys, because a removal of the old ones can be in flight.
        const copy = {
          ...resetUploadStage(media),
          ...files.createKeys(localDate, media.mediaType),
        };
        await files.copyMedia(media, copy);
        linkLocalMedia(context, copy);
        await storeEdit(localDate, change =>
          recordAlternative(removeUnsavedContent(change, id), moment, alternative, copy),
        );
        await removeLocalMedia(context, media);
      }),

    discardChanges: localDate =>
      runEdit(localDate, async (moment, now) => {
        if (moment) {
          await storeEdit(localDate, change =>
            removeAlternativeCopy(recordDiscard(change, moment, now), replica.getMoment(localDate)),
          );
        }
      }),

    discardUnsavedContent: (localDate, id) =>
      runEdit(localDate, async (_moment, now) => {
        const getDisplayedChange = (change: PendingChange): PendingChange =>
          settleFutureCapture(change, replica.getMoment(localDate), now);
        const { unsavedContents } = getDisplayedChange(outbox.getChange(localDate));
        const media = unsavedContents.find(content => content.id === id)?.media;
        await storeEdit(localDate, change => removeUnsavedContent(getDisplayedChange(change), id));
        if (media) {
          await removeLocalMedia(context, media);
        }
      }),

    dismissNotices: localDate =>
      outbox.updateChange(localDate, change =>
        dismissNotices(change, engine.getStatus(change).kind === 'local-only'),
      ),
  };
}

function assertUnsealed(moment: Moment, now: Date): void {
  if (isSealed(moment, now)) {
    throw new AppError('moment-sealed', `The moment of localDate ${moment.localDate} is sealed`);
  }
}

/** Returns true when `change` neither keeps `mediaKey` on the server nor needs its files. */
function isMediaDiscarded(change: PendingChange, mediaKey: string): boolean {
  const isLocal = listLocalMedia(change).some(media => media.mediaKey === mediaKey);
  return change.unusedKeys.includes(mediaKey) && !isLocal;
}
