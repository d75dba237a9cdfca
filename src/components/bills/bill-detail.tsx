import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpenseDetailSheet } from '@/components/ledger/expense-detail-sheet';
import { Band } from '@/components/ui/band';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import type { BillInstance, TrackedBill } from '@/domain/bills/bill';
import { averagePayment } from '@/domain/bills/instance';
import type { Category } from '@/domain/category';
import { useBillHistory } from '@/hooks/bills/use-bills';
import { useMoneyCategories } from '@/hooks/use-categories';
import { useFormat } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';
import { monthOf } from '@/utils/days';

import { useBillActions } from './bill-actions';
import { BillCard } from './bill-card';
import { InstanceRow } from './instance-row';
import { PaymentsChart } from './payments-chart';

/** A bill over its past amounts. */
export function BillDetail({ bill }: { bill: TrackedBill }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const categories = useMoneyCategories();
  const { rows, loadMore } = useBillHistory(bill.id);
  const actions = useBillActions();
  const usual = averagePayment(rows ?? []);

  const categoryOf = (categoryId: string): Category | undefined =>
    categories?.find(({ id }) => id === categoryId);

  const opener = ({ expense }: BillInstance): (() => void) | undefined => {
    const category = expense && categoryOf(expense.categoryId);
    if (!category || expense.deletedOn) return undefined;
    return () => openSheet(<ExpenseDetailSheet entry={{ ...expense, category }} />);
  };

  return (
    <List
      rows={categories && rows}
      loadMore={loadMore}
      keyOf={(instance) => instance.dueDate}
      header={
        <>
          <BillCard bill={bill} category={categoryOf(bill.categoryId)} actions={actions} />
          <PaymentsChart history={rows ?? []} />
        </>
      }
      renderBand={() => (
        <Band
          title={t('bills.history')}
          note={
            usual
              ? t('bills.average', { payments: usual.count, amount: format.money(usual.average) })
              : undefined
          }
        />
      )}
      renderRow={(instance) => (
        <InstanceRow
          title={
            bill.intervalWeeks
              ? format.dayWithWeekday(instance.dueDate)
              : format.month(monthOf(instance.dueDate))
          }
          instance={instance}
          actions={actions}
          onPress={opener(instance)}
        />
      )}
      empty={<EmptyState icon="time-outline" message={t('bills.noHistory')} />}
    />
  );
}
