import { getHomeSpending, getStats, type HomeSpending } from '@/db/stats/stats';
import type { Period } from '@/domain/stats/period';
import type { Stats } from '@/domain/stats/stats';
import { useStatsPeriodStore } from '@/store/stats-period.store';
import { monthOf } from '@/utils/days';

import { useRead } from './use-read';
import { useToday } from './use-settings';

export function useStatsPeriod(): Period {
  const today = useToday();
  return useStatsPeriodStore((state) => state.period) ?? { unit: 'month', month: monthOf(today) };
}

export const useStats = (): Stats | undefined => useRead(getStats, useStatsPeriod());

export const useHomeSpending = (): HomeSpending | undefined => useRead(getHomeSpending);
