import { createEmitter } from '@/lib/tasks/emitter';
import type { AppStateMonitor } from '@/platform/appState';

export interface FakeAppState extends AppStateMonitor {
  setActive(isActive: boolean): void;
}

export function createFakeAppState(): FakeAppState {
  const emitter = createEmitter<boolean>();
  let isActive = true;

  return {
    isActive: () => isActive,
    subscribe: emitter.subscribe,

    setActive(value) {
      isActive = value;
      emitter.emit(value);
    },
  };
}
