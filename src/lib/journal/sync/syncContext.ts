import type { Outbox } from '@/lib/journal/outbox/outbox';
import type { OutboxFiles } from '@/lib/journal/outbox/outboxFiles';
import type { Replica } from '@/lib/journal/replica/replica';
import type { MediaCache } from '@/lib/media/mediaCache';
import type { Services } from '@/lib/services';
import type { Repositories } from '@/repositories/createRepositories';

export interface SyncServices extends Pick<
  Services,
  'appState' | 'clock' | 'fileSystem' | 'logger' | 'mediaProcessor' | 'network'
> {
  repositories: Pick<Repositories, 'imports' | 'media' | 'moments'>;
}

/** The services and the open stores of one account. */
export interface SyncContext {
  services: SyncServices;
  files: OutboxFiles;
  mediaCache: MediaCache;
  outbox: Outbox;
  replica: Replica;
}
