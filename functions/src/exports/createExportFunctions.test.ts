import { Readable } from 'node:stream';

import { EXPORT_TIMEOUT_MS, EXPORT_TTL_MS, HOUR_MS } from '@fernday/domain';

import { createMoment, createUser } from '../testing/factories';
import { expectRefusal, listMediaKeys } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';
import { downloadArchive, downloadVolume, readExportJob, runExport } from './testing/exportActions';

const backend = setUpTestBackend();

const requestExport = () => backend.invokeCallable('requestExport', 'ada', {});
const getExportUrl = (fileKey: string, userId = 'ada') =>
  backend.invokeCallable('getExportUrl', userId, { fileKey });
const listArchiveKeys = () => listMediaKeys(backend, 'exports/');

/** Calls `runAction` once, while the next export is reading its first media file. */
function runDuringExport(runAction: () => Promise<unknown>): void {
  const { getStream } = backend.mediaStore;
  jest.spyOn(backend.mediaStore, 'getStream').mockImplementationOnce(async key => {
    await runAction();
    return getStream(key);
  });
}

beforeEach(async () => {
  await createUser(backend, 'ada');
  await createMoment(backend, { ownerId: 'ada' });
});

describe('requestExport', () => {
  it('keeps the job that is already queued', async () => {
    await requestExport();
    const firstJob = await readExportJob(backend, 'ada');

    await requestExport();

    expect(await readExportJob(backend, 'ada')).toEqual({ ...firstJob, status: 'queued' });
  });

  it('replaces a job that timed out', async () => {
    await requestExport();
    await backend.takeChanges();
    backend.clock.advanceTime(EXPORT_TIMEOUT_MS);

    expect(await runExport(backend, 'ada')).toMatchObject({ status: 'ready' });
  });

  it('replaces a job that failed', async () => {
    jest.spyOn(backend.mediaStore, 'putStream').mockRejectedValueOnce(new Error('Unavailable'));
    await runExport(backend, 'ada');

    expect(await runExport(backend, 'ada')).toMatchObject({ status: 'ready' });
  });

  describe('after a failed job and ten failed retries', () => {
    beforeEach(async () => {
      const putStream = jest.spyOn(backend.mediaStore, 'putStream');
      for (let index = 0; index < 11; index++) {
        putStream.mockRejectedValueOnce(new Error('Unavailable'));
        await runExport(backend, 'ada');
      }
    });

    it('refuses another retry', () => expectRefusal(requestExport(), 'rate-limited'));

    it('accepts a retry an hour later', async () => {
      backend.clock.advanceTime(HOUR_MS);

      expect(await runExport(backend, 'ada')).toMatchObject({ status: 'ready' });
    });
  });

  it('keeps the earlier archive available when its replacement fails', async () => {
    const { volumes } = await runExport(backend, 'ada');
    jest.spyOn(backend.mediaStore, 'putStream').mockRejectedValue(new Error('Unavailable'));

    await runExport(backend, 'ada');

    expect((await downloadVolume(backend, 'ada', volumes[0]!.fileKey)).moments).toHaveLength(1);
  });

  it('refuses an eleventh export in one day', async () => {
    for (let index = 0; index < 10; index++) {
      await requestExport();
      backend.clock.advanceTime(EXPORT_TIMEOUT_MS);
    }

    await expectRefusal(requestExport(), 'rate-limited');
  });
});

