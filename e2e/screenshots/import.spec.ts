import { addLocalDays, DAY_MS, type ErrorReason } from '@fernday/domain';
import { range } from 'es-toolkit';
import sharp from 'sharp';

import { listPhotoRenderers } from '../../dev/seed/photos';
import { getCyclicItem } from '../../dev/seed/sampling';
import {
  buildDayOneFiles,
  buildZip,
  type SampleDay,
} from '../../src/lib/import/sources/testing/archiveBuilders';
import {
  createAccount,
  dismissSheet,
  getToday,
  openTab,
  type Phone,
  pressBack,
  saveScreenshots,
  tapShutter,
  test,
  waitForHeading,
} from '../support';
import { chooseArchive, openImport, startImport } from '../support/importActions';
import { pressButton, SIZE_VARIANTS } from './steps';

const PHOTO_COUNT = 30;
const LONG_NOTE = 'We took the early ferry, and had the whole top deck to ourselves. '.repeat(6);

/** Returns `dayCount` consecutive days that end on 20 February 2025. */
async function buildDays(dayCount: number): Promise<SampleDay[]> {
  const photos = await Promise.all(
    listPhotoRenderers()
      .slice(0, PHOTO_COUNT)
      .map(async renderPhoto =>
        sharp(await renderPhoto())
          .resize(600, 800)
          .toBuffer(),
      ),
  );
  return range(dayCount).map(index => ({
    localDate: addLocalDays('2025-02-20', index + 1 - dayCount),
    content: getCyclicItem(photos, index),
  }));
}

function chooseDays(phone: Phone, days: SampleDay[]): Promise<void> {
  return chooseArchive(phone, 'Day One', buildZip(buildDayOneFiles(days)));
}

/** Lets `fileCount` uploads pass. Each later one stalls until it is aborted. */
function stallUploadsAfter({ page }: Phone, fileCount: number): Promise<void> {
  return page.evaluate(remainingCount => {
    const { imports } = window.phone.services.repositories;
    const { uploadFile } = imports;
    imports.uploadFile = (upload, path, signal) => {
      remainingCount -= 1;
      return remainingCount >= 0
        ? uploadFile(upload, path, signal)
        : new Promise((_resolve, reject) => signal?.addEventListener('abort', reject));
    };
  }, fileCount);
}

async function failUploadRequests({ page }: Phone, reason: ErrorReason): Promise<void> {
  const json = { error: { status: 'FAILED_PRECONDITION', details: { reason } } };
  await page.route('**/createImportUploadUrls', route => route.fulfill({ status: 400, json }));
}

test('entries, sources and refusals', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  const phone = await openPhone({ account });
  await pressButton(phone, 'Add past days');
  await saveScreenshots(phone, 'import-offer');

  await openTab(phone, 'Calendar');
  await saveScreenshots(phone, 'import-empty-calendar', { variants: ['small'] });
  await pressButton(phone, /^Bring in past days/);
  await saveScreenshots(phone, 'import-sources', SIZE_VARIANTS);

  await pressButton(phone, 'How do I get these files?');
  await saveScreenshots(phone, 'import-help');
  await dismissSheet(phone);

  await chooseArchive(phone, 'Day One', buildZip({ 'recipe.txt': 'Pancakes' }));
  await phone.page.getByText('Nothing was added').waitFor();
  await saveScreenshots(phone, 'import-refused');

  await chooseDays(phone, [
    { localDate: getToday(account) },
    { localDate: '2025-02-01', note: 'Rain', fields: { photos: [] } },
  ]);
  await waitForHeading(phone, 'No days to bring in');
  await saveScreenshots(phone, 'import-review-empty');
  await pressButton(phone, 'Choose something else');

  await phone.setAirplaneMode(true);
  await saveScreenshots(phone, 'import-sources-offline');

  // Reading would end too soon for a screenshot, so it stalls once it shows some progress.
  await phone.page.evaluate(() => {
    const selector = '[aria-valuenow]:not([aria-valuenow="0"])';
    window.phone.services.clock.yieldToEventLoop = () =>
      new Promise(resolve => setTimeout(() => document.querySelector(selector) ?? resolve(), 100));
  });
  await chooseDays(
    phone,
    range(500).map(index => ({ localDate: addLocalDays('2020-01-01', index) })),
  );
  await waitForHeading(phone, 'Looking for your days');
  await saveScreenshots(phone, 'import-reading');
});

