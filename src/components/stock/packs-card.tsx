import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card, CardHeader, Divided } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { portionsOf } from '@/domain/stock/holding';
import type { StockItem } from '@/domain/stock/item';
import { useExpiryState } from '@/hooks/stock/use-stock';
import { useFormat } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';

import { PackSheet } from './pack-sheet';
import { ExpiryBadge } from './stock-badges';

/** An item's quantity by expiry date, with the undated rest last. */
export function PacksCard({ item }: { item: StockItem }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const stateOf = useExpiryState();
  return (
    <Card>
      <CardHeader title={t('stock.packs.title')} />
      <Divided inset="text">
        {portionsOf(item).map((portion) => {
          const state = stateOf(portion.expiryDate);
          return (
            <Row
              chevron
              key={portion.expiryDate}
              title={
                portion.expiryDate ? format.dayWithWeekday(portion.expiryDate) : t('stock.packs.undated')
              }
              figure={format.quantity(portion.quantity, item.unit)}
              onPress={() => openSheet(<PackSheet item={item} portion={portion} />)}
            >
              {state && <ExpiryBadge state={state} />}
            </Row>
          );
        })}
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
