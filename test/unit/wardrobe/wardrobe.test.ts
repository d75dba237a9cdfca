import { restoreRows } from '@/db/removal';
import { deleteOutfit, getOutfit, listOutfits, listOutfitsWith, saveOutfit } from '@/db/wardrobe/outfits';
import { deletePiece, getPiece, listPieces, savePiece } from '@/db/wardrobe/pieces';

import { dump, openHousehold } from '../../support/household';
import { tablesScannedBy } from '../../support/query-plans';

const PAGE = { limit: 40, offset: 0 };
const piece = (name, type, more) => ({
  id: name,
  name,
  type,
  brand: null,
  colour: null,
  price: null,
  photo: null,
  tags: [],
  wears: 0,
  lastWorn: null,
  ...more,
});
const shirt = piece('Shirt', 'tops', { brand: 'Écru & Co', photo: 'a1.jpg', tags: ['work'] });
const jeans = piece('Jeans', 'bottoms', { colour: 'Blue' });
const names = (records) => records.map(({ name }) => name);

async function dressed() {
  const home = await openHousehold();
  await home.write(savePiece, shirt);
  await home.write(savePiece, jeans);
  await home.write(saveOutfit, { id: 'office', name: 'Office', pieces: [jeans, shirt] });
  await home.write(saveOutfit, { id: 'beach', name: 'Beach', pieces: [shirt] });
  return home;
}

test('pieces are listed newest first, by type and by their words', async () => {
  const home = await dressed();
  expect(await home.read(listPieces, PAGE, 'all', '')).toEqual([jeans, shirt]);
  expect(await home.read(listPieces, { limit: 1, offset: 1 }, 'all', '')).toEqual([shirt]);
  expect(await home.read(listPieces, PAGE, 'tops', '')).toEqual([shirt]);
  expect(await home.read(listPieces, PAGE, 'all', 'ecru work')).toEqual([shirt]);
  expect(await home.read(listPieces, PAGE, 'tops', 'blue')).toEqual([]);
});

test('an outfit shows its pieces from the top down, and a piece its outfits', async () => {
  const home = await dressed();
  expect((await home.read(getOutfit, 'office')).pieces).toEqual([shirt, jeans]);
  expect(names(await home.read(listOutfitsWith, PAGE, 'Shirt'))).toEqual(['Beach', 'Office']);
  expect(names(await home.read(listOutfitsWith, PAGE, 'Jeans'))).toEqual(['Office']);
});

test('a deleted piece leaves both its outfits, the emptied one stays, and Undo brings all back', async () => {
  const home = await dressed();
  const before = await dump(home);
  const removed = await home.write(deletePiece, 'Shirt');
  expect(await home.write(deletePiece, 'Shirt')).toBeNull();
  expect(await home.read(listOutfits, PAGE)).toEqual([
    { id: 'beach', name: 'Beach', pieces: [] },
    { id: 'office', name: 'Office', pieces: [jeans] },
  ]);
  await home.write(restoreRows, removed);
  await home.write(restoreRows, removed);
  expect(await dump(home)).toEqual(before);
});

test('a deleted outfit leaves its pieces, and comes back with them', async () => {
  const home = await dressed();
  const before = await dump(home);
  const removed = await home.write(deleteOutfit, 'office');
  expect(await home.read(getOutfit, 'office')).toBeNull();
  expect(await home.read(getPiece, 'Jeans')).toEqual(jeans);
  await home.write(restoreRows, removed);
  expect(await dump(home)).toEqual(before);
});

test('saving twice changes nothing, and an edited piece stays in its outfits', async () => {
  const home = await dressed();
  const before = await dump(home);
  await home.write(savePiece, shirt);
  await home.write(saveOutfit, { id: 'beach', name: 'Beach', pieces: [shirt] });
  expect(await dump(home)).toEqual(before);
  await home.write(savePiece, { ...shirt, name: 'Blouse' });
  expect(names((await home.read(getOutfit, 'beach')).pieces)).toEqual(['Blouse']);
});

test('an outfit saves without a piece that was deleted meanwhile, or with none', async () => {
  const home = await dressed();
  await home.write(deletePiece, 'Jeans');
  await home.write(saveOutfit, { id: 'walk', name: 'Walk', pieces: [shirt, jeans] });
  await home.write(saveOutfit, { id: 'beach', name: 'Beach', pieces: [] });
  expect((await home.read(getOutfit, 'walk')).pieces).toEqual([shirt]);
  expect((await home.read(getOutfit, 'beach')).pieces).toEqual([]);
});

test('the grid and the outfits are read through indexes', async () => {
  const home = await dressed();
  const scanned = await tablesScannedBy(home, async () => {
    await home.read(listPieces, PAGE, 'tops', '');
    await home.read(listOutfits, PAGE);
    await home.read(listOutfitsWith, PAGE, 'Shirt');
  });
  expect(scanned).toEqual([]);
});
