import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpenseSheet } from '@/components/ledger/expense-sheet';
import type { Craving } from '@/domain/savings/craving';
import { useCraving, useRecordCravingExpense } from '@/hooks/savings/use-cravings';
import { useOpenWhile } from '@/hooks/use-open-while';
import type { Day } from '@/utils/days';

/** Offers a bought craving to the ledger, dated today unless a day is given. */
export function CravingExpenseSheet({ craving, date }: { craving: Craving; date?: Day }): ReactElement {
  const { t } = useTranslation();
  const record = useRecordCravingExpense();
  useOpenWhile(useCraving(craving.id)?.status === 'bought');
  return (
    <ExpenseSheet
      title={t('savings.offerExpense')}
      draft={{ amount: craving.price, note: craving.name, date, categoryId: 'leisure', paidBy: null }}
      save={(expense) => record.attempt(craving.id, expense)}
    />
  );
}
