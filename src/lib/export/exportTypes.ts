import type { Session } from '@/lib/session/sessionTypes';
import type { Services } from '@/platform/services';

export interface ExportServices extends Pick<
  Services,
  'clock' | 'fileSystem' | 'fileTransfer' | 'zipArchive'
> {
  repositories: {
    account: Pick<Services['repositories']['account'], 'getExportUrl'>;
    friends: Pick<Services['repositories']['friends'], 'getProfile'>;
  };
}

export type ExportSession = Pick<Session, 'journal' | 'mediaCache' | 'userId'>;
