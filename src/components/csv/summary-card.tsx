import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormGroup } from '@/components/ui/form/form-group';
import { SwitchRow } from '@/components/ui/form/rows';
import { Stack } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { expensesOf, type Preview, spanOf } from '@/domain/csv/preview';
import { signedAmountOf } from '@/domain/ledger/expense';
import type { CsvDraft } from '@/hooks/csv/use-csv';
import { useFormat } from '@/hooks/use-settings';
import { sumOf } from '@/utils/collections';

/** What the import would add. */
export function SummaryCard({
  preview,
  onDecide,
}: {
  preview: Preview;
  onDecide: CsvDraft['decide'];
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { rows, newCategories, addsCategories } = preview;
  const expenses = expensesOf(preview);
  const span = spanOf(expenses);
  const leftOut = rows.length - expenses.length;
  return (
    <FormGroup>
      <Stack padded gap="xxs">
        <Text role="heading" aria-level={2} accessibilityLiveRegion="polite" variant="tile">
          {t('csv.summary', { count: expenses.length, total: format.money(sumOf(expenses, signedAmountOf)) })}
        </Text>
        {span && <Caption>{[...new Set(span)].map(format.fullDay).join(' – ')}</Caption>}
        {leftOut > 0 && <Caption>{t('csv.leftOut', { count: leftOut })}</Caption>}
      </Stack>
      {newCategories.length > 0 && (
        <SwitchRow
          label={t('csv.addCategories', { count: newCategories.length })}
          hint={newCategories.map(({ name }) => name).join(' · ')}
          value={addsCategories}
          onChange={(adds) => onDecide({ addsCategories: adds })}
        />
      )}
    </FormGroup>
  );
}
