import { and, inArray, or, type SQL, sql } from 'drizzle-orm';

import { CRAVING_TAGS } from '@/domain/savings/craving';
import { type SearchGroup, wordsOf } from '@/domain/search';
import { categoryName } from '@/i18n/category-name';
import { i18n } from '@/i18n/i18n';
import { foldSearch } from '@/utils/text';

import { listCategories } from '../categories';
import type { Reader } from '../database';
import { matching } from '../matching';
import { chores } from '../schema/chores';
import { dateEvents } from '../schema/dates';
import { expenses } from '../schema/expenses';
import { notes } from '../schema/notes';
import { repairs } from '../schema/repairs';
import { cravings } from '../schema/savings';
import { lines } from '../schema/shopping';
import { items } from '../schema/stock';
import { pieces } from '../schema/wardrobe';

/** In the order in which results are shown. */
export const SEARCHED = {
  stock: items,
  shopping: lines,
  wardrobe: pieces,
  dates: dateEvents,
  chores,
  notes,
  repairs,
  cravings,
  ledger: expenses,
} satisfies Record<SearchGroup, unknown>;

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
