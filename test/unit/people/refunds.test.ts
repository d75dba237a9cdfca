import { editExpense } from '@/db/ledger/expenses';
import { shareEntries } from '@/db/people/sharing';
import { getStats } from '@/db/stats/stats';
import { NOT_SHARED } from '@/domain/people/sharing';

import { balancesIn, openFlat, paidBy } from './flat';
import { dump } from '../../support/household';
import { spend } from '../ledger/spend';

async function partlyRefunded(ofExpense = {}, ofRefund = ofExpense) {
  const home = await openFlat();
  const [lamp] = await spend(home, { amount: 9000, ...ofExpense });
  await spend(home, { amount: 3000, refund: true, refundOf: lamp.id, ...ofRefund });
  return { home, id: lamp.id, edit: (changes) => home.write(editExpense, { ...lamp, ...changes }) };
}

test('a refund follows its expense when that is shared, filed anew or no longer shared', async () => {
  const { home, edit } = await partlyRefunded();
  await edit({ ...paidBy('ben'), categoryId: 'household' });
  expect(await balancesIn(home)).toEqual([-2000, 4000, -2000]);
  expect(await home.read(getStats, { unit: 'month', month: '2027-01' })).toMatchObject({
    ranking: [{ category: { id: 'household' }, total: 6000 }],
  });
  await edit(NOT_SHARED);
  expect(await balancesIn(home)).toEqual([0, 0, 0]);
});

test('one that went to someone else stays theirs when the payer is corrected', async () => {
  const { home, edit } = await partlyRefunded(paidBy('ana'), paidBy('cleo'));
  await edit(paidBy('ben'));
  expect(await balancesIn(home)).toEqual([-2000, 7000, -5000]);
});

test.each([
  ['followed it', {}],
  ['was shared that way already', paidBy('ben')],
])('sharing a selected expense and undoing that is right for a refund that %s', async (_, ofRefund) => {
  const { home, id } = await partlyRefunded({}, ofRefund);
  const before = await dump(home);
  const undo = await home.write(shareEntries, [{ id, ...paidBy('ben') }]);
  expect(await balancesIn(home)).toEqual([-2000, 4000, -2000]);
  await home.write(shareEntries, undo);
  expect(await dump(home)).toEqual(before);
});
