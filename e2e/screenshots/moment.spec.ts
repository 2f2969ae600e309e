import { DAY_MS, getMomentId, getMomentLink } from '@fernday/domain';

import {
  captureOffline,
  createAccount,
  createFriendship,
  createMoment,
  getToday,
  saveScreenshots,
  test,
} from '../support';
import { NOTIFICATIONS_DENIED, pressButton, SIZE_VARIANTS, STALLED_LATENCY_MS } from './steps';

const DETAILS = {
  note: 'No wind for two hours and nobody minded.',
  mood: 'calm',
  place: { lat: 54.32, lon: 10.14, label: '54.32° N, 10.14° E' },
  visibility: 'friends',
} as const;

test('own moments', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  await createMoment(backend, account, {
    ...DETAILS,
    daysAgo: 400,
    mediaType: 'video',
    note: `${DETAILS.note} `.repeat(7).slice(0, 280),
  });
  const sealedMoment = await createMoment(backend, account, {
    ...DETAILS,
    daysAgo: 3,
    mediaIndex: 8,
  });
  await createMoment(backend, account, { ...DETAILS, mediaIndex: 2 });
  const phone = await openPhone({ account });
  await phone.openUrl(getMomentLink(sealedMoment.id));
  await saveScreenshots(phone, 'moment-sealed', SIZE_VARIANTS);

  await pressButton(phone, 'Visible to');
  await saveScreenshots(phone, 'moment-visibility-sheet');
  await pressButton(phone, 'Done');

  await pressButton(phone, 'Show the whole photo');
  await saveScreenshots(phone, 'moment-media-viewer');
  await pressButton(phone, 'Close');

  await pressButton(phone, 'Earlier moment');
  await saveScreenshots(phone, 'moment-video-long-note');

  await pressButton(phone, 'Later moment');
  await pressButton(phone, 'Later moment');
  await saveScreenshots(phone, 'moment-draft');
  await pressButton(phone, 'More');
  await saveScreenshots(phone, 'moment-menu');
  await pressButton(phone, 'Delete moment');
  await saveScreenshots(phone, 'moment-delete-sheet');
});

test('a moment that is only on this phone', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  const phone = await openPhone({ account, permissions: NOTIFICATIONS_DENIED });
  await captureOffline(phone);
  await phone.updateSettings({ clockOffsetMs: 4 * DAY_MS });
  await phone.openUrl(getMomentLink(getMomentId(account.id, getToday(account))));
  await saveScreenshots(phone, 'moment-local-only');
});

test('a friend’s moment', async ({ backend, openPhone }) => {
  const account = await createAccount(backend);
  const friend = await createAccount(backend, { displayName: 'Jonas', avatarValue: 'fox' });
  await createFriendship(backend, account, friend);
  const moment = await createMoment(backend, friend, {
    ...DETAILS,
    daysAgo: 2,
    mediaIndex: 8,
    taggedUserIds: [account.id],
  });
  const phone = await openPhone({ account });
  await phone.openUrl(getMomentLink(moment.id));
  await phone.page.getByText(DETAILS.note).waitFor();
  await saveScreenshots(phone, 'moment-friend', { variants: ['small'] });

  await phone.openUrl(getMomentLink(getMomentId(friend.id, '2020-01-01')));
  await phone.page.getByText('no longer available').waitFor();
  await saveScreenshots(phone, 'moment-unavailable');

  await phone.updateSettings({ networkLatencyMs: STALLED_LATENCY_MS });
  await phone.openUrl(getMomentLink(getMomentId(friend.id, '2020-01-02')));
  await saveScreenshots(phone, 'moment-loading');

  await phone.setAirplaneMode(true);
  await saveScreenshots(phone, 'moment-offline');
});
