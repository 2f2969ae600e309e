import { getMonthKey, getReminderId, MINUTE_MS, REMINDER_ID_PREFIX } from '@fernday/domain';
import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';

import { replaceSchedule } from '@/lib/notifications/replaceSchedule';
import type { Services } from '@/lib/services';
import type { Session } from '@/lib/session/sessionTypes';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { subscribeToTicks } from '@/lib/time/subscribeToTicks';

import { writeHandledDates } from './isReminderHandled';
import { listReminderDates, listReminders, type ReminderInputs } from './reminders';

type ReminderServices = Pick<
  Services,
  'appState' | 'clock' | 'logger' | 'notifications' | 'permissions' | 'storage'
>;
type ReminderSession = Pick<Session, 'journal' | 'userId' | 'userStore'>;

/** Reads the journal on the phone, so a capture that has not been uploaded also counts. */
async function readInputs(
  { clock, permissions }: ReminderServices,
  { journal, userStore }: ReminderSession,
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

/**
 * Keeps a reminder scheduled for each coming date without a moment. The returned function stops
 * that and cancels none; it resolves when no further reminder can be scheduled.
 */
export function startReminders(
  services: ReminderServices,
  session: ReminderSession,
): () => Promise<void> {
  const { clock, logger, notifications } = services;
  const runExclusively = pLimit(1);
  let appliedInputs: ReminderInputs | null = null;

  async function applyInputs(inputs: ReminderInputs): Promise<void> {
    await writeHandledDates(services, session.userId, inputs.dates);
    // A capture also dismisses a reminder that has already been delivered.
    await notifications.cancelNotifications(inputs.capturedDates.map(getReminderId));
    await replaceSchedule(services, REMINDER_ID_PREFIX, listReminders(inputs, clock.now()));
  }

  async function reconcileReminders(): Promise<void> {
    const inputs = await readInputs(services, session);
    if (!isEqual(inputs, appliedInputs)) {
      // Stays null after a failure, so the next run tries again.
      appliedInputs = null;
      await applyInputs(inputs);
      appliedInputs = inputs;
    }
  }

  function requestReconciliation(): void {
    runExclusively.clearQueue();
    runExclusively(reconcileReminders).catch(error =>
      logger.warn('Cannot schedule reminders', error),
    );
  }

  const unsubscribe = combineUnsubscribes([
    session.journal.store.subscribe(requestReconciliation),
    session.userStore.subscribe(requestReconciliation),
    // The permission and the time zone change without an event of their own.
    subscribeToTicks(services, MINUTE_MS, requestReconciliation),
  ]);
  requestReconciliation();

  return () => {
    unsubscribe();
    runExclusively.clearQueue();
    return runExclusively(() => {});
  };
}
