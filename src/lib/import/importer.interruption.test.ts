import { AppError, DAY_MS, MINUTE_MS } from '@fernday/domain';

import { TEST_DATE } from '@/testing/momentFactory';
import { neverSettle } from '@/testing/neverSettle';

import {
  type ImportPhone,
  listSampleDays,
  restartImportPhone,
  stallUploadsAfter,
  startImportPhone,
} from './testing/importPhone';

const DAY_COUNT = 40;
const FINISHED_STATE = { status: 'finished', progress: { savedDayCount: DAY_COUNT } };

let phone: ImportPhone;

beforeEach(async () => {
  phone = await startImportPhone();
});

afterEach(() => phone.stop());

/** Saves the first batch of 25 days, uploads 5 of the second, and leaves the next uploads stalled. */
async function startStalledImport() {
  const uploadFile = stallUploadsAfter(phone, 2 * 30);
  await phone.importDays(listSampleDays(DAY_COUNT));
  uploadFile.mockRestore();
}

const advanceTime = (durationMs: number) => phone.runAction(phone.clock.advanceTime(durationMs));

describe('after a restart', () => {
  it('finishes by itself', async () => {
    await startStalledImport();

    phone = await restartImportPhone(phone);

    expect(phone.getState()).toMatchObject(FINISHED_STATE);
  });

  it('repeats no conversion and no completed upload', async () => {
    await startStalledImport();
    const resizePhoto = jest.spyOn(phone.mediaProcessor, 'resizePhoto');
    const uploadFile = jest.spyOn(phone.repositories.imports, 'uploadFile');

    phone = await restartImportPhone(phone);

    expect(resizePhoto).not.toHaveBeenCalled();
    expect(uploadFile).toHaveBeenCalledTimes(2 * 10);
  });

  it('stays paused', async () => {
    await startStalledImport();
    await phone.importer.pauseImport();

    phone = await restartImportPhone(phone);

    expect(phone.getState()).toMatchObject({ status: 'paused', progress: { savedDayCount: 25 } });
  });

  it('leaves out a file whose conversion has ended the process three times', async () => {
    jest.spyOn(phone.mediaProcessor, 'resizePhoto').mockImplementation(neverSettle);
    await phone.importDays(listSampleDays(1));

    for (let restartCount = 0; restartCount < 3; restartCount++) {
      phone = await restartImportPhone(phone);
    }

    expect(phone.getState()).toMatchObject({ progress: { unreadableDates: ['2025-01-01'] } });
  });

  it('fails with its cause when the files are gone', async () => {
    await startStalledImport();
    await phone.fileSystem.removePath(phone.fileSystem.documentDirectory);

    phone = await restartImportPhone(phone);

    expect(phone.getState()).toMatchObject({ status: 'failed', reason: 'import-file-missing' });
  });
});

describe('an interrupted import', () => {
  it.each([
    ['offline', (canRun: boolean) => phone.network.setOnline(canRun)],
    ['background', (canRun: boolean) => phone.appState.setActive(canRun)],
  ])('waits for the reason "%s", then finishes', async (reason, setCanRun) => {
    await startStalledImport();

    await phone.runAction(setCanRun(false));
    expect(phone.getState()).toMatchObject({ status: 'waiting', reason });

    await phone.runAction(setCanRun(true));
    expect(phone.getState()).toMatchObject(FINISHED_STATE);
  });

  it('uploads nothing until today’s capture is saved', async () => {
    await startStalledImport();
    jest.spyOn(phone.repositories.media, 'put').mockRejectedValueOnce(new Error('Timed out'));
    const uploadFile = jest.spyOn(phone.repositories.imports, 'uploadFile');

    await phone.saveCapture('beach');
    expect(phone.getState()).toMatchObject({ status: 'waiting', reason: 'outbox' });
    expect(uploadFile).not.toHaveBeenCalled();

    await advanceTime(MINUTE_MS);
    expect(phone.getServerMedia(TEST_DATE)).toBe('beach|2048px');
    expect(phone.getState()).toMatchObject(FINISHED_STATE);
  });

  it('counts a batch once when the response to its commit is lost', async () => {
    const { importDays } = phone.repositories.imports;
    jest.spyOn(phone.repositories.imports, 'importDays').mockImplementationOnce(async request => {
      await importDays(request);
      throw new AppError('unreachable', 'The response was lost');
    });
    await phone.importDays(listSampleDays(DAY_COUNT));

    await advanceTime(MINUTE_MS);

    expect(phone.getState()).toMatchObject(FINISHED_STATE);
  });

  it('uploads again what the server has removed during a pause', async () => {
    await startStalledImport();
    await phone.runAction(phone.importer.pauseImport());
    phone.server.media.clear();

    await phone.runAction(phone.importer.resumeImport());
    await advanceTime(MINUTE_MS);

    expect(phone.getState()).toMatchObject(FINISHED_STATE);
  });

  it('loses no day to a full disk', async () => {
    jest.spyOn(phone.mediaProcessor, 'resizePhoto').mockImplementationOnce(async () => {
      jest.spyOn(phone.fileSystem, 'getFreeByteCount').mockResolvedValueOnce(0);
      throw new Error('The encoder failed');
    });
    await phone.importDays(listSampleDays(DAY_COUNT));
    expect(phone.getState()).toMatchObject({ status: 'failed', reason: 'storage-full' });

    await phone.runAction(phone.importer.resumeImport());

    expect(phone.getState()).toMatchObject(FINISHED_STATE);
  });

  it('loses no day to a conversion that fails as the app leaves the foreground', async () => {
    jest.spyOn(phone.mediaProcessor, 'resizePhoto').mockImplementationOnce(async () => {
      phone.appState.setActive(false);
      throw new Error('The encoder was interrupted');
    });
    await phone.importDays(listSampleDays(DAY_COUNT));

    await phone.runAction(phone.appState.setActive(true));

    expect(phone.getState()).toMatchObject(FINISHED_STATE);
  });

  it('keeps its saved days, and no file, when it is closed', async () => {
    await startStalledImport();

    await phone.runAction(phone.importer.closeImport());

    expect(phone.server.moments.size).toBe(25);
    expect(phone.listImportPaths()).toEqual([]);
  });
});

describe('undo', () => {
  it('removes the saved days and ends the import', async () => {
    await startStalledImport();

    expect(await phone.runAction(phone.importer.undoImport())).toBe(25);

    expect(phone.server.moments.size).toBe(0);
    expect(phone.getState()).toEqual({ status: 'idle' });
  });

  it('removes only the days that were saved after midnight', async () => {
    await startStalledImport();
    await advanceTime(DAY_MS);
    phone = await restartImportPhone(phone);

    expect(await phone.importer.undoImport()).toBe(15);
  });

  it('leaves the import paused when it fails', async () => {
    await startStalledImport();
    phone.network.setOnline(false);

    await expect(phone.importer.undoImport()).rejects.toMatchObject({ reason: 'unreachable' });

    expect(phone.getState()).toMatchObject({ status: 'paused' });
  });

  it('on another phone stops this phone from saving the rest', async () => {
    await startStalledImport();

    await phone.repositories.imports.undoImport();
    phone = await restartImportPhone(phone);

    expect(phone.getState()).toMatchObject({ status: 'failed', reason: 'import-undone' });
    expect(phone.server.moments.size).toBe(0);
  });
});
