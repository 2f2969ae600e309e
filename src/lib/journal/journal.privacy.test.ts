import { AppError, createPlace } from '@fernday/domain';

import { flushPromises } from '@/testing/flushPromises';
import { neverSettle } from '@/testing/neverSettle';

import {
  dropNextResponse,
  restartPhone,
  SEAL_TIME,
  startPhone,
  startPhoneWithDraft,
} from './testing/testPhone';

const VISIBLE_TO_FRIENDS = { kind: 'narrowing', serverVisibility: 'friends' };

describe('a narrower visibility', () => {
  it('is sent while the upload of a retake is stalled', async () => {
    const phone = await startPhoneWithDraft('friends');
    jest.spyOn(phone.repositories.media, 'put').mockImplementation(neverSettle);
    await phone.saveCapture('dunes', 'friends');

    await phone.updateDetails({ visibility: 'private' });

    expect(phone.getServerMoment()?.visibility).toBe('private');
  });

  it('does not restart the upload in progress', async () => {
    const phone = await startPhone();
    const put = jest.spyOn(phone.repositories.media, 'put').mockImplementation(neverSettle);
    await phone.saveCapture('beach', 'friends');

    await phone.updateDetails({ visibility: 'private' });

    expect(put.mock.calls.map(([, , signal]) => signal?.aborted)).toEqual([false, false]);
  });

  it('is sent although an edit of the same date is refused', async () => {
    const phone = await startPhoneWithDraft('friends');
    await phone.setOnline(false);
    await phone.updateDetails({ mood: 'calm' });
    await phone.setTime(SEAL_TIME);
    await phone.setOnline(true);

    await phone.updateDetails({ visibility: 'private' });

    expect(phone.getStatus()?.kind).toBe('partly-saved');
    expect(phone.getServerMoment()?.visibility).toBe('private');
  });

  it('reaches a moment whose commit was never confirmed', async () => {
    const phone = await startPhone();
    dropNextResponse(phone);
    await phone.saveCapture('beach', 'friends');
    await phone.updateDetails({ visibility: 'private' });

    await phone.setOnline(true);

    expect(phone.getServerMoment()?.visibility).toBe('private');
  });

  it('reaches a moment whose commit timed out and arrived afterwards', async () => {
    const phone = await startPhone();
    jest.spyOn(phone.repositories.media, 'put').mockImplementation(neverSettle);
    await phone.saveCapture('beach', 'friends');
    await phone.updateDetails({ visibility: 'private' });

    phone.server.seedMoment({ mediaKey: phone.getEntry()?.mediaKey, visibility: 'friends' });
    await flushPromises();

    expect(phone.getServerMoment()?.visibility).toBe('private');
  });

  it('survives discarding a retake of the same date', async () => {
    const phone = await startPhoneWithDraft('friends');
    await phone.setOnline(false);
    jest
      .spyOn(phone.mediaProcessor, 'resizePhoto')
      .mockRejectedValue(new AppError('media-invalid', 'Not an image'));
    await phone.saveCapture('dunes', 'private');
    await phone.discardChanges();

    await phone.setOnline(true);

    expect(phone.getServerMoment()?.visibility).toBe('private');
  });

  it('clears the tags when it is private, even if it is widened again offline', async () => {
    const phone = await startPhoneWithDraft('friends');
    await phone.updateDetails({ taggedUserIds: ['ben'] });
    await phone.setOnline(false);
    await phone.updateDetails({ visibility: 'private' });
    await phone.updateDetails({ visibility: 'friends' });

    await phone.setOnline(true);

    expect(phone.getServerMoment()).toMatchObject({ visibility: 'friends', taggedUserIds: [] });
  });

  it('follows from removing the place of a globe moment', async () => {
    const phone = await startPhoneWithDraft();
    await phone.updateDetails({
      place: createPlace({ lat: 52.52, lon: 13.4 }),
      visibility: 'globe',
    });

    await phone.updateDetails({ place: null });

    expect(phone.getServerMoment()).toMatchObject({ visibility: 'friends', place: null });
  });
});

