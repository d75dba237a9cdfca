import { sumOf } from '@/utils/collections';
import type { Day } from '@/utils/days';

import type { Category } from '../category';
import type { Money } from '../money';
import type { Sharing } from '../people/sharing';
import type { Sums } from '../stats/totals';

export const EXPENSE_SOURCES = ['manual', 'trip', 'bill', 'craving', 'reward', 'repair', 'import'] as const;
export type ExpenseSource = (typeof EXPENSE_SOURCES)[number];

/** A line of the ledger: money spent, refunded or earned. */
export interface Expense extends Partial<Sharing> {
  id: string;
  /** Always above zero; a refund is told by its flag. */
  amount: Money;
  refund: boolean;
  categoryId: string;
  date: Day;
  note: string | null;
  source: ExpenseSource;
  /** Money that came in. Its category has the scope `income`, and it is never a refund. */
  income?: boolean;
  tags?: string[];
  photos?: string[];
  /** What was paid abroad, in minor units of `originalCurrency`. These three are set together. */
  originalAmount?: number | null;
  originalCurrency?: string | null;
  /** What one unit of that currency cost in the household's, as an exact decimal: `0.0061`. */
  rate?: string | null;
  /** On a refund, the expense that it pays back, if it was made from one. */
  refundOf?: string | null;
}

/** Each is also the scope of its categories. */
export const ENTRY_KINDS = ['expense', 'income'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const kindOf = ({ income }: Pick<Expense, 'income'>): EntryKind => (income ? 'income' : 'expense');

/** What a form starts with. With an id it edits that entry. */
export type ExpenseDraft = Partial<Omit<Expense, 'amount'>> & { amount?: Money | null };

export const PAID_AT_HOME = { originalAmount: null, originalCurrency: null, rate: null } as const;

/** An expense as a list shows it. */
export interface Entry extends Expense {
  category: Pick<Category, 'id' | 'name' | 'icon'>;
}

export interface ListedEntry extends Entry {
  /** Only on a day's first entry, so that a new expense leaves the others as they were. */
  daySums?: Sums;
}

export interface EntrySum extends Sums {
  count: number;
}

/** What it adds to the total of its own kind: a refund takes away. */
export const signedAmountOf = ({ amount, refund }: Pick<Expense, 'amount' | 'refund'>): Money =>
  refund ? -amount : amount;

/** The same again, today and as the user's own, without the receipt. */
export function copyOf({ id, date, source, photos, ...fields }: Expense): ExpenseDraft {
  return fields;
}

/** Pays back what earlier refunds have left of an expense. */
export const refundFor = (expense: Expense, refunded: Money): ExpenseDraft => ({
  ...copyOf(expense),
  ...(refunded > 0 && { ...PAID_AT_HOME, amount: expense.amount - refunded }),
  refund: true,
  refundOf: expense.id,
});

/** A refund keeps to its expense's category, payer and split, except where it was given its own. */
export function refundAfterEdit(refund: Expense, before: Expense, after: Expense): Expense {
  const sourceOf = (valueOf: (entry: Expense) => unknown): Expense =>
    valueOf(refund) === valueOf(before) ? after : refund;
  const { categoryId } = sourceOf((entry) => entry.categoryId);
  const { division } = sourceOf((entry) => entry.division?.weights.join());
  const { paidBy } = sourceOf((entry) => entry.paidBy);
  return { ...refund, categoryId, division, paidBy: division ? (paidBy ?? refund.paidBy) : null };
}

export const sumsOf = (entries: readonly Expense[]): Sums => ({
  total: sumOf(entries, (entry) => (entry.income ? 0 : signedAmountOf(entry))),
  income: sumOf(entries, (entry) => (entry.income ? entry.amount : 0)),
});
