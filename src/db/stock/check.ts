import { and, gt, type SQL, sql } from 'drizzle-orm';

import { found } from '@/domain/rule-error';
import { type Answer, answered } from '@/domain/stock/check';
import type { StockItem } from '@/domain/stock/item';
import type { ItemWithPast } from '@/domain/stock/probably-gone';
import { addDays, type Day } from '@/utils/days';

import { among } from '../conditions';
import { type Reader, remembered, type Writer } from '../database';
import { recordChanges, rowsOfItems, storeHoldings } from './holdings';
import { findItems, itemColumns } from './items';
import { isKeptIn } from './listing';
import { listWithPast } from './past';
import { items, stockChanges } from '../schema/stock';
import { type Snapshot, takeSnapshot } from '../snapshot';

/** Guessing is done outside SQLite, so it looks at a bounded number of items. */
const MOST_GUESSED = 300;
const GUESSED_DAYS = 3 * 365;

const overdueIds = (today: Day): SQL =>
  sql`SELECT item_id FROM packs INDEXED BY packs_by_expiry WHERE expiry_date < ${today} AND estimated`;

/** The items that are past an estimated date. */
export const listOverdueItems = (reader: Reader): Promise<ItemWithPast[]> =>
  listWithPast(reader, sql`${items.id} IN (${overdueIds(reader.today)})`);

/** The items in stock that could be gone: those bought most lately, and any past an estimated date. */
export const listItemsInDoubt = remembered(async (reader): Promise<ItemWithPast[]> =>
  listWithPast(
    reader,
    sql`${items.id} IN (
      SELECT * FROM (
        SELECT DISTINCT item_id FROM stock_changes INDEXED BY stock_changes_by_reason
        WHERE reason = 'bought' AND day >= ${addDays(reader.today, -GUESSED_DAYS)}
          AND (SELECT held.quantity FROM items AS held WHERE held.id = item_id) > 0
        ORDER BY day DESC LIMIT ${sql.raw(String(MOST_GUESSED))}
      )
      UNION ALL ${overdueIds(reader.today)}
    )`,
  ),
);

/** All that there is in a place, by name. */
export const listItemsIn = ({ db }: Reader, placeId: string): Promise<StockItem[]> =>
  db
    .select(itemColumns)
    .from(items)
    .where(and(isKeptIn(placeId), gt(items.quantity, 0)))
    .orderBy(items.searchText);

/**
 * Records what is gone as used up, and the rest as confirmed. An answer is for the quantity that the
 * item had when it was asked, so null comes back when they are sent twice.
 */
export async function saveAnswers(writer: Writer, answers: readonly Answer[]): Promise<Snapshot | null> {
  const { db, today, newId } = writer;
  const byItem = new Map(answers.map((answer) => [answer.itemId, answer]));
  const changes = (await findItems(writer, [...byItem.keys()])).flatMap((item) => {
    const answer = found(byItem.get(item.id));
    const left = answered(item, answer, today);
    const amount = left.quantity - item.quantity;
    const isNews = amount < 0 || left.packs.length < item.packs.length || item.checkedOn !== today;
    return isNews && item.quantity === answer.outOf
      ? { id: newId(), item, itemId: item.id, left, amount }
      : [];
  });
  if (changes.length === 0) return null;

  const confirmed = changes.flatMap(({ itemId, amount }) => (amount === 0 ? itemId : []));
  const changeIds = changes.map(({ id }) => id);
  const snapshot = await takeSnapshot(writer, ...rowsOfItems(changes.map(({ itemId }) => itemId)), [
    stockChanges,
    among(stockChanges.id, changeIds),
  ]);
  await storeHoldings(
    writer,
    changes.map(({ item, left }) => [item, left]),
  );
  await recordChanges(
    writer,
    changes.map(({ id, itemId, amount }) => ({ id, itemId, amount, reason: 'used', guessed: true })),
  );
  await db.update(items).set({ checkedOn: today }).where(among(items.id, confirmed));
  return snapshot;
}
