import { createFakeJournalServices } from '@/testing/fakeJournalServices';
import { TEST_DATE } from '@/testing/momentFactory';
import { loadPhoneSnapshot } from '@/testing/releasedFormats/loadPhoneSnapshot';

import { restartPhone, startPhone, startPhoneWithDraft } from './testing/testPhone';

describe('an outbox of format version 1', () => {
  function startUpdatedPhone(snapshotName: string) {
    const services = createFakeJournalServices();
    loadPhoneSnapshot(services, `version1/outbox/${snapshotName}.json`);
    return startPhone(services);
  }

  it.each([
    ['unprocessedCapture', ['beach|2048px', 'beach|360px']],
    ['uncompressedVideo', ['waves|720x1280', 'waves|frame|360px']],
    ['retake', ['dunes|2048px', 'dunes|360px']],
    ['deletion', []],
    ['deletionThenCapture', ['dunes|2048px', 'dunes|360px']],
    ['unusedMedia', ['dunes|2048px', 'dunes|360px']],
  ])('syncs the media of %s', async (snapshotName, expectedMedia) => {
    const phone = await startUpdatedPhone(snapshotName);

    expect([...phone.server.media.values()]).toEqual(expectedMedia);
    expect(phone.getServerMedia()).toBe(expectedMedia[0]);
  });

  it.each([
    [
      'captureWithDetails',
      {
        mood: 'calm',
        note: 'Low tide',
        place: { lat: 52.52, lon: 13.4 },
        weather: { tempC: 9 },
        visibility: 'globe',
        taggedUserIds: ['ben'],
      },
    ],
    ['unconfirmedCommit', { visibility: 'private' }],
    ['retake', { note: 'Low tide', visibility: 'friends' }],
    ['narrowing', { visibility: 'private' }],
    ['widening', { visibility: 'friends' }],
    ['details', { mood: 'calm', note: 'High tide', place: null }],
    ['tags', { taggedUserIds: ['ben'] }],
    ['deletionThenCapture', { note: null, visibility: 'private' }],
  ])('syncs the fields of %s', async (snapshotName, expectedFields) => {
    const phone = await startUpdatedPhone(snapshotName);

    expect(phone.getServerMoment()).toMatchObject(expectedFields);
    expect(phone.getStatus()).toEqual({ kind: 'saved' });
  });

  it.each([
    ['rejectedRetake', 'sealed', { note: 'High tide' }, ['dunes|2048px']],
    ['refusedMood', 'sealed', { mood: 'calm', note: 'High tide' }, []],
    ['supersededCapture', 'superseded', { note: 'Low tide' }, ['beach|2048px']],
  ])('keeps the unsaved content of %s', async (snapshotName, reason, details, expectedMedia) => {
    const phone = await startUpdatedPhone(snapshotName);

    expect(phone.getState().unsavedContents).toMatchObject([{ reason, details }]);
    expect(await phone.readUnsavedMedia()).toEqual(expectedMedia);
  });

  it('keeps a local-only moment', async () => {
    const phone = await startUpdatedPhone('localOnlyCapture');

    expect(phone.getEntry()).toMatchObject({
      note: 'Low tide',
      syncStatus: { kind: 'local-only' },
    });
    expect(await phone.readMedia(phone.getEntry()?.mediaKey)).toBe('beach|2048px');
  });
});

describe('an unreadable outbox record', () => {
  const RAW_RECORD = '{"formatVersion":2,"value":{"narrowing":{"visibility":"private"}}}';

  async function startPhoneWithUnreadableRecord() {
    const phone = await restartPhone(await startPhoneWithDraft('friends'));
    phone.storage.items.set(`accounts/ada/outbox/queue/${TEST_DATE}`, RAW_RECORD);
    return restartPhone(phone);
  }

  it('makes its moment private', async () => {
    const phone = await startPhoneWithUnreadableRecord();

    expect(phone.getServerMoment()?.visibility).toBe('private');
  });

  it('does not read as saved', async () => {
    const phone = await startPhoneWithUnreadableRecord();

    expect(phone.getStatus()).toEqual({ kind: 'partly-saved' });
  });

  it('is kept and reported after a restart', async () => {
    const phone = await restartPhone(await startPhoneWithUnreadableRecord());

    expect(phone.getState().unsavedContents).toMatchObject([
      { reason: 'unreadable-record', rawRecord: RAW_RECORD },
    ]);
  });
});
