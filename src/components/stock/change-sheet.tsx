import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormSheet } from '@/components/ui/form/form-sheet';
import { CHANGE_REASONS, reasonsFor, type StockChange } from '@/domain/stock/item';
import { pricedFor } from '@/domain/stock/prices';
import { useAmendChange } from '@/hooks/stock/use-stock';
import { useForm } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';

import { PriceField } from './price-field';

interface Props {
  title: string;
  unit: string;
  change: StockChange;
}

/** Corrects a row of the history, on which the usual price and the month's waste rest. */
export function ChangeSheet({ title, unit, change }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const amend = useAmendChange();
  const quantity = Math.abs(change.amount);
  const form = useForm({
    schema: (rules) =>
      z.object({
        reason: z.enum(CHANGE_REASONS),
        price: rules.optionalAmount,
        priceQuantity: rules.optionalPositiveQuantity,
      }),
    initial: {
      reason: change.reason,
      price: format.typedMoney(change.price),
      priceQuantity: format.quantity(change.priceQuantity),
    },
    save: ({ reason, ...priced }) =>
      amend.attempt({ id: change.id, reason, ...pricedFor({ ...priced, unit, quantity }) }),
  });
  return (
    <FormSheet title={title} form={form}>
      <FormGroup>
        <ChoiceField
          form={form}
          name="reason"
          label={t('stock.fields.reason')}
          options={reasonsFor(change).map((value) => ({ value, label: t(`stock.reasons.${value}`) }))}
        />
        <PriceField form={form} unit={unit} quantity={format.quantity(quantity)} />
      </FormGroup>
    </FormSheet>
  );
}