test('review', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  const phone = await openPhone({ account });
  const days = await buildDays(60);
  await openImport(phone);
  await chooseDays(phone, [
    ...days.slice(0, 2).map(day => ({ ...day, localDate: '2025-02-02', note: LONG_NOTE })),
    ...days.slice(2, 8).map(day => ({ ...day, localDate: '2025-02-14' })),
    ...days,
    ...range(45).map(index => ({
      localDate: addLocalDays('2024-01-01', index * 3),
      note: 'Rain',
      fields: { photos: [] },
    })),
    {
      localDate: '2024-11-05',
      fields: { photos: [{ md5: 'c4ca4238a0b923820dcc509a6f75849b', type: 'jpeg' }] },
    },
    { localDate: getToday(account) },
  ]);
  await pressButton(phone, /^8 February 2025/);
  await pressButton(phone, 'Skip this day');
  await phone.page.getByTestId('import-preview').nth(24).waitFor({ state: 'attached' });
  await saveScreenshots(phone, 'import-review', SIZE_VARIANTS);

  await pressButton(phone, /^2 February 2025/);
  await saveScreenshots(phone, 'import-review-day', SIZE_VARIANTS);
  await pressButton(phone, 'Done');

  await pressButton(phone, 'Bring in 59 days');
  await saveScreenshots(phone, 'import-review-summary', SIZE_VARIANTS);
  await pressButton(phone, '45 days have no photo');
  await saveScreenshots(phone, 'import-review-dates');
  await pressButton(phone, 'Done');
  await pressButton(phone, '1 file is missing');
  await saveScreenshots(phone, 'import-review-files');
  await pressButton(phone, 'Done');
  await pressButton(phone, 'Cancel');

  await pressButton(phone, 'Add more');
  await saveScreenshots(phone, 'import-review-add');
  await dismissSheet(phone);

  await pressBack(phone);
  await saveScreenshots(phone, 'import-review-leave');
});

test('an unfinished job', async ({ backend, consoleProblems, openPhone }) => {
  consoleProblems.allowMessage(/import\/batch/);
  const phone = await openPhone({ account: await createAccount(backend) });
  const { page } = phone;
  await stallUploadsAfter(phone, 60);
  await pressButton(phone, 'Already have daily photos?');
  await chooseDays(phone, await buildDays(40));
  await startImport(phone);
  await page.getByText('25 of 40 days saved').last().waitFor();
  await saveScreenshots(phone, 'import-running', SIZE_VARIANTS);

  await pressBack(phone);
  await saveScreenshots(phone, 'import-today-notice');
  await pressButton(phone, 'Open import');

  await pressButton(phone, 'Pause');
  await saveScreenshots(phone, 'import-paused');
  await pressButton(phone, 'Stop import');
  await saveScreenshots(phone, 'import-stop');
  await dismissSheet(phone);

  await failUploadRequests(phone, 'storage-full');
  await pressButton(phone, 'Resume');
  await waitForHeading(phone, 'The import can’t carry on');
  await saveScreenshots(phone, 'import-failed');

  await failUploadRequests(phone, 'server-error');
  await pressButton(phone, 'Try again');
  await waitForHeading(phone, 'Fernday’s server is having trouble');
  await saveScreenshots(phone, 'import-waiting-server');

  await phone.setAirplaneMode(true);
  await waitForHeading(phone, 'Waiting for a connection');
  await saveScreenshots(phone, 'import-waiting-offline');

  await page.evaluate(() => {
    window.phone.services.repositories.media.put = () => new Promise(() => {});
  });
  await pressBack(phone);
  await tapShutter(phone);
  await phone.setAirplaneMode(false);
  await openImport(phone);
  await waitForHeading(phone, 'Saving your own moment first');
  await saveScreenshots(phone, 'import-waiting-outbox');
});

test('a finished job and its days', async ({ backend, consoleProblems, openPhone }) => {
  consoleProblems.allowMessage(/preview|2025-01-09/);
  const account = await createAccount(backend);
  const phone = await openPhone({ account });
  const { page } = phone;
  const days = await buildDays(20);
  await openImport(phone);
  await chooseDays(phone, [
    ...days,
    { ...days[0], localDate: '1998-07-14' },
    { localDate: '2025-01-09', content: 'corrupt' },
  ]);
  await startImport(phone);
  await waitForHeading(phone, '21 days brought in');
  await saveScreenshots(phone, 'import-finished', SIZE_VARIANTS);

  await pressButton(phone, 'Undo import');
  await saveScreenshots(phone, 'import-undo');
  await dismissSheet(phone);

  await phone.setTime(new Date(Date.now() + DAY_MS));
  await page.getByText('These days are now permanent').waitFor();
  await saveScreenshots(phone, 'import-permanent');
  await phone.setTime(new Date());

  await pressButton(phone, 'Open calendar');
  await saveScreenshots(phone, 'import-calendar');
  await pressButton(phone, 'Friday 14 February 2025');
  await saveScreenshots(phone, 'import-moment');
  await pressButton(phone, 'Permanent at midnight');
  await saveScreenshots(phone, 'import-moment-sealing');
  await pressButton(phone, 'Go to Undo');
  await page.getByText('You can undo 21 days').waitFor();
  await saveScreenshots(phone, 'import-sources-undo');

  await chooseDays(phone, [{ ...days[0], localDate: '2025-01-09' }]);
  await startImport(phone);
  await waitForHeading(phone, '1 day brought in');
  await page.evaluate(() => window.phone.services.repositories.imports.undoImport());
  await waitForHeading(phone, 'This import was undone');
  await saveScreenshots(phone, 'import-undone');
});
