import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Card, CardHeader, Divided } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { useAddMissingLines } from '@/hooks/shopping/use-shopping';
import { useDismissOffer, useOffers } from '@/hooks/shopping/use-shopping-hints';
import { useFormat } from '@/hooks/use-settings';

/** What is due by the household's own rhythm. A tap lists it at the usual amount. */
export function BuyAgainCard(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const offers = useOffers();
  const add = useAddMissingLines();
  const dismiss = useDismissOffer();
  if (!offers?.length) return null;
  return (
    <Card>
      <CardHeader title={t('shopping.again.title')} />
      <Divided>
        {offers.map((offer) => (
          <Row
            key={offer.itemId}
            icon={<IconDisc name="add" />}
            title={offer.name}
            caption={t('shopping.again.every', { count: offer.everyDays })}
            figure={format.quantity(offer.quantity, offer.unit)}
            onPress={() => add.run([offer])}
            trailing={
              <IconButton
                icon="close"
                tone="secondary"
                label={t('shopping.again.dismiss', { name: offer.name })}
                onPress={() => dismiss.run(offer)}
              />
            }
          />
        ))}
      </Divided>
    </Card>
  );
}
