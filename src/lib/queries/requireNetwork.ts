import { AppError } from '@fernday/domain';

import type { NetworkMonitor } from '@/platform/network';

export const OFFLINE_ERROR = new AppError('unreachable', 'The phone has no network connection');

/** Rejects at once while offline, so that a screen does not wait for the timeout of `runQuery`. */
export function requireNetwork<Result>(
  network: NetworkMonitor,
  runQuery: () => Promise<Result>,
): Promise<Result> {
  return network.isOnline() ? runQuery() : Promise.reject(OFFLINE_ERROR);
}
