import { readFileSync } from 'node:fs';

import { listNamedPhotos } from '@/db/backup/format';
import { amendExpense, saveExpense } from '@/db/ledger/expenses';
import { splitExpense } from '@/db/ledger/split';
import { trashExpenses } from '@/db/ledger/trash';
import { saveNote } from '@/db/records/notes';
import { saveRepair } from '@/db/records/repairs';
import { nextCopy } from '@/domain/backup/safety-copy';
import { copyOf } from '@/domain/ledger/expense';
import { findLeftovers, keepWeeklyCopy, sweepPhotos } from '@/workflows/backup/upkeep';
import { catchUp } from '@/workflows/catch-up';
import { eraseAll } from '@/workflows/erase-all';

import { edited, exported, importInto } from '../../support/backups';
import { openHousehold } from '../../support/household';
import { planOf } from '../../support/query-plans';
import { openPantry } from '../../support/stock';

const NAMES = ['till.jpg', 'back.webp', 'plate.jpg', 'leak.jpg', 'cake.jpg'];
const date = '2027-01-08';
const bought = { id: 'e', amount: 900, refund: false, categoryId: 'groceries', date, note: null };
const expense = { ...bought, source: 'manual', photos: ['till.jpg', 'back.webp'] };

async function afterSweep(home) {
  await sweepPhotos(home, await findLeftovers(home));
  return home.services.photos.list();
}

async function photographed() {
  const home = await openPantry();
  for (const [index, name] of [...NAMES, 'stray.jpg'].entries()) {
    await home.services.photos.write(name, Uint8Array.of(index));
  }
  await home.write(saveExpense, expense);
  await home.add('Washer', '', 1000, { photos: ['plate.jpg'] });
  await home.write(saveRepair, {
    id: 'r',
    title: 'Leak',
    status: 'open',
    openedOn: date,
    photos: ['leak.jpg'],
  });
  const note = { id: 'n', kind: 'moment', title: 'Cake', body: '', pinned: false, date, tags: [] };
  await home.write(saveNote, { ...note, photos: ['cake.jpg'] });
  return home;
}

test('the sweep spares the photos of expenses, items, repairs and notes, also in a safety copy', async () => {
  const home = await photographed();
  expect(await afterSweep(home)).toEqual(NAMES);
  await keepWeeklyCopy(home);
  for (const table of ['expenses', 'items', 'repairs', 'notes']) await home.sql(`DELETE FROM ${table}`);
  expect(await afterSweep(home)).toEqual(NAMES);
});

test('the sweep reads a safety copy of format 1, which has only the wardrobe’s photos', async () => {
  const home = await openHousehold();
  const { backups, files, clock, photos } = home.services;
  const { file } = nextCopy([], 'weekly', clock.now());
  await backups.receive(files.offer(file, readFileSync('test/fixtures/format-1/database.db')), file);
  for (const name of ['coat.jpg', 'stray.jpg']) await photos.write(name, Uint8Array.of(1));
  expect(await afterSweep(home)).toEqual(['coat.jpg']);
});

test('a receipt stays while its expense is in the trash, and goes when that is emptied', async () => {
  const home = await photographed();
  await home.write(trashExpenses, ['e']);
  expect(await afterSweep(home)).toEqual(NAMES);
  for (const day of ['2027-02-10', '2027-02-11', '2027-02-12']) {
    home.clock.set(day);
    await catchUp(home);
  }
  expect(await afterSweep(home)).toEqual(NAMES.slice(2));
});

test('an amended expense and each part of a split keep the receipt, and a duplicate has none', async () => {
  const home = await photographed();
  await home.write(amendExpense, 'e', { amount: 1000 });
  await home.write(
    splitExpense,
    ['e', 'f'].map((id) => ({ id, categoryId: 'groceries', amount: 500 })),
  );
  expect((await home.sql('SELECT photos FROM expenses')).map(([list]) => JSON.parse(list))).toEqual([
    expense.photos,
    expense.photos,
  ]);
  expect(copyOf(expense).photos).toBeUndefined();
});

test('all go through a backup, and none outlasts Erase all', async () => {
  const [home, other] = [await photographed(), await openHousehold()];
  await afterSweep(home);
  await importInto(other, await exported(home));
  expect(other.services.photos.files).toEqual(home.services.photos.files);
  await eraseAll(other);
  expect(await other.services.photos.list()).toEqual([]);
});

test.each([
  '["../a.jpg"]',
  '["..\\u002fa.jpg"]',
  '["a.jpg\\u0000.db"]',
  '["a.db"]',
  '[1]',
  '[["a.jpg"]]',
  '["a.jpg","a.jpg"]',
])('a backup whose photos are %s is refused', async (list) => {
  const backup = await edited(await exported(await photographed()), 'UPDATE notes SET photos = ?', [list]);
  const other = await openHousehold();
  await expect(importInto(other, backup)).rejects.toThrow('backup.refusals');
  expect(await other.services.photos.list()).toEqual([]);
});

test('the names are found without reading every expense', async () => {
  const home = await photographed();
  const plan = await planOf(home, () => home.database.readExclusive(listNamedPhotos));
  expect(String(plan)).toContain('expenses_with_photos');
});
