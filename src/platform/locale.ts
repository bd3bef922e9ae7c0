/** 0 is Sunday, as in `Date.getDay` and date-fns' `weekStartsOn`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export interface DeviceLocale {
  getFirstDayOfWeek(): Weekday;
  uses24HourClock(): boolean;
}
