import { type ReactElement, type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CategoryField } from '@/components/categories/category-field';
import { PriceField } from '@/components/stock/price-field';
import { QuantityField } from '@/components/stock/quantity-field';
import { UnitField } from '@/components/stock/unit-field';
import { TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormSheet } from '@/components/ui/form/form-sheet';
import { withAmountFromName } from '@/domain/paste/read-list';
import { ONE } from '@/domain/quantity';
import type { Line } from '@/domain/shopping/line';
import { quantityMeant, type Suggestion } from '@/domain/shopping/suggestion';
import { pricedFor } from '@/domain/stock/prices';
import { useAddLines, useEditLine, useRemoveLine, useSuggestions } from '@/hooks/shopping/use-shopping';
import { useServices } from '@/hooks/use-app';
import { useForm } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';

import { SuggestionStrip } from './suggestion-strip';

interface Props {
  /** The line to edit. Without one, the sheet adds lines and stays open for the next. */
  line?: Line;
  heading?: ReactNode;
}

export function LineSheet({ line, heading }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { close } = useSheet();
  const { newId } = useServices();
  const [lineId, setLineId] = useState(newId);
  const [add, edit, remove] = [useAddLines(), useEditLine(), useRemoveLine()];

  const form = useForm({
    schema: (rules) =>
      z.object({
        name: rules.name,
        quantity: rules.positiveQuantity,
        unit: rules.unit,
        categoryId: z.string().nullable(),
        price: rules.optionalAmount,
        priceQuantity: rules.optionalPositiveQuantity,
      }),
    initial: {
      name: line?.name ?? '',
      quantity: format.quantity(line?.quantity ?? ONE),
      unit: line?.unit ?? '',
      categoryId: line?.categoryId ?? null,
      price: format.typedMoney(line?.price ?? null),
      priceQuantity: format.quantity(line?.priceQuantity ?? null),
    },
    save: (typed) => {
      const read = line ? typed : { ...typed, ...withAmountFromName(typed, format) };
      const values = { ...read, ...pricedFor(read) };
      return line ? edit.attempt(line.id, values) : add.attempt([{ ...values, lineId }]);
    },
  });
  const [name, quantity, unit] = useWatch({ control: form.control, name: ['name', 'quantity', 'unit'] });
  const suggestions = useSuggestions(name);

  const fillFrom = (suggestion: Suggestion): void => {
    form.set('name', suggestion.name);
    form.set('unit', suggestion.unit);
    form.set('categoryId', suggestion.categoryId);
    form.set('price', format.typedMoney(suggestion.price));
    form.set('priceQuantity', format.quantity(suggestion.priceQuantity));
    if (quantity === format.quantity(ONE))
      form.set('quantity', format.quantity(quantityMeant(ONE, suggestion)));
  };

  const onSaved = (): void => {
    if (line) return close();
    setLineId(newId());
    form.reset();
    form.focus('name');
  };
  const onEnter = async (): Promise<void> => {
    if (await form.submit()) onSaved();
  };

  return (
    <FormSheet
      title={t(line ? 'shopping.editLine' : 'shopping.newLine')}
      heading={heading}
      form={form}
      onSaved={onSaved}
      onDelete={line && (() => remove.attempt(line.id))}
    >
      <SuggestionStrip
        suggestions={suggestions}
        onPick={fillFrom}
        placeholder={t('shopping.noSuggestions')}
      />
      <FormGroup>
        <TextField
          keepsFocus
          form={form}
          name="name"
          label={t('fields.name')}
          placeholder={t('shopping.nameExample')}
          autoFocus={!line}
          onSubmitEditing={onEnter}
        />
        <QuantityField
          form={form}
          name="quantity"
          label={t('fields.quantity')}
          unit={unit}
          onSubmitEditing={onEnter}
        />
        <UnitField form={form} name="unit" />
        <CategoryField form={form} name="categoryId" scope="item" />
        <PriceField form={form} unit={unit} quantity={quantity} />
      </FormGroup>
    </FormSheet>
  );
}
