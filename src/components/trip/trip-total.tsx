import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/ui/card';
import { HeroFigure } from '@/components/ui/figure';
import { AmountField } from '@/components/ui/form/fields';
import { Stack } from '@/components/ui/layout';
import { Caption } from '@/components/ui/text';
import { tallyOf, type TypedTrip } from '@/domain/shopping/trip-form';
import { type Form, useFieldRules } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';

/** The total as it is typed, what it leaves out, and the receipt that can replace it. */
export function TripTotal({ form }: { form: Form<TypedTrip> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const rules = useFieldRules();
  const [lines, typedReceipt, recordsExpense] = useWatch({
    control: form.control,
    name: ['lines', 'receipt', 'recordsExpense'],
  });
  const { included, unpriced, sum, receipt } = tallyOf({ lines, receipt: typedReceipt }, rules);
  const leavesOut = recordsExpense && receipt === null && unpriced > 0;

  const basis = (): string => {
    if (!recordsExpense) return t('trip.noExpense');
    if (receipt !== null && sum > 0) return t('trip.fromReceipt', { sum: format.money(sum) });
    if (!leavesOut) return t('trip.lines', { count: included });
    return sum === 0 ? t('trip.noPrices') : t('trip.unpriced', { count: unpriced });
  };

  return (
    <Card>
      <Stack padded gap="xs">
        <HeroFigure label={t('trip.total')}>{format.money(receipt ?? sum)}</HeroFigure>
        <Caption tone={leavesOut ? 'warning' : 'secondary'}>{basis()}</Caption>
      </Stack>
      <Divider inset="text" />
      <AmountField optional form={form} name="receipt" label={t('trip.receipt')} />
    </Card>
  );
}
