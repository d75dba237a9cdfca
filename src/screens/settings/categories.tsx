import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/categories/category-icon';
import { kindOf } from '@/components/categories/category-options';
import { CategorySheet } from '@/components/categories/category-sheet';
import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Screen, Toolbar } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { Caption } from '@/components/ui/text';
import type { ScreenProps } from '@/constants/routes';
import { type Category, CATEGORY_SCOPES } from '@/domain/category';
import { useCategories, useMoveCategory } from '@/hooks/use-categories';
import { categoryName } from '@/i18n/names';
import { openSheet } from '@/store/sheets.store';

export function CategoriesScreen({ route, navigation }: ScreenProps<'Categories'>): ReactElement {
  const { t } = useTranslation();
  const scope = CATEGORY_SCOPES.find((known) => known === route.params.scope) ?? 'item';
  const categories = useCategories(scope);
  const move = useMoveCategory();
  const adding = {
    label: t(`categories.new.${kindOf(scope)}`),
    onPress: () => openSheet(<CategorySheet scope={scope} />),
  };

  const renderRow = (category: Category): ReactElement => {
    const name = categoryName(t, category);
    const position = categories?.indexOf(category) ?? 0;
    return (
      <Row
        title={name}
        icon={<CategoryIcon category={category} />}
        onPress={() => openSheet(<CategorySheet scope={category.scope} category={category} />)}
        trailing={
          <>
            <IconButton
              icon="chevron-up"
              label={t('categories.moveUp', { name })}
              disabled={position === 0}
              onPress={() => move.run(category, position - 1)}
            />
            <IconButton
              icon="chevron-down"
              label={t('categories.moveDown', { name })}
              disabled={category === categories?.at(-1)}
              onPress={() => move.run(category, position + 1)}
            />
          </>
        }
      />
    );
  };

  return (
    <Screen title={t('categories.title')} actions={<IconButton icon="add" {...adding} />}>
      <Toolbar>
        <Segments
          label={t('categories.title')}
          options={CATEGORY_SCOPES.map((value) => ({ value, label: t(`categories.scopes.${value}`) }))}
          value={scope}
          onChange={(chosen) => navigation.setParams({ scope: chosen })}
        />
      </Toolbar>
      <List
        rows={categories}
        keyOf={({ id }) => id}
        renderRow={renderRow}
        empty={
          <EmptyState
            action={adding}
            icon="pricetags-outline"
            message={t(`categories.empty.${kindOf(scope)}`)}
          />
        }
        footer={
          (scope === 'item' || scope === 'expense') && (
            <Caption align="center">{t(`categories.orderHint.${scope}`)}</Caption>
          )
        }
      />
    </Screen>
  );
}
