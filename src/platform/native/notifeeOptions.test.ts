import { FRIENDS_LINK } from '@fernday/domain';

import type { LocalNotification } from '@/platform/notifications';

import { buildNotifeeChannel, buildNotifeeNotification } from './notifeeOptions';

const notification: LocalNotification = {
  id: 'request-ada',
  channel: 'friends',
  title: '<b>Ada',
  body: 'Ada & Ben',
  url: FRIENDS_LINK,
};

it('escapes HTML on Android', () => {
  expect(buildNotifeeNotification(notification, 'android')).toMatchObject({
    title: '&lt;b>Ada',
    body: 'Ada &amp; Ben',
  });
});

it('leaves the text unchanged on iOS', () => {
  expect(buildNotifeeNotification(notification, 'ios')).toMatchObject({
    title: '<b>Ada',
    body: 'Ada & Ben',
  });
});

it.each(['android', 'ios'] as const)('plays the system sound on %s', platform => {
  expect(buildNotifeeNotification(notification, platform)[platform]?.sound).toBe('default');
});

it('gives an Android channel the system sound', () => {
  expect(buildNotifeeChannel('reminders').sound).toBe('default');
});

it('has Android remove a notification after displayDurationMs', () => {
  const { android } = buildNotifeeNotification(
    { ...notification, displayDurationMs: 60_000 },
    'android',
  );

  expect(android?.timeoutAfter).toBe(60_000);
});
