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

/**
 * Adds `useCount` to the counter of `subject` for the current fixed window, and rejects with
 * `rate-limited` when it exceeds `maxCount`. The counter is incremented before it is read, without
 * a transaction: concurrent calls can be rejected below `maxCount`, but never accepted above it.
 */
export async function consumeRateLimit(
  { clock, firestore, secret }: Pick<Dependencies, 'clock' | 'firestore' | 'secret'>,
  { name, maxCount, windowMs }: RateLimit,
  subject: RateLimitSubject,
  useCount = 1,
): Promise<void> {
  const windowIndex = Math.floor(clock.now().getTime() / windowMs);
  const subjectId = 'userId' in subject ? subject.userId : subject.address;
  const counterId = computeKeyedHash(secret, name, subjectId, String(windowIndex));
  const counterRef = firestore.doc(`rateLimits/${counterId}`);

  await counterRef.set(
    {
      userId: 'userId' in subject ? subject.userId : null,
      count: FieldValue.increment(useCount),
      expiresAt: new Date((windowIndex + 1) * windowMs),
    },
    { merge: true },
  );
  const counter = await counterRef.get();
  if (counter.get('count') > maxCount) {
    throw new AppError('rate-limited', `${name} allows ${maxCount} uses in ${windowMs} ms`);
  }
}
