import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { Emitter } from '@/lib/tasks/emitter';
import type { Clock } from '@/platform/clock';
import type { LocalNotification, Notifications } from '@/platform/notifications';
import type { Unsubscribe } from '@/platform/subscription';

import type { Device } from '../phone/device';

interface Schedule {
  entries: { notification: LocalNotification; deliveryTimeMs: number }[];
}

/** Shows notifications as banners. The schedule follows `clock` and survives a restart. */
export function createNotifications(
  { settings, systemUi }: Device,
  clock: Clock,
  notificationTaps: Emitter<string>,
): Notifications {
  const schedule = createStore(
    persist((): Schedule => ({ entries: [] }), { name: 'notification-schedule' }),
  );
  let timerCancellations: Unsubscribe[] = [];

  function showBanner(banner: LocalNotification): void {
    if (settings.getState().permissions.notifications === 'granted') {
      systemUi.setState({ banner });
    }
  }

  function removeEntries(ids: string[]): void {
    schedule.setState(({ entries }) => ({
      entries: entries.filter(({ notification }) => !ids.includes(notification.id)),
    }));
  }

  function restartTimers({ entries }: Schedule): void {
    timerCancellations.forEach(cancelTimer => cancelTimer());
    timerCancellations = entries.map(({ notification, deliveryTimeMs }) =>
      clock.setTimer(() => {
        removeEntries([notification.id]);
        showBanner(notification);
      }, deliveryTimeMs - clock.now().getTime()),
    );
  }

  restartTimers(schedule.getState());
  schedule.subscribe(restartTimers);

  return {
    showNotification: async notification => showBanner(notification),

    async scheduleNotification(notification, deliveryTime) {
      removeEntries([notification.id]);
      schedule.setState(({ entries }) => ({
        entries: [...entries, { notification, deliveryTimeMs: deliveryTime.getTime() }],
      }));
    },

    listScheduledIds: async () => schedule.getState().entries.map(entry => entry.notification.id),

    async cancelNotifications(ids) {
      removeEntries(ids);
      const { banner } = systemUi.getState();
      if (banner && ids.includes(banner.id)) {
        systemUi.setState({ banner: null });
      }
    },

    async cancelAllNotifications() {
      schedule.setState({ entries: [] });
      systemUi.setState({ banner: null });
    },

    onOpen: notificationTaps.subscribe,
  };
}
