import fc from 'fast-check';

import { restoreSnapshot } from '@/db/snapshot';
import { addPack, editPortion } from '@/db/stock/packs';
import { addPurchases, takeBackPurchases } from '@/db/stock/purchases';
import { setItemQuantity, stepItem, throwOut, throwOutPack, undoTaking } from '@/db/stock/quantities';
import { settlePurchases } from '@/db/stock/settle';
import { expiredQuantity } from '@/domain/stock/holding';
import { range, sumOf } from '@/utils/collections';

import { dump } from '../../support/household';
import { runs } from '../../support/property';
import { openPantry } from '../../support/stock';

const pack = (quantity, day) => ({ quantity, expiryDate: day && `2027-01-${String(day).padStart(2, '0')}` });

let home;
beforeEach(async () => {
  home = await openPantry();
});

const addMilk = (quantity, day) => home.add('Milk', 'L', quantity, pack(quantity, day));
const expectMilk = async (quantity, ...packs) =>
  expect(await home.item('Milk')).toMatchObject({ quantity, packs });

describe('steppers', () => {
  test.each([
    ['kg', 1500, -1, 500],
    ['kg', 500, -1, 0],
    ['kg', 0, -1, 0],
    ['g', 500_000, 1, 550_000],
    ['ML', 500_000, -1, 450_000],
  ])('%s at %i thousandths, stepped by %i, is %i', async (unit, quantity, direction, expected) => {
    await home.add('Flour', unit, quantity);
    await home.write(stepItem, 'Flour', direction);
    expect((await home.item('Flour')).quantity).toBe(expected);
  });

  test('every tap counts', async () => {
    await addMilk(0, null);
    await Promise.all(range(10).map(() => home.write(stepItem, 'Milk', 1)));
    await expectMilk(10_000);
  });

  test('1 less 0.1 ten times is 0', async () => {
    await addMilk(1000, null);
    for (const id of range(10)) await home.write(throwOut, 'Milk', 100, `change ${id}`);
    await expectMilk(0);
  });

  test('a step past the limit is refused', async () => {
    await addMilk(1e9, null);
    await expect(home.write(stepItem, 'Milk', 1)).rejects.toThrow('stock.errors.tooMuch');
  });

  test('only a step that empties a dated pack offers Undo, which brings back its date once', async () => {
    await addMilk(2000, 10);
    expect(await home.write(stepItem, 'Milk', -1)).toBeNull();
    const before = await dump(home);
    const taken = await home.write(stepItem, 'Milk', -1);
    await expectMilk(0);
    await home.write(restoreSnapshot, taken);
    await home.write(restoreSnapshot, taken);
    expect(await dump(home)).toEqual(before);
  });
});

describe('a slip', () => {
  const type = (quantity) => home.write(setItemQuantity, 'Milk', quantity);
  const step = (direction) => home.write(stepItem, 'Milk', direction);
  const inForm = (quantity) => home.edit('Milk', { quantity, expiryDate: undefined });
  beforeEach(async () => {
    await addMilk(2000, 10);
    await home.buy('tick', 'Milk', 'L', 2000);
  });

  test.each([
    ['typing 40 and then 4', type, [40_000, 4000]],
    ['typing 0 and then 4', type, [0, 4000]],
    ['the same in the form', inForm, [40_000, 4000]],
    ['plus and then minus', step, [1, -1]],
    ['minus and then plus', step, [-1, 1]],
    ['three down, four up and one down', step, [-1, -1, -1, 1, 1, 1, 1, -1]],
  ])('%s leaves everything as it was', async (_, change, values) => {
    const before = await dump(home);
    for (const value of values) await change(value);
    expect(await dump(home)).toEqual(before);
  });

  test('40 corrected to 3 is 1 used up', async () => {
    await type(40_000);
    await type(3000);
    await expectMilk(3000, pack(1000, 10));
    expect((await home.history('Milk')).slice(0, -2)).toEqual([['used', -1000]]);
  });

  test('hours later, typing the old figure is still one, and a step is not', async () => {
    await type(40_000);
    home.clock.set('2027-01-08T15:00:00Z');
    await type(4000);
    await step(-1);
    home.clock.set('2027-01-08T18:00:00Z');
    await step(1);
    await expectMilk(4000, pack(1000, 10));
  });
});

