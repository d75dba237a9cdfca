import type { TFunction } from 'i18next';

import type { Count } from '@/domain/records/date-event';
import type { LunarDay } from '@/domain/records/lunar-day';

/** "in 12 days", "Today" or "340 days since". */
export function distanceWords(t: TFunction, days: number): string {
  if (days === 0) return t('days.today');
  return days > 0 ? t('dates.inDays', { count: days }) : t('dates.daysSince', { count: -days });
}

/** The distance and, for a yearly date, which return it is: "in 7 days, 8 years". */
export function countWords(t: TFunction, { days, years }: Count): string {
  const distance = distanceWords(t, days);
  return years === 0 ? distance : t('dates.withYears', { distance, count: years });
}

/** "Lunar month 8, day 3". Chinese has names of its own for the months and days. */
export function lunarWords(t: TFunction, { month, leap, day }: LunarDay): string {
  const names = {
    month: t('dates.lunar.monthNames').split(' ')[month - 1],
    day: t('dates.lunar.dayNames').split(' ')[day - 1],
  };
  return leap ? t('dates.lunar.inLeapMonth', names) : t('dates.lunar.inMonth', names);
}
