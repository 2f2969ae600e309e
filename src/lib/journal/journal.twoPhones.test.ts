import { MINUTE_MS, type Visibility } from '@fernday/domain';

import { flushPromises } from '@/testing/flushPromises';

import {
  loseNextResponse,
  SEAL_TIME,
  startPhone,
  startPhoneWithDraft,
  startSecondPhone,
} from './testing/testPhone';

describe('two phones that each make the first capture of a day', () => {
  async function startPhones() {
    const onlinePhone = await startPhone();
    const offlinePhone = await startSecondPhone(onlinePhone);
    await offlinePhone.setOnline(false);
    return { onlinePhone, offlinePhone };
  }

  async function captureOnlineThenOffline() {
    const { onlinePhone, offlinePhone } = await startPhones();
    await onlinePhone.saveCapture('earlier', 'private');
    await onlinePhone.updateDetails({ note: 'A secret' });
    await onlinePhone.advanceTime(MINUTE_MS);
    await offlinePhone.saveCapture('later', 'friends');
    return { onlinePhone, offlinePhone };
  }

  it('offer the earlier capture when it arrives second', async () => {
    const { onlinePhone, offlinePhone } = await startPhones();
    await offlinePhone.saveCapture('earlier');
    await onlinePhone.advanceTime(MINUTE_MS);
    await onlinePhone.saveCapture('later');

    await offlinePhone.setOnline(true);

    expect(offlinePhone.getServerMedia()).toBe('later|2048px');
    expect(await offlinePhone.readRejectedMedia()).toEqual(['earlier|2048px']);
  });

  it('keep the files of a capture that is rejected while an edit of it is being stored', async () => {
    const { onlinePhone, offlinePhone } = await startPhones();
    await offlinePhone.saveCapture('earlier');
    await onlinePhone.advanceTime(MINUTE_MS);
    await onlinePhone.saveCapture('later');
    const { setItem } = offlinePhone.storage;
    jest.spyOn(offlinePhone.storage, 'setItem').mockImplementationOnce((key, rejectionRecord) => {
      void offlinePhone.updateDetails({ mood: 'calm' });
      return flushPromises().then(() => setItem(key, rejectionRecord));
    });

    await offlinePhone.setOnline(true);
    await flushPromises();

    expect(await offlinePhone.readRejectedMedia()).toEqual(['earlier|2048px']);
  });

  it('offer the earlier capture and its note when the later one overwrites them', async () => {
    const { offlinePhone } = await captureOnlineThenOffline();

    await offlinePhone.setOnline(true);

    expect([...offlinePhone.server.media.values()]).toEqual(['later|2048px', 'later|360px']);
    expect(await offlinePhone.readRejectedMedia()).toEqual(['earlier|2048px']);
    expect(offlinePhone.journal.getRejectedContents()).toMatchObject([
      { reason: 'moment-superseded', note: 'A secret' },
    ]);
  });

  it('commit the later capture with only the visibility and details that its phone showed', async () => {
    const { onlinePhone, offlinePhone } = await captureOnlineThenOffline();

    await offlinePhone.setOnline(true);

    expect(onlinePhone.getEntry()).toMatchObject({ visibility: 'friends', note: null });
  });

  it('commit the later capture when the media of the earlier one is missing', async () => {
    const { offlinePhone } = await captureOnlineThenOffline();
    offlinePhone.server.media.clear();

    await offlinePhone.setOnline(true);

    expect(offlinePhone.getServerMedia()).toBe('later|2048px');
  });

  it('keep the copy on the server after sealing', async () => {
    const { offlinePhone } = await captureOnlineThenOffline();
    await offlinePhone.setTime(SEAL_TIME);

    await offlinePhone.setOnline(true);

    expect(offlinePhone.getServerMedia()).toBe('earlier|2048px');
    expect(await offlinePhone.readRejectedMedia()).toEqual(['later|2048px']);
  });
});

