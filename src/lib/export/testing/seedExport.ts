import {
  EXPORT_TTL_MS,
  type ExportVolume,
  type Moment,
  type ReadyExportJob,
  toExportedMoment,
} from '@fernday/domain';
import { chunk, sortBy } from 'es-toolkit/array';

import type { FakeServer } from '@/testing/fakeServer';
import { TEST_USER_ID } from '@/testing/momentFactory';

/** Stores an export of the server's moments, in the format of `createFakeZipArchive`. */
export function seedExport(server: FakeServer, now: Date, momentsPerVolume = 100): ReadyExportJob {
  const exportMoment = (moment: Moment) =>
    toExportedMoment(
      moment,
      { isFileMissing: false, placeNames: {}, tags: [], source: 'server' },
      now,
    );

  function storeVolume(moments: Moment[], volumeIndex: number): ExportVolume {
    const fileKey = `exports/${volumeIndex}.zip`;
    const archive = JSON.stringify({
      'account.json': JSON.stringify({
        profile: { displayName: 'Ada' },
        namedPlaces: [{ lat: 54.18, lon: 12.08, name: 'The beach' }],
      }),
      'moments.json': JSON.stringify(moments.map(exportMoment)),
      ...Object.fromEntries(
        moments.map(moment => [exportMoment(moment).file, server.media.get(moment.mediaKey)]),
      ),
    });
    server.media.set(fileKey, archive);
    const first = moments[0]?.localDate;
    const last = moments.at(-1)?.localDate;
    return {
      fileKey,
      byteCount: archive.length,
      momentCount: moments.length,
      missingFileCount: 0,
      dateRange: first && last ? { first, last } : null,
    };
  }

  const groups = chunk(sortBy([...server.moments.values()], ['localDate']), momentsPerVolume);
  return {
    id: 'ready-job',
    userId: TEST_USER_ID,
    status: 'ready',
    volumes: groups.length > 0 ? groups.map(storeVolume) : [storeVolume([], 0)],
    createdAt: now.getTime(),
    expiresAt: now.getTime() + EXPORT_TTL_MS,
  };
}
