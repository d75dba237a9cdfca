import { and, inArray, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { decimalsOf, type Money } from '@/domain/money';
import type { SearchGroup } from '@/domain/search';
import { type Term, termsOf } from '@/domain/search-terms';
import { type NumberMarks, parseMoney } from '@/domain/typed-number';

import { among, hasTerm } from '../conditions';
import type { Reader } from '../database';
import { type LabelKind, matchLabels } from './labels';
import { TABLES } from '../schema/all';
import { bills } from '../schema/bills';
import { budgets } from '../schema/budgets';
import { categories } from '../schema/categories';
import { expenses } from '../schema/expenses';
import { repairs } from '../schema/repairs';
import { cravings, jars } from '../schema/savings';
import { TRAITS } from '../schema/traits';
import { outfits } from '../schema/wardrobe';
import { getSettings } from '../settings';
import { isKeptIn } from '../stock/listing';

/** The table of each group. Those named here have no `search_text`, and are found by their labels. */
export const SEARCHED = Object.fromEntries([
  ...TABLES.flatMap((table) => (table[TRAITS].search ? [[table[TRAITS].search.group, table]] : [])),
  ...Object.entries({ bills, savings: jars, outfits, budgets: categories }),
]) as Record<SearchGroup, SQLiteTable & { searchText?: SQLiteColumn }>;

type Condition = SQL | undefined;
export type Conditions = (group: SearchGroup) => Condition;

/** What else one term may mean. Each gives no condition when it cannot. */
interface Meanings {
  placeIds: string[];
  label(column: SQLiteColumn | SQL, kind: LabelKind): Condition;
  amount(column: SQLiteColumn): Condition;
}

/** How a row is found other than by its own text. */
const ALSO_BY: Partial<Record<SearchGroup, (meanings: Meanings) => Condition[]>> = {
  stock: ({ placeIds }) => placeIds.map(isKeptIn),
  outfits: ({ label }) => [label(outfits.id, 'outfit')],
  repairs: ({ amount }) => [amount(repairs.cost)],
  bills: ({ label, amount }) => [label(bills.id, 'bill'), amount(bills.amount)],
  budgets({ label }) {
    const named = label(budgets.categoryId, 'category');
    return [
      named &&
        sql`${categories.id} IN (SELECT ${budgets.categoryId} FROM ${budgets} WHERE ${and(named, budgets[TRAITS].records?.where)})`,
    ];
  },
  savings: ({ label }) => [label(jars.id, 'jar')],
  cravings: ({ label, amount }) => {
    const tagged = label(sql`tag.value`, 'cravingTag');
    return [
      tagged && sql`EXISTS (SELECT 1 FROM json_each(${cravings.tags}) AS tag WHERE ${tagged})`,
      amount(cravings.price),
    ];
  },
  ledger: ({ label, amount }) => [label(expenses.categoryId, 'category'), amount(expenses.amount)],
};

const EITHER_MARK: NumberMarks[] = [
  { decimal: '.', group: ',' },
  { decimal: ',', group: '.' },
];

const amountsOf = ({ word, tag }: Term, decimals: number): Money[] =>
  EITHER_MARK.flatMap((marks) => {
    try {
      return tag ? [] : parseMoney(word.replace(/^[-−+]/, ''), marks, decimals);
    } catch {
      return [];
    }
  });

/** What a row must meet to be found: each term, in one way or another. */
export async function conditionsFor(reader: Reader, typed: string): Promise<Conditions> {
  const terms = termsOf(typed);
  const idsOf = await matchLabels(reader, terms);
  const decimals = terms.some(({ word }) => /\d/.test(word))
    ? decimalsOf((await getSettings(reader)).currency)
    : null;

  const tests = terms.map((term): Conditions => {
    const amounts = decimals === null ? [] : amountsOf(term, decimals);
    const meanings: Meanings = {
      placeIds: idsOf(term, 'place'),
      label(column, kind) {
        const ids = idsOf(term, kind);
        return ids.length > 0 ? among(column, ids) : undefined;
      },
      amount: (column) => (amounts.length > 0 ? inArray(column, amounts) : undefined),
    };
    return (group) => {
      const { searchText } = SEARCHED[group];
      return or(...(ALSO_BY[group]?.(meanings) ?? []), searchText && hasTerm(searchText, term)) ?? sql`FALSE`;
    };
  });
  return (group) => and(...tests.map((test) => test(group)));
}
