import { createEmitter } from '@/lib/tasks/emitter';
import type { AppStateMonitor, AppStatus } from '@/platform/appState';

export interface FakeAppState extends AppStateMonitor {
  setActive(isActive: boolean): void;
  setStatus(status: AppStatus): void;
}

export function createFakeAppState(): FakeAppState {
  const emitter = createEmitter<AppStatus>();
  let currentStatus: AppStatus = 'active';

  function setStatus(status: AppStatus): void {
    currentStatus = status;
    emitter.emit(status);
  }

  return {
    isActive: () => currentStatus === 'active',
    subscribe: listener => emitter.subscribe(status => listener(status === 'active')),
    getStatus: () => currentStatus,
    subscribeToStatus: emitter.subscribe,
    setActive: isActive => setStatus(isActive ? 'active' : 'background'),
    setStatus,
  };
}
