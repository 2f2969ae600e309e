import {
  captureRetake,
  createAccount,
  createMoment,
  expect,
  readMedia,
  test,
  waitForRetake,
} from '../support';

test('the earlier photo can be chosen after an offline retake and a restart', async ({
  backend,
  openPhone,
}) => {
  const account = await createAccount(backend);
  const draft = await createMoment(backend, account);
  const originalMedia = await readMedia(backend, draft.mediaKey);
  const phone = await openPhone({ account });
  const { page } = phone;
  await expect(page.getByTestId(draft.mediaKey)).toBeVisible();
  await phone.setTime(new Date(draft.sealAt - 600_000));
  await phone.setAirplaneMode(true);
  await captureRetake(phone);
  await page.getByRole('heading', { name: 'Keep which one?' }).waitFor();

  await phone.restart();
  await page.getByRole('radio', { name: /Earlier/ }).click();
  await page.getByRole('button', { name: 'Keep the earlier one' }).click();
  await page.getByText('Today has two moments').waitFor({ state: 'detached' });
  await phone.setAirplaneMode(false);

  const { mediaKey } = await waitForRetake(backend, draft);
  expect(originalMedia.equals(await readMedia(backend, mediaKey))).toBe(true);
});
