import { addLines, addMissingLines, renameOpenLine, undoListChange } from '@/db/shopping/add-lines';
import { editLine, removeLine, removeOpenLines, stepLine } from '@/db/shopping/edit-lines';
import { listLines, pageOfLines, summariseList } from '@/db/shopping/list';
import { suggestGoods } from '@/db/shopping/suggestions';
import { tickLine } from '@/db/shopping/ticks';

import { dump } from '../../support/household';
import { tablesScannedBy } from '../../support/query-plans';
import { goods, openShopper, priced } from '../../support/shopper';

let home;
beforeEach(async () => {
  home = await openShopper();
});

describe('adding', () => {
  test('the same name and unit again sums, and Undo takes only that back', async () => {
    await home.add('Äpfel', 1, 'kg');
    const before = await dump(home);
    const change = await home.write(addLines, [goods('äpfel', 0.5, 'ＫＧ')]);
    expect(await home.list()).toEqual(['- Äpfel 1.5 kg']);

    await home.write(undoListChange, change);
    await home.write(undoListChange, change);
    expect(await dump(home)).toEqual(before);
  });

  test('another unit, or none, is another line', async () => {
    await home.write(addLines, [goods('Milk', 2, 'L'), goods('Milk', 1, 'bottle'), goods('Milk')]);
    expect(await home.list()).toEqual(['- Milk 2 L', '- Milk 1 bottle', '- Milk 1']);
  });

  test('an add that is sent twice counts once, also when it sums', async () => {
    await home.add('Milk', 1, 'L');
    const line = goods('Milk', 2, 'L', { lineId: 'typed' });
    await Promise.all([home.write(addLines, [line]), home.write(addLines, [line])]);
    expect(await home.list()).toEqual(['- Milk 3 L']);
  });

  test('adding what is missing leaves listed lines as they are', async () => {
    await home.add('Milk', 1, 'L');
    await home.write(addMissingLines, [goods('Milk', 2, 'L'), goods('Rice', 2, 'kg')]);
    expect(await home.list()).toEqual(['- Milk 1 L', '- Rice 2 kg']);
  });

  test('a sum past the limit is refused beside the quantity', async () => {
    await home.add('Sand', 1_000_000, 'g');
    await expect(home.add('Sand', 1, 'g')).rejects.toMatchObject({
      key: 'errors.tooLarge',
      details: { field: 'quantity' },
    });
  });

  test('Undo leaves a line that was ticked since', async () => {
    await home.add('Milk', 1, 'L');
    const change = await home.write(addLines, [goods('Milk', 2, 'L')]);
    await home.write(tickLine, change.made[0].id);
    await home.write(undoListChange, change);
    expect(await home.list()).toEqual(['- [x] Milk 3 L']);
  });
});

describe('the list', () => {
  test('runs by category in the order of the user, then uncategorized, then bought', async () => {
    await home.buy('Tea');
    await home.add('Candles');
    await home.add('Milk', 1, 'L', { categoryId: 'dairy' });
    await home.add('Pears', 4, '', { categoryId: 'produce' });
    await home.add('Apples', 6, '', { categoryId: 'produce' });
    await home.buy('Jam');
    expect(await home.list()).toEqual([
      '- Pears 4',
      '- Apples 6',
      '- Milk 1 L',
      '- Candles 1',
      '- [x] Jam 1',
      '- [x] Tea 1',
    ]);
    expect(await home.read(summariseList)).toMatchObject({ open: 4, bought: 2, priced: 0 });

    await home.sql(`UPDATE categories SET sort_order = 0 WHERE id = 'dairy'`);
    expect((await home.list())[0]).toBe('- Milk 1 L');
  });

  test('a line shows the category and price of its item until others are chosen', async () => {
    await home.buy('Flour', 500, 'g', { categoryId: 'staples', ...priced(129, 500) });
    await home.finish();
    const id = await home.add('flour', 750, 'g');
    expect(await home.read(listLines)).toMatchObject([{ categoryId: 'staples', ...priced(129, 500) }]);

    await home.write(editLine, id, { categoryId: 'bakery', ...priced(200, 750) });
    expect(await home.read(listLines)).toMatchObject([{ id, categoryId: 'bakery', ...priced(200, 750) }]);
  });

  test('reading, adding and stepping use indexes', async () => {
    const job = async () => {
      await home.write(stepLine, await home.add('Milk'), 1000);
      await home.read(pageOfLines, { limit: 40, offset: 0 });
      await home.read(summariseList);
      await home.read(suggestGoods, '');
    };
    expect(await tablesScannedBy(home, job)).toEqual(['categories']);
  });
});

