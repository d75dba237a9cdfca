import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Segments } from '@/components/ui/segments';
import {
  ENTRY_KINDS,
  type EntryKind,
  type Expense,
  type ExpenseDraft,
  kindOf,
} from '@/domain/ledger/expense';
import { useAddExpense, useCategoryChoice, useEditExpense } from '@/hooks/ledger/use-ledger';
import { useOfferAlike } from '@/hooks/payees/use-offer-alike';
import { usePayers } from '@/hooks/people/use-sharing';
import { useRecordId } from '@/hooks/use-form';

import { ExpenseForm } from './expense-form';

interface Props {
  title?: string;
  heading?: ReactNode;
  draft?: ExpenseDraft;
  /** Lets an amount of 0 reach `save`. */
  allowsZero?: boolean;
  /** In place of the plain save, for a record that links to the expense. */
  save?: (expense: Expense) => Promise<unknown>;
}

const BLANK: ExpenseDraft = {};

/** Adds, edits or offers an entry. With no title or heading given, it can switch between Expense and Income. */
export function ExpenseSheet({
  title,
  heading,
  draft = BLANK,
  allowsZero,
  save,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const id = useRecordId(draft.id);
  const [switchedTo, switchTo] = useState<EntryKind>();
  const kind = switchedTo ?? kindOf(draft);
  const choice = useCategoryChoice(kind);
  const people = usePayers();
  const add = useAddExpense();
  const edit = useEditExpense();
  const offeringAlike = useOfferAlike();
  if (!choice || !people) return null;

  const { source = 'manual' } = draft;
  const standsAlone = !save && (source === 'manual' || source === 'import');
  const kindSwitch = standsAlone && !title && (
    <Segments<EntryKind>
      label={t('ledger.quickAdd.label')}
      options={ENTRY_KINDS.map((value) => ({ value, label: t(`ledger.quickAdd.${value}`) }))}
      value={kind}
      onChange={switchTo}
    />
  );

  const change = (expense: Expense): Promise<void> =>
    offeringAlike(expense, draft.categoryId, () => edit.attempt(expense));
  const record = save ?? (draft.id ? change : add.attempt);
  return (
    <ExpenseForm
      title={title ?? t(draft.id ? `ledger.edit.${kind}` : `ledger.new.${kind}`)}
      heading={heading ?? kindSwitch}
      choice={choice}
      people={people}
      draft={draft}
      allowsZero={allowsZero}
      refundable={standsAlone || !!draft.refund}
      save={(values) => record({ ...values, id, source })}
    />
  );
}
