import { type ExportedPerson, profileSchema, toExportedPerson } from '@fernday/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { parseSnapshot } from '../core/documents';

export type PersonReader = (userId: string) => Promise<ExportedPerson>;

/** Returns a reader that reads each profile once, however many moments name the person. */
export function createPersonReader(firestore: Firestore): PersonReader {
  const peopleById = new Map<string, Promise<ExportedPerson>>();

  async function readPerson(userId: string): Promise<ExportedPerson> {
    const snapshot = await firestore.doc(`profiles/${userId}`).get();
    return toExportedPerson(userId, parseSnapshot(profileSchema, snapshot));
  }

  return userId => {
    const person = peopleById.get(userId) ?? readPerson(userId);
    peopleById.set(userId, person);
    return person;
  };
}
