import { addLocalDays, DAY_MS, getInstant, getMomentLink } from '@fernday/domain';

import type { SeedBackend } from '../../dev/seed/seedBackend';
import {
  type Account,
  captureOffline,
  createAccount,
  createMoment,
  expect,
  getToday,
  getTodayMoment,
  type Phone,
  pressBack,
  readMoments,
  retakePhoto,
  saveScreenshots,
  sealToday,
  tapShutter,
  test,
  waitUntilQueued,
  waitUntilSaved,
} from '../support';
import { createFriendPair } from '../support/friendPair';
import { NOTIFICATIONS_DENIED, pressButton, SIZE_VARIANTS } from './steps';

const NOTE = 'She finally let me brush her.';

async function replaceNote(phone: Phone, text: string) {
  await pressButton(phone, /^(Add a|Edit) note/);
  await expect(phone.page.getByRole('textbox')).toBeFocused();
  await phone.page.getByRole('textbox').fill(text);
  await pressButton(phone, 'Done');
}

async function selectMood(phone: Phone, name: string) {
  await phone.page.getByRole('radio', { name }).click();
}

/** Ends the day on the server and on `phone`. */
async function advanceToNextDay(backend: SeedBackend, account: Account, phone: Phone) {
  await sealToday(backend, account);
  await phone.setTime(getInstant(addLocalDays(getToday(account), 1), '07:30', account.timeZone));
}

test('an edit that reaches the server after sealing', async ({ backend, openPhone }) => {
  test.slow();
  const { ada, ben } = await createFriendPair(backend);
  const moment = await createMoment(backend, ada, {
    note: NOTE,
    visibility: 'friends',
    taggedUserIds: [ben.id],
    mediaIndex: 3,
  });
  const phone = await openPhone({ account: ada, permissions: NOTIFICATIONS_DENIED });
  const { page } = phone;
  await page.getByText('Ben').waitFor();
  await phone.waitForNetworkIdle();
  await phone.setAirplaneMode(true);
  await retakePhoto(phone);
  await selectMood(phone, 'Calm');
  await replaceNote(phone, 'Out of signal all evening.');
  await saveScreenshots(phone, 'notice-edit-waiting', SIZE_VARIANTS);

  await advanceToNextDay(backend, ada, phone);
  await page.getByText('Too late to change').waitFor();
  await saveScreenshots(phone, 'notice-edit-overdue');

  await phone.setAirplaneMode(false);
  await page.getByText('is now private').waitFor();
  expect(await readMoments(backend, ada)).toMatchObject([{ note: NOTE, visibility: 'private' }]);
  await saveScreenshots(phone, 'notice-turned-private', SIZE_VARIANTS);

  await pressButton(phone, 'Dismiss notice');
  await phone.openUrl(getMomentLink(moment.id));
  await saveScreenshots(phone, 'notice-detail-unsaved');
  await page.getByRole('button', { name: 'Discard' }).evaluate(button => button.scrollIntoView());
  await saveScreenshots(phone, 'notice-detail-unsaved-scrolled');

  await pressButton(phone, 'Visible to');
  await saveScreenshots(phone, 'notice-detail-visibility-sheet');
  await page.getByRole('radio', { name: 'Friends' }).click();
  await saveScreenshots(phone, 'notice-sharing-warning');
});

test('a deletion that reaches the server after sealing', async ({ backend, openPhone }) => {
  test.slow();
  const { ada, ben } = await createFriendPair(backend);
  const moment = await createMoment(backend, ada, { note: NOTE, visibility: 'friends' });
  const phone = await openPhone({ account: ada, permissions: NOTIFICATIONS_DENIED });
  const friendPhone = await openPhone({ account: ben });
  await friendPhone.openUrl(getMomentLink(moment.id));
  await waitUntilSaved(phone);
  await phone.setAirplaneMode(true);
  await phone.page.getByRole('radio', { name: 'Only me' }).click();
  await saveScreenshots(phone, 'notice-still-shared');

  await getTodayMoment(phone).click();
  await pressButton(phone, /^More$/);
  await pressButton(phone, 'Delete moment');
  await pressButton(phone, /^Delete$/);
  await phone.page.getByText('isn’t deleted yet').waitFor();
  await expect(friendPhone.page.getByText(NOTE)).toBeVisible();
  await saveScreenshots(phone, 'notice-deletion-waiting');

  await advanceToNextDay(backend, ada, phone);
  await saveScreenshots(phone, 'notice-deletion-overdue');

  await phone.setAirplaneMode(false);
  await phone.page.getByText('is now private').waitFor();
  await expect(friendPhone.page.getByText('no longer available')).toBeVisible();
  await saveScreenshots(phone, 'notice-deletion-too-late');
});

test('captures on two phones', async ({ backend, openPhone }) => {
  test.slow();
  const account = await createAccount(backend);
  const firstPhone = await openPhone({ account });
  const secondPhone = await openPhone({ account, sceneIndex: 1 });
  await secondPhone.setAirplaneMode(true);
  await tapShutter(firstPhone);
  await selectMood(firstPhone, 'Loved');
  await replaceNote(firstPhone, NOTE);
  await firstPhone.page.getByRole('radio', { name: 'Friends' }).click();
  await expect.poll(() => readMoments(backend, account)).toMatchObject([{ visibility: 'friends' }]);
  const [firstMoment] = await readMoments(backend, account);

  await captureOffline(secondPhone);
  await secondPhone.setAirplaneMode(false);
  await secondPhone.page.getByRole('heading', { name: 'Keep which one?' }).waitFor();
  await saveScreenshots(secondPhone, 'choice-new', SIZE_VARIANTS);

  await pressBack(secondPhone);
  await saveScreenshots(secondPhone, 'notice-choice');

  await pressButton(secondPhone, 'Choose');
  await secondPhone.page.getByRole('radio', { name: 'Earlier' }).click();
  await saveScreenshots(secondPhone, 'choice-earlier');
  await pressButton(secondPhone, 'Keep the earlier one');
  await expect
    .poll(() => readMoments(backend, account))
    .toMatchObject([
      { capturedAt: firstMoment?.capturedAt, mood: 'loved', note: NOTE, visibility: 'friends' },
    ]);
});

test('several days offline', async ({ backend, openPhone }) => {
  const phone = await openPhone({
    account: await createAccount(backend),
    permissions: NOTIFICATIONS_DENIED,
  });
  await captureOffline(phone);
  for (const dayCount of [1, 2, 3]) {
    await phone.updateSettings({ clockOffsetMs: dayCount * DAY_MS });
    await tapShutter(phone);
    await waitUntilQueued(phone);
  }
  await saveScreenshots(phone, 'notice-earlier-days', SIZE_VARIANTS);

  await pressButton(phone, '1 more notice');
  await saveScreenshots(phone, 'notice-earlier-days-expanded');
});

test('a capture with a future date', async ({ backend, openPhone }) => {
  const phone = await openPhone({
    account: await createAccount(backend),
    permissions: NOTIFICATIONS_DENIED,
  });
  await phone.updateSettings({ clockOffsetMs: 3 * DAY_MS });
  await captureOffline(phone);
  await phone.showHomeScreen();
  await phone.updateSettings({ clockOffsetMs: 0, isAirplaneModeEnabled: false });
  await phone.openApp();
  await phone.page.getByText('A photo dated').waitFor();
  await saveScreenshots(phone, 'notice-future-date');

  await pressButton(phone, 'Review');
  await saveScreenshots(phone, 'notice-future-date-sheet');
});
