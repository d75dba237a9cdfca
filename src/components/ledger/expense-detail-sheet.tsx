import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/categories/category-icon';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Figure } from '@/components/ui/figure';
import { DeleteButton } from '@/components/ui/form/delete-button';
import { Inline, Stack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/overlay/sheet';
import { Text } from '@/components/ui/text';
import { type Entry, type Expense, signedAmountOf } from '@/domain/ledger/expense';
import { useTrashExpense } from '@/hooks/ledger/use-ledger';
import { useFormat } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { categoryName } from '@/i18n/names';
import { openSheet } from '@/store/sheets.store';

import { ExpenseSheet } from './expense-sheet';

export function ExpenseDetailSheet({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { close } = useSheet();
  const trash = useTrashExpense();
  const { amount, categoryId, note, refund, source } = entry;
  const category = categoryName(t, entry.category);

  const openForm = (draft: Partial<Expense>, title?: string): void => {
    close();
    openSheet(<ExpenseSheet title={title} draft={draft} />);
  };

  return (
    <Sheet
      title={category}
      heading={
        <Inline nowrap gap="md">
          <CategoryIcon category={entry.category} />
          <Stack fill>
            <Text role="heading" variant="sheetTitle">
              {category}
            </Text>
          </Stack>
        </Inline>
      }
      footer={
        <>
          <Inline>
            <Button
              grow
              variant="secondary"
              icon="copy-outline"
              label={t('ledger.duplicate')}
              onPress={() => openForm({ amount, categoryId, note, refund })}
            />
            {!refund && (
              <Button
                grow
                variant="secondary"
                icon="return-down-back"
                label={t('ledger.refund')}
                onPress={() => openForm({ amount, categoryId, note, refund: true }, t('ledger.refund'))}
              />
            )}
          </Inline>
          <Inline>
            <DeleteButton onDelete={() => trash.attempt(entry.id)} onDeleted={close} />
            <Button grow icon="create-outline" label={t('actions.edit')} onPress={() => openForm(entry)} />
          </Inline>
        </>
      }
    >
      <Figure variant="hero" tone={refund ? 'positive' : undefined}>
        {format.money(signedAmountOf(entry))}
      </Figure>
      {note !== null && <Text selectable>{note}</Text>}
      <Inline>
        <Badge icon="calendar-outline" label={format.fullDay(entry.date)} />
        {refund && <Badge tone="positive" label={t('ledger.refund')} />}
        {source !== 'manual' && <Badge label={t(`ledger.sources.${source}`)} />}
      </Inline>
    </Sheet>
  );
}
