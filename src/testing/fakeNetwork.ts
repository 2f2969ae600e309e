import { AppError } from '@fernday/domain';

import { createEmitter } from '@/lib/tasks/emitter';
import type { NetworkMonitor } from '@/platform/network';

export interface FakeNetwork extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const emitter = createEmitter<boolean>();
  let isOnline = true;

  return {
    isOnline: () => isOnline,
    subscribe: emitter.subscribe,

    setOnline(value) {
      isOnline = value;
      emitter.emit(value);
    },
  };
}

/** Fails as every repository does when the phone is offline. */
export function assertOnline(network: NetworkMonitor): void {
  if (!network.isOnline()) {
    throw new AppError('unreachable', 'The fake network is offline');
  }
}
