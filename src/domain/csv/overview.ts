import type { Sliced } from '@/utils/slices';

import type { Money } from '../money';
import { markOwnTransfers } from './accounts';
import type { Direction } from './cell-words';
import { isNamed } from './columns';
import { flowReader, isCardOrList } from './flows';
import { HEADINGS } from './heading-words';
import type { Survey } from './layout';
import type { Movement } from './movements';
import { isOutgoing } from './spending';

/** What a table is like as a whole, for each of its rows to be judged against. */
export interface Overview {
  table: Survey;
  flowOf(row: Movement): Direction | undefined;
  spent: Movement[];
  others: Movement[];
  /** Those of the spent rows whose amount also came in. */
  mirrored: Movement[];
  /** The most that was paid to each payee from whom money also came. */
  dearest: Map<string, Money>;
  /** The most that went out at once. */
  largest: Money;
  /** It is a card's statement or a list of costs, though some money came in. */
  onlySpends: boolean;
  /** It has what only a bank's own statement has, such as a balance. */
  isBank: boolean;
  /** Money can leave it for the household's other accounts. */
  isAccount: boolean;
  /** Neither a sign nor a type tells money in from money out. */
  unsigned: boolean;
  /** Its direction column is one of types, and not of categories. */
  hasTypes: boolean;
  /** Its word for money going out is "Expense", as a tracker's is. */
  namesExpenses: boolean;
}

const EXPENSE = /^(exp(ense|\b)|ausgabe|d[eé]pense|gasto|支出|지출)/i;

export function* overviewOf(movements: Movement[], table: Survey): Sliced<Overview> {
  const { columns, layout } = table;
  const spending = layout.spending ?? 'all';
  const flowOf = flowReader(movements, spending);
  const spent: Movement[] = [];
  const others: Movement[] = [];
  movements.forEach((row) => (flowOf(row) === 'out' ? spent : others).push(row));
  yield 0;
  if (!table.own) yield* markOwnTransfers(spent, others, columns);

  const cameIn = new Set(others.map(({ amount }) => amount));
  const dearest = new Map(others.map(({ payee }) => [payee.key, 0]));
  for (const { payee, amount } of dearest.size > 0 ? spent : []) {
    if (amount > (dearest.get(payee.key) ?? amount)) dearest.set(payee.key, amount);
  }
  const hasTypes = columns.some(
    (column) => column.index === layout.direction && !isNamed(column, HEADINGS.category),
  );
  const onlySpends = others.length > 0 && isCardOrList(movements, others, table, spending);
  const isBank =
    table.account === 'bank' ||
    columns.some((column) => isNamed(column, HEADINGS.balance, HEADINGS.ofAccount));
  return {
    ...{ table, flowOf, spent, others, dearest, hasTypes, onlySpends, isBank },
    mirrored: others.length > 0 ? spent.filter(({ amount }) => cameIn.has(amount)) : [],
    largest: spent.reduce((most, { amount }) => (amount > most ? amount : most), 0),
    isAccount: !onlySpends && table.account !== 'card' && (isBank || others.length > 0),
    unsigned:
      layout.credit === null &&
      (spending === 'direction'
        ? !hasTypes && !spent[0]?.written.negative
        : spending === 'positive' && others.length === 0),
    namesExpenses: hasTypes && EXPENSE.test(spent.find(isOutgoing)?.word ?? ''),
  };
}
