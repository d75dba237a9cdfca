import type { TFunction } from 'i18next';

import type { Money } from '@/domain/money';
import type { Months } from '@/domain/months';
import type { Period } from '@/domain/stats/period';
import type { Stats } from '@/domain/stats/stats';
import { leftOverOf } from '@/domain/stats/totals';
import { yearOf } from '@/utils/days';

import type { Format } from './format';
import { sumsText } from './ledger-text';
import { monthTitle } from './month-text';
import { categoryName } from './names';

const NO_FIGURE = '—';

export const periodName = (format: Format, months: Months, { unit, month }: Period): string =>
  unit === 'month' ? monthTitle(format, months, month) : format.year(yearOf(month));

export function changeText(format: Format, change: number | null): string {
  if (change === null) return NO_FIGURE;
  return (Math.round(change * 100) > 0 ? '+' : '') + format.percent(change);
}

export const averageText = (format: Format, average: Money | null): string =>
  average === null ? NO_FIGURE : format.money(average);

/** A period's figures as plain text, to share. */
export function reportText(t: TFunction, format: Format, months: Months, stats: Stats): string {
  const { period, running, ranking, trend } = stats;
  const line = (label: string, figure: string): string => t('stats.report.line', { label, figure });

  const figures = [
    line(t('stats.total'), format.money(stats.total)),
    line(t(`stats.change.${period.unit}`), changeText(format, stats.change)),
    ...(running ? [line(t(`stats.changeSoFar.${period.unit}`), changeText(format, stats.changeSoFar))] : []),
    line(t('stats.dailyAverage'), averageText(format, stats.dailyAverage)),
  ];
  const categories = ranking.map(({ category, total, share }) =>
    t('stats.report.category', {
      name: categoryName(t, category),
      amount: format.money(total),
      percent: format.percent(share),
    }),
  );
  const income = [
    line(t('stats.income'), format.money(stats.income)),
    line(t('stats.leftOver'), format.money(leftOverOf(stats))),
  ];
  const byMonth = period.unit === 'year' ? trend.filter((sums) => sums.total !== 0 || sums.income !== 0) : [];

  return [
    [t('stats.report.title', { period: periodName(format, months, period) })],
    figures,
    stats.hasIncome ? income : [],
    categories,
    stats.tags.map((sums) => line(`#${sums.tag}`, sumsText(format, sums))),
    byMonth.map((sums) => line(monthTitle(format, months, sums.month), sumsText(format, sums))),
  ]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
