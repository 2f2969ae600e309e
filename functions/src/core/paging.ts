import type {
  DocumentData,
  DocumentReference,
  Query,
  QueryDocumentSnapshot,
  WriteBatch,
} from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import type { Logger } from '../dependencies';

const PAGE_SIZE = 500;

/**
 * Yields about 500 writes a second, the highest rate that Firestore recommends without a ramp-up.
 */
const DOCUMENT_CONCURRENCY = 50;

/** Yields the results of `query` in non-empty pages. Documents may change during the iteration. */
export async function* readPages(
  query: Query,
  pageSize = PAGE_SIZE,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  let page = await query.limit(pageSize).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < pageSize) {
      return;
    }
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
  }
}

/**
 * Calls `processDocument` for every result of `query`. A rejection is logged to `logger`, and the
 * remaining documents are still processed.
 */
export async function processDocuments(
  logger: Logger,
  query: Query,
  processDocument: (snapshot: QueryDocumentSnapshot) => Promise<void>,
): Promise<void> {
  for await (const snapshots of readPages(query)) {
    await pLimit(DOCUMENT_CONCURRENCY).map(snapshots, async snapshot => {
      try {
        await processDocument(snapshot);
      } catch (error) {
        logger.error(`Failed to process ${snapshot.ref.path}`, error);
      }
    });
  }
}

async function writeInBatches(
  query: Query,
  addWrite: (batch: WriteBatch, ref: DocumentReference) => void,
): Promise<void> {
  for await (const snapshots of readPages(query)) {
    const batch = query.firestore.batch();
    snapshots.forEach(snapshot => addWrite(batch, snapshot.ref));
    await batch.commit();
  }
}

export function deleteDocuments(query: Query): Promise<void> {
  return writeInBatches(query, (batch, ref) => batch.delete(ref));
}

export function updateDocuments(query: Query, fields: DocumentData): Promise<void> {
  return writeInBatches(query, (batch, ref) => batch.update(ref, fields));
}
