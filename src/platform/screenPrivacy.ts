/** What the app lock needs from the system, apart from the prompt. */
export interface ScreenPrivacy {
  /** While enabled, the app switcher shows none of the app's content. */
  setSwitcherCoverEnabled(isEnabled: boolean): void;
  /** Closes an open share sheet, which would stay above the lock screen. */
  dismissShareSheet(): void;
  /** Returns the time since boot, sleep included. Changing the phone's clock does not affect it. */
  getUptimeMs(): number;
}
