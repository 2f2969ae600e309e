import { DAY_MS, getMomentId, getMomentLink } from '@fernday/domain';

import {
  createAccount,
  createMoment,
  expect,
  openTab,
  type Phone,
  readAccount,
  saveScreenshots,
  tapShutter,
  test,
  waitUntilQueued,
} from '../support';
import { getDateOptions } from '../support/dateOptions';
import { openRestoredCalendar, pressButton, SIZE_VARIANTS, YEAR_TIMEOUT_MS } from './steps';

const LONG_NOTE =
  'We took the slow train to the coast, missed our stop because of the view, and walked back along the dunes with our shoes in our hands. Chips on the harbour wall, one stolen by a gull. Grandpa told the lighthouse story again and nobody minded. Home late, sandy and completely happy';

async function openCalendar(phone: Phone, viewName = 'Month'): Promise<void> {
  await openRestoredCalendar(phone);
  await phone.page.getByRole('radio', { name: viewName }).click();
}

test('month', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await readAccount(backend, 'sam') });
  await openCalendar(phone);
  await saveScreenshots(phone, 'calendar-month-current');

  await pressButton(phone, 'Previous month');
  await saveScreenshots(phone, 'calendar-month-full', SIZE_VARIANTS);

  await pressButton(phone, /^\w+ \d{4}$/);
  await saveScreenshots(phone, 'calendar-month-picker', SIZE_VARIANTS);
});

test('timeline and search', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await readAccount(backend, 'sam') });
  const { page } = phone;
  await openCalendar(phone, 'Timeline');
  await saveScreenshots(phone, 'calendar-timeline-full', SIZE_VARIANTS);

  await pressButton(phone, 'Search and filter');
  await page.getByRole('textbox', { name: 'Search your moments' }).fill('morning');
  await page.getByRole('checkbox', { name: 'Calm' }).click();
  await saveScreenshots(phone, 'calendar-search-results', SIZE_VARIANTS);

  await page.getByRole('textbox', { name: 'Search your moments' }).fill('zeppelin');
  await saveScreenshots(phone, 'calendar-search-empty');
});

test('timeline with a long note', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  await createMoment(backend, account, {
    daysAgo: 1,
    mediaType: 'video',
    mood: 'loved',
    note: LONG_NOTE,
  });
  const phone = await openPhone({ account });
  await openCalendar(phone, 'Timeline');
  await saveScreenshots(phone, 'calendar-timeline-long-text', SIZE_VARIANTS);

  await pressButton(phone, 'Search and filter');
  await phone.page.getByRole('textbox', { name: 'Search your moments' }).fill('lighthouse');
  await saveScreenshots(phone, 'calendar-search-long-text');
});

test('year', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await readAccount(backend, 'sam') });
  await openCalendar(phone, 'Year');
  await saveScreenshots(phone, 'calendar-year-current');

  await pressButton(phone, 'Previous year');
  await expect(
    phone.page
      .getByLabel(/December.*photo/)
      .last()
      .locator('img'),
  ).toBeAttached({ timeout: YEAR_TIMEOUT_MS });
  await saveScreenshots(phone, 'calendar-year-previous', SIZE_VARIANTS);

  await phone.page.getByRole('radio', { name: 'Moods' }).click();
  await saveScreenshots(phone, 'calendar-year-moods');
});

test('scrolled timeline', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await readAccount(backend, 'sam') });
  const { page } = phone;
  await openCalendar(phone);
  await pressButton(phone, 'Previous month');
  await page.getByRole('radio', { name: 'Timeline' }).click();
  await saveScreenshots(phone, 'calendar-timeline-earlier-month');

  await page.getByTestId('timeline').hover();
  await page.mouse.wheel(0, 1_200);
  await saveScreenshots(phone, 'calendar-timeline-scrolled');
});

test('play', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await readAccount(backend, 'sam') });
  const { page } = phone;
  await openCalendar(phone);
  await pressButton(phone, 'Previous month');
  await phone.waitForNetworkIdle();
  await pressButton(phone, 'Play');
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^[3-9] of/);
  await pressButton(phone, 'Pause');
  await page.getByRole('slider').click();
  await saveScreenshots(phone, 'play-month', SIZE_VARIANTS);

  await phone.setAirplaneMode(true);
  await pressButton(phone, 'Close');
  await page.getByRole('radio', { name: 'Year' }).click();
  await pressButton(phone, 'Play');
  await expect(page.getByText('Offline · playing')).toBeVisible();
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuetext', /^1 of/);
  await pressButton(phone, 'Pause');
  await saveScreenshots(phone, 'play-offline');

  await pressButton(phone, 'Close');
  await page.getByRole('radio', { name: 'Month' }).click();
  await pressButton(phone, 'Previous month');
  await pressButton(phone, 'Play');
  await expect(page.getByText('These moments didn’t load')).toBeVisible();
  await saveScreenshots(phone, 'play-unavailable');
});

