import { type CallableRequest, type Person, profileSchema } from '@fernday/domain';

import type { Caller } from '../core/callers';
import { readUser } from '../core/documents';
import { consumeRateLimit } from '../core/rateLimits';
import type { Dependencies } from '../dependencies';
import { LOOKUP_LIMIT } from './friendRateLimits';
import { createUserNotFoundError } from './relationship';

/** Returns null when the account is deleted or has blocked the caller. */
export async function readVisiblePerson(
  { firestore }: Dependencies,
  userId: string,
  caller: Pick<Caller, 'userId'>,
): Promise<Person | null> {
  const user = await readUser(firestore, userId);
  return user && !user.blockedUserIds.includes(caller.userId)
    ? { userId, profile: profileSchema.parse(user) }
    : null;
}

export async function findUser(
  dependencies: Dependencies,
  { handle }: CallableRequest<'findUser'>,
  caller: Caller,
): Promise<Person> {
  await consumeRateLimit(dependencies, LOOKUP_LIMIT, { userId: caller.userId });
  const snapshot = await dependencies.firestore.doc(`handles/${handle}`).get();
  const person =
    snapshot.exists && (await readVisiblePerson(dependencies, snapshot.get('userId'), caller));
  if (!person) {
    throw createUserNotFoundError();
  }
  return person;
}
