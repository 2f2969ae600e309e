import {
  captureOffline,
  createAccount,
  createMoment,
  expect,
  readMoments,
  test,
  waitUntilQueued,
  waitUntilSaved,
} from '../support';

test('the session and today’s moment survive a restart in airplane mode', async ({
  backend,
  openPhone,
}) => {
  const account = await createAccount(backend);
  const moment = await createMoment(backend, account, { note: 'Before take-off' });
  const phone = await openPhone({ account });
  await expect(phone.page.getByTestId(moment.mediaKey)).toBeVisible();

  await phone.setAirplaneMode(true);
  await phone.restart();

  await expect(phone.page.getByText('Before take-off')).toBeVisible();
  await expect(phone.page.getByTestId(moment.mediaKey)).toBeVisible();
  expect(await phone.takeTraffic()).toMatchObject({ documentReads: [], callableCalls: [] });
});

test('an offline capture survives a restart and uploads on reconnect', async ({
  backend,
  openPhone,
}) => {
  const account = await createAccount(backend);
  const phone = await openPhone({ account });
  await captureOffline(phone);

  await phone.restart();
  await waitUntilQueued(phone);
  expect(await readMoments(backend, account)).toEqual([]);
  await phone.setAirplaneMode(false);

  await waitUntilSaved(phone);
  expect(await readMoments(backend, account)).toHaveLength(1);
});
