import { addLocalDays } from '@fernday/domain';

import { generateMomentOptions } from '../../dev/seed/history';
import { createMoments } from '../../dev/seed/moments';
import { runWithoutTriggers, type SeedBackend } from '../../dev/seed/seedBackend';
import { type Account, createAccount, expect, openTab, saveScreenshots, test } from '../support';
import { getDateOptions } from '../support/dateOptions';
import { pressButton, waitForPoster } from './steps';

/** Creates an account with a moment on each of the 366 days of 2024. */
async function createCompleteAccount(backend: SeedBackend): Promise<Account> {
  const account = await createAccount(backend, { createdAt: 0 });
  const optionsList = Array.from({ length: 366 }, (_, index) => ({
    ...generateMomentOptions(account, index),
    localDate: addLocalDays('2024-01-01', index),
  }));
  await runWithoutTriggers(backend, () => createMoments(backend, account, optionsList));
  return account;
}

test('a leap year with a moment on every day', async ({ backend, openPhone }) => {
  const account = await createCompleteAccount(backend);
  const phone = await openPhone(getDateOptions(account, '2024-12-31'));
  const { page } = phone;
  await openTab(phone, 'Calendar');
  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(page.getByTestId('year-day-filled').locator('img')).toHaveCount(366);
  await saveScreenshots(phone, 'calendar-year-complete');

  await pressButton(phone, 'Poster');
  await page.getByRole('radio', { name: 'Month' }).click();
  await pressButton(phone, 'Previous month');
  for (const unit of ['week', 'month', 'year']) {
    await page.getByRole('radio', { name: unit }).click();
    await waitForPoster(phone);
    await saveScreenshots(phone, `recap-${unit}-complete`);
  }
});
