import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCategoryOptions } from '@/components/categories/category-options';
import { GoodPicture } from '@/components/pictures/good-picture';
import { Chip } from '@/components/ui/chip';
import { Inline } from '@/components/ui/layout';
import { OptionSheet } from '@/components/ui/overlay/option-sheet';
import { useQuickCheckHint } from '@/hooks/stock/use-stock-check';
import { useNavigator } from '@/hooks/use-navigator';
import { openSheet } from '@/store/sheets.store';

import { OfferBar } from './offer-bar';

const MOST_PICTURES = 3;

/** The way to the quick check, while anything is probably gone. */
export function CheckOffer({ paused }: { paused: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const doubts = useQuickCheckHint(paused);
  if (!doubts?.length) return null;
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
