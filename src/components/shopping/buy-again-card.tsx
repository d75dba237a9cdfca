import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui/button';
import { Card, CardFooter, CardHeader, Divided } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Inline } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { useAddMissingLines } from '@/hooks/shopping/use-shopping';
import { useDismissOffer, useOffers } from '@/hooks/shopping/use-shopping-hints';
import { useFormat } from '@/hooks/use-settings';

const FIRST_SHOWN = 6;
const MORE_SHOWN = 40;

/** What is due by the household's own rhythm. A tap lists it at the usual amount. */
export function BuyAgainCard(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const offers = useOffers();
  const add = useAddMissingLines();
  const dismiss = useDismissOffer();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (!offers?.length) return null;
  return (
    <Card>
      <CardHeader title={t('shopping.again.title')} />
      <Divided>
        {offers.slice(0, shown).map((offer) => (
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
      {offers.length > 1 && (
        <CardFooter>
          <Inline>
            {offers.length > shown && (
              <Button
                grow
                variant="plain"
                icon="chevron-down"
                label={t('actions.more')}
                onPress={() => setShown(shown + MORE_SHOWN)}
              />
            )}
            <Button
              grow
              variant="secondary"
              label={t('shopping.again.addAll', { offers: offers.length })}
              onPress={() => add.run(offers)}
            />
          </Inline>
        </CardFooter>
      )}
    </Card>
  );
}
