import { expect, test } from './app';
import { chooseBackup, replaceAllData } from './backup-page';
import { backupOf } from '../../dev/bench/data/backup';
import { diceFor } from '../../dev/bench/data/dice';
import { makeItems, makePieces, openLineFor } from '../../dev/bench/data/items';
import { makeBills, makeCravings, makeExpenses } from '../../dev/bench/data/money';
import { makeChores, makeDates, makeNotes, makeRepairs } from '../../dev/bench/data/records';

const TODAY = '2027-01-08';
/** Many screenfuls of every list. */
const COUNT = 150;

const LISTS = {
  Items: ['Shopping', 'Stock', 'Wardrobe'],
  Money: ['Ledger', 'Bills', 'Cravings'],
  Records: ['Dates', 'Notes', 'Repairs', 'Chores'],
};

function longLists() {
  const dice = diceFor(1);
  const items = makeItems(dice, COUNT);
  return {
    items,
    lines: items.map((item, index) => openLineFor(dice, item, index)),
    pieces: makePieces(dice, COUNT),
    expenses: makeExpenses(dice, TODAY, COUNT),
    bills: makeBills(dice, TODAY, COUNT).map((bill) => ({ ...bill, firstMonth: '2027-01' })),
    cravings: makeCravings(dice, COUNT),
    dateEvents: makeDates(dice, TODAY, COUNT),
    notes: makeNotes(dice, TODAY, COUNT),
    repairs: makeRepairs(dice, TODAY, COUNT),
    chores: makeChores(dice, TODAY, COUNT),
  };
}

const scrollTo = (screen, top) =>
  screen.evaluate((main, y) => {
    const list = [...main.querySelectorAll('div')].find(
      (box) => box.scrollHeight > box.clientHeight && getComputedStyle(box).overflowY === 'auto',
    );
    if (list) list.scrollTop = y;
    return list?.scrollTop;
  }, top);

/** How far each mounted button is from the top of the window, in window heights. */
const placesOf = (screen) =>
  screen
    .getByRole('button')
    .evaluateAll((all) => all.map((one) => one.getBoundingClientRect().y / innerHeight));

test('a long list mounts only the rows near the screen, also when scrolled or covered', async ({
  app,
  page,
}) => {
  await app.open('/settings/backup');
  await chooseBackup(app, Buffer.from(await backupOf(longLists())));
  await replaceAllData(app);
  await app.press('Back');

  for (const [tab, segments] of Object.entries(LISTS)) {
    for (const segment of segments) {
      await app.goTo(tab, segment);
      await expect.poll(() => scrollTo(app.screen, 3000), { message: segment }).toBe(3000);
      await expect(async () => {
        const places = await placesOf(app.screen);
        const inView = places.filter((place) => place > 0.4 && place < 0.9);
        expect(inView.length, segment).toBeGreaterThan(0);
        expect(places.length, segment).toBeLessThan(6 * inView.length);
      }).toPass({ timeout: 15_000 });
    }
  }

  const chores = page.locator('button').filter({ hasText: /Chore \d/ });
  const mounted = await chores.count();
  await app.press('Add');
  await app.fill({ Title: 'Dishes' });
  expect(await chores.count()).toBeLessThan(2 * mounted);
});
