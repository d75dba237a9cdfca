import { deleteCategory } from '@/db/categories';
import { addTypedLine } from '@/db/paste/paste';
import { addLines, undoListChange } from '@/db/shopping/add-lines';
import { editLine, removeOpenLines } from '@/db/shopping/edit-lines';
import { likelyCategories } from '@/db/shopping/filing';
import { listLines, pageOfLines, summariseList } from '@/db/shopping/list';
import { tickLine } from '@/db/shopping/ticks';
import { saveItem } from '@/db/stock/save-item';
import { blankItem } from '@/domain/stock/item';

import { dump } from '../../support/household';
import { goods, openShopper, priced } from '../../support/shopper';
import { writtenIn } from '../paste/written-in';

let home;
beforeEach(async () => {
  home = await openShopper();
});

async function type(text) {
  const lineId = home.services.newId();
  await home.write(addTypedLine, lineId, writtenIn('en', text));
  return (await home.read(listLines)).find(({ id }) => id === lineId);
}

describe('a category', () => {
  test('comes from the catalogue, and reaches the item only at the end of the trip', async () => {
    const { id, categoryId } = await type('2 L milk');
    expect([categoryId, (await type('thing for Ann')).categoryId]).toEqual(['dairy', null]);
    await home.write(tickLine, id);
    expect((await home.item('milk', 'L')).categoryId).toBeNull();
    await home.finish();
    expect((await home.item('milk', 'L')).categoryId).toBe('dairy');
  });

  test.each(['snacks', null])(
    'that was chosen, such as %s, outlasts its line and holds for other forms',
    async (categoryId) => {
      await home.write(editLine, (await type('bananas')).id, { categoryId });
      expect(await home.read(listLines)).toMatchObject([{ categoryId }]);
      await home.write(removeOpenLines);
      expect(await type('1 kg banana')).toMatchObject({ categoryId });
    },
  );

  test("is an item's in another unit before it is the catalogue's", async () => {
    await home.count('Milk', 1, 'L');
    await home.sql(`UPDATE items SET category_id = 'drinks'`);
    expect(await type('1 bottle milk')).toMatchObject({ categoryId: 'drinks' });
  });

  test('tells tins from fresh, whichever was bought first and however it is added', async () => {
    await home.write(tickLine, (await type('500 g tomatoes')).id);
    await home.finish();
    const [tins, fresh] = [goods('tomatoes', 2, 'cans'), goods('tomatoes', 1, 'kg')];
    expect(await home.read(likelyCategories, [tins, fresh])).toEqual(['staples', 'produce']);
    expect(await type('2 cans tomatoes')).toMatchObject({ categoryId: 'staples' });
  });

  test("that an item's form guessed is not remembered as a choice", async () => {
    const tins = { ...blankItem('tins', goods('tomatoes', 2, 'cans')), expiryDate: null };
    await home.write(saveItem, { ...tins, categoryId: 'staples' });
    expect(await type('500 g tomatoes')).toMatchObject({ categoryId: 'produce' });
  });

  test('that was deleted is never guessed', async () => {
    await home.write(deleteCategory, { id: 'dairy', scope: 'item' }, null);
    expect(await type('milk')).toMatchObject({ categoryId: null });
  });

  test('follows a line to a new name', async () => {
    await home.write(editLine, (await type('milk')).id, { name: 'bread' });
    expect(await home.read(listLines)).toMatchObject([{ categoryId: 'bakery' }]);
  });
});

test('a line that was saved again goes on following its item', async () => {
  await home.buy('Oat drink', 1, 'L', { categoryId: 'staples', ...priced(200) });
  await home.finish();
  const id = await home.add('Oat drink', 1, 'L', { categoryId: 'staples', ...priced(200) });
  await home.write(editLine, id, goods('Oat drink', 2, 'L'));
  await home.sql(`UPDATE items SET category_id = 'drinks', price = 500`);
  expect(await home.read(listLines)).toMatchObject([{ categoryId: 'drinks', price: 500 }]);
  await home.write(tickLine, id);
  await home.finish();
  expect(await home.item('Oat drink', 'L')).toMatchObject({ categoryId: 'drinks', price: 500 });
});

test('Undo of an add takes its choices back', async () => {
  await home.count('Milk', 1, 'L');
  const before = await dump(home);
  const change = await home.write(addLines, [goods('Milk', 1, 'L', { categoryId: 'drinks', shop: 'Farm' })]);
  expect(await home.item('Milk', 'L')).toMatchObject({ categoryId: 'drinks', shop: 'Farm' });
  await home.write(undoListChange, change);
  expect(await dump(home)).toEqual(before);
});

describe('a shop', () => {
  test('is remembered from the first tick on, until another or none is given', async () => {
    await home.write(tickLine, (await type('plasters @chemist')).id);
    expect(await type('plasters')).toMatchObject({ shop: 'chemist' });
    await home.write(removeOpenLines);
    await home.finish();
    expect(await type('plasters')).toMatchObject({ shop: 'chemist' });

    const { id, shop } = await type('plasters @market');
    expect(shop).toBe('market');
    await home.write(editLine, id, { shop: null });
    expect(await type('plasters')).toMatchObject({ shop: null });
  });

  test('has one spelling, and narrows the list', async () => {
    for (const line of ['plasters @Chemist', 'aspirin @chemist', 'milk']) await type(line);
    expect((await home.read(summariseList)).shops).toEqual([
      { shop: 'Chemist', open: 2, bought: 0 },
      { shop: null, open: 1, bought: 0 },
    ]);
    const namesAt = async (shop) =>
      (await home.read(pageOfLines, { limit: 9, offset: 0 }, { shop })).map(({ name }) => name);
    expect([await namesAt('Chemist'), await namesAt(null)]).toEqual([['plasters', 'aspirin'], ['milk']]);
  });
});
