import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/form/fields';
import { FormGroup } from '@/components/ui/form/form-group';
import { FormScreen } from '@/components/ui/form/form-screen';
import { SearchBox } from '@/components/ui/input-box';
import { inDressingOrder, type Outfit, type Piece, PIECE_TYPES } from '@/domain/wardrobe/piece';
import { useForm, useRecordId } from '@/hooks/use-form';
import { useNavigator } from '@/hooks/use-navigator';
import { useDeleteOutfit, useSaveOutfit } from '@/hooks/wardrobe/use-wardrobe';

import { ChosenPieces } from './chosen-pieces';
import { PieceShelf } from './piece-shelf';

/** Edits an outfit. One that has no id yet is added. */
export function OutfitBuilder({ outfit }: { outfit: Omit<Outfit, 'id'> & { id?: string } }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const id = useRecordId(outfit.id);
  const saveOutfit = useSaveOutfit();
  const deleteOutfit = useDeleteOutfit(outfit.name);
  const [typed, setTyped] = useState('');
  const form = useForm({
    schema: (rules) => z.object({ name: rules.name, pieces: z.custom<Piece[]>() }),
    initial: { name: outfit.name, pieces: outfit.pieces },
    save: (values) => saveOutfit.attempt({ id, ...values }),
  });
  const chosen = useWatch({ control: form.control, name: 'pieces' });
  const chosenIds = chosen.map((piece) => piece.id);

  const toggle = (piece: Piece): void => {
    const others = chosen.filter((other) => other.id !== piece.id);
    form.set('pieces', chosenIds.includes(piece.id) ? others : inDressingOrder([...others, piece]));
  };

  return (
    <FormScreen
      title={t(outfit.id ? 'wardrobe.editOutfit' : 'wardrobe.newOutfit')}
      form={form}
      onDelete={outfit.id ? () => deleteOutfit.attempt(id) : undefined}
    >
      <FormGroup>
        <TextField
          form={form}
          name="name"
          label={t('fields.name')}
          placeholder={t('wardrobe.outfitExample')}
        />
        <ChosenPieces pieces={chosen} onRemove={toggle} />
      </FormGroup>
      <SearchBox label={t('wardrobe.searchPieces')} value={typed} onChangeText={setTyped} />
      {PIECE_TYPES.map((type) => (
        <PieceShelf key={type} type={type} typed={typed} chosenIds={chosenIds} onToggle={toggle} />
      ))}
      <Button
        variant="plain"
        icon="add"
        label={t('wardrobe.newPiece')}
        onPress={() => navigator.navigate('PieceEditor')}
      />
    </FormScreen>
  );
}
