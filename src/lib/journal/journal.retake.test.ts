import { AppError, createPlace, MINUTE_MS } from '@fernday/domain';

import { flushPromises } from '@/testing/flushPromises';
import { TEST_DATE } from '@/testing/momentFactory';
import { neverSettle } from '@/testing/neverSettle';

import {
  restartPhone,
  SEAL_TIME,
  startOfflinePhoneWithCapture,
  startPhone,
  startPhoneWithDraft,
  startSecondPhone,
  type TestPhone,
} from './testing/testPhone';

const BERLIN = createPlace({ lat: 52.52, lon: 13.4 });
const HAMBURG = createPlace({ lat: 53.55, lon: 9.99 });

async function retakePhoto(phone: TestPhone, content = 'sunset') {
  await phone.advanceTime(MINUTE_MS);
  await phone.saveCapture(content);
  return phone;
}

async function chooseEarlierCapture(phone: TestPhone) {
  await phone.journal.chooseAlternative(TEST_DATE, phone.getState().unsavedContents[0]!.id);
  await flushPromises();
}

it('sends the new capture without waiting for a choice', async () => {
  const phone = await retakePhoto(await startPhoneWithDraft());

  expect(phone.getServerMedia()).toContain('sunset');
  expect(phone.getStatus()).toEqual({ kind: 'saved' });
});

it('restores a saved capture that is chosen offline after a restart', async () => {
  const phone = await startPhoneWithDraft();
  await phone.setOnline(false);
  const restartedPhone = await restartPhone(await retakePhoto(phone));

  await chooseEarlierCapture(restartedPhone);
  await restartedPhone.setOnline(true);

  expect(phone.getServerMedia()).toContain('beach');
});

it('restores a capture that was never uploaded', async () => {
  const phone = await retakePhoto(await startOfflinePhoneWithCapture());
  await phone.setOnline(true);

  await chooseEarlierCapture(phone);

  expect(phone.getServerMedia()).toContain('beach');
});

it('restores the place of the earlier capture', async () => {
  const phone = await startPhoneWithDraft();
  await phone.updateDetails({ place: BERLIN });
  await retakePhoto(phone);
  await phone.updateDetails({ place: HAMBURG });

  await chooseEarlierCapture(phone);

  expect(phone.getServerMoment()?.place).toEqual(BERLIN);
});

it('downloads an earlier capture that is not on the phone before replacing it', async () => {
  const phone = await startSecondPhone(await startPhoneWithDraft());
  await phone.setOnline(false);
  await retakePhoto(phone);

  await phone.setOnline(true);

  expect(phone.getServerMedia()).toContain('sunset');
  expect(await phone.readUnsavedMedia()).toEqual([expect.stringContaining('beach')]);
});

describe('while the download of the earlier capture stalls', () => {
  async function retakeWithStalledDownload() {
    const phone = await startSecondPhone(await startPhoneWithDraft('friends'));
    jest.spyOn(phone.fileTransfer, 'downloadFile').mockImplementation(neverSettle);
    await phone.advanceTime(MINUTE_MS);
    await phone.saveCapture('sunset', 'friends');
    return phone;
  }

  it('commits the retake ten minutes before midnight', async () => {
    const phone = await retakeWithStalledDownload();

    await phone.setTime(SEAL_TIME - 10 * MINUTE_MS);

    expect(phone.getServerMedia()).toContain('sunset');
  });

  it('sends a narrowing', async () => {
    const phone = await retakeWithStalledDownload();

    await phone.updateDetails({ visibility: 'private' });

    expect(phone.getServerMoment()?.visibility).toBe('private');
  });
});

it('records on the server that the place of an unsent capture was removed', async () => {
  const phone = await startOfflinePhoneWithCapture();
  await phone.updateDetails({ place: BERLIN });
  await phone.updateDetails({ place: null });

  await phone.setOnline(true);

  expect(phone.getServerMoment()).toMatchObject({ place: null, wasPlaceRemoved: true });
});

it('offers only the previous capture after two retakes', async () => {
  const phone = await retakePhoto(await startPhoneWithDraft());

  await retakePhoto(phone, 'stars');

  expect(await phone.readUnsavedMedia()).toEqual([expect.stringContaining('sunset')]);
});

it('does not offer a capture whose file is unusable', async () => {
  const phone = await startPhone();
  await phone.saveCapture('');

  await retakePhoto(phone);

  expect(phone.getState().unsavedContents).toEqual([]);
});

it('stores the retake when the earlier capture cannot be copied', async () => {
  const phone = await startPhoneWithDraft();
  jest.spyOn(phone.fileSystem, 'copyFile').mockRejectedValueOnce(new AppError('storage-full', ''));

  await retakePhoto(phone);

  expect(phone.getServerMedia()).toContain('sunset');
});

it.each([
  ['at the seal', (phone: TestPhone) => phone.setTime(SEAL_TIME)],
  ['with the moment', (phone: TestPhone) => phone.deleteMoment()],
])('removes the earlier capture and its files %s, also offline', async (_name, endChoice) => {
  const phone = await retakePhoto(await startOfflinePhoneWithCapture());

  await endChoice(phone);

  const fileContents = phone.listOutboxPaths().map(path => phone.fileSystem.files.get(path));
  expect(fileContents).not.toContainEqual(expect.stringContaining('beach'));
  expect(phone.getState().unsavedContents).toEqual([]);
});

it('keeps the earlier capture when midnight passes while it is being chosen', async () => {
  const phone = await startPhone();
  await phone.setOnline(false);
  await phone.saveCapture('beach');
  await retakePhoto(phone);
  const { copyFile } = phone.fileSystem;
  jest.spyOn(phone.fileSystem, 'copyFile').mockImplementationOnce(async (...paths) => {
    await phone.setTime(SEAL_TIME);
    return copyFile(...paths);
  });

  await phone.journal.chooseAlternative(TEST_DATE, phone.getState().unsavedContents[0]!.id);
  await phone.setOnline(true);

  expect(phone.getServerMedia()).toBe('beach|2048px');
});
