import { createAccount, createMoment, expect, openTab, pressBack, test } from '../support';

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
