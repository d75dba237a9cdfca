import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card, CardHeader, Divided } from '@/components/ui/card';
import { portionKey, portionsOf } from '@/domain/stock/holding';
import type { StockItem } from '@/domain/stock/item';
import { openSheet } from '@/store/sheets.store';

import { PackSheet } from './pack-sheet';
import { PortionRow } from './portion-row';

/** An item's quantity by expiry date, with the undated rest last. */
export function PacksCard({ item }: { item: StockItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeader title={t('stock.packs.title')} />
      <Divided inset="text">
        {portionsOf(item).map((portion) => (
          <PortionRow key={portionKey(portion)} item={item} portion={portion} />
        ))}
        <Button
          variant="plain"
          icon="add"
          label={t('stock.packs.add')}
          onPress={() => openSheet(<PackSheet item={item} />)}
        />
      </Divided>
    </Card>
  );
}
