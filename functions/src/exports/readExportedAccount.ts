import {
  EXPORT_FORMAT_VERSION,
  type ExportedPerson,
  formatInstant,
  parseMomentId,
} from '@fernday/domain';

import type { ExportContext } from './exportContext';

export const EXPORT_AVATAR_PATH = 'avatar.jpg';

async function readReceivedTags({
  firestore,
  readPerson,
  userId,
}: ExportContext): Promise<{ localDate: string; taggedBy: ExportedPerson }[]> {
  const tags = await firestore.collection('tags').where('taggedUserId', '==', userId).get();
  return Promise.all(
    tags.docs.map(async tag => {
      const { ownerId, localDate } = parseMomentId(tag.get('momentId'));
      return { localDate, taggedBy: await readPerson(ownerId) };
    }),
  );
}

/** Returns the profile, settings and relationship fields of account.json. */
export async function readExportedAccount(context: ExportContext): Promise<object> {
  const { auth, now, readPerson, user, userId } = context;
  const [authUser, friends, blockedPeople, receivedTags] = await Promise.all([
    auth.getUser(userId),
    Promise.all(user.friendIds.map(readPerson)),
    Promise.all(user.blockedUserIds.map(readPerson)),
    readReceivedTags(context),
  ]);
  return {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: now.toISOString(),
    profile: {
      id: userId,
      email: authUser.email ?? null,
      handle: user.handle,
      displayName: user.displayName,
      avatarKind: user.avatarKind,
      avatarValue: user.avatarKind === 'photo' ? EXPORT_AVATAR_PATH : user.avatarValue,
      isGlobeBanned: user.isGlobeBanned,
      createdAt: formatInstant(user.createdAt),
    },
    settings: {
      timeZone: user.timeZone,
      reminderTime: user.reminderTime,
      defaultVisibility: user.defaultVisibility,
      hiddenDates: user.hiddenDates,
    },
    friends,
    blockedPeople,
    receivedTags,
  };
}
