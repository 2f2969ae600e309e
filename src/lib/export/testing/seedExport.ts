import { EXPORT_TTL_MS, type Moment, type ReadyExportJob, toExportedMoment } from '@fernday/domain';

import { EXPORT_FILE_KEY } from '@/testing/fakeAccountRepository';
import type { FakeServer } from '@/testing/fakeServer';
import { TEST_USER_ID } from '@/testing/momentFactory';

/** Stores an archive of the server's moments, in the format of `createFakeZipArchive`. */
export function seedExport(server: FakeServer, now: Date): ReadyExportJob {
  const exportMoment = (moment: Moment) =>
    toExportedMoment(moment, { isFileMissing: false, tags: [], source: 'server' }, now);
  const moments = [...server.moments.values()];
  const archive = JSON.stringify({
    'moments.json': JSON.stringify(moments.map(exportMoment)),
    ...Object.fromEntries(
      moments.map(moment => [exportMoment(moment).file, server.media.get(moment.mediaKey)]),
    ),
  });
  server.media.set(EXPORT_FILE_KEY, archive);
  return {
    id: 'job',
    userId: TEST_USER_ID,
    status: 'ready',
    fileKey: EXPORT_FILE_KEY,
    byteCount: archive.length,
    momentCount: moments.length,
    missingFileCount: 0,
    createdAt: now.getTime(),
    expiresAt: now.getTime() + EXPORT_TTL_MS,
  };
}
