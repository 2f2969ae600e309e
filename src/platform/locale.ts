export interface LocaleSettings {
  /** Returns the first day of the week, from 0 (Sunday) to 6 (Saturday). */
  getFirstWeekday(): number;
  uses24HourClock(): boolean;
}
