import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, useWindowDimensions, View } from 'react-native';

import { CategoryIcon } from '@/components/categories/category-icon';
import { CategorySheet } from '@/components/categories/category-sheet';
import { IconDisc } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE, wash } from '@/constants/theme';
import type { Category } from '@/domain/category';
import { type CategoryChoice, usualCategories } from '@/domain/ledger/likely-category';
import { themedStyles } from '@/hooks/use-theme';
import { categoryName } from '@/i18n/names';
import { openSheet } from '@/store/sheets.store';

const PICTURE_SIZE = 34;
/** From this width, five cells are as wide as four on the smallest phone. */
const FIVE_ACROSS = 390;
/** With fewer categories, four across take no more than three rows. */
const MANY = 12;

interface Props extends Pick<CategoryChoice, 'kind' | 'categories'> {
  /** With these, the categories that are not usual wait until they are asked for. */
  usedIds?: string[];
  value: string | null;
  onChange(categoryId: string): void;
}

/** Its last cell shows all the categories, and then adds one, which becomes the chosen one. */
export function CategoryGrid({ kind, categories, usedIds, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const [unfolded, setUnfolded] = useState(false);
  const usual = usedIds ? usualCategories(categories, usedIds) : categories;
  const shown = unfolded ? categories : usual;
  const folded = shown.length < categories.length;
  const lastLabel = t(folded ? 'categories.all.category' : 'categories.new.category');
  const add = (): void => openSheet(<CategorySheet scope={kind} onSaved={onChange} />);
  const fitsFive = usual.length >= MANY && width / fontScale >= FIVE_ACROSS;
  const cellWidth = fontScale > 1.2 ? '50%' : fitsFive ? '20%' : '25%';
  return (
    <View role="radiogroup" aria-label={t('fields.category')} style={styles.grid}>
      {shown.map((category) => (
        <CategoryCell
          key={category.id}
          category={category}
          chosen={category.id === value}
          width={cellWidth}
          onChoose={onChange}
        />
      ))}
      <Touchable
        key={lastLabel}
        label={lastLabel}
        onPress={folded ? () => setUnfolded(true) : add}
        style={[styles.cell, { width: cellWidth }]}
      >
        <IconDisc name={folded ? 'apps-outline' : 'add'} size={PICTURE_SIZE} />
        <Text variant="tick" tone="secondary" align="center" style={[styles.name, styles.last]}>
          {lastLabel}
        </Text>
      </Touchable>
    </View>
  );
}

interface CellProps {
  category: Category;
  chosen: boolean;
  width: DimensionValue;
  onChoose(categoryId: string): void;
}

function CategoryCell({ category, chosen, width, onChoose }: CellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = categoryName(t, category);
  return (
    <Touchable
      role="radio"
      label={name}
      aria-checked={chosen}
      onPress={() => onChoose(category.id)}
      style={[styles.cell, { width }, chosen && styles.chosen]}
    >
      <CategoryIcon category={category} size={PICTURE_SIZE} />
      <Text variant="tick" tone={chosen ? 'text' : 'secondary'} align="center" style={styles.name}>
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  // It reaches into the sheet's margins, so that a long name fits its cell on a small phone.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.md },
  cell: {
    alignItems: 'center',
    gap: SPACE.xxs,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
  },
  chosen: { backgroundColor: wash(theme.accent, 'chosen') },
  last: { paddingHorizontal: SPACE.xs },
  name: { alignSelf: 'stretch', letterSpacing: -0.2 },
}));
