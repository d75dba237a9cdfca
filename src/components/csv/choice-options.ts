import type { TFunction } from 'i18next';

import type { Option } from '@/components/ui/option';
import type { Column } from '@/domain/csv/columns';
import { DATE_ORDERS } from '@/domain/csv/dates';
import { type Layout, SPENDING_RULES } from '@/domain/csv/layout';
import type { Line } from '@/domain/csv/lines';
import { AMOUNT_UNITS, balanceColumnOf } from '@/domain/csv/money-columns';
import type { TableReading } from '@/domain/csv/reading';
import type { Format } from '@/i18n/format';
import { range } from '@/utils/collections';
import { type Day, yearOf } from '@/utils/days';
import { truncate } from '@/utils/text';

const YEARS_OFFERED = 12;
const WORDS_OFFERED = 8;
const LONGEST_WORDS = 40;
const CELLS_SHOWN = 10;
const ENDS_IN_YEAR = /^(\d\d?\D){2}\d{4}/;

type Choice = Layout[keyof Layout];

/** The first few different cells of a column. */
const examplesOf = (column: Column | undefined, count: number): string[] =>
  [...new Set(column?.sample)].slice(0, count);

const cut = (cell: string): string => truncate(cell.slice(0, 2 * LONGEST_WORDS), LONGEST_WORDS);

/** A line as the file has it. */
export const excerptOf = ({ cells }: Line): string =>
  cells.filter(Boolean).slice(0, CELLS_SHOWN).map(cut).join(' · ');

/** A column goes by its heading or, when it has none, by its number and its first cell. */
export function columnOption(t: TFunction, column: Column): Option<Choice> {
  const unnamed = [t('csv.column', { number: column.index + 1 }), ...examplesOf(column, 1)].join(' · ');
  return { value: column.index, label: cut(column.name || unnamed) };
}

interface Surroundings {
  t: TFunction;
  format: Format;
  today: Day;
}

/** What the user can set one of the reader's choices to. */
export function optionsFor(
  name: keyof Layout,
  { layout, columns }: TableReading,
  { t, format, today }: Surroundings,
): Option<Choice>[] {
  const anyColumn = columns.map((column) => columnOption(t, column));
  switch (name) {
    case 'date':
    case 'amount':
      return anyColumn;
    case 'credit':
    case 'fee':
    case 'note':
    case 'category':
    case 'direction':
    case 'currency':
      return [...anyColumn, { value: null, label: t('fields.none') }];
    case 'dateOrder': {
      const [example = ''] = examplesOf(
        columns.find(({ index }) => index === layout.date),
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
    case 'unit':
      return AMOUNT_UNITS.map((value) => ({ value, label: t(`csv.units.${value}`) }));
    case 'spending': {
      const direction = columns.find(({ index }) => index === layout.direction);
      const rules = SPENDING_RULES.filter(
        (rule) => (rule !== 'direction' || direction) && (rule !== 'balance' || balanceColumnOf(columns)),
      );
      return [
        ...rules.map((value) => ({ value, label: t(`csv.spending.${value}`) })),
        ...examplesOf(direction, WORDS_OFFERED).map((word) => ({
          value: `=${word}` as const,
          label: t('csv.spending.word', { word: cut(word) }),
        })),
      ];
    }
  }
}
