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

/** About 500 documents a second, the most that Firestore advises without a gradual ramp-up. */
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

/** Processes every result of `query`. A document that fails is logged and does not stop the rest. */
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
