import { getHomeSpending, getStats, type HomeSpending } from '@/db/stats/stats';
import { type Period, shifted } from '@/domain/stats/period';
import type { Stats } from '@/domain/stats/stats';
import { useRead, useReadAhead } from '@/hooks/use-read';
import { useToday } from '@/hooks/use-settings';
import { useStatsPeriodStore } from '@/store/stats-period.store';
import { monthOf } from '@/utils/days';

export function useStatsPeriod(): Period {
  const today = useToday();
  return useStatsPeriodStore((state) => state.period) ?? { unit: 'month', month: monthOf(today) };
}

export const useStats = (): Stats | undefined => useRead(getStats, useStatsPeriod());

export const usePreviousStatsAhead = (): void => useReadAhead(getStats, shifted(useStatsPeriod(), -1));

export const useHomeSpending = (): HomeSpending | undefined => useRead(getHomeSpending);
