import { AppError } from '@fernday/domain';

import { settleFutureCapture } from '@/lib/journal/outbox/futureCapture';
import type { PendingChange } from '@/lib/journal/outbox/pendingChangeFormat';

import type { SyncContext } from './syncContext';

/**
 * Settles a capture whose date has not begun on the phone's clock. When it has begun on the
 * server's, the phone's clock is behind, and the capture stays pending until that is corrected.
 */
export async function verifyCaptureDate(
  { outbox, replica, services }: SyncContext,
  { localDate }: PendingChange,
): Promise<void> {
  const serverTime = await services.repositories.moments.fetchServerTime();
  await outbox.updateChange(localDate, change =>
    settleFutureCapture(change, replica.getMoment(localDate), serverTime),
  );
  if (outbox.getChange(localDate).capture) {
    throw new AppError('clock-incorrect', `localDate ${localDate} has begun only on the server`);
  }
}
