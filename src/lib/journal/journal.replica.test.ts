import { addLocalDays, AppError, SECOND_MS } from '@fernday/domain';

import { createFakeJournalServices } from '@/testing/fakeJournalServices';
import { flushPromises } from '@/testing/flushPromises';
import { TEST_DATE } from '@/testing/momentFactory';

import {
  restartPhone,
  SEAL_TIME,
  startPhone,
  startPhoneWithDraft,
  startSecondPhone,
  type TestPhone,
} from './testing/testPhone';

const YESTERDAY = '2027-03-04';
const unreachableError = new AppError('unreachable', 'The connection was reset');

/** Seeds one moment a day, ending today. */
function createServicesWithHistory(momentCount: number) {
  const services = createFakeJournalServices();
  for (let dayOffset = 1 - momentCount; dayOffset <= 0; dayOffset += 1) {
    services.server.seedMoment({ localDate: addLocalDays(TEST_DATE, dayOffset) });
  }
  return services;
}

async function loadAllEntries({ getState, journal }: TestPhone) {
  await journal.loadMonths(getState().summary.monthKeys);
  await flushPromises();
  return Object.values(getState().months).flat();
}

describe('a new phone', () => {
  async function startPhoneWithFailedSecondPage() {
    const services = createServicesWithHistory(150);
    const { listMoments } = services.repositories.moments;
    jest
      .spyOn(services.repositories.moments, 'listMoments')
      .mockImplementationOnce(listMoments)
      .mockRejectedValueOnce(unreachableError);
    return startPhone(services);
  }

  it('restores all of 800 moments, which then open offline', async () => {
    let phone = await startPhone(createServicesWithHistory(800));
    await phone.setOnline(false);

    phone = await restartPhone(phone);

    expect(phone.getState().summary).toMatchObject({ entryCount: 800, restoreCursor: null });
    expect(await loadAllEntries(phone)).toHaveLength(800);
  });

  it('restores the newest moments first', async () => {
    const phone = await startPhoneWithFailedSecondPage();

    expect(phone.getState().summary).toMatchObject({
      entryCount: 100,
      restoreCursor: expect.any(String),
    });
    expect(phone.getEntry(YESTERDAY)?.localDate).toBe(YESTERDAY);
  });

  it('reports a failed page until a retry succeeds', async () => {
    const phone = await startPhoneWithFailedSecondPage();
    expect(phone.getState().summary.restoreError).toBe(unreachableError);

    phone.journal.retryRestore();
    await flushPromises();

    expect(phone.getState().summary).toMatchObject({ entryCount: 150, restoreError: null });
  });

  it('resumes after a restart without reading earlier pages again', async () => {
    let phone = await startPhoneWithFailedSecondPage();
    phone.server.usage.documentReadCount = 0;

    phone = await restartPhone(phone);

    expect(phone.getState().summary.entryCount).toBe(150);
    expect(phone.server.usage.documentReadCount).toBeLessThan(60);
  });
});

