import notifee, {
  AlarmType,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { LocalNotification, Notifications } from '@/platform/notifications';

import { buildNotifeeChannel, buildNotifeeNotification } from './notifeeOptions';
import { createUrlEmitter } from './urlEmitter';

/** Also creates the Android channel, without which the notification is dropped. */
async function prepareNotification(notification: LocalNotification): Promise<Notification> {
  await notifee.createChannel(buildNotifeeChannel(notification.channel));
  return buildNotifeeNotification(notification, Platform.OS);
}

/** Call once, while the entry file loads: Android drops a background event that has no handler. */
export function createNotifications(): Notifications {
  const openedUrls = createUrlEmitter();
  const openedIds = new Set<string | undefined>();

  function openNotification({ id, data }: Notification): void {
    openedIds.add(id);
    openedUrls.emitUrl(String(data?.url));
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) {
      openNotification(detail.notification);
    }
  }

  /** Android keeps returning the launch notification, and may also have sent it as an event. */
  async function openInitialNotification(): Promise<void> {
    const initial = await notifee.getInitialNotification();
    if (initial && !openedIds.has(initial.notification.id)) {
      openNotification(initial.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async showNotification(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },

    async scheduleNotification(notification, deliveryTime) {
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: deliveryTime.getTime(),
        // An exact alarm needs a special permission, and is silently dropped without it.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },

    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelNotifications: ids => notifee.cancelAllNotifications(ids),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),

    onOpen(handler) {
      // iOS reports the launch notification as an event.
      if (Platform.OS === 'android') {
        void openInitialNotification();
      }
      return openedUrls.subscribe(handler);
    },
  };
}
