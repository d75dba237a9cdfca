import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FormGroup } from '@/components/ui/form/form-group';
import { SelectRow } from '@/components/ui/form/rows';
import { Stack } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import type { Preview } from '@/domain/csv/preview';
import type { Choices } from '@/domain/csv/read-csv';
import { useFormat, useToday } from '@/hooks/use-settings';

import { optionsFor } from './choice-options';

const NAMES: (keyof Choices)[] = [
  'date',
  'dateOrder',
  'year',
  'amount',
  'decimalMark',
  'spending',
  'direction',
  'currency',
  'note',
  'category',
  'encoding',
  'separator',
];

interface Props {
  preview: Preview;
  onCorrect(corrections: Partial<Choices>): void;
}

/** The file's first lines, and under them every choice of the reader, to correct. */
export function ChoicesCard({ preview, onCorrect }: Props): ReactElement {
  const { t } = useTranslation();
  const surroundings = { t, format: useFormat(), today: useToday() };
  const { file, opening, choices, likelyAmounts } = preview;
  const [open, setOpen] = useState(choices.date === null || likelyAmounts.length === 0);
  const shown = open ? NAMES.filter((name) => name !== 'year' || choices.year !== null) : [];
  return (
    <FormGroup>
      <Stack padded gap="xs">
        <Text variant="row">{file.name}</Text>
        <Caption numberOfLines={open ? 8 : 3}>{opening}</Caption>
      </Stack>
      <Button
        variant="plain"
        icon={open ? 'chevron-up' : 'chevron-down'}
        label={t('csv.adjust')}
        onPress={() => setOpen(!open)}
      />
      {shown.map((name) => (
        <SelectRow
          key={name}
          label={t(`csv.choices.${name}`)}
          options={optionsFor(name, preview, surroundings)}
          value={choices[name]}
          onChange={(value) => onCorrect({ [name]: value })}
        />
      ))}
    </FormGroup>
  );
}
