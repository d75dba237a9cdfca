import { groupBy } from '@/utils/collections';
import { daysBetween } from '@/utils/days';
import { mapSliced, type Sliced } from '@/utils/slices';

import { amountIn } from './amounts';
import { type Column, isBlank, isNamed, mostly } from './columns';
import { HEADINGS } from './heading-words';
import { cellOf } from './lines';
import type { Movement } from './movements';

// A file of several accounts shows its transfers by its shape, whatever words it has for them.

const MOST_ACCOUNTS = 40;
const MOST_COMPARED = 50;
const DAYS_UNDER_WAY = 3;

const holdsNames = (column: Column): boolean =>
  mostly(column, (cell) => !amountIn(cell) || /^[\d -]{7,}$/.test(cell));

/** With a column for the account that paid and one for the account that got it, a row with both is a transfer. */
export function readAccountPair(movements: Movement[], columns: Column[]): void {
  const [from, to] = [HEADINGS.fromAccount, HEADINGS.toAccount].map((words) =>
    columns.find((column) => isNamed(column, words) && holdsNames(column)),
  );
  if (!from || !to || from === to) return;
  const has = ({ line }: Movement, { index }: Column): boolean => !isBlank(cellOf(line, index));
  // In double entry every row has both, and shops are accounts too.
  if (!movements.some((row) => has(row, from) && !has(row, to))) return;
  const unsigned = movements.every(({ written }) => !written.negative);
  for (const row of movements.filter((each) => has(each, to))) {
    if (has(row, from))
      row.marks = { ...row.marks, [unsigned && !row.direction ? 'moved' : 'transfer']: true };
    else if (unsigned && row.direction !== 'out') row.credited = true;
  }
}

/** Finds the rows of a list that have a row's amount, within some days of it. */
export function matcherOf(rows: Movement[], days: number): (row: Movement) => Movement[] {
  const byAmount = groupBy(rows, ({ amount }) => amount);
  const byDay = groupBy(
    [...byAmount.values()].filter(({ length }) => length > MOST_COMPARED).flat(),
    ({ day, amount }) => `${day} ${amount}`,
  );
  return ({ amount, day }) => {
    const equal = byAmount.get(amount);
    if (!equal || !day) return [];
    // An amount that is so common tells something only on the very day.
    if (equal.length > MOST_COMPARED) return byDay.get(`${day} ${amount}`)?.slice(0, MOST_COMPARED) ?? [];
    return equal.filter((other) => other.day && Math.abs(daysBetween(day, other.day)) <= days);
  };
}

/** Marks the rows that name another of the file's accounts, or whose amount arrives in one. Both together settle it, as do two legs with one name. */
export function* markOwnTransfers(spent: Movement[], others: Movement[], columns: Column[]): Sliced<void> {
  const column = columns.find((each) => isNamed(each, HEADINGS.account) && holdsNames(each));
  const accounts = new Set(column?.cells.filter((cell) => !isBlank(cell)));
  if (!column || accounts.size < 2 || accounts.size > MOST_ACCOUNTS) return;

  const accountOf = ({ line }: Movement): string => cellOf(line, column.index);
  const isPlain = ({ payee, marks }: Movement): boolean => !payee.chain && !payee.income && !marks.refund;
  const names = (cell: string, account: string): boolean =>
    cell === account || cell.endsWith(` ${account}`) || cell.includes(`'${account}'`);

  for (const [rows, opposite] of [
    [spent, others],
    [others, spent],
  ] as const) {
    const legsOf = matcherOf(opposite.filter(isPlain), DAYS_UNDER_WAY);
    yield* mapSliced(rows.filter(isPlain), (row) => {
      const own = accountOf(row);
      const legs = legsOf(row).filter((leg) => accountOf(leg) !== own && accounts.has(accountOf(leg)));
      const { cells } = row.line;
      const isSure = (leg: Movement): boolean =>
        leg.payee.key === row.payee.key || cells.some((cell) => names(cell, accountOf(leg)));
      if (legs.some(isSure)) row.marks = { ...row.marks, moved: true };
      else if (
        legs.length > 0 ||
        (!row.payee.expense && cells.some((cell) => cell !== own && accounts.has(cell)))
      )
        row.marks = { ...row.marks, transfer: true };
    });
  }
}
