import { AppError, getMomentId, type ParsedMediaKey, parseMediaKey } from '@fernday/domain';
import { filterAsync } from 'es-toolkit';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';
import { removeObjects } from './removeObjects';

const KEY_FIELD_NAMES = ['mediaKey', 'thumbKey', 'avatarValue'];

type OwnMediaKey = Exclude<ParsedMediaKey, { kind: 'globe' }>;

/** Parses `key`, and throws `permission-denied` unless it is a moment or avatar key of `userId`. */
export function requireOwnMediaKey(key: string, userId: string): OwnMediaKey {
  const parsedKey = parseMediaKey(key);
  if (!parsedKey || parsedKey.kind === 'globe' || parsedKey.ownerId !== userId) {
    throw new AppError('permission-denied', `${key} does not belong to user ${userId}`);
  }
  return parsedKey;
}

/** Returns the path of the only document that can refer to `key`. */
function getReferrerPath(key: ParsedMediaKey): string {
  switch (key.kind) {
    case 'moment':
      return `moments/${getMomentId(key.ownerId, key.localDate)}`;
    case 'avatar':
      return `users/${key.ownerId}`;
    case 'globe':
      return `globePosts/${key.postId}`;
  }
}

/** Returns the document that refers to each of `keys` now. An unreferenced key has no entry. */
export async function readReferrers(
  firestore: Firestore,
  keys: string[],
): Promise<Map<string, DocumentSnapshot>> {
  const parsedKeys = keys.map(parseMediaKey).filter(parsedKey => parsedKey !== null);
  const paths = new Set(parsedKeys.map(getReferrerPath));
  const refs = [...paths].map(path => firestore.doc(path));
  const snapshots = refs.length > 0 ? await firestore.getAll(...refs) : [];
  return new Map(
    snapshots.flatMap(snapshot => KEY_FIELD_NAMES.map(name => [snapshot.get(name), snapshot])),
  );
}

/** Returns whether `key` is a globe copy that is kept for the operator, because it was reported. */
async function isReportEvidence(firestore: Firestore, key: string): Promise<boolean> {
  if (parseMediaKey(key)?.kind !== 'globe') {
    return false;
  }
  const postOwners = firestore.collection('globePostOwners');
  return !(await postOwners.where('evidenceKeys', 'array-contains', key).get()).empty;
}

export async function removeUnreferencedObjects(
  { firestore, mediaStore }: Dependencies,
  keys: string[],
): Promise<void> {
  const referrers = await readReferrers(firestore, keys);
  const unreferencedKeys = await filterAsync(
    keys,
    async key => !referrers.has(key) && !(await isReportEvidence(firestore, key)),
  );
  await removeObjects(mediaStore, unreferencedKeys);
}
