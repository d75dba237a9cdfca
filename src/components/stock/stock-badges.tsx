import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { expiredQuantity } from '@/domain/stock/holding';
import { expiryOf, type ExpiryState, isLow, type ListedItem } from '@/domain/stock/item';
import { useExpiryState } from '@/hooks/stock/use-stock';
import { useFormat, useToday } from '@/hooks/use-settings';

export const STATE_TONES = { low: 'accentText', expiring: 'warning', expired: 'negative' } as const;

export function ExpiryBadge({ state, label }: { state: ExpiryState; label?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!state) return null;
  return <Badge tone={STATE_TONES[state]} label={label ?? t(`stock.filters.${state}`)} />;
}

/** An item's states, for a row that wraps. */
export function StockBadges({ item }: { item: ListedItem }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const stateOf = useExpiryState();
  const expired = expiredQuantity(item, useToday());
  const partly = expired > 0 && expired < item.quantity;
  return (
    <>
      <ExpiryBadge
        state={stateOf(expiryOf(item))}
        label={
          partly ? t('stock.partlyExpired', { quantity: format.quantity(expired, item.unit) }) : undefined
        }
      />
      {isLow(item) && <Badge tone={STATE_TONES.low} label={t('stock.filters.low')} />}
      {item.onList !== null && (
        <Badge
          tone="positive"
          icon="cart"
          label={t('stock.onList', { quantity: format.quantity(item.onList, item.unit) })}
        />
      )}
    </>
  );
}
