import type { Moment } from '@fernday/domain';
import { compact } from 'es-toolkit/array';

import { getAccountDirectory } from '@/lib/storage/accountStorage';

import type { JournalEntry } from '../journalTypes';
import type { Scheduler } from './scheduler';
import type { SimulatedPhone } from './simulatedPhone';
import { parseCapturedAt } from './simulatedUser';

/** What one account shows and stores on one phone. Captures are identified by `capturedAt`. */
export interface AccountSnapshot {
  entries: JournalEntry[];
  serverMoments: Moment[];
  /** The readable captures that are offered as rejected content or as "Only on this phone". */
  unsavedCaptures: number[];
  outboxCaptures: number[];
}

/** Lists the outbox after signing out, since uploaded files stay in it until the journal closes. */
export async function takeSnapshotAndSwitchAccount(
  phone: SimulatedPhone,
  scheduler: Scheduler,
): Promise<AccountSnapshot> {
  const { userId, journal, mediaCache } = phone.getSession();
  const { fileSystem, server } = phone.services;
  const { monthKeys } = journal.store.getState().summary;
  await scheduler.runUntilSettled(journal.loadMonths(monthKeys));
  const { months, unsavedContents } = journal.store.getState();
  const entries = monthKeys.flatMap(monthKey => months[monthKey] ?? []);
  const serverMoments = [...server.moments.values()].filter(({ ownerId }) => ownerId === userId);
  const unsavedMedia = [
    ...entries.filter(entry => entry.syncStatus.kind === 'local-only'),
    ...compact(unsavedContents.map(content => content.media)),
  ];
  const unsavedPaths = await scheduler.runUntilSettled(
    Promise.all(unsavedMedia.map(media => mediaCache.getPath(media.mediaKey))),
  );

  await phone.switchAccount();
  const outboxDirectory = getAccountDirectory(fileSystem, userId, 'outbox');
  const outboxPaths = [...fileSystem.files.keys()].filter(path => path.startsWith(outboxDirectory));
  const readCapture = (path: string): number => parseCapturedAt(fileSystem.files.get(path));
  return {
    entries,
    serverMoments,
    unsavedCaptures: unsavedPaths.map(readCapture),
    outboxCaptures: outboxPaths.map(readCapture),
  };
}
