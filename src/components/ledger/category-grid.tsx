import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CategoryIcon } from '@/components/categories/category-icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE, wash } from '@/constants/theme';
import type { Category } from '@/domain/category';
import { themedStyles } from '@/hooks/use-theme';
import { categoryName } from '@/i18n/names';

interface Props {
  categories: readonly Category[];
  value: string;
  onChange(categoryId: string): void;
}

export function CategoryGrid({ categories, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const largeText = useWindowDimensions().fontScale > 1.2;
  return (
    <View role="radiogroup" aria-label={t('fields.category')} style={styles.grid}>
      {categories.map((category) => {
        const name = categoryName(t, category);
        const chosen = category.id === value;
        return (
          <Touchable
            key={category.id}
            role="radio"
            label={name}
            aria-checked={chosen}
            onPress={() => onChange(category.id)}
            style={[styles.cell, largeText && styles.wide, chosen && styles.chosen]}
          >
            <CategoryIcon category={category} size={34} />
            <Text variant="tick" tone={chosen ? 'text' : 'secondary'} align="center" style={styles.name}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  // It reaches into the sheet's margins, so that a long name fits its cell on a small phone.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.sm },
  cell: {
    width: '25%',
    alignItems: 'center',
    gap: SPACE.xxs,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
  },
  wide: { width: '50%' },
  chosen: { backgroundColor: wash(theme.accent, 'chosen') },
  name: { alignSelf: 'stretch', letterSpacing: -0.2 },
}));
