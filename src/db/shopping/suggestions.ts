import { and, desc, eq, inArray, isNull, max, type SQL, sql } from 'drizzle-orm';

import { completeGoods } from '@/domain/goods/complete';
import { sameGoodKey } from '@/domain/goods/match';
import type { Suggestion } from '@/domain/shopping/suggestion';
import { undated } from '@/domain/stock/holding';
import { itemKey } from '@/domain/stock/item';
import { foldKey, foldSearch } from '@/utils/text';

import { matching } from '../conditions';
import type { Reader } from '../database';
import { languageInUse, packColumns } from './filing';
import { itemIsUnlisted } from './lines';
import { lines } from '../schema/shopping';
import { items, stockChanges } from '../schema/stock';
import { itemColumns } from '../stock/items';

const MOST_SUGGESTIONS = 6;
const RECENT_PURCHASES = 40;

/** For "mil": milk, then whole milk, then oat milk chocolate, then camomile. */
function likeliestFirst(typed: string): SQL[] {
  const wordAt = sql`instr(' ' || ${items.searchText}, ${` ${typed}`})`;
  return [sql`${wordAt} <> 1`, sql`${wordAt} = 0`, sql`instr(substr(${items.nameKey}, ${wordAt}), ' ') > 0`];
}

async function fromStock({ db }: Reader, typed: string): Promise<Suggestion[]> {
  const recent = db
    .select({ id: stockChanges.itemId })
    .from(stockChanges)
    .where(eq(stockChanges.reason, 'bought'))
    .orderBy(desc(stockChanges.day))
    .limit(RECENT_PURCHASES);
  const matches = matching(items.searchText, typed);
  // The index holds the search texts alone, so it is far less to read than the items.
  const isOffered = matches
    ? sql`rowid IN (SELECT rowid FROM items INDEXED BY items_in_order WHERE ${matches})`
    : and(inArray(items.id, recent), itemIsUnlisted);
  const order = [...likeliestFirst(foldSearch(typed)), items.nameKey];
  const best = db
    .select({ id: items.id })
    .from(items)
    .where(isOffered)
    .orderBy(...order)
    .limit(MOST_SUGGESTIONS);
  const rows = await db
    .select({ ...itemColumns, ...packColumns })
    .from(items)
    .where(inArray(items.id, best))
    .orderBy(...order);
  return rows.map(({ quantity, packs, ...item }) => ({ ...item, atHome: { quantity, packs } }));
}

/** Lines that have no item. SQLite takes the other columns from the row that holds the maximum. */
async function fromEarlierLists({ db }: Reader, typed: string): Promise<Suggestion[]> {
  const { name, unit, categoryId, price, priceQuantity } = lines;
  const rows = await db
    .select({
      name,
      unit,
      categoryId,
      price,
      priceQuantity,
      packSize: lines.quantity,
      latest: max(lines.createdAt),
    })
    .from(lines)
    .where(and(isNull(lines.itemId), matching(lines.searchText, typed)))
    .groupBy(lines.nameKey, lines.unitKey)
    .limit(MOST_SUGGESTIONS);
  return rows.map((line) => ({ ...line, lastQuantity: null, picture: null, atHome: undated(0) }));
}

const UNKNOWN = {
  unit: '',
  lastQuantity: null,
  packSize: null,
  price: null,
  priceQuantity: null,
  categoryId: null,
  picture: null,
  atHome: null,
};

function fromCatalogue(typed: string, own: readonly Suggestion[]): Suggestion[] {
  const language = languageInUse();
  const keys = own.map(({ name }) => sameGoodKey(name, language));
  return completeGoods(typed, language, MOST_SUGGESTIONS)
    .filter(({ name }) => !keys.includes(sameGoodKey(name, language)))
    .map(({ name }) => ({ ...UNKNOWN, name }));
}

/** What the typed letters might be: the household's own things first. With none typed, recent purchases. */
export async function suggestGoods(reader: Reader, typed: string): Promise<Suggestion[]> {
  const stocked = await fromStock(reader, typed);
  if (stocked.length === MOST_SUGGESTIONS || foldKey(typed) === '') return stocked;
  const keys = stocked.map(itemKey);
  const earlier = (await fromEarlierLists(reader, typed)).filter((line) => !keys.includes(itemKey(line)));
  const own = [...stocked, ...earlier];
  return [...own, ...fromCatalogue(typed, own)].slice(0, MOST_SUGGESTIONS);
}
