import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import type { Tone } from '@/constants/theme';
import type { ChangeReason, Item, StockChange } from '@/domain/stock/item';
import { usePriceWords } from '@/hooks/stock/use-price-words';
import { useDayName } from '@/hooks/use-day-name';
import { useFormat } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';

import { ChangeSheet } from './change-sheet';

const DISCS: Record<ChangeReason | 'added' | 'counted', { name: IconName; tone: Tone }> = {
  added: { name: 'add', tone: 'positive' },
  counted: { name: 'checkmark', tone: 'secondary' },
  bought: { name: 'cart', tone: 'positive' },
  used: { name: 'remove', tone: 'accentIcon' },
  thrown_out: { name: 'trash-bin', tone: 'negative' },
  corrected: { name: 'pencil', tone: 'secondary' },
};

function kindOf(item: Item, { id, reason, amount }: StockChange): keyof typeof DISCS {
  if (id === item.id && reason === 'corrected') return 'added';
  return amount === 0 ? 'counted' : reason;
}

export function HistoryRow({ item, change }: { item: Item; change: StockChange }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dayName = useDayName();
  const priceWords = usePriceWords();
  const reason = kindOf(item, change);
  const figure = (change.amount < 0 ? '−' : '+') + format.quantity(Math.abs(change.amount), item.unit);
  const day = dayName(change.day);
  const title = t(`stock.reasons.${reason}`);
  const icon = <IconDisc {...DISCS[reason]} />;
  if (change.amount === 0) return <Row title={title} caption={day} icon={icon} />;
  return (
    <Row
      title={title}
      caption={[day, change.shop, priceWords(change, item.unit)]}
      icon={icon}
      figure={figure}
      onPress={() => openSheet(<ChangeSheet title={`${day} · ${figure}`} unit={item.unit} change={change} />)}
    />
  );
}
