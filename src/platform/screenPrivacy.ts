/** Hides what the system displays outside the app's own views. */
export interface ScreenPrivacy {
  /** While enabled, the app switcher shows none of the app's content. */
  setSwitcherCoverEnabled(isEnabled: boolean): void;
  /** Closes an open share sheet, which would stay above the lock screen. */
  dismissShareSheet(): void;
}
