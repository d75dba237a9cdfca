import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRepairsCard } from '@/components/repairs/item-repairs-card';
import { HistoryRow } from '@/components/stock/history-row';
import { ItemActions } from '@/components/stock/item-actions';
import { ItemSummary } from '@/components/stock/item-summary';
import { PacksCard } from '@/components/stock/packs-card';
import { PricesCard } from '@/components/stock/prices-card';
import { UsageCard } from '@/components/stock/usage-card';
import { AbsentRecord } from '@/components/ui/absent-record';
import { CardHeader } from '@/components/ui/card';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { PapersCard } from '@/components/warranty/papers-card';
import type { ScreenProps } from '@/constants/routes';
import { hasPapers } from '@/domain/warranty';
import { useItem, useItemHistory, usePriceHistory } from '@/hooks/stock/use-stock';
import { useRepairsOf } from '@/hooks/warranty/use-papers';

export function ItemScreen({ route }: ScreenProps<'Item'>): ReactElement {
  const { t } = useTranslation();
  const item = useItem(route.params.id);
  const prices = usePriceHistory(route.params.id);
  const history = useItemHistory(route.params.id);
  const repairs = useRepairsOf(route.params.id);
  const title = t('segments.stock');
  if (!item) return <AbsentRecord title={title} record={item} />;

  return (
    <Screen title={title} actions={<ItemActions item={item} />}>
      {prices && repairs && (
        <List
          {...history}
          header={
            <>
              <ItemSummary item={item} />
              {hasPapers(item) && <PapersCard item={item} />}
              {repairs.length > 0 && <ItemRepairsCard repairs={repairs} price={item.price} />}
              {(item.packs.length > 0 || !item.warrantyUntil) && <PacksCard item={item} />}
              <UsageCard item={item} prices={prices} />
              <PricesCard item={item} prices={prices} />
            </>
          }
          keyOf={({ id }) => id}
          renderBand={() => <CardHeader title={t('stock.history')} />}
          renderRow={(change) => <HistoryRow item={item} change={change} />}
        />
      )}
    </Screen>
  );
}
