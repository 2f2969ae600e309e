import { AppError } from '@fernday/domain';
import { FieldValue } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';
import { computeKeyedHash } from './keyedHash';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** `address` is an e-mail or IP address. Only its keyed hash is stored. */
type RateLimitSubject = { userId: string } | { address: string };

type RateLimitDependencies = Pick<Dependencies, 'clock' | 'firestore' | 'secret'>;

/** Returns reserved uses to their limit. Call it at most once. */
export type Refund = () => Promise<void>;

/**
 * Adds `useCount` to the counter of `subject` for the current fixed window, and rejects with
 * `rate-limited` when it exceeds `maxCount`. The counter is incremented before it is read, without
 * a transaction: concurrent calls can be rejected below `maxCount`, but never accepted above it.
 * A rejected call is not counted.
 */
export async function reserveRateLimit(
  { clock, firestore, secret }: RateLimitDependencies,
  { name, maxCount, windowMs }: RateLimit,
  subject: RateLimitSubject,
  useCount = 1,
): Promise<Refund> {
  const windowIndex = Math.floor(clock.now().getTime() / windowMs);
  const subjectId = 'userId' in subject ? subject.userId : subject.address;
  const counterId = computeKeyedHash(secret, name, subjectId, String(windowIndex));
  const counterRef = firestore.doc(`rateLimits/${counterId}`);

  async function addUses(count: number): Promise<void> {
    await counterRef.set(
      {
        userId: 'userId' in subject ? subject.userId : null,
        count: FieldValue.increment(count),
        expiresAt: new Date((windowIndex + 1) * windowMs),
      },
      { merge: true },
    );
  }
  const refundUses: Refund = () => addUses(-useCount);

  await addUses(useCount);
  const counter = await counterRef.get();
  if (counter.get('count') > maxCount) {
    await refundUses();
    throw new AppError('rate-limited', `${name} allows ${maxCount} uses in ${windowMs} ms`);
  }
  return refundUses;
}

/** As `reserveRateLimit`, for uses that are never refunded. */
export async function consumeRateLimit(
  dependencies: RateLimitDependencies,
  limit: RateLimit,
  subject: RateLimitSubject,
  useCount = 1,
): Promise<void> {
  await reserveRateLimit(dependencies, limit, subject, useCount);
}
