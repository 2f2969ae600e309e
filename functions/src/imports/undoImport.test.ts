import { MAX_DAYS_PER_IMPORT_REQUEST, SECOND_MS } from '@fernday/domain';
import { chunk } from 'es-toolkit';

import { injectConcurrentCall } from '../testing/concurrentCall';
import { createMoment } from '../testing/factories';
import { expectRefusal, listMediaKeys, readCollection } from '../testing/inspection';
import { finishUndo, UNDO_PAGE_SIZE } from './finishUndo';
import { addMediaKeys } from './importedMoment';
import { listKeys, UPLOAD_WINDOW_MS } from './importSweeps';
import { JOIN_DATE, MIDNIGHT, setUpImportBackend, YESTERDAY } from './testing/importBackend';
import { buildImportedDay, buildImportedDays, DAY_BYTE_COUNT } from './testing/importRequests';
import { uploadFiles } from './testing/importSteps';

const backend = setUpImportBackend();

const DAYS = buildImportedDays(2);
const DATES = DAYS.map(day => day.localDate);

async function runJobAfterUploadWindow(): Promise<void> {
  backend.clock.advanceTime(UPLOAD_WINDOW_MS);
  await backend.runJob('cleanUpImports');
}

it('removes the imported days and their media until the last millisecond before midnight', async () => {
  await backend.importDays(DAYS);
  backend.clock.setTime(MIDNIGHT - 1);

  expect(await backend.undoImport()).toEqual({ removedDayCount: 2 });
  await backend.runTriggers();

  expect(await backend.listDates()).toEqual([]);
  expect(await listMediaKeys(backend)).toEqual([]);
});

describe('of an import that crossed midnight', () => {
  beforeEach(async () => {
    await createMoment(backend, { ownerId: 'ada' });
    await backend.importDays(DAYS);
    backend.clock.setTime(MIDNIGHT);
    await backend.importDays([buildImportedDay(YESTERDAY)]);
  });

  it('keeps captured moments and the days from before midnight', async () => {
    expect(await backend.undoImport()).toEqual({ removedDayCount: 1 });
    await backend.runTriggers();

    expect(await backend.listDates()).toEqual([...DATES, JOIN_DATE]);
  });

  it('refunds only the bytes of the removed days, before any trigger runs', async () => {
    await backend.undoImport();

    expect(await backend.readRecord()).toMatchObject({
      byteCount: 2 * DAY_BYTE_COUNT,
      recentDays: [],
      undoTimes: [MIDNIGHT],
    });
  });
});

it('refuses a batch in flight, also when no day is saved yet', async () => {
  const { undoCount } = await backend.uploadDays(DAYS);
  injectConcurrentCall(backend, backend.undoImport);

  await expectRefusal(backend.commitDays(DAYS, undoCount), 'import-undone');
});

describe('on a server instance whose clock', () => {
  it('is behind removes the days of an earlier call', async () => {
    await backend.importDays(DAYS);
    backend.clock.advanceTime(-SECOND_MS);

    await backend.undoImport();
    await backend.runTriggers();

    expect(await backend.listDates()).toEqual([]);
  });

  it('is ahead keeps the days of a later call', async () => {
    await backend.undoImport();
    backend.clock.advanceTime(-SECOND_MS);

    await backend.importDays(DAYS);
    await backend.runTriggers();

    expect(await backend.listDates()).toEqual(DATES);
  });
});

describe.each([
  ['new', buildImportedDays(2)],
  ['the same', DAYS],
])('a second import of the dates with %s keys', (_title, secondDays) => {
  async function expectOnlySecondImport() {
    await runJobAfterUploadWindow();
    const expectedKeys = addMediaKeys('ada', secondDays);
    expect(await readCollection(backend, 'moments')).toMatchObject(
      expectedKeys.map(({ mediaKey }) => ({ mediaKey })),
    );
    expect(await listMediaKeys(backend)).toEqual(listKeys(expectedKeys));
  }

  beforeEach(async () => {
    await backend.importDays(DAYS);
    await backend.undoImport();
  });

  it('succeeds before the removal', async () => {
    await backend.importDays(secondDays);
    await finishUndo(backend, 'ada');

    await expectOnlySecondImport();
  });

  it('succeeds after the removal has read its page', async () => {
    injectConcurrentCall(backend, () => backend.importDays(secondDays));

    await finishUndo(backend, 'ada');

    await expectOnlySecondImport();
  });

  it('succeeds after the removal', async () => {
    await finishUndo(backend, 'ada');
    await backend.importDays(secondDays);

    await expectOnlySecondImport();
  });
});

describe('the removal', () => {
  it('is finished by the job after a crash between two pages', async () => {
    for (const days of chunk(buildImportedDays(UNDO_PAGE_SIZE + 1), MAX_DAYS_PER_IMPORT_REQUEST)) {
      await backend.importDays(days);
    }
    await backend.undoImport();
    const runTransaction = backend.firestore.runTransaction.bind(backend.firestore);
    jest
      .spyOn(backend.firestore, 'runTransaction')
      .mockImplementationOnce(runTransaction)
      .mockRejectedValueOnce(new Error('Crashed'));
    await expect(finishUndo(backend, 'ada')).rejects.toThrow('Crashed');
    expect(await backend.listDates()).toHaveLength(1);

    await backend.runJob('cleanUpImports');

    expect(await backend.listDates()).toEqual([]);
    expect(await listMediaKeys(backend)).toEqual([]);
  });

  it('deletes the moments while the media store is down', async () => {
    await backend.importDays(DAYS);
    jest.spyOn(backend.mediaStore, 'remove').mockRejectedValue(new Error('Unavailable'));

    await backend.undoImport();
    await backend.runTriggers();

    expect(await backend.listDates()).toEqual([]);
  });

  it('covers an undo from before midnight that a second one has followed', async () => {
    await backend.importDays(DAYS);
    await backend.undoImport();
    backend.clock.setTime(MIDNIGHT);
    await backend.undoImport();

    await backend.runTriggers();

    expect(await backend.listDates()).toEqual([]);
  });

  it('covers files that are uploaded again through URLs which are still valid', async () => {
    const signedUploads = await backend.uploadDays(DAYS);
    await backend.commitDays(DAYS);
    await backend.undoImport();
    await backend.runTriggers();
    await uploadFiles(signedUploads);

    await runJobAfterUploadWindow();

    expect(await listMediaKeys(backend)).toEqual([]);
  });
});
