import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardFooter, CardHeader, Divided } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { StatColumns } from '@/components/ui/stat-columns';
import type { Money } from '@/domain/money';
import { type Repair, spentOn } from '@/domain/records/repair';
import { useNavigator } from '@/hooks/use-navigator';
import { useFormat } from '@/hooks/use-settings';

/** An item's repairs, and what they have cost beside its price. */
export function ItemRepairsCard({
  repairs,
  price,
}: {
  repairs: Repair[];
  price: Money | null;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  return (
    <Card>
      <Divided inset="text">
        <CardHeader title={t('segments.repairs')} />
        {repairs.map(({ id, title, status, openedOn, closedOn, vendor, cost }) => (
          <Row
            key={id}
            title={title}
            caption={[t(`repairs.statuses.${status}`), format.day(closedOn ?? openedOn), vendor]}
            figure={cost === null ? undefined : format.money(cost)}
            figureTone={status === 'done' ? undefined : 'secondary'}
            onPress={() => navigator.navigate('RepairEditor', { id })}
          />
        ))}
      </Divided>
      <CardFooter>
        <StatColumns
          stats={[
            { label: t('warranty.repairsCost'), figure: format.money(spentOn(repairs)) },
            ...(price === null ? [] : [{ label: t('fields.price'), figure: format.money(price) }]),
          ]}
        />
      </CardFooter>
    </Card>
  );
}
