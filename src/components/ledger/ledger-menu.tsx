import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/overlay/sheet';
import { useLedger } from '@/hooks/ledger/use-ledger';
import { useNavigator } from '@/hooks/use-navigator';
import { useSheet } from '@/hooks/use-sheet';
import { startSelecting } from '@/store/selection.store';

/** What is done to the ledger now and then. */
export function LedgerMenu(): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  const navigator = useNavigator();
  const isEmpty = useLedger().rows?.length === 0;

  const item = (icon: IconName, label: string, go: () => void): ReactElement => (
    <Button
      variant="secondary"
      icon={icon}
      label={label}
      onPress={() => {
        close();
        go();
      }}
    />
  );
  return (
    <Sheet title={t('segments.ledger')}>
      {!isEmpty &&
        item('checkmark-circle-outline', t('ledger.selection.select'), () => startSelecting('ledger'))}
      {item('pricetags-outline', t('ledger.categories'), () =>
        navigator.navigate('Categories', { scope: 'expense' }),
      )}
      {item('download-outline', t('csv.title'), () => navigator.navigate('Import'))}
    </Sheet>
  );
}
