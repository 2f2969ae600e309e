import { AppError } from '@fernday/domain';

import type { Dependencies } from '../dependencies';
import { computeKeyedHash } from './keyedHash';
import type { Refund } from './rateLimits';

export interface TokenBucket {
  name: string;
  capacity: number;
  /** The time in which one token is added. */
  refillIntervalMs: number;
}

/**
 * Removes one token from the bucket of `address`, and rejects with `rate-limited` when it is empty.
 * The only stored state is `expiresAt`, the time at which the bucket is back at `capacity`.
 */
export async function reserveToken(
  { clock, firestore, secret }: Pick<Dependencies, 'clock' | 'firestore' | 'secret'>,
  { name, capacity, refillIntervalMs }: TokenBucket,
  address: string,
): Promise<Refund> {
  const bucketRef = firestore.doc(`rateLimits/${computeKeyedHash(secret, name, address)}`);
  const nowMs = clock.now().getTime();
  await firestore.runTransaction(async transaction => {
    const bucket = await transaction.get(bucketRef);
    const fullAt = Math.max(nowMs, bucket.get('expiresAt')?.toMillis() ?? 0);
    const tokenCount = capacity - (fullAt - nowMs) / refillIntervalMs;
    if (tokenCount < 1) {
      throw new AppError('rate-limited', `${name} allows one use every ${refillIntervalMs} ms`);
    }
    transaction.set(bucketRef, { expiresAt: new Date(fullAt + refillIntervalMs) });
  });

  return () =>
    firestore.runTransaction(async transaction => {
      const bucket = await transaction.get(bucketRef);
      const fullAt = bucket.get('expiresAt')?.toMillis() ?? nowMs;
      transaction.set(bucketRef, { expiresAt: new Date(fullAt - refillIntervalMs) });
    });
}
