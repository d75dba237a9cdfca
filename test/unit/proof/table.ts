import { RuleError } from '@/domain/rule-error';

import { BILLS } from './actions/bills';
import { CHORES } from './actions/chores';
import { CLOCK, WHOLE_DATA } from './actions/household';
import { LEDGER } from './actions/ledger';
import { PEOPLE } from './actions/people';
import { RECORDS } from './actions/records';
import { REPAIRS } from './actions/repairs';
import { CRAVINGS, JARS } from './actions/savings';
import { CATEGORIES, REMINDER } from './actions/settings';
import { SHOPPING } from './actions/shopping';
import { STOCK } from './actions/stock';
import { WARDROBE } from './actions/wardrobe';

/**
 * A row of the table is one thing that changes data.
 *
 * - `write` or `workflow` is the app's function, and `undo` the write that its toast offers.
 * - `choose(user)` decides what to do it to, and `args(choice)` makes the arguments of that.
 * - `effect(ref, choice)` does the same to the reference. With none, nothing that it holds may change.
 * - `everyTapCounts`: done twice, it has two effects.
 * - `endsUndo`: the app takes an earlier Undo away.
 * - `untilNextWrite`: its own Undo is taken away by whatever follows.
 * - `replacesFile`: the app starts again after it.
 * - `odds` below 1 make it rarer in a random run.
 */
const completed = (row) => ({
  name: (row.write ?? row.workflow).name,
  run: (home, ...args) => (row.write ? home.write(row.write, ...args) : row.workflow(home, ...args)),
  choose: () => null,
  args: (choice) => [choice],
  effect: () => {},
  odds: 1,
  ...row,
});

/** Actions that work on the same records. */
export const PARTS = Object.fromEntries(
  Object.entries({
    items: [...STOCK, ...SHOPPING],
    ledger: LEDGER,
    bills: BILLS,
    people: PEOPLE,
    jars: JARS,
    cravings: CRAVINGS,
    repairs: REPAIRS,
    chores: CHORES,
    records: [...RECORDS, ...WARDROBE],
    household: [...REMINDER, ...WHOLE_DATA],
    categories: CATEGORIES,
    clock: CLOCK,
  }).map(([part, rows]) => [part, rows.map(completed)]),
);

export const ACTIONS = Object.values(PARTS).flat();

const isEmptyList = (value) => Array.isArray(value) && value.length === 0;

/** A write that found nothing to do shows no toast, so the Undo before it stays. */
export const offersUndo = (action, result) =>
  Boolean(action.undo && result && !Object.values(result).every(isEmptyList));

/** Null for a refusal. Any other failure is a fault. */
export const outcomeOf = (running) =>
  running.then(
    (result) => ({ result }),
    (error) => (error instanceof RuleError ? null : Promise.reject(error)),
  );
