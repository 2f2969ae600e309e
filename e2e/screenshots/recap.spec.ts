import type { Page } from '@playwright/test';

import {
  createAccount,
  createMoment,
  expect,
  openTab,
  readAccount,
  saveScreenshots,
  test,
} from '../support';
import { getDateOptions } from '../support/dateOptions';
import { SIZE_VARIANTS, STALLED_LATENCY_MS } from './steps';

const POSTER_TIMEOUT_MS = 90_000;

async function openRecap(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(page.getByText(/moments? kept/)).toBeVisible();
  await page.getByRole('button', { name: 'Recap' }).click();
}

function waitForPoster(page: Page): Promise<void> {
  return expect(page.getByRole('button', { name: 'Share poster' })).toBeEnabled({
    timeout: POSTER_TIMEOUT_MS,
  });
}

for (const unit of ['week', 'month', 'year']) {
  test(`${unit} of the sample history`, async ({ backend, openPhone }) => {
    const phone = await openPhone({ account: await readAccount(backend, 'sam') });
    await openRecap(phone.page);
    await phone.page.getByRole('radio', { name: unit }).click();
    await phone.page.getByRole('button', { name: `Previous ${unit}` }).click();
    await waitForPoster(phone.page);
    await saveScreenshots(phone, `recap-${unit}-typical`, SIZE_VARIANTS);
  });
}

test('one moment, then none', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  await createMoment(backend, account, { localDate: '2024-09-18', mood: 'calm' });
  const phone = await openPhone(getDateOptions(account, '2024-09-19'));
  const { page } = phone;
  await openRecap(page);
  for (const unit of ['year', 'month', 'week']) {
    await page.getByRole('radio', { name: unit }).click();
    await waitForPoster(page);
    await saveScreenshots(phone, `recap-${unit}-one-moment`);
  }

  await page.getByRole('switch').click();
  await saveScreenshots(phone, 'recap-all-private', SIZE_VARIANTS);

  await page.getByRole('button', { name: 'Previous week' }).click();
  await saveScreenshots(phone, 'recap-empty');
});

test('offline, then loading', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await readAccount(backend, 'sam') });
  await openRecap(phone.page);
  await waitForPoster(phone.page);
  await phone.setAirplaneMode(true);
  await phone.page.getByRole('button', { name: 'Previous month' }).click();
  await waitForPoster(phone.page);
  await saveScreenshots(phone, 'recap-offline');

  await phone.updateSettings({
    isAirplaneModeEnabled: false,
    networkLatencyMs: STALLED_LATENCY_MS,
  });
  await expect(phone.page.getByRole('progressbar', { name: 'Loading pictures' })).toBeVisible();
  await saveScreenshots(phone, 'recap-loading', SIZE_VARIANTS);
});

for (const accent of ['rose', 'purple'] as const) {
  test(`${accent} accent`, async ({ backend, openPhone }) => {
    const phone = await openPhone({ account: await readAccount(backend, 'sam') });
    await phone.setAccent(accent);
    await openRecap(phone.page);
    await waitForPoster(phone.page);
    await saveScreenshots(phone, `recap-${accent}`);

    await phone.page.getByRole('button', { name: 'Back' }).click();
    await saveScreenshots(phone, `calendar-month-${accent}`);
    await openTab(phone, 'Friends');
    await saveScreenshots(phone, `friends-${accent}`);
    await openTab(phone, 'Globe');
    await saveScreenshots(phone, `globe-${accent}`);
  });
}
