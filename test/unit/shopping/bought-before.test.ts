import { undoListChange } from '@/db/shopping/add-lines';
import { listOffers } from '@/db/shopping/bought-before';
import { countToRepeat, repeatLastTrip } from '@/db/shopping/repeat';

import { dump } from '../../support/household';
import { openShopper } from '../../support/shopper';

let home;
beforeEach(async () => {
  home = await openShopper();
});

async function shopOn(day, ...lines) {
  home.clock.set(`2027-${day}`);
  for (const line of lines) await home.buy(...line);
  await home.finish();
}

test('all that was bought is offered at its last quantity, and what is due comes first', async () => {
  for (const day of ['01-02', '01-09']) await shopOn(day, ['Milk', 2, 'L']);
  await shopOn('01-16', ['Milk', 3, 'L']);
  await shopOn('01-22', ['Eggs', 12]);
  home.clock.set('2027-01-23');
  expect(await home.read(listOffers)).toMatchObject([
    { name: 'Milk', quantity: 3000, dueEvery: 7 },
    { name: 'Eggs', quantity: 12_000, dueEvery: null },
  ]);
});

test('what is in the trolley is offered once its trip is finished, or from the next day', async () => {
  await home.buy('Tea');
  expect(await home.read(listOffers)).toEqual([]);
  await home.finish();
  await home.buy('Jam');
  expect(await home.read(listOffers)).toMatchObject([{ name: 'Tea' }]);
  home.clock.set('2027-01-09');
  expect(await home.read(listOffers)).toHaveLength(2);
});

test('Repeat last trip lists what is missing of it, once, and can be undone', async () => {
  await shopOn('01-02', ['Tea']);
  await shopOn('01-09', ['Milk', 2, 'L'], ['Eggs', 12, '', { note: 'large' }]);
  await home.add('Milk', 1, 'L');
  const before = await dump(home);
  expect(await home.read(countToRepeat)).toBe(1);

  const [change] = await Promise.all([1, 2].map(() => home.write(repeatLastTrip)));
  expect((await home.list()).sort()).toEqual(['- Eggs 12 (large)', '- Milk 1 L']);
  await home.write(undoListChange, change);
  expect(await dump(home)).toEqual(before);
});

test('ticks that no trip finished are the last trip from the next day on', async () => {
  await home.buy('Eggs', 12);
  expect(await home.read(countToRepeat)).toBe(0);
  home.clock.set('2027-01-15');
  await home.write(repeatLastTrip);
  expect(await home.list()).toEqual(['- Eggs 12', '- [x] Eggs 12']);
});
