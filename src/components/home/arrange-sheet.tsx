import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui/button';
import { Checkbox } from '@/components/ui/checkbox';
import { FormGroup } from '@/components/ui/form/form-group';
import { Sheet } from '@/components/ui/overlay/sheet';
import { Row } from '@/components/ui/row';
import { Caption } from '@/components/ui/text';
import { orderedCards } from '@/domain/home';
import { useMoveCard, useShowCard } from '@/hooks/use-home';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';

/** Which cards Home shows, and in what order. Each change applies at once. */
export function ArrangeSheet(): ReactElement {
  const { t } = useTranslation();
  const { cardOrder, hiddenCards } = useSettings();
  const move = useMoveCard();
  const show = useShowCard();
  const update = useUpdateSettings();
  const cards = orderedCards(cardOrder);
  return (
    <Sheet
      title={t('home.arrange')}
      footer={
        <Button
          variant="secondary"
          label={t('home.reset')}
          disabled={cardOrder.length + hiddenCards.length === 0}
          onPress={() => update.run({ cardOrder: [], hiddenCards: [] })}
        />
      }
    >
      <Caption>{t('home.arrangeAbout')}</Caption>
      <FormGroup>
        {cards.map((card, place) => {
          const name = t(`home.cards.${card}`);
          return (
            <Row
              key={card}
              title={name}
              leading={
                <Checkbox
                  label={name}
                  checked={!hiddenCards.includes(card)}
                  onChange={(shown) => show.run(card, shown)}
                />
              }
              trailing={
                <>
                  <IconButton
                    icon="arrow-up"
                    label={t('home.moveUp', { name })}
                    disabled={place === 0}
                    onPress={() => move.run(card, place - 1)}
                  />
                  <IconButton
                    icon="arrow-down"
                    label={t('home.moveDown', { name })}
                    disabled={place === cards.length - 1}
                    onPress={() => move.run(card, place + 1)}
                  />
                </>
              }
            />
          );
        })}
      </FormGroup>
    </Sheet>
  );
}
