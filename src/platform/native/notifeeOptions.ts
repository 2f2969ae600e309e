import { notificationChannelNames } from '@fernday/strings';
import type { AndroidChannel, Notification } from '@notifee/react-native';
import type { PlatformOSType } from 'react-native';

import type { LocalNotification } from '@/platform/notifications';

/** Notifee's default is no sound, and without a sound an iPhone does not vibrate either. */
const SYSTEM_SOUND = 'default';

/** On Android, Notifee parses text as HTML, and the text can contain a friend's name. */
function escapeText(text: string, platform: PlatformOSType): string {
  return platform === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

export function buildNotifeeChannel(channel: LocalNotification['channel']): AndroidChannel {
  return { id: channel, name: notificationChannelNames[channel], sound: SYSTEM_SOUND };
}

export function buildNotifeeNotification(
  { id, channel, title, body, url, displayDurationMs }: LocalNotification,
  platform: PlatformOSType,
): Notification {
  return {
    id,
    title: escapeText(title, platform),
    body: escapeText(body, platform),
    data: { url },
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      // Android 7 has no channels.
      sound: SYSTEM_SOUND,
      // Without pressAction, a tap does not open the app.
      pressAction: { id: 'default' },
      ...(displayDurationMs !== undefined && { timeoutAfter: displayDurationMs }),
    },
    ios: { sound: SYSTEM_SOUND },
  };
}
