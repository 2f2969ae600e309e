import { DAY_MS } from '@fernday/domain';

import {
  captureOffline,
  createAccount,
  createMoment,
  expect,
  type Phone,
  readAccount,
  readMoments,
  runJobs,
  signInWithCode,
  test,
} from '../support';
import { exportArchive, readExifDate } from '../support/exportArchive';

async function listStorageKeys({ page }: Phone, userId: string): Promise<string[]> {
  const keys = await page.evaluate(() => window.phone.services.storage.getAllKeys());
  return keys.filter(key => key.includes(userId));
}

async function chooseDefaultVisibility({ page }: Phone, name: RegExp): Promise<void> {
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: /^Who sees new moments/ }).click();
  await page.getByRole('radio', { name }).click();
}

test('deleting an account signs out both of its phones and erases its data', async ({
  backend,
  openPhone,
}) => {
  const account = await createAccount(backend);
  await createMoment(backend, account);
  const phone = await openPhone({ account });
  const secondPhone = await openPhone({ account });
  const { page } = phone;
  await expect.poll(() => listStorageKeys(secondPhone, account.id)).not.toEqual([]);

  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('button', { name: 'Delete forever' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  for (const signedOutPhone of [phone, secondPhone]) {
    await expect(signedOutPhone.page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
    await expect.poll(() => listStorageKeys(signedOutPhone, account.id)).toEqual([]);
  }
  await runJobs(backend, ['runDeletionJobs']);
  expect(await readMoments(backend, account)).toEqual([]);
});

test('an export includes a moment that is only on the phone', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  await createMoment(backend, account, { daysAgo: 1 });
  const phone = await openPhone({ account, clockOffsetMs: -5 * DAY_MS });
  await captureOffline(phone);
  await phone.setTime(new Date());
  await phone.setAirplaneMode(false);

  const { files, moments } = await exportArchive(phone);

  expect(moments.map(moment => moment.source)).toEqual(['phone', 'server']);
  for (const { file, localDate } of moments) {
    expect(await readExifDate(files[file]!)).toBe(localDate);
  }
});

test('a setting queued before sign-out does not replace a later choice on another phone', async ({
  backend,
  openPhone,
}) => {
  const account = await createAccount(backend);
  const phone = await openPhone({ account });
  await phone.page.getByRole('button', { name: 'Settings', exact: true }).waitFor();
  await phone.setAirplaneMode(true);
  await chooseDefaultVisibility(phone, /^Friends/);
  await phone.page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out', exact: true })
    .click();
  await chooseDefaultVisibility(await openPhone({ account }), /^Only me/);
  await expect.poll(() => readAccount(backend, account.id)).toHaveProperty('settingsChosenAt');

  await phone.setAirplaneMode(false);
  await signInWithCode(phone, backend, account.email);
  await phone.page.getByRole('button', { name: 'Settings', exact: true }).click();
  await phone.page.getByRole('button', { name: 'Sign out', exact: true }).click();

  await expect(phone.page.getByText(/^Your journal is safe/)).toBeVisible();
  expect(await readAccount(backend, account.id)).toMatchObject({ defaultVisibility: 'private' });
});
