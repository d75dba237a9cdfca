import { deleteCategory } from '@/db/categories';
import { restoreSnapshot } from '@/db/snapshot';
import { answerFilingOffer, listFilingOffer } from '@/db/stock/filing';

import { dump } from '../../support/household';
import { openShopper } from '../../support/shopper';

let home;
const offered = () => home.read(listFilingOffer, 'en');
beforeEach(async () => {
  home = await openShopper();
  for (const name of ['Milk', 'Shampoo', 'Zorblat']) await home.count(name);
  await home.buy('Bread');
});

test('known goods that await no trip are offered, filed and unfiled again by Undo', async () => {
  const [offer, before] = [await offered(), await dump(home)];
  expect(offer).toMatchObject([
    { name: 'Milk', categoryId: 'dairy', placeId: 'fridge' },
    { name: 'Shampoo', categoryId: 'toiletries', placeId: null },
  ]);
  const filed = await home.write(answerFilingOffer, offer, true);
  expect([await home.item('Milk'), await offered()]).toMatchObject([offer[0], []]);
  await home.write(restoreSnapshot, filed);
  expect(await dump(home)).toEqual(before);
});

test('declined, it is not made again', async () => {
  await home.write(answerFilingOffer, await offered(), false);
  expect([(await home.item('Milk')).categoryId, await offered()]).toEqual([null, []]);
});

test('it never points at a deleted category or place', async () => {
  await home.write(deleteCategory, { id: 'toiletries', scope: 'item' }, null);
  await home.write(deleteCategory, { id: 'fridge', scope: 'place' }, null);
  expect(await offered()).toMatchObject([{ name: 'Milk', placeId: null }]);
});