test('empty calendar', async ({ backend, openPhone }) => {
  const phone = await openPhone({ account: await createAccount(backend) });
  await openTab(phone, 'Calendar');
  await expect(phone.page.getByText('Your first moment starts today')).toBeVisible();
  await saveScreenshots(phone, 'calendar-empty', SIZE_VARIANTS);
});

test('restore that fails, loses the network and resumes', async ({
  consoleProblems,
  openPhone,
}) => {
  consoleProblems.allowMessage(/restore/i);
  const phone = await openPhone();
  const { page } = phone;
  await page.evaluate(() => {
    window.phone.services.repositories.moments.listMoments = () =>
      Promise.reject(new Error('The restore failed'));
  });
  await phone.signIn({ id: 'sam' });
  await openTab(phone, 'Calendar');
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await saveScreenshots(phone, 'calendar-error');

  await page.evaluate(() => {
    window.phone.services.repositories.moments.listMoments = () => new Promise(() => {});
  });
  await phone.setAirplaneMode(true);
  await saveScreenshots(phone, 'calendar-restore-offline');

  await phone.setAirplaneMode(false);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshots(phone, 'calendar-loading');
});

test('paused restore', async ({ backend, consoleProblems, openPhone }) => {
  consoleProblems.allowMessage(/restore/i);
  const account = await createAccount(backend);
  const localDates = ['2024-09-27', '2024-09-26', '2024-09-22', '2024-09-18', '2024-09-03'];
  for (const [mediaIndex, localDate] of localDates.entries()) {
    await createMoment(backend, account, { localDate, mediaIndex });
  }
  const phone = await openPhone({ ...getDateOptions(account, '2024-09-28'), account: undefined });
  const { page } = phone;
  await page.evaluate(() => {
    const { moments } = window.phone.services.repositories;
    const { listMoments } = moments;
    moments.listMoments = (ownerId, beforeDate) =>
      beforeDate > '2024-09-18'
        ? listMoments(ownerId, beforeDate, 4)
        : Promise.reject(new Error('The restore failed'));
  });
  await phone.signIn(account);
  await openTab(phone, 'Calendar');
  await expect(page.getByLabel('Tuesday 3 September, not restored yet')).toBeVisible();
  await saveScreenshots(phone, 'calendar-month-unrestored');

  await phone.setAirplaneMode(true);
  await pressButton(phone, /^\w+ \d{4}$/);
  await saveScreenshots(phone, 'calendar-month-picker-unrestored');
  await pressButton(phone, 'This month');
  await page.getByRole('radio', { name: 'Year' }).click();
  await saveScreenshots(phone, 'calendar-year-unrestored');
  await page.getByRole('radio', { name: 'Timeline' }).click();
  await saveScreenshots(phone, 'calendar-timeline-unrestored');
  await pressButton(phone, 'Search and filter');
  await page.getByRole('textbox', { name: 'Search your moments' }).fill('zeppelin');
  await saveScreenshots(phone, 'calendar-search-unrestored');
  await pressButton(phone, 'Close search');
  await page.getByRole('radio', { name: 'Year' }).click();
  await pressButton(phone, 'Poster');
  await saveScreenshots(phone, 'recap-unrestored');
  await phone.openUrl(getMomentLink(getMomentId(account.id, '2024-09-03')));
  await saveScreenshots(phone, 'moment-unrestored');
});

test('offline with captures that have not uploaded', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  await createMoment(backend, account, { daysAgo: 1, mediaType: 'video', mood: 'happy' });
  const phone = await openPhone({ account });
  const { page } = phone;
  await openCalendar(phone);
  await phone.waitForNetworkIdle();
  await phone.setAirplaneMode(true);

  await openTab(phone, 'Today');
  for (const dayCount of [0, 4]) {
    await phone.setTime(new Date(Date.now() + dayCount * DAY_MS));
    await tapShutter(phone);
    await waitUntilQueued(phone);
  }

  await openCalendar(phone);
  await saveScreenshots(phone, 'calendar-month-offline', SIZE_VARIANTS);
  await page.getByRole('radio', { name: 'Timeline' }).click();
  await saveScreenshots(phone, 'calendar-timeline-offline');
});

test('On this day at the end of February', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  const localDates = ['2024-02-28', '2024-02-29', '2025-01-28', '2025-01-30', '2025-01-31'];
  for (const [mediaIndex, localDate] of localDates.entries()) {
    await createMoment(backend, account, { localDate, mediaIndex });
  }
  const phone = await openPhone(getDateOptions(account, '2025-02-28'));
  await phone.page.getByText('On this day').evaluate(heading => heading.scrollIntoView());
  await saveScreenshots(phone, 'on-this-day-full', SIZE_VARIANTS);
});
