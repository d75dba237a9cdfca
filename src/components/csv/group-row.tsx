import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { pictureOf } from '@/components/categories/category-icon';
import { Checkbox } from '@/components/ui/checkbox';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Row } from '@/components/ui/row';
import { SPACE } from '@/constants/theme';
import type { Category } from '@/domain/category';
import { type Group, nameOf } from '@/domain/csv/groups';
import { isIncluded, kindIn, type Preview } from '@/domain/csv/preview';
import { type EntryRow, spanOf } from '@/domain/csv/twins';
import { found } from '@/domain/rule-error';
import type { CsvDraft } from '@/hooks/csv/use-csv-draft';
import { useFormat } from '@/hooks/use-settings';
import { shortNote } from '@/i18n/ledger-text';
import { categoryName } from '@/i18n/names';
import { openSheet } from '@/store/sheets.store';
import { sumOf } from '@/utils/collections';

import { FilingSheet } from './filing-sheet';

interface Props {
  group: Group;
  preview: Preview;
  categories: readonly Pick<Category, 'id' | 'name' | 'icon'>[];
  categoryOf(row: EntryRow): string;
  /** It is one row of the group above it. */
  inner: boolean;
  unfolded: boolean;
  onUnfold(): void;
  onDecide: CsvDraft['decide'];
}

/** One payee's rows, or a single row, as they will be recorded. */
export function GroupRow(props: Props): ReactElement {
  const { group, preview, categories, categoryOf, inner, unfolded, onUnfold, onDecide } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const included = group.rows.filter((row) => isIncluded(preview, row));
  const counted = included.length > 0 ? included : group.rows;
  const kinds = [...new Set(counted.map((row) => kindIn(preview, row)))];
  const kind = found(kinds[0]);
  const [categoryId, otherId] = new Set(counted.map(categoryOf));
  const category = categories.find(({ id }) => id === categoryId);
  const filedAs = otherId ? t('csv.severalCategories') : categoryName(t, category);
  const name = shortNote(nameOf(group)) || filedAs;
  const spent = sumOf(counted, (row) => (kindIn(preview, row) === 'expense' ? 1 : -1) * row.expense.amount);
  const leftOut = group.rows.length - counted.length;

  const file = (): void =>
    openSheet(
      <FilingSheet
        title={name}
        treatment={included.length > 0 ? kind : 'skip'}
        categoryId={otherId ? null : found(categoryId)}
        remembered={!!group.target}
        onDecide={(decision) => onDecide(group, decision)}
      />,
    );

  return (
    <View style={inner && styles.inner}>
      <Row
        title={name}
        caption={[
          [...new Set(spanOf(counted))].map(format.day).join(' – '),
          ...kinds.map((each) => (each !== 'expense' || kinds.length > 1) && t(`csv.kinds.${each}`)),
          leftOut > 0 && t('csv.leftOut', { count: leftOut }),
        ]}
        figure={kind === 'income' && spent < 0 ? `+${format.money(-spent)}` : format.money(spent)}
        figureTone={included.length === 0 ? 'secondary' : spent < 0 ? 'positive' : 'text'}
        leading={
          <Checkbox
            label={t('csv.include', { name })}
            checked={included.length > 0}
            onChange={(checked) => onDecide(group, { included: checked })}
          />
        }
      >
        <ChipRow>
          <Chip
            label={filedAs}
            spokenLabel={t('csv.ofGroup', { name, label: filedAs })}
            picture={otherId ? undefined : pictureOf(category)}
            onPress={file}
          />
          {group.rows.length > 1 && (
            <Chip
              label={t('csv.rows', { count: group.rows.length })}
              spokenLabel={t('csv.ofGroup', { name, label: t('csv.rows', { count: group.rows.length }) })}
              icon={unfolded ? 'chevron-up' : 'chevron-down'}
              onPress={onUnfold}
            />
          )}
        </ChipRow>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ inner: { paddingLeft: SPACE.lg } });
