import { create } from 'zustand';

import type { Period } from '@/domain/stats/period';

/** What Stats shows. Null follows the present month. */
export const useStatsPeriodStore = create<{ period: Period | null }>(() => ({ period: null }));

export const showStatsOf = (period: Period | null): void => useStatsPeriodStore.setState({ period });
