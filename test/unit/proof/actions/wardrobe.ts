import { deleteOutfit, listOutfits, saveOutfit } from '@/db/wardrobe/outfits';
import { deletePiece, listPieces, savePiece } from '@/db/wardrobe/pieces';

import { plainRecord } from './records';
import { remove } from '../reference/basics';
import { ALL, byId } from '../user';

const allPieces = (reader) => listPieces(reader, ALL, 'all', '');

function takeOutOfOutfits(ref, { id }) {
  const restore = remove(ref, 'pieces', id);
  const wornIn = Object.values(ref.outfits).filter(({ pieces }) => pieces.some((piece) => piece.id === id));
  for (const outfit of wornIn) outfit.pieces = outfit.pieces.filter((piece) => piece.id !== id);
  return () => {
    restore();
    for (const outfit of wornIn) ref.outfits[outfit.id].pieces.push({ id });
  };
}

export const WARDROBE = [
  ...plainRecord('pieces', allPieces, {
    save: savePiece,
    deletion: { write: deletePiece, args: byId, effect: takeOutOfOutfits },
    async form(user) {
      const photo = user.maybe(`${user.newId()}.jpg`);
      if (photo) await user.home.services.photos.write(photo, Uint8Array.of(user.int(0, 255)));
      return { name: user.text(), type: 'tops', brand: null, colour: null, photo, tags: [] };
    },
  }),
  ...plainRecord('outfits', (reader) => listOutfits(reader, ALL), {
    save: saveOutfit,
    deletion: { write: deleteOutfit, args: byId },
    form: async (user) => ({ name: user.text(), pieces: user.someOf(await user.home.read(allPieces)) }),
  }),
];