describe('two phones that edit one moment', () => {
  async function startPhones(visibility: Visibility) {
    const onlinePhone = await startPhoneWithDraft(visibility);
    const offlinePhone = await startSecondPhone(onlinePhone);
    await offlinePhone.setOnline(false);
    await onlinePhone.advanceTime(MINUTE_MS);
    return { onlinePhone, offlinePhone };
  }

  it('merge edits of different fields', async () => {
    const { onlinePhone, offlinePhone } = await startPhones('private');
    await offlinePhone.updateDetails({ mood: 'calm' });
    await onlinePhone.updateDetails({ note: 'Low tide' });

    await offlinePhone.setOnline(true);

    expect(onlinePhone.getEntry()).toMatchObject({ mood: 'calm', note: 'Low tide' });
  });

  it('do not let an earlier choice widen a later one', async () => {
    const { onlinePhone, offlinePhone } = await startPhones('private');
    await offlinePhone.updateDetails({ visibility: 'friends' });
    await onlinePhone.advanceTime(MINUTE_MS);
    await onlinePhone.updateDetails({ visibility: 'friends' });
    await onlinePhone.updateDetails({ visibility: 'private' });

    await offlinePhone.setOnline(true);

    expect(offlinePhone.getEntry()?.visibility).toBe('private');
  });

  it('do not let a retake undo a later change to private', async () => {
    const { onlinePhone, offlinePhone } = await startPhones('friends');
    await offlinePhone.saveCapture('dunes', 'friends');
    await onlinePhone.updateDetails({ visibility: 'private' });

    await offlinePhone.setOnline(true);

    expect(onlinePhone.getServerMedia()).toBe('dunes|2048px');
    expect(onlinePhone.getServerMoment()?.visibility).toBe('private');
  });

  it('do not share a retake that the sharing phone has not seen', async () => {
    const { onlinePhone, offlinePhone } = await startPhones('private');
    await onlinePhone.saveCapture('dunes');
    await offlinePhone.updateDetails({ visibility: 'friends' });

    await offlinePhone.setOnline(true);

    expect(offlinePhone.getServerMoment()?.visibility).toBe('private');
  });

  it('make a retake that the deleting phone has not seen private instead', async () => {
    const { onlinePhone, offlinePhone } = await startPhones('friends');
    await onlinePhone.saveCapture('dunes', 'friends');
    await offlinePhone.deleteMoment();

    await offlinePhone.setOnline(true);

    expect(offlinePhone.getServerMedia()).toBe('dunes|2048px');
    expect(offlinePhone.getServerMoment()?.visibility).toBe('private');
  });

  it('keep a note whose moment the other phone has deleted', async () => {
    const { onlinePhone, offlinePhone } = await startPhones('private');
    await offlinePhone.updateDetails({ note: 'Low tide', mood: 'calm' });
    await onlinePhone.deleteMoment();

    await offlinePhone.setOnline(true);

    expect(offlinePhone.getEntry()).toBeNull();
    expect(offlinePhone.journal.getRejectedContents()).toMatchObject([{ note: 'Low tide' }]);
  });
});

describe('a phone whose commit was never confirmed', () => {
  async function startPhones() {
    const offlinePhone = await startPhone();
    loseNextResponse(offlinePhone);
    await offlinePhone.saveCapture('beach', 'friends');
    await offlinePhone.advanceTime(MINUTE_MS);
    return { offlinePhone, onlinePhone: await startSecondPhone(offlinePhone) };
  }

  it('does not bring back the moment after the other phone has deleted it', async () => {
    const { onlinePhone, offlinePhone } = await startPhones();
    await onlinePhone.deleteMoment();

    await offlinePhone.setOnline(true);

    expect(offlinePhone.getServerMoment()).toBeNull();
    expect(offlinePhone.getEntry()).toBeNull();
  });

  it('does not bring back the moment after the other phone has retaken and deleted it', async () => {
    const { onlinePhone, offlinePhone } = await startPhones();
    await onlinePhone.saveCapture('dunes', 'friends');
    await onlinePhone.deleteMoment();

    await offlinePhone.setOnline(true);

    expect(offlinePhone.getServerMoment()).toBeNull();
  });
});
