import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FormGroup } from '@/components/ui/form/form-group';
import { SelectRow } from '@/components/ui/form/rows';
import { Stack } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { ENCODINGS } from '@/domain/csv/formats/decode';
import { type Separator, SEPARATORS } from '@/domain/csv/formats/delimited';
import type { Layout } from '@/domain/csv/layout';
import type { Preview } from '@/domain/csv/preview';
import { found } from '@/domain/rule-error';
import type { CsvDraft } from '@/hooks/csv/use-csv-draft';
import { useFormat, useToday } from '@/hooks/use-settings';

import { excerptOf, optionsFor } from './choice-options';

const NAMES: (keyof Layout)[] = [
  'date',
  'dateOrder',
  'year',
  'amount',
  'credit',
  'fee',
  'decimalMark',
  'unit',
  'spending',
  'direction',
  'currency',
  'note',
  'category',
];

const LINES_SHOWN = 8;

/** Unfolds the file's first lines, and under them every choice of the reader, to correct. */
export function ChoicesCard({ preview, draft }: { preview: Preview; draft: CsvDraft }): ReactElement {
  const { t } = useTranslation();
  const surroundings = { t, format: useFormat(), today: useToday() };
  const { file, source, tables } = preview;
  const [place, setPlace] = useState<number>();
  const table = found(tables.find((each) => each.place === place) ?? tables[0]);
  const { layout } = table;
  const [open, setOpen] = useState(layout.date === null || table.likelyAmounts.length === 0);
  const shown = open ? NAMES.filter((name) => name !== 'year' || layout.year !== null) : [];
  return (
    <FormGroup>
      <Button
        variant="plain"
        icon={open ? 'chevron-up' : 'chevron-down'}
        label={t('csv.adjust')}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Stack padded gap="xs">
          <Text variant="row">{file.name}</Text>
          <Caption numberOfLines={LINES_SHOWN}>
            {source.pages[0]?.lines.slice(0, LINES_SHOWN).map(excerptOf).join('\n')}
          </Caption>
        </Stack>
      )}
      {open && tables.length > 1 && (
        <SelectRow
          label={t('csv.choices.table')}
          options={tables.map(({ place: value, header }) => ({
            value,
            label: [header?.sheet, t('csv.line', { number: header?.number ?? 1 })]
              .filter(Boolean)
              .join(' · '),
          }))}
          value={table.place}
          onChange={setPlace}
        />
      )}
      {shown.map((name) => (
        <SelectRow
          key={name}
          label={t(`csv.choices.${name}`)}
          options={optionsFor(name, table, surroundings)}
          value={layout[name]}
          onChange={(value) => draft.correct(table.place, { [name]: value })}
        />
      ))}
      {open && source.encoding && (
        <SelectRow
          label={t('csv.choices.encoding')}
          options={ENCODINGS.map((value) => ({ value, label: value }))}
          value={source.encoding}
          onChange={(encoding) => draft.correctText({ encoding })}
        />
      )}
      {open && source.separator && (
        <SelectRow
          label={t('csv.choices.separator')}
          options={(Object.keys(SEPARATORS) as Separator[]).map((value) => ({
            value,
            label: t(`csv.separators.${value}`),
          }))}
          value={source.separator}
          onChange={(separator) => draft.correctText({ separator })}
        />
      )}
    </FormGroup>
  );
}
