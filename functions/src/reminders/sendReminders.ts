import { getLocalDate, getMomentId, getReminderId, TODAY_LINK, userSchema } from '@fernday/domain';
import { getReminderText } from '@fernday/strings';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { processDocuments } from '../core/paging';
import type { Dependencies } from '../dependencies';
import { sendPushToUser } from '../push/sendPushToUser';
import { getNextReminderTime, isReminderTime } from './reminderSchedule';

async function sendReminder(
  dependencies: Dependencies,
  snapshot: QueryDocumentSnapshot,
  now: Date,
): Promise<void> {
  const user = userSchema.parse(snapshot.data());
  const dueTime: Date = snapshot.get('nextReminderAt').toDate();
  // `lastUpdateTime` makes the update fail in the second of two concurrent runs.
  await snapshot.ref.update(
    { nextReminderAt: getNextReminderTime(user, now) },
    { lastUpdateTime: snapshot.updateTime },
  );
  if (!isReminderTime(user, dueTime)) {
    return;
  }

  const localDate = getLocalDate(dueTime, user.timeZone);
  // A later `reminderTime` or another time zone can make one date due twice.
  if (localDate === snapshot.get('lastReminderDate')) {
    return;
  }
  const momentId = getMomentId(snapshot.id, localDate);
  const moment = await dependencies.firestore.doc(`moments/${momentId}`).get();
  if (!moment.exists && localDate === getLocalDate(now, user.timeZone)) {
    await snapshot.ref.update({ lastReminderDate: localDate });
    await sendPushToUser(dependencies, snapshot.id, {
      id: getReminderId(localDate),
      channel: 'reminders',
      url: TODAY_LINK,
      ...getReminderText(localDate),
    });
  }
}

/**
 * Sends a reminder to each user whose `nextReminderAt` is at or before `now` and who has no moment
 * for their current date.
 */
export function sendReminders(dependencies: Dependencies, now: Date): Promise<void> {
  const dueUsers = dependencies.firestore.collection('users').where('nextReminderAt', '<=', now);
  return processDocuments(dependencies.logger, dueUsers, snapshot =>
    sendReminder(dependencies, snapshot, now),
  );
}
