import { type Moment, momentSchema, type User, userSchema } from '@fernday/domain';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
} from 'firebase-admin/firestore';
import type { ZodType } from 'zod';

/** Returns null when the document does not exist. Throws when it does not match `schema`. */
export function parseSnapshot<Value>(
  schema: ZodType<Value>,
  snapshot: DocumentSnapshot,
): Value | null {
  return snapshot.exists ? schema.parse(snapshot.data()) : null;
}

export async function readUser(firestore: Firestore, userId: string): Promise<User | null> {
  return parseSnapshot(userSchema, await firestore.doc(`users/${userId}`).get());
}

export async function readMoment(firestore: Firestore, momentId: string): Promise<Moment | null> {
  return parseSnapshot(momentSchema, await firestore.doc(`moments/${momentId}`).get());
}

/**
 * An ID token stays valid for up to an hour after account deletion. `deletionJobs/{userId}` exists
 * until the last token has expired.
 */
export async function isAccountDeleted(firestore: Firestore, userId: string): Promise<boolean> {
  const deletionJob = await firestore.doc(`deletionJobs/${userId}`).get();
  return deletionJob.exists;
}

/** Deleting this document cancels the unfinished address change of `userId`. */
export function getEmailChangeRef(firestore: Firestore, userId: string): DocumentReference {
  return firestore.doc(`emailChanges/${userId}`);
}

/** The id is percent-encoded, because `email` can contain a slash. */
export function getSignInEmailRef(firestore: Firestore, email: string): DocumentReference {
  return firestore.doc(`signInEmails/${encodeURIComponent(email)}`);
}

export function querySignInEmail(firestore: Firestore, userId: string): Query {
  return firestore.collection('signInEmails').where('userId', '==', userId);
}
