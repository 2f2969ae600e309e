import {
  getMediaContentType,
  getMomentId,
  type Moment,
  profileSchema,
  type User,
} from '@fernday/domain';

import { createAuthUser } from '../auth/authUsers';
import type { Dependencies } from '../dependencies';
import { buildMoment, buildUser, type MomentFields, toDocumentData } from './documentBuilders';

/** Creates the auth user `{userId}@example.test` and its user, profile and handle documents. */
export async function createUser(
  { auth, clock, firestore }: Dependencies,
  userId: string,
  fields: Partial<User> = {},
): Promise<User> {
  const user = buildUser(userId, clock.now(), fields);
  await Promise.all([
    createAuthUser(auth, userId, `${userId}@example.test`),
    firestore
      .batch()
      .set(firestore.doc(`users/${userId}`), toDocumentData({ nextReminderAt: null, ...user }))
      .set(firestore.doc(`profiles/${userId}`), profileSchema.parse(user))
      .set(firestore.doc(`handles/${user.handle}`), { userId })
      .commit(),
  ]);
  return user;
}

/** Stores an object whose content is its own key. */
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
