import { AppError, MAX_DAYS_PER_IMPORT_REQUEST } from '@fernday/domain';
import { chunk } from 'es-toolkit/array/chunk';

import { createFakeJournalServices } from '@/testing/fakeJournalServices';
import { flushPromises } from '@/testing/flushPromises';

import {
  buildImportedDays,
  buildSigningRequest,
  FILE_CONTENT,
} from '../../../functions/src/imports/testing/importRequests';
import { MAX_LISTENER_MOMENT_COUNT, UPDATE_PAGE_SIZE } from './replica/updateTasks';
import {
  restartPhone,
  SEAL_TIME,
  startPhone,
  startSecondPhone,
  type TestPhone,
} from './testing/testPhone';

const FIRST_DATE = '2015-01-01';

let phone: TestPhone;

const getEntryCount = () => phone.getState().summary.entryCount;
const connectOtherPhone = () =>
  createFakeJournalServices({ clock: phone.clock, server: phone.server });

async function importOnOtherPhone(
  dayCount: number,
  { firstDate = FIRST_DATE, batchSize = MAX_DAYS_PER_IMPORT_REQUEST } = {},
) {
  const {
    fileSystem,
    repositories: { imports },
  } = connectOtherPhone();
  const path = fileSystem.createTemporaryFile(FILE_CONTENT);
  for (const days of chunk(buildImportedDays(dayCount, firstDate), batchSize)) {
    const { uploads, undoCount } = await imports.createUploadUrls(buildSigningRequest(days));
    for (const upload of uploads) {
      await imports.uploadFile(upload!.media, path);
      await imports.uploadFile(upload!.thumbnail, path);
    }
    await imports.importDays({ days, undoCount });
    await flushPromises();
  }
}

async function undoOnOtherPhone() {
  await connectOtherPhone().repositories.imports.undoImport();
  await flushPromises();
}

async function expectPhoneToMatchServer() {
  const { monthKeys } = phone.getState().summary;
  await phone.journal.loadMonths(monthKeys);
  await flushPromises();
  const entries = monthKeys.flatMap(monthKey => phone.getState().months[monthKey]!);
  const expectedKeys = [...phone.server.moments.values()].map(moment => moment.mediaKey).sort();
  expect(entries.map(entry => entry.mediaKey)).toEqual(expectedKeys);
  expect(getEntryCount()).toBe(expectedKeys.length);
}

/** Returns a list that gains the size of each change of the entry count. */
function recordCountChanges(): number[] {
  const changeSizes: number[] = [];
  phone.journal.store.subscribe(({ summary }, previousState) =>
    changeSizes.push(Math.abs(summary.entryCount - previousState.summary.entryCount)),
  );
  return changeSizes;
}

beforeEach(async () => {
  phone = await startPhone();
});

describe('an import on another phone', () => {
  it('reaches an open journal', async () => {
    await importOnOtherPhone(60);

    await expectPhoneToMatchServer();
  });

  it('costs a read for each day, and for each batch one listener result and the record', async () => {
    await importOnOtherPhone(25);
    phone.server.usage.documentReadCount = 0;

    await importOnOtherPhone(100, { firstDate: '2020-01-01' });

    expect(phone.server.usage.documentReadCount).toBe(100 + 4 * (MAX_LISTENER_MOMENT_COUNT + 1));
  });

  it('of ten years arrives one page at a time after the phone was offline', async () => {
    await phone.setOnline(false);
    await importOnOtherPhone(3_650);
    const changeSizes = recordCountChanges();

    await phone.setOnline(true);

    expect(getEntryCount()).toBe(3_650);
    expect(Math.max(...changeSizes)).toBe(UPDATE_PAGE_SIZE);
  });

  it('arrives whole after a restart between two pages that split a commit', async () => {
    await phone.setOnline(false);
    await importOnOtherPhone(120, { batchSize: 20 });
    const { listUpdates } = phone.repositories.moments;
    jest
      .spyOn(phone.repositories.moments, 'listUpdates')
      .mockImplementationOnce(listUpdates)
      .mockRejectedValueOnce(new AppError('unreachable', 'The connection was reset'));
    await phone.setOnline(true);
    expect(getEntryCount()).toBe(UPDATE_PAGE_SIZE + MAX_LISTENER_MOMENT_COUNT);

    phone = await restartPhone(phone);

    await expectPhoneToMatchServer();
  });

  it('does not make a later edit fetch a page', async () => {
    await importOnOtherPhone(25);
    const listUpdates = jest.spyOn(phone.repositories.moments, 'listUpdates');

    phone.server.seedMoment({ note: 'Low tide' });
    await flushPromises();

    expect(phone.getEntry()?.note).toBe('Low tide');
    expect(listUpdates).not.toHaveBeenCalled();
  });
});

