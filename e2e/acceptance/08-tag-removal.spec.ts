import { getMomentLink } from '@fernday/domain';

import { createAccount, createFriendship, createMoment, expect, openTab, test } from '../support';
import { createFriendPair } from '../support/friendPair';

test('“Remove me” on a sealed moment lowers the badge count for both people', async ({
  backend,
  openPhone,
}) => {
  const { ada, ben } = await createFriendPair(backend);
  const cleo = await createAccount(backend, { displayName: 'Cleo' });
  await createFriendship(backend, ben, cleo);
  const moment = await createMoment(backend, ben, {
    daysAgo: 3,
    visibility: 'friends',
    taggedUserIds: [ada.id, cleo.id],
  });
  const benPhone = await openPhone({ account: ben });
  await benPhone.openUrl(getMomentLink(moment.id));
  await expect(benPhone.page.getByRole('button', { name: '2 people tagged' })).toBeVisible();

  const adaPhone = await openPhone({ account: ada });
  const { page } = adaPhone;
  await openTab(adaPhone, 'Friends');
  await page.getByRole('button', { name: 'Ben’s story' }).click();
  await page.getByRole('button', { name: 'Ben’s photo' }).click();
  await expect(page.getByText('Sealed', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: '2 people tagged' }).click();

  await page.getByRole('button', { name: 'Remove me' }).click();

  await expect(page.getByRole('button', { name: '1 person tagged' })).toHaveText(/^1/);
  await expect(benPhone.page.getByRole('button', { name: '1 person tagged' })).toBeVisible();
});
