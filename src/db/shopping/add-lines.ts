import { and, or } from 'drizzle-orm';

import { LIMITS } from '@/domain/limits';
import type { Quantity } from '@/domain/quantity';
import { joinedNotes, type NewLine, quantityUndone, totalQuantity } from '@/domain/shopping/line';
import { type Joining, ownFiling, quantityListed, type Resolved } from '@/domain/shopping/resolved';
import { itemKey, type Named } from '@/domain/stock/item';
import { pricedFor } from '@/domain/stock/prices';
import { truncate } from '@/utils/text';

import { type Overruled, overrules, rememberChoices, undoChoices } from './choices';
import { among } from '../conditions';
import type { Writer } from '../database';
import { insertMany } from '../insert-many';
import { isAmong, isOpen, isOpenFor, type LineRow, openRow } from './lines';
import { reinsert } from '../reinsert';
import { resolveLines } from './resolve';
import { lines } from '../schema/shopping';

/** The open lines that a write made, and those that it took away. Undo swaps them back. */
export interface ListChange {
  made: LineRow[];
  replaced: (LineRow & { successorId?: string })[];
  overruled?: Overruled;
}

function withinLimit(note: string | null): string | null {
  return note && truncate(note, LIMITS.memo);
}

function rowFor(
  id: string,
  line: Resolved,
  listed: LineRow | undefined,
  joining: Joining,
  now: number,
): LineRow {
  const { name, unit, quantity, item, price = null, priceQuantity = null } = line;
  const typed = pricedFor({ unit, quantity, price, priceQuantity });
  // A price that is the item's is left to the item, so that the line follows it.
  const isItems = typed.price === item?.price && typed.priceQuantity === item.priceQuantity;
  const priced = typed.price ? (isItems ? undefined : typed) : listed;
  return openRow({
    id,
    name,
    unit,
    quantity: totalQuantity([{ quantity: quantityListed(line, joining) }]),
    ...ownFiling(line),
    note: withinLimit(joinedNotes(joining === 'set' && line.note ? [line.note] : [listed?.note, line.note])),
    price: priced?.price ?? null,
    priceQuantity: priced?.priceQuantity ?? null,
    createdAt: listed?.createdAt ?? now,
  });
}

/** Saves what `resolveLines` gave, keeping one open line per key. */
export async function putOnList(
  writer: Writer,
  resolved: readonly Resolved[],
  joining: Joining,
): Promise<ListChange> {
  const { db, now, newId } = writer;
  const ids = resolved.flatMap(({ lineId }) => lineId ?? []);
  const change: ListChange = { made: [], replaced: [] };
  if (ids.length > 0 && (await db.$count(lines, among(lines.id, ids))) > 0) return change;

  const wanted = resolved.filter(({ listed }) => !listed || joining !== 'skip');
  const joined = wanted.flatMap(({ listed }) => listed ?? []);
  const open = joined.length > 0 ? await db.select().from(lines).where(isAmong(joined)) : [];
  const openById = new Map(open.map((line) => [line.id, line]));
  for (const line of wanted) {
    const listed = openById.get(line.listed?.id ?? '');
    // A millisecond apart, so that they keep their order.
    const row = rowFor(line.lineId ?? newId(), line, listed, joining, now + change.made.length);
    const isSame = (['quantity', 'unit', 'note'] as const).every((field) => row[field] === listed?.[field]);
    if (isSame && !overrules(line, 'shop')) continue;
    change.made.push(row);
    if (listed) change.replaced.push({ ...listed, successorId: row.id });
  }
  if (change.replaced.length > 0) await db.delete(lines).where(isAmong(change.replaced));
  await insertMany(writer, lines, change.made);
  const overruled = await rememberChoices(writer, wanted);
  return overruled ? { ...change, overruled } : change;
}

/** Adds to the quantity of what is listed already. */
export const addLines = async (writer: Writer, wanted: readonly NewLine[]): Promise<ListChange> =>
  putOnList(writer, await resolveLines(writer, wanted), 'sum');

/** Leaves what is listed already as it is. */
export const addMissingLines = async (writer: Writer, wanted: readonly NewLine[]): Promise<ListChange> =>
  putOnList(writer, await resolveLines(writer, wanted), 'skip');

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
export async function undoListChange(
  writer: Writer,
  { made, replaced, overruled }: ListChange,
): Promise<void> {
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
  const madeById = new Map(made.map((line) => [line.id, line]));
  const removedById = new Map(removed.map((line) => [line.id, line]));
  const restored = replaced.flatMap(({ successorId = '', ...before }) => {
    const [successor, now] = [madeById.get(successorId), removedById.get(successorId)];
    if (!successor) return before;
    return now ? undone(before, successor, now) : [];
  });
  await reinsert(
    writer,
    lines,
    restored.filter((line) => !listedAgain.has(itemKey(line))),
  );
  if (overruled) await undoChoices(writer, overruled);
}

/** Puts a deleted row back as an open line in its old place, or adds it to the open line that it `meets`. */
export async function relist(writer: Writer, line: LineRow, meets: Named = line): Promise<void> {
  const [listed] = await writer.db
    .delete(lines)
    .where(isOpenFor([meets]))
    .returning();
  const row = listed && {
    ...(line.price ? line : listed),
    id: writer.newId(),
    name: listed.name,
    unit: itemKey(line) === itemKey(listed) ? listed.unit : line.unit,
    quantity: totalQuantity([listed, line]),
    categoryId: line.categoryId ?? listed.categoryId,
    shop: line.shop ?? listed.shop,
    note: withinLimit(joinedNotes([listed.note, line.note])),
    createdAt: listed.createdAt,
  };
  await insertMany(writer, lines, [openRow(row ?? line)]);
}

/** Lets an open line follow its item to another name or unit. `convert` gives a quantity in the new unit. */
export async function renameOpenLine(
  writer: Writer,
  from: Named,
  { name, unit }: Named,
  convert = (quantity: Quantity): Quantity => quantity,
): Promise<void> {
  const [line] = await writer.db
    .delete(lines)
    .where(isOpenFor([from]))
    .returning();
  if (!line) return;
  const { quantity, priceQuantity } = line;
  await relist(writer, {
    ...line,
    name,
    unit,
    quantity: convert(quantity),
    priceQuantity: priceQuantity && convert(priceQuantity),
  });
}
