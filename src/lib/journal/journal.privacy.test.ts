import { AppError, createPlace, MINUTE_MS } from '@fernday/domain';

import { createFakeClock } from '@/testing/fakeClock';
import { createFakeJournalServices } from '@/testing/fakeJournalServices';
import { createFakeServer } from '@/testing/fakeServer';
import { flushPromises } from '@/testing/flushPromises';
import { TEST_TIME } from '@/testing/momentFactory';
import { neverSettle } from '@/testing/neverSettle';

import { loseNextResponse, SEAL_TIME, startPhone, startPhoneWithDraft } from './testing/testPhone';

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

  it('is sent although the edit beside it is refused', async () => {
    const phone = await startPhoneWithDraft('friends');
    await phone.setOnline(false);
    await phone.updateDetails({ mood: 'calm' });
    await phone.setTime(SEAL_TIME);
    await phone.setOnline(true);

    await phone.updateDetails({ visibility: 'private' });

    expect(phone.getStatus()?.kind).toBe('refused');
    expect(phone.getServerMoment()?.visibility).toBe('private');
  });

  it('reaches a moment whose commit was never confirmed', async () => {
    const phone = await startPhone();
    loseNextResponse(phone);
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

  it('survives discarding the retake beside it', async () => {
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
    loseNextResponse(phone);
    await phone.saveCapture('beach', 'friends');
    await phone.deleteMoment();

    await phone.setOnline(true);

    expect(phone.getServerMoment()).toBeNull();
    expect(phone.server.media.size).toBe(0);
  });
});

describe('a phone whose clock is behind at midnight', () => {
  async function startSlowPhone() {
    const serverClock = createFakeClock(TEST_TIME, 'UTC');
    const phone = await startPhone(
      createFakeJournalServices({ server: createFakeServer(serverClock) }),
    );
    await phone.saveCapture('beach', 'friends');
    serverClock.setTime(SEAL_TIME);
    await phone.setTime(SEAL_TIME - MINUTE_MS);
    return phone;
  }

  it('makes a moment private when the server refuses its deletion', async () => {
    const phone = await startSlowPhone();

    await phone.deleteMoment();

    expect(phone.getServerMoment()?.visibility).toBe('private');
  });

  it('names the clock when the server refuses a retake', async () => {
    const phone = await startSlowPhone();

    await phone.saveCapture('dunes', 'friends');

    expect(phone.getStatus()).toEqual({ kind: 'refused', reason: 'clock-incorrect' });
  });

  it('names the clock when the server refuses an edit', async () => {
    const phone = await startSlowPhone();

    await phone.updateDetails({ mood: 'calm' });

    expect(phone.getStatus()).toEqual({ kind: 'refused', reason: 'clock-incorrect' });
  });

  it('offers the refused retake once the seal arrives', async () => {
    const phone = await startSlowPhone();
    await phone.saveCapture('dunes', 'friends');

    phone.server.sealDueMoments();
    await flushPromises();

    expect(await phone.readRejectedMedia()).toEqual(['dunes|2048px']);
  });
});
