import { DAY_MS } from '@fernday/domain';

import {
  createAccount,
  createMoment,
  expect,
  type Phone,
  readMoments,
  runJobs,
  tapShutter,
  test,
} from '../support';
import { exportArchive } from '../support/exportArchive';

async function listAccountKeys({ page }: Phone, userId: string): Promise<string[]> {
  const keys = await page.evaluate(() => window.phone.services.storage.getAllKeys());
  return keys.filter(key => key.includes(userId));
}

test('deleting an account signs out and wipes both of its phones', async ({
  backend,
  openPhone,
}) => {
  const account = await createAccount(backend);
  await createMoment(backend, account);
  const phone = await openPhone({ account });
  const secondPhone = await openPhone({ account });
  const { page } = phone;

  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('button', { name: 'Delete forever' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  for (const wipedPhone of [phone, secondPhone]) {
    await expect(wipedPhone.page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
    await expect.poll(() => listAccountKeys(wipedPhone, account.id)).toEqual([]);
  }
  await runJobs(backend, ['runDeletionJobs']);
  expect(await readMoments(backend, account)).toEqual([]);
});

test('an export includes a moment that is only on the phone', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  await createMoment(backend, account, { daysAgo: 1 });
  const phone = await openPhone({ account, clockOffsetMs: -5 * DAY_MS });
  await phone.setAirplaneMode(true);
  await tapShutter(phone);
  await expect(phone.page.getByText('Waiting for network')).toBeVisible();
  await phone.setTime(new Date());
  await phone.setAirplaneMode(false);

  const { files, moments } = await exportArchive(phone);

  expect(moments.map(moment => moment.source)).toEqual(['phone', 'server']);
  expect(Object.keys(files)).toEqual(expect.arrayContaining(moments.map(moment => moment.file)));
});
