import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BillDetail } from '@/components/bills/bill-detail';
import { AbsentRecord } from '@/components/ui/absent-record';
import { IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { useBill, useDeleteBill } from '@/hooks/bills/use-bills';
import { useOpenSegment } from '@/hooks/use-navigator';
import { showFailure } from '@/hooks/use-write';

export function BillScreen({ route, navigation }: ScreenProps<'Bill'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const bill = useBill(id);
  const remove = useDeleteBill(bill?.name ?? '');
  const openSegment = useOpenSegment();
  if (!bill) return <AbsentRecord title={t('segments.bills')} record={bill} />;

  return (
    <Screen
      title={bill.name}
      actions={
        <>
          <IconButton
            icon="trash-outline"
            label={t('actions.delete')}
            onPress={() => remove.attempt(id).then(() => openSegment('bills'), showFailure)}
          />
          <IconButton
            icon="create-outline"
            label={t('actions.edit')}
            onPress={() => navigation.navigate('BillEditor', { id })}
          />
        </>
      }
    >
      <BillDetail bill={bill} />
    </Screen>
  );
}
