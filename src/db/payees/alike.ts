import { and, eq, inArray, ne } from 'drizzle-orm';

import { FALLBACK_CATEGORIES } from '@/constants/categories';
import { type Expense, kindOf } from '@/domain/ledger/expense';
import { LIMITS } from '@/domain/limits';
import { payeeOf, withoutNumbers } from '@/domain/payees/payee';
import { type RuleChange, sharedName } from '@/domain/payees/rule';
import { memoize } from '@/utils/memoize';
import { truncate } from '@/utils/text';

import { matching } from '../conditions';
import type { Reader, Writer } from '../database';
import { changeRules, type FormerRules, replaceRules } from './rules';
import { type Refiled, refileEntries } from '../ledger/filing';
import { isLive } from '../ledger/sums';
import { expenses } from '../schema/expenses';

/** Entries that could follow another to its new category, and the rule that would then hold for their payee. */
export interface Alike {
  entries: Refiled;
  rule: RuleChange;
}

interface RefiledAlike {
  entries: Refiled;
  rules: FormerRules;
}

/** Those of the same payee that are where this one was, or not filed at all. Null if there is none. */
export async function findAlike({ db }: Reader, moved: Expense, formerId: string): Promise<Alike | null> {
  const { categoryId, income = false } = moved;
  const { key } = payeeOf(withoutNumbers(moved.note ?? ''));
  if (key === '') return null;

  const mentions = await db
    .select({ id: expenses.id, note: expenses.note })
    .from(expenses)
    .where(
      and(
        isLive,
        eq(expenses.income, income),
        inArray(expenses.categoryId, [formerId, FALLBACK_CATEGORIES[kindOf(moved)] ?? formerId]),
        ne(expenses.categoryId, categoryId),
        matching(expenses.searchText, key),
      ),
    );
  const payeeIn = memoize(payeeOf);
  const alike = mentions.filter(({ note }) => payeeIn(withoutNumbers(note ?? '')).key === key);
  if (alike.length === 0) return null;

  const name = truncate(sharedName([moved, ...alike].map(({ note }) => note ?? '')), LIMITS.name);
  return {
    entries: alike.map(({ id }) => ({ id, categoryId })),
    rule: { subject: 'payee', key, incoming: income, name, categoryId },
  };
}

/** Gives what it replaced, for Undo, or null if it changed nothing. */
export async function refileAlike(writer: Writer, alike: Alike): Promise<RefiledAlike | null> {
  const entries = await refileEntries(writer, alike.entries);
  return entries && { entries, rules: await changeRules(writer, [alike.rule]) };
}

export async function undoRefileAlike(writer: Writer, { entries, rules }: RefiledAlike): Promise<void> {
  await refileEntries(writer, entries);
  await replaceRules(writer, rules);
}
