import { chunk } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { toDocumentData } from '../../functions/src/testing/documentBuilders';

const BATCH_SIZE = 500;

/** Writes `documents` in batches, each under its `id`, and replaces any that exist. */
export async function writeDocuments(
  firestore: Firestore,
  collectionName: string,
  documents: { id: string }[],
): Promise<void> {
  const collection = firestore.collection(collectionName);
  for (const batchDocuments of chunk(documents, BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const { id, ...fields } of batchDocuments) {
      batch.set(collection.doc(id), toDocumentData(fields));
    }
    await batch.commit();
  }
}
