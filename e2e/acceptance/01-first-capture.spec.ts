import { createUniqueHandle, getTestEmail } from '../../dev/seed/accounts';
import {
  expect,
  getCalendarDay,
  getToday,
  getTodayMoment,
  openTab,
  readAccount,
  readMoments,
  readSignInCode,
  submitEmail,
  tapShutter,
  test,
  waitUntilSaved,
} from '../support';

test('a new account’s first tap saves a photo draft and fills today in the calendar', async ({
  backend,
  openPhone,
}) => {
  const handle = createUniqueHandle('Robin');
  const email = getTestEmail(handle);
  const phone = await openPhone();
  const { page } = phone;

  await test.step('sign in with the e-mailed code', async () => {
    await submitEmail(phone, email);
    await expect(page.getByText('Check your email')).toBeVisible();
    await page.getByLabel('Sign-in code').fill(await readSignInCode(backend, email));
  });

  await test.step('read the introduction', async () => {
    await expect(page.getByText('it can’t be edited or deleted')).toBeVisible();
    await page.getByRole('button', { name: 'Continue' }).click();
  });

  await test.step('set up the profile', async () => {
    await page.getByRole('radio', { name: 'Ghost' }).click();
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Robin');
    await expect(page.getByRole('textbox', { name: 'Username' })).toHaveValue(/^robin\d*$/);
    await page.getByRole('textbox', { name: 'Username' }).fill(handle);
    await page.getByRole('button', { name: 'Start my journal' }).click();
  });

  await tapShutter(phone);

  await expect(getTodayMoment(phone)).toBeVisible();
  await waitUntilSaved(phone);
  const account = await readAccount(backend, (await backend.auth.getUserByEmail(email)).uid);
  const today = getToday(account);
  expect(await readMoments(backend, account)).toMatchObject([
    { localDate: today, mediaType: 'photo', state: 'draft' },
  ]);

  await openTab(phone, 'Calendar');
  await expect(getCalendarDay(phone, today)).toHaveAccessibleName(/photo/);
  await expect(getCalendarDay(phone, today).getByTestId(/\.thumb\.jpg$/)).toBeVisible();
});
