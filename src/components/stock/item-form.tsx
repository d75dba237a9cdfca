import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CategoryField } from '@/components/categories/category-field';
import { PhotosField } from '@/components/photos/photos-field';
import { GoodPicture } from '@/components/pictures/good-picture';
import { PictureField } from '@/components/pictures/picture-field';
import { TagsField } from '@/components/tags/tags-field';
import { DayField, SwitchField, TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormRow } from '@/components/ui/form/form-row';
import { FormScreen } from '@/components/ui/form/form-screen';
import { MoreFields } from '@/components/ui/form/more-fields';
import { Text } from '@/components/ui/text';
import { WarrantyField } from '@/components/warranty/warranty-field';
import type { ListedItem } from '@/domain/stock/item';
import { hasPapers } from '@/domain/warranty';
import { useFiledByName, useQuantitiesInUnit } from '@/hooks/stock/use-following-fields';
import { useItemForm } from '@/hooks/stock/use-item-form';
import { useFormat } from '@/hooks/use-settings';

import { PriceField } from './price-field';
import { QuantityField } from './quantity-field';
import { UnitField } from './unit-field';

export function ItemForm({ item, isNew = false }: { item: ListedItem; isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useItemForm(item, isNew);
  const [name, unit, quantity, categoryId] = useWatch({
    control: form.control,
    name: ['name', 'unit', 'quantity', 'categoryId'],
  });
  useFiledByName(form, isNew);
  useQuantitiesInUnit(form, item);
  const hasRareFields =
    !!item.picture ||
    !!item.shop ||
    !!item.purchaseDate ||
    item.usageCount > 0 ||
    item.favourite ||
    item.tags.length > 0 ||
    hasPapers(item);
  return (
    <FormScreen title={t(isNew ? 'stock.newItem' : 'stock.editItem')} form={form}>
      <FormGroup>
        <TextField
          form={form}
          name="name"
          label={t('fields.name')}
          placeholder={t('stock.nameExample')}
          autoFocus={isNew}
        />
        <QuantityField form={form} name="quantity" label={t('fields.quantity')} unit={unit} />
        <UnitField form={form} name="unit" />
      </FormGroup>
      <FormGroup>
        {item.packs.length > 1 ? (
          <FormRow label={t('stock.fields.expiryDate')} hint={t('stock.packs.editElsewhere')}>
            <Text tone="secondary">
              {item.packs.map(({ expiryDate }) => format.day(expiryDate)).join(' · ')}
            </Text>
          </FormRow>
        ) : (
          <DayField
            optional
            form={form}
            name="expiryDate"
            label={t('stock.fields.expiryDate')}
            shortcuts="ahead"
          />
        )}
        <QuantityField
          form={form}
          name="minStock"
          label={t('stock.fields.minStock')}
          hint={t('stock.minimumHint')}
          placeholder={t('fields.none')}
          unit={unit}
        />
        <PriceField form={form} unit={unit} quantity={quantity} />
      </FormGroup>
      <FormGroup>
        <CategoryField form={form} name="categoryId" scope="item" />
        <CategoryField form={form} name="placeId" scope="place" />
      </FormGroup>
      <MoreFields
        form={form}
        names={['shop', 'purchaseDate', 'warrantyUntil', 'note', 'usageCount', 'favourite', 'tags']}
        open={hasRareFields}
      >
        <PictureField
          form={form}
          name="picture"
          automatic={<GoodPicture name={name} categoryId={categoryId} />}
        />
        <TextField form={form} name="shop" label={t('trip.shop')} placeholder={t('fields.optional')} />
        <DayField optional form={form} name="purchaseDate" label={t('stock.fields.purchaseDate')} />
        <WarrantyField form={form} itemId={item.id} />
        <TextField form={form} name="note" label={t('fields.note')} placeholder={t('warranty.noteExample')} />
        <PhotosField form={form} name="photos" label={t('photos.label')} />
        <TextField form={form} name="usageCount" label={t('stock.use.times')} inputMode="numeric" />
        <SwitchField form={form} name="favourite" label={t('stock.fields.favourite')} />
        <TagsField form={form} name="tags" />
      </MoreFields>
    </FormScreen>
  );
}
