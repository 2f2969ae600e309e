import { getMomentId, isUndone, type LocalDate } from '@fernday/domain';
import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

import { parseSnapshot } from '../core/documents';
import { EMPTY_LEDGER, type ImportLedger, importLedgerSchema } from './importLedger';

interface ImportDocuments {
  ledger: ImportLedger;
  /** Includes undone moments that are not deleted yet. Has no entry for a date without a document. */
  momentsByDate: Map<LocalDate, DocumentSnapshot>;
}

export function getLedgerRef(firestore: Firestore, userId: string): DocumentReference {
  return firestore.doc(`imports/${userId}`);
}

export function parseLedger(snapshot: DocumentSnapshot): ImportLedger {
  return parseSnapshot(importLedgerSchema, snapshot) ?? EMPTY_LEDGER;
}

export function toLedgerData(userId: string, ledger: ImportLedger): DocumentData {
  const { byteCount, changedAt, recentDays, undoTimes, unfinishedUndoAt } = ledger;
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
  const ledger = parseLedger(await transaction.get(getLedgerRef(firestore, userId)));
  const snapshots = momentRefs.length > 0 ? await transaction.getAll(...momentRefs) : [];
  const moments = snapshots.filter(snapshot => snapshot.exists);
  return {
    ledger,
    momentsByDate: new Map(moments.map(moment => [moment.get('localDate'), moment])),
  };
}

export function isUndoneSnapshot(moment: DocumentSnapshot, { undoTimes }: ImportLedger): boolean {
  const createdAt = moment.get('createdAt')?.toMillis();
  const permanentAt = moment.get('permanentAt')?.toMillis();
  return isUndone({ createdAt, permanentAt }, undoTimes);
}
