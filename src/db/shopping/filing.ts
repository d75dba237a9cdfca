import { desc, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Facts } from '@/domain/goods/good';
import { findGood, formsOf, sameGoodKey } from '@/domain/goods/match';
import { type Language, LANGUAGES } from '@/domain/language';
import { LIMITS } from '@/domain/limits';
import { unitKeyOf } from '@/domain/paste/units';
import type { Quantity } from '@/domain/quantity';
import type { NewLine } from '@/domain/shopping/line';
import type { Knowledge } from '@/domain/shopping/resolve';
import type { KnownItem } from '@/domain/shopping/resolved';
import type { Named } from '@/domain/stock/item';
import { factsOf } from '@/domain/stock/keeping';
import { i18n } from '@/i18n/i18n';
import { categoryIdFor } from '@/i18n/names';
import { groupBy } from '@/utils/collections';
import { memoize } from '@/utils/memoize';
import { foldSearch } from '@/utils/text';

import { listCategories } from '../categories';
import { among } from '../conditions';
import type { Reader } from '../database';
import { isOpen } from './lines';
import { filings, lines } from '../schema/shopping';
import { items } from '../schema/stock';

const MOST_UNSPELLED = 500;
const LONGEST_NAME = 2 * LIMITS.name;
const FIRST_CJK = '\u2e80';

type Sought = Pick<NewLine, 'name' | 'exact'>;

export const languageInUse = (): Language => LANGUAGES.find((language) => language === i18n.language) ?? 'en';

/** The catalogue knows that pepper and peppers are two things. Of a name that it lacks, an s is a plural. */
const goodKeyOf = memoize((name: string, language: Language) => {
  const key = sameGoodKey(name, language);
  return /[a-z]{2}[a-rt-z]s$/.test(key) && !findGood(name, language) ? key.slice(0, -1) : key;
});

const ofLastPurchase = <Value>(value: SQL): SQL<Value | null> => sql`(
  SELECT ${value} FROM stock_changes INDEXED BY stock_changes_by_item
  WHERE item_id = items.id AND reason = 'bought' ORDER BY day DESC, created_at DESC LIMIT 1
)`;

const lastQuantity = ofLastPurchase<Quantity>(sql`amount`);

/** For a query on `items`. */
export const packColumns = {
  lastQuantity,
  packSize: sql<Quantity | null>`coalesce(${lastQuantity}, items.price_quantity, nullif(items.quantity, 0))`,
};

/**
 * Narrows a table to the rows that might have one of the names, by a column that begins with the folded name.
 * The forms of a Latin name begin alike. 卵 and たまご do not, so of such names the newest are all looked at.
 */
function mayBeNamed(column: SQLiteColumn, sought: readonly Sought[], condition: SQL = sql`TRUE`): SQL {
  const longestByStart: Record<string, number> = Object.create(null);
  for (const { name, exact } of sought) {
    const { start, longest } = exact ? { start: foldSearch(name), longest: LONGEST_NAME } : formsOf(name);
    longestByStart[start] = Math.max(longestByStart[start] ?? 0, longest);
  }
  const unspelled = sought.some(({ name, exact }) => !exact && foldSearch(name) >= FIRST_CJK)
    ? MOST_UNSPELLED
    : 0;
  const { table } = column;
  return sql`rowid IN (
    SELECT ${table}.rowid FROM json_each(${JSON.stringify(longestByStart)}) CROSS JOIN ${table}
    WHERE ${column} BETWEEN key AND key || char(1114111) AND length(name) <= value AND ${condition}
    UNION ALL SELECT * FROM (
      SELECT rowid FROM ${table} WHERE ${column} >= ${FIRST_CJK} AND ${condition} ORDER BY +rowid DESC LIMIT ${unspelled}
    )
  )`;
}

