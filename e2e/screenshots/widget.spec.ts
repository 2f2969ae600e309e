import {
  createAccount,
  createFriendship,
  createMoment,
  expect,
  saveScreenshots,
  test,
} from '../support';
import { NOTIFICATIONS_DENIED } from './steps';

test('widget', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  const phone = await openPhone({ account, permissions: NOTIFICATIONS_DENIED });
  const tiles = phone.page.getByRole('group', { name: 'Medium widget' }).getByRole('link');
  await phone.waitForNetworkIdle();
  await phone.showHomeScreen();
  await saveScreenshots(phone, 'widget-empty');

  for (const [mediaIndex, avatarValue] of ['ghost', 'fox', 'slime'].entries()) {
    const friend = await createAccount(backend, { avatarValue });
    await createFriendship(backend, account, friend);
    await createMoment(backend, friend, { visibility: 'friends', mediaIndex });
  }
  await phone.runBackgroundTask();
  await expect(tiles).toHaveCount(4);
  await saveScreenshots(phone, 'widget-before-capture');

  await createMoment(backend, account, { mediaIndex: 7 });
  await phone.openApp();
  await phone.page.waitForFunction(() => window.phone.widget.snapshotStore.getState().ownTile);
  await phone.showHomeScreen();
  await expect(tiles.first()).toHaveAccessibleName('Your moment for today');
  await saveScreenshots(phone, 'widget-full', { variants: ['small'] });
});
