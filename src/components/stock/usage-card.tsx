import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { StatColumns } from '@/components/ui/stat-columns';
import { Caption } from '@/components/ui/text';
import { daysInUse, type Item } from '@/domain/stock/item';
import { costPerUse, type PriceHistory } from '@/domain/stock/prices';
import { useCountUse } from '@/hooks/stock/use-stock';
import { useFormat, useToday } from '@/hooks/use-settings';

/** How often and how long an item has been used, and what each use has cost. */
export function UsageCard({ item, prices }: { item: Item; prices: PriceHistory }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const countUse = useCountUse();
  const days = daysInUse(item, useToday());
  const cost = costPerUse(item, prices.bought);
  const basis = [
    item.purchaseDate && t('stock.use.boughtOn', { date: format.day(item.purchaseDate) }),
    cost && t('stock.use.paid', { amount: format.money(cost.total) }),
  ].filter(Boolean);
  return (
    <Card padded>
      <StatColumns
        stats={[
          { label: t('stock.use.times'), figure: format.number(item.usageCount) },
          ...(days === null ? [] : [{ label: t('stock.use.days'), figure: format.number(days) }]),
          ...(cost ? [{ label: t('stock.use.cost'), figure: format.money(cost.each) }] : []),
        ]}
      />
      {basis.length > 0 && <Caption>{basis.join(' · ')}</Caption>}
      <Button
        variant="secondary"
        icon="checkmark"
        label={t('stock.use.button')}
        onPress={() => countUse.run(item.id)}
      />
    </Card>
  );
}