describe('a warm start', () => {
  it('reads at most 10 documents', async () => {
    const phone = await startPhone(createServicesWithHistory(400));
    phone.server.usage.documentReadCount = 0;

    await restartPhone(phone);

    expect(phone.server.usage.documentReadCount).toBeLessThanOrEqual(10);
  });

  it('reads only the index and the current month from storage', async () => {
    const phone = await startPhone(createServicesWithHistory(400));
    const getItem = jest.spyOn(phone.storage, 'getItem');

    await restartPhone(phone);

    expect(getItem.mock.calls.flat()).toEqual([
      'accounts/ada/cache/history/index',
      'accounts/ada/cache/history/2027-03',
    ]);
  });

  it('receives a change to an old moment that was made while the app was closed', async () => {
    const { journal, server, services } = await startPhone(createServicesWithHistory(100));
    await journal.close();
    server.seedMoment({ localDate: '2027-01-10', visibility: 'friends' });

    const phone = await startPhone(services);

    expect(phone.getEntry('2027-01-10')?.visibility).toBe('friends');
    expect(phone.getState().months['2027-01']).toHaveLength(31);
  });

  it('notices that a draft was deleted while the app was closed', async () => {
    const { journal, server, services } = await startPhoneWithDraft();
    await journal.close();
    server.deleteMoment(`ada_${TEST_DATE}`);

    const phone = await startPhone(services);

    expect(phone.getEntry()).toBeNull();
    expect(phone.getState().summary).toMatchObject({ entryCount: 0, monthKeys: [] });
  });

  it('shows the other months offline when one is corrupt', async () => {
    let phone = await startPhone(createServicesWithHistory(100));
    phone.storage.items.set('accounts/ada/cache/history/2027-02', '{"formatVersion":1,"val');
    await phone.setOnline(false);

    phone = await restartPhone(phone);

    expect(await loadAllEntries(phone)).toHaveLength(100 - 28);
  });

  it.each(['2027-02', 'index'])('downloads the corrupt record "%s" again', async name => {
    let phone = await startPhone(createServicesWithHistory(100));
    phone.storage.items.set(`accounts/ada/cache/history/${name}`, '{"formatVersion":1,"val');

    phone = await restartPhone(phone);

    expect(await loadAllEntries(phone)).toHaveLength(100);
  });
});

describe('an open journal', () => {
  it('receives the seal', async () => {
    const phone = await startPhoneWithDraft();
    await phone.setTime(SEAL_TIME);

    phone.server.sealDueMoments();
    await flushPromises();

    expect(phone.getEntry()?.state).toBe('sealed');
  });

  it('receives the removal of a tag from a sealed moment', async () => {
    const services = createFakeJournalServices();
    const moment = services.server.seedMoment({
      localDate: YESTERDAY,
      visibility: 'friends',
      taggedUserIds: ['ben', 'cleo'],
    });
    const phone = await startPhone(services);

    phone.server.saveMoment({ ...moment, taggedUserIds: ['cleo'] });
    await flushPromises();

    expect(phone.getEntry(YESTERDAY)?.taggedUserIds).toEqual(['cleo']);
  });

  it('removes a moment and its cached media when the other phone deletes it', async () => {
    const otherPhone = await startPhoneWithDraft();
    const phone = await startSecondPhone(otherPhone);
    await phone.readMedia(phone.getEntry()?.mediaKey);

    await otherPhone.deleteMoment();

    expect(phone.getEntry()).toBeNull();
    expect(phone.fileSystem.files.size).toBe(0);
  });

  it('subscribes again after its listener fails', async () => {
    const services = createFakeJournalServices();
    jest
      .spyOn(services.repositories.moments, 'subscribeToUpdates')
      .mockImplementationOnce((_filter, observer) => {
        observer.onError(new AppError('unknown', 'The listener failed'));
        return () => {};
      });
    const phone = await startPhone(services);
    phone.server.seedMoment({ localDate: YESTERDAY });

    await phone.advanceTime(SECOND_MS);

    expect(phone.getEntry(YESTERDAY)?.localDate).toBe(YESTERDAY);
  });

  it('returns undefined for a month that is not loaded', async () => {
    const phone = await restartPhone(await startPhone(createServicesWithHistory(40)));

    expect(phone.getState().months['2027-02']).toBeUndefined();
    expect(phone.getEntry('2027-02-10')).toBeUndefined();
  });

  it('counts a pending capture in the summary', async () => {
    const phone = await startPhone();
    await phone.setOnline(false);

    await phone.saveCapture('beach');

    expect(phone.getState().summary).toMatchObject({ entryCount: 1, monthKeys: ['2027-03'] });
  });

  it('returns the same objects for everything that an edit leaves unchanged', async () => {
    const phone = await startPhone(createServicesWithHistory(40));
    const readValues = () => [
      phone.getState().summary,
      phone.getState().months['2027-02'],
      phone.getEntry(YESTERDAY),
      phone.getState().unsavedContents,
    ];
    const previousValues = readValues();

    await phone.updateDetails({ note: 'Low tide' });

    readValues().forEach((value, index) => expect(value).toBe(previousValues[index]));
  });
});
