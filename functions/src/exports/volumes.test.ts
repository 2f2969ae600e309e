import { EXPORT_TIMEOUT_MS, EXPORT_TTL_MS, MINUTE_MS } from '@fernday/domain';

import { createMoment, createUser } from '../testing/factories';
import { listMediaKeys } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';
import { createExportContext } from './exportContext';
import { downloadVolume, readExportJob, runExport } from './testing/exportActions';
import { writeVolume } from './writeVolume';

const backend = setUpTestBackend();

const LOCAL_DATES = ['2027-03-01', '2027-03-02', '2027-03-03'];
const FILE_BYTE_COUNT = 100;

beforeEach(async () => {
  await createUser(backend, 'ada');
  for (const localDate of LOCAL_DATES) {
    const { mediaKey } = await createMoment(backend, { ownerId: 'ada', localDate });
    await backend.mediaStore.put(mediaKey, Buffer.alloc(FILE_BYTE_COUNT), 'image/jpeg');
  }
});

it.each([
  [2, 'ada_2027-03-03'],
  [3, null],
])(
  'returns the next moment when maxByteCount allows %i of 3 files',
  async (fileCount, nextMomentId) => {
    const context = await createExportContext(backend, 'ada');

    const result = await writeVolume(context, {
      volumeNumber: 1,
      maxByteCount: fileCount * FILE_BYTE_COUNT,
    });

    expect(result).toMatchObject({ volume: { momentCount: fileCount }, nextMomentId });
  },
);

describe('when a run has time for only one file', () => {
  beforeEach(() => {
    const { putStream } = backend.mediaStore;
    jest.spyOn(backend.mediaStore, 'putStream').mockImplementation((...parameters) => {
      backend.clock.advanceTime(8 * MINUTE_MS);
      return putStream(...parameters);
    });
  });

  async function runAllVolumes() {
    await runExport(backend, 'ada');
    await backend.runTriggers();
    return readExportJob(backend, 'ada');
  }

  async function downloadVolumes() {
    const { volumes } = await runAllVolumes();
    return Promise.all(volumes.map(({ fileKey }) => downloadVolume(backend, 'ada', fileKey)));
  }

  it('builds one volume in each run', async () => {
    expect(await runExport(backend, 'ada')).toMatchObject({
      status: 'queued',
      volumes: [{ dateRange: { first: '2027-03-01', last: '2027-03-01' } }],
    });
  });

  it('puts each moment in exactly one self-contained volume', async () => {
    const archives = await downloadVolumes();

    expect(archives.map(({ files }) => Object.keys(files))).toEqual(
      LOCAL_DATES.map(date => [`media/${date}.jpg`, 'moments.json', 'account.json', 'index.html']),
    );
  });

  it('numbers the volumes in account.json', async () => {
    const archives = await downloadVolumes();

    expect(archives.map(({ account }) => account.volume)).toEqual([
      { number: 1, isLast: false },
      { number: 2, isLast: false },
      { number: 3, isLast: true },
    ]);
  });

  it('counts the timeout from the latest volume', async () => {
    await runExport(backend, 'ada');
    backend.clock.advanceTime(EXPORT_TIMEOUT_MS - 1);

    await backend.runTriggers();

    expect(await readExportJob(backend, 'ada')).toMatchObject({ status: 'ready' });
  });

  it('adds a volume once when two runs overlap', async () => {
    await runExport(backend, 'ada');
    const changes = await backend.takeChanges();

    await Promise.all([backend.deliverChanges(changes), backend.deliverChanges(changes)]);
    await backend.runTriggers();

    const { volumes } = await readExportJob(backend, 'ada');
    expect(volumes.map(volume => volume.dateRange?.first)).toEqual(LOCAL_DATES);
    expect(await listMediaKeys(backend, 'exports/')).toHaveLength(3);
  });

  it('removes the stored volumes when a later one fails', async () => {
    await runExport(backend, 'ada');
    jest.spyOn(backend.mediaStore, 'getStream').mockRejectedValue(new Error('Unavailable'));

    await backend.runTriggers();

    expect(await listMediaKeys(backend, 'exports/')).toEqual([]);
  });

  it('keeps the first volume until the job expires', async () => {
    await runAllVolumes();
    backend.clock.advanceTime(EXPORT_TTL_MS - 1);

    await backend.runJob('removeExpiredExports');

    expect(await listMediaKeys(backend, 'exports/')).toHaveLength(3);
  });
});
