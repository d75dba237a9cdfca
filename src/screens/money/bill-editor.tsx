import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BillForm } from '@/components/bills/bill-form';
import { AbsentRecord } from '@/components/ui/absent-record';
import type { ScreenProps } from '@/constants/routes';
import { useBill } from '@/hooks/bills/use-bills';
import { useMoneyCategories } from '@/hooks/use-categories';

export function BillEditorScreen({ route }: ScreenProps<'BillEditor'>): ReactElement {
  const { t } = useTranslation();
  const id = route.params?.id;
  const bill = useBill(id);
  const categories = useMoneyCategories();
  const title = t(id ? 'bills.edit' : 'bills.new');
  if (bill === undefined || !categories) return <AbsentRecord title={title} record={undefined} />;
  if (id && !bill) return <AbsentRecord title={title} record={null} />;
  return <BillForm key={bill?.id} saved={bill} categories={categories} />;
}
