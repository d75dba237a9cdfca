import { type ReactElement, useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CategoryField } from '@/components/categories/category-field';
import { Card, Divided } from '@/components/ui/card';
import { DayField, SwitchField, TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormScreen } from '@/components/ui/form/form-screen';
import { GROCERIES, UNCATEGORIZED } from '@/constants/categories';
import type { Category } from '@/domain/category';
import { defaultPriceQuantity } from '@/domain/price';
import { tripDayOf, type TripLine } from '@/domain/shopping/trip';
import { tripSchema } from '@/domain/shopping/trip-form';
import { useFinishTrip } from '@/hooks/shopping/use-trip';
import { useForm } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';

import { TripRow } from './trip-row';
import { TripTotal } from './trip-total';

/** As many lines as a tall phone shows. */
const FIRST_SCREENFUL = 6;

interface Props {
  lines: TripLine[];
  expenseCategories: Category[];
}

export function TripForm({ lines, expenseCategories }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const finish = useFinishTrip();
  const form = useForm({
    schema: tripSchema,
    initial: {
      lines: lines.map(({ id, unit, quantity, price, priceQuantity }) => ({
        id,
        included: true,
        quantity,
        price: format.typedMoney(price),
        priceQuantity: priceQuantity ?? defaultPriceQuantity(unit, quantity),
        expiryDate: null,
      })),
      date: tripDayOf(lines),
      recordsExpense: true,
      receipt: '',
      categoryId: expenseCategories.some(({ id }) => id === GROCERIES) ? GROCERIES : UNCATEGORIZED,
      note: '',
    },
    save: finish.attempt,
  });
  const recordsExpense = useWatch({ control: form.control, name: 'recordsExpense' });
  // What lies below the screen follows a moment later, so a long trip opens as fast as a short one.
  const drawn = useDeferredValue(lines.length, FIRST_SCREENFUL);

  return (
    <FormScreen title={t('trip.title')} form={form}>
      <TripTotal form={form} />
      <Card>
        <Divided inset="control">
          {lines.slice(0, drawn).map((line, index) => (
            <TripRow key={line.id} form={form} index={index} line={line} />
          ))}
        </Divided>
      </Card>
      {drawn >= lines.length && (
        <FormGroup>
          <DayField form={form} name="date" label={t('fields.date')} />
          <SwitchField form={form} name="recordsExpense" label={t('trip.recordExpense')} />
          {recordsExpense && <CategoryField form={form} name="categoryId" scope="expense" />}
          {recordsExpense && (
            <TextField form={form} name="note" label={t('fields.note')} placeholder={t('trip.noteExample')} />
          )}
        </FormGroup>
      )}
    </FormScreen>
  );
}
