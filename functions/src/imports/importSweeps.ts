// A sweep, `importSweeps/{id}`, lists imported media that no moment refers to: a signed batch until
// its commit, or the media of undone moments. Every write to a sweep requires that it is unchanged
// since it was read, so a key is either removed or committed, never both.
import { AppError, HOUR_MS, type MediaKeys, MINUTE_MS } from '@fernday/domain';
import { difference } from 'es-toolkit';
import type {
  Firestore,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';

import { processDocuments } from '../core/paging';
import type { Dependencies } from '../dependencies';
import { removeUnreferencedObjects } from '../media/mediaReferences';

/** A batch of the largest videos takes half of this at 1 Mbit/s. */
export const IMPORT_URL_TTL_MS = HOUR_MS;

/** Allows an hour for an upload that starts as its URL expires. */
export const UPLOAD_WINDOW_MS = IMPORT_URL_TTL_MS + HOUR_MS;

/**
 * Bounds the signed but uncommitted media of an account at 22.5 GB. A batch counts once however often
 * it is signed, and only until it is committed or swept.
 */
export const MAX_UNCOMMITTED_BATCH_COUNT = 100;

/** Longer than the timeout of a function, so that two runs of one sweep never overlap. */
export const SWEEP_LEASE_MS = 10 * MINUTE_MS;

export function listKeys(days: MediaKeys[]): string[] {
  return days.flatMap(({ mediaKey, thumbKey }) => [mediaKey, thumbKey]);
}

/** The sweep of an `undo` runs at once, and again when no signed URL can upload its keys any more. */
export function createSweep(
  { clock, firestore }: Dependencies,
  transaction: Transaction,
  { userId, cause, days }: { userId: string; cause: 'signing' | 'undo'; days: MediaKeys[] },
): void {
  const now = clock.now();
  const uploadsEndAt = new Date(now.getTime() + UPLOAD_WINDOW_MS);
  transaction.create(firestore.collection('importSweeps').doc(), {
    userId,
    cause,
    keys: listKeys(days),
    isRunning: false,
    dueAt: cause === 'undo' ? now : uploadsEndAt,
    uploadsEndAt,
  });
}

/** Returns the sweeps that list the media of `days`. `array-contains-any` limits `days` to 30. */
export async function findSweeps(
  firestore: Firestore,
  days: MediaKeys[],
): Promise<QueryDocumentSnapshot[]> {
  // A photo and a video with the same `captureId` share only their `thumbKey`.
  const thumbKeys = days.map(day => day.thumbKey);
  const sweeps = firestore.collection('importSweeps');
  const { docs } = await sweeps.where('keys', 'array-contains-any', thumbKeys).get();
  return docs;
}

/** Takes the media of `days` out of `sweeps`. `transaction` fails if one of them has changed. */
export function cancelSweeps(
  transaction: Transaction,
  sweeps: QueryDocumentSnapshot[],
  days: MediaKeys[],
): void {
  for (const sweep of sweeps) {
    if (sweep.get('isRunning')) {
      throw new AppError('server-error', `${sweep.ref.path} is removing the media of the request`);
    }
    const keys = difference<string>(sweep.get('keys'), listKeys(days));
    const precondition = { lastUpdateTime: sweep.updateTime };
    if (keys.length > 0) {
      transaction.update(sweep.ref, { keys }, precondition);
    } else {
      transaction.delete(sweep.ref, precondition);
    }
  }
}

/** Rejects with `rate-limited` while `userId` has more than `MAX_UNCOMMITTED_BATCH_COUNT` batches. */
export async function assertUncommittedBatchCount(
  firestore: Firestore,
  userId: string,
): Promise<void> {
  const batches = firestore
    .collection('importSweeps')
    .where('userId', '==', userId)
    .where('cause', '==', 'signing');
  const { count } = (await batches.count().get()).data();
  if (count > MAX_UNCOMMITTED_BATCH_COUNT) {
    throw new AppError(
      'rate-limited',
      `At most ${MAX_UNCOMMITTED_BATCH_COUNT} batches can be uncommitted, found ${count}`,
    );
  }
}

async function runSweep(dependencies: Dependencies, sweep: QueryDocumentSnapshot): Promise<void> {
  const now = dependencies.clock.now();
  const uploadsEndAt: Date = sweep.get('uploadsEndAt').toDate();
  await sweep.ref.update(
    { isRunning: true, dueAt: new Date(now.getTime() + SWEEP_LEASE_MS) },
    { lastUpdateTime: sweep.updateTime },
  );
  await removeUnreferencedObjects(dependencies, sweep.get('keys'));
  if (now < uploadsEndAt) {
    await sweep.ref.update({ isRunning: false, dueAt: uploadsEndAt });
  } else {
    await sweep.ref.delete();
  }
}

/** Runs the due sweeps of the query `sweeps`. One that fails is due again after `SWEEP_LEASE_MS`. */
export function runDueSweeps(dependencies: Dependencies, sweeps: Query): Promise<void> {
  const dueSweeps = sweeps.where('dueAt', '<=', dependencies.clock.now());
  return processDocuments(dependencies.logger, dueSweeps, sweep => runSweep(dependencies, sweep));
}