describe('packs', () => {
  test('1 L expired and 2 L fresh are 3 L with 1 L expired; thrown out, 2 L until the 15th', async () => {
    await addMilk(1000, 5);
    await home.write(addPack, 'Milk', pack(2000, 15), 'fresh');
    await home.write(addPack, 'Milk', pack(2000, 15), 'fresh');
    await expectMilk(3000, pack(1000, 5), pack(2000, 15));
    expect(expiredQuantity(await home.item('Milk'), '2027-01-08')).toBe(1000);

    await home.write(throwOut, 'Milk', 1000, 'sour');
    await home.write(throwOut, 'Milk', 1000, 'sour');
    await expectMilk(2000, pack(2000, 15));
    expect(await home.history('Milk')).toEqual([
      ['thrown_out', -1000],
      ['bought', 2000],
      ['corrected', 1000],
    ]);
  });

  test('use takes from the earliest pack, and from the undated rest last', async () => {
    await addMilk(1000, null);
    await home.write(addPack, 'Milk', pack(1000, 20), 'later');
    await home.write(addPack, 'Milk', pack(1000, 10), 'sooner');
    await home.write(setItemQuantity, 'Milk', 1500);
    await expectMilk(1500, pack(500, 20));
  });

  test('an item at 0 is not expired, and fresh stock does not inherit its date', async () => {
    await addMilk(1000, 5);
    await home.write(stepItem, 'Milk', -1);
    expect(await home.names('expired')).toEqual([]);
    await home.buy('tick', 'Milk', 'L', 2000);
    await expectMilk(2000);
  });

  test('a later pack can be thrown out alone, and put back', async () => {
    await addMilk(1000, 10);
    await home.write(addPack, 'Milk', pack(2000, 15), 'fresh');
    const taken = await home.write(throwOutPack, 'Milk', pack(2000, 15));
    expect(await home.write(throwOutPack, 'Milk', pack(2000, 15))).toBeNull();
    await expectMilk(1000, pack(1000, 10));
    await home.write(undoTaking, taken);
    await expectMilk(3000, pack(1000, 10), pack(2000, 15));
  });

  test('part of the undated rest can be dated, and a pack corrected', async () => {
    await addMilk(3000, null);
    await expect(home.write(editPortion, 'Milk', pack(3000, null), pack(4000, 10))).rejects.toThrow(
      'errors.tooLarge',
    );
    await home.write(editPortion, 'Milk', pack(3000, null), pack(1000, 10));
    await home.write(editPortion, 'Milk', pack(3000, null), pack(1000, 10));
    await expectMilk(3000, pack(1000, 10));
    await home.write(editPortion, 'Milk', pack(1000, 10), pack(500, 12));
    await expectMilk(2500, pack(500, 12));
  });
});

describe("the form's one expiry field", () => {
  test('a date typed for quantity 0 gets a message', async () => {
    await expect(addMilk(0, 10)).rejects.toMatchObject({
      key: 'stock.errors.dateWithoutStock',
      details: { field: 'expiryDate' },
    });
    expect(await home.names()).toEqual([]);
  });

  test.each([
    ['a new date covers the new quantity', pack(3000, 20), [pack(3000, 20)]],
    ['more with the old date leaves the fresh part undated', { quantity: 3000 }, [pack(2000, 10)]],
    ['less shrinks the pack', { quantity: 500 }, [pack(500, 10)]],
    ['0 uses the pack up', { quantity: 0 }, []],
    ['clearing the date keeps the quantity', pack(2000, null), []],
  ])('%s', async (_, changes, packs) => {
    await addMilk(2000, 10);
    await home.edit('Milk', changes);
    await expectMilk(changes.quantity, ...packs);
  });

  test('a pack that is only a part stays a part', async () => {
    await addMilk(1000, 10);
    await home.buy('tick', 'Milk', 'L', 2000);
    await home.edit('Milk', { expiryDate: '2027-01-11' });
    await expectMilk(3000, pack(1000, 11));
  });
});

test('whatever happens, packs fit their item and the history adds up to it', async () => {
  const amount = fc.integer({ min: 1, max: 3000 });
  const steps = fc.array(fc.tuple(fc.nat(7), amount, fc.integer({ min: 1, max: 4 })), {
    maxLength: 25,
    size: 'max',
  });
  const property = fc.asyncProperty(steps, async (script) => {
    await home.sql('DELETE FROM items');
    await addMilk(0, null);
    const undoable = [];
    const take = async (...write) => undoable.push(...[await home.write(...write)].filter(Boolean));
    for (const [index, [kind, quantity, n]] of script.entries()) {
      const id = `tick ${n}`;
      await [
        () => home.write(addPurchases, [{ id, name: 'milk', unit: 'l', quantity }]),
        () => home.write(takeBackPurchases, [id]),
        () => home.write(settlePurchases, [{ id, ...pack(quantity, n) }], '2027-01-08'),
        () => home.write(addPack, 'Milk', pack(quantity, n), `pack ${index}`),
        () => home.write(stepItem, 'Milk', -1),
        () => home.write(setItemQuantity, 'Milk', quantity),
        () => take(throwOut, 'Milk', quantity, `bin ${index}`),
        () => undoable.length > 0 && home.write(undoTaking, undoable[n % undoable.length]),
      ][kind]();
      const milk = await home.item('Milk');
      expect(sumOf(milk.packs, (one) => one.quantity)).toBeLessThanOrEqual(milk.quantity);
      expect(sumOf(await home.history('Milk'), ([, change]) => change)).toBe(milk.quantity);
    }
  });
  await fc.assert(property, runs(30));
});
