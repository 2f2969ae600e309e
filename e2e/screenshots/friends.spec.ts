import { MAX_FRIEND_COUNT } from '@fernday/domain';

import {
  createAccount,
  createFriendship,
  expect,
  openTab,
  saveScreenshots,
  test,
} from '../support';
import {
  createFriend,
  createFriends,
  createPerson,
  LONG_NAMES,
  shareMoment,
} from './friendFactories';
import { NOTIFICATIONS_DENIED, pressButton, SIZE_VARIANTS, STALLED_LATENCY_MS } from './steps';

const SHORT_NAMES =
  'Aiko Bea Cleo Dev Elif Finn Gus Hana Ivo Jun Kemi Leo Maya Nia Omar Pia Quinn Rui Sol Tomás Uma Vik Wren'.split(
    ' ',
  );

test('friends', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  const priya = await createFriend(backend, account, 'Priya Nair', 'ghost');
  const jonas = await createFriend(backend, account, 'Jonas', 'fox');
  const theo = await createFriend(backend, account, 'Theo', 'slime');
  await createFriend(backend, account, 'Mina', 'black-cat');
  await createFriends(backend, account, ['Ada', 'Luis']);
  const stranger = await createFriend(backend, priya, 'Kofi Mensah', 'frog');
  await createFriendship(backend, priya, jonas);
  await createFriendship(backend, await createPerson(backend, 'Noor Haddad'), account, 'pending');
  await shareMoment(backend, theo, 9);
  await shareMoment(backend, jonas, 7, { mediaType: 'video' });
  await shareMoment(backend, priya, 2, {
    note: 'He followed us for ten minutes.',
    taggedUserIds: [account.id, jonas.id, stranger.id],
  });
  const phone = await openPhone({ account, permissions: NOTIFICATIONS_DENIED });

  await openTab(phone, 'Friends');
  await phone.page.getByText('tagged you').waitFor();
  await saveScreenshots(phone, 'friends-full', SIZE_VARIANTS);

  await pressButton(phone, 'Accept Noor');
  await saveScreenshots(phone, 'friends-accept');
  await phone.setAirplaneMode(true);
  await pressButton(phone, /^Accept$/);
  await saveScreenshots(phone, 'friends-accept-error', SIZE_VARIANTS);
  await phone.setAirplaneMode(false);
  await pressButton(phone, 'Not now');

  await pressButton(phone, 'Priya Nair’s photo');
  await saveScreenshots(phone, 'friends-moment', SIZE_VARIANTS);
  await pressButton(phone, '3 people tagged');
  await saveScreenshots(phone, 'tags-sheet', SIZE_VARIANTS);

  await phone.setAirplaneMode(true);
  await phone.setAccent('rose');
  await openTab(phone, 'Friends');
  await saveScreenshots(phone, 'friends-offline');
});

test('friends at the limit, with long names', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  const friends = await createFriends(backend, account, [...LONG_NAMES, ...SHORT_NAMES]);
  await Promise.all(
    friends.slice(0, 4).map((friend, index) => shareMoment(backend, friend, index)),
  );
  await createFriendship(backend, await createPerson(backend, LONG_NAMES[0]), account, 'pending');
  await shareMoment(backend, account, 5, { taggedUserIds: friends.map(friend => friend.id) });
  const phone = await openPhone({ account, permissions: NOTIFICATIONS_DENIED });

  await saveScreenshots(phone, 'tags-long', SIZE_VARIANTS);
  await pressButton(phone, 'Tag friends');
  await saveScreenshots(phone, 'tag-picker-long');
  await phone.page.getByRole('checkbox', { name: 'Bea' }).hover();
  await phone.page.mouse.wheel(0, 2_000);
  await expect(phone.page.getByRole('checkbox', { name: 'Wren' })).toBeInViewport();
  await expect(phone.page.getByRole('button', { name: 'Done' })).toBeInViewport();
  await saveScreenshots(phone, 'tag-picker-scrolled', SIZE_VARIANTS);
  await pressButton(phone, 'Done');
  await pressButton(phone, `${MAX_FRIEND_COUNT} people tagged`);
  await saveScreenshots(phone, 'tags-sheet-long');

  await phone.restart();
  await openTab(phone, 'Friends');
  await saveScreenshots(phone, 'friends-long', SIZE_VARIANTS);
  await phone.page
    .getByText('Activity', { exact: true })
    .evaluate(heading => heading.scrollIntoView());
  await saveScreenshots(phone, 'friends-activity', SIZE_VARIANTS);

  await pressButton(phone, 'Add a friend');
  await saveScreenshots(phone, 'add-friend-limit');
});

test('friends without content', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  await shareMoment(backend, account, 0);
  const phone = await openPhone({ account, permissions: NOTIFICATIONS_DENIED });
  const { page } = phone;

  await pressButton(phone, 'Tag friends');
  await saveScreenshots(phone, 'tag-picker-empty');
  await pressButton(phone, 'Done');

  await openTab(phone, 'Friends');
  await saveScreenshots(phone, 'friends-empty', SIZE_VARIANTS);

  await createFriendship(backend, await createPerson(backend, 'Noor Haddad'), account, 'pending');
  await createFriendship(backend, account, await createPerson(backend, 'Theo', 'fox'), 'pending');
  await page.getByText('Theo', { exact: true }).waitFor();
  await saveScreenshots(phone, 'friends-requests', SIZE_VARIANTS);

  await createFriend(backend, account, 'Jonas', 'fox');
  await page.getByText('A quiet day').waitFor();
  await saveScreenshots(phone, 'friends-quiet', SIZE_VARIANTS);
});

test('friends before the first server response', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  await createFriends(backend, account, ['Ada', 'Luis', 'Mina']);
  const phone = await openPhone({ account, permissions: NOTIFICATIONS_DENIED });
  await phone.waitForNetworkIdle();
  await phone.setAirplaneMode(true);
  await phone.page.evaluate(async () => {
    const { storage } = window.phone.services;
    const keys = await storage.getAllKeys();
    await storage.removeMany(keys.filter(key => key.endsWith('/queries')));
  });

  await phone.restart('fernday://friends');
  await saveScreenshots(phone, 'friends-error');

  await phone.updateSettings({
    isAirplaneModeEnabled: false,
    networkLatencyMs: STALLED_LATENCY_MS,
  });
  await phone.restart('fernday://friends');
  await saveScreenshots(phone, 'friends-loading');
});
