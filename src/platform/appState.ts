import type { Unsubscribe } from './subscription';

export interface AppStateMonitor {
  /** True while the app is in the foreground and receives input. */
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}
