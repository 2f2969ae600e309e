import {
  createAccount,
  createMoment,
  expect,
  openTab,
  type Phone,
  pressBack,
  readAccount,
  saveScreenshots,
  test,
} from '../support';
import { getDateOptions } from '../support/dateOptions';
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

for (const unit of ['week', 'month', 'year']) {
  test(`${unit} of the sample history`, async ({ backend, openPhone }) => {
    const phone = await openPhone({ account: await readAccount(backend, 'sam') });
    await openRecap(phone);
    await phone.page.getByRole('radio', { name: unit }).click();
    await pressButton(phone, `Previous ${unit}`);
    await waitForPoster(phone);
    await saveScreenshots(phone, `recap-${unit}-typical`, SIZE_VARIANTS);
  });
}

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

  await page.getByRole('switch').click();
  await saveScreenshots(phone, 'recap-all-private', SIZE_VARIANTS);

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
