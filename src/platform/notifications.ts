import type { Unsubscribe } from './subscription';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channel: 'reminders' | 'friends' | 'uploads';
  title: string;
  body: string;
  /** The `fernday://` URL that a tap opens. */
  url: string;
  /** Android removes the notification this long after its delivery. iOS has no such timeout. */
  displayDurationMs?: number;
}

export interface Notifications {
  showNotification(notification: LocalNotification): Promise<void>;
  /** `deliveryTime` must be in the future. */
  scheduleNotification(notification: LocalNotification, deliveryTime: Date): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Removes scheduled and displayed notifications. Unknown ids are ignored. */
  cancelNotifications(ids: string[]): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Reports the `url` of each tapped notification, including the one that launched the app. */
  onOpen(handler: (url: string) => void): Unsubscribe;
}
