import { getJoinDate, profileSchema, type User, userSchema } from '@fernday/domain';

import type { DocumentChange } from '../core/defineTrigger';
import { parseSnapshot } from '../core/documents';
import { hasFieldChanged } from '../core/hasFieldChanged';
import { updateDocuments } from '../core/paging';
import type { Dependencies } from '../dependencies';
import { getNextReminderTime, isReminderTime } from '../reminders/reminderSchedule';

const PROFILE_FIELD_NAMES = Object.keys(profileSchema.shape);
const SOURCE_FIELD_NAMES = [...PROFILE_FIELD_NAMES, 'reminderTime', 'timeZone'];

/** Writes `profiles/{userId}` and `nextReminderAt` from the stored user, and returns that user. */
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

    // A `nextReminderAt` that matches the settings is kept, so that a due but unsent reminder is
    // not skipped.
    const scheduledTime: Date | undefined = snapshot.get('nextReminderAt')?.toDate();
    if (!scheduledTime || !isReminderTime(user, scheduledTime)) {
      transaction.update(userRef, { nextReminderAt: getNextReminderTime(user, clock.now()) });
    }
    return user;
  });
}

/** Stores the join date that an account of release 1 had before its `timeZone` changed. */
function storeJoinDate({ firestore }: Dependencies, { before }: DocumentChange): Promise<void> {
  const userRef = firestore.doc(before.ref.path);
  return firestore.runTransaction(async transaction => {
    const user = parseSnapshot(userSchema, await transaction.get(userRef));
    if (user && !user.joinDate) {
      transaction.update(userRef, { joinDate: getJoinDate(userSchema.parse(before.data())) });
    }
  });
}

/** Sets `friendProfilesChangedAt` for each friend of the changed user, whose phones listen to it. */
function invalidateFriendProfiles(
  { firestore }: Dependencies,
  { after }: DocumentChange,
): Promise<void> {
  return updateDocuments(
    firestore.collection('users').where('friendIds', 'array-contains', after.id),
    { friendProfilesChangedAt: after.updateTime },
  );
}

/** Updates the data that is derived from `users/{userId}`, and removes a replaced avatar photo. */
export async function syncUser(dependencies: Dependencies, change: DocumentChange): Promise<void> {
  if (!hasFieldChanged(change, SOURCE_FIELD_NAMES)) {
    return;
  }
  const { after, before } = change;
  const isUpdate = before.exists && after.exists;
  if (isUpdate && !after.get('joinDate') && hasFieldChanged(change, ['timeZone'])) {
    await storeJoinDate(dependencies, change);
  }
  const user = await writeDerivedData(dependencies, before.id);
  if (isUpdate && hasFieldChanged(change, PROFILE_FIELD_NAMES)) {
    await invalidateFriendProfiles(dependencies, change);
  }
  if (before.get('avatarKind') === 'photo' && before.get('avatarValue') !== user?.avatarValue) {
    await dependencies.mediaStore.remove(before.get('avatarValue'));
  }
}
