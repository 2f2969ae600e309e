import {
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  limit,
  type Query,
  query,
  type QuerySnapshot,
  runTransaction,
  startAfter,
  type Transaction,
} from 'firebase/firestore';
import type { ZodType } from 'zod';

import { throwAppError } from './firebaseErrors';

const CONFLICT_CODES = ['aborted', 'already-exists', 'failed-precondition'];

/** Returns null for a missing document, and throws for one that does not match `schema`. */
export function parseDocument<Value>(
  snapshot: DocumentSnapshot,
  schema: ZodType<Value>,
): Value | null {
  return snapshot.exists() ? schema.parse(snapshot.data()) : null;
}

/**
 * Parses each document's fields and `id`. Skips one that does not match `schema`, such as one from
 * a newer release, so that it cannot hide the others.
 */
export function parseDocuments<Value>({ docs }: QuerySnapshot, schema: ZodType<Value>): Value[] {
  return docs
    .map(snapshot => schema.safeParse({ ...snapshot.data(), id: snapshot.id }))
    .filter(result => result.success)
    .map(result => result.data);
}

export function fetchDocument<Value>(
  reference: DocumentReference,
  schema: ZodType<Value>,
): Promise<Value | null> {
  return getDocFromServer(reference)
    .then(snapshot => parseDocument(snapshot, schema))
    .catch(throwAppError);
}

export function fetchSnapshot(documentQuery: Query): Promise<QuerySnapshot> {
  return getDocsFromServer(documentQuery).catch(throwAppError);
}

export async function fetchDocuments<Value>(
  documentQuery: Query,
  schema: ZodType<Value>,
): Promise<Value[]> {
  return parseDocuments(await fetchSnapshot(documentQuery), schema);
}

/** Replaces skipped documents with later ones, so only the last page is shorter than `pageSize`. */
export async function fetchPage<Value>(
  orderedQuery: Query,
  schema: ZodType<Value>,
  pageSize: number,
): Promise<Value[]> {
  const values: Value[] = [];
  let pageQuery = query(orderedQuery, limit(pageSize));
  while (values.length < pageSize) {
    const snapshot = await fetchSnapshot(pageQuery);
    values.push(...parseDocuments(snapshot, schema));
    if (snapshot.size < pageSize) {
      break;
    }
    pageQuery = query(pageQuery, startAfter(snapshot.docs.at(-1)));
  }
  return values.slice(0, pageSize);
}

/**
 * Every write goes through here: offline, a transaction fails, whereas a plain write stays pending
 * and later overwrites newer data. Only a conflict with another write is retried, and only once,
 * because callers have their own backoff.
 */
export function commitTransaction<Result>(
  firestore: Firestore,
  execute: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const runAttempt = (): Promise<Result> => runTransaction(firestore, execute, { maxAttempts: 1 });
  return runAttempt()
    .catch(error => (CONFLICT_CODES.includes(error.code) ? runAttempt() : Promise.reject(error)))
    .catch(throwAppError);
}
