import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { useNavigator } from '@/hooks/use-navigator';
import { useOutfits } from '@/hooks/wardrobe/use-wardrobe';

import { OutfitRow } from './outfit-row';

export function OutfitList(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { rows, loadMore } = useOutfits();
  return (
    <List
      rows={rows}
      loadMore={loadMore}
      keyOf={(outfit) => outfit.id}
      groupOf={(outfit) => outfit.id}
      renderRow={(outfit) => <OutfitRow outfit={outfit} />}
      empty={
        <EmptyState
          icon="albums-outline"
          message={t('wardrobe.noOutfits')}
          action={{ label: t('wardrobe.addFirstOutfit'), onPress: () => navigator.navigate('OutfitEditor') }}
        />
      }
    />
  );
}
