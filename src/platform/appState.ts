import type { Unsubscribe } from './subscription';

/** `inactive`: the app is on screen behind a system prompt, a share sheet or the app switcher. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateMonitor {
  /** True while the app is in the foreground and receives input. */
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
  getStatus(): AppStatus;
  subscribeToStatus(listener: (status: AppStatus) => void): Unsubscribe;
}
