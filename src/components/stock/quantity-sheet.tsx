import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceChips } from '@/components/ui/chip';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormSheet } from '@/components/ui/form/form-sheet';
import type { Option } from '@/components/ui/option';
import type { Quantity } from '@/domain/quantity';
import { useForm } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';

import { QuantityField } from './quantity-field';

export interface QuantitySheetProps {
  title: string;
  unit: string;
  quantity: Quantity;
  allowsZero?: boolean;
  hint?: string;
  /** Likely amounts, one tap each. Without any, the keyboard comes up at once. */
  offers?: Option<Quantity>[];
  saveLabel?: string;
  onSave(quantity: Quantity): Promise<unknown>;
}

/** Asks for one quantity. */
export function QuantitySheet(props: QuantitySheetProps): ReactElement {
  const { title, unit, allowsZero, hint, offers, saveLabel, onSave } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { close } = useSheet();
  const form = useForm({
    schema: (rules) => z.object({ quantity: allowsZero ? rules.quantity : rules.positiveQuantity }),
    initial: { quantity: format.quantity(props.quantity) },
    save: ({ quantity }) => onSave(quantity),
  });
  const typed = useWatch({ control: form.control, name: 'quantity' });
  return (
    <FormSheet title={title} form={form} saveLabel={saveLabel}>
      <FormGroup>
        <QuantityField
          form={form}
          name="quantity"
          label={t('fields.quantity')}
          hint={hint}
          unit={unit}
          autoFocus={!offers}
          onSubmitEditing={async () => (await form.submit()) && close()}
        />
      </FormGroup>
      {offers && (
        <ChoiceChips
          label={t('stock.likelyAmounts')}
          options={offers.map(({ value, label }) => ({ value: format.quantity(value), label }))}
          value={typed}
          onChange={(offer) => form.set('quantity', offer)}
        />
      )}
    </FormSheet>
  );
}
