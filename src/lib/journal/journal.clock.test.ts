import { DAY_MS, MINUTE_MS } from '@fernday/domain';

import { createFakeClock } from '@/testing/fakeClock';
import { createFakeJournalServices } from '@/testing/fakeJournalServices';
import { createFakeServer } from '@/testing/fakeServer';
import { TEST_TIME } from '@/testing/momentFactory';

import { SEAL_TIME, startPhone, type TestPhone } from './testing/testPhone';

const FUTURE_DATE = '2027-03-08';

async function startPhoneWithOwnClock() {
  const serverClock = createFakeClock(TEST_TIME, 'UTC');
  const services = createFakeJournalServices({ server: createFakeServer(serverClock) });
  return { ...(await startPhone(services)), serverClock };
}

async function setTimeInSystemSettings(phone: TestPhone, time: string | number) {
  await phone.setActive(false);
  await phone.setTime(time);
  await phone.setActive(true);
}

describe('a phone whose clock is behind at midnight', () => {
  async function startSlowPhone() {
    const phone = await startPhoneWithOwnClock();
    await phone.saveCapture('beach', 'friends');
    phone.serverClock.setTime(SEAL_TIME);
    await phone.setTime(SEAL_TIME - MINUTE_MS);
    return phone;
  }

  it('makes a moment private when the server refuses its deletion', async () => {
    const phone = await startSlowPhone();

    await phone.deleteMoment();

    expect(phone.getServerMoment()?.visibility).toBe('private');
  });

  it('keeps a retake that the server refuses', async () => {
    const phone = await startSlowPhone();

    await phone.saveCapture('dunes', 'friends');

    expect(await phone.readUnsavedMedia()).toEqual(['dunes|2048px']);
  });

  it('reports that the day sealed when the server refuses an edit', async () => {
    const phone = await startSlowPhone();

    await phone.updateDetails({ mood: 'calm' });

    expect(phone.getState().unsavedContents).toMatchObject([
      { reason: 'sealed', details: { mood: 'calm' } },
    ]);
  });
});

describe('a capture made with the clock three days ahead', () => {
  async function captureInFuture({ isOnline }: { isOnline: boolean }) {
    const phone = await startPhoneWithOwnClock();
    await phone.setOnline(isOnline);
    await phone.advanceTime(3 * DAY_MS);
    await phone.saveCapture('beach');
    return phone;
  }

  it('names the clock as the cause of its delay', async () => {
    const phone = await captureInFuture({ isOnline: true });

    expect(phone.getStatus(FUTURE_DATE)).toEqual({ kind: 'waiting', reason: 'clock-incorrect' });
  });

  it.each([{ isOnline: true }, { isOnline: false }])(
    'moves from the calendar to the unsaved contents when the clock is corrected: %j',
    async options => {
      const phone = await captureInFuture(options);

      await setTimeInSystemSettings(phone, TEST_TIME);

      expect(phone.getEntry(FUTURE_DATE)).toBeNull();
      expect(phone.getState().unsavedContents).toMatchObject([{ reason: 'future-date' }]);
      expect(await phone.readUnsavedMedia()).toEqual(['beach|2048px']);
    },
  );

  it('does not become the moment of its date when that arrives', async () => {
    const phone = await captureInFuture({ isOnline: true });
    await setTimeInSystemSettings(phone, TEST_TIME);

    phone.serverClock.advanceTime(3 * DAY_MS);
    await phone.advanceTime(3 * DAY_MS);

    expect(phone.getServerMoment(FUTURE_DATE)).toBeNull();
  });

  it('can be discarded offline', async () => {
    const phone = await captureInFuture({ isOnline: false });
    await setTimeInSystemSettings(phone, TEST_TIME);

    await phone.journal.discardUnsavedContent(FUTURE_DATE, phone.getState().unsavedContents[0]!.id);

    expect(phone.getState().unsavedContents).toEqual([]);
    expect(phone.listOutboxPaths()).toEqual([]);
  });
});

it('uploads a valid capture after the clock has been days behind', async () => {
  const phone = await startPhoneWithOwnClock();
  await phone.setOnline(false);
  await phone.saveCapture('beach');
  await setTimeInSystemSettings(phone, Date.parse(TEST_TIME) - 3 * DAY_MS);
  await phone.setOnline(true);

  await setTimeInSystemSettings(phone, TEST_TIME);

  expect(phone.getServerMedia()).toBe('beach|2048px');
});
