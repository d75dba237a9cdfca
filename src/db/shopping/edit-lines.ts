import { and, between, eq, type SQL, sql } from 'drizzle-orm';

import { LIMITS } from '@/domain/limits';
import type { Quantity } from '@/domain/quantity';
import { found } from '@/domain/rule-error';
import { editedLine, type NewLine } from '@/domain/shopping/line';
import { ownFiling } from '@/domain/shopping/resolved';
import { itemKey } from '@/domain/stock/item';
import { foldKey } from '@/utils/text';

import type { Writer } from '../database';
import { type ListChange, relist } from './add-lines';
import { rememberChoices } from './choices';
import { isOpen } from './lines';
import { resolveLines } from './resolve';
import { lines } from '../schema/shopping';

/** What `changes` leaves out stays as it is. A name and unit that another open line has join the two. */
export async function editLine(writer: Writer, id: string, changes: Partial<NewLine>): Promise<void> {
  const [deleted] = await writer.db
    .delete(lines)
    .where(and(eq(lines.id, id), isOpen))
    .returning();
  const line = found(deleted);
  const typed = editedLine(line, changes);
  const edited = found((await resolveLines(writer, [typed]))[0]);
  // The spelling just typed wins over its item's.
  const { name, unit } = itemKey(typed) === itemKey(edited) ? typed : edited;
  await rememberChoices(writer, [edited]);
  const filing = ownFiling(edited);
  const refiled = changes.categoryId !== undefined || foldKey(edited.name) !== line.nameKey;
  await relist(
    writer,
    {
      ...line,
      ...changes,
      name,
      unit,
      quantity: edited.quantity,
      categoryId: refiled ? filing.categoryId : line.categoryId,
      shop: changes.shop === undefined ? line.shop : filing.shop,
    },
    edited.listed ?? edited,
  );
}

/** Adds to what is stored, so every tap counts. A step that would leave nothing to buy is not taken. */
export async function stepLine({ db }: Writer, id: string, step: Quantity): Promise<void> {
  const quantity = sql`${lines.quantity} + ${step}`;
  await db
    .update(lines)
    .set({ quantity })
    .where(and(eq(lines.id, id), isOpen, between(quantity, 1, LIMITS.quantity)));
}

export async function removeOpenLines({ db }: Writer, condition?: SQL): Promise<ListChange> {
  return { made: [], replaced: await db.delete(lines).where(and(isOpen, condition)).returning() };
}

export const removeLine = (writer: Writer, id: string): Promise<ListChange> =>
  removeOpenLines(writer, eq(lines.id, id));
