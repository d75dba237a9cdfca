import type { TFunction } from 'i18next';

import type { Interval } from '@/domain/bills/bill';
import type { Money } from '@/domain/money';
import type { Format } from '@/i18n/format';

export const intervalName = (t: TFunction, { intervalWeeks, intervalMonths }: Interval): string =>
  intervalWeeks ? t(`bills.weekIntervals.${intervalWeeks}`) : t(`bills.intervals.${intervalMonths}`);

/** Income stands among bills, so it has a sign. */
export const amountText = (format: Format, amount: Money, income: boolean): string =>
  (income ? '+' : '') + format.money(amount);
