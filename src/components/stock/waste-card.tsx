import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card, CardFooter, CardHeader, Divided } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Caption } from '@/components/ui/text';
import { itemKey } from '@/domain/stock/item';
import { useWaste } from '@/hooks/stock/use-stock';
import { useNavigator } from '@/hooks/use-navigator';
import { useFormat } from '@/hooks/use-settings';
import type { Month } from '@/utils/days';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;

/** What was thrown out in a month and what it had cost, the worst first. Absent when nothing was. */
export function WasteCard({ month }: { month: Month }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const waste = useWaste(month);
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (!waste || waste.items.length === 0) return null;

  const anyPriced = waste.unpriced < waste.items.length;
  return (
    <Card>
      <CardHeader title={t('stock.waste.title')} note={anyPriced ? format.money(waste.total) : undefined} />
      <Divided inset="text">
        {waste.items.slice(0, shown).map(({ id, name, unit, quantity, cost }) => (
          <Row
            key={itemKey({ name, unit })}
            title={name}
            caption={format.quantity(quantity, unit)}
            figure={cost === null ? t('stock.waste.noPrice') : format.money(cost)}
            figureTone={cost === null ? 'secondary' : 'text'}
            onPress={id === null ? undefined : () => navigator.navigate('Item', { id })}
          />
        ))}
        {waste.items.length > shown && (
          <Button
            variant="plain"
            icon="chevron-down"
            label={t('actions.more')}
            onPress={() => setShown(shown + MORE_SHOWN)}
          />
        )}
      </Divided>
      <CardFooter>
        <Caption>
          {waste.unpriced > 0 ? t('stock.waste.unpriced', { count: waste.unpriced }) : t('stock.waste.basis')}
        </Caption>
      </CardFooter>
    </Card>
  );
}
