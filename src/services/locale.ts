/** The phone's language and region settings. */
export interface SystemLocale {
  /** BCP 47 tags, the preferred one first. */
  tags: string[];
  currency: string | null;
  /** 0 is Sunday. */
  firstWeekday: number;
}