describe('a wider visibility', () => {
  it('does not expose the old media when the retake that it was chosen for is refused', async () => {
    const phone = await startPhoneWithDraft('private');
    await phone.setOnline(false);
    await phone.saveCapture('dunes');
    await phone.updateDetails({ visibility: 'friends' });
    await phone.setTime(SEAL_TIME);

    await phone.setOnline(true);

    expect(phone.getServerMoment()?.visibility).toBe('private');
  });

  it('never exposes a note that was removed before it was chosen', async () => {
    const phone = await startPhoneWithDraft('private');
    await phone.updateDetails({ note: 'A secret' });
    await phone.setOnline(false);
    await phone.updateDetails({ note: null });
    await phone.updateDetails({ visibility: 'friends' });
    const versions: unknown[] = [];
    phone.server.subscribe(() => versions.push(phone.getServerMoment()));

    await phone.setOnline(true);

    expect(phone.getServerMoment()).toMatchObject({ visibility: 'friends', note: null });
    expect(versions).not.toContainEqual(
      expect.objectContaining({ visibility: 'friends', note: 'A secret' }),
    );
  });

  it.each([null, 'Low tide'])(
    'is dropped when sealing refuses the note %j before it',
    async note => {
      const phone = await startPhoneWithDraft('private');
      await phone.updateDetails({ note: 'A secret' });
      await phone.setOnline(false);
      await phone.updateDetails({ note });
      await phone.updateDetails({ visibility: 'friends' });
      await phone.setTime(SEAL_TIME);

      await phone.setOnline(true);

      expect(phone.getEntry()).toMatchObject({ visibility: 'private', note: 'A secret' });
    },
  );

  it('does not expose a moment that is deleted before it is sent', async () => {
    const phone = await startPhoneWithDraft('private');
    await phone.setOnline(false);
    await phone.updateDetails({ visibility: 'friends' });
    await phone.deleteMoment();
    await phone.setTime(SEAL_TIME);

    await phone.setOnline(true);

    expect(phone.getServerMoment()?.visibility).toBe('private');
  });
});

describe('the audience status', () => {
  it('is confirmed once the server has the visibility', async () => {
    const phone = await startPhoneWithDraft('friends');

    await phone.updateDetails({ visibility: 'private' });

    expect(phone.getEntry()?.audienceStatus).toEqual({ kind: 'confirmed' });
  });

  it('names the audience that still sees a moment made private offline', async () => {
    const phone = await startPhoneWithDraft('friends');
    await phone.setOnline(false);

    await phone.updateDetails({ visibility: 'private' });

    expect(phone.getEntry()?.audienceStatus).toEqual(VISIBLE_TO_FRIENDS);
  });

  it('names the audience that still sees a moment deleted offline', async () => {
    const phone = await startPhoneWithDraft('friends');
    await phone.setOnline(false);

    await phone.deleteMoment();

    expect(phone.getState().pendingDays).toMatchObject([
      { kind: 'deletion', audienceStatus: VISIBLE_TO_FRIENDS },
    ]);
  });

  it('names the audience of a commit that was never confirmed, after a restart too', async () => {
    let phone = await startPhone();
    dropNextResponse(phone);
    await phone.saveCapture('beach', 'friends');
    phone = await restartPhone(phone);

    await phone.updateDetails({ visibility: 'private' });

    expect(phone.getEntry()?.audienceStatus).toEqual(VISIBLE_TO_FRIENDS);
  });

  it('is confirmed for a capture that was made private before it was ever sent', async () => {
    const phone = await startPhone();
    await phone.setOnline(false);
    await phone.saveCapture('beach', 'friends');

    await phone.updateDetails({ visibility: 'private' });

    expect(phone.getEntry()?.audienceStatus).toEqual({ kind: 'confirmed' });
  });

  it('is widening while friends cannot see the moment yet', async () => {
    const phone = await startPhoneWithDraft('private');
    await phone.setOnline(false);

    await phone.updateDetails({ visibility: 'friends' });

    expect(phone.getEntry()?.audienceStatus).toEqual({ kind: 'widening' });
  });
});

describe('a deletion', () => {
  it('is sent while the upload of a retake is stalled', async () => {
    const phone = await startPhoneWithDraft('friends');
    jest.spyOn(phone.repositories.media, 'put').mockImplementation(neverSettle);
    await phone.saveCapture('dunes', 'friends');

    await phone.deleteMoment();

    expect(phone.getServerMoment()).toBeNull();
  });

  it('reaches a moment whose commit was never confirmed', async () => {
    const phone = await startPhone();
    dropNextResponse(phone);
    await phone.saveCapture('beach', 'friends');
    await phone.deleteMoment();

    await phone.setOnline(true);

    expect(phone.getServerMoment()).toBeNull();
    expect(phone.server.media.size).toBe(0);
  });
});

describe.each([
  ['published', 'globe'],
  ['removed', 'friends'],
  ['banned', 'friends'],
  ['invalid-media', 'friends'],
] as const)('a globe moment whose globeStatus is %s', (globeStatus, expectedAudience) => {
  async function startOfflinePhone() {
    const phone = await startPhone();
    const place = createPlace({ lat: 52.52, lon: 13.4 });
    phone.server.seedMoment({ visibility: 'globe', place, globeStatus });
    await flushPromises();
    await phone.setOnline(false);
    return phone;
  }

  it(`has the audience ${expectedAudience} while a narrowing is pending`, async () => {
    const phone = await startOfflinePhone();

    await phone.updateDetails({ visibility: 'private' });

    expect(phone.journal.store.getState().pendingDays).toMatchObject([
      { audienceStatus: { kind: 'narrowing', serverVisibility: expectedAudience } },
    ]);
  });

  it(`has the audience ${expectedAudience} while an edit is pending`, async () => {
    const phone = await startOfflinePhone();

    await phone.updateDetails({ mood: 'calm' });

    expect(phone.journal.store.getState().pendingDays).toMatchObject([
      { storedVisibility: expectedAudience },
    ]);
  });
});
