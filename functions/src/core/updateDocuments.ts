import type { DocumentData, Query } from 'firebase-admin/firestore';

import { readPages } from './paging';

/** Applies the same update to every result of `query`. */
export async function updateDocuments(query: Query, fields: DocumentData): Promise<void> {
  for await (const snapshots of readPages(query)) {
    const batch = query.firestore.batch();
    snapshots.forEach(snapshot => batch.update(snapshot.ref, fields));
    await batch.commit();
  }
}
