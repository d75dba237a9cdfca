import { saveBill } from '@/db/bills/bills';
import { listDues } from '@/db/bills/due';
import { confirmBills } from '@/db/bills/settling';
import { archivePerson, countEverybodysChores, listPeople, savePerson } from '@/db/people/people';
import { suggestRota } from '@/db/people/turns';
import { listChores, saveChore } from '@/db/records/chores';
import { typicalPayment } from '@/domain/bills/bill';
import { catchUp } from '@/workflows/catch-up';

import { balancesIn, openFlat } from './flat';

const DEV = { id: 'dev', name: 'Dev', colour: 'pink', me: false };
const MONTHLY = { kind: 'other', categoryId: 'housing', dayOfMonth: 1, intervalMonths: 1 };
const DAILY = { cycle: 'daily', every: 1, weekdays: [], monthDay: null, startsOn: '2027-01-08' };

let home;
beforeEach(async () => {
  home = await openFlat();
});

const addBill = (firstMonth, more) =>
  home.write(saveBill, { ...MONTHLY, id: 'bill', name: 'Internet', amount: 9000, firstMonth, ...more });
const addChore = (id, rota) => home.write(saveChore, { ...DAILY, id, title: id, rota });

async function confirmAllOn(day) {
  home.clock.set(day);
  await catchUp(home);
  const payments = (await home.read(listDues, day)).map((due) => typicalPayment(due, day));
  await home.write(confirmBills, payments);
}

describe('when Dev takes the room of Cleo, who paid the internet', () => {
  async function swapOn(day) {
    await addBill('2027-02', { paidBy: 'cleo' });
    home.clock.set(day);
    await home.write(archivePerson, { id: 'cleo' });
    await home.write(savePerson, DEV);
  }
  // Of Ana, Ben, Dev and Cleo. Cleo paid February for the old three, and Ana March for the new.
  const AFTER_MARCH = [3000, -6000, -3000, 6000];

  test('a bill that was waiting is still hers, and the next is his', async () => {
    await swapOn('2027-02-15');
    await confirmAllOn('2027-03-01');
    expect(await balancesIn(home)).toEqual(AFTER_MARCH);
  });

  test('saving a newcomer twice keeps the day on which they came', async () => {
    await swapOn('2027-02-15');
    const [, , dev] = await home.read(listPeople);
    await home.write(savePerson, { ...dev, joinedOn: null });
    expect((await home.read(listPeople))[2].joinedOn).toBe('2027-02-15');
  });

  test('a move that was entered late can be given its true day', async () => {
    await swapOn('2027-03-04');
    const [, , dev, cleo] = await home.read(listPeople);
    await home.write(savePerson, { ...dev, joinedOn: '2027-03-01' });
    await home.write(savePerson, { ...cleo, leftOn: '2027-03-01' });
    await confirmAllOn('2027-03-04');
    expect(await balancesIn(home)).toEqual(AFTER_MARCH);
    await expect(home.write(savePerson, { ...cleo, joinedOn: '2027-04-01' })).rejects.toThrow(
      'people.leftFirst',
    );
  });
});

test('someone added in the first week has always lived here', async () => {
  await addBill('2027-01', { amount: 8000 });
  home.clock.set('2027-01-12');
  await home.write(savePerson, DEV);
  await confirmAllOn('2027-01-12');
  expect(await balancesIn(home)).toEqual([6000, -2000, -2000, -2000]);
});

test.each([
  [true, ['ben', 'cleo', 'ana', 'dev']],
  [false, ['ben', 'cleo', 'ana']],
])(
  'a newcomer joins only the turns that everybody takes, and only if asked to: %s',
  async (joinsTurns, rota) => {
    const rotas = { bins: ['ben', 'cleo', 'ana'], car: ['ana', 'ben'], plants: ['cleo'] };
    for (const chore of Object.entries(rotas)) await addChore(...chore);
    expect(await home.read(countEverybodysChores)).toBe(1);
    await home.write(savePerson, { ...DEV, joinsTurns });
    expect((await home.read(listChores)).map((chore) => chore.rota)).toEqual([rota, rotas.car, rotas.plants]);
  },
);

test('each new chore by turns starts with someone else', async () => {
  const starters = [];
  for (const id of ['bath', 'bins', 'floor', 'oven']) {
    const rota = await home.read(suggestRota);
    await addChore(id, rota);
    starters.push(rota[0]);
  }
  expect(starters).toEqual(['ana', 'ben', 'cleo', 'ana']);
});
