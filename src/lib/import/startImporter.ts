import { createStore } from 'zustand/vanilla';

import { createWriteLock } from '@/lib/tasks/writeLock';

import { writeBatches } from './batchFiles';
import { listUndoableHiddenDates } from './daySettings';
import { type ImportContext, removeImportFiles, removePickerFiles } from './importContext';
import type { Importer, ImportState } from './importTypes';
import { isJobFinished } from './jobProgress';
import { type JobRunner, readJob, removeJob, startJobRunner, writeJob } from './jobRunner';
import { createReviewDraft, type ReviewDraft } from './reviewDraft';

export interface ImporterHandle extends Importer {
  /** Keeps a stored job for the next session. Resolves when no further record can be written. */
  stop(): Promise<void>;
}

/** Continues the stored job, if there is one. At most one of a draft and a job exists at a time. */
export function startImporter(context: ImportContext): ImporterHandle {
  const { logger, repositories } = context.services;
  const store = createStore<ImportState>(() => ({ status: 'loading' }));
  const setState = (state: ImportState): void => store.setState(state, true);
  const lock = createWriteLock();
  let draft: ReviewDraft | null = null;
  let jobRunner: JobRunner | null = null;

  function getDraft(): ReviewDraft {
    draft ??= createReviewDraft(context, setState);
    return draft;
  }

  async function stopWork(): Promise<void> {
    draft?.stop();
    draft = null;
    const pendingStop = jobRunner?.stop();
    jobRunner = null;
    await pendingStop;
  }

  async function restoreJob(): Promise<void> {
    const job = await readJob(context);
    if (!job || isJobFinished(job)) {
      // A process that was killed during a pick or a review, or as its job finished, has left files.
      await Promise.all([removePickerFiles(context), removeImportFiles(context)]);
    }
    if (job) {
      jobRunner = startJobRunner(context, job, setState);
    } else {
      setState({ status: 'idle' });
    }
  }

  function closeImport(): Promise<void> {
    return lock.runExclusive(async () => {
      await stopWork();
      await removeJob(context);
      await removeImportFiles(context);
      setState({ status: 'idle' });
    });
  }

  function setPaused(isPaused: boolean): Promise<void> {
    return lock.runExclusive(async () => jobRunner?.setPaused(isPaused));
  }

  lock.runExclusive(restoreJob).catch(error => {
    logger.warn('Reading the import job failed', error);
    setState({ status: 'idle' });
  });

  return {
    store,
    closeImport,
    pauseImport: () => setPaused(true),
    resumeImport: () => setPaused(false),
    cancelReading: () => draft?.cancelReading(),
    chooseCandidate: (localDate, index) => draft?.chooseCandidate(localDate, index),
    loadPreview: (candidate, signal) => getDraft().loadPreview(candidate, signal),

    async addFiles(pickerKind) {
      const { status } = store.getState();
      if (status === 'idle' || status === 'reviewing') {
        await getDraft().addFiles(pickerKind);
      }
    },

    startImport: () =>
      lock.runExclusive(async () => {
        const state = store.getState();
        if (state.status === 'reviewing') {
          const job = await writeBatches(context, getDraft().importId, state.review);
          await writeJob(context, job);
          await stopWork();
          jobRunner = startJobRunner(context, job, setState);
        }
      }),

    async undoImport() {
      await setPaused(true);
      const hiddenDates = await listUndoableHiddenDates(context);
      const { removedDayCount } = await repositories.imports.undoImport();
      // The request can arrive after midnight, and then removes nothing.
      for (const localDate of removedDayCount > 0 ? hiddenDates : []) {
        await context.updateUser({ kind: 'hidden-date', localDate, isHidden: false });
      }
      await closeImport();
      return removedDayCount;
    },

    async stop() {
      await lock.close();
      const hadDraft = draft !== null;
      await stopWork();
      if (hadDraft) {
        await removeImportFiles(context);
      }
    },
  };
}
