import { emptyReference, MOST_MONEY, refuseIf, serial } from './basics';
import { addDue, duesOf } from './bills';
import { addTasks } from './chores';
import { ageTrash } from './clock';
import { balanceOf, checkJars } from './savings';

export const DECIMALS = { JPY: 0, EUR: 2, USD: 2, KWD: 3 };

const MONEY = {
  items: 'price',
  expenses: 'amount',
  rules: 'limit',
  openings: 'opening',
  bills: 'amount',
  dues: 'amount',
  repayments: 'amount',
  jars: 'goal',
  moves: 'amount',
  cravings: 'price',
  repairs: 'cost',
};

export function catchUp(ref) {
  addDue(ref);
  ageTrash(ref);
  addTasks(ref);
}

/** Face values stay. They round half up, and never to 0. */
export function changeCurrency(ref, currency) {
  const [from, to] = [10 ** ref.decimals, 10 ** DECIMALS[currency]];
  const rules = Object.values(ref.budgets).flat();
  const records = { ...ref, rules, openings: rules, dues: duesOf(ref).map(([, due]) => due) };
  for (const [kind, field] of Object.entries(MONEY)) {
    for (const record of Object.values(records[kind]).filter((one) => one[field])) {
      const size = Math.max(1, Math.round((Math.abs(record[field]) * to) / from));
      refuseIf(size > MOST_MONEY);
      record[field] = Math.sign(record[field]) * size;
    }
  }
  for (const jarId of Object.keys(ref.jars).filter((id) => balanceOf(ref, id) < 0)) {
    ref.moves.push({
      jarId,
      amount: -balanceOf(ref, jarId),
      date: ref.today,
      note: null,
      transfer: serial(),
    });
  }
  checkJars(ref);
  ref.decimals = DECIMALS[currency];
}

export function exportBackup(ref) {
  ref.backup = JSON.stringify({ ...ref, today: undefined, backup: undefined });
}

export function restoreBackup(ref) {
  catchUp(Object.assign(ref, { monthStart: 1 }, JSON.parse(ref.backup)));
}

export const eraseAll = (ref) =>
  void Object.assign(ref, emptyReference(), { began: ref.today, monthStart: 1 });
