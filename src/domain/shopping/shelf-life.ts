import { type Day, daysBetween } from '@/utils/days';

/** Anything longer is a slip in the year. */
const LONGEST_DAYS = 6 * 365;

/** How many days an item kept when it was last bought with a believable date. Give the latest first. */
export const lastShelfLife = (purchases: readonly { day: Day; expiryDate: Day }[]): number | null =>
  purchases
    .map(({ day, expiryDate }) => daysBetween(day, expiryDate))
    .find((days) => days > 0 && days <= LONGEST_DAYS) ?? null;
