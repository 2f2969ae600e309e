import { AppError } from '@fernday/domain';

import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { createEmitter } from '@/lib/tasks/emitter';
import type { NetworkMonitor } from '@/platform/network';

import type { Suspension } from '../../dev/suspension';

export interface FakeNetwork extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const emitter = createEmitter<boolean>();
  let isOnline = true;

  return {
    isOnline: () => isOnline,
    refreshStatus: async () => {},
    subscribe: emitter.subscribe,

    setOnline(value) {
      isOnline = value;
      emitter.emit(value);
    },
  };
}

/** Returns `network` as the fake repositories see it: a suspended app has no connection. */
export function createConnection(network: NetworkMonitor, suspension: Suspension): NetworkMonitor {
  return {
    ...network,
    isOnline: () => network.isOnline() && !suspension.isSuspended(),
    subscribe: listener =>
      combineUnsubscribes([
        network.subscribe(listener),
        suspension.onResume(() => listener(network.isOnline())),
      ]),
  };
}

/** Fails as every repository does when the phone is offline. */
export function assertOnline(network: NetworkMonitor): void {
  if (!network.isOnline()) {
    throw new AppError('unreachable', 'The fake network is offline');
  }
}
