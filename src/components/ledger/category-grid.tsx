import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CategoryIcon } from '@/components/categories/category-icon';
import { CategorySheet } from '@/components/categories/category-sheet';
import { IconDisc } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE, wash } from '@/constants/theme';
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
  const cell = [
    styles.cell,
    usual.length >= MANY && width / fontScale >= FIVE_ACROSS && styles.narrow,
    fontScale > 1.2 && styles.wide,
  ];
  return (
    <View role="radiogroup" aria-label={t('fields.category')} style={styles.grid}>
      {shown.map((category) => {
        const name = categoryName(t, category);
        const chosen = category.id === value;
        return (
          <Touchable
            key={category.id}
            role="radio"
            label={name}
            aria-checked={chosen}
            onPress={() => onChange(category.id)}
            style={[cell, chosen && styles.chosen]}
          >
            <CategoryIcon category={category} size={PICTURE_SIZE} />
            <Text variant="tick" tone={chosen ? 'text' : 'secondary'} align="center" style={styles.name}>
              {name}
            </Text>
          </Touchable>
        );
      })}
      <Touchable
        key={lastLabel}
        label={lastLabel}
        onPress={folded ? () => setUnfolded(true) : add}
        style={cell}
      >
        <IconDisc name={folded ? 'apps-outline' : 'add'} size={PICTURE_SIZE} />
        <Text variant="tick" tone="secondary" align="center" style={[styles.name, styles.last]}>
          {lastLabel}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  // It reaches into the sheet's margins, so that a long name fits its cell on a small phone.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.md },
  cell: {
    width: '25%',
    alignItems: 'center',
    gap: SPACE.xxs,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
  },
  narrow: { width: '20%' },
  wide: { width: '50%' },
  chosen: { backgroundColor: wash(theme.accent, 'chosen') },
  last: { paddingHorizontal: SPACE.xs },
  name: { alignSelf: 'stretch', letterSpacing: -0.2 },
}));
