import {
  createAccount,
  createMoment,
  expect,
  readMedia,
  readMoments,
  tapShutter,
  test,
} from '../support';

test('a retake leaves one moment for today, showing the new media', async ({
  backend,
  openPhone,
}) => {
  const account = await createAccount(backend);
  const draft = await createMoment(backend, account, { note: 'First try' });
  const originalMedia = await readMedia(backend, draft.mediaKey);
  const phone = await openPhone({ account });
  await expect(phone.page.getByTestId(draft.mediaKey)).toBeVisible();

  await phone.page.getByRole('button', { name: 'Retake' }).click();
  await tapShutter(phone);

  await expect
    .poll(() => readMoments(backend, account))
    .not.toMatchObject([{ mediaKey: draft.mediaKey }]);
  const moments = await readMoments(backend, account);
  expect(moments).toMatchObject([{ id: draft.id, note: 'First try' }]);
  expect(originalMedia.equals(await readMedia(backend, moments[0].mediaKey))).toBe(false);
  await expect(phone.page.getByTestId(moments[0].mediaKey)).toBeVisible();
  await expect(phone.page.getByTestId(draft.mediaKey)).toBeHidden();
});
