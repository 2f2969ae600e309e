import { Readable } from 'node:stream';

import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Query,
} from 'firebase-admin/firestore';

import type { DocumentChange } from '../core/defineTrigger';
import type { Dependencies } from '../dependencies';

const BATCH_SIZE = 250;
const BATCH_CONCURRENCY = 4;

const SEALED_FIELDS = { state: 'sealed', updatedAt: FieldValue.serverTimestamp() };

type SealDependencies = Pick<Dependencies, 'firestore' | 'logger'>;

/** Streams one query, so that writing overlaps reading and only a few batches are in memory. */
async function* readRefBatches(query: Query): AsyncGenerator<DocumentReference[]> {
  const snapshots: AsyncIterable<DocumentSnapshot> = Readable.from(query.stream());
  let refs: DocumentReference[] = [];
  for await (const { ref } of snapshots) {
    refs.push(ref);
    if (refs.length === BATCH_SIZE) {
      yield refs;
      refs = [];
    }
  }
  if (refs.length > 0) {
    yield refs;
  }
}

async function sealBatch(
  { firestore, logger }: SealDependencies,
  refs: DocumentReference[],
): Promise<void> {
  try {
    const batch = firestore.batch();
    refs.forEach(ref => batch.update(ref, SEALED_FIELDS));
    await batch.commit();
  } catch {
    // One failed write rejects the whole batch, so each of `refs` is retried separately.
    await Promise.all(
      refs.map(ref =>
        ref.update(SEALED_FIELDS).catch(error => logger.error(`Failed to seal ${ref.path}`, error)),
      ),
    );
  }
}

/** Seals every draft whose `sealAt` has passed. */
export async function sealMoments(dependencies: SealDependencies, now: Date): Promise<void> {
  const dueDrafts = dependencies.firestore
    .collection('moments')
    .where('state', '==', 'draft')
    .where('sealAt', '<=', now)
    // The SDK needs `sealAt` as its cursor when it resumes an interrupted stream.
    .select('sealAt');
  await Readable.from(readRefBatches(dueDrafts), { highWaterMark: 1 }).forEach(
    refs => sealBatch(dependencies, refs),
    { concurrency: BATCH_CONCURRENCY },
  );
}

function isDueDraft(snapshot: DocumentSnapshot, now: Date): boolean {
  return snapshot.get('state') === 'draft' && snapshot.get('sealAt').toDate() <= now;
}

/**
 * Seals a moment that was created after its `sealAt`, without waiting for the next `sealMoments`
 * run.
 */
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
