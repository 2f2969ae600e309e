import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  createAccount,
  createMoment,
  expect,
  openTab,
  type Phone,
  pressBack,
  readAccount,
  readSharedFile,
  saveScreenshots,
  test,
} from '../support';
import { getDateOptions } from '../support/dateOptions';
import { OUTPUT_DIRECTORY } from '../support/screenshots';
import {
  openRestoredCalendar,
  pressButton,
  SIZE_VARIANTS,
  STALLED_LATENCY_MS,
  waitForPoster,
} from './steps';

async function openRecap(phone: Phone): Promise<void> {
  await openRestoredCalendar(phone);
  await pressButton(phone, 'Poster');
}

/** The preview's view capture copies every style of every tile, which is slow for a year. */
const YEAR_CAPTURE_TIMEOUT_MS = 120_000;

async function savePosterFile(phone: Phone, name: string): Promise<void> {
  const png = await readSharedFile(phone, 'Share poster');
  await writeFile(path.join(OUTPUT_DIRECTORY, `poster-${name}.png`), png);
}

/** Saves the shared file of every shape and style. */
async function savePosterFiles(phone: Phone, name: string): Promise<void> {
  for (const shape of ['post', 'story']) {
    await phone.page.getByRole('radio', { name: shape }).click();
    for (const style of ['night', 'colour', 'paper']) {
      await phone.page.getByRole('radio', { name: style }).click();
      await savePosterFile(phone, `${name}-${shape}-${style}`);
    }
  }
}

for (const unit of ['week', 'month']) {
  test(`${unit} of the sample history`, async ({ backend, openPhone }) => {
    const phone = await openPhone({ account: await readAccount(backend, 'sam') });
    await openRecap(phone);
    await phone.page.getByRole('radio', { name: unit }).click();
    await pressButton(phone, `Previous ${unit}`);
    await waitForPoster(phone);
    await saveScreenshots(phone, `recap-${unit}-typical`);
    await savePosterFiles(phone, unit);

    await phone.page.getByRole('switch', { name: 'Show moods' }).click();
    await saveScreenshots(phone, `recap-${unit}-story-moods`);
  });
}

test('year of the sample history', async ({ backend, openPhone }) => {
  test.slow();
  const phone = await openPhone({ account: await readAccount(backend, 'sam') });
  await openRecap(phone);
  await phone.page.getByRole('radio', { name: 'Year' }).click();
  await pressButton(phone, 'Previous year');
  await waitForPoster(phone);
  await saveScreenshots(phone, 'recap-year-typical');

  await phone.page.getByRole('radio', { name: 'Colour' }).click();
  await phone.page.getByRole('radio', { name: 'Story' }).click();
  phone.page.setDefaultTimeout(YEAR_CAPTURE_TIMEOUT_MS);
  await savePosterFile(phone, 'year-story-colour');
});

test('choosing days', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await readAccount(backend, 'sam') });
  await openRecap(phone);
  await pressButton(phone, 'Previous month');
  await pressButton(phone, 'Choose days');
  await phone.page.getByRole('checkbox').nth(1).click();
  await phone.page.getByRole('radio', { name: 'Big photo' }).nth(2).click();
  await saveScreenshots(phone, 'recap-days', SIZE_VARIANTS);

  await pressButton(phone, 'Done');
  await phone.page.getByRole('radio', { name: 'Night' }).click();
  await waitForPoster(phone);
  await saveScreenshots(phone, 'recap-chosen', SIZE_VARIANTS);
});

test('one moment, then none', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  await createMoment(backend, account, { localDate: '2024-09-18', mood: 'calm' });
  const phone = await openPhone(getDateOptions(account, '2024-09-19'));
  const { page } = phone;
  await openRecap(phone);
  for (const unit of ['year', 'month', 'week']) {
    await page.getByRole('radio', { name: unit }).click();
    await waitForPoster(phone);
    await saveScreenshots(phone, `recap-${unit}-one-moment`);
  }

  await pressButton(phone, 'Choose days');
  await page.getByRole('switch', { name: 'Only me' }).click();
  await saveScreenshots(phone, 'recap-days-all-private');

  await pressButton(phone, 'Done');
  await saveScreenshots(phone, 'recap-all-excluded', SIZE_VARIANTS);

  await pressButton(phone, 'Previous week');
  await saveScreenshots(phone, 'recap-empty');
});

test('offline, then loading', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await readAccount(backend, 'sam') });
  await openRecap(phone);
  await waitForPoster(phone);
  await phone.setAirplaneMode(true);
  await pressButton(phone, 'Previous month');
  await waitForPoster(phone);
  await saveScreenshots(phone, 'recap-offline');

  await phone.updateSettings({
    isAirplaneModeEnabled: false,
    networkLatencyMs: STALLED_LATENCY_MS,
  });
  await pressButton(phone, 'Previous month');
  await expect(phone.page.getByRole('progressbar', { name: 'Loading pictures' })).toBeVisible();
  await saveScreenshots(phone, 'recap-loading', SIZE_VARIANTS);
});

for (const accent of ['rose', 'purple'] as const) {
  test(`${accent} accent`, async ({ backend, openPhone }) => {
    const phone = await openPhone({ account: await readAccount(backend, 'sam') });
    await phone.setAccent(accent);
    await openRecap(phone);
    await waitForPoster(phone);
    await saveScreenshots(phone, `recap-${accent}`);

    await pressBack(phone);
    await saveScreenshots(phone, `calendar-month-${accent}`);
    await openTab(phone, 'Friends');
    await saveScreenshots(phone, `friends-${accent}`);
    await openTab(phone, 'Globe');
    await saveScreenshots(phone, `globe-${accent}`);
  });
}
