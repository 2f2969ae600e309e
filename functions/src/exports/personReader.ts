import { type ExportedPerson, profileSchema, toExportedPerson } from '@fernday/domain';
import { memoize } from 'es-toolkit/function';
import type { Firestore } from 'firebase-admin/firestore';

import { parseSnapshot } from '../core/documents';

export type PersonReader = (userId: string) => Promise<ExportedPerson>;

/** Returns a memoized reader, so that each profile is read once in an export. */
export function createPersonReader(firestore: Firestore): PersonReader {
  return memoize(async (userId: string) => {
    const snapshot = await firestore.doc(`profiles/${userId}`).get();
    return toExportedPerson(userId, parseSnapshot(profileSchema, snapshot));
  });
}
