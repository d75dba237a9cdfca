import { type Months, monthsStartingOn } from '@/domain/months';
import { monthTitle } from '@/i18n/month-text';
import type { Month } from '@/utils/days';

import { useFormat, useSettings, useToday } from './use-settings';

export const useMonths = (): Months => monthsStartingOn(useSettings().monthStart);

/** The household's month that holds today. */
export const useThisMonth = (): Month => useMonths().of(useToday());

export function useMonthTitle(): (month: Month) => string {
  const [format, months] = [useFormat(), useMonths()];
  return (month) => monthTitle(format, months, month);
}
