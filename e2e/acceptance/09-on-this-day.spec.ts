import { createAccount, createMoment, expect, test } from '../support';
import { getDateOptions } from '../support/dateOptions';

test('Today shows the moment from exactly one year ago', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  const moment = await createMoment(backend, account, {
    localDate: '2024-10-23',
    note: 'First frost on the ferns.',
  });
  // A fixed date, because the real one may be 29 February, which has no date a year before it.
  const phone = await openPhone(getDateOptions(account, '2025-10-23'));

  const card = phone.page.getByRole('button', { name: 'A year ago, 23 Oct 2024' });
  await expect(card.getByTestId(moment.thumbKey)).toBeVisible();
  await expect(card).toContainText('First frost on the ferns.');
  await card.click();

  await expect(phone.page.getByRole('heading', { name: /October.* 2024/ })).toBeVisible();
});