describe('runExportJob', () => {
  it('records the size, the moment count and an expiry in 24 hours', async () => {
    const { bytes } = await downloadArchive(backend, 'ada');

    expect(await readExportJob(backend, 'ada')).toMatchObject({
      volumes: [{ byteCount: bytes.length, momentCount: 1, missingFileCount: 0 }],
      expiresAt: Date.parse('2027-03-06T12:00:00Z'),
    });
  });

  it.each(['getStream', 'putStream'] as const)('fails when %s rejects', async methodName => {
    jest.spyOn(backend.mediaStore, methodName).mockRejectedValue(new Error('Unavailable'));

    expect(await runExport(backend, 'ada')).toMatchObject({ status: 'failed' });
    expect(await listArchiveKeys()).toEqual([]);
  });

  it('fails rather than store a truncated media file', async () => {
    async function* generateChunks() {
      yield Buffer.from('first half');
      throw new Error('Connection reset');
    }
    jest.spyOn(backend.mediaStore, 'getStream').mockResolvedValue(Readable.from(generateChunks()));

    expect(await runExport(backend, 'ada')).toMatchObject({ status: 'failed' });
  });

  it('removes the earlier archive when the new one is ready', async () => {
    await runExport(backend, 'ada');

    await runExport(backend, 'ada');

    expect(await listArchiveKeys()).toHaveLength(1);
  });

  it('stops retrying a job after its timeout', async () => {
    await requestExport();
    backend.clock.advanceTime(EXPORT_TIMEOUT_MS);

    await backend.runTriggers();

    expect(await readExportJob(backend, 'ada')).toMatchObject({ status: 'failed' });
  });

  it('changes nothing when its events are delivered again in reverse', async () => {
    await requestExport();
    const changes = await backend.runTriggers();
    const job = await readExportJob(backend, 'ada');

    await backend.deliverChanges([...changes].reverse());

    expect(await readExportJob(backend, 'ada')).toEqual(job);
    expect(await listArchiveKeys()).toHaveLength(1);
  });

  it('keeps one archive when two runs overlap', async () => {
    await requestExport();
    const changes = await backend.takeChanges();
    runDuringExport(() => backend.deliverChanges(changes));

    await backend.deliverChanges(changes);

    const [fileKey, ...otherKeys] = await listArchiveKeys();
    expect(await readExportJob(backend, 'ada')).toMatchObject({
      status: 'ready',
      volumes: [{ fileKey }],
    });
    expect(otherKeys).toEqual([]);
  });

  it('keeps no archive of an account that is deleted while it runs', async () => {
    await requestExport();
    runDuringExport(async () => {
      await backend.invokeCallable('deleteAccount', 'ada', { confirmation: 'DELETE' });
      await backend.runJob('runDeletionJobs');
    });

    await backend.runTriggers();

    expect(await listArchiveKeys()).toEqual([]);
  });
});

describe('getExportUrl', () => {
  let fileKey: string;

  beforeEach(async () => {
    ({ fileKey } = (await runExport(backend, 'ada')).volumes[0]!);
  });

  it('refuses a volume of a job that is still queued', async () => {
    await backend.firestore.doc('exportJobs/ada').update({ status: 'queued' });

    await expectRefusal(getExportUrl(fileKey), 'export-unavailable');
  });

  it("refuses another user's volume", async () => {
    await createUser(backend, 'ben');
    await runExport(backend, 'ben');

    await expectRefusal(getExportUrl(fileKey, 'ben'), 'export-unavailable');
  });

  it('refuses after 24 hours', async () => {
    backend.clock.advanceTime(EXPORT_TTL_MS);

    await expectRefusal(getExportUrl(fileKey), 'export-unavailable');
  });

  it('signs a URL that expires with the job', async () => {
    backend.clock.advanceTime(EXPORT_TTL_MS - HOUR_MS);
    const { url } = await getExportUrl(fileKey);
    expect((await fetch(url)).status).toBe(200);

    backend.clock.advanceTime(HOUR_MS);

    expect((await fetch(url)).status).toBe(403);
  });
});

describe('signing out other phones', () => {
  const revokeOtherSessions = () =>
    backend.invokeCallable('revokeOtherSessions', 'ada', { deviceToken: null });

  it('invalidates a URL that was signed earlier', async () => {
    const { volumes } = await runExport(backend, 'ada');
    await backend.runTriggers();
    const { url } = await getExportUrl(volumes[0]!.fileKey);

    await revokeOtherSessions();
    await backend.runTriggers();

    expect((await fetch(url)).status).toBe(404);
  });

  it('keeps no archive when a newer export is running', async () => {
    await runExport(backend, 'ada');
    await requestExport();
    runDuringExport(revokeOtherSessions);

    await backend.runTriggers();

    expect(await listArchiveKeys()).toEqual([]);
  });
});

describe('removeExpiredExports', () => {
  it('keeps an archive while its link is valid', async () => {
    await runExport(backend, 'ada');
    backend.clock.advanceTime(EXPORT_TTL_MS - 1);

    await backend.runJob('removeExpiredExports');

    expect(await listArchiveKeys()).toHaveLength(1);
  });

  it('removes an expired archive and no other media', async () => {
    const momentKeys = await listMediaKeys(backend);
    await runExport(backend, 'ada');
    backend.clock.advanceTime(EXPORT_TTL_MS + HOUR_MS);

    await backend.runJob('removeExpiredExports');

    expect(await listMediaKeys(backend)).toEqual(momentKeys);
  });
});
