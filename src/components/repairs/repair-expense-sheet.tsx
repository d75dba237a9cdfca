import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpenseSheet } from '@/components/ledger/expense-sheet';
import type { BuiltInCategoryId } from '@/constants/categories';
import { offersExpense, type Repair, type RepairChange } from '@/domain/records/repair';
import { useRecordRepairExpense, useRepair } from '@/hooks/records/use-repairs';
import { useOpenWhile } from '@/hooks/use-open-while';
import { openSheet } from '@/store/sheets.store';

const LIKELY_CATEGORY: BuiltInCategoryId = 'household';

/** Asks what a finished repair cost, starting from its estimate. 0 makes no expense. */
export function RepairExpenseSheet({ repair }: { repair: Repair }): ReactElement {
  const { t } = useTranslation();
  const record = useRecordRepairExpense();
  useOpenWhile(useRepair(repair.id)?.status === 'done');
  return (
    <ExpenseSheet
      allowsZero
      title={t('repairs.record')}
      draft={{
        source: 'repair',
        amount: repair.cost,
        categoryId: LIKELY_CATEGORY,
        note: repair.title,
        date: repair.closedOn ?? undefined,
      }}
      save={(expense) => record.attempt(repair.id, expense)}
    />
  );
}

/** Opens the sheet if the change finished a repair that has no expense yet. */
export function offerExpenseAfter(change: RepairChange | null): void {
  if (change && offersExpense(change)) openSheet(<RepairExpenseSheet repair={change.repair} />);
}
