import type { HomeScreenWidget } from '@/platform/widget';

export interface NativeWidget extends HomeScreenWidget {
  /**
   * Lets the system run `refreshWidget` while the app is closed. Call it while the entry file
   * loads. `refreshWidget` must not reject.
   */
  registerBackgroundTask(refreshWidget: () => Promise<void>): void;
}
