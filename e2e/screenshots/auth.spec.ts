import { createUniqueHandle, getTestEmail } from '../../dev/seed/accounts';
import {
  createAccount,
  expect,
  pressBack,
  readSignInCode,
  saveScreenshots,
  submitEmail,
  test,
} from '../support';
import { FORM_VARIANTS, pressButton, SIZE_VARIANTS, STALLED_LATENCY_MS } from './steps';

test('sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await saveScreenshots(phone, 'sign-in-empty', FORM_VARIANTS);

  await submitEmail(phone, 'mina');
  await saveScreenshots(phone, 'sign-in-invalid');

  await phone.setAirplaneMode(true);
  await submitEmail(phone, 'mina@example.com');
  await saveScreenshots(phone, 'sign-in-offline');

  await phone.updateSettings({
    isAirplaneModeEnabled: false,
    networkLatencyMs: STALLED_LATENCY_MS,
  });
  await submitEmail(phone, 'mina@example.com');
  await saveScreenshots(phone, 'sign-in-loading');
});

test('terms and privacy notice', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.getByRole('link', { name: 'Terms' }).click();
  await saveScreenshots(phone, 'legal-terms');

  await pressBack(phone);
  await phone.page.getByRole('link', { name: 'Privacy notice' }).click();
  await saveScreenshots(phone, 'legal-privacy');
});

test('sign-in code', async ({ openPhone }) => {
  const phone = await openPhone();
  const codeField = phone.page.getByLabel('Sign-in code');
  await submitEmail(phone, getTestEmail(createUniqueHandle('Mina')));
  await codeField.fill('482');
  await saveScreenshots(phone, 'sign-in-code-typing', FORM_VARIANTS);

  await codeField.fill('000000');
  await expect(codeField).toBeEmpty();
  await saveScreenshots(phone, 'sign-in-code-incorrect');

  await phone.updateSettings({ clockOffsetMs: 60_000 });
  for (const code of ['000001', '000002', '000003', '000004', '000005']) {
    await codeField.fill(code);
    await expect(codeField).toBeEmpty();
  }
  await saveScreenshots(phone, 'sign-in-code-attempts-exceeded');
});

test('sign-in code after a restart and a repeated request', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  const phone = await openPhone();
  const { page } = phone;
  await submitEmail(phone, account.email);
  await page.getByText('Check your email').waitFor();
  await pressBack(phone);
  await submitEmail(phone, account.email);
  await page.getByText('No new code').waitFor();

  await phone.restart();
  await page.getByText('No new code').waitFor();
  await saveScreenshots(phone, 'sign-in-code-already-sent');

  await page.getByLabel('Sign-in code').fill(await readSignInCode(backend, account.email));
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('expired sign-in code', async ({ openPhone }) => {
  const phone = await openPhone();
  await submitEmail(phone, getTestEmail(createUniqueHandle('Mina')));
  // The server treats an address that has no code like one whose code has expired.
  await phone.page.route('**/verifyCode', route =>
    route.continue({ postData: { data: { email: getTestEmail('nobody'), code: '000000' } } }),
  );
  await phone.page.getByLabel('Sign-in code').fill('000000');
  await phone.page.getByText('expired').waitFor();
  await saveScreenshots(phone, 'sign-in-code-expired');
});

test('waiting for the profile', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  const phone = await openPhone();
  await phone.page.evaluate(async userId => {
    window.phone.services.repositories.users.subscribeToUser = () => () => {};
    await window.phone.signIn(userId);
  }, account.id);
  await saveScreenshots(phone, 'profile-loading');

  await phone.setAirplaneMode(true);
  await saveScreenshots(phone, 'profile-loading-offline', { variants: ['large-text'] });
});

test('introduction and profile setup', async ({ backend, openPhone }) => {
  const email = getTestEmail(createUniqueHandle('Mina'));
  const phone = await openPhone();
  const { page } = phone;
  await submitEmail(phone, email);
  await page.getByText('Check your email').waitFor();
  await page.getByLabel('Sign-in code').fill(await readSignInCode(backend, email));
  await page.getByText('How Fernday works').waitFor();
  await saveScreenshots(phone, 'introduction', SIZE_VARIANTS);

  await pressButton(phone, 'Continue');
  await page.getByText('Make it yours').waitFor();
  await saveScreenshots(phone, 'profile-setup-empty');

  await page.getByRole('radio', { name: 'Black cat' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Mina Park');
  await page.getByText('Available').waitFor();
  await saveScreenshots(phone, 'profile-setup-full', FORM_VARIANTS);

  await page
    .getByRole('textbox', { name: 'Name', exact: true })
    .fill('Wilhelmina Featherstonehaugh-Park');
  await page.getByRole('textbox', { name: 'Username' }).fill('sam');
  await page.getByText('That username is taken').waitFor();
  await saveScreenshots(phone, 'profile-setup-error');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await saveScreenshots(phone, 'profile-setup-delete');
  await page.getByRole('button', { name: 'Delete forever' }).click();
  await page.getByText('Your account has been deleted').waitFor();
  await saveScreenshots(phone, 'profile-setup-deleted');
});
