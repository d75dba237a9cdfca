import { and, eq, or, sql } from 'drizzle-orm';

import { BUILT_IN_CATEGORIES, FALLBACK_CATEGORIES } from '@/constants/categories';
import type { Category, CategoryDraft, CategoryScope, CategoryUse } from '@/domain/category';
import { found, RuleError } from '@/domain/rule-error';
import { i18n } from '@/i18n/i18n';
import { builtInNames, categoryName, unfiledName } from '@/i18n/names';
import { foldKey } from '@/utils/text';

import { mergeBudget, type MergedBudget, undoMergeBudget } from './budgets/merge';
import { getRule } from './budgets/rules';
import type { Reader, Writer } from './database';
import { pointBack, referencesTo, repoint, type Repointed } from './references';
import { type Removed, removeRows, restoreRows } from './removal';
import { bills } from './schema/bills';
import { budgets } from './schema/budgets';
import { categories } from './schema/categories';
import { expenses } from './schema/expenses';
import { items } from './schema/stock';
import { isKeptIn } from './stock/listing';

type CategoryRef = Pick<Category, 'id' | 'scope'>;

const isOfMoney = (scope: CategoryScope): boolean => scope === 'expense' || scope === 'income';

export const listCategories = ({ db }: Reader, scope: CategoryScope): Promise<Category[]> =>
  db.select().from(categories).where(eq(categories.scope, scope)).orderBy(categories.sortOrder);

/** Adds a category at the end of its scope, or renames it. No two of a scope ever show the same name. */
export async function saveCategory(writer: Writer, { id, scope, name, icon }: CategoryDraft): Promise<void> {
  const { db } = writer;
  const isTyped = (other: string): boolean => foldKey(other) === foldKey(name);
  const others = (await listCategories(writer, scope)).filter((other) => other.id !== id);
  const shown = others.map((other) => categoryName(i18n.t, other));
  if (!isOfMoney(scope)) shown.push(unfiledName(i18n.t, scope));
  if (shown.some(isTyped)) {
    throw new RuleError('categories.nameTaken', { field: 'name' });
  }

  // A built-in that has this name in another language keeps the one that it shows now.
  for (const other of others) {
    if (other.name !== null || !builtInNames(other.id).some(isTyped)) continue;
    await db
      .update(categories)
      .set({ name: categoryName(i18n.t, other) })
      .where(eq(categories.id, other.id));
  }

  const taken = new Set(others.flatMap((other) => (other.name === null ? [] : foldKey(other.name))));
  const translated =
    BUILT_IN_CATEGORIES.some((builtIn) => builtIn.id === id && builtIn.scope === scope) &&
    name === categoryName(i18n.t, { id, name: null }) &&
    !builtInNames(id).some((own) => taken.has(foldKey(own)));
  const fields = { name: translated ? null : name, icon };
  await db
    .insert(categories)
    .values({ ...fields, id, scope, sortOrder: (others.at(-1)?.sortOrder ?? 0) + 1 })
    .onConflictDoUpdate({ target: categories.id, set: fields });
}

/** Puts a category at a position in its scope, counted from 0. */
export async function moveCategory(
  writer: Writer,
  { id, scope }: CategoryRef,
  position: number,
): Promise<void> {
  const order = (await listCategories(writer, scope))
    .map((other) => other.id)
    .filter((other) => other !== id);
  order.splice(position, 0, id);
  await writer.db.run(sql`
    UPDATE ${categories} SET sort_order = key FROM json_each(${JSON.stringify(order)}) WHERE ${categories.id} = value`);
}

export async function getCategoryUse(reader: Reader, { id, scope }: CategoryRef): Promise<CategoryUse> {
  const { db } = reader;
  if (!isOfMoney(scope)) {
    const filedThere = scope === 'place' ? or(eq(items.placeId, id), isKeptIn(id)) : eq(items.categoryId, id);
    const records = await db.$count(items, filedThere);
    return { records, bills: 0, budget: null };
  }
  return {
    records: await db.$count(expenses, eq(expenses.categoryId, id)),
    bills: await db.$count(bills, eq(bills.categoryId, id)),
    budget: (await getRule(reader, id))?.monthlyLimit ?? null,
  };
}

export interface DeletedCategory {
  id: string;
  removed: Removed;
  moved: Repointed;
  heirsBudget: MergedBudget | null;
}

/** Moves all that is filed under a category to its heir, or with null to none. Null if it was gone already. */
export async function deleteCategory(
  writer: Writer,
  { id, scope }: Pick<Category, 'id' | 'scope' | 'name'>,
  heirId: string | null,
  movesBudget: boolean = false,
): Promise<DeletedCategory | null> {
  if (id === FALLBACK_CATEGORIES[scope]) throw new RuleError('categories.permanent');
  if ((await writer.db.$count(categories, and(eq(categories.id, id), eq(categories.scope, scope)))) === 0)
    return null;

  const heir = heirId ?? FALLBACK_CATEGORIES[scope];
  const heirsBudget = scope === 'expense' && heir ? await mergeBudget(writer, id, heir, movesBudget) : null;
  const filed = referencesTo(categories).filter(({ table }) => table !== budgets);
  const moved = await repoint(writer, filed, id, heir);
  const removed = await removeRows(
    writer,
    [categories, eq(categories.id, id)],
    [budgets, eq(budgets.categoryId, id)],
  );
  return { id, removed: found(removed), moved, heirsBudget };
}

/** Undoes `deleteCategory`, if nothing has been written since. */
export async function restoreCategory(
  writer: Writer,
  { id, removed, moved, heirsBudget }: DeletedCategory,
): Promise<void> {
  if (heirsBudget) await undoMergeBudget(writer, heirsBudget);
  await restoreRows(writer, removed);
  await pointBack(writer, moved, id);
}
