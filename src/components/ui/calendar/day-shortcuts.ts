import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/use-settings';
import { addDays, addMonths, clampedDay, type Day, dayOfMonth, monthOf } from '@/utils/days';

import type { Option } from '../option';

/** `recent` suits spending, and `ahead` an expiry. */
export type DayShortcuts = 'recent' | 'ahead' | Option<Day>[];

export function useDayShortcuts(shortcuts: DayShortcuts): Option<Day>[] {
  const { t } = useTranslation();
  const today = useToday();
  if (Array.isArray(shortcuts)) return shortcuts;
  if (shortcuts === 'recent') {
    return [
      { label: t('days.today'), value: today },
      { label: t('days.yesterday'), value: addDays(today, -1) },
    ];
  }
  const monthsAhead = (count: number): Day => clampedDay(addMonths(monthOf(today), count), dayOfMonth(today));
  return [
    { label: t('calendar.threeDays'), value: addDays(today, 3) },
    { label: t('calendar.oneWeek'), value: addDays(today, 7) },
    { label: t('calendar.oneMonth'), value: monthsAhead(1) },
    ...[3, 6, 12].map((months) => ({ label: t('stock.months', { months }), value: monthsAhead(months) })),
  ];
}
