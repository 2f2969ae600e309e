import { createEmitter } from '@/lib/tasks/emitter';
import type { LocalNotification, Notifications } from '@/platform/notifications';

export interface FakeNotifications extends Notifications {
  /** By notification id. */
  readonly scheduled: Map<string, LocalNotification & { deliveryTime: Date }>;
  readonly displayed: Map<string, LocalNotification>;
  /** Simulates a tap on a notification with `url`. */
  openNotification(url: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  const scheduled: FakeNotifications['scheduled'] = new Map();
  const displayed: FakeNotifications['displayed'] = new Map();
  const emitter = createEmitter<string>();

  async function cancelNotifications(ids: string[]): Promise<void> {
    for (const id of ids) {
      scheduled.delete(id);
      displayed.delete(id);
    }
  }

  return {
    scheduled,
    displayed,
    openNotification: emitter.emit,
    onOpen: emitter.subscribe,
    showNotification: async notification => void displayed.set(notification.id, notification),
    listScheduledIds: async () => [...scheduled.keys()],
    cancelNotifications,
    cancelAllNotifications: () => cancelNotifications([...scheduled.keys(), ...displayed.keys()]),

    async scheduleNotification(notification, deliveryTime) {
      scheduled.set(notification.id, { ...notification, deliveryTime });
    },
  };
}
