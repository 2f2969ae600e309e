import { type Moment, momentSchema } from '@fernday/domain';
import {
  type DocumentData,
  type DocumentSnapshot,
  serverTimestamp,
  type Timestamp,
} from 'firebase/firestore/lite';
import { z } from 'zod';

import type { QuerySdk } from './firebaseClients';

type ServerField =
  | 'state'
  | 'taggedUserIds'
  | 'untaggedUserIds'
  | 'globeStatus'
  | 'importedFrom'
  | 'permanentAt'
  | 'createdAt'
  | 'updatedAt';

type NewMoment = Omit<Moment, ServerField | 'visibilityChosenAt'>;

export type MomentUpdate = Partial<
  Omit<Moment, ServerField | 'ownerId' | 'localDate' | 'timeZone' | 'sealAt'>
>;

/** Identifies the capture that a moment had when it was deleted. */
const tombstoneSchema = momentSchema.pick({ localDate: true, mediaKey: true, capturedAt: true });
export type Tombstone = z.infer<typeof tombstoneSchema>;

export type MomentWrite =
  | { kind: 'create'; fields: NewMoment }
  | { kind: 'update'; fields: MomentUpdate }
  | { kind: 'delete'; tombstone: Tombstone };

/** Parses `recentDeletions` of `users/{userId}`, oldest first. */
export function parseTombstones(userSnapshot: DocumentSnapshot): Tombstone[] {
  return z.array(tombstoneSchema).safeParse(userSnapshot.get('recentDeletions')).data ?? [];
}

/**
 * Inverts `Timestamp.toMillis` at Firestore's microsecond precision. `Timestamp.fromMillis` can
 * round down, which would make a cursor match the documents that it has already passed.
 */
export function toExactTimestamp(sdk: QuerySdk, timeMs: number): Timestamp {
  const microseconds = Math.round(timeMs * 1e3);
  return new sdk.Timestamp(Math.floor(microseconds / 1e6), (microseconds % 1e6) * 1e3);
}

export function toDocumentData(fields: Partial<Moment>): DocumentData {
  const { capturedAt, sealAt, visibilityChosenAt, weather } = fields;
  return {
    ...fields,
    ...(capturedAt !== undefined && { capturedAt: new Date(capturedAt) }),
    ...(sealAt !== undefined && { sealAt: new Date(sealAt) }),
    ...(visibilityChosenAt !== undefined && { visibilityChosenAt: new Date(visibilityChosenAt) }),
    ...(weather && { weather: { ...weather, fetchedAt: new Date(weather.fetchedAt) } }),
    updatedAt: serverTimestamp(),
  };
}
