/** Days of warning. 0 is none, and a date with no choice (null) takes the look-ahead. */
export const WARN_DAYS = [0, 1, 3, 7] as const;
