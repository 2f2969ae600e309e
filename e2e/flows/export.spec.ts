import {
  createAccount,
  createMoment,
  expect,
  getTodayMoment,
  openExport,
  pressBack,
  retakePhoto,
  test,
} from '../support';
import { createAndSaveExport, exportArchive, readExifDate } from '../support/exportArchive';

test('an export is built again after the journal has changed', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  await createMoment(backend, account, { daysAgo: 1 });
  const phone = await openPhone({ account });
  const { page } = phone;
  await openExport(phone);
  await createAndSaveExport(phone);
  await pressBack(phone);
  await createMoment(backend, account, { note: 'From another phone' });

  await page.getByRole('button', { name: 'Export everything' }).click();

  await expect(page.getByRole('heading', { name: 'Time for a fresh export' })).toBeVisible();
  const { moments } = await createAndSaveExport(phone);
  expect(moments[1]).toMatchObject({ note: 'From another phone', source: 'server' });
});

test('an export has a retake that has not uploaded under unsaved/', async ({
  backend,
  openPhone,
}) => {
  const account = await createAccount(backend);
  const { localDate } = await createMoment(backend, account);
  const phone = await openPhone({ account });
  await phone.page.evaluate(() => {
    window.phone.services.repositories.media.put = () => new Promise(() => {});
  });
  await retakePhoto(phone);
  await getTodayMoment(phone).waitFor();

  const { files, moments } = await exportArchive(phone);

  expect(moments).toMatchObject([{ source: 'server' }]);
  expect(await readExifDate(files[`unsaved/${localDate}-1.jpg`]!)).toBe(localDate);
});
