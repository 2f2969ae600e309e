import {
  getMediaContentType,
  getMomentId,
  type Moment,
  profileSchema,
  type User,
} from '@fernday/domain';

import { getSignInEmailRef } from '../core/documents';
import type { Dependencies } from '../dependencies';
import { buildMoment, buildUser, type MomentFields, toDocumentData } from './documentBuilders';

/** Creates the user, profile and handle documents of each user, in one commit. */
export async function createUserDocuments(
  { clock, firestore }: Dependencies,
  fieldsByUserId: Record<string, Partial<User>>,
): Promise<void> {
  const batch = firestore.batch();
  for (const [userId, fields] of Object.entries(fieldsByUserId)) {
    const user = buildUser(userId, clock.now(), fields);
    batch
      .set(firestore.doc(`users/${userId}`), toDocumentData({ nextReminderAt: null, ...user }))
      .set(firestore.doc(`profiles/${userId}`), profileSchema.parse(user))
      .set(firestore.doc(`handles/${user.handle}`), { userId });
  }
  await batch.commit();
}

/** Creates the auth user `userId`, and makes `email` sign in to it. */
export async function createAuthUser(
  { auth, firestore }: Dependencies,
  userId: string,
  email: string,
): Promise<void> {
  await Promise.all([
    auth.createUser({ uid: userId, email, emailVerified: true }),
    getSignInEmailRef(firestore, email).set({ userId, email }),
  ]);
}

/** Creates the documents of a user and its auth user, `{userId}@example.test`. */
export async function createUser(
  dependencies: Dependencies,
  userId: string,
  fields: Partial<User> = {},
): Promise<void> {
  await Promise.all([
    createAuthUser(dependencies, userId, `${userId}@example.test`),
    createUserDocuments(dependencies, { [userId]: fields }),
  ]);
}

/** Stores an object at `key` whose content is the string `key`. */
export function createMedia({ mediaStore }: Dependencies, key: string): Promise<void> {
  return mediaStore.put(key, Buffer.from(key), getMediaContentType(key));
}

/** Creates a moment document with its media and thumbnail. */
export async function createMoment(
  dependencies: Dependencies,
  fields: MomentFields,
): Promise<Moment & { id: string }> {
  const moment = buildMoment(dependencies.clock.now(), fields);
  const id = getMomentId(moment.ownerId, moment.localDate);
  await Promise.all([
    dependencies.firestore.doc(`moments/${id}`).set(toDocumentData(moment)),
    createMedia(dependencies, moment.mediaKey),
    createMedia(dependencies, moment.thumbKey),
  ]);
  return { ...moment, id };
}

export async function createDeviceToken(
  { clock, firestore }: Dependencies,
  userId: string,
  installationId = 'phone',
): Promise<string> {
  const token = `${userId}_${installationId}`;
  await firestore
    .doc(`deviceTokens/${token}`)
    .set({ userId, token, platform: 'ios', updatedAt: clock.now() });
  return token;
}
