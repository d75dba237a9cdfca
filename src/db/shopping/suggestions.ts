import { and, desc, eq, inArray, isNull, max, sql } from 'drizzle-orm';

import type { Quantity } from '@/domain/quantity';
import type { KnownItem, Suggestion } from '@/domain/shopping/suggestion';
import { undated } from '@/domain/stock/holding';
import { itemKey } from '@/domain/stock/item';
import { foldKey, foldSearch } from '@/utils/text';

import { among, matching } from '../conditions';
import type { Reader } from '../database';
import { itemIsUnlisted } from './lines';
import { lines } from '../schema/shopping';
import { items, stockChanges } from '../schema/stock';
import { itemColumns } from '../stock/items';

const MOST_SUGGESTIONS = 6;
const RECENT_PURCHASES = 40;

const packSize = sql<Quantity | null>`coalesce((
  SELECT amount FROM stock_changes INDEXED BY stock_changes_by_item
  WHERE item_id = items.id AND reason = 'bought' ORDER BY day DESC, created_at DESC LIMIT 1
), items.price_quantity)`;

export const listItemsNamed = ({ db }: Reader, names: readonly string[]): Promise<KnownItem[]> =>
  db
    .select({ name: items.name, unit: items.unit, packSize })
    .from(items)
    .where(among(items.nameKey, names.map(foldKey)));

async function fromStock({ db }: Reader, typed: string): Promise<Suggestion[]> {
  const recent = db
    .select({ id: stockChanges.itemId })
    .from(stockChanges)
    .where(eq(stockChanges.reason, 'bought'))
    .orderBy(desc(stockChanges.day))
    .limit(RECENT_PURCHASES);
  const rows = await db
    .select({ ...itemColumns, packSize })
    .from(items)
    .where(matching(items.searchText, typed) ?? and(inArray(items.id, recent), itemIsUnlisted))
    .orderBy(sql`instr(${items.searchText}, ${foldSearch(typed)}) <> 1`, items.nameKey)
    .limit(MOST_SUGGESTIONS);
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
  return rows.map((line) => ({ ...line, atHome: undated(0) }));
}

/** What the typed letters might be, names that begin so first. With none typed, recent purchases. */
export async function suggestGoods(reader: Reader, typed: string): Promise<Suggestion[]> {
  const stocked = await fromStock(reader, typed);
  if (stocked.length === MOST_SUGGESTIONS || foldKey(typed) === '') return stocked;
  const keys = stocked.map(itemKey);
  const earlier = (await fromEarlierLists(reader, typed)).filter((line) => !keys.includes(itemKey(line)));
  return [...stocked, ...earlier].slice(0, MOST_SUGGESTIONS);
}
