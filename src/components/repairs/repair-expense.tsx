import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { lacksExpense, type ShownRepair } from '@/domain/records/repair';
import { useRestoreExpense } from '@/hooks/ledger/use-ledger';
import { openSheet } from '@/store/sheets.store';

import { RepairExpenseSheet } from './repair-expense-sheet';

/** What became of a repair's cost. While the form is edited its saved cost may be stale, so it is not offered. */
export function RepairExpense({
  repair,
  edited,
}: {
  repair: ShownRepair;
  edited: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const restore = useRestoreExpense();
  const { expenseId, expenseTrashed } = repair;
  if (expenseId === null) {
    const offer = (): void => openSheet(<RepairExpenseSheet repair={repair} />);
    return lacksExpense(repair) && !edited ? (
      <Button variant="secondary" icon="receipt-outline" label={t('repairs.record')} onPress={offer} />
    ) : null;
  }
  if (!expenseTrashed)
    return <Notice tone="positive" icon="receipt-outline" message={t('linked.changesBoth')} />;
  return (
    <Notice icon="trash-outline" message={t('linked.trashed')}>
      {!edited && (
        <Button
          variant="secondary"
          label={t('ledger.trash.restore')}
          onPress={() => restore.run(expenseId)}
        />
      )}
    </Notice>
  );
}
