import {
  addLocalDays,
  createPlace,
  DAY_MS,
  HOUR_MS,
  LATE_UPLOAD_WINDOW_MS,
  SECOND_MS,
} from '@fernday/domain';

import { createFakeClock } from '@/testing/fakeClock';
import { createFakeJournalServices } from '@/testing/fakeJournalServices';
import { TEST_DATE } from '@/testing/momentFactory';

import {
  restartPhone,
  SEAL_TIME,
  startOfflinePhoneWithCapture,
  startPhone,
  startPhoneWithDraft,
} from './testing/testPhone';

function startPhoneAt(isoTime: string, timeZone: string) {
  return startPhone(createFakeJournalServices({ clock: createFakeClock(isoTime, timeZone) }));
}

describe('the day of a capture', () => {
  it.each([
    ['America/New_York', '2026-12-20T00:30:00Z', '2026-12-19', '2026-12-20T05:00:00Z'],
    ['Europe/Berlin', '2027-03-28T10:00:00Z', '2027-03-28', '2027-03-28T22:00:00Z'],
    ['America/Santiago', '2026-09-05T15:00:00Z', '2026-09-05', '2026-09-06T04:00:00Z'],
    ['Pacific/Pago_Pago', '2027-01-18T10:00:00Z', '2027-01-17', '2027-01-18T11:00:00Z'],
    ['Pacific/Kiritimati', '2027-01-16T10:00:00Z', '2027-01-17', '2027-01-17T10:00:00Z'],
  ])('in %s at %s is %s and seals at %s', async (timeZone, isoTime, localDate, sealTime) => {
    const phone = await startPhoneAt(isoTime, timeZone);

    await phone.saveCapture('beach');

    expect(phone.getServerMoment(localDate)?.sealAt).toBe(Date.parse(sealTime));
  });

  it('is that of the shutter press for a video that ends after midnight', async () => {
    const phone = await startPhoneAt('2026-12-31T23:00:08Z', 'Europe/Berlin');
    const capturedAt = Date.parse('2026-12-31T22:59:58Z');

    await phone.saveCapture('fireworks', 'private', { mediaType: 'video', capturedAt });

    expect(phone.getServerMoment('2026-12-31')?.state).toBe('sealed');
    expect(phone.getEntry('2027-01-01')).toBeNull();
  });

  it('keeps its time zone and sealAt on a retake after travel', async () => {
    const phone = await startPhoneWithDraft();
    phone.clock.setTimeZone('America/New_York');

    await phone.saveCapture('skyline');

    expect(phone.getServerMedia()).toBe('skyline|2048px');
    expect(phone.getServerMoment()).toMatchObject({ timeZone: 'Europe/Berlin', sealAt: SEAL_TIME });
  });

  it('stays sealed when its date repeats after a flight from Auckland to Honolulu', async () => {
    const phone = await startPhoneAt('2027-03-05T01:00:00Z', 'Pacific/Auckland');
    await phone.saveCapture('harbour');
    await phone.setTime('2027-03-05T20:00:00Z');
    phone.clock.setTimeZone('Pacific/Honolulu');

    await phone.saveCapture('volcano');

    expect(await phone.readMedia(phone.getEntry('2027-03-05')?.mediaKey)).toBe('harbour|2048px');
  });
});

describe('a sealed moment', () => {
  async function startPhoneWithSealedMoment() {
    const phone = await startPhoneWithDraft();
    await phone.setTime(SEAL_TIME);
    return phone;
  }

  it('refuses deletion', async () => {
    const phone = await startPhoneWithSealedMoment();

    await expect(phone.deleteMoment()).rejects.toMatchObject({ reason: 'moment-sealed' });
  });

  it('changes only its visibility', async () => {
    const phone = await startPhoneWithSealedMoment();

    await phone.updateDetails({ visibility: 'friends', mood: 'calm' });

    expect(phone.getServerMoment()).toMatchObject({ visibility: 'friends', mood: null });
    expect(phone.getStatus()).toEqual({ kind: 'saved' });
  });

  it('keeps the last version of a note that is typed across midnight', async () => {
    const phone = await startPhoneWithDraft();
    await phone.setTime(SEAL_TIME - 30 * SECOND_MS);
    await phone.updateDetails({ note: 'Low' });
    await phone.setTime(SEAL_TIME + 10 * SECOND_MS);

    await phone.updateDetails({ note: 'Low tyd' });
    await phone.updateDetails({ note: 'Low tide' });

    expect(phone.getServerMoment()?.note).toBe('Low');
    expect(phone.getState().unsavedContents).toMatchObject([
      { reason: 'sealed', details: { note: 'Low tide' } },
    ]);
    expect(phone.getEntry('2027-03-06')).toBeNull();
  });

  it('keeps a late note that is over the length limit', async () => {
    const phone = await startPhoneWithSealedMoment();
    const note = 'a'.repeat(300);

    await phone.updateDetails({ note });

    expect(phone.getState().unsavedContents).toMatchObject([{ details: { note } }]);
  });
});

describe('a first capture that arrives after midnight', () => {
  it('is sealed with its details and tags, and globe becomes friends', async () => {
    const phone = await startOfflinePhoneWithCapture();
    const details = { place: createPlace({ lat: 52.52, lon: 13.4 }), taggedUserIds: ['ben'] };
    await phone.updateDetails({ ...details, visibility: 'globe' });
    await phone.setTime(SEAL_TIME + 47 * HOUR_MS);

    await phone.setOnline(true);

    expect(phone.getServerMoment()).toMatchObject({
      ...details,
      state: 'sealed',
      visibility: 'friends',
    });
  });

  it('becomes local-only at the deadline, without a network', async () => {
    const phone = await startOfflinePhoneWithCapture();

    await phone.setTime(SEAL_TIME + LATE_UPLOAD_WINDOW_MS);

    expect(phone.getStatus()).toEqual({ kind: 'local-only' });
  });

  it('is uploaded only within 48 hours after seven days offline', async () => {
    const phone = await startOfflinePhoneWithCapture();
    const dates = Array.from({ length: 7 }, (_, index) => addLocalDays(TEST_DATE, index));
    for (const localDate of dates.slice(1)) {
      await phone.advanceTime(DAY_MS);
      await phone.saveCapture(localDate);
    }

    await phone.setOnline(true);

    expect(dates.map(localDate => phone.getStatus(localDate)?.kind)).toEqual([
      ...Array(4).fill('local-only'),
      ...Array(3).fill('saved'),
    ]);
  });

  it('keeps its media across restarts while it is local-only', async () => {
    let phone = await startOfflinePhoneWithCapture();
    await phone.advanceTime(7 * DAY_MS);
    await phone.setOnline(true);

    phone = await restartPhone(phone);

    expect(await phone.readMedia(phone.getEntry()?.mediaKey)).toBe('beach|2048px');
  });

  it('is removed when the user discards it as local-only', async () => {
    const phone = await startOfflinePhoneWithCapture();
    await phone.advanceTime(7 * DAY_MS);

    await phone.discardChanges();

    expect(phone.getEntry()).toBeNull();
    expect(phone.listOutboxPaths()).toEqual([]);
  });
});
