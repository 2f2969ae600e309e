import type { Unsubscribe } from './subscription';

export interface NetworkMonitor {
  /** False only when the phone reports no connection. True does not prove that a server answers. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
