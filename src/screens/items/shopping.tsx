import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineSheet } from '@/components/shopping/line-sheet';
import { OneLineField } from '@/components/shopping/one-line-field';
import { ShareListSheet } from '@/components/shopping/share-list-sheet';
import { ShoppingList } from '@/components/shopping/shopping-list';
import { IconButton } from '@/components/ui/button';
import { Toolbar } from '@/components/ui/screen';
import { useNavigator } from '@/hooks/use-navigator';
import { openSheet } from '@/store/sheets.store';

import type { Segment } from '../segment';

function Body(): ReactElement {
  return (
    <>
      <Toolbar>
        <OneLineField />
      </Toolbar>
      <ShoppingList />
    </>
  );
}

function Actions(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <>
      <IconButton
        icon="clipboard-outline"
        label={t('paste.title')}
        onPress={() => navigator.navigate('PasteList')}
      />
      <IconButton
        icon="share-outline"
        label={t('shopping.share.action')}
        onPress={() => openSheet(<ShareListSheet />)}
      />
    </>
  );
}

export const shoppingSegment: Segment = { Body, Actions, add: () => openSheet(<LineSheet />) };
