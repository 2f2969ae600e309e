import {
  captureOffline,
  createAccount,
  expect,
  getTodayMoment,
  readMoments,
  signInWithCode,
  test,
} from '../support';

test('a phone that another one signs out sends its moment after the next sign-in', async ({
  backend,
  consoleProblems,
  openPhone,
}) => {
  consoleProblems.allowMessage(/permission-denied|sessionsRevokedAt/);
  const account = await createAccount(backend);
  const lostPhone = await openPhone({ account });
  await captureOffline(lostPhone);
  // A session is identified by the second of its sign-in.
  await lostPhone.page.waitForTimeout(1_000);
  const phone = await openPhone({ account });
  const { page } = phone;

  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: 'Sign out other phones' }).click();
  await page.getByRole('button', { name: 'Sign them out' }).click();
  await page.getByText('Your other phones are signed out').waitFor();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await lostPhone.setAirplaneMode(false);
  await lostPhone.page.getByText('Signed out from another phone').waitFor();
  expect(await readMoments(backend, account)).toEqual([]);

  await signInWithCode(lostPhone, backend, account.email);

  await expect(getTodayMoment(phone)).toBeVisible();
});
