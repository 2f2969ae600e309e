import { setImmediate } from 'node:timers/promises';

/** Resolves when all promise callbacks have run. The in-memory fakes use nothing else. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}
