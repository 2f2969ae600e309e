import { type DocumentSnapshot, FieldValue } from 'firebase-admin/firestore';

import type { DocumentChange } from '../core/defineTrigger';
import { readPages } from '../core/paging';
import type { Dependencies } from '../dependencies';

/** Large, because the query returns only the id and `sealAt` of each draft. */
const PAGE_SIZE = 5_000;

const SEALED_FIELDS = { state: 'sealed', updatedAt: FieldValue.serverTimestamp() };

/** Seals every draft whose `sealAt` has passed. */
export async function sealMoments(
  { firestore, logger }: Pick<Dependencies, 'firestore' | 'logger'>,
  now: Date,
): Promise<void> {
  const dueDrafts = firestore
    .collection('moments')
    .where('state', '==', 'draft')
    .where('sealAt', '<=', now)
    .select('sealAt');
  // Unlike a batch, a bulk writer lets one write fail alone. Its default rate is 500 writes a second.
  const writer = firestore.bulkWriter({ throttling: false });
  for await (const drafts of readPages(dueDrafts, PAGE_SIZE)) {
    for (const { ref } of drafts) {
      writer
        .update(ref, SEALED_FIELDS)
        .catch(error => logger.error(`Failed to seal ${ref.path}`, error));
    }
    await writer.flush();
  }
  await writer.close();
}

function isDueDraft(snapshot: DocumentSnapshot, now: Date): boolean {
  return snapshot.get('state') === 'draft' && snapshot.get('sealAt').toDate() <= now;
}

/** Seals a moment that a phone uploaded after its day ended, without waiting for the next job. */
export async function sealLateMoment(
  { clock, firestore }: Dependencies,
  { before, after }: DocumentChange,
): Promise<void> {
  if (before.exists || !isDueDraft(after, clock.now())) {
    return;
  }
  const momentRef = firestore.doc(after.ref.path);
  await firestore.runTransaction(async transaction => {
    if (isDueDraft(await transaction.get(momentRef), clock.now())) {
      transaction.update(momentRef, SEALED_FIELDS);
    }
  });
}
