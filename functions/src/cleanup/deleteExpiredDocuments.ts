import { deleteDocuments } from '../core/paging';
import type { Dependencies } from '../dependencies';

/** The collections whose documents are deleted after `expiresAt`. */
const EXPIRING_COLLECTION_NAMES = [
  'activity',
  'emailChanges',
  'invites',
  'notificationLogs',
  'pushMessages',
  'rateLimits',
  'signInCodes',
];

export async function deleteExpiredDocuments(
  { firestore }: Pick<Dependencies, 'firestore'>,
  now: Date,
): Promise<void> {
  await Promise.all(
    EXPIRING_COLLECTION_NAMES.map(name =>
      deleteDocuments(firestore.collection(name).where('expiresAt', '<=', now)),
    ),
  );
}
