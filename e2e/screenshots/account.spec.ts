import { createUniqueHandle, getTestEmail } from '../../dev/seed/accounts';
import {
  createAccount,
  expect,
  type Phone,
  pressBack,
  readSignInCode,
  saveScreenshots,
  test,
} from '../support';
import { pressButton, SIZE_VARIANTS, STALLED_LATENCY_MS } from './steps';

async function submitNewEmail(phone: Phone, email: string): Promise<void> {
  await phone.page.getByRole('textbox', { name: 'New email address' }).fill(email);
  await pressButton(phone, 'Send a code');
  await phone.page.getByText('Check your new email').waitFor();
}

test('changing the address with both codes', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  const newEmail = getTestEmail(createUniqueHandle('Mina'));
  const phone = await openPhone({ account });
  const { page } = phone;
  await pressButton(phone, /^Settings$/);
  await pressButton(phone, `Email, ${account.email}`);
  await saveScreenshots(phone, 'change-email-empty', { variants: ['keyboard'] });

  await submitNewEmail(phone, newEmail);
  await page.getByLabel('Code from your new email').fill(await readSignInCode(backend, newEmail));
  await page.getByText('Now the old one').waitFor();
  await saveScreenshots(phone, 'change-email-choice', SIZE_VARIANTS);

  await pressButton(phone, 'Send the second code');
  await page.getByText('Check your old email').waitFor();
  await saveScreenshots(phone, 'change-email-old-code');

  await page
    .getByLabel('Code from your old email')
    .fill(await readSignInCode(backend, account.email));
  await expect(page.getByRole('button', { name: `Email, ${newEmail}` })).toBeVisible();
  await saveScreenshots(phone, 'change-email-done');
});

test('changing a lost address', async ({ backend, openPhone }) => {
  const [account, otherAccount] = await Promise.all([
    createAccount(backend),
    createAccount(backend),
  ]);
  const newEmail = getTestEmail(createUniqueHandle('Mina'));
  const phone = await openPhone({ account });
  const { page } = phone;
  const codeField = page.getByLabel('Code from your new email');
  await pressButton(phone, /^Settings$/);
  await pressButton(phone, /^Email/);
  await submitNewEmail(phone, otherAccount.email);
  await codeField.fill(await readSignInCode(backend, otherAccount.email));
  await page.getByText('already has a Fernday journal').waitFor();
  await saveScreenshots(phone, 'change-email-taken');

  await pressBack(phone);
  await pressButton(phone, /^Email/);
  await submitNewEmail(phone, newEmail);
  await codeField.fill(await readSignInCode(backend, newEmail));
  await pressButton(phone, 'Wait 7 days instead');
  await saveScreenshots(phone, 'change-email-delay-sheet');

  await pressButton(phone, 'Start the wait');
  await page.getByRole('button', { name: 'Cancel the change' }).waitFor();
  await saveScreenshots(phone, 'change-email-scheduled');

  await pressBack(phone);
  await saveScreenshots(phone, 'settings-email-scheduled');
  await pressButton(phone, 'Cancel the change');
  await expect(page.getByText('Your email stays as it is')).toBeVisible();
});

test('the address before it is known', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await createAccount(backend) });
  await phone.setAirplaneMode(true);
  await pressButton(phone, /^Settings$/);
  await pressButton(phone, /^Email/);
  await saveScreenshots(phone, 'change-email-offline');

  await phone.updateSettings({
    isAirplaneModeEnabled: false,
    networkLatencyMs: STALLED_LATENCY_MS,
  });
  await saveScreenshots(phone, 'change-email-loading');
});

test('changing the handle', async ({ backend, openPhone }) => {
  const handle = createUniqueHandle('fern');
  const phone = await openPhone({ account: await createAccount(backend) });
  const { page } = phone;
  await pressButton(phone, /^Settings$/);
  await pressButton(phone, /^Username/);
  await page.getByRole('textbox').fill('support');
  await page.getByText('is taken').waitFor();
  await saveScreenshots(phone, 'change-handle-taken');

  await page.getByRole('textbox').fill(handle);
  await page.getByText('Available').waitFor();
  await saveScreenshots(phone, 'change-handle-available');

  await pressButton(phone, 'Save');
  await expect(page.getByRole('button', { name: `Username, @${handle}` })).toBeVisible();
});

test('signing out other phones', async ({ backend, consoleProblems, openPhone }) => {
  consoleProblems.allowMessage(/permission-denied|sessionsRevokedAt/);
  const account = await createAccount(backend);
  const lostPhone = await openPhone({ account });
  // A session is identified by the second of its sign-in.
  await lostPhone.page.waitForTimeout(1_000);
  const phone = await openPhone({ account });
  await pressButton(phone, /^Settings$/);
  await pressButton(phone, 'Sign out other phones');
  await saveScreenshots(phone, 'other-phones-sheet');

  await pressButton(phone, 'Sign them out');
  await lostPhone.page.getByText('Signed out from another phone').waitFor();
  await saveScreenshots(lostPhone, 'sign-in-revoked');
});
