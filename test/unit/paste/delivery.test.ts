import { receiveBought, undoDelivery } from '@/db/paste/delivery';
import { pasteToList, readAgainstStock } from '@/db/paste/paste';
import { listLinesToShare } from '@/db/shopping/list';
import { sharedList } from '@/domain/paste/shared-text';

import { writtenIn } from './written-in';
import { dump } from '../../support/household';
import { openShopper } from '../../support/shopper';

let home, shopper;
beforeEach(async () => {
  [home, shopper] = [await openShopper(), await openShopper()];
});

const share = async () =>
  sharedList(await shopper.read(listLinesToShare), { mark: '.', boughtTitle: 'Bought', timeZone: 'UTC' });
const receive = (text, again?) =>
  home.write(receiveBought, home.services.newId(), writtenIn('en', text), again);
const moveTo = (day) => [home, shopper].forEach(({ clock }) => clock.set(day));

test('shopping that is shared from the shop and again at the end arrives once, and the next is new', async () => {
  await shopper.buy('Eggs', 12);
  await receive(await share());
  await shopper.buy('Jam');
  await shopper.buy('Eggs', 6);
  await shopper.finish();
  const atTheEnd = await share();
  const read = await home.read(readAgainstStock, writtenIn('en', atTheEnd));
  expect(read.map(({ name, quantity, arrived }) => [name, quantity, arrived]).sort()).toEqual([
    ['Eggs', 18_000, 12_000],
    ['Jam', 1000, 0],
  ]);
  await receive(atTheEnd);
  expect(await receive(atTheEnd)).toBeNull();
  expect(await home.inStock('Eggs')).toBe(18);

  moveTo('2027-01-09');
  await shopper.buy('Eggs', 12);
  await receive(await share());
  expect(await home.inStock('Eggs')).toBe(30);

  moveTo('2027-02-20');
  expect(await receive(atTheEnd)).toBeNull();
});

test('a second trip on one day is new', async () => {
  for (const time of ['09:00–09:20', '09:10–09:25', '17:00'])
    await receive(`Bought (2027-01-08 ${time}):\n- [x] Eggs 6`);
  expect(await home.inStock('Eggs')).toBe(12);
});

test('with no stamp, the same purchase is known for two days, unless the user says otherwise', async () => {
  for (const [day, again, eggs] of [
    ['01-08', false, 12],
    ['01-10', false, 12],
    ['01-10', true, 24],
    ['01-15', false, 36],
  ]) {
    moveTo(`2027-${day}`);
    await receive('- [x] Eggs 12', again);
    expect(await home.inStock('Eggs')).toBe(eggs);
  }
});

test('a part bought lowers the line, and after Undo can arrive again', async () => {
  await home.add('Milk', 3, 'L');
  const before = await dump(home);
  const delivery = await receive('- [x] Milk 1 L');
  expect(await home.list()).toEqual(['- Milk 2 L']);
  await home.write(undoDelivery, delivery);
  expect(await dump(home)).toEqual(before);
});

test.each([true, false])(
  'what a message still wants stays listed (the list saved first: %s)',
  async (listFirst) => {
    const message = '- Milk 2 L\n- [x] Milk 1 L';
    await home.add('Milk', 3, 'L');
    if (listFirst) await home.write(pasteToList, writtenIn('en', message));
    await receive(message);
    expect([await home.list(), await home.inStock('Milk', 'L')]).toEqual([['- Milk 2 L'], 1]);
  },
);
