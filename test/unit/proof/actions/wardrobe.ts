import { deleteOutfit, listOutfits, saveOutfit } from '@/db/wardrobe/outfits';
import { deletePiece, listPieces, savePiece } from '@/db/wardrobe/pieces';
import { addWear, removeWear, restoreWear } from '@/db/wardrobe/wear';

import { plainRecord } from './records';
import { refuseIf, remove, without } from '../reference/basics';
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

/** Marks or clears a day for those of the pieces that are still there, and gives the way back. */
function setWorn(ref, { pieceIds, day }, worn) {
  const changed = pieceIds.filter((id) => ref.pieces[id] && !!ref.pieces[id].days?.includes(day) !== worn);
  for (const id of changed) {
    const { days = [] } = ref.pieces[id];
    ref.pieces[id].days = worn ? [...days, day] : without(days, day);
  }
  return changed.length > 0 ? () => setWorn(ref, { pieceIds: changed, day }, !worn) : undefined;
}

const someWear = async (user) => ({
  pieceIds: user.someOf(await user.home.read(allPieces)).map(({ id }) => id),
  day: user.day(-9, 1),
});

async function aDayWorn(user) {
  const { id, lastWorn } = user.pick((await user.home.read(allPieces)).filter(({ wears }) => wears > 0));
  return { pieceIds: [...new Set([id, ...(await someWear(user)).pieceIds])], day: lastWorn };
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
  {
    write: addWear,
    undo: removeWear,
    choose: someWear,
    effect(ref, wear) {
      refuseIf(wear.day > ref.today);
      return setWorn(ref, wear, true);
    },
  },
  {
    write: removeWear,
    undo: restoreWear,
    odds: 0.4,
    choose: aDayWorn,
    effect: (ref, wear) => setWorn(ref, wear, false),
  },
  ...plainRecord('outfits', (reader) => listOutfits(reader, ALL), {
    save: saveOutfit,
    deletion: { write: deleteOutfit, args: byId },
    form: async (user) => ({ name: user.text(), pieces: user.someOf(await user.home.read(allPieces)) }),
  }),
];
