import { getLocalDate, getMonthKey } from '@fernday/domain';

import type { MediaCache } from '@/lib/media/mediaCache';
import { openHistoryStore } from '@/lib/storedHistory/historyStore';
import { startHistorySync } from '@/lib/storedHistory/startHistorySync';
import { linkLocalMedia, recoverLocalMedia, removeUnusedMedia } from '@/lib/sync/localMedia';
import { createOutboxFiles } from '@/lib/sync/outboxFiles';
import { listLocalMedia } from '@/lib/sync/pendingChange';
import { startSyncEngine } from '@/lib/sync/startSyncEngine';
import { startUploadWarnings } from '@/lib/sync/startUploadWarnings';
import type { SyncContext, SyncServices } from '@/lib/sync/syncContext';
import { openSyncQueue } from '@/lib/sync/syncQueue';

import { createJournalEditor } from './journalEditor';
import type { Journal } from './journalTypes';
import { createJournalView } from './journalView';

/** Loads the current month and the queue of `userId` from the phone, then syncs in the background. */
export async function openJournal(
  services: SyncServices,
  { userId, mediaCache }: { userId: string; mediaCache: MediaCache },
): Promise<Journal> {
  const [history, queue] = await Promise.all([
    openHistoryStore(services, userId),
    openSyncQueue(services, userId),
  ]);
  const files = createOutboxFiles(services.fileSystem, userId);
  const context: SyncContext = { services, files, history, mediaCache, queue };

  await Promise.all(queue.listCorruptDates().map(date => recoverLocalMedia(context, date)));
  const today = getLocalDate(services.clock.now(), services.clock.getTimeZone());
  const changes = queue.listChanges();
  await Promise.all([
    history.loadMonths([today, ...changes.map(change => change.localDate)].map(getMonthKey)),
    removeUnusedMedia(context),
    ...changes.flatMap(listLocalMedia).map(media => linkLocalMedia(context, media)),
  ]);

  const engine = startSyncEngine(context);
  const historySync = startHistorySync(services, userId, history);
  const stopUploadWarnings = startUploadWarnings(context);
  const editor = createJournalEditor(context, engine, userId);

  return {
    ...createJournalView(context, engine, historySync),
    ...editor,
    loadMonths: history.loadMonths,
    retryRestore: historySync.retryRestore,
    retrySync: async localDate => engine.retryDate(localDate),

    async close() {
      engine.stop();
      historySync.stop();
      await editor.close();
      await Promise.all([stopUploadWarnings(), queue.close(), history.close()]);
      await removeUnusedMedia(context);
      await files.close();
    },
  };
}
