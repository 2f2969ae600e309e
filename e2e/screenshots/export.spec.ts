import { EXPORT_TTL_MS } from '@fernday/domain';

import {
  createAccount,
  createHistory,
  expect,
  openExport,
  type Phone,
  pressBack,
  saveScreenshots,
  test,
} from '../support';
import { pressButton, SIZE_VARIANTS } from './steps';

function waitForHeading({ page }: Phone, name: string): Promise<void> {
  return expect(page.getByRole('heading', { name })).toBeVisible();
}

test('request and download', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  await createHistory(backend, account, 5);
  const phone = await openPhone({ account });
  await openExport(phone);
  await waitForHeading(phone, 'Your journal, to keep');
  await saveScreenshots(phone, 'export-start');

  await pressButton(phone, 'Create export');
  await waitForHeading(phone, 'Your export is ready');
  await saveScreenshots(phone, 'export-ready', SIZE_VARIANTS);

  await pressButton(phone, 'Download');
  await waitForHeading(phone, 'Choose where to keep it');
  await saveScreenshots(phone, 'export-downloaded', SIZE_VARIANTS);
});

test('job states', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  const jobRef = backend.firestore.doc(`exportJobs/${account.id}`);
  await jobRef.set({ id: 'job', userId: account.id, status: 'failed', createdAt: new Date() });
  const phone = await openPhone({ account });
  await openExport(phone);
  await waitForHeading(phone, 'That export didn’t finish');
  await saveScreenshots(phone, 'export-failed');

  await jobRef.update({
    status: 'ready',
    fileKey: `exports/${account.id}/archive.zip`,
    byteCount: 2_940_000_000,
    momentCount: 1_204,
    missingFileCount: 2,
    expiresAt: new Date(Date.now() + EXPORT_TTL_MS),
  });
  await waitForHeading(phone, 'Your export is ready');
  await saveScreenshots(phone, 'export-missing-files');

  // Holds the transfer at 42%.
  await phone.page.evaluate(() => {
    window.phone.services.fileTransfer.downloadFile = ({ onProgress }) =>
      new Promise(() => onProgress?.(0.42));
  });
  await pressButton(phone, 'Download');
  await expect(phone.page.getByText('42%')).toBeVisible();
  await saveScreenshots(phone, 'export-downloading');

  await jobRef.update({ expiresAt: new Date(0) });
  await waitForHeading(phone, 'Your last export has expired');
  await saveScreenshots(phone, 'export-expired');
});

test('export opened offline, loading and queued', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await createAccount(backend) });
  const { page } = phone;
  await phone.setAirplaneMode(true);
  await openExport(phone);
  await waitForHeading(phone, 'You’re offline');
  await saveScreenshots(phone, 'export-offline');

  await phone.setAirplaneMode(false);
  await waitForHeading(phone, 'Your journal, to keep');

  // The real server leaves these two states too soon for a screenshot.
  await pressBack(phone);
  await page.evaluate(() => {
    window.phone.services.repositories.account.subscribeToExportJob = (userId, observer) => {
      const job = { id: 'job', userId, status: 'queued', createdAt: Date.now() } as const;
      window.addEventListener('export-queued', () => observer.onValue(job));
      return () => {};
    };
  });
  await pressButton(phone, 'Export everything');
  await saveScreenshots(phone, 'export-loading');

  await page.evaluate(() => window.dispatchEvent(new Event('export-queued')));
  await waitForHeading(phone, 'Packing up your journal');
  await saveScreenshots(phone, 'export-queued');
});
