import { exportBackup, noteBackedUp } from '@/workflows/backup/export';
import { rebuildFromBackup } from '@/workflows/backup/recover';
import { restoreBackup } from '@/workflows/backup/restore';
import { catchUp } from '@/workflows/catch-up';
import { changeCurrency } from '@/workflows/change-currency';
import { eraseAll, eraseDamagedFile } from '@/workflows/erase-all';
import { startUp } from '@/workflows/start-up';

import { staged } from '../../../support/backups';
import { daysFrom, plusDays } from '../reference/basics';
import * as household from '../reference/household';
import { nothing } from '../user';

const FIRST_START = '2027-01-08';

/** By days or weeks in either direction, and now and then years off, from where it soon comes back. */
function moveClock(user) {
  const isYearsOff = Math.abs(daysFrom(FIRST_START, user.today())) > 700;
  const near = user.pick([
    user.day(1, 1),
    user.day(-3, 8),
    user.day(-35, 35),
    user.day(-31, -30),
    user.day(30, 31),
  ]);
  const next = user.chance(0.06) ? plusDays(FIRST_START, user.pick([-1500, 1140])) : near;
  user.home.clock.set(isYearsOff ? plusDays(FIRST_START, user.int(0, 400)) : next);
}

const theLastBackup = ({ home: { services }, pick }) =>
  staged(services, pick(services.backups.shared.slice(-1)).bytes);

function start({ services }) {
  return startUp(services, (skipped) => {
    throw skipped;
  });
}

export const CLOCK = [
  { workflow: catchUp, choose: moveClock, args: nothing, effect: household.catchUp },
  { workflow: startUp, run: start, endsUndo: true, odds: 0.2, choose: moveClock, effect: household.catchUp },
];

export const WHOLE_DATA = [
  {
    workflow: noteBackedUp,
    run: async (home) => noteBackedUp(home, await exportBackup(home)),
    effect: household.exportBackup,
  },
  {
    workflow: restoreBackup,
    endsUndo: true,
    odds: 0.2,
    choose: theLastBackup,
    effect: household.restoreBackup,
  },
  {
    workflow: rebuildFromBackup,
    run: ({ services }, preview) => rebuildFromBackup(services, preview),
    replacesFile: true,
    endsUndo: true,
    odds: 0.05,
    choose: theLastBackup,
    effect: household.restoreBackup,
  },
  {
    workflow: changeCurrency,
    endsUndo: true,
    choose: (user) => user.pick(Object.keys(household.DECIMALS)),
    effect: household.changeCurrency,
  },
  { workflow: eraseAll, endsUndo: true, odds: 0.02, args: nothing, effect: household.eraseAll },
  {
    workflow: eraseDamagedFile,
    run: ({ services }) => eraseDamagedFile(services),
    replacesFile: true,
    endsUndo: true,
    odds: 0.01,
    effect: household.eraseAll,
  },
];
