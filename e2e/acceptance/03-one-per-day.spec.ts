import {
  createAccount,
  createMoment,
  expect,
  readMedia,
  readMoments,
  retakePhoto,
  test,
  waitForRetake,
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

  await retakePhoto(phone);

  const { mediaKey } = await waitForRetake(backend, draft);
  expect(await readMoments(backend, account)).toMatchObject([{ id: draft.id, note: 'First try' }]);
  expect(originalMedia.equals(await readMedia(backend, mediaKey))).toBe(false);
  await expect(phone.page.getByTestId(mediaKey)).toBeVisible();
  await expect(phone.page.getByTestId(draft.mediaKey)).toBeHidden();
});
