import type { TFunction } from 'i18next';

import type { Interval } from '@/domain/bills/bill';

export const intervalName = (t: TFunction, { intervalWeeks, intervalMonths }: Interval): string =>
  intervalWeeks ? t(`bills.weekIntervals.${intervalWeeks}`) : t(`bills.intervals.${intervalMonths}`);
