// version1/ holds what the functions and the app of commit 8b709e9 stored. Every later release must
// open these files, so never edit or regenerate them: add a directory for each new format.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { type DocumentData, Timestamp } from 'firebase-admin/firestore';

import { restoreBackup } from '../sharedFixture';
import type { TestBackend } from '../testBackend';

export const VERSION_1 = {
  /** The server's time when the data was copied. */
  frozenAt: new Date('2027-01-09T17:00:00Z'),
  /** The account that used every feature, and the subject of export.zip. */
  ownerId: 'zelda',
  friendId: 'ben',
  inviteCode: '7076QQZ7H3',
  /** The code whose hash is in `signInCodes`, sent to the address of `ownerId`. */
  signInCode: '498476',
};

export function readVersion1File(fileName: string): Buffer {
  return readFileSync(join(__dirname, 'version1', fileName));
}

/** Returns the documents by path, with each `{ $timestamp }` converted by `parseTimestamp`. */
export function readVersion1Documents(
  parseTimestamp = (isoTime: string): unknown => Timestamp.fromDate(new Date(isoTime)),
): Record<string, DocumentData> {
  return JSON.parse(String(readVersion1File('documents.json')), (_key, value) =>
    value?.$timestamp ? parseTimestamp(value.$timestamp) : value,
  );
}

/** Stores the documents, auth users and media keys in `backend`. Each object contains its own key. */
export function loadVersion1(backend: TestBackend): Promise<void> {
  const mediaKeys: string[] = JSON.parse(String(readVersion1File('mediaKeys.json')));
  backend.clock.setTime(VERSION_1.frozenAt);
  return restoreBackup(backend, {
    authUsers: JSON.parse(String(readVersion1File('authUsers.json'))),
    documents: readVersion1Documents(),
    objects: mediaKeys.map(key => ({ key, content: Buffer.from(key) })),
  });
}
