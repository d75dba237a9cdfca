import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GoodPicture } from '@/components/pictures/good-picture';
import { Button } from '@/components/ui/button';
import { CardHeader } from '@/components/ui/card';
import { FormGroup } from '@/components/ui/form/form-group';
import { Row } from '@/components/ui/row';
import { costOf } from '@/domain/price';
import { usePurchases } from '@/hooks/shopping/use-trip';
import { useFormat } from '@/hooks/use-settings';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

/** What a trip bought, for the detail of its expense. Absent for any other expense. */
export function TripPurchases({ expenseId }: { expenseId: string }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const purchases = usePurchases(expenseId);
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (!purchases?.length) return null;
  return (
    <FormGroup>
      <CardHeader title={t('trip.bought')} note={t('trip.lines', { count: purchases.length })} />
      {purchases.slice(0, shown).map((bought) => (
        <Row
          key={bought.id}
          icon={
            <GoodPicture
              name={bought.name}
              picture={bought.picture}
              categoryId={bought.categoryId}
              size={30}
            />
          }
          title={bought.name}
          caption={format.quantity(bought.quantity, bought.unit)}
          figure={bought.price === null ? undefined : format.money(costOf([bought]))}
        />
      ))}
      {purchases.length > shown && (
        <Button
          variant="plain"
          icon="chevron-down"
          label={t('actions.more')}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </FormGroup>
  );
}
