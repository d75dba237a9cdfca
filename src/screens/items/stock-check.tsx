import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCategoryOptions } from '@/components/categories/category-options';
import { CheckGrid } from '@/components/stock/check-grid';
import type { ScreenProps } from '@/constants/routes';
import { useQuickCheck, useStocktake } from '@/hooks/stock/use-stock-check';

/** The quick check of what is probably gone, or with a place a stocktake of all that is there. */
export function StockCheckScreen({ route }: ScreenProps<'StockCheck'>): ReactElement {
  const placeId = route.params?.placeId;
  return placeId ? <Stocktake key={placeId} placeId={placeId} /> : <QuickCheck />;
}

function QuickCheck(): ReactElement {
  const { t } = useTranslation();
  return <CheckGrid title={t('stock.check.title')} doubts={useQuickCheck()} />;
}

function Stocktake({ placeId }: { placeId: string }): ReactElement {
  const { t } = useTranslation();
  const place = useCategoryOptions('place').find(({ value }) => value === placeId);
  return <CheckGrid title={t('stock.check.stocktake')} note={place?.label} doubts={useStocktake(placeId)} />;
}
