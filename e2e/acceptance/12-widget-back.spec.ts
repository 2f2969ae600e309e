import type { SeededMoment } from '../../dev/seed/moments';
import type { SeedBackend } from '../../dev/seed/seedBackend';
import {
  type Account,
  createAccount,
  createFriendship,
  createMoment,
  expect,
  getShutter,
  openTab,
  type Phone,
  pressBack,
  test,
} from '../support';

async function createFriendMoment(
  backend: SeedBackend,
  viewer: Account,
  displayName: string,
): Promise<SeededMoment> {
  const friend = await createAccount(backend, { displayName });
  await createFriendship(backend, viewer, friend);
  return createMoment(backend, friend, { visibility: 'friends', note: `A note by ${displayName}` });
}

async function tapWidgetTile(phone: Phone, name: string): Promise<void> {
  // The app downloads no thumbnail once it is suspended.
  await readFriendTileUrl(phone);
  await phone.showHomeScreen();
  await phone.page
    .getByRole('group', { name: 'Medium widget' })
    .getByRole('link', { name })
    .click();
}

/** Returns the URL with which a tap on the first friend's tile would launch a closed app. */
async function readFriendTileUrl({ page }: Phone): Promise<string | undefined> {
  const urlHandle = await page.waitForFunction(
    () => window.phone.widget.snapshotStore.getState().friendTiles[0]?.url,
  );
  return urlHandle.jsonValue();
}

async function expectBackToOpenToday(phone: Phone): Promise<void> {
  await pressBack(phone);
  await expect(phone.page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
  await expect(getShutter(phone)).toBeVisible();
}

test('back from a friend’s moment on the widget opens Today', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  await createFriendMoment(backend, account, 'Ada');
  const phone = await openPhone({ account });
  await openTab(phone, 'Calendar');

  await tapWidgetTile(phone, 'Ada’s moment');

  await expect(phone.page.getByText('A note by Ada')).toBeVisible();
  await expectBackToOpenToday(phone);
});

test('back opens Today when the tap launched the app', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  await createFriendMoment(backend, account, 'Ada');
  const phone = await openPhone({ account });
  const tileUrl = await readFriendTileUrl(phone);

  await phone.restart(tileUrl);

  await expect(phone.page.getByText('A note by Ada')).toBeVisible();
  await expectBackToOpenToday(phone);
});
