import {
  captureOffline,
  expect,
  openTab,
  readMoments,
  test,
  waitUntilQueued,
  waitUntilSaved,
} from '../support';
import { createFriendPair } from '../support/friendPair';

test('a moment captured and tagged offline reaches a friend after reconnecting', async ({
  backend,
  openPhone,
}) => {
  const { ada, ben } = await createFriendPair(backend);
  const adaPhone = await openPhone({ account: ada });
  await openTab(adaPhone, 'Friends');
  const benPhone = await openPhone({ account: ben });

  await test.step('Ben’s phone caches Ada’s profile', async () => {
    await openTab(benPhone, 'Friends');
    await benPhone.page.getByRole('button', { name: 'Ada’s story' }).waitFor();
    await openTab(benPhone, 'Today');
  });

  await test.step('Ben captures and tags in airplane mode', async () => {
    const { page } = benPhone;
    await captureOffline(benPhone);
    await page.getByRole('radio', { name: 'Friends' }).click();
    await page.getByRole('button', { name: 'Tag friends', exact: true }).click();
    await page.getByRole('checkbox', { name: 'Ada' }).click();
    await page.getByRole('button', { name: 'Done' }).click();
    await waitUntilQueued(benPhone);
    expect(await readMoments(backend, ben)).toEqual([]);
  });

  await benPhone.setAirplaneMode(false);

  await waitUntilSaved(benPhone);
  const momentCard = adaPhone.page.getByRole('button', { name: 'Ben’s photo' });
  await expect(momentCard.getByTestId(/\.thumb\.jpg$/)).toBeVisible();
  await expect(adaPhone.page.getByLabel('Ben tagged you')).toBeVisible();
});
