import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UNCATEGORIZED } from '@/constants/categories';
import type { Expense } from '@/domain/ledger/expense';
import type { Money } from '@/domain/money';
import { useAddExpense, useLastUsedCategory, useSaveExpense } from '@/hooks/ledger/use-ledger';
import { useCategories } from '@/hooks/use-categories';
import { useRecordId } from '@/hooks/use-form';
import { useFormat, useToday } from '@/hooks/use-settings';

import { ExpenseForm } from './expense-form';

interface Props {
  title?: string;
  heading?: ReactNode;
  /** What the form starts with. With an id it edits that expense. */
  draft?: Partial<Omit<Expense, 'amount'>> & { amount?: Money | null };
  /** Lets an amount of 0 reach `save`. */
  allowsZero?: boolean;
  /** In place of the plain save, for a record that links to the expense. */
  save?: (expense: Expense) => Promise<unknown>;
}

/** Adds, edits or offers an expense. */
export function ExpenseSheet({ title, heading, draft = {}, allowsZero, save }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const id = useRecordId(draft.id);
  const categories = useCategories('expense');
  const lastUsed = useLastUsedCategory();
  const add = useAddExpense();
  const edit = useSaveExpense();
  if (!categories || lastUsed === undefined) return null;

  // A draft may name a built-in category that the user has deleted.
  const wanted = draft.categoryId ?? lastUsed ?? categories[0]?.id;
  const categoryId = categories.find((category) => category.id === wanted)?.id ?? UNCATEGORIZED;

  const record = save ?? (draft.id ? edit : add).attempt;
  return (
    <ExpenseForm
      title={title ?? t(draft.id ? 'ledger.edit' : 'ledger.new')}
      heading={heading}
      categories={categories}
      guessesCategory={draft.categoryId === undefined}
      allowsZero={allowsZero}
      refundable={!save}
      initial={{
        amount: format.typedMoney(draft.amount ?? null),
        date: draft.date ?? today,
        note: draft.note ?? '',
        refund: draft.refund ?? false,
        categoryId,
      }}
      save={(values) => record({ ...values, id, source: draft.source ?? 'manual' })}
    />
  );
}
