import { deleteBill, pauseBill, restoreBill, undoPause } from '@/db/bills/bills';
import { getBill, listBillsDue } from '@/db/bills/due';
import { reopenBills, skipBills } from '@/db/bills/settling';
import { deleteCategory } from '@/db/categories';
import { findViolations } from '@/db/invariants/violations';
import { doChoreToday, listTodaysTasks, takeTasksBack } from '@/db/records/chore-tasks';
import { deleteJar, listJars, restoreJar, saveJar } from '@/db/savings/jars';
import { saveMove } from '@/db/savings/moves';
import { addLines, undoListChange } from '@/db/shopping/add-lines';
import { editLine, removeLine, stepLine } from '@/db/shopping/edit-lines';
import { untickLine } from '@/db/shopping/ticks';
import { deleteItem, restoreItem } from '@/db/stock/delete-item';
import { mergeItem, saveItem } from '@/db/stock/save-item';
import { takeStock, undoStocktake } from '@/db/stock/stocktake';

import { dump } from '../../support/household';
import { goods, openShopper } from '../../support/shopper';
import { itemDraft } from '../../support/stock';
import { openBilledHousehold } from '../bills/billing';
import { add } from '../reminder/support';

// Each Undo here comes after another write, which a short random run seldom arranges.

let home;
beforeEach(async () => {
  home = await openShopper();
});

const renamed = async (from, name) => ({ ...(await home.item(from)), name, expiryDate: null });

test.each([
  ['a step up', (id) => home.write(stepLine, id, 1000), '- Milk 2'],
  ['a step down', (id) => home.write(stepLine, id, -1000), '- Milk 1'],
  ['a new name', (id) => home.write(editLine, id, { name: 'Oat milk' }), '- Oat milk 1'],
])('Undo of 2 more on a line of 1 takes back only those after %s', async (_, between, line) => {
  await home.add('Milk', 1);
  const change = await home.write(addLines, [goods('Milk', 2)]);
  await between(change.made[0].id);
  await home.write(undoListChange, change);
  expect(await home.list()).toEqual([line]);
});

test('a line that is unticked after its item was renamed takes the new name', async () => {
  const id = await home.buy('Mlik', 2);
  await home.write(saveItem, await renamed('Mlik', 'Milk'));
  await home.write(untickLine, id);
  expect(await home.list()).toEqual(['- Milk 2']);
});

test('Undo of a stocktake returns what both items lost after they were merged', async () => {
  await home.write(takeStock, [goods('Tea', 5), goods('Teas', 7)]);
  const stocktake = await home.write(takeStock, [goods('Tea', 1), goods('Teas', 1)]);
  await home.write(mergeItem, await renamed('Teas', 'Tea'));
  await home.write(undoStocktake, stocktake);
  expect(await home.inStock('Tea')).toBe(12);
});

test('an item that a stocktake made with quantity 0 goes with that Undo, and not with a tick’s', async () => {
  const before = await dump(home);
  await home.write(undoStocktake, await home.count('Salt', 0));
  expect(await dump(home)).toEqual(before);

  await home.count('Salt', 0);
  await home.write(untickLine, await home.buy('Salt'));
  expect(await home.inStock('Salt')).toBe(0);
});

test('an item, a line and a bill come back after their categories were deleted', async () => {
  await home.write(saveItem, itemDraft('Milk', '', 1000, { categoryId: 'dairy', placeId: 'fridge' }));
  await home.write(add.bill, 'Rent', 1);
  const line = await home.write(removeLine, await home.add('Milk', 2, '', { categoryId: 'dairy' }));
  const [item, bill] = [await home.write(deleteItem, 'Milk'), await home.write(deleteBill, 'Rent')];
  await home.write(deleteCategory, { id: 'dairy', scope: 'item' }, null);
  await home.write(deleteCategory, { id: 'housing', scope: 'expense' }, null);

  await home.write(undoListChange, line);
  await home.write(restoreItem, item);
  await home.write(restoreBill, bill);
  expect(await home.list()).toEqual(['- Milk 2']);
  expect(await home.item('Milk')).toMatchObject({ categoryId: null, placeId: 'fridge' });
  expect(await home.read(getBill, 'Rent')).toMatchObject({ categoryId: 'uncategorized' });
});

test('a jar that comes back after the other half of its transfer was edited leaves data that can be imported', async () => {
  const move = (id, jarId, amount) => ({ id, jarId, amount, date: '2027-01-08', note: null });
  await home.write(saveJar, { id: 'trip', name: 'Trip', goal: null });
  await home.write(saveMove, move('saved', 'trip', 100));
  await home.write(saveMove, move('moved', 'reward', 30), 'trip');
  const removed = await home.write(deleteJar, { id: 'trip' });
  await home.write(saveMove, move('moved', 'reward', 45));
  await home.write(restoreJar, removed);

  expect(await home.read(findViolations)).toEqual([]);
  expect((await home.read(listJars)).map(({ balance }) => balance)).toEqual([0, 45, 70]);
});

test.each([
  ['paused', pauseBill, undoPause],
  ['deleted', deleteBill, restoreBill],
])('a bill that is %s before midnight and brought back after it is due', async (_, write, undo) => {
  const billed = await openBilledHousehold();
  await billed.saveRent({ dayOfMonth: 9 });
  const result = await billed.write(write, 'rent');
  await billed.openOn('2027-01-09');
  await billed.write(undo, result);
  expect(await billed.waitingDays()).toEqual(['2027-01-09']);
});

test('Undo of an early skip makes the bill wait if its day has since been moved to one that has come', async () => {
  const billed = await openBilledHousehold();
  await billed.saveRent({ dayOfMonth: 29 });
  const skipped = await billed.write(skipBills, await billed.read(listBillsDue, '2027-01-31'));
  await billed.saveRent({ dayOfMonth: 6 });
  await billed.write(reopenBills, skipped);
  expect(await billed.waitingDays()).toEqual(['2027-01-06']);
});

test('Undo of "Do today" leaves a chore that an edit has since made due', async () => {
  await home.write(add.chore, 'Bins', { startsOn: '2027-01-09' });
  const added = await home.write(doChoreToday, { id: 'Bins' });
  await home.write(add.chore, 'Bins');
  await home.write(takeTasksBack, added);
  expect(await home.read(listTodaysTasks)).toMatchObject([{ title: 'Bins', done: false }]);
});
