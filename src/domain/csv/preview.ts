import type { Day } from '@/utils/days';

import type { CategoryDraft } from '../category';
import type { KnownCategories } from './categories';
import type { Choices, Reading } from './read-csv';
import type { ReadExpense } from './rows';

export interface CsvFile {
  name: string;
  bytes: Uint8Array;
}

/** A file as it would be imported. */
export interface Preview extends Reading {
  /** Every record that the import makes has an id that begins with this one. */
  id: string;
  file: CsvFile;
  corrections: Partial<Choices>;
  known: KnownCategories;
  newCategories: CategoryDraft[];
  addsCategories: boolean;
  /** The lines that were left out and that the user wants all the same. */
  included: ReadonlySet<number>;
}

export const expensesOf = ({ rows, included }: Pick<Preview, 'rows' | 'included'>): ReadExpense[] =>
  rows.flatMap(({ line, expense, reason }) =>
    expense && (!reason || included.has(line.number)) ? expense : [],
  );

export function spanOf(expenses: ReadExpense[]): [first: Day, last: Day] | null {
  const days = [...new Set(expenses.map(({ date }) => date))].sort();
  const [first, last] = [days[0], days.at(-1)];
  return first && last ? [first, last] : null;
}

/** What the rows are sorted into, once the import has added what it adds. */
export const categoriesOf = ({ known, newCategories, addsCategories }: Preview): KnownCategories =>
  addsCategories ? { ...known, names: [...known.names, ...newCategories] } : known;
