import {
  getMonthKey,
  getReminderId,
  MINUTE_MS,
  REMINDER_ID_PREFIX,
  type User,
} from '@fernday/domain';
import isEqual from 'fast-deep-equal';
import type { StoreApi } from 'zustand/vanilla';

import type { Journal } from '@/lib/journal/journalTypes';
import { replaceSchedule, type ScheduledNotification } from '@/lib/notifications/replaceSchedule';
import { type ScheduleUpdates, startScheduleUpdates } from '@/lib/notifications/scheduleUpdates';
import type { Services } from '@/lib/services';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { subscribeToTicks } from '@/lib/time/subscribeToTicks';

import { recordDeliveryTimes } from './deliveryTimes';
import { writeHandledDates } from './isReminderHandled';
import { listReminderDates, listReminders, type ReminderInputs } from './reminders';

type ReminderServices = Pick<
  Services,
  'appState' | 'clock' | 'logger' | 'notifications' | 'permissions' | 'storage'
>;

interface ReminderSources {
  userId: string;
  userStore: StoreApi<User>;
  journal: Journal;
}

/** Reads the journal on the phone, so a capture that has not been uploaded also counts. */
async function readInputs(
  { clock, permissions }: ReminderServices,
  { journal, userStore }: ReminderSources,
): Promise<ReminderInputs> {
  const isPermitted = (await permissions.getStatus('notifications')) === 'granted';
  const timeZone = clock.getTimeZone();
  const dates = listReminderDates(clock.now(), timeZone);
  await journal.loadMonths([...new Set(dates.map(getMonthKey))]);
  return {
    dates,
    capturedDates: dates.filter(localDate => journal.getEntry(localDate)),
    reminderTime: isPermitted ? userStore.getState().reminderTime : null,
    timeZone,
  };
}

/** Keeps a reminder scheduled for each coming date without a moment. */
export function startReminders(
  services: ReminderServices,
  sources: ReminderSources,
): ScheduleUpdates {
  const { clock, notifications } = services;
  let appliedState: { inputs: ReminderInputs; schedule: ScheduledNotification[] } | null = null;

  async function applyInputs(inputs: ReminderInputs): Promise<void> {
    const appliedSchedule = appliedState?.schedule;
    // Stays null after a failure, so the next run schedules every reminder again.
    appliedState = null;
    await writeHandledDates(services, sources.userId, inputs.dates);
    // A capture also dismisses a reminder that has already been delivered.
    await notifications.cancelNotifications(inputs.capturedDates.map(getReminderId));
    const reminders = listReminders(inputs, clock.now());
    const schedule = await recordDeliveryTimes(services, sources.userId, reminders);
    await replaceSchedule(services, REMINDER_ID_PREFIX, schedule, appliedSchedule);
    appliedState = { inputs, schedule };
  }

  async function reconcileReminders(): Promise<void> {
    const inputs = await readInputs(services, sources);
    if (!isEqual(inputs, appliedState?.inputs)) {
      await applyInputs(inputs);
    }
  }

  return startScheduleUpdates(services, 'reminders', reconcileReminders, updateSchedule =>
    combineUnsubscribes([
      sources.journal.store.subscribe(updateSchedule),
      sources.userStore.subscribe(updateSchedule),
      // The permission and the time zone change without an event of their own.
      subscribeToTicks(services, MINUTE_MS, updateSchedule),
    ]),
  );
}
