export const LUNAR_CALENDARS = ['chinese', 'korean'] as const;
export type LunarCalendar = (typeof LUNAR_CALENDARS)[number];

/** The lunar years that each calendar's library knows in full. */
export const LUNAR_YEARS: Record<LunarCalendar, { first: number; last: number }> = {
  chinese: { first: 1901, last: 2099 },
  korean: { first: 1901, last: 2049 },
};

/** A day of the lunar year, as the user keeps it. A given year may lack it. */
export interface LunarDay {
  calendar: LunarCalendar;
  month: number;
  /** In the leap month that follows the month of that number. */
  leap: boolean;
  day: number;
}
