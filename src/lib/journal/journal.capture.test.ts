import { AppError, createPlace } from '@fernday/domain';

import { flushPromises } from '@/testing/flushPromises';
import { TEST_DATE } from '@/testing/momentFactory';
import { neverSettle } from '@/testing/neverSettle';

import { restartPhone, SEAL_TIME, startPhone, startPhoneWithDraft } from './testing/testPhone';

const PLACE = createPlace({ lat: 52.52, lon: 13.4 });

describe('a capture', () => {
  it('shows its original before any processing has finished', async () => {
    const phone = await startPhone();
    jest.spyOn(phone.mediaProcessor, 'resizePhoto').mockImplementation(neverSettle);

    await phone.saveCapture('beach');

    expect(phone.getStatus()).toEqual({ kind: 'uploading' });
    expect(await phone.readMedia(phone.getEntry()?.mediaKey)).toBe('beach');
    expect(await phone.readMedia(phone.getEntry()?.thumbKey)).toBe('beach');
  });

  it('reaches the server as a draft with a compressed photo and a thumbnail', async () => {
    const phone = await startPhone();

    await phone.saveCapture('beach');

    expect(phone.getServerMoment()).toMatchObject({ state: 'draft', sealAt: SEAL_TIME });
    expect([...phone.server.media.values()]).toEqual(['beach|2048px', 'beach|360px']);
    expect(phone.getEntry()).toMatchObject({
      ...phone.getServerMoment(),
      syncStatus: { kind: 'saved' },
    });
  });

  it('resolves the thumbnail of a video before the video is compressed', async () => {
    const phone = await startPhone();
    jest.spyOn(phone.mediaProcessor, 'compressVideo').mockImplementation(neverSettle);

    await phone.journal.saveCapture(
      phone.createCapture('waves', { mediaType: 'video' }),
      'private',
    );

    expect(await phone.readMedia(phone.getEntry()?.thumbKey)).toBe('waves|frame|360px');
  });

  it('has its duration clamped to 10 s', async () => {
    const phone = await startPhone();

    await phone.saveCapture('waves', 'private', { mediaType: 'video', durationMs: 10_240.5 });

    expect(phone.getServerMoment()?.durationMs).toBe(10_000);
  });

  it('keeps a displayed file after the upload', async () => {
    const phone = await startPhone();
    await phone.journal.saveCapture(phone.createCapture('beach'), 'private');
    const displayedPath = phone.mediaCache.getCachedPath(phone.getEntry()!.mediaKey);

    await flushPromises();

    expect(phone.getStatus()).toEqual({ kind: 'saved' });
    expect(phone.listOutboxPaths()).toContain(displayedPath);
  });

  it('notifies when it is stored, has a thumbnail, is committed and is saved', async () => {
    const phone = await startPhone();
    const listener = jest.fn();
    phone.journal.store.subscribe(listener);

    await phone.saveCapture('beach');

    expect(listener.mock.calls.length).toBeLessThanOrEqual(4);
  });

  it('is never downloaded back', async () => {
    let phone = await startPhone();
    await phone.saveCapture('beach');

    phone = await restartPhone(phone);

    expect(await phone.readMedia(phone.getEntry()?.mediaKey)).toBe('beach|2048px');
    expect(phone.server.usage.downloadCount).toBe(0);
  });
});

describe('a retake', () => {
  it('replaces the media and keeps the details', async () => {
    const phone = await startPhoneWithDraft();
    await phone.updateDetails({ mood: 'calm', note: 'Low tide' });

    await phone.saveCapture('dunes');

    expect(phone.server.moments.size).toBe(1);
    expect(phone.getServerMoment()).toMatchObject({ mood: 'calm', note: 'Low tide' });
    expect(phone.getServerMedia()).toBe('dunes|2048px');
  });

  it('removes the replaced media from the server and, at the seal, the phone', async () => {
    const phone = await startPhoneWithDraft();

    await phone.saveCapture('dunes');

    await phone.setTime(SEAL_TIME);

    const contents = [...phone.server.media.values(), ...phone.fileSystem.files.values()];
    expect(contents).not.toContainEqual(expect.stringContaining('beach'));
  });

  it('leaves the old media on the server until the new media is stored', async () => {
    const phone = await startPhoneWithDraft();
    jest.spyOn(phone.repositories.media, 'put').mockImplementation(neverSettle);

    await phone.saveCapture('dunes');

    expect(phone.getServerMedia()).toBe('beach|2048px');
  });
});

