import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpenseSheet } from '@/components/ledger/expense-sheet';
import type { MoveDetails } from '@/domain/savings/jar';
import { useRecordRewardExpense } from '@/hooks/savings/use-savings';

/** Offers a treat that the reward fund paid for to the ledger. */
export function RewardExpenseSheet({
  move: { id, amount, date, note },
}: {
  move: MoveDetails;
}): ReactElement {
  const { t } = useTranslation();
  const record = useRecordRewardExpense();
  return (
    <ExpenseSheet
      title={t('savings.offerExpense')}
      draft={{ amount: -amount, date, note, categoryId: 'leisure', paidBy: null }}
      save={(expense) => record.attempt(id, expense)}
    />
  );
}
