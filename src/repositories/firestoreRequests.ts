import {
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  getDoc,
  getDocs,
  limit,
  type Query,
  query,
  type QuerySnapshot,
  runTransaction,
  startAfter,
  type Transaction,
} from 'firebase/firestore/lite';
import type { ZodType } from 'zod';

import { runRequest } from './runRequest';

const CONFLICT_CODES = ['aborted', 'failed-precondition'];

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
  return runRequest(async () => parseDocument(await getDoc(reference), schema));
}

export function fetchSnapshot(documentQuery: Query): Promise<QuerySnapshot> {
  return runRequest(() => getDocs(documentQuery));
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

/** Retries only a conflict with another write, and only once, because callers have their own backoff. */
export function commitTransaction<Result>(
  firestoreLite: Firestore,
  execute: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runRequest(({ signal }) => {
    async function executeUnlessExpired(transaction: Transaction): Promise<Result> {
      const result = await execute(transaction);
      // The caller has already received the timeout error, and may have sent a newer write since.
      if (signal.aborted) {
        throw new Error('The transaction timed out before its commit');
      }
      return result;
    }
    const runAttempt = (): Promise<Result> =>
      runTransaction(firestoreLite, executeUnlessExpired, { maxAttempts: 1 });
    return runAttempt().catch(error =>
      CONFLICT_CODES.includes(error.code) ? runAttempt() : Promise.reject(error),
    );
  });
}
