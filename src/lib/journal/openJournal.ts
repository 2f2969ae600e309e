import { getLocalDate, getMonthKey } from '@fernday/domain';
import { compact } from 'es-toolkit/array/compact';

import type { MediaCache } from '@/lib/media/mediaCache';
import type { Services } from '@/lib/services';

import { startDeadlineWarnings } from './deadlineWarnings';
import { createJournalEditor } from './journalEditor';
import { createJournalStore, selectEntry } from './journalStore';
import type { Journal } from './journalTypes';
import { linkLocalMedia, removeUnusedFiles } from './outbox/localMedia';
import { openOutbox } from './outbox/outbox';
import { createOutboxFiles } from './outbox/outboxFiles';
import { listLocalMedia } from './outbox/pendingChange';
import { type MomentChange, openReplica } from './replica/replica';
import { createReplicaSync } from './replica/replicaSync';
import { startSyncEngine } from './sync/startSyncEngine';
import type { SyncContext, SyncServices } from './sync/syncContext';

/** Loads the outbox and the current month of `userId` from the phone, and starts sending the outbox. */
export async function openJournal(
  services: SyncServices & Pick<Services, 'notifications' | 'storage'>,
  { userId, mediaCache }: { userId: string; mediaCache: MediaCache },
): Promise<Journal> {
  const { clock, fileSystem, logger } = services;
  const files = createOutboxFiles(fileSystem, userId);
  const [outbox, replica] = await Promise.all([
    openOutbox(services, userId, files),
    openReplica(services, userId),
  ]);
  const context: SyncContext = { services, files, mediaCache, outbox, replica };

  const today = getLocalDate(clock.now(), clock.getTimeZone());
  const changes = outbox.listChanges();
  await Promise.all([
    replica.loadMonths([today, ...changes.map(change => change.localDate)].map(getMonthKey)),
    removeUnusedFiles(context),
  ]);
  changes.flatMap(listLocalMedia).forEach(media => linkLocalMedia(context, media));

  function evictReplacedMedia(momentChanges: MomentChange[]): void {
    const replacedMoments = momentChanges
      .filter(({ before, after }) => before?.mediaKey !== after?.mediaKey)
      .map(({ before }) => before);
    const keys = compact(replacedMoments).flatMap(moment => [moment.mediaKey, moment.thumbKey]);
    if (keys.length > 0) {
      mediaCache
        .removeKeys(keys)
        .catch(error => logger.warn('Evicting replaced media failed', error));
    }
  }

  replica.subscribe(evictReplacedMedia);
  const engine = startSyncEngine(context);
  const replicaSync = createReplicaSync(services, userId, replica);
  const store = createJournalStore(context, engine, replicaSync);
  const warnings = startDeadlineWarnings(services, userId, store, engine);
  const editor = createJournalEditor(context, engine);

  return {
    ...editor,
    store,
    getEntry: localDate => selectEntry(store.getState(), localDate),
    loadMonths: replica.loadMonths,
    startListening: replicaSync.startListening,
    retryRestore: replicaSync.retryRestore,
    deferCommit: engine.deferCommit,
    retrySync: engine.retryDate,

    async drainOutbox(timeoutMs) {
      await engine.drainOutbox(timeoutMs);
      await warnings.updateSchedule();
    },

    async close() {
      engine.stop();
      replicaSync.stop();
      await editor.close();
      await Promise.all([warnings.stop(), outbox.close(), replica.close()]);
      await removeUnusedFiles(context);
      await files.close();
    },
  };
}
