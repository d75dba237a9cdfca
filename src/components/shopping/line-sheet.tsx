import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryField } from '@/components/categories/category-field';
import { PriceField } from '@/components/stock/price-field';
import { QuantityField } from '@/components/stock/quantity-field';
import { UnitField } from '@/components/stock/unit-field';
import { TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormSheet } from '@/components/ui/form/form-sheet';
import { MoreFields } from '@/components/ui/form/more-fields';
import { Stack } from '@/components/ui/layout';
import type { Line } from '@/domain/shopping/line';
import { itemKey } from '@/domain/stock/item';
import { useLineForm } from '@/hooks/shopping/use-line-form';
import { useRemoveLine, useSuggestions } from '@/hooks/shopping/use-shopping';
import { useSheet } from '@/hooks/use-sheet';

import { LineReading } from './line-reading';
import { SuggestionStrip } from './suggestion-strip';

interface Props {
  /** The line to edit. Without one, the sheet adds lines and stays open for the next. */
  line?: Line;
  heading?: ReactNode;
}

export function LineSheet({ line, heading }: Props): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  const remove = useRemoveLine();
  const { form, typed, outcome, fillFrom, startNext } = useLineForm(line);
  const suggestions = useSuggestions(typed.name);
  const unit = typed.unit || (outcome?.unit ?? '');

  const onSaved = line ? close : startNext;
  const onEnter = async (): Promise<void> => {
    if (await form.submit()) onSaved();
  };
  const optional = { form, placeholder: t('fields.optional'), onSubmitEditing: onEnter };
  const price = <PriceField form={form} unit={unit} quantity={typed.quantity} />;

  return (
    <FormSheet
      title={t(line ? 'shopping.editLine' : 'shopping.newLine')}
      heading={heading}
      form={form}
      onSaved={onSaved}
      onDelete={line && (() => remove.attempt(line.id))}
    >
      {(!line || itemKey(typed) !== itemKey(line)) && (
        <Stack gap="xs">
          <SuggestionStrip
            suggestions={suggestions}
            onPick={fillFrom}
            placeholder={t('shopping.noSuggestions')}
          />
          <LineReading lines={outcome ? [outcome] : []} />
        </Stack>
      )}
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
        <CategoryField
          form={form}
          name="categoryId"
          scope="item"
          automatic={(outcome?.usual ?? line)?.categoryId}
        />
        {line && price}
      </FormGroup>
      <MoreFields
        form={form}
        names={['price', 'priceQuantity', 'note', 'shop']}
        open={!!(line?.note ?? line?.shop)}
      >
        {!line && price}
        <TextField {...optional} name="note" label={t('fields.note')} />
        <TextField {...optional} name="shop" label={t('shopping.shops.field')} />
      </MoreFields>
    </FormSheet>
  );
}
