/** The phone's language and region settings. */
export interface SystemLocale {
  /** BCP 47 tags, the preferred one first. */
  tags: string[];
  currency: string | null;
  /** 0 is Sunday. */
  firstWeekday: number;
  /** The phone's 24-hour switch. Without it, the language and region decide. */
  uses24HourClock?: boolean;
}
