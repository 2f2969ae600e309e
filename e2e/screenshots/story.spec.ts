import {
  createAccount,
  createFriendship,
  createHistory,
  openTab,
  pressBack,
  saveScreenshots,
  test,
} from '../support';
import { createFriend, createPerson, LONG_NAMES, shareMoment } from './friendFactories';
import { NOTIFICATIONS_DENIED, pressButton, SIZE_VARIANTS, STALLED_LATENCY_MS } from './steps';

test('story', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  const jonas = await createFriend(backend, account, 'Jonas', 'fox');
  await createHistory(backend, jonas, 8, { visibility: 'friends' });
  const { mediaKey } = await shareMoment(backend, jonas, 1, {
    note: 'No wind for two hours and nobody minded.',
    taggedUserIds: [account.id],
  });
  await createHistory(backend, account, 4, { visibility: 'friends', taggedUserIds: [jonas.id] });
  const phone = await openPhone({ account, permissions: NOTIFICATIONS_DENIED });
  await openTab(phone, 'Friends');
  await phone.page.getByTestId(mediaKey).waitFor();

  await phone.setAirplaneMode(true);
  await pressButton(phone, 'Jonas’s story');
  await saveScreenshots(phone, 'story-offline');

  await phone.setAirplaneMode(false);
  await phone.restart('fernday://friends');
  await pressButton(phone, 'Jonas’s story');
  await phone.page.getByRole('button', { name: 'Jonas’s photo' }).nth(3).waitFor();
  await saveScreenshots(phone, 'story-full', SIZE_VARIANTS);
  await phone.page.getByRole('radio', { name: 'Together' }).click();
  await saveScreenshots(phone, 'story-together');

  await pressButton(phone, 'More');
  await saveScreenshots(phone, 'story-menu');
  await pressButton(phone, 'Remove friend');
  await saveScreenshots(phone, 'story-remove');
  await pressButton(phone, 'Cancel');

  await pressButton(phone, 'More');
  await pressButton(phone, 'Report');
  await saveScreenshots(phone, 'story-report', SIZE_VARIANTS);
});

test('story without moments', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  await createFriend(backend, account, LONG_NAMES[0], 'penguin');
  await createFriend(backend, account, 'Theo', 'slime');
  await createFriendship(backend, await createPerson(backend, 'Noor Haddad'), account, 'pending');
  const phone = await openPhone({ account, permissions: NOTIFICATIONS_DENIED });
  await openTab(phone, 'Friends');

  await pressButton(phone, `${LONG_NAMES[0]}’s story`);
  await phone.page.getByText('Nothing shared yet').waitFor();
  await saveScreenshots(phone, 'story-empty', SIZE_VARIANTS);
  await phone.page.getByRole('radio', { name: 'Together' }).click();
  await saveScreenshots(phone, 'story-together-empty');
  await pressBack(phone);

  await pressButton(phone, 'Noor Haddad, Wants to be friends');
  await saveScreenshots(phone, 'story-request', SIZE_VARIANTS);
  await pressButton(phone, 'More');
  await pressButton(phone, 'Block');
  await saveScreenshots(phone, 'story-block');
  await pressButton(phone, 'Block');
  await phone.page.getByText('Unblock').waitFor();
  await saveScreenshots(phone, 'story-blocked');
  await pressBack(phone);

  await phone.updateSettings({ networkLatencyMs: STALLED_LATENCY_MS });
  await pressButton(phone, 'Theo’s story');
  await saveScreenshots(phone, 'story-loading');
});
