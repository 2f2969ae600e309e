import { addLocalDays } from '@fernday/domain';

import { buildDayOneFiles, type SampleDay } from '@/lib/import/sources/testing/archiveBuilders';
import { startSession } from '@/lib/session/testing/startSession';
import { createTestServices } from '@/testing/createTestServices';
import { buildFakeArchive } from '@/testing/fakeZipArchive';
import { flushPromises } from '@/testing/flushPromises';
import { TEST_USER_ID } from '@/testing/momentFactory';

export type ImportPhone = Awaited<ReturnType<typeof startImportPhone>>;

/** Returns `dayCount` consecutive days from 2025-01-01. */
export function listSampleDays(dayCount: number): SampleDay[] {
  return Array.from({ length: dayCount }, (_, index) => ({
    localDate: addLocalDays('2025-01-01', index),
  }));
}

/** Starts the session of an account that was created today. Each action resolves when it is idle. */
export async function startImportPhone(services = createTestServices()) {
  const appProcess = await startSession(services);
  const { importer, journal, mediaCache } = appProcess.getSession();
  const { documentPicker, fileSystem, server } = services;

  async function runAction<Result>(action: Promise<Result> | Result) {
    const result = await action;
    await flushPromises();
    return result;
  }

  function addArchive(files: Record<string, unknown>) {
    documentPicker.queueFiles({ 'export.zip': buildFakeArchive(files) });
    return runAction(importer.addFiles('archives'));
  }

  function getReview() {
    const state = importer.store.getState();
    if (state.status !== 'reviewing') {
      throw new Error(`Expected status "reviewing", received "${state.status}"`);
    }
    return state.review;
  }

  const getServerMoment = (localDate: string) => server.getMoment(TEST_USER_ID, localDate);

  return {
    ...services,
    ...appProcess,
    importer,
    journal,
    mediaCache,
    runAction,
    addArchive,
    getReview,
    getServerMoment,
    getState: importer.store.getState,
    addDays: (days: SampleDay[]) => addArchive(buildDayOneFiles(days)),
    startImport: () => runAction(importer.startImport()),
    getServerMedia: (localDate: string) =>
      server.media.get(getServerMoment(localDate)?.mediaKey ?? ''),
    /** Includes the temporary files of pickers and encoders. */
    listImportPaths: () =>
      [...fileSystem.files.keys()].filter(path => /^\/tmp\/|\/import\//.test(path)),

    async importDays(days: SampleDay[]) {
      await addArchive(buildDayOneFiles(days));
      await runAction(importer.startImport());
    },
  };
}

export async function restartImportPhone(phone: ImportPhone) {
  await phone.stop();
  return startImportPhone(phone.services);
}

/** Lets `fileCount` uploads pass. Each later one stalls until it is aborted or the spy is restored. */
export function stallUploadsAfter({ repositories }: ImportPhone, fileCount: number) {
  const { uploadFile } = repositories.imports;
  const spy = jest.spyOn(repositories.imports, 'uploadFile');
  return spy.mockImplementation((upload, path, signal) =>
    spy.mock.calls.length <= fileCount
      ? uploadFile(upload, path, signal)
      : new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
  );
}
