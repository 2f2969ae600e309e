import { getMomentId, isUndone, type LocalDate } from '@fernday/domain';
import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

import { parseSnapshot } from '../core/documents';
import { EMPTY_RECORD, type ServerImportRecord, serverRecordSchema } from './importRecord';

interface ImportDocuments {
  record: ServerImportRecord;
  /** Includes undone moments that are not deleted yet. Has no entry for a date without a document. */
  momentsByDate: Map<LocalDate, DocumentSnapshot>;
}

export function getRecordRef(firestore: Firestore, userId: string): DocumentReference {
  return firestore.doc(`imports/${userId}`);
}

export function parseRecord(snapshot: DocumentSnapshot): ServerImportRecord {
  return parseSnapshot(serverRecordSchema, snapshot) ?? EMPTY_RECORD;
}

export function toRecordData(userId: string, record: ServerImportRecord): DocumentData {
  const { byteCount, changedAt, recentDays, undoTimes, unfinishedUndoAt } = record;
  return {
    userId,
    byteCount,
    recentDays: recentDays.map(days => ({ ...days, permanentAt: new Date(days.permanentAt) })),
    undoTimes: undoTimes.map(undoTime => new Date(undoTime)),
    changedAt: new Date(changedAt),
    unfinishedUndoAt: unfinishedUndoAt === null ? null : new Date(unfinishedUndoAt),
  };
}

export async function readImportDocuments(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  days: { localDate: LocalDate }[],
): Promise<ImportDocuments> {
  const momentRefs = days.map(day =>
    firestore.doc(`moments/${getMomentId(userId, day.localDate)}`),
  );
  const record = parseRecord(await transaction.get(getRecordRef(firestore, userId)));
  const snapshots = momentRefs.length > 0 ? await transaction.getAll(...momentRefs) : [];
  const moments = snapshots.filter(snapshot => snapshot.exists);
  return {
    record,
    momentsByDate: new Map(moments.map(moment => [moment.get('localDate'), moment])),
  };
}

export function isUndoneSnapshot(
  moment: DocumentSnapshot,
  { undoTimes }: ServerImportRecord,
): boolean {
  const createdAt = moment.get('createdAt')?.toMillis();
  const permanentAt = moment.get('permanentAt')?.toMillis();
  return isUndone({ createdAt, permanentAt }, undoTimes);
}
