import { AppError, MINUTE_MS, SECOND_MS } from '@fernday/domain';

import { createMediaCache } from '@/lib/media/mediaCache';
import { flushPromises } from '@/testing/flushPromises';
import { neverSettle } from '@/testing/neverSettle';

import { openJournal } from './openJournal';
import { restartPhone, startOfflinePhoneWithCapture, startPhone } from './testing/testPhone';

it('sends the outbox of a journal that has no listeners', async () => {
  const phone = await startOfflinePhoneWithCapture();
  await phone.journal.close();
  await phone.setOnline(true);
  const mediaCache = createMediaCache(phone.services, 'ada');
  const journal = await openJournal(phone.services, { userId: 'ada', mediaCache });

  await journal.drainOutbox(MINUTE_MS);

  expect(phone.getServerMedia()).toBe('beach|2048px');
  expect(journal.store.getState().hasPendingSteps).toBe(false);
});

it('resolves at once while offline, with steps still pending', async () => {
  const phone = await startOfflinePhoneWithCapture();

  await phone.journal.drainOutbox(MINUTE_MS);

  expect(phone.getState().hasPendingSteps).toBe(true);
});

it('waits for a stalled upload until timeoutMs', async () => {
  const phone = await startPhone();
  jest.spyOn(phone.repositories.media, 'put').mockImplementation(neverSettle);
  await phone.saveCapture('beach');
  const onDrained = jest.fn();
  void phone.journal.drainOutbox(MINUTE_MS).then(onDrained);

  await phone.advanceTime(MINUTE_MS - SECOND_MS);
  expect(onDrained).not.toHaveBeenCalled();
  await phone.advanceTime(SECOND_MS);
  expect(onDrained).toHaveBeenCalled();
});

it('has no pending step when the only one has failed', async () => {
  const phone = await startPhone();
  jest
    .spyOn(phone.mediaProcessor, 'resizePhoto')
    .mockRejectedValue(new AppError('media-invalid', 'Not an image'));

  await phone.saveCapture('beach');

  expect(phone.getState().hasPendingSteps).toBe(false);
});

it('does not repeat a completed upload after a restart', async () => {
  const phone = await startPhone();
  jest.spyOn(phone.repositories.moments, 'writeMoment').mockImplementationOnce(neverSettle);
  await phone.saveCapture('beach');
  const put = jest.spyOn(phone.repositories.media, 'put');

  await restartPhone(phone);

  expect(phone.getServerMedia()).toBe('beach|2048px');
  expect(put).not.toHaveBeenCalled();
});

it('does not compress a video in the background where that fails', async () => {
  const phone = await startPhone();
  const compressVideo = jest.spyOn(phone.mediaProcessor, 'compressVideo');
  await phone.setActive(false);

  await phone.saveCapture('waves', 'private', { mediaType: 'video' });
  await flushPromises();

  expect(compressVideo).not.toHaveBeenCalled();
});