async function listKnownItems({ db }: Reader, ids: readonly string[]): Promise<KnownItem[]> {
  if (ids.length === 0) return [];
  const { id, name, unit, categoryId, shop, picture, price, priceQuantity } = items;
  const lastBought = ofLastPurchase<string>(sql`day || printf('%015d%012d', created_at, rowid)`);
  const comingShop = sql<string | null>`(
    SELECT max(shop) FROM list_lines INDEXED BY list_lines_by_item WHERE item_id = items.id AND trip_id IS NULL
  )`;
  return db
    .select({
      id,
      name,
      unit,
      categoryId,
      shop,
      picture,
      price,
      priceQuantity,
      ...packColumns,
      lastBought,
      comingShop,
    })
    .from(items)
    .where(among(id, ids))
    .orderBy(desc(lastBought), desc(items.createdAt), items.unitKey);
}

/** What the household has, and has chosen, under these names. */
export async function lookUp(
  reader: Reader,
  sought: readonly Sought[],
  language: Language,
): Promise<Knowledge> {
  const { db } = reader;
  const keyOf = (name: string): string => (name.length > LONGEST_NAME ? name : goodKeyOf(name, language));
  const inAnyForm = sought.map(({ name }) => ({ name }));
  const { id, name, unit, quantity, categoryId, shop } = lines;
  const [stocked, open, chosen, aisles] = await Promise.all([
    db.select({ id: items.id, name: items.name }).from(items).where(mayBeNamed(items.searchText, sought)),
    db
      .select({ id, name, unit, quantity, categoryId, shop })
      .from(lines)
      .where(mayBeNamed(lines.searchText, sought, isOpen)),
    db.select().from(filings).where(mayBeNamed(filings.name, inAnyForm)),
    listCategories(reader, 'item'),
  ]);
  const keys = new Set(sought.map((one) => keyOf(one.name)));
  const known = await listKnownItems(
    reader,
    stocked.filter((item) => keys.has(keyOf(item.name))).map((item) => item.id),
  );

  const factsFor = (typed: string, packaging = ''): Facts | null =>
    typed.length > LONGEST_NAME ? null : factsOf(typed, packaging, language);
  const choices = new Map(chosen.map((filing) => [filing.name, filing]));
  const choicesByKey = groupBy(chosen, (filing) => keyOf(filing.name));
  const namesakes = groupBy(known, (item) => keyOf(item.name));

  const categoryOf = (typed: string, packaging?: string): string | null => {
    const aisle = factsFor(typed, packaging)?.aisle;
    // Tomatoes in cans are not with the fresh ones.
    const isAlike = (item: KnownItem): boolean => factsFor(item.name, item.unit)?.aisle === aisle;
    const precedent =
      choices.get(foldSearch(typed)) ??
      choicesByKey.get(keyOf(typed))?.[0] ??
      namesakes.get(keyOf(typed))?.find((item) => item.categoryId && isAlike(item));
    if (precedent) return precedent.categoryId;
    return aisle ? categoryIdFor(aisle, aisles) : null;
  };
  const isSoldLoose = (typed: string): boolean => {
    const good = factsFor(typed);
    return good?.aisle === 'produce' || good?.aisle === 'meat_fish' || good?.picture === 'egg';
  };
  return { items: known, open, keyOf, categoryOf, isSoldLoose };
}

/** The id of another item that is this one by a different spelling: bananas for banana, or L for litres. */
export async function findSameThing(reader: Reader, item: Named & { id: string }): Promise<string | null> {
  const known = await lookUp(reader, [item], languageInUse());
  return (
    known.items.find(({ id, unit }) => id !== item.id && unitKeyOf(unit) === unitKeyOf(item.unit))?.id ?? null
  );
}

/** Where each belongs: by the household's choice, or else with its namesakes, or else by the catalogue. */
export async function likelyCategories(reader: Reader, things: readonly Named[]): Promise<(string | null)[]> {
  const { categoryOf } = await lookUp(reader, things, languageInUse());
  return things.map(({ name, unit }) => categoryOf(name, unit));
}
