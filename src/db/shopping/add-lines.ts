import { and, or } from 'drizzle-orm';

import type { Quantity } from '@/domain/quantity';
import { type NewLine, quantityUndone, summedByKey, totalQuantity } from '@/domain/shopping/line';
import { type Goods, itemKey, keyColumnsOf, type Named } from '@/domain/stock/item';

import { among } from '../conditions';
import type { Writer } from '../database';
import { insertMany } from '../insert-many';
import { isAmong, isOpen, isOpenFor, type LineRow } from './lines';
import { reinsert } from '../reinsert';
import { lines } from '../schema/shopping';
import { searchTextFor } from '../schema/traits';

/** The open lines that a write made, and those that it took away. Undo swaps them back. */
export interface ListChange {
  made: LineRow[];
  replaced: LineRow[];
}

function rowFor(id: string, line: NewLine, listed: LineRow | undefined, createdAt: number): LineRow {
  const { name, unit } = listed ?? line;
  const note = line.note ?? listed?.note ?? null;
  const priced = line.price ? line : listed;
  return {
    id,
    name,
    unit,
    ...keyColumnsOf(line),
    quantity: line.quantity,
    itemId: null,
    categoryId: line.categoryId ?? listed?.categoryId ?? null,
    shop: line.shop ?? listed?.shop ?? null,
    note,
    price: priced?.price ?? null,
    priceQuantity: priced?.priceQuantity ?? null,
    status: 'open',
    boughtAt: null,
    boughtOn: null,
    tripId: null,
    searchText: searchTextFor(lines, { name, note }),
    createdAt: listed?.createdAt ?? createdAt,
  };
}

/** Keeps one open line per key. `combine` gives the quantity where the key is listed already. */
async function putOnList(
  writer: Writer,
  wanted: readonly NewLine[],
  combine: (listed: Goods, line: Goods) => Quantity,
): Promise<ListChange> {
  const { db, now, newId } = writer;
  const ids = wanted.flatMap(({ lineId }) => lineId ?? []);
  const change: ListChange = { made: [], replaced: [] };
  if (ids.length > 0 && (await db.$count(lines, among(lines.id, ids))) > 0) return change;

  const open = await db.select().from(lines).where(isOpenFor(wanted));
  const openByKey = new Map(open.map((line) => [itemKey(line), line]));
  for (const line of summedByKey(wanted)) {
    const listed = openByKey.get(itemKey(line));
    const quantity = listed ? combine(listed, line) : line.quantity;
    if (quantity === listed?.quantity) continue;
    // A millisecond apart, so that they keep their order.
    const createdAt = now + change.made.length;
    change.made.push(rowFor(line.lineId ?? newId(), { ...line, quantity }, listed, createdAt));
    if (listed) change.replaced.push(listed);
  }
  await db.delete(lines).where(isAmong(change.replaced));
  await insertMany(writer, lines, change.made);
  return change;
}

/** Adds to the quantity of what is listed already. */
export const addLines = (writer: Writer, wanted: readonly NewLine[]): Promise<ListChange> =>
  putOnList(writer, wanted, (listed, line) => totalQuantity([listed, line]));

/** Leaves what is listed already as it is. */
export const addMissingLines = (writer: Writer, wanted: readonly NewLine[]): Promise<ListChange> =>
  putOnList(writer, wanted, (listed) => listed.quantity);

/** Replaces the quantity of what is listed already. */
export const setLines = (writer: Writer, wanted: readonly NewLine[]): Promise<ListChange> =>
  putOnList(writer, wanted, (_, line) => line.quantity);

/** The line from before a change, with whatever was done to it since. */
function undone(before: LineRow, { quantity, ...made }: LineRow, now: LineRow): LineRow {
  const edited = Object.entries(made).some(([field, value]) => now[field as keyof LineRow] !== value);
  return {
    ...(edited ? now : before),
    id: before.id,
    quantity: quantityUndone(before.quantity, quantity, now.quantity),
  };
}

/** What was ticked, deleted or listed again since is left as it is now. */
export async function undoListChange(writer: Writer, { made, replaced }: ListChange): Promise<void> {
  const { db } = writer;
  const removed = await db
    .delete(lines)
    .where(and(isAmong(made), isOpen))
    .returning();
  const present = await db
    .select()
    .from(lines)
    .where(or(isAmong(replaced), isOpenFor(replaced)));

  const listedAgain = new Set(present.map(itemKey));
  const madeByKey = new Map(made.map((line) => [itemKey(line), line]));
  const removedById = new Map(removed.map((line) => [line.id, line]));
  const restored = replaced.flatMap((before) => {
    const successor = madeByKey.get(itemKey(before));
    if (!successor) return listedAgain.has(itemKey(before)) ? [] : before;
    const now = removedById.get(successor.id);
    return now ? undone(before, successor, now) : [];
  });
  await reinsert(writer, lines, restored);
}

/** Puts a deleted row back as an open line in its old place, or adds it to the open line of its key. */
export async function relist(writer: Writer, line: LineRow): Promise<void> {
  const joins = (await writer.db.$count(lines, isOpenFor([line]))) > 0;
  await addLines({ ...writer, now: line.createdAt }, [{ ...line, lineId: joins ? undefined : line.id }]);
}

/** Lets an open line follow its item to another name or unit. */
export async function renameOpenLine(writer: Writer, from: Named, { name, unit }: Named): Promise<void> {
  const [line] = await writer.db
    .delete(lines)
    .where(isOpenFor([from]))
    .returning();
  if (line) await relist(writer, { ...line, name, unit });
}
