import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/chip';
import { FormGroup } from '@/components/ui/form/form-group';
import { type FieldProps, useField } from '@/components/ui/form/use-field';
import type { Quantity } from '@/domain/quantity';
import { likelyParts } from '@/domain/stock/keeping';
import { useFormat } from '@/hooks/use-settings';

import { QuantityField } from './quantity-field';

interface Props<Typed extends FieldValues> extends Omit<FieldProps<Typed, string>, 'label'> {
  whole: Quantity;
  unit: string;
}

/** How much of a portion, typed or with one tap. */
export function PartField<Typed extends FieldValues>({ whole, unit, ...field }: Props<Typed>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t('fields.quantity');
  const [{ value, onChange }] = useField<Typed, string>({ ...field, label });
  return (
    <>
      <FormGroup>
        <QuantityField {...field} label={label} unit={unit} />
      </FormGroup>
      <ChoiceChips
        label={t('stock.likelyAmounts')}
        options={likelyParts(whole, unit).map((part) => ({
          value: format.quantity(part),
          label: format.quantity(part, unit),
        }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
