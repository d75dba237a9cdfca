import { and, inArray, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { CRAVING_TAGS } from '@/domain/savings/craving';
import { type SearchGroup, wordsOf } from '@/domain/search';
import { i18n } from '@/i18n/i18n';
import { categoryName } from '@/i18n/names';
import { foldSearch } from '@/utils/text';

import { listCategories } from '../categories';
import { matching } from '../conditions';
import type { Reader } from '../database';
import { TABLES } from '../schema/all';
import { expenses } from '../schema/expenses';
import { cravings } from '../schema/savings';
import { TRAITS } from '../schema/traits';

/** The table of each group. */
export const SEARCHED = Object.fromEntries(
  TABLES.flatMap((table) =>
    table[TRAITS].search ? [[table[TRAITS].search.group, table as SQLiteTable]] : [],
  ),
) as Record<SearchGroup, SQLiteTable & { searchText: SQLiteColumn }>;

export type Conditions = (group: SearchGroup) => SQL | undefined;

/**
 * What a row must meet to be found. An expense's category and a craving's tags are not in its
 * stored text, because their names change with the language.
 */
export async function conditionsFor(reader: Reader, typed: string): Promise<Conditions> {
  const categories = await listCategories(reader, 'expense');

  const byLabel = (group: SearchGroup, word: string): SQL[] => {
    const has = (label: string): boolean => foldSearch(label).includes(word);
    if (group === 'cravings') {
      const tags = CRAVING_TAGS.filter((tag) => has(i18n.t(`cravings.tags.${tag}`)));
      return tags.map((tag) => sql`instr(${cravings.tags}, ${tag}) > 0`);
    }
    const named =
      group === 'ledger' ? categories.filter((category) => has(categoryName(i18n.t, category))) : [];
    const ids = named.map(({ id }) => id);
    return ids.length > 0 ? [inArray(expenses.categoryId, ids)] : [];
  };

  return (group) =>
    and(
      ...wordsOf(typed).map((word) =>
        or(matching(SEARCHED[group].searchText, word), ...byLabel(group, word)),
      ),
    );
}
