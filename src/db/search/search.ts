import { and, count, desc, eq, getTableColumns, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Money } from '@/domain/money';
import { type Findable, type Hit, type SearchGroup, type SearchResults } from '@/domain/search';
import { termsOf } from '@/domain/search-terms';

import type { Page, Reader } from '../database';
import { type Conditions, conditionsFor, SEARCHED } from './conditions';
import { entriesWhere } from '../ledger/entries';
import { isLive, netTotal } from '../ledger/sums';
import { bills } from '../schema/bills';
import { categories } from '../schema/categories';
import { chores } from '../schema/chores';
import { dateEvents } from '../schema/dates';
import { expenses } from '../schema/expenses';
import { notes } from '../schema/notes';
import { people } from '../schema/people';
import { repairs } from '../schema/repairs';
import { cravings, jars } from '../schema/savings';
import { lines } from '../schema/shopping';
import { items } from '../schema/stock';
import { outfits, pieces } from '../schema/wardrobe';

/** How many of a group show beside other groups, and when it is the only one. */
const GLIMPSE = { shared: 3, alone: 12 };
/** So few are fetched by their ids, since finding them again would read the whole table. */
const FEW_MATCHES = 200;

type Finder<Record> = (reader: Reader, page: Page, condition: SQL | undefined) => Promise<Record[]>;

const finder =
  <Table extends SQLiteTable>(table: Table, order: (SQL | SQLiteColumn)[]): Finder<Table['$inferSelect']> =>
  ({ db }, page, condition) =>
    db
      .select()
      .from(table)
      .where(condition)
      .orderBy(...order)
      .limit(page.limit)
      .offset(page.offset);

/** The last listed first, which spares sorting years of old lines. */
const findLines: Finder<Findable['shopping']> = ({ db }, page, condition) =>
  db
    .select({
      ...getTableColumns(lines),
      picture: items.picture,
      categoryId: sql<string | null>`coalesce(${items.categoryId}, ${lines.categoryId})`,
    })
    .from(lines)
    .leftJoin(items, and(eq(items.nameKey, lines.nameKey), eq(items.unitKey, lines.unitKey)))
    .where(condition)
    .orderBy(desc(sql`${lines}.rowid`))
    .limit(page.limit)
    .offset(page.offset);

/** In the order in which results are shown. */
const FINDERS: { [Group in SearchGroup]: Finder<Findable[Group]> } = {
  people: finder(people, [people.archived, people.createdAt]),
  stock: finder(items, [items.nameKey, items.unitKey]),
  shopping: findLines,
  wardrobe: finder(pieces, [desc(pieces.createdAt)]),
  outfits: finder(outfits, [desc(outfits.createdAt)]),
  dates: finder(dateEvents, [desc(dateEvents.pinned), desc(dateEvents.date)]),
  chores: finder(chores, [chores.searchText]),
  notes: finder(notes, [desc(notes.pinned), desc(notes.updatedAt)]),
  repairs: finder(repairs, [isNotNull(repairs.closedOn), desc(repairs.openedOn)]),
  bills: finder(bills, [desc(bills.active), bills.name]),
  budgets: finder(categories, [categories.sortOrder]),
  savings: finder(jars, [jars.createdAt]),
  cravings: finder(cravings, [isNotNull(cravings.decidedOn), desc(cravings.createdAt)]),
  ledger: entriesWhere,
};

async function hitsOf<Group extends SearchGroup>(
  group: Group,
  ...query: Parameters<Finder<unknown>>
): Promise<Hit<Group>[]> {
  return (await FINDERS[group](...query)).map((record) => ({ group, record }));
}

/** Every match in one group, a page at a time. */
export const listHits = async (
  reader: Reader,
  page: Page,
  group: SearchGroup,
  typed: string,
): Promise<Hit[]> => hitsOf(group, reader, page, (await conditionsFor(reader, typed))(group));

type Tally = [group: SearchGroup, matches: number, total: Money, incomeCount: number, rowIds: string | null];

function tally({ db }: Reader, conditionOf: Conditions): Promise<Tally[]> {
  const tallies = (Object.keys(FINDERS) as SearchGroup[]).map((group) => {
    const [sums, kept] =
      group === 'ledger' ? [sql`${netTotal}, total(${expenses.income})`, isLive] : [sql`0, 0`];
    // Every row is read, and a partial index would only add a seek for each.
    return sql`
      SELECT ${group}, ${count()}, ${sums}, iif(count(*) <= ${FEW_MATCHES}, json_group_array(rowid), NULL)
      FROM ${SEARCHED[group]} NOT INDEXED WHERE ${and(conditionOf(group), kept)}`;
  });
  return db.values<Tally>(sql.join(tallies, sql` UNION ALL `));
}

/** One statement counts all the groups, and only those with a match are then read. */
export async function searchHousehold(reader: Reader, typed: string): Promise<SearchResults> {
  if (termsOf(typed).length === 0) return { typed, groups: [], total: 0, incomeCount: 0 };
  const conditionOf = await conditionsFor(reader, typed);
  const matched = (await tally(reader, conditionOf)).filter(([, matches]) => matches > 0);

  const glimpses = matched.map(async ([group, matches, , , rowIds]) => {
    const isMatch = rowIds
      ? sql`${SEARCHED[group]}.rowid IN (SELECT value FROM json_each(${rowIds}))`
      : conditionOf(group);
    const limit = Math.min(matches, matched.length === 1 ? GLIMPSE.alone : GLIMPSE.shared);
    return { group, count: matches, hits: await hitsOf(group, reader, { limit, offset: 0 }, isMatch) };
  });
  const [, , total = 0, incomeCount = 0] = matched.find(([group]) => group === 'ledger') ?? [];
  return { typed, groups: await Promise.all(glimpses), total, incomeCount };
}
