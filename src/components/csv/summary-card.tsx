import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormGroup } from '@/components/ui/form/form-group';
import { SwitchRow } from '@/components/ui/form/rows';
import { Stack } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { postingsIn, type Preview, type Tally } from '@/domain/csv/preview';
import { useFormat } from '@/hooks/use-settings';

const NAMES_SHOWN = 12;

interface Props {
  preview: Preview;
  tally: Tally;
  onAddCategories(adds: boolean): void;
}

/** What the import would add. */
export function SummaryCard({ preview, tally, onAddCategories }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { newCategories, addsCategories } = preview;
  const { expenses, total, incomes, income, span, leftOut } = tally;
  const posted = postingsIn(preview).length;
  const names = newCategories.slice(0, NAMES_SHOWN).map(({ name }) => name);
  return (
    <FormGroup>
      <Stack padded gap="xxs">
        <Caption>{preview.file.name}</Caption>
        <Text role="heading" aria-level={2} accessibilityLiveRegion="polite" variant="tile">
          {t('csv.summary', { count: expenses, total: format.money(total) })}
        </Text>
        {incomes > 0 && (
          <Text variant="row" tone="positive">
            {t('csv.incomeSummary', { count: incomes, total: format.money(income) })}
          </Text>
        )}
        {posted > 0 && <Text variant="row">{t('csv.posted', { count: posted })}</Text>}
        {span && <Caption>{[...new Set(span)].map(format.fullDay).join(' – ')}</Caption>}
        {leftOut > 0 && <Caption>{t('csv.leftOut', { count: leftOut })}</Caption>}
      </Stack>
      {newCategories.length > 0 && (
        <SwitchRow
          label={t('csv.addCategories', { count: newCategories.length })}
          hint={(newCategories.length > NAMES_SHOWN ? [...names, '…'] : names).join(' · ')}
          value={addsCategories}
          onChange={onAddCategories}
        />
      )}
    </FormGroup>
  );
}
