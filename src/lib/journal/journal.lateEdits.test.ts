import { createPlace } from '@fernday/domain';

import { TEST_DATE } from '@/testing/momentFactory';

import type { MomentDetails } from './journalTypes';
import {
  dropNextResponse,
  restartPhone,
  SEAL_TIME,
  startPhoneWithDraft,
  type TestPhone,
} from './testing/testPhone';

const SAVED_DETAILS: Partial<MomentDetails> = {
  mood: 'calm',
  note: 'Low tide',
  place: createPlace({ lat: 52.52, lon: 13.4 }),
  taggedUserIds: ['ben', 'cleo'],
};

/** Shares a moment with `savedDetails`, makes `edit` offline, and reconnects after midnight. */
async function editTooLate(
  savedDetails: Partial<MomentDetails>,
  edit: (phone: TestPhone) => Promise<void>,
) {
  const phone = await startPhoneWithDraft('friends');
  await phone.updateDetails(savedDetails);
  await phone.setOnline(false);
  await edit(phone);
  await phone.setTime(SEAL_TIME);
  await phone.setOnline(true);
  return phone;
}

describe('a late edit that removes or replaces something', () => {
  const eraseNote = (phone: TestPhone) => phone.updateDetails({ note: null });

  it.each<[string, string, (phone: TestPhone) => Promise<void>]>([
    ['an erased note', 'note', eraseNote],
    ['a rewritten note', 'note', phone => phone.updateDetails({ note: 'High tide' })],
    ['a changed mood', 'mood', phone => phone.updateDetails({ mood: 'sad' })],
    ['a removed place', 'place', phone => phone.updateDetails({ place: null })],
    ['a removed tag', 'tags', phone => phone.updateDetails({ taggedUserIds: ['ben'] })],
    ['a retake', 'media', phone => phone.saveCapture('dunes', 'friends')],
    ['a deletion', 'moment', phone => phone.deleteMoment()],
  ])('makes the moment private after %s, and reports its %s', async (_name, part, edit) => {
    const phone = await editTooLate(SAVED_DETAILS, edit);

    expect(phone.getServerMoment()?.visibility).toBe('private');
    expect(phone.getState().retainedContents).toMatchObject([
      { reason: 'sealed', parts: [part], wasShared: true },
    ]);
  });

  it('names the tags that were lost', async () => {
    const phone = await editTooLate(SAVED_DETAILS, eraseNote);

    expect(phone.getState().retainedContents[0]?.lostTagUserIds).toEqual(['ben', 'cleo']);
  });

  it('is still reported after its notice is dismissed and the app restarts', async () => {
    let phone = await editTooLate(SAVED_DETAILS, eraseNote);
    await phone.journal.dismissNotices(TEST_DATE);

    phone = await restartPhone(phone);

    expect(phone.getState().retainedContents).toMatchObject([{ isNoticeDismissed: true }]);
  });

  it('is no longer reported once the user shares the moment again', async () => {
    const phone = await editTooLate(SAVED_DETAILS, eraseNote);

    await phone.updateDetails({ visibility: 'friends' });

    expect(phone.getServerMoment()?.visibility).toBe('friends');
    expect(phone.getState().retainedContents).toEqual([]);
  });

  it('shows the moment again when it is a deletion', async () => {
    const phone = await editTooLate({}, ({ deleteMoment }) => deleteMoment());

    expect(await phone.readMedia(phone.getEntry()?.mediaKey)).toBe('beach|2048px');
  });

  it('makes the moment private when the note is erased just after midnight', async () => {
    const phone = await startPhoneWithDraft('friends');
    await phone.updateDetails({ note: 'A secret' });
    await phone.setTime(SEAL_TIME);

    await eraseNote(phone);

    expect(phone.getServerMoment()?.visibility).toBe('private');
  });

  it('leaves the moment shared when only the response to it was lost', async () => {
    const phone = await startPhoneWithDraft('friends');
    await phone.updateDetails({ note: 'A secret' });
    dropNextResponse(phone);
    await eraseNote(phone);
    await phone.setTime(SEAL_TIME);

    await phone.setOnline(true);

    expect(phone.getServerMoment()).toMatchObject({ visibility: 'friends', note: null });
  });
});

describe('a late edit that only adds something', () => {
  it.each<Partial<MomentDetails>>([
    { mood: 'calm' },
    { note: 'Low tide at noon' },
    { taggedUserIds: ['ben'] },
  ])('leaves the moment shared and marks it as partly saved: %j', async details => {
    const phone = await editTooLate({ note: 'Low tide' }, ({ updateDetails }) =>
      updateDetails(details),
    );

    expect(phone.getEntry()).toMatchObject({
      visibility: 'friends',
      syncStatus: { kind: 'partly-saved' },
    });
  });
});

describe('the content of a late edit', () => {
  it('stays with its day as one unsaved content', async () => {
    const details = { mood: 'calm', note: 'Low tide' } as const;

    const phone = await restartPhone(
      await editTooLate({}, ({ updateDetails }) =>
        updateDetails({ ...details, taggedUserIds: ['ben'] }),
      ),
    );

    expect(phone.getState().unsavedContents).toMatchObject([
      { localDate: TEST_DATE, reason: 'sealed', details, taggedUserIds: ['ben'] },
    ]);
  });

  it('includes a retake, which is removed from the server', async () => {
    const phone = await editTooLate({}, ({ saveCapture }) => saveCapture('dunes'));

    expect(await phone.readUnsavedMedia()).toEqual(['dunes|2048px']);
    expect([...phone.server.media.values()]).toEqual(['beach|2048px', 'beach|360px']);
  });

  it('leaves no file when the user discards it', async () => {
    const phone = await restartPhone(
      await editTooLate({}, ({ saveCapture }) => saveCapture('dunes')),
    );

    await phone.journal.discardUnsavedContent(TEST_DATE, phone.getState().unsavedContents[0]!.id);

    expect(phone.getState().unsavedContents).toEqual([]);
    expect(phone.listOutboxPaths()).toEqual([]);
  });
});
