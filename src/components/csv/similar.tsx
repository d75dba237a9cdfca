import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ChoiceChips } from '@/components/ui/chip';
import { Inline, Stack } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import type { Preview } from '@/domain/csv/preview';
import { type EntryRow, isEntryRow, type Twin } from '@/domain/csv/twins';
import type { CsvDraft } from '@/hooks/csv/use-csv-draft';
import { useFormat } from '@/hooks/use-settings';
import { shortNote } from '@/i18n/ledger-text';

interface Props {
  preview: Preview;
  onDecide: CsvDraft['decide'];
}

/** A row of the file beside the entry that it may be. */
export function SimilarRow({
  row,
  twin,
  preview,
  onDecide,
}: Props & { row: EntryRow; twin: Twin }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const sides = [
    { side: t('csv.similar.inFile'), ...row.expense },
    {
      side: t('csv.similar.inLedger'),
      date: twin.date,
      amount: Math.abs(twin.signed),
      note: twin.known?.note ?? twin.note,
    },
  ];
  return (
    <Stack padded gap="xs">
      <Inline nowrap gap="md">
        {sides.map(({ side, note, date, amount }) => (
          <Stack key={side} fill gap="xxs">
            <Caption>{side}</Caption>
            <Text variant="row">{note ? shortNote(note) : t('csv.similar.noNote')}</Text>
            <Caption tabular>{`${format.day(date)} · ${format.money(amount)}`}</Caption>
          </Stack>
        ))}
      </Inline>
      <ChoiceChips<boolean | undefined>
        label={shortNote(row.expense.note ?? format.money(row.expense.amount))}
        options={[
          { value: false, label: t('csv.similar.same') },
          { value: true, label: t('csv.similar.different') },
        ]}
        value={preview.decisions.get(row)?.included}
        onChange={(included) => onDecide({ rows: [row] }, { included })}
      />
    </Stack>
  );
}

/** Stands in place of Import until every similar row has an answer, and gives one to all that lack it. */
export function SimilarBar({ preview, count, onDecide }: Props & { count: number }): ReactElement {
  const { t } = useTranslation();
  const answerAll = (included: boolean): void => {
    const rows = preview.rows
      .filter(isEntryRow)
      .filter((row) => row.reason === 'similar' && !preview.decisions.has(row));
    onDecide({ rows }, { included });
  };
  return (
    <Stack padded>
      <Text variant="chip">{t('csv.similar.ask', { count })}</Text>
      <Inline>
        <Button
          grow
          variant="secondary"
          label={t('csv.similar.allDifferent')}
          onPress={() => answerAll(true)}
        />
        <Button grow variant="secondary" label={t('csv.similar.allSame')} onPress={() => answerAll(false)} />
      </Inline>
    </Stack>
  );
}
