import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { DeleteButton } from '@/components/ui/form/delete-button';
import { Inline } from '@/components/ui/layout';
import { copyOf, type Entry, refundFor } from '@/domain/ledger/expense';
import type { Money } from '@/domain/money';
import { useTrashExpense } from '@/hooks/ledger/use-ledger';
import { useSheet } from '@/hooks/use-sheet';
import { openSheet } from '@/store/sheets.store';

import { ExpenseSheet } from './expense-sheet';
import { SplitSheet } from './split-sheet';

/** The buttons of an entry's detail. `refunded` is what has been paid back of it so far. */
export function EntryActions({ entry, refunded }: { entry: Entry; refunded: Money }): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  const trash = useTrashExpense();

  const goOnTo = (sheet: ReactElement): void => {
    close();
    openSheet(sheet);
  };

  return (
    <>
      <Inline>
        <Button
          grow
          variant="secondary"
          label={t('ledger.duplicate')}
          onPress={() => goOnTo(<ExpenseSheet draft={copyOf(entry)} />)}
        />
        <Button
          grow
          variant="secondary"
          label={t('ledger.split.action')}
          onPress={() => goOnTo(<SplitSheet entry={entry} />)}
        />
        {!entry.refund && !entry.income && refunded < entry.amount && (
          <Button
            grow
            variant="secondary"
            label={t('ledger.refund')}
            onPress={() =>
              goOnTo(<ExpenseSheet title={t('ledger.refund')} draft={refundFor(entry, refunded)} />)
            }
          />
        )}
      </Inline>
      <Inline>
        <DeleteButton onDelete={() => trash.attempt(entry.id)} onDeleted={close} />
        <Button
          grow
          icon="create-outline"
          label={t('actions.edit')}
          onPress={() => goOnTo(<ExpenseSheet draft={entry} />)}
        />
      </Inline>
    </>
  );
}
