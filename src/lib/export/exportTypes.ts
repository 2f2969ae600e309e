import type { Journal } from '@/lib/journal/journalTypes';
import type { MediaCache } from '@/lib/media/mediaCache';
import type { Services } from '@/lib/services';

export interface ExportServices extends Pick<
  Services,
  'clock' | 'fileSystem' | 'fileTransfer' | 'zipArchive'
> {
  repositories: {
    account: Pick<Services['repositories']['account'], 'getExportUrl'>;
    friends: Pick<Services['repositories']['friends'], 'getProfile'>;
  };
}

export interface ExportSession {
  journal: Journal;
  mediaCache: MediaCache;
}
