import { injectConcurrentCall } from '../testing/concurrentCall';
import { expectRefusal, listMediaKeys, readCollection } from '../testing/inspection';
import { SWEEP_LEASE_MS, UPLOAD_WINDOW_MS } from './importSweeps';
import { setUpImportBackend } from './testing/importBackend';
import { buildImportedDays } from './testing/importRequests';

const backend = setUpImportBackend();

const DAYS = buildImportedDays(2);

function runJobAfter(delayMs: number): Promise<void> {
  backend.clock.advanceTime(delayMs);
  return backend.runJob('cleanUpImports');
}

beforeEach(() => backend.uploadDays(DAYS));

it('removes uncommitted uploads and their sweep at the end of the upload window', async () => {
  await runJobAfter(UPLOAD_WINDOW_MS);

  expect(await listMediaKeys(backend)).toEqual([]);
  expect(await readCollection(backend, 'importSweeps')).toEqual([]);
});

it('restarts the upload window when the days are signed again', async () => {
  await runJobAfter(UPLOAD_WINDOW_MS - 1);
  await backend.signDays(DAYS);

  await runJobAfter(UPLOAD_WINDOW_MS - 1);

  expect(await listMediaKeys(backend)).toHaveLength(4);
});

it('keeps only the committed part of a batch', async () => {
  await backend.commitDays(DAYS.slice(0, 1));

  await runJobAfter(UPLOAD_WINDOW_MS);

  const moment = await backend.readMoment('2015-01-01');
  expect(await listMediaKeys(backend)).toEqual([moment?.mediaKey, moment?.thumbKey]);
});

it('fails a commit whose uploads are swept after it has measured them', async () => {
  injectConcurrentCall(backend, () => runJobAfter(UPLOAD_WINDOW_MS));

  await expect(backend.commitDays(DAYS)).rejects.toThrow('FAILED_PRECONDITION');

  expect(await backend.listDates()).toEqual([]);
});

describe('a sweep that has started but not finished', () => {
  beforeEach(async () => {
    const removeSpy = jest
      .spyOn(backend.mediaStore, 'remove')
      .mockRejectedValue(new Error('Unavailable'));
    await runJobAfter(UPLOAD_WINDOW_MS);
    removeSpy.mockRestore();
  });

  it('refuses a commit of its days', () => expectRefusal(backend.commitDays(DAYS), 'server-error'));

  it('does not run again during its lease', async () => {
    await runJobAfter(SWEEP_LEASE_MS - 1);

    expect(await listMediaKeys(backend)).toHaveLength(4);
  });

  it('finishes after its lease', async () => {
    await runJobAfter(SWEEP_LEASE_MS);

    expect(await listMediaKeys(backend)).toEqual([]);
  });
});
