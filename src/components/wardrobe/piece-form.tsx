import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { TagsField } from '@/components/tags/tags-field';
import { AmountField, ChoiceField, TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormScreen } from '@/components/ui/form/form-screen';
import { type Piece, PIECE_TYPES } from '@/domain/wardrobe/piece';
import { useForm, useRecordId } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-settings';
import { useSavePiece } from '@/hooks/wardrobe/use-wardrobe';
import { setView, useSegmentsStore } from '@/store/segments.store';

import { ColourSwatches } from './colour-swatches';
import { PhotoPicker } from './photo-picker';

/** Edits the piece, or with none adds one of the type that the grid shows. */
export function PieceForm({ piece }: { piece: Piece | null }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const id = useRecordId(piece?.id);
  const savePiece = useSavePiece();
  const shownType = useSegmentsStore(({ wardrobe }) => PIECE_TYPES.find((type) => type === wardrobe));
  const form = useForm({
    schema: (rules) =>
      z.object({
        name: rules.name,
        type: z.enum(PIECE_TYPES),
        brand: rules.optionalName,
        colour: rules.optionalName,
        price: rules.optionalAmount,
        photo: z.string().nullable(),
        tags: rules.tags,
      }),
    initial: {
      name: piece?.name ?? '',
      type: piece?.type ?? shownType ?? 'tops',
      brand: piece?.brand ?? '',
      colour: piece?.colour ?? '',
      price: format.typedMoney(piece?.price ?? null),
      photo: piece?.photo ?? null,
      tags: piece?.tags ?? [],
    },
    save: async (values) => {
      await savePiece.attempt({ id, ...values });
      // A piece that the filter hid would look as if it had not been saved.
      if (shownType) setView('wardrobe', values.type);
    },
  });
  const [name, type, colour, photo] = useWatch({
    control: form.control,
    name: ['name', 'type', 'colour', 'photo'],
  });

  return (
    <FormScreen title={t(piece ? 'wardrobe.editPiece' : 'wardrobe.newPiece')} form={form}>
      <PhotoPicker piece={{ name, type, colour, photo }} onChange={(picked) => form.set('photo', picked)} />
      <FormGroup>
        <TextField
          form={form}
          name="name"
          label={t('fields.name')}
          placeholder={t('wardrobe.pieceExample')}
        />
        <ChoiceField
          form={form}
          name="type"
          label={t('wardrobe.type')}
          options={PIECE_TYPES.map((value) => ({ value, label: t(`wardrobe.types.${value}`) }))}
        />
        <TextField form={form} name="brand" label={t('wardrobe.brand')} placeholder={t('fields.optional')} />
        <View>
          <TextField
            form={form}
            name="colour"
            label={t('wardrobe.colour')}
            placeholder={t('fields.optional')}
          />
          <ColourSwatches typed={colour} onPick={(picked) => form.set('colour', picked)} />
        </View>
        <AmountField optional form={form} name="price" label={t('fields.price')} />
        <TagsField form={form} name="tags" />
      </FormGroup>
    </FormScreen>
  );
}
