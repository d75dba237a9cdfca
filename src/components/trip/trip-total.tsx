import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { HeroFigure } from '@/components/ui/figure';
import { Stack } from '@/components/ui/layout';
import { Caption } from '@/components/ui/text';
import type { TripLine } from '@/domain/shopping/trip';
import { tallyOf, type TypedTrip } from '@/domain/shopping/trip-form';
import { type Form, useFieldRules } from '@/hooks/use-form';
import { useFormat, useSettings } from '@/hooks/use-settings';

/** The total as it is typed, and what it rests on or leaves out. */
export function TripTotal({ form, lines }: { form: Form<TypedTrip>; lines: TripLine[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { lineTotals } = useSettings();
  const rules = useFieldRules();
  const [edits, typedReceipt, recordsExpense] = useWatch({
    control: form.control,
    name: ['edits', 'receipt', 'recordsExpense'],
  });
  const { included, unpriced, sum } = tallyOf(lines, edits, { rules, lineTotals });
  const receipt = rules.optionalAmount.safeParse(typedReceipt).data ?? null;
  const leavesOut = recordsExpense && receipt === null && unpriced > 0;

  const basis = (): string => {
    if (!recordsExpense) return t('trip.noExpense');
    if (receipt !== null && sum > 0) return t('trip.fromReceipt', { sum: format.money(sum) });
    if (!leavesOut) return t('trip.lines', { count: included });
    return sum === 0 ? t('trip.noPrices') : t('trip.unpriced', { count: unpriced });
  };

  return (
    <Stack padded gap="xs">
      <HeroFigure label={t('trip.total')}>{format.money(receipt ?? sum)}</HeroFigure>
      <Caption tone={leavesOut ? 'warning' : 'secondary'}>{basis()}</Caption>
    </Stack>
  );
}
