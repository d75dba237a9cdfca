import { receiveBought, undoDelivery } from '@/db/paste/delivery';
import { addTypedLine, pasteToList, pasteToStock } from '@/db/paste/paste';
import { undoListChange } from '@/db/shopping/add-lines';
import { listTripLines } from '@/db/shopping/trips';
import { undoStocktake } from '@/db/stock/stocktake';
import { range } from '@/utils/collections';

import { writtenIn } from './written-in';
import { dump } from '../../support/household';
import { statementsOf } from '../../support/query-plans';
import { openShopper } from '../../support/shopper';

let home;
beforeEach(async () => {
  home = await openShopper();
});

const text = (...lines) => writtenIn('en', lines.join('\n'));

test('pasting sets quantities, so twice changes nothing, and Undo restores the list', async () => {
  await home.add('Milk', 5, 'L');
  await home.add('Tea');
  const before = await dump(home);
  const pasted = text('milk 2 l', '1 kg rice', 'rice 2kg');

  const change = await home.write(pasteToList, pasted);
  expect(await home.list()).toEqual(['- Milk 2 L', '- rice 3 kg', '- Tea 1']);
  const once = await dump(home);
  await home.write(pasteToList, pasted);
  expect(await dump(home)).toEqual(once);

  await home.write(undoListChange, change);
  expect(await dump(home)).toEqual(before);
});

test('the one-line field sums, and Enter twice counts once', async () => {
  await home.add('Rice', 1, 'kg');
  await Promise.all([1, 2].map(() => home.write(addTypedLine, 'typed', text('2 kg rice'))));
  expect(await home.list()).toEqual(['- Rice 3 kg']);
});

describe('with stock', () => {
  test('the whole name of an item is not read as an amount', async () => {
    await home.count('7 Up', 1, 'can');
    await home.write(pasteToList, text('7 Up'));
    expect(await home.list()).toEqual(['- 7 Up 1 can']);
  });

  test.each([
    ['Flour', '- Flour 500 g'],
    ['2 Flour', '- Flour 1000 g'],
    ['Flour 750', '- Flour 750 g'],
    ['Flour 2 g', '- Flour 2 g'],
  ])('a small count of what is weighed in grams counts packs: %s', async (typed, listed) => {
    await home.buy('Flour', 500, 'g');
    await home.finish();
    await home.write(pasteToList, text(typed));
    expect(await home.list()).toEqual([listed]);
  });
});

test('a stocktake sets stock, leaves the list alone and can be undone', async () => {
  await home.count('Milk', 5, 'L');
  await home.count('Salt', 1, 'kg');
  const before = await dump(home);
  const pasted = text('milk 2', '1 kg rice', 'rice 2kg', 'salt 0 kg');

  const stocktake = await home.write(pasteToStock, pasted);
  await home.write(pasteToStock, pasted);
  expect(await home.sql('SELECT name, quantity FROM items ORDER BY name_key')).toEqual([
    ['Milk', 2000],
    ['rice', 3000],
    ['Salt', 0],
  ]);
  expect(await home.list()).toEqual([]);

  await home.write(undoStocktake, stocktake);
  expect(await dump(home)).toEqual(before);
});

test('the bought lines of a roommate stay off the list until they are added to stock, outside any trip', async () => {
  await home.count('Milk', 1, 'L');
  await home.add('Milk', 2, 'L');
  const pasted = text('- Tea 1', '- [x] Milk 2 L', '- [x] Jam 1 jar');
  await home.write(pasteToList, pasted);
  expect(await home.list()).toEqual(['- Milk 2 L', '- Tea 1']);
  const before = await dump(home);

  const [delivery] = await Promise.all([1, 2].map(() => home.write(receiveBought, 'pressed', pasted)));
  expect(await home.list()).toEqual(['- Tea 1']);
  expect([await home.inStock('Milk', 'L'), await home.inStock('Jam', 'jar')]).toEqual([3, 1]);
  expect(await home.read(listTripLines)).toEqual([]);

  await Promise.all([1, 2].map(() => home.write(undoDelivery, delivery)));
  expect(await dump(home)).toEqual(before);
});

test.each([
  ['1,250 g flour', 'errors.ambiguousNumber'],
  ['flour 0 g', 'errors.notPositive'],
])('%s is refused with its cause, and nothing is added', async (line, key) => {
  await expect(home.write(addTypedLine, 'typed', text(line))).rejects.toMatchObject({ key });
  await expect(home.write(pasteToList, text('tea', line))).rejects.toMatchObject({
    key: 'paste.fixLine',
    details: { values: { start: line } },
  });
  expect(await home.list()).toEqual([]);
});

test.each([
  ['the list', '-', (pasted) => home.write(pasteToList, pasted), 'list_lines'],
  ['stock', '-', (pasted) => home.write(pasteToStock, pasted), 'items'],
  [
    'stock as bought',
    '- [x]',
    (pasted) => home.write(receiveBought, String(pasted.text.length), pasted),
    'items',
  ],
])(
  '1,000 lines reach %s in as many statements as two, and 1,001 are refused',
  async (_, bullet, paste, table) => {
    const lines = (count) => text(...range(count, count).map((number) => `${bullet} Thing-${number} 2 kg`));
    const few = await statementsOf(home, () => paste(lines(2)));
    expect((await statementsOf(home, () => paste(lines(1000)))).length).toBeLessThanOrEqual(few.length);
    await expect(paste(lines(1001))).rejects.toMatchObject({ key: 'paste.tooMany' });
    expect(await home.sql(`SELECT count(*) FROM ${table}`)).toEqual([[1002]]);
  },
);
