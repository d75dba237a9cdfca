import type { TFunction } from 'i18next';

import type { Option } from '@/components/ui/option';
import type { Column } from '@/domain/csv/columns';
import { DATE_ORDERS } from '@/domain/csv/dates';
import { ENCODINGS } from '@/domain/csv/decode';
import { type Separator, SEPARATORS } from '@/domain/csv/lines';
import type { Choices, Reading } from '@/domain/csv/read-csv';
import { SPENDING_RULES } from '@/domain/csv/spending';
import type { Format } from '@/i18n/format';
import { range } from '@/utils/collections';
import { type Day, yearOf } from '@/utils/days';
import { truncate } from '@/utils/text';

const YEARS_OFFERED = 12;
const WORDS_OFFERED = 8;
const LONGEST_WORDS = 40;
const ENDS_IN_YEAR = /^(\d\d?\D){2}\d{4}/;

type Choice = Choices[keyof Choices];

/** The first few different cells of a column. */
export const examplesOf = (column: Column | undefined, count: number): string[] =>
  [...new Set(column?.sample)].slice(0, count);

export const shortened = (cell: string): string => truncate(cell, LONGEST_WORDS);

/** A column goes by its heading or, when it has none, by its number and its first cell. */
export function columnOption(t: TFunction, column: Column): Option<Choice> {
  const unnamed = [t('csv.column', { number: column.index + 1 }), ...examplesOf(column, 1)].join(' · ');
  return { value: column.index, label: shortened(column.name || unnamed) };
}

interface Surroundings {
  t: TFunction;
  format: Format;
  today: Day;
}

/** What the user can set one of the reader's choices to. */
export function optionsFor(
  name: keyof Choices,
  { choices, columns }: Reading,
  { t, format, today }: Surroundings,
): Option<Choice>[] {
  const anyColumn = columns.map((column) => columnOption(t, column));
  switch (name) {
    case 'date':
    case 'amount':
      return anyColumn;
    case 'note':
    case 'category':
    case 'direction':
    case 'currency':
      return [...anyColumn, { value: null, label: t('fields.none') }];
    case 'dateOrder': {
      const [example = ''] = examplesOf(
        columns.find(({ index }) => index === choices.date),
        1,
      );
      const orders = DATE_ORDERS.filter((order) => order !== 'ymd' || !ENDS_IN_YEAR.test(example));
      return orders.map((value) => ({ value, label: t(`csv.dateOrders.${value}`) }));
    }
    case 'year':
      return range(YEARS_OFFERED, yearOf(today) + 1 - YEARS_OFFERED)
        .reverse()
        .map((value) => ({ value, label: format.year(value) }));
    case 'decimalMark':
      return [
        { value: '.', label: t('csv.marks.point') },
        { value: ',', label: t('csv.marks.comma') },
      ];
    case 'spending': {
      const direction = columns.find(({ index }) => index === choices.direction);
      const rules = SPENDING_RULES.filter((rule) => rule !== 'direction' || direction);
      return [
        ...rules.map((value) => ({ value, label: t(`csv.spending.${value}`) })),
        ...examplesOf(direction, WORDS_OFFERED).map((word) => ({
          value: `=${word}`,
          label: t('csv.spending.word', { word: shortened(word) }),
        })),
      ];
    }
    case 'encoding':
      return [...new Set([choices.encoding, ...ENCODINGS])].map((value) => ({ value, label: value }));
    case 'separator':
      return (Object.keys(SEPARATORS) as Separator[]).map((value) => ({
        value,
        label: t(`csv.separators.${value}`),
      }));
  }
}
