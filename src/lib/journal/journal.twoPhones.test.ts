import { MINUTE_MS, type Visibility } from '@fernday/domain';

import {
  dropNextResponse,
  startPhone,
  startPhoneWithDraft,
  startSecondPhone,
} from './testing/testPhone';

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

  it('keep the removal of a note when a retake of the same date is superseded', async () => {
    const onlinePhone = await startPhoneWithDraft('friends');
    await onlinePhone.updateDetails({ note: 'A secret' });
    const offlinePhone = await startSecondPhone(onlinePhone);
    await offlinePhone.setOnline(false);
    await offlinePhone.saveCapture('dunes', 'friends');
    await offlinePhone.updateDetails({ note: null });
    await onlinePhone.advanceTime(MINUTE_MS);
    await onlinePhone.saveCapture('cliffs', 'friends');

    await offlinePhone.setOnline(true);

    expect(onlinePhone.getServerMoment()?.note).toBeNull();
  });

  it('keep the last autosave of a note that is typed after the deletion has arrived', async () => {
    const { onlinePhone, offlinePhone } = await startPhones('private');
    await offlinePhone.deleteMoment();
    await offlinePhone.setOnline(true);

    await onlinePhone.updateDetails({ note: 'Low' });
    await onlinePhone.updateDetails({ note: 'Low tide' });

    expect(onlinePhone.getState().unsavedContents).toMatchObject([
      { reason: 'moment-deleted', details: { note: 'Low tide' } },
    ]);
  });

  it('keep a note whose moment the other phone has deleted', async () => {
    const { onlinePhone, offlinePhone } = await startPhones('private');
    await offlinePhone.updateDetails({ note: 'Low tide', mood: 'calm' });
    await onlinePhone.deleteMoment();

    await offlinePhone.setOnline(true);

    expect(offlinePhone.getEntry()).toBeNull();
    expect(offlinePhone.getState().unsavedContents).toMatchObject([
      { details: { note: 'Low tide' } },
    ]);
  });
});

describe('a phone whose commit was never confirmed', () => {
  async function startPhones() {
    const offlinePhone = await startPhone();
    dropNextResponse(offlinePhone);
    await offlinePhone.saveCapture('beach', 'friends');
    await offlinePhone.advanceTime(MINUTE_MS);
    return { offlinePhone, onlinePhone: await startSecondPhone(offlinePhone) };
  }

  it('does not recreate the moment after the other phone has deleted it', async () => {
    const { onlinePhone, offlinePhone } = await startPhones();
    await onlinePhone.deleteMoment();

    await offlinePhone.setOnline(true);

    expect(offlinePhone.getServerMoment()).toBeNull();
    expect(offlinePhone.getEntry()).toBeNull();
  });

  it('does not recreate the moment after the other phone has retaken and deleted it', async () => {
    const { onlinePhone, offlinePhone } = await startPhones();
    await onlinePhone.saveCapture('dunes', 'friends');
    await onlinePhone.deleteMoment();

    await offlinePhone.setOnline(true);

    expect(offlinePhone.getServerMoment()).toBeNull();
  });
});
