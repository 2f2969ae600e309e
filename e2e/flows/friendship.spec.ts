import { FRIENDS_LINK, getMomentLink } from '@fernday/domain';

import { PHONE_SIZES } from '../../dev/preview/phone/phoneSizes';
import {
  createAccount,
  createFriendship,
  createMoment,
  expect,
  openTab,
  type Phone,
  pressBack,
  test,
} from '../support';
import { createFriendPair } from '../support/friendPair';

function countCachedFiles({ page }: Phone, userId: string): Promise<number> {
  return page.evaluate(async id => {
    const { fileSystem } = window.phone.services;
    const files = await fileSystem.listFiles(`${fileSystem.cacheDirectory}/accounts/${id}/media`);
    return files.length;
  }, userId);
}

test('a friendship grants access from its acceptance to its removal', async ({
  backend,
  openPhone,
}) => {
  const ada = await createAccount(backend, { displayName: 'Ada' });
  const ben = await createAccount(backend, { displayName: 'Ben' });
  await createMoment(backend, ben, { visibility: 'friends' });
  const benPhone = await openPhone({ account: ben });
  const adaPhone = await openPhone({ account: ada });
  const momentCard = adaPhone.page.getByRole('button', { name: 'Ben’s photo' });

  await test.step('Ada sends a request by handle', async () => {
    const { page } = adaPhone;
    await openTab(adaPhone, 'Friends');
    await page.getByRole('button', { name: 'Add by username' }).click();
    await page.getByRole('textbox', { name: 'Username or invite code' }).fill(`@${ben.handle}`);
    await page.keyboard.press('Enter');
    await page.getByRole('button', { name: 'Add friend' }).click();
  });

  await test.step('Ben accepts from the notification', async () => {
    const { page } = benPhone;
    await page.getByTestId('notification-banner').getByText('Ada wants to be friends').click();
    await pressBack(adaPhone);
    await page.getByRole('button', { name: 'Accept Ada’s request' }).click();
    await expect(momentCard).toBeHidden();
    await page.getByRole('button', { name: 'Accept', exact: true }).click();
    await expect(momentCard).toBeVisible();
  });

  await test.step('Ben removes Ada while she views his moment', async () => {
    const { page } = benPhone;
    await momentCard.click();
    await page.getByRole('button', { name: 'Ada’s story' }).click();
    await page.getByRole('button', { name: 'More' }).click();
    await page.getByRole('button', { name: 'Remove friend' }).click();
    await page.getByRole('button', { name: 'Remove', exact: true }).click();
    await expect(adaPhone.page.getByText('no longer available')).toBeVisible();
  });
});

test('a sealed moment that turns private leaves an open story and the disk', async ({
  backend,
  openPhone,
}) => {
  const { ada, ben } = await createFriendPair(backend);
  const moment = await createMoment(backend, ben, { daysAgo: 5, visibility: 'friends' });
  const adaPhone = await openPhone({ account: ada });
  await openTab(adaPhone, 'Friends');
  await adaPhone.page.getByRole('button', { name: 'Ben’s story' }).click();
  await expect.poll(() => countCachedFiles(adaPhone, ada.id)).toBe(2);

  const benPhone = await openPhone({ account: ben });
  await benPhone.openUrl(getMomentLink(moment.id));
  await benPhone.page.getByRole('button', { name: 'Visible to: Friends' }).click();
  await benPhone.page.getByRole('radio', { name: 'Only me' }).click();

  await expect(adaPhone.page.getByText('Nothing shared yet')).toBeVisible();
  await expect.poll(() => countCachedFiles(adaPhone, ada.id)).toBe(0);
});

test('a request’s link scrolls it into view on a small phone', async ({ backend, openPhone }) => {
  const { ada } = await createFriendPair(backend);
  const cleo = await createAccount(backend, { displayName: 'Cleo' });
  await createFriendship(backend, cleo, ada, 'pending');
  const { openUrl, page } = await openPhone({ account: ada });
  await page.setViewportSize(PHONE_SIZES.small);

  await openUrl(FRIENDS_LINK);

  const acceptButton = page.getByRole('button', { name: 'Accept Cleo’s request' });
  await expect(acceptButton).toBeInViewport({ ratio: 1 });
});

test('a friend’s new name shows on an open Friends tab', async ({ backend, openPhone }) => {
  const { ada, ben } = await createFriendPair(backend);
  const phone = await openPhone({ account: ada });
  await openTab(phone, 'Friends');
  await phone.page.getByRole('button', { name: 'Ben’s story' }).waitFor();

  await backend.firestore.doc(`users/${ben.id}`).update({ displayName: 'Dr. A B' });

  await expect(phone.page.getByRole('button', { name: 'Dr. A B’s story' })).toBeVisible();
});