describe('editing', () => {
  test('every step counts, and none leaves nothing to buy', async () => {
    const id = await home.add('Eggs', 1);
    await Promise.all([1, 1, 1].map(() => home.write(stepLine, id, 1000)));
    expect(await home.list()).toEqual(['- Eggs 4']);
    await Promise.all([1, 1, 1, 1, 1].map(() => home.write(stepLine, id, -1000)));
    expect(await home.list()).toEqual(['- Eggs 1']);
  });

  test('a line keeps its place, and saving twice has one effect', async () => {
    const id = await home.add('tea');
    await home.add('Coffee');
    await Promise.all([1, 2].map(() => home.write(editLine, id, goods('Tea', 3, 'box'))));
    expect(await home.list()).toEqual(['- Tea 3 box', '- Coffee 1']);
  });

  test('a rename onto another line joins the two, once', async () => {
    await home.add('Milk', 1, 'L');
    const id = await home.add('Mlik', 2, 'L');
    await Promise.allSettled([1, 2].map(() => home.write(editLine, id, goods('milk', 2, 'l'))));
    expect(await home.list()).toEqual(['- Milk 3 L']);
  });

  test('an open line follows its item to a new name', async () => {
    await home.add('Milk', 2, 'L');
    await home.write(renameOpenLine, goods('milk', 0, 'l'), goods('Oat milk', 0, 'carton'));
    expect(await home.list()).toEqual(['- Oat milk 2 carton']);
  });

  test('clearing spares bought lines, and Undo restores the rest', async () => {
    await home.buy('Jam');
    await home.write(addLines, [goods('Tea'), goods('Rice')]);
    const before = await dump(home);
    const change = await home.write(removeOpenLines);
    expect(await home.list()).toEqual(['- [x] Jam 1']);
    await home.write(undoListChange, change);
    await home.write(undoListChange, change);
    expect(await dump(home)).toEqual(before);
  });

  test('Undo of a delete yields to a line that was listed again', async () => {
    const change = await home.write(removeLine, await home.add('Tea', 1));
    await home.add('Tea', 5);
    await home.write(undoListChange, change);
    expect(await home.list()).toEqual(['- Tea 5']);
  });
});

describe('suggestions', () => {
  const namesFor = async (typed) =>
    (await home.read(suggestGoods, typed)).filter(({ atHome }) => atHome).map(({ name }) => name);

  test('carry the unit, category and price, and what is at home', async () => {
    await home.buy('Milk', 3, 'L', { categoryId: 'dairy', ...priced(119) });
    await home.finish({ Milk: { expiryDate: '2027-01-12' } });
    expect((await home.read(suggestGoods, 'mi')).slice(0, 1)).toMatchObject([
      {
        name: 'Milk',
        unit: 'L',
        categoryId: 'dairy',
        ...priced(119),
        atHome: { quantity: 3000, packs: [{ expiryDate: '2027-01-12' }] },
      },
    ]);
  });

  test('go on from the catalogue, without what the household has under another form', async () => {
    expect((await home.read(suggestGoods, 'bana'))[0].name).toMatch(/^bananas?$/i);
    await home.count('banana', 2);
    const [own, ...others] = await home.read(suggestGoods, 'bana');
    expect(own).toMatchObject({ name: 'banana', atHome: { quantity: 2000 } });
    expect(others.filter(({ name }) => /^bananas?$/i.test(name))).toEqual([]);
  });

  test('ignore accents, and put names that begin so first', async () => {
    for (const name of ['Buttermilk', 'Milk', 'Éponge']) await home.count(name);
    expect(await namesFor('mil')).toEqual(['Milk', 'Buttermilk']);
    expect(await namesFor('eponge')).toEqual(['Éponge']);
  });

  test('remember what was bought after its item is gone, at its last price', async () => {
    for (const price of [300, 350]) {
      await home.buy('Candles', 1, 'box', priced(price));
      await home.finish();
    }
    await home.sql('DELETE FROM items');
    expect((await home.read(suggestGoods, 'cand')).slice(0, 1)).toMatchObject([
      { unit: 'box', price: 350, atHome: { quantity: 0 } },
    ]);
  });

  test('are recent purchases that are not listed, while nothing is typed', async () => {
    await home.count('Salt');
    await home.buy('Tea');
    await home.buy('Jam');
    await home.add('Jam');
    expect(await namesFor('')).toEqual(['Tea']);
    expect(await namesFor('jam')).toEqual(['Jam']);
  });
});
