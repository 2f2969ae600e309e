import { AppError, DAY_MS, MINUTE_MS, SECOND_MS } from '@fernday/domain';

import { clearAccountStorage } from '@/lib/storage/accountStorage';
import { flushPromises } from '@/testing/flushPromises';
import { TEST_DATE } from '@/testing/momentFactory';
import { neverSettle } from '@/testing/neverSettle';

import {
  dropNextResponse,
  restartPhone,
  SEAL_TIME,
  startPhone,
  startPhoneWithDraft,
} from './testing/testPhone';

const unreachableError = new AppError('unreachable', 'The connection was reset');

async function startPhoneWithFailedUpload(error: AppError) {
  const phone = await startPhone();
  jest.spyOn(phone.repositories.media, 'put').mockRejectedValueOnce(error);
  await phone.saveCapture('beach');
  return phone;
}

describe('a transient failure', () => {
  it('leaves the moment waiting', async () => {
    const phone = await startPhoneWithFailedUpload(unreachableError);

    expect(phone.getStatus()).toEqual({ kind: 'waiting', reason: 'unreachable' });
    expect(phone.getServerMoment()).toBeNull();
  });

  it('is retried after a second', async () => {
    const phone = await startPhoneWithFailedUpload(unreachableError);

    await phone.advanceTime(SECOND_MS);

    expect(phone.getStatus()).toEqual({ kind: 'saved' });
  });

  it('is retried at once on reconnect', async () => {
    const phone = await startPhoneWithFailedUpload(unreachableError);
    await phone.setOnline(false);

    await phone.setOnline(true);

    expect(phone.getStatus()).toEqual({ kind: 'saved' });
  });

  it('is retried at once on foreground', async () => {
    const phone = await startPhoneWithFailedUpload(unreachableError);

    await phone.setActive(true);

    expect(phone.getStatus()).toEqual({ kind: 'saved' });
  });

  it('does not repeat a commit whose response was lost', async () => {
    const phone = await startPhone();
    dropNextResponse(phone);
    await phone.saveCapture('beach');
    await phone.setTime(SEAL_TIME);

    await phone.setOnline(true);

    expect(phone.getStatus()).toEqual({ kind: 'saved' });
    expect(phone.server.usage.documentWriteCount).toBe(1);
    expect(phone.getState().unsavedContents).toEqual([]);
  });

  it('recognizes a commit whose response was lost even after the upload deadline', async () => {
    const phone = await startPhone();
    dropNextResponse(phone);
    await phone.saveCapture('beach');
    await phone.advanceTime(7 * DAY_MS);

    await phone.setOnline(true);

    expect(phone.getStatus()).toEqual({ kind: 'saved' });
  });
});

describe('an upload that fails halfway, followed by an offline restart', () => {
  /** The thumbnail reaches the server, and the photo does not. */
  async function restartAfterPartialUpload() {
    const phone = await startPhoneWithFailedUpload(unreachableError);
    await phone.setOnline(false);
    return restartPhone(phone);
  }

  it('stays pending', async () => {
    const phone = await restartAfterPartialUpload();

    expect(phone.getStatus()).toEqual({ kind: 'waiting', reason: 'offline' });
  });

  it('ends on reconnect in one moment with the same bytes and no orphan file', async () => {
    const phone = await restartAfterPartialUpload();

    await phone.setOnline(true);
    await phone.journal.close();

    expect(phone.server.moments.size).toBe(1);
    expect([...phone.server.media.values()].sort()).toEqual(['beach|2048px', 'beach|360px']);
    expect(phone.listOutboxPaths()).toEqual([]);
  });
});

describe('a refusal', () => {
  const tooLargeError = new AppError('media-too-large', 'The thumbnail is too large');

  it('keeps the capture and its reason while later days upload', async () => {
    const phone = await startPhoneWithFailedUpload(tooLargeError);
    await phone.advanceTime(DAY_MS);

    await phone.saveCapture('dunes');

    expect(phone.getStatus(TEST_DATE)).toEqual({ kind: 'failed', reason: 'media-too-large' });
    expect(phone.getStatus('2027-03-06')).toEqual({ kind: 'saved' });
  });

  it('by the rules is not reported as clock-incorrect when the clock is correct', async () => {
    const phone = await startPhoneWithDraft();
    jest
      .spyOn(phone.repositories.moments, 'writeMoment')
      .mockRejectedValue(new AppError('permission-denied', 'The rules deny the update'));

    await phone.updateDetails({ mood: 'calm' });

    expect(phone.getStatus()).toEqual({ kind: 'failed', reason: 'permission-denied' });
  });

  it('is retried by retrySync', async () => {
    const phone = await startPhoneWithFailedUpload(tooLargeError);

    await phone.retrySync();

    expect(phone.getStatus()).toEqual({ kind: 'saved' });
  });

  it('shows as local-only when the server finds the upload too late', async () => {
    const phone = await startPhoneWithFailedUpload(new AppError('moment-too-late', 'Too late'));

    expect(phone.getStatus()).toEqual({ kind: 'local-only' });
  });

  it('returns to the copy on the server when the user discards a retake', async () => {
    const phone = await startPhoneWithDraft();
    jest.spyOn(phone.repositories.media, 'put').mockRejectedValueOnce(tooLargeError);
    await phone.saveCapture('dunes');

    await phone.discardChanges();

    expect(await phone.readMedia(phone.getEntry()?.mediaKey)).toBe('beach|2048px');
    expect([...phone.server.media.values()]).toEqual(['beach|2048px', 'beach|360px']);
  });
});

