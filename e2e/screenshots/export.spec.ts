import { EXPORT_TTL_MS } from '@fernday/domain';

import {
  createAccount,
  createHistory,
  createMoment,
  expect,
  openExport,
  pressBack,
  readSharedFile,
  saveScreenshots,
  test,
  waitForHeading,
} from '../support';
import { openExportPage } from '../support/exportArchive';
import { OUTPUT_DIRECTORY } from '../support/screenshots';
import { pressButton, SIZE_VARIANTS } from './steps';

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

  await pressBack(phone);
  await createMoment(backend, account);
  await pressButton(phone, 'Export everything');
  await waitForHeading(phone, 'Time for a fresh export');
  await saveScreenshots(phone, 'export-outdated');
});

test('the page in the archive', async ({ backend, page }) => {
  const account = await createAccount(backend);
  await createHistory(backend, account, 45);
  await page.setViewportSize({ width: 1280, height: 1400 });
  await openExportPage(backend, account, page);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/export-page-${colorScheme}.png` });
  }
  await page.pdf({ path: `${OUTPUT_DIRECTORY}/export-page.pdf`, format: 'A4' });
});

test('job states', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  const jobRef = backend.firestore.doc(`exportJobs/${account.id}`);
  await jobRef.set({ id: 'job', userId: account.id, status: 'failed', createdAt: new Date() });
  const phone = await openPhone({ account });
  await openExport(phone);
  await waitForHeading(phone, 'That export didn’t finish');
  await saveScreenshots(phone, 'export-failed');

  // The volumes are too large to store, so the job has no archive and no fingerprint.
  await phone.page.evaluate(() => {
    const { fileSystem, fileTransfer, repositories } = window.phone.services;
    repositories.account.isExportCurrent = async () => true;
    fileTransfer.downloadFile = async ({ headers, onProgress, path, signal }) => {
      if (headers?.Range?.startsWith('bytes=32000000')) {
        await new Promise((_resolve, reject) => signal?.addEventListener('abort', reject));
      }
      await fileSystem.writeBytes(path, new Uint8Array(8_000_000));
      onProgress?.(1);
      return { status: 206 };
    };
  });
  const volumes = [1_004_000_000, 1_002_000_000, 76_000_000].map((byteCount, index) => ({
    fileKey: `exports/${account.id}/${index}.zip`,
    byteCount,
    momentCount: 340,
    missingFileCount: 0,
    dateRange: { first: `${2024 + index}-01-03`, last: `${2024 + index}-12-30` },
  }));
  await jobRef.update({
    status: 'ready',
    volumes,
    expiresAt: new Date(Date.now() + EXPORT_TTL_MS),
  });
  await waitForHeading(phone, 'Your export is ready');
  await saveScreenshots(phone, 'export-volumes', SIZE_VARIANTS);

  await pressButton(phone, 'Download part 3 of 3');
  await expect(phone.page.getByText('42%')).toBeVisible();
  await saveScreenshots(phone, 'export-downloading');

  await pressBack(phone);
  await jobRef.update({ volumes: [{ ...volumes[0], byteCount: 8_000_000 }, ...volumes.slice(1)] });
  await pressButton(phone, 'Export everything');
  await pressButton(phone, 'Download part 1 of 3');
  await readSharedFile(phone, 'Save');
  await expect(phone.page.getByText('Part 1 · Saved')).toBeVisible();
  await pressButton(phone, 'Download part 3 of 3');
  await pressButton(phone, 'Pause');
  await waitForHeading(phone, 'Download paused');
  await expect(phone.page.getByText('42%')).toBeVisible();
  await saveScreenshots(phone, 'export-paused');

  await jobRef.update({
    id: 'next-job',
    volumes: [{ ...volumes[2], missingFileCount: 2, missingDates: ['2026-05-17', '2026-08-02'] }],
  });
  await waitForHeading(phone, 'Your export is ready');
  await saveScreenshots(phone, 'export-missing-files');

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
