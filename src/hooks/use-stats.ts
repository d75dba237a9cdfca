import { getHomeSpending, getStats, type HomeSpending } from '@/db/stats/stats';
import type { Period } from '@/domain/stats/period';
import type { Stats } from '@/domain/stats/stats';

import { useRead } from './use-read';

export const useStats = (period: Period): Stats | undefined => useRead(getStats, period);

export const useHomeSpending = (): HomeSpending | undefined => useRead(getHomeSpending);
