import { getHomeSpending, getStats, type HomeSpending } from '@/db/stats/stats';
import { type Period } from '@/domain/stats/period';
import type { Stats } from '@/domain/stats/stats';
import { useThisMonth } from '@/hooks/use-months';
import { useRead } from '@/hooks/use-read';
import { useView } from '@/store/segments.store';

export function useStatsPeriod(): Period {
  const month = useThisMonth();
  return useView('stats') ?? { unit: 'month', month };
}

export const useStats = (): Stats | undefined => useRead(getStats, useStatsPeriod());

export const useHomeSpending = (): HomeSpending | undefined => useRead(getHomeSpending);
