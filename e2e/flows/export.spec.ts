import { createAccount, createMoment, expect, openExport, pressBack, test } from '../support';
import { createAndSaveExport } from '../support/exportArchive';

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
