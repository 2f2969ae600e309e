import { AppError } from '@fernday/domain';

import type { NetworkMonitor } from '@/platform/network';

/** Rejects at once while offline, where a Firestore query would wait up to 10 s before failing. */
export async function requireNetwork<Result>(
  network: NetworkMonitor,
  runQuery: () => Promise<Result>,
): Promise<Result> {
  if (!network.isOnline()) {
    throw new AppError('unreachable', 'The phone has no network connection');
  }
  return runQuery();
}
