import {
  EXPORT_FORMAT_VERSION,
  EXPORT_PATHS,
  type ExportedPerson,
  formatInstant,
  listNamedPlaces,
  type NamedPlace,
  parseMomentId,
} from '@fernday/domain';

import type { ExportContext } from './exportContext';

interface ExportedAccount {
  formatVersion: number;
  profile: { displayName: string } & Record<string, unknown>;
  settings: Record<string, unknown>;
  namedPlaces: NamedPlace[];
  friends: ExportedPerson[];
  blockedPeople: ExportedPerson[];
  receivedTags: { localDate: string; taggedBy: ExportedPerson }[];
}

async function readReceivedTags({
  firestore,
  readPerson,
  userId,
}: ExportContext): Promise<ExportedAccount['receivedTags']> {
  const tags = await firestore.collection('tags').where('taggedUserId', '==', userId).get();
  return Promise.all(
    tags.docs.map(async tag => {
      const { ownerId, localDate } = parseMomentId(tag.get('momentId'));
      return { localDate, taggedBy: await readPerson(ownerId) };
    }),
  );
}

/** Returns the profile, settings and relationship fields of account.json. */
export async function readExportedAccount(context: ExportContext): Promise<ExportedAccount> {
  const { auth, readPerson, user, userId } = context;
  const [authUser, friends, blockedPeople, receivedTags] = await Promise.all([
    auth.getUser(userId),
    Promise.all(user.friendIds.map(readPerson)),
    Promise.all(user.blockedUserIds.map(readPerson)),
    readReceivedTags(context),
  ]);
  return {
    formatVersion: EXPORT_FORMAT_VERSION,
    profile: {
      id: userId,
      email: authUser.email ?? null,
      handle: user.handle,
      displayName: user.displayName,
      avatarKind: user.avatarKind,
      avatarValue: user.avatarKind === 'photo' ? EXPORT_PATHS.avatar : user.avatarValue,
      isGlobeBanned: user.isGlobeBanned,
      createdAt: formatInstant(user.createdAt),
    },
    settings: {
      timeZone: user.timeZone,
      reminderTime: user.reminderTime,
      defaultVisibility: user.defaultVisibility,
      hiddenDates: user.hiddenDates,
    },
    namedPlaces: listNamedPlaces(user.placeNames),
    friends,
    blockedPeople,
    receivedTags,
  };
}
