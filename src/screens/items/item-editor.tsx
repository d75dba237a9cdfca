import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemForm } from '@/components/stock/item-form';
import { AbsentRecord } from '@/components/ui/absent-record';
import type { ScreenProps } from '@/constants/routes';
import { ONE } from '@/domain/quantity';
import { blankItem } from '@/domain/stock/item';
import { useItem } from '@/hooks/stock/use-stock';
import { useRecordId } from '@/hooks/use-form';

export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>): ReactElement {
  const { t } = useTranslation();
  const id = useRecordId(route.params?.id);
  const item = useItem(id);
  if (!route.params?.id) {
    const blank = blankItem(id, { name: '', unit: '' });
    return <ItemForm isNew item={{ ...blank, quantity: ONE, onList: null, lastBought: null }} />;
  }
  if (!item) return <AbsentRecord title={t('stock.editItem')} record={item} />;
  return <ItemForm key={item.id} item={item} />;
}
