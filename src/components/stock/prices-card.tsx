import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card, CardFooter, CardHeader } from '@/components/ui/card';
import { Inline } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Caption, Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import type { Item } from '@/domain/stock/item';
import { isWellAbove, type PriceHistory, rateOf, usualPrice } from '@/domain/stock/prices';
import { usePriceWords } from '@/hooks/stock/use-price-words';
import { useFormat } from '@/hooks/use-settings';

/** An item's price, and what was paid the last few times. Absent when neither is known. */
export function PricesCard({
  item,
  prices: { latest },
}: {
  item: Item;
  prices: PriceHistory;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const priceWords = usePriceWords();
  if (item.price === null && latest.length === 0) return null;

  const usual = usualPrice(latest);
  const highest = Math.max(...latest.map(rateOf));
  return (
    <Card>
      <CardHeader title={t('fields.price')} note={priceWords(item, item.unit) ?? undefined} />
      {latest.map((paid) => (
        <View key={paid.id} style={styles.paid}>
          <Inline spread>
            <Caption>{[format.day(paid.day), paid.shop].filter(Boolean).join(' · ')}</Caption>
            <Inline>
              {isWellAbove(paid, usual) && (
                <Badge tone="warning" icon="arrow-up" label={t('stock.price.high')} />
              )}
              <Text tabular variant="chip">
                {priceWords(paid, item.unit)}
              </Text>
            </Inline>
          </Inline>
          {latest.length > 1 && <ProgressBar thin share={rateOf(paid) / highest} />}
        </View>
      ))}
      {usual && (
        <CardFooter>
          <Caption>
            {t('stock.price.usual', { price: priceWords(usual, item.unit), purchases: latest.length })}
          </Caption>
        </CardFooter>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  paid: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
