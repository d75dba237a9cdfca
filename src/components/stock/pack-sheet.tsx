import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFilingOptions } from '@/components/categories/category-options';
import { Button } from '@/components/ui/button';
import { DayField, SelectField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormSheet } from '@/components/ui/form/form-sheet';
import { stepFor } from '@/domain/quantity';
import type { Portion } from '@/domain/stock/holding';
import type { StockItem } from '@/domain/stock/item';
import { useAddPack, useEditPortion } from '@/hooks/stock/use-packs';
import { useThrowOutPack } from '@/hooks/stock/use-stock-quantities';
import { useForm, useRecordId } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';

import { QuantityField } from './quantity-field';

/** Adds a pack, corrects one, or gives a date to some of the undated rest. */
export function PackSheet({ item, portion }: { item: StockItem; portion?: Portion }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { close } = useSheet();
  const add = useAddPack();
  const edit = useEditPortion();
  const throwOut = useThrowOutPack();
  const changeId = useRecordId(undefined);
  const expiryDate = portion?.expiryDate ?? null;
  const purpose = portion ? (expiryDate ? 'edit' : 'date') : 'add';
  const form = useForm({
    schema: (rules) =>
      z.object({
        quantity: purpose === 'edit' ? rules.quantity : rules.positiveQuantity,
        expiryDate: purpose === 'date' ? rules.day : rules.optionalDay,
        placeId: z.string().nullable(),
      }),
    initial: {
      quantity: format.quantity(portion?.quantity ?? item.priceQuantity ?? stepFor(item.unit)),
      expiryDate,
      placeId: portion?.placeId ?? item.placeId,
    },
    save: (typed) =>
      portion ? edit.attempt(item.id, portion, typed) : add.attempt(item.id, typed, changeId),
  });
  const dated = useWatch({ control: form.control, name: 'expiryDate' }) !== null;
  // A pack with no place of its own is in its item's.
  const places = useFilingOptions('place').filter(({ value }) => value !== null || item.placeId === null);
  return (
    <FormSheet title={t(`stock.packs.${purpose}`)} form={form}>
      <FormGroup>
        <QuantityField
          form={form}
          name="quantity"
          label={t('fields.quantity')}
          hint={t(`stock.packs.hints.${purpose}`)}
          unit={item.unit}
        />
        <DayField
          optional
          form={form}
          name="expiryDate"
          label={t('stock.fields.expiryDate')}
          hint={portion?.estimated ? t('stock.packs.estimateHint') : undefined}
          shortcuts="ahead"
        />
        {dated && <SelectField form={form} name="placeId" label={t('fields.place')} options={places} />}
      </FormGroup>
      {portion && expiryDate !== null && (
        <Button
          variant="secondary"
          icon="trash-bin-outline"
          label={t('stock.packs.throwOut')}
          onPress={() => {
            close();
            throwOut.run(item.id, { ...portion, expiryDate });
          }}
        />
      )}
    </FormSheet>
  );
}
