export interface LocaleSettings {
  /** Returns the first day of the week, from 0 (Sunday) to 6 (Saturday). */
  getFirstWeekday(): number;
  /** Returns an ISO 3166-1 alpha-2 code, such as `US`. */
  getRegion(): string;
  uses24HourClock(): boolean;
}
