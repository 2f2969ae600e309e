import { expect, openTab, readMoments, tapShutter, test, waitUntilSaved } from '../support';
import { createFriendPair } from '../support/friendPair';

test('a moment with default settings is hidden from a friend until it is shared', async ({
  backend,
  openPhone,
}) => {
  const { ada, ben } = await createFriendPair(backend);
  const benPhone = await openPhone({ account: ben });
  await tapShutter(benPhone);
  await waitUntilSaved(benPhone);
  expect(await readMoments(backend, ben)).toMatchObject([{ visibility: 'private' }]);

  const adaPhone = await openPhone({ account: ada });
  await openTab(adaPhone, 'Friends');

  const momentCard = adaPhone.page.getByRole('button', { name: 'Ben’s photo' });
  const activityItem = adaPhone.page.getByLabel('Ben shared a photo');
  await expect(adaPhone.page.getByText('A quiet day so far')).toBeVisible();
  await expect(momentCard).toBeHidden();
  await expect(activityItem).toBeHidden();

  await test.step('it appears when Ben shares it', async () => {
    await benPhone.page.getByRole('radio', { name: 'Friends' }).click();
    await expect(momentCard).toBeVisible();
    await expect(activityItem).toBeVisible();
  });

  await test.step('it disappears when Ben makes it private again', async () => {
    await benPhone.page.getByRole('radio', { name: 'Only me' }).click();
    await expect(momentCard).toBeHidden();
    await expect(activityItem).toBeHidden();
  });
});
