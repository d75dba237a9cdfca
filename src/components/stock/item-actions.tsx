import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import type { Item } from '@/domain/stock/item';
import { useDeleteItem, useSetFavourite } from '@/hooks/stock/use-stock';
import { useNavigator } from '@/hooks/use-navigator';
import { showFailure } from '@/hooks/use-write';

/** Favourite, edit and delete, for the header of an item's screen. */
export function ItemActions({ item: { id, favourite } }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const setFavourite = useSetFavourite();
  const remove = useDeleteItem();
  return (
    <>
      <Touchable
        role="checkbox"
        aria-checked={favourite}
        label={t('stock.fields.favourite')}
        onPress={() => setFavourite.run(id, !favourite)}
        style={styles.star}
      >
        <Icon name={favourite ? 'star' : 'star-outline'} size={22} tone={favourite ? 'accentIcon' : 'text'} />
      </Touchable>
      <IconButton
        icon="create-outline"
        label={t('actions.edit')}
        onPress={() => navigator.navigate('ItemEditor', { id })}
      />
      <IconButton
        icon="trash-outline"
        label={t('actions.delete')}
        onPress={() => remove.attempt(id).then((deleted) => deleted && navigator.goBack(), showFailure)}
      />
    </>
  );
}

const styles = StyleSheet.create({ star: { alignItems: 'center', justifyContent: 'center' } });