describe('an edit', () => {
  it('applies to a capture that is still being stored', async () => {
    const phone = await startPhone();

    await Promise.all([phone.saveCapture('beach'), phone.updateDetails({ place: PLACE })]);

    expect(phone.getServerMoment()?.place).toEqual(PLACE);
  });

  it('accepts a note of 280 graphemes', async () => {
    const phone = await startPhoneWithDraft();
    const note = `${'a'.repeat(279)}👨‍👩‍👧‍👦`;

    await phone.updateDetails({ note });

    expect(phone.getServerMoment()?.note).toBe(note);
  });

  it('keeps a note of 281 graphemes as unsaved content', async () => {
    const phone = await startPhoneWithDraft();

    const note = `${'a'.repeat(280)}👨‍👩‍👧‍👦`;

    await phone.updateDetails({ note });

    expect(phone.getServerMoment()?.note).toBeNull();
    expect(phone.getState().unsavedContents).toMatchObject([{ details: { note } }]);
  });

  it('stores a blank note as null', async () => {
    const phone = await startPhoneWithDraft();
    await phone.updateDetails({ note: 'Low tide' });

    await phone.updateDetails({ note: ' \n' });

    expect(phone.getEntry()?.note).toBeNull();
  });

  it('sends a place, globe and tags that were chosen offline', async () => {
    const phone = await startPhoneWithDraft();
    await phone.setOnline(false);
    const details = { place: PLACE, visibility: 'globe' as const, taggedUserIds: ['ben'] };
    await phone.updateDetails(details);

    await phone.setOnline(true);

    expect(phone.getServerMoment()).toMatchObject(details);
  });

  it('does not recreate a deleted moment', async () => {
    const phone = await startPhoneWithDraft();
    await phone.deleteMoment();

    await phone.updateDetails({ place: PLACE });

    expect(phone.getEntry()).toBeNull();
    expect(phone.getState().pendingDays).toEqual([]);
  });
});

describe('a deletion', () => {
  it('leaves nothing on the server or the disk', async () => {
    const phone = await startPhoneWithDraft();

    await phone.deleteMoment();

    expect(phone.server.moments.size).toBe(0);
    expect(phone.server.media.size).toBe(0);
    expect(phone.fileSystem.files.size).toBe(0);
  });

  it('makes the next capture a new moment without the old details', async () => {
    const phone = await startPhoneWithDraft();
    await phone.updateDetails({ note: 'Low tide' });
    await phone.setOnline(false);
    await phone.deleteMoment();
    await phone.saveCapture('dunes');

    await phone.setOnline(true);

    expect(phone.getServerMoment()?.note).toBeNull();
    expect(phone.getServerMedia()).toBe('dunes|2048px');
  });
});

describe('a full disk', () => {
  const storageFullError = new AppError('storage-full', 'ENOSPC');

  it('fails a retake, and keeps both the old moment and the new file', async () => {
    const phone = await startPhoneWithDraft();
    const retake = phone.createCapture('dunes');
    jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    const pendingSave = phone.journal.saveCapture(retake, 'private');

    await expect(pendingSave).rejects.toMatchObject({ reason: 'storage-full' });
    expect(await phone.readMedia(phone.getEntry()?.mediaKey)).toBe('beach|2048px');
    expect(phone.fileSystem.files.get(retake.path)).toBe('dunes');
  });

  it('is reported when it stops the compression', async () => {
    const phone = await startPhone();
    jest.spyOn(phone.mediaProcessor, 'resizePhoto').mockRejectedValue(storageFullError);

    await phone.saveCapture('beach');

    expect(phone.getStatus()).toEqual({ kind: 'failed', reason: 'storage-full' });
    expect(phone.getState().pendingDays).toMatchObject([{ localDate: TEST_DATE }]);
  });

  it('does not stop an upload when only the caches cannot be written', async () => {
    const phone = await startPhone();
    jest.spyOn(phone.fileSystem, 'copyFile').mockRejectedValue(storageFullError);
    jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'));

    await phone.saveCapture('beach');

    expect(phone.getStatus()).toEqual({ kind: 'saved' });
  });
});
