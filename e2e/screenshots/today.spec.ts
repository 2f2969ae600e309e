import { addLocalDays, getInstant } from '@fernday/domain';

import {
  createAccount,
  createFriendship,
  createMoment,
  dismissSheet,
  expect,
  getToday,
  holdShutter,
  type Phone,
  readAccount,
  saveScreenshots,
  tapShutter,
  test,
  waitUntilQueued,
  waitUntilSaved,
} from '../support';
import { saveImmediateScreenshots } from '../support/screenshots';
import { FORM_VARIANTS, pressButton, SIZE_VARIANTS } from './steps';

const NOTE = 'First walk by the river with Miso. She found every single puddle.';
const PLACE = { lat: 52.52, lon: 13.4, label: '52.52° N, 13.40° E' };

async function saveSheetScreenshots(phone: Phone, name: string) {
  await phone.page.getByRole('dialog').waitFor();
  await saveScreenshots(phone, name);
  await dismissSheet(phone);
}

test('camera', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await readAccount(backend, 'sam') });
  await phone.page.getByText('A year ago').waitFor();
  await saveScreenshots(phone, 'today-camera', SIZE_VARIANTS);

  await pressButton(phone, /\d memories/);
  await saveScreenshots(phone, 'today-memories', SIZE_VARIANTS);
});

test('first day', async ({ backend, openPhone }) => {
  const phone = await openPhone({
    account: await createAccount(backend),
    permissions: { location: 'undetermined', microphone: 'denied', notifications: 'undetermined' },
  });
  await saveScreenshots(phone, 'today-microphone-denied', { variants: ['small'] });
  await tapShutter(phone);
  await waitUntilSaved(phone);
  await saveScreenshots(phone, 'today-first-moment');

  await pressButton(phone, 'Get a daily reminder');
  await saveSheetScreenshots(phone, 'today-reminder-offer');
  await pressButton(phone, 'Don’t suggest this again');
  await pressButton(phone, 'Remember where you were');
  await saveSheetScreenshots(phone, 'today-place-offer');
});

test('recording', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await createAccount(backend) });
  await holdShutter(phone);
  await phone.page.getByText('0:02').waitFor();
  await saveImmediateScreenshots(phone, 'today-recording');

  await phone.page.mouse.up();
  await waitUntilSaved(phone);
  await saveScreenshots(phone, 'today-video');
});

test('camera permission', async ({ backend, openPhone }) => {
  const phone = await openPhone({
    account: await createAccount(backend),
    permissions: { camera: 'undetermined' },
  });
  await saveScreenshots(phone, 'today-camera-undetermined', SIZE_VARIANTS);

  await phone.setPermission('camera', 'denied');
  await saveScreenshots(phone, 'today-camera-denied');
});

test('draft and its sheets', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  const friend = await createAccount(backend, { displayName: 'Jonas', avatarValue: 'fox' });
  await createFriendship(backend, account, friend);
  await createMoment(backend, account, {
    note: NOTE,
    mood: 'happy',
    place: PLACE,
    visibility: 'friends',
    taggedUserIds: [friend.id],
  });
  const phone = await openPhone({ account });
  const { page } = phone;
  await waitUntilSaved(phone);
  await saveScreenshots(phone, 'today-draft', SIZE_VARIANTS);

  await pressButton(phone, 'Don’t suggest this again');
  await pressButton(phone, 'See how to add the widget');
  await saveSheetScreenshots(phone, 'today-widget-offer');
  await pressButton(phone, 'editable until midnight');
  await saveSheetScreenshots(phone, 'today-sealing-sheet');
  await pressButton(phone, PLACE.label);
  await saveSheetScreenshots(phone, 'today-place-sheet');
  await page.getByRole('radio', { name: 'Only me' }).click();
  await saveSheetScreenshots(phone, 'today-clear-tags-sheet');

  await pressButton(phone, 'Retake');
  await saveScreenshots(phone, 'today-retake');
  await tapShutter(phone);
  await page.getByRole('heading', { name: 'Keep which one?' }).waitFor();
  await saveScreenshots(phone, 'today-retake-choice');
  await pressButton(phone, 'Keep the new one');
  await waitUntilSaved(phone);

  for (const accent of ['rose', 'purple'] as const) {
    await phone.setAccent(accent);
    await saveScreenshots(phone, `today-draft-${accent}`);
  }
});

test('note', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  await createMoment(backend, account);
  const phone = await openPhone({ account });
  const { page } = phone;
  const longNote = `${NOTE} `.repeat(5);
  await pressButton(phone, 'Add a note');
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.getByRole('textbox').fill(longNote);
  await saveScreenshots(phone, 'note-sheet-too-long', { variants: ['keyboard'] });

  await page.getByRole('textbox').fill(longNote.slice(0, 280));
  await saveScreenshots(phone, 'note-sheet-full', FORM_VARIANTS);
  await pressButton(phone, 'Done');
  await waitUntilSaved(phone);
  await saveScreenshots(phone, 'today-long-note');

  await pressButton(phone, 'Edit note');
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.getByRole('textbox').fill(longNote);
  await phone.setTime(getInstant(addLocalDays(getToday(account), 1), '00:01', account.timeZone));
  await saveScreenshots(phone, 'note-sheet-sealed');

  await pressButton(phone, 'Done');
  await saveScreenshots(phone, 'today-unsaved-note');
  await pressButton(phone, 'Review');
  await saveSheetScreenshots(phone, 'today-unsaved-note-sheet');
});

test('sync states', async ({ backend, consoleProblems, openPhone }) => {
  consoleProblems.allowMessage(/is in the future in every time zone/);
  const account = await createAccount(backend);
  const phone = await openPhone({ account, permissions: { location: 'denied' } });
  await phone.updateSettings({ isStorageFull: true });
  await tapShutter(phone);
  await saveScreenshots(phone, 'today-storage-full');

  await phone.updateSettings({ isStorageFull: false, isAirplaneModeEnabled: true });
  await phone.setTime(getInstant(addLocalDays(getToday(account), 5), '12:00', account.timeZone));
  await phone.restart();
  await tapShutter(phone);
  await waitUntilQueued(phone);
  await saveScreenshots(phone, 'today-offline', { variants: ['small'] });
  await pressButton(phone, 'Add place');
  await saveSheetScreenshots(phone, 'today-location-denied');

  await phone.setAirplaneMode(false);
  await phone.page.getByText('Check this phone’s date').waitFor();
  await saveScreenshots(phone, 'today-clock-incorrect');
});

test('a capture that cannot be stored', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await createAccount(backend) });
  await phone.page.evaluate(() => {
    const { settings } = window.phone.device;
    // The camera advances `sceneIndex` when it has written its photo.
    const unsubscribe = settings.subscribe(() => {
      unsubscribe();
      settings.setState({ isStorageFull: true });
    });
  });
  await tapShutter(phone);
  await phone.page.getByRole('dialog').waitFor();
  await saveScreenshots(phone, 'today-failed-capture-sheet');
});

test('sealed after travel', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  await createMoment(backend, account, { state: 'sealed', note: NOTE });
  const phone = await openPhone({ account });
  await waitUntilSaved(phone);
  await saveScreenshots(phone, 'today-sealed');
});
