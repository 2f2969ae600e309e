import { addMonthsToKey } from '@fernday/domain';
import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { createAccount, createMoment, createMoments, expect, openTab, test } from '../support';
import { getDateOptions } from '../support/dateOptions';

test('a swipe that starts on a day with a moment changes the month and opens no moment', async ({
  backend,
  openPhone,
}) => {
  const account = await createAccount(backend);
  await createMoment(backend, account, { localDate: '2024-08-15' });
  await createMoment(backend, account, { localDate: '2024-09-09' });
  const phone = await openPhone({ ...getDateOptions(account, '2024-09-30'), firstWeekday: 1 });
  const { page } = phone;
  await openTab(phone, 'Calendar');

  await page
    .getByLabel('Monday 9 September')
    .dragTo(page.getByLabel('Sunday 15 September'), { steps: 8, force: true });

  await expect(page.getByRole('button', { name: 'Thursday 15 August' })).toBeInViewport();
});

test.describe('the timeline', () => {
  let page: Page;

  const getScrollOffset = () => page.getByTestId('timeline').evaluate(list => list.scrollTop);

  test.beforeEach(async ({ backend, openPhone }) => {
    const account = await createAccount(backend);
    const monthKeys = range(14).map(monthCount => addMonthsToKey('2023-01', monthCount));
    await createMoments(
      backend,
      account,
      monthKeys.map(monthKey => ({ localDate: `${monthKey}-10` })),
    );
    const phone = await openPhone({ account });
    page = phone.page;
    await openTab(phone, 'Calendar');
    await page.getByRole('radio', { name: 'Timeline' }).click();
    await page.getByTestId('timeline-row').first().hover();
  });

  test('reaches the first moment with one drag of its scrubber', async () => {
    await page
      .getByRole('slider', { name: 'Go to a month' })
      .dragTo(page.getByRole('tab', { name: 'Globe' }), { steps: 8 });

    await expect(page.getByLabel('Tuesday 10 January 2023')).toBeInViewport();
  });

  test('hides its header on a scroll down, and keeps its position under a day and a search', async () => {
    const searchButton = page.getByRole('button', { name: 'Search' });
    await page.mouse.wheel(0, 3_000);
    await expect(searchButton).not.toBeInViewport();
    await page.mouse.wheel(0, -30);
    await expect(searchButton).toBeInViewport({ ratio: 1 });
    const expectedOffset = await getScrollOffset();

    await page.getByLabel('Sunday 10 September 2023').click();
    await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
    expect(await getScrollOffset()).toBe(expectedOffset);
    await page.getByRole('button', { name: 'Back' }).click();
    await searchButton.click();
    await page.getByRole('button', { name: 'Close search' }).click();

    expect(await getScrollOffset()).toBe(expectedOffset);
  });
});
