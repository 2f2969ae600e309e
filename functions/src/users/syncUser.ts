import { profileSchema, type User, userSchema } from '@fernday/domain';

import type { DocumentChange } from '../core/defineTrigger';
import { parseSnapshot } from '../core/documents';
import { hasFieldChanged } from '../core/hasFieldChanged';
import type { Dependencies } from '../dependencies';
import { getNextReminderTime, isReminderTime } from '../reminders/reminderSchedule';

const SOURCE_FIELD_NAMES = [...Object.keys(profileSchema.shape), 'reminderTime', 'timeZone'];

/** Writes the public profile and `nextReminderAt` of the current user, and returns that user. */
function writeDerivedData(
  { clock, firestore }: Dependencies,
  userId: string,
): Promise<User | null> {
  const userRef = firestore.doc(`users/${userId}`);
  const profileRef = firestore.doc(`profiles/${userId}`);
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(userRef);
    const user = parseSnapshot(userSchema, snapshot);
    if (!user) {
      transaction.delete(profileRef);
      return null;
    }
    transaction.set(profileRef, profileSchema.parse(user));

    // A time that still matches is kept, so that a reminder that is due but unsent is not skipped.
    const scheduledTime: Date | undefined = snapshot.get('nextReminderAt')?.toDate();
    if (!scheduledTime || !isReminderTime(user, scheduledTime)) {
      transaction.update(userRef, { nextReminderAt: getNextReminderTime(user, clock.now()) });
    }
    return user;
  });
}

/** Keeps what is derived from `users/{userId}` up to date, and removes a superseded avatar photo. */
export async function syncUser(dependencies: Dependencies, change: DocumentChange): Promise<void> {
  if (!hasFieldChanged(change, SOURCE_FIELD_NAMES)) {
    return;
  }
  const { before } = change;
  const user = await writeDerivedData(dependencies, before.id);
  if (before.get('avatarKind') === 'photo' && before.get('avatarValue') !== user?.avatarValue) {
    await dependencies.mediaStore.remove(before.get('avatarValue'));
  }
}
