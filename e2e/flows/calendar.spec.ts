import { addMonthsToKey } from '@fernday/domain';

import { createAccount, createMoment, expect, test } from '../support';
import { getDateOptions } from '../support/dateOptions';

test('a swipe that starts on a kept day changes the month and opens no moment', async ({
  backend,
  openPhone,
}) => {
  const account = await createAccount(backend);
  await createMoment(backend, account, { localDate: '2024-08-15' });
  await createMoment(backend, account, { localDate: '2024-09-09' });
  const { page } = await openPhone({ ...getDateOptions(account, '2024-09-30'), firstWeekday: 1 });
  await page.getByRole('tab', { name: 'Calendar' }).click();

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
  for (let monthCount = 0; monthCount < 14; monthCount += 1) {
    await createMoment(backend, account, {
      localDate: `${addMonthsToKey('2023-01', monthCount)}-10`,
    });
  }
  const { page } = await openPhone({ account });
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByRole('radio', { name: 'Timeline' }).click();
  await page.getByTestId('timeline-row').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(page.getByText('It all began on 10 Jan 2023')).toBeInViewport({ timeout: 250 });
  }).toPass();
});
