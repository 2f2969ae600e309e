import { expect, openTab, readAccount, saveScreenshots, test } from '../support';
import { getDateOptions } from '../support/dateOptions';
import { pressButton, waitForPoster, YEAR_TIMEOUT_MS } from './steps';

test('a leap year with a moment on every day', async ({ backend, openPhone }) => {
  test.slow();
  const account = await readAccount(backend, 'ines');
  const phone = await openPhone(getDateOptions(account, '2024-12-31'));
  const { page } = phone;
  await openTab(phone, 'Calendar');
  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(page.getByTestId('year-day-filled').locator('img')).toHaveCount(366, {
    timeout: YEAR_TIMEOUT_MS,
  });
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
