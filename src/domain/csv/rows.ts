import type { Day } from '@/utils/days';
import { memoize } from '@/utils/memoize';
import { mapSliced, type Sliced } from '@/utils/slices';

import { LIMITS } from '../limits';
import type { Money } from '../money';
import { amountIn, currenciesOf } from './amounts';
import { isNamed } from './columns';
import { HEADINGS } from './heading-words';
import type { Survey } from './layout';
import { cellOf, cellReader, type Line } from './lines';
import { currenciesNamedBy } from './money-columns';
import { type Movement, cutTo } from './movements';
import { overviewOf } from './overview';
import { type LaterFields, laterFieldsIn } from './own-export';
import { judgeOf, type Kind } from './verdicts';
import { type Payee, payeeOf } from '../payees/payee';

/** Why a row is not imported unless the user says so, in the order in which the preview lists them. */
export const REASONS = [
  'similar',
  'unclear',
  'unreadable',
  'recorded',
  'dismissed',
  'repeated',
  'currency',
  'notSpending',
  'cancelled',
  'noDate',
  'noAmount',
] as const;
export type Reason = (typeof REASONS)[number];

export interface ReadExpense {
  date: Day;
  amount: Money;
  /** The amount as its cell has it, without any fee. */
  stated: Money;
  kind: Kind;
  /** Which way the file says that it went, whatever the user makes of it. */
  incoming: boolean;
  note: string | null;
  payee: Payee;
  /** What the file calls its category. */
  category: string;
  pending: boolean;
  /** The bank's own marks on it: its number, card or time. */
  reference: string;
  /** What else, beside its cells, makes it the row that it is. */
  context: string;
  later?: LaterFields;
}

/** A row that is left out still has its expense when it could be included all the same. */
export interface ReadRow {
  line: Line;
  expense?: ReadExpense;
  reason?: Reason;
  /** It is imported, but the file leaves room for doubt about what it is. */
  doubtful?: boolean;
}

const JOINED_AMOUNT = /\D(,-?\d+\.\d\d,|;-?\d+,\d\d;)/;

/** A row for each line under the header, and a second where a line also holds a refund or a transfer's fee. */
export function* readRows(
  table: Survey,
  movements: (Movement | null)[],
  currency: string,
): Sliced<ReadRow[]> {
  const { layout, columns, header, dates } = table;
  const moved = movements.filter((movement): movement is Movement => !!movement?.amount);
  const judge = judgeOf(yield* overviewOf(moved, table));
  yield 0;

  const columnAt = (place: number | null) => columns.find(({ index }) => index === place);
  const placesOf = (words: RegExp): number[] =>
    columns.filter((column) => isNamed(column, words)).map(({ index }) => index);
  const references = placesOf(HEADINGS.reference);
  const [payer = null] = layout.note === table.notes[0] ? placesOf(HEADINGS.payer) : [];
  const creditsRefund = placesOf(HEADINGS.refunded).includes(layout.credit ?? -1);
  const isForeign = (codes: readonly string[]): boolean => codes.length > 0 && !codes.includes(currency);
  const isForeignCell = memoize((cell: string) => isForeign(currenciesOf(cell)));
  const foreignColumn = isForeign(currenciesNamedBy(columnAt(layout.amount)));

  // An unquoted separator gives a row too many cells. That is harmless only if no number follows its sole amount.
  const width = header?.cells.length ?? Infinity;
  const isShifted = ({ cells }: Line): boolean =>
    cells.length > width &&
    cells.slice(width).some(Boolean) &&
    (layout.credit !== null || cells.slice((layout.amount ?? 0) + 1).some(amountIn));

  // Two stray quotation marks on one line join its cells, and leave it too few.
  const isJoined = ({ cells }: Line): boolean =>
    !!header &&
    cells.length < width &&
    cells.slice(0, (layout.amount ?? 0) + 1).some((cell) => JOINED_AMOUNT.test(cell));

  const dateOf = cellReader(layout.date);
  const categoryOf = cellReader(layout.category);
  const rows: ReadRow[] = [];
  const whyUnread = (line: Line, row: number): Reason | undefined => {
    const movement = movements[row];
    if (!dates[row]) return /^\d/.test(dateOf(line)) ? 'unreadable' : 'noDate';
    if (!movement?.day || isShifted(line) || isJoined(line)) return 'unreadable';
    if (movement.amount === 0 && movement.fee === 0) return 'noAmount';
    if (movement.amount + movement.fee > LIMITS.amount) return 'unreadable';
    const foreign =
      foreignColumn ||
      isForeign(movement.written.currencies) ||
      (layout.currency !== null && isForeignCell(cellOf(line, layout.currency)));
    return foreign ? 'currency' : undefined;
  };

  yield* mapSliced(table.rows, (line, row) => {
    const movement = movements[row];
    const date = movement?.day;
    const unread = whyUnread(line, row);
    if (unread || !date) return rows.push({ line, reason: unread });

    const { amount, fee, returned } = movement;
    const { kind, reason, doubtful } = judge(movement);
    const incoming = kind !== 'expense';
    const paidBy = incoming && cutTo(LIMITS.memo, cellOf(line, payer));
    const written = dateOf(line);
    const category = categoryOf(line);
    const time = written.includes(':') ? (/\d:\d\d/.exec(written)?.[0] ?? '') : '';
    const feeApart = amount === 0 || (reason && reason !== 'cancelled') || (incoming && fee >= amount);
    const expense: ReadExpense = {
      date,
      amount: feeApart ? amount : incoming ? amount - fee : amount + fee,
      stated: amount,
      kind,
      incoming,
      note: paidBy || movement.note,
      payee: paidBy ? payeeOf(paidBy) : movement.payee,
      category: category && cutTo(LIMITS.name, category),
      pending: !!movement.marks.pending,
      reference:
        references.length > 0 ? time + references.map((column) => cellOf(line, column)).join('') : time,
      context: layout.year === null ? '' : date,
      later: table.own ? laterFieldsIn(line) : undefined,
    };
    if (amount > 0) rows.push({ line, expense, reason, doubtful });
    if (reason === 'cancelled' || fee + returned === 0) return;

    const addPart = (part: Kind, size: Money, why?: Reason): number => {
      const own = { kind: part, incoming: part !== 'expense', context: `${expense.context} ${part}` };
      return rows.push({ line, expense: { ...expense, ...own, amount: size, stated: size }, reason: why });
    };
    if (fee > 0 && feeApart) addPart('expense', fee);
    if (returned > 0)
      addPart(layout.credit === null || creditsRefund ? 'refund' : 'income', returned, reason);
  });
  return rows;
}
