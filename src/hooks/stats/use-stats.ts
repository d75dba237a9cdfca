import { getHomeSpending, getStats, type HomeSpending } from '@/db/stats/stats';
import { type Period } from '@/domain/stats/period';
import type { Stats } from '@/domain/stats/stats';
import { useRead } from '@/hooks/use-read';
import { useToday } from '@/hooks/use-settings';
import { useView } from '@/store/segments.store';
import { monthOf } from '@/utils/days';

export function useStatsPeriod(): Period {
  const today = useToday();
  return useView('stats') ?? { unit: 'month', month: monthOf(today) };
}

export const useStats = (): Stats | undefined => useRead(getStats, useStatsPeriod());

export const useHomeSpending = (): HomeSpending | undefined => useRead(getHomeSpending);