describe('damaged local data', () => {
  const QUEUE_KEY = `accounts/ada/outbox/queue/${TEST_DATE}`;

  async function closePhoneWithTwoPendingDays() {
    const phone = await startPhone();
    await phone.setOnline(false);
    await phone.saveCapture('beach');
    await phone.advanceTime(DAY_MS);
    await phone.saveCapture('dunes');
    await phone.journal.close();
    await phone.setOnline(true);
    return phone;
  }

  it('offers the capture of a corrupt record and uploads the other day', async () => {
    const { services, storage } = await closePhoneWithTwoPendingDays();
    storage.items.set(QUEUE_KEY, '{"formatVersion":1,"val');

    const phone = await startPhone(services);

    expect(await phone.readUnsavedMedia()).toEqual(['beach|2048px']);
    expect(phone.getStatus('2027-03-06')).toEqual({ kind: 'saved' });
  });

  it('keeps the capture of a corrupt record until the disk has space to recover it', async () => {
    const { services, storage } = await closePhoneWithTwoPendingDays();
    storage.items.set(QUEUE_KEY, 'null');
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    const phone = await restartPhone(await startPhone(services));

    expect(await phone.readUnsavedMedia()).toEqual(['beach|2048px']);
  });

  it('reports a missing file and uploads the other day', async () => {
    const { services, fileSystem, listOutboxPaths } = await closePhoneWithTwoPendingDays();
    const lostPaths = listOutboxPaths().filter(path => path.includes(TEST_DATE));
    lostPaths.forEach(path => fileSystem.files.delete(path));

    const phone = await startPhone(services);

    expect(phone.getStatus(TEST_DATE)).toEqual({ kind: 'failed', reason: 'media-missing' });
    expect(phone.getStatus('2027-03-06')).toEqual({ kind: 'saved' });
  });

  it('keeps the original of a video that the encoder cannot read', async () => {
    const phone = await startPhone();
    jest.spyOn(phone.mediaProcessor, 'compressVideo').mockRejectedValue(new Error('No track'));

    await phone.saveCapture('waves', 'private', { mediaType: 'video' });

    expect(phone.getStatus()).toEqual({ kind: 'failed', reason: 'media-invalid' });
    expect(await phone.readMedia(phone.getEntry()?.mediaKey)).toBe('waves');
  });
});

describe('signing out with an upload pending', () => {
  async function signOutWithPendingUpload() {
    const { journal, services } = await startPhoneWithFailedUpload(unreachableError);
    await journal.close();
    await clearAccountStorage(services, 'ada', 'cache');
    return services;
  }

  it('shows and sends nothing of it to the next account', async () => {
    const phone = await startPhone(await signOutWithPendingUpload(), 'ben');
    await phone.advanceTime(10 * MINUTE_MS);

    expect(phone.getState().summary.entryCount).toBe(0);
    expect(phone.notifications.scheduled.size).toBe(0);
    expect(phone.server.moments.size).toBe(0);
  });

  it('resumes when the account returns', async () => {
    const phone = await startPhone(await signOutWithPendingUpload(), 'ada');

    expect(phone.getServerMedia()).toBe('beach|2048px');
  });

  it('does not wait for the upload', async () => {
    const phone = await startPhone();
    const put = jest.spyOn(phone.repositories.media, 'put').mockImplementation(neverSettle);
    await phone.saveCapture('beach');

    await phone.journal.close();

    expect(put.mock.calls.map(([, , signal]) => signal?.aborted)).toEqual([true, true]);
  });

  it('writes nothing when a compression ends after closing', async () => {
    const phone = await startPhone();
    let finishResize = (_path: string) => {};
    jest
      .spyOn(phone.mediaProcessor, 'resizePhoto')
      .mockReturnValue(new Promise(resolve => (finishResize = resolve)));
    await phone.saveCapture('beach');
    await phone.journal.close();
    await clearAccountStorage(phone, 'ada', 'outbox');

    finishResize(phone.fileSystem.createTemporaryFile('thumbnail'));
    await flushPromises();

    expect(phone.listOutboxPaths()).toEqual([]);
    expect([...phone.storage.items.keys()].filter(key => key.includes('outbox'))).toEqual([]);
  });
});
