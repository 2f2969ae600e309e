import { MINUTE_MS, SECOND_MS } from '@fernday/domain';
import isEqual from 'fast-deep-equal';

import type { PendingChange } from './pendingChange';
import type { SyncContext } from './syncContext';

export const NOTE_WRITE_INTERVAL_MS = 3 * SECOND_MS;

/** Covers the interval, the request and a phone clock that is slightly behind the server's. */
const SEAL_MARGIN_MS = MINUTE_MS;

/**
 * True when `change` is only a note that can wait for more typing. It cannot wait when the moment
 * is about to seal, or when the app is in the background and can be suspended.
 */
export function canDelayNote({ history, services }: SyncContext, change: PendingChange): boolean {
  const sealAt = history.getMoment(change.localDate)?.sealAt ?? 0;
  return (
    isEqual(Object.keys(change.details), ['note']) &&
    services.appState.isActive() &&
    sealAt - services.clock.now().getTime() > SEAL_MARGIN_MS
  );
}
