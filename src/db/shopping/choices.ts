import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Resolved } from '@/domain/shopping/resolved';
import type { Item } from '@/domain/stock/item';
import { foldKey, foldSearch } from '@/utils/text';

import { among } from '../conditions';
import type { Writer } from '../database';
import { insertMany } from '../insert-many';
import { reinsert } from '../reinsert';
import { filings, lines } from '../schema/shopping';
import { items } from '../schema/stock';

type Filing = typeof filings.$inferSelect;
type FiledItem = Pick<Item, 'id' | 'categoryId' | 'shop'>;

/** What the user's choices replaced, kept for Undo. */
export interface Overruled {
  names: string[];
  filings: Filing[];
  items: FiledItem[];
}

async function fileItems({ db }: Writer, filed: readonly FiledItem[]): Promise<void> {
  if (filed.length === 0) return;
  await db.run(sql`
    UPDATE ${items} SET
      category_id = (SELECT categories.id FROM categories WHERE categories.id = value ->> 'categoryId'),
      shop = value ->> 'shop'
    FROM json_each(${JSON.stringify(filed)}) WHERE ${items.id} = value ->> 'id'`);
}

/** Whether the user chose another category or shop than the line would have had. */
export const overrules = (line: Resolved, field: 'categoryId' | 'shop'): boolean =>
  line[field] !== undefined && line[field] !== line.usual[field];

/** A chosen category or shop goes to the line's item at once. A category is also kept for the name. */
export async function rememberChoices(
  writer: Writer,
  resolved: readonly Resolved[],
): Promise<Overruled | null> {
  const chosen = resolved.filter((line) => overrules(line, 'categoryId') || overrules(line, 'shop'));
  if (chosen.length === 0) return null;

  const refiled = chosen
    .filter((line) => overrules(line, 'categoryId'))
    .map(({ name, categoryId = null }) => ({ name: foldSearch(name), categoryId }));
  const names = refiled.map(({ name }) => name);
  const earlier = await writer.db.select().from(filings).where(among(filings.name, names));
  await insertMany(writer, filings, refiled, [filings.categoryId]);
  await fileItems(
    writer,
    chosen.flatMap(({ item, categoryId = item?.categoryId ?? null, shop = item?.shop ?? null }) =>
      item ? { id: item.id, categoryId, shop } : [],
    ),
  );
  return { names, filings: earlier, items: chosen.flatMap(({ item }) => item ?? []) };
}

export async function undoChoices(writer: Writer, overruled: Overruled): Promise<void> {
  await writer.db.delete(filings).where(among(filings.name, overruled.names));
  await reinsert(writer, filings, overruled.filings);
  await fileItems(writer, overruled.items);
}

/** Keeps a category that was chosen for an item, or none, for the lines of its name as well. */
export async function rememberFiling(writer: Writer, name: string, categoryId: string | null): Promise<void> {
  await insertMany(writer, filings, [{ name: foldSearch(name), categoryId }], [filings.categoryId]);
  await writer.db
    .update(lines)
    .set({ categoryId })
    .where(and(isNull(lines.tripId), eq(lines.nameKey, foldKey(name))));
}
