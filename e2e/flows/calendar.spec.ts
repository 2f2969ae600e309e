import { addMonthsToKey } from '@fernday/domain';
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

test('the timeline loads older months as it scrolls, down to the first moment', async ({
  backend,
  openPhone,
}) => {
  const account = await createAccount(backend);
  const monthKeys = range(14).map(monthCount => addMonthsToKey('2023-01', monthCount));
  await createMoments(
    backend,
    account,
    monthKeys.map(monthKey => ({ localDate: `${monthKey}-10` })),
  );
  const phone = await openPhone({ account });
  const { page } = phone;
  await openTab(phone, 'Calendar');
  await page.getByRole('radio', { name: 'Timeline' }).click();
  await page.getByTestId('timeline-row').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(page.getByText('It all began on 10 Jan 2023')).toBeInViewport({ timeout: 250 });
  }).toPass();
});
