import type { Unsubscribe } from './subscription';

export interface NetworkMonitor {
  /** False only when the phone reports no connection. True does not prove that a server answers. */
  isOnline(): boolean;
  /** Asks the system for the current status. A suspended process can have missed a change. */
  refreshStatus(): Promise<void>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