describe('a start', () => {
  async function countListenersAfterRestart() {
    const subscribeToRecord = jest.spyOn(phone.repositories.imports, 'subscribeToRecord');
    const subscribeToMoment = jest.spyOn(phone.repositories.moments, 'subscribeToMoment');
    await restartPhone(phone);
    return subscribeToRecord.mock.calls.length + subscribeToMoment.mock.calls.length;
  }

  it('with imported days adds one listener', async () => {
    await importOnOtherPhone(60);

    expect(await countListenersAfterRestart()).toBe(1);
  });

  it('without imported days adds no listener', async () => {
    phone.server.seedMoment({ localDate: '2027-03-01' });
    await importOnOtherPhone(60);
    await undoOnOtherPhone();

    expect(await countListenersAfterRestart()).toBe(0);
  });
});

describe('an undo on another phone', () => {
  it('removes the imported days three months at a time', async () => {
    await importOnOtherPhone(365);
    const changeSizes = recordCountChanges();

    await undoOnOtherPhone();

    expect(phone.getState().summary).toMatchObject({ entryCount: 0, monthKeys: [] });
    expect(Math.max(...changeSizes)).toBe(92);
  });

  it('reaches a phone that restored the imported days', async () => {
    await importOnOtherPhone(10);
    phone = await startSecondPhone(phone);

    await undoOnOtherPhone();

    expect(getEntryCount()).toBe(0);
  });

  it('keeps captured moments and the days from before midnight', async () => {
    await phone.saveCapture('beach');
    await importOnOtherPhone(3);
    await phone.setTime(SEAL_TIME);
    await importOnOtherPhone(5, { firstDate: '2015-01-10' });

    await undoOnOtherPhone();

    expect(getEntryCount()).toBe(1 + 3);
  });

  it('evicts the cached media', async () => {
    await importOnOtherPhone(1);
    await phone.readMedia(phone.getEntry(FIRST_DATE)?.thumbKey);

    await undoOnOtherPhone();

    expect(phone.fileSystem.files.size).toBe(0);
  });

  it('is applied by a phone that was offline through it, a second import and midnight', async () => {
    await importOnOtherPhone(90);
    await phone.setOnline(false);
    await undoOnOtherPhone();
    await importOnOtherPhone(90, { firstDate: '2015-02-15' });
    await phone.setTime(SEAL_TIME);
    phone = await restartPhone(phone);

    await phone.setOnline(true);

    await expectPhoneToMatchServer();
  });

  it('is finished offline after a restart interrupted it', async () => {
    await importOnOtherPhone(365);
    const { journal } = phone;
    const unsubscribe = journal.store.subscribe(() => {
      unsubscribe();
      void journal.close();
    });
    await undoOnOtherPhone();
    expect(getEntryCount()).toBeGreaterThan(0);
    await phone.setOnline(false);

    phone = await startPhone(phone.services);

    expect(getEntryCount()).toBe(0);
  });

  it('corrects the count of a corrupt month', async () => {
    await importOnOtherPhone(10);
    phone.storage.items.set('accounts/ada/cache/history/2015-01', '{"formatVersion":1,"val');
    phone = await restartPhone(phone);

    await undoOnOtherPhone();

    expect(getEntryCount()).toBe(0);
  });

  it('is not reversed by a page that was read before it', async () => {
    const { listUpdates } = phone.repositories.moments;
    let deliverPage = () => {};
    jest.spyOn(phone.repositories.moments, 'listUpdates').mockImplementationOnce(async filter => {
      const moments = await listUpdates(filter);
      await new Promise<void>(resolve => (deliverPage = resolve));
      return moments;
    });
    await importOnOtherPhone(25);
    await undoOnOtherPhone();
    await phone.setOnline(false);

    deliverPage();
    await flushPromises();

    expect(getEntryCount()).toBe(0);
  });

  it.each([
    ['private', 'friends'],
    ['friends', 'private'],
  ] as const)('drops a pending change from %s to %s', async (savedVisibility, visibility) => {
    await importOnOtherPhone(1);
    await phone.journal.updateDetails(FIRST_DATE, { visibility: savedVisibility });
    await flushPromises();
    await phone.setOnline(false);
    await phone.journal.updateDetails(FIRST_DATE, { visibility });
    await undoOnOtherPhone();

    await phone.setOnline(true);

    expect(phone.getState()).toMatchObject({
      summary: { entryCount: 0 },
      pendingDays: [],
      unsavedContents: [],
      hasPendingSteps: false,
    });
  });

  it('does not pass a pending widening on to the next import of that date', async () => {
    await importOnOtherPhone(1);
    await phone.setOnline(false);
    await phone.journal.updateDetails(FIRST_DATE, { visibility: 'friends' });
    await undoOnOtherPhone();
    await importOnOtherPhone(1);

    await phone.setOnline(true);

    expect(phone.getServerMoment(FIRST_DATE)?.visibility).toBe('private');
    expect(phone.getState().pendingDays).toEqual([]);
  });
});
