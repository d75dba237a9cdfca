import { trashExpenses } from '@/db/ledger/trash';
import { getRepair, listRepairsOf, moveRepair, saveRepair } from '@/db/records/repairs';
import { readAgenda } from '@/db/reminder/agenda';
import { untickLine } from '@/db/shopping/ticks';
import { restoreSnapshot } from '@/db/snapshot';
import { deleteItem, restoreItem } from '@/db/stock/delete-item';
import { mergeItem } from '@/db/stock/save-item';
import { getLastBoughtOn, getPapers, listRepairable } from '@/db/warranty/papers';
import { spentOn } from '@/domain/records/repair';
import { yearsAfter } from '@/domain/warranty';
import { switchLanguage } from '@/i18n/i18n';
import { reminderPlanner, turnReminderOn } from '@/workflows/plan-reminder';

import { dump } from '../../support/household';
import { openShopper } from '../../support/shopper';
import { openPantry } from '../../support/stock';

const repair = (id, itemId, more = {}) => ({
  id,
  itemId,
  title: id,
  status: 'open',
  openedOn: '2027-01-02',
  ...more,
});

async function withWasher() {
  const home = await openPantry();
  await home.add('Apples', '', 1000);
  await home.add('Washer', '', 1000, { note: 'SN-4471', warrantyUntil: '2027-06-30', photos: ['till.jpg'] });
  await home.write(saveRepair, repair('Leak', 'Washer', { cost: 4000 }));
  return home;
}

test('years count from the day of purchase, and from a leap day to the end of February', () => {
  expect(yearsAfter('2026-03-03', 2)).toBe('2028-03-03');
  expect(yearsAfter('2028-02-29', 1)).toBe('2029-02-28');
});

test('the reminder names a warranty on one day only, though the app stays closed for months', async () => {
  switchLanguage('en');
  const home = await openPantry();
  await home.add('Washer', '', 1000, { warrantyUntil: '2027-06-30' });
  await turnReminderOn(home);
  await reminderPlanner(home)();
  const days = ['2027-05-30', '2027-05-31', '2027-06-01', '2027-06-30'];
  expect(days.map((day) => home.services.reminders.on(day)?.body)).toEqual([
    undefined,
    'Washer: warranty ends in 30 days',
    undefined,
    undefined,
  ]);
  expect(home.services.reminders.on('2027-05-31').link).toContain('items/stock');
});

test.each([
  ['2027-04-30', []],
  ['2027-05-01', ['2027-05-31']],
  ['2027-05-31', ['2027-05-31']],
  ['2027-06-01', ['2027-06-30']],
  ['2027-07-01', []],
])('on %s Upcoming lists a warranty that ends on 30 June under %j', async (today, days) => {
  const home = await withWasher();
  home.clock.set(today);
  expect((await home.read(readAgenda)).entries.map(({ day }) => day)).toEqual(days);
});

test('a repair offers things that last first, and finds one by its serial number', async () => {
  const home = await withWasher();
  const offered = async (typed) => (await home.read(listRepairable, typed, 9)).map(({ name }) => name);
  expect(await offered('')).toEqual(['Washer', 'Apples']);
  expect(await offered('sn-4471')).toEqual(['Washer']);
});

test('only finished repairs count as spent, and finishing one keeps its item', async () => {
  const home = await withWasher();
  await home.write(saveRepair, repair('Door', 'Washer', { status: 'done', cost: 8500 }));
  expect(spentOn(await home.read(listRepairsOf, 'Washer'))).toBe(8500);
  await home.write(moveRepair, { id: 'Leak', status: 'open' }, 'done');
  expect(spentOn(await home.read(listRepairsOf, 'Washer'))).toBe(12_500);
});

test('a deleted item leaves its repairs, and Undo ties them to it again', async () => {
  const home = await withWasher();
  const before = await dump(home);
  const deleted = await home.write(deleteItem, 'Washer');
  await home.write(saveRepair, repair('Leak', 'Washer', { cost: 4000 }));
  expect((await home.read(getRepair, 'Leak')).itemId).toBeNull();
  await home.write(restoreItem, deleted);
  expect(await dump(home)).toEqual(before);
});

test('a merge keeps the repairs, warranty, notes and photos of both, or is refused', async () => {
  const home = await withWasher();
  await home.add('Machine', '', 1000, { note: 'Filter 12', photos: ['plate.jpg'] });
  const before = await dump(home);
  const snapshot = await home.write(mergeItem, await home.edited('Washer', { name: 'Machine' }));
  expect(await home.read(getPapers, (await home.read(getRepair, 'Leak')).itemId)).toEqual({
    name: 'Machine',
    note: 'Filter 12 · SN-4471',
    warrantyUntil: '2027-06-30',
    photos: ['plate.jpg', 'till.jpg'],
  });
  await home.write(restoreSnapshot, snapshot);
  expect(await dump(home)).toEqual(before);

  const crowded = await home.edited('Washer', {
    name: 'Machine',
    photos: [...'abcdef'].map((id) => `${id}.jpg`),
  });
  await expect(home.write(mergeItem, crowded)).rejects.toThrow('warranty.tooMuchToMerge');
});

test('an item has the receipt of the trip that bought it, while that expense is in the ledger', async () => {
  const home = await openShopper();
  await home.buy('Kettle');
  await expect(home.finish({}, { photos: ['till.jpg'] })).rejects.toThrow('photos.needsTotal');
  const { expense } = await home.finish({}, { receipt: 2999, photos: ['till.jpg'] });
  const { id } = await home.item('Kettle');
  expect(await home.read(getLastBoughtOn, id)).toBe('2027-01-08');
  expect((await home.read(getPapers, id)).photos).toEqual(['till.jpg']);
  await home.write(trashExpenses, [expense.id]);
  expect((await home.read(getPapers, id)).photos).toEqual([]);
});

test('unticking the line that made an item leaves it once a repair names it', async () => {
  const home = await openShopper();
  const line = await home.buy('Kettle');
  const { id } = await home.item('Kettle');
  await home.write(saveRepair, repair('Lid', id));
  await home.write(untickLine, line);
  expect((await home.read(getRepair, 'Lid')).itemId).toBe(id);
});
