import type { HostInstance } from 'react-native';

export interface ScreenReader {
  /** Moves the screen reader's focus to `view`. */
  focusView(view: HostInstance): void;
}
