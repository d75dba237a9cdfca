import { addTypedLine, pasteToList, readAgainstStock } from '@/db/paste/paste';
import { addLines, undoListChange } from '@/db/shopping/add-lines';
import { editLine } from '@/db/shopping/edit-lines';
import { listLines } from '@/db/shopping/list';
import { suggestGoods } from '@/db/shopping/suggestions';
import { tickLine } from '@/db/shopping/ticks';
import { readList, readNameField } from '@/domain/paste/read-list';
import { completedBy } from '@/domain/shopping/suggestion';

import { dump } from '../../support/household';
import { goods, openShopper } from '../../support/shopper';
import { writtenIn } from '../paste/written-in';

let home;
beforeEach(async () => {
  home = await openShopper();
});

const type = (text, language = 'en') =>
  home.write(addTypedLine, home.services.newId(), writtenIn(language, text));

async function tapSuggestion(text) {
  const [line] = readList(writtenIn('en', text));
  const [first] = await home.read(suggestGoods, line.name);
  await home.write(addLines, [completedBy(first, line)]);
}

async function bought(...line) {
  await home.buy(...line);
  await home.finish();
}

describe.each([
  ['en', '1 can beans', '2 cans beans', '- beans 3 cans'],
  ['en', '1 L milk', '2 litres milk', '- milk 3 L'],
  ['en', '1 lb mince', '2 lbs. mince', '- mince 3 lb'],
  ['en', 'banana', '2 bananas', '- banana 3'],
  ['en', "goat's cheese 1", 'goat’s cheese 2', "- goat's cheese 3"],
  ['en', 'grommet', '2 grommets', '- grommet 3'],
  ['en', 'milk', '2 L milk', '- milk 3 L'],
  ['en', '2 L milk', 'milk', '- milk 3 L'],
  ['en', 'flour', '500 g flour', '- flour 500 g'],
  ['en', '- Saffron 1 thimble', '- Saffron 2 thimbles', '- Saffron 3 thimble'],
  ['en', 'pesto (green)', 'pesto (small)', '- pesto 2 (green; small)'],
  ['de', '2 Gläser Oliven', '1 Glas Olive', '- Oliven 3 Gläser'],
  ['de', '2 Äpfel', 'ein Apfel', '- Äpfel 3'],
  ['fr', '1 kg de pommes de terre', '2 kilos de pomme de terre', '- pommes de terre 3 kg'],
  ['es', '2 limones', 'un limón', '- limones 3'],
  ['ja', '玉ねぎ2個', 'タマネギ ひとつ', '- 玉ねぎ 3 個'],
  ['ko', '라면 2봉지', '라면 한 봉', '- 라면 3 봉지'],
  ['zh-Hans', '大米2公斤', '大米1kg', '- 大米 3 公斤'],
])('in %s, %s and %s are one line', (language, first, second, listed) => {
  test('typed one after the other, and Undo parts them', async () => {
    await type(first, language);
    const before = await dump(home);
    const change = await type(second, language);
    expect(await home.list()).toEqual([listed]);
    await home.write(undoListChange, change);
    expect(await dump(home)).toEqual(before);
  });

  test('in a preview, and pasted twice', async () => {
    const pasted = writtenIn(language, `${first}\n${second}`);
    expect(await home.read(readAgainstStock, pasted)).toHaveLength(1);
    await home.write(pasteToList, pasted);
    await home.write(pasteToList, pasted);
    expect(await home.list()).toEqual([listed]);
  });
});

test.each([
  ['2 L milk', '1 bottle milk'],
  ['500 g tomatoes', '6 tomatoes'],
  ['6 eggs', '1 box eggs'],
])('%s and %s stay two lines', async (first, second) => {
  await type(first);
  await type(second);
  expect(await home.list()).toHaveLength(2);
});

test.each([
  ['the field', () => type('2 milk')],
  ['the Add sheet', () => home.write(addLines, [readNameField(goods('Milk', 2), writtenIn('en', ''))])],
  ['a suggestion', () => tapSuggestion('2 litres mil')],
  ['a paste', () => home.write(pasteToList, writtenIn('en', '- milk 2'))],
  ['a correction', async () => home.write(editLine, await home.add('Mlik', 2), { name: 'milk' })],
])('with Milk in L in stock, %s makes no second Milk', async (_, add) => {
  await home.count('Milk', 1, 'L');
  await add();
  expect(await home.list()).toEqual(['- Milk 2 L']);
});

test.each([
  ['L', 'bottle'],
  ['bottle', 'L'],
])('of milk in %s and then in %s, a plain milk is the last bought', async (first, last) => {
  await bought('Milk', 1, first);
  await bought('Milk', 1, last);
  await type('milk');
  expect(await home.list()).toEqual([`- Milk 1 ${last}`]);
});

test.each([
  ['a suggestion', () => tapSuggestion('eg')],
  ['its name', () => type('egg')],
])('12 eggs are 12 again by %s', async (_, add) => {
  await bought('Eggs', 12);
  await add();
  expect(await home.list()).toEqual(['- Eggs 12']);
});

test.each([
  [['Apples', 1, 'kg'], '3 apples', '- apples 3'],
  [['Onions', 2, 'kg'], '1 onion', '- onion 1'],
  [['Tomatoes', 500, 'g'], '6 tomatoes', '- tomatoes 6'],
  [['Chicken thighs', 800, 'g'], '2 chicken thighs', '- chicken thighs 2'],
  [['Eggs', 1, 'box'], '12 eggs', '- eggs 12'],
  [['Apples', 1, 'kg'], 'apples 3', '- Apples 3 kg'],
  [['Apples', 4, 'pcs'], '3 apples', '- Apples 3 pcs'],
  [['Spinach', 1, 'bag'], '2 spinach', '- Spinach 2 bag'],
  [['Mince', 500, 'g'], '2 mince', '- Mince 1000 g'],
  [['Baked beans', 2, 'cans'], '4 baked beans', '- Baked beans 4 cans'],
])('only a count of loose goods is pieces: after %j, %s is %s', async (earlier, typed, listed) => {
  await bought(...earlier);
  await type(typed);
  expect(await home.list()).toEqual([listed]);
});

test('a suggestion that is the typed thing comes before one that only has its letters', async () => {
  const names = ['Milk', 'Whole milk', 'Oat milk chocolate', 'Camomile'];
  for (const name of names) await home.count(name, 1);
  expect((await home.read(suggestGoods, 'mil')).slice(0, 4).map(({ name }) => name)).toEqual(names);
});

test('a pasted name with no amount leaves the listed one', async () => {
  await home.add('Eggs', 6);
  await home.write(pasteToList, writtenIn('en', 'eggs'));
  expect(await home.list()).toEqual(['- Eggs 6']);
});

test('an item that is picked stays itself beside a namesake', async () => {
  await home.count('Milk', 1);
  await bought('Milk', 2, 'L');
  await home.add('Milk', 3);
  expect(await home.list()).toEqual(['- Milk 3']);
});

test('a note is no part of the item, unless an item has that whole name', async () => {
  await home.count('Tea (mint)', 1);
  await type('pesto (the green one)');
  await type('2 tea (mint)');
  for (const { id } of await home.read(listLines)) await home.write(tickLine, id);
  expect(await home.sql('SELECT name, quantity FROM items ORDER BY name_key')).toEqual([
    ['pesto', 1000],
    ['Tea (mint)', 3000],
  ]);
});
