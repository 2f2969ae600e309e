import { MINUTE_MS, type Visibility } from '@fernday/domain';

import { flushPromises } from '@/testing/flushPromises';
import { TEST_DATE } from '@/testing/momentFactory';
import { neverSettle } from '@/testing/neverSettle';

import type { MomentDetails } from './journalTypes';
import {
  restartPhone,
  SEAL_TIME,
  startPhone,
  startSecondPhone,
  type TestPhone,
} from './testing/testPhone';

const DETAILS = { mood: 'calm', note: 'Low tide' } as const;

async function startPhones() {
  const onlinePhone = await startPhone();
  const offlinePhone = await startSecondPhone(onlinePhone);
  await offlinePhone.setOnline(false);
  return { onlinePhone, offlinePhone };
}

async function chooseAlternative(phone: TestPhone) {
  const content = phone.getState().unsavedContents.find(({ canBeChosen }) => canBeChosen);
  await phone.journal.chooseAlternative(TEST_DATE, content!.id);
  await flushPromises();
}

describe('a first capture that is later than the one on the server', () => {
  /** Returns the offline phone that made the later capture. */
  async function captureLater(details: Partial<MomentDetails>, visibility: Visibility = 'private') {
    const { onlinePhone, offlinePhone } = await startPhones();
    await onlinePhone.saveCapture('earlier');
    await onlinePhone.updateDetails(details);
    await onlinePhone.advanceTime(MINUTE_MS);
    await offlinePhone.saveCapture('later', visibility);
    return offlinePhone;
  }

  it('replaces the media on the server', async () => {
    const phone = await captureLater({});

    await phone.setOnline(true);

    expect([...phone.server.media.values()]).toEqual(['later|2048px', 'later|360px']);
  });

  it('keeps the mood and note', async () => {
    const phone = await captureLater(DETAILS);

    await phone.setOnline(true);

    expect(phone.getServerMoment()).toMatchObject(DETAILS);
  });

  it('does not share a private note that its phone has not shown', async () => {
    const phone = await captureLater({ note: 'A secret' }, 'friends');

    await phone.setOnline(true);

    expect(phone.getServerMoment()?.visibility).toBe('private');
  });

  it('keeps the earlier note as unsaved content when it has a note of its own', async () => {
    const phone = await captureLater(DETAILS);
    await phone.updateDetails({ note: 'High tide' });

    await phone.setOnline(true);

    expect(phone.getServerMoment()?.note).toBe('High tide');
    expect(phone.getState().unsavedContents[1]?.details).toEqual({ note: 'Low tide' });
  });

  it('is replaced when the user chooses the earlier capture after a restart', async () => {
    let phone = await captureLater(DETAILS);
    await phone.setOnline(true);
    phone = await restartPhone(phone);

    await chooseAlternative(phone);

    expect([...phone.server.media.values()]).toEqual(['earlier|2048px', 'earlier|360px']);
    expect(phone.getState().unsavedContents).toEqual([]);
  });

  it('gives the earlier capture its audience and tags back when the user chooses it', async () => {
    const sharing = { visibility: 'friends' as const, taggedUserIds: ['ben'] };
    const phone = await captureLater(sharing);
    await phone.setOnline(true);

    await chooseAlternative(phone);

    expect(phone.getServerMoment()).toMatchObject(sharing);
  });

  it('keeps the earlier capture private when the user has chosen Only me since', async () => {
    const phone = await captureLater({ visibility: 'friends' }, 'friends');
    await phone.setOnline(true);
    await phone.updateDetails({ visibility: 'private' });

    await chooseAlternative(phone);

    expect(phone.getServerMoment()?.visibility).toBe('private');
  });

  it('ends the choice at midnight, and keeps the earlier capture on the phone', async () => {
    const phone = await captureLater({});
    await phone.setOnline(true);

    await phone.setTime(SEAL_TIME);

    expect(phone.getState().unsavedContents).toMatchObject([{ canBeChosen: false }]);
    expect(await phone.readUnsavedMedia()).toEqual(['earlier|2048px']);
  });

  it('is committed when the media of the earlier one is missing', async () => {
    const phone = await captureLater({});
    phone.server.media.clear();

    await phone.setOnline(true);

    expect(phone.getServerMedia()).toBe('later|2048px');
  });

  it('leaves the moment on the server unchanged when it arrives after midnight', async () => {
    const phone = await captureLater({ visibility: 'friends' });
    const expectedMoment = phone.getServerMoment();
    await phone.setTime(SEAL_TIME);

    await phone.setOnline(true);

    expect(phone.getServerMoment()).toEqual(expectedMoment);
    expect(await phone.readUnsavedMedia()).toEqual(['later|2048px']);
  });

  it('is the only unsaved capture when midnight interrupts its upload', async () => {
    const phone = await captureLater({});
    jest.spyOn(phone.repositories.media, 'put').mockImplementation(neverSettle);
    await phone.setOnline(true);

    await phone.setTime(SEAL_TIME);

    expect(await phone.readUnsavedMedia()).toEqual(['later|2048px']);
  });
});

describe('a first capture that is earlier than the one on the server', () => {
  /** Returns the offline phone that made the earlier, private capture. */
  async function captureEarlier(details: Partial<MomentDetails> = {}) {
    const { onlinePhone, offlinePhone } = await startPhones();
    await offlinePhone.saveCapture('earlier');
    await offlinePhone.updateDetails(details);
    await onlinePhone.advanceTime(MINUTE_MS);
    await onlinePhone.saveCapture('later', 'friends');
    return offlinePhone;
  }

  it('becomes the alternative', async () => {
    const phone = await captureEarlier();

    await phone.setOnline(true);

    expect(phone.getServerMedia()).toBe('later|2048px');
    expect(await phone.readUnsavedMedia()).toEqual(['earlier|2048px']);
  });

  it('adds its mood and note, which stay private', async () => {
    const phone = await captureEarlier(DETAILS);

    await phone.setOnline(true);

    expect(phone.getServerMoment()).toMatchObject({ ...DETAILS, visibility: 'private' });
  });

  it('becomes the moment, with its own audience, when the user chooses it', async () => {
    const phone = await captureEarlier();
    await phone.setOnline(true);

    await chooseAlternative(phone);

    expect(phone.getServerMedia()).toBe('earlier|2048px');
    expect(phone.getServerMoment()?.visibility).toBe('private');
  });

  it('keeps its files when it is superseded while an edit of it is being stored', async () => {
    const phone = await captureEarlier();
    const { setItem } = phone.storage;
    const setItemSpy = jest
      .spyOn(phone.storage, 'setItem')
      .mockImplementation(async (key, record) => {
        if (record.includes('superseded')) {
          setItemSpy.mockRestore();
          void phone.updateDetails({ mood: 'calm' });
          await flushPromises();
        }
        return setItem(key, record);
      });

    await phone.setOnline(true);
    await flushPromises();

    expect(await phone.readUnsavedMedia()).toEqual(['earlier|2048px']);
  });
});
