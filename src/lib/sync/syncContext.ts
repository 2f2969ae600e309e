import type { MediaCache } from '@/lib/media/mediaCache';
import type { HistoryStore } from '@/lib/storedHistory/historyStore';
import type { Services } from '@/platform/services';
import type { Repositories } from '@/repositories/createRepositories';

import type { OutboxFiles } from './outboxFiles';
import type { SyncQueue } from './syncQueue';

export interface SyncServices extends Pick<
  Services,
  | 'appState'
  | 'clock'
  | 'fileSystem'
  | 'logger'
  | 'mediaProcessor'
  | 'network'
  | 'notifications'
  | 'storage'
> {
  repositories: Pick<Repositories, 'media' | 'moments'>;
}

/** The services and the open stores of one account. */
export interface SyncContext {
  services: SyncServices;
  files: OutboxFiles;
  history: HistoryStore;
  mediaCache: MediaCache;
  queue: SyncQueue;
}
