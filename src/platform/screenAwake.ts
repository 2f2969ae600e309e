export interface ScreenAwake {
  /** While enabled, the screen neither dims nor locks as long as the app is in the foreground. */
  setKeepAwakeEnabled(isEnabled: boolean): void;
}
