import { getMomentId, getMomentLink } from '@fernday/domain';

import { createAccount, createMoment, expect, type Phone, saveScreenshots, test } from '../support';
import { NOTIFICATIONS_DENIED, pressButton, SIZE_VARIANTS } from './steps';

function answerPrompt({ page }: Phone, name: 'Cancel' | 'Match face'): Promise<void> {
  return page.locator('.system-dialog').getByRole('button', { name }).click();
}

test('lock', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  const { localDate } = await createMoment(backend, account);
  const phone = await openPhone({ account, hasPasscode: true, permissions: NOTIFICATIONS_DENIED });
  const { page } = phone;
  await pressButton(phone, 'Settings');
  await page.getByRole('switch', { name: 'Lock Fernday' }).click();
  await answerPrompt(phone, 'Match face');
  await page
    .getByRole('switch', { name: 'Photos in the widget' })
    .evaluate(row => row.scrollIntoView({ block: 'center' }));
  await saveScreenshots(phone, 'lock-settings');
  await pressButton(phone, 'Locks, At once');
  await saveScreenshots(phone, 'lock-timeout');

  await phone.showHomeScreen();
  await expect(page.getByRole('link', { name: 'Fernday is locked' })).toHaveCount(2);
  await saveScreenshots(phone, 'lock-widget');

  await phone.openUrl(getMomentLink(getMomentId(account.id, localDate)));
  await answerPrompt(phone, 'Cancel');
  await saveScreenshots(phone, 'lock-locked', SIZE_VARIANTS);
  await pressButton(phone, 'Unlock');
  await answerPrompt(phone, 'Match face');
  await expect(page.getByRole('button', { name: 'Show the whole' })).toBeVisible();

  await phone.setAirplaneMode(true);
  await phone.restart();
  await answerPrompt(phone, 'Match face');
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  await phone.setAirplaneMode(false);

  await phone.showHomeScreen();
  await phone.updateSettings({ hasPasscode: false });
  await phone.openApp();
  await saveScreenshots(phone, 'lock-no-passcode');
  await pressButton(phone, 'Sign in again');
  await expect(page.getByRole('textbox')).toBeVisible();
});
