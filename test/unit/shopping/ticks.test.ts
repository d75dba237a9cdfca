import { tickLine, untickLine } from '@/db/shopping/ticks';

import { dump } from '../../support/household';
import { tablesScannedBy } from '../../support/query-plans';
import { openShopper, priced } from '../../support/shopper';

let home;
beforeEach(async () => {
  home = await openShopper();
});

test.each([
  ['an item in stock', 1],
  ['an item that the tick creates', null],
])('tick then Undo changes nothing, for %s, and each counts once', async (_, stocked) => {
  if (stocked) await home.count('Milk', stocked, 'L');
  const id = await home.add('Milk', 2, 'L', { categoryId: 'dairy', ...priced(119) });
  const before = await dump(home);

  await Promise.all([home.write(tickLine, id), home.write(tickLine, id)]);
  expect(await home.list()).toEqual(['- [x] Milk 2 L']);
  expect(await home.inStock('Milk', 'L')).toBe(2 + stocked);

  await Promise.all([home.write(untickLine, id), home.write(untickLine, id)]);
  expect(await dump(home)).toEqual(before);
});

test('a tick creates the item with its quantity only', async () => {
  await home.buy('Milk', 2, 'L', { categoryId: 'dairy', ...priced(119) });
  expect(await home.item('Milk', 'L')).toMatchObject({
    quantity: 2000,
    categoryId: null,
    price: null,
    packs: [],
  });
});

test('another unit is another item', async () => {
  await home.count('Milk', 1, 'L');
  await home.buy('Milk', 1, 'bottle');
  expect(await home.sql('SELECT unit, quantity FROM items ORDER BY unit')).toEqual([
    ['L', 1000],
    ['bottle', 1000],
  ]);
});

test('Undo subtracts what that tick added: 1, tick 2, tick 3, undo is 3', async () => {
  await home.count('Milk', 1, 'L');
  await home.buy('Milk', 2, 'L');
  await home.write(untickLine, await home.buy('Milk', 3, 'L'));
  expect(await home.inStock('Milk', 'L')).toBe(3);
});

test('Undo stops at 0 and keeps an item that was touched: tick 2, use 1.5, undo is 0', async () => {
  const id = await home.buy('Milk', 2, 'L');
  await home.count('Milk', 0.5, 'L');
  await home.write(untickLine, id);
  expect(await home.inStock('Milk', 'L')).toBe(0);
});

test('unticking joins a line that was listed again', async () => {
  const id = await home.buy('Milk', 2, 'L');
  await home.add('Milk', 1, 'L');
  await Promise.all([home.write(untickLine, id), home.write(untickLine, id)]);
  expect(await home.list()).toEqual(['- Milk 3 L']);
});

test('a line can be unticked after its item was deleted', async () => {
  const id = await home.buy('Milk', 2, 'L');
  await home.sql('DELETE FROM items');
  await home.write(untickLine, id);
  expect(await home.list()).toEqual(['- Milk 2 L']);
});

test('a finished trip cannot be unticked', async () => {
  const id = await home.buy('Milk', 2, 'L');
  await home.finish();
  expect(await home.write(untickLine, id)).toBeNull();
  expect(await home.inStock('Milk', 'L')).toBe(2);
});

test('a tick that stock cannot hold leaves the line open', async () => {
  await home.count('Sand', 1_000_000, 'g');
  await expect(home.buy('Sand', 1, 'g')).rejects.toMatchObject({ name: 'RuleError' });
  expect(await home.list()).toEqual(['- Sand 1 g']);
});

test('ticking and unticking use indexes', async () => {
  const id = await home.add('Milk');
  const job = () => Promise.all([home.write(tickLine, id), home.write(untickLine, id)]);
  expect(await tablesScannedBy(home, job)).toEqual([]);
});
