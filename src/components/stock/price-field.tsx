import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Divided } from '@/components/ui/card';
import { AmountField } from '@/components/ui/form/fields';
import { isSmallUnit, ONE } from '@/domain/quantity';
import type { Form } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';

import { QuantityField } from './quantity-field';

type TypedPrice = { price: string; priceQuantity: string };

interface Props<Typed extends TypedPrice> {
  form: Form<Typed>;
  /** As typed. They decide what a price is for when the user does not say. */
  unit: string;
  quantity: string;
}

/** A price, and once there is one, the quantity that it is for. */
export function PriceField<Typed extends TypedPrice>(props: Props<Typed>): ReactElement {
  const { unit, quantity } = props;
  // A form is not covariant in its values, though only these two fields are touched.
  const form = props.form as unknown as Form<TypedPrice>;
  const { t } = useTranslation();
  const format = useFormat();
  const typed = useWatch({ control: form.control, name: ['price', 'priceQuantity'] });
  return (
    <Divided inset="text">
      <AmountField form={form} name="price" label={t('fields.price')} />
      {typed.some(Boolean) && (
        <QuantityField
          form={form}
          name="priceQuantity"
          label={t('stock.fields.priceQuantity')}
          unit={unit}
          placeholder={
            isSmallUnit(unit) && /[1-9]/.test(quantity.normalize('NFKC')) ? quantity : format.quantity(ONE)
          }
        />
      )}
    </Divided>
  );
}
