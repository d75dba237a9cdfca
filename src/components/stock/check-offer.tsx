import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCategoryOptions } from '@/components/categories/category-options';
import { GoodPicture } from '@/components/pictures/good-picture';
import { Chip } from '@/components/ui/chip';
import { IconDisc } from '@/components/ui/icon';
import { Inline } from '@/components/ui/layout';
import { OptionSheet } from '@/components/ui/overlay/option-sheet';
import { DURATION } from '@/constants/theme';
import { useQuickCheckLater } from '@/hooks/stock/use-stock-check';
import { useNavigator } from '@/hooks/use-navigator';
import { openSheet } from '@/store/sheets.store';

import { OfferBar } from './offer-bar';

const MOST_PICTURES = 3;

/** The way to the quick check, while anything is probably gone. */
export function CheckOffer(): ReactElement | null {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const doubts = useQuickCheckLater() ?? [];
  const any = doubts.length > 0;

  // A step can settle the last doubt, and a list at its end must not move from under the next tap.
  const [lingers, setLingers] = useState(false);
  if (any && !lingers) setLingers(true);
  useEffect(() => {
    if (any || !lingers) return;
    const timer = setTimeout(() => setLingers(false), DURATION.toast);
    return () => clearTimeout(timer);
  }, [any, lingers]);

  if (!lingers) return null;
  if (!any) {
    return (
      <OfferBar
        icon={<IconDisc name="checkmark" tone="positive" />}
        title={t('stock.check.title')}
        caption={t('stock.check.empty')}
      />
    );
  }
  return (
    <OfferBar
      icon={
        <Inline nowrap gap="xxs">
          {doubts.slice(0, MOST_PICTURES).map(({ item: { id, name, picture, categoryId } }) => (
            <GoodPicture key={id} name={name} picture={picture} categoryId={categoryId} size={26} />
          ))}
        </Inline>
      }
      title={t('stock.check.title')}
      caption={t('stock.check.offer', { count: doubts.length })}
      onPress={() => navigator.navigate('StockCheck')}
    />
  );
}

/** Starts a stocktake of the place that the list shows, or else asks of which. */
export function StocktakeChip({ placeId }: { placeId: string | null | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const places = useCategoryOptions('place');
  if (places.length === 0) return null;

  const label = t('stock.check.stocktake');
  const start = (chosen: string): void => navigator.navigate('StockCheck', { placeId: chosen });
  const choose = (): void =>
    openSheet(<OptionSheet title={label} options={places} value="" onPick={start} />);
  return <Chip icon="grid-outline" label={label} onPress={placeId ? () => start(placeId) : choose} />;
}
