import { and, sql } from 'drizzle-orm';

import { readTags } from '@/domain/field-rules';
import { type Expense, kindOf } from '@/domain/ledger/expense';
import { found } from '@/domain/rule-error';

import { among } from '../conditions';
import type { Reader, Writer } from '../database';
import { expenseColumns } from './entries';
import { saveExpenses } from './expenses';
import { isLive } from './sums';
import { categories } from '../schema/categories';
import { expenses } from '../schema/expenses';

// Changes to several entries at once. Each gives what it replaced, for one Undo, or null if it changed nothing.

export type Refiled = Pick<Expense, 'id' | 'categoryId'>[];
export type Retagged = Pick<Expense, 'id' | 'tags'>[];

const liveAmong = ({ db }: Reader, ids: readonly string[]): Promise<Required<Expense>[]> =>
  db
    .select(expenseColumns)
    .from(expenses)
    .where(and(among(expenses.id, ids), isLive));

/** Gives each entry a category, unless that is gone or of the other kind. */
export async function refileEntries(writer: Writer, wanted: Refiled): Promise<Refiled | null> {
  const categoryOf = new Map(wanted.map(({ id, categoryId }) => [id, categoryId]));
  const known = await writer.db.select({ id: categories.id, scope: categories.scope }).from(categories);
  const scopeOf = new Map(known.map(({ id, scope }) => [id, scope]));
  const moves = (await liveAmong(writer, [...categoryOf.keys()])).flatMap((entry) => {
    const categoryId = found(categoryOf.get(entry.id));
    return categoryId !== entry.categoryId && scopeOf.get(categoryId) === kindOf(entry)
      ? { entry, categoryId }
      : [];
  });
  await saveExpenses(
    writer,
    moves.map(({ entry, categoryId }) => ({ ...entry, categoryId })),
  );
  return moves.length > 0 ? moves.map(({ entry: { id, categoryId } }) => ({ id, categoryId })) : null;
}

/** The same, and a refund goes along with its expense unless it was given a category of its own. */
export async function refileWithRefunds(writer: Writer, wanted: Refiled): Promise<Refiled | null> {
  const refunds = await writer.db.values<[id: string, categoryId: string]>(sql`
    SELECT refund.id, wanted.value ->> 'categoryId' FROM json_each(${JSON.stringify(wanted)}) AS wanted
    JOIN ${expenses} ON ${expenses.id} = wanted.value ->> 'id'
    JOIN ${expenses} AS refund ON refund.refund_of = ${expenses.id} AND refund.category_id = ${expenses.categoryId}`);
  return refileEntries(writer, [...refunds.map(([id, categoryId]) => ({ id, categoryId })), ...wanted]);
}

/** Adds tags to those that each entry has. */
export async function tagEntries(
  writer: Writer,
  ids: readonly string[],
  added: string[],
): Promise<Retagged | null> {
  const changes = (await liveAmong(writer, ids))
    .map((entry) => ({ entry, tags: readTags([...entry.tags, ...added]) }))
    .filter(({ entry, tags }) => tags.length > entry.tags.length);
  await saveExpenses(
    writer,
    changes.map(({ entry, tags }) => ({ ...entry, tags })),
  );
  return changes.length > 0 ? changes.map(({ entry: { id, tags } }) => ({ id, tags })) : null;
}

export async function restoreTags(writer: Writer, before: Retagged): Promise<void> {
  const tagsOf = new Map(before.map(({ id, tags }) => [id, tags]));
  const entries = await liveAmong(writer, [...tagsOf.keys()]);
  await saveExpenses(
    writer,
    entries.map((entry) => ({ ...entry, tags: tagsOf.get(entry.id) })),
  );
}
