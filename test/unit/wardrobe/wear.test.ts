import { restoreRows } from '@/db/removal';
import { deleteOutfit, saveOutfit } from '@/db/wardrobe/outfits';
import { deletePiece, getPiece, listPieces, savePiece } from '@/db/wardrobe/pieces';
import { addWear, listDaysWorn, removeWear } from '@/db/wardrobe/wear';
import { costPerWear } from '@/domain/wardrobe/piece';

import { dump, openHousehold } from '../../support/household';

/** It is 8 January 2027. */
async function wardrobeWorn(daysByPiece) {
  const home = await openHousehold();
  for (const [id, days] of Object.entries(daysByPiece)) {
    await home.write(savePiece, { id, name: id, type: 'tops', price: 9000, tags: [] });
    for (const day of days) await home.write(addWear, { pieceIds: [id], day });
  }
  return home;
}

test('90.00 worn four times is 22.50, and unworn it has no cost per wear', async () => {
  const home = await wardrobeWorn({
    Coat: ['2027-01-08', '2026-12-01', '2027-01-02', '2026-03-01'],
    Hat: [],
  });
  const coat = await home.read(getPiece, 'Coat');
  expect([coat.wears, coat.lastWorn, costPerWear(coat)]).toEqual([4, '2027-01-08', 2250]);
  expect(costPerWear(await home.read(getPiece, 'Hat'))).toBeNull();
});

test('a day counts once, the Undo of an outfit spares a piece worn before, and tomorrow is refused', async () => {
  const home = await wardrobeWorn({ Coat: ['2027-01-07', '2027-01-08'], Hat: [] });
  const before = await dump(home);
  const outfit = { pieceIds: ['Coat', 'Hat'], day: '2027-01-08' };
  const added = await home.write(addWear, outfit);
  expect(await home.write(addWear, outfit)).toBeNull();
  expect((await home.read(getPiece, 'Coat')).wears).toBe(2);
  expect(await home.read(listDaysWorn, outfit.pieceIds, '2027-01')).toEqual(['2027-01-08']);
  await home.write(removeWear, added);
  await expect(home.write(addWear, { ...outfit, day: '2027-01-09' })).rejects.toThrow('wear.future');
  expect(await dump(home)).toEqual(before);
});

test('wear outlasts a changed or deleted outfit, and comes back with a deleted piece', async () => {
  const home = await wardrobeWorn({ Coat: ['2027-01-02'], Hat: ['2027-01-02'] });
  const before = await dump(home);
  await home.write(saveOutfit, { id: 'walk', name: 'Walk', pieces: [{ id: 'Coat' }, { id: 'Hat' }] });
  await home.write(saveOutfit, { id: 'walk', name: 'Walk', pieces: [{ id: 'Hat' }] });
  await home.write(deleteOutfit, 'walk');
  await home.write(restoreRows, await home.write(deletePiece, 'Coat'));
  expect(await dump(home)).toEqual(before);
});

test.each([
  ['mostWorn', false, ['Coat', 'Dress', 'Suit', 'Hat']],
  ['leastWorn', false, ['Hat', 'Suit', 'Dress', 'Coat']],
  ['newest', true, ['Hat', 'Suit']],
])('sorted by %s, with only the unworn %s, the pieces are %j', async (order, unworn, names) => {
  const home = await wardrobeWorn({
    Suit: ['2026-01-08'],
    Coat: ['2025-01-01', '2027-01-02'],
    Hat: [],
    Dress: ['2026-01-09'],
  });
  const pieces = await home.read(listPieces, { limit: 9, offset: 0 }, 'all', '', { order, unworn });
  expect(pieces.map(({ name }) => name)).toEqual(names);
});
