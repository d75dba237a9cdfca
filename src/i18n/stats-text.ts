import type { TFunction } from 'i18next';

import type { Money } from '@/domain/money';
import type { Period } from '@/domain/stats/period';
import type { Stats } from '@/domain/stats/stats';
import { yearOf } from '@/utils/days';

import type { Format } from './format';
import { categoryName } from './names';

const NO_FIGURE = '—';

export const periodName = (format: Format, { unit, month }: Period): string =>
  unit === 'month' ? format.month(month) : format.year(yearOf(month));

export function changeText(format: Format, change: number | null): string {
  if (change === null) return NO_FIGURE;
  return (Math.round(change * 100) > 0 ? '+' : '') + format.percent(change);
}

export const averageText = (format: Format, average: Money | null): string =>
  average === null ? NO_FIGURE : format.money(average);

/** A period's figures as plain text, to share. */
export function reportText(t: TFunction, format: Format, stats: Stats): string {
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
  const months = period.unit === 'year' ? trend.filter(({ total }) => total !== 0) : [];

  return [
    [t('stats.report.title', { period: periodName(format, period) })],
    figures,
    categories,
    months.map(({ month, total }) => line(format.month(month), format.money(total))),
  ]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
