import { useTranslation } from 'react-i18next';

import { type Day, daysBetween } from '@/utils/days';

import { useFormat, useToday } from './use-settings';

const NEAR_DAYS = ['days.yesterday', 'days.today', 'days.tomorrow'] as const;

/** "Today", "Yesterday" or "Tomorrow", and any other day by its date. */
export function useDayName(): (day: Day) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  return (day) => {
    const key = NEAR_DAYS[daysBetween(today, day) + 1];
    return key ? t(key) : format.day(day);
  };
}
