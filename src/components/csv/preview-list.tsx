import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Band } from '@/components/ui/band';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/chip';
import { List } from '@/components/ui/list';
import { sorterOf } from '@/domain/csv/categories';
import { categoriesOf, type Preview } from '@/domain/csv/preview';
import { type ReadRow, REASONS } from '@/domain/csv/rows';
import type { CsvDraft } from '@/hooks/csv/use-csv';
import { useCategories } from '@/hooks/use-categories';
import { useFormat } from '@/hooks/use-settings';
import { groupBy, toggled } from '@/utils/collections';

import { PreviewRow } from './preview-row';

const GROUPS = ['expenses', ...REASONS] as const;
type Group = (typeof GROUPS)[number];

/** How many of each group show while all the groups do. */
const GLIMPSE = 5;

const groupOf = ({ reason }: ReadRow): Group => reason ?? 'expenses';

interface Props {
  preview: Preview;
  header: ReactNode;
  onDecide: CsvDraft['decide'];
}

/** Every row of the file: the expenses, then those left out, under the reason why. */
export function PreviewList({ preview, header, onDecide }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosen, setChosen] = useState<Group | null>(null);
  const categories = [...(useCategories('expense') ?? []), ...preview.newCategories];
  const categoryIdOf = sorterOf(categoriesOf(preview));
  const grouped = groupBy(preview.rows, groupOf);
  const groups = GROUPS.filter((group) => grouped.has(group));
  const only = groups.find((group) => group === chosen) ?? null;
  const rowsOf = (group: Group): ReadRow[] => grouped.get(group) ?? [];

  const renderRow = (row: ReadRow): ReactElement => {
    const { line, expense } = row;
    const siblings = rowsOf(groupOf(row));
    const categoryId = expense && categoryIdOf(expense);
    return (
      <>
        <PreviewRow
          row={row}
          category={categories.find(({ id }) => id === categoryId)}
          included={preview.included.has(line.number)}
          onInclude={() => onDecide({ included: new Set(toggled([...preview.included], line.number)) })}
        />
        {!only && siblings.length > GLIMPSE && row === siblings[GLIMPSE - 1] && (
          <>
            <Divider />
            <Button
              variant="plain"
              label={t('csv.showAll', { count: siblings.length })}
              onPress={() => setChosen(groupOf(row))}
            />
          </>
        )}
      </>
    );
  };

  return (
    <List
      rows={only ? rowsOf(only) : groups.flatMap((group) => rowsOf(group).slice(0, GLIMPSE))}
      keyOf={({ line }) => String(line.number)}
      groupOf={groupOf}
      inset="text"
      renderBand={(row) => (
        <Band
          title={t(`csv.groups.${groupOf(row)}`)}
          note={row.reason && t(row.expense ? 'csv.tickToInclude' : 'csv.notImported')}
          figure={format.number(rowsOf(groupOf(row)).length)}
        />
      )}
      renderRow={renderRow}
      header={
        <>
          {header}
          {preview.rows.length > GLIMPSE && groups.length > 1 && (
            <ChoiceChips
              scrolls
              label={t('csv.show')}
              options={[null, ...groups].map((value) => ({
                value,
                label: t(`csv.groups.${value ?? 'all'}`),
              }))}
              value={only}
              onChange={setChosen}
            />
          )}
        </>
      }
    />
  );
}
