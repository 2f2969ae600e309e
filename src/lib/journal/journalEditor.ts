import {
  AppError,
  getMomentMediaKeys,
  getMonthKey,
  isSealed,
  type LocalDate,
  type Moment,
} from '@fernday/domain';
import { v4 as createUuid } from 'uuid';

import { applyPendingChange } from '@/lib/sync/applyPendingChange';
import { linkLocalMedia, removeLocalMedia } from '@/lib/sync/localMedia';
import { isMediaDiscarded } from '@/lib/sync/pendingChange';
import { removeRejections } from '@/lib/sync/rejections';
import type { SyncEngine } from '@/lib/sync/startSyncEngine';
import type { SyncContext } from '@/lib/sync/syncContext';
import { createWriteLock } from '@/lib/tasks/writeLock';

import type { Journal } from './journalTypes';
import { recordCapture, recordDeletion, recordDetails, recordDiscard } from './recordEdits';

export type JournalEditor = Pick<
  Journal,
  | 'saveCapture'
  | 'updateDetails'
  | 'deleteMoment'
  | 'discardChanges'
  | 'discardRejectedContent'
  | 'close'
>;

/** Stores the user's actions in the queue, in the order of the calls. */
export function createJournalEditor(
  context: SyncContext,
  engine: SyncEngine,
  ownerId: string,
): JournalEditor {
  const { files, history, queue, services } = context;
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
      await history.loadMonths([getMonthKey(localDate)]);
      const moment = applyPendingChange(history.getMoment(localDate), queue.getChange(localDate));
      await edit(moment, now);
      engine.retryWrite(localDate);
      if (moment && isMediaDiscarded(queue.getChange(localDate), moment.mediaKey)) {
        await removeLocalMedia(context, moment);
      }
    });
  }

  return {
    close: lock.close,

    saveCapture: (capture, visibility) =>
      runEdit(capture.localDate, async (moment, now) => {
        const { localDate, mediaType } = capture;
        const keys = getMomentMediaKeys({ ownerId, localDate, mediaType, captureId: createUuid() });
        const media = { ...keys, mediaType, thumbHash: '', isCompressed: false };
        const { originalPath } = files.getPaths(media);
        await files.moveFile(capture.path, originalPath);
        await linkLocalMedia(context, media);
        try {
          await queue.updateChange(localDate, change =>
            recordCapture(change, moment, now, { ...capture, media, visibility }),
          );
        } catch (error) {
          // Returning the file lets the caller try again after the user has freed some space.
          await files.moveFile(originalPath, capture.path);
          throw error;
        }
      }),

    updateDetails: (localDate, details) =>
      runEdit(localDate, async (moment, now) => {
        // A location fix or an autosave can arrive after its moment has been deleted.
        if (moment) {
          await queue.updateChange(localDate, change =>
            recordDetails(change, moment, now, details),
          );
        }
      }),

    deleteMoment: localDate =>
      runEdit(localDate, async (moment, now) => {
        if (moment && isSealed(moment, now)) {
          throw new AppError('moment-sealed', `The moment of ${localDate} is sealed`);
        }
        if (moment) {
          await queue.updateChange(localDate, change => recordDeletion(change, moment, now));
        }
      }),

    discardChanges: localDate =>
      runEdit(localDate, (_, now) =>
        queue.updateChange(localDate, change =>
          recordDiscard(change, history.getMoment(localDate), now),
        ),
      ),

    discardRejectedContent: id =>
      lock.runExclusive(async () => {
        for (const { localDate, rejections } of queue.listChanges()) {
          const rejection = rejections.find(candidate => candidate.id === id);
          if (rejection) {
            await queue.updateChange(localDate, change =>
              removeRejections(change, candidate => candidate.id === id),
            );
          }
          if (rejection?.media) {
            await removeLocalMedia(context, rejection.media);
          }
        }
      }),
  };
}
