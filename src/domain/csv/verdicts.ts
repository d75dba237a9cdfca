import { groupBy } from '@/utils/collections';

import { isNamed } from './columns';
import { flowReader, isCardOrList } from './flows';
import { HEADINGS } from './heading-words';
import type { Spending, Survey } from './layout';
import type { Movement } from './movements';
import { isOutgoing, soundsEarned } from './spending';
import type { Treatment } from '../payees/rule';

export type Kind = Exclude<Treatment, 'skip'>;

/** What a row is, or would be if the user included it, and why it is left out. */
export interface Verdict {
  kind: Kind;
  reason?: 'cancelled' | 'notSpending' | 'unclear';
}

const EXPENSE = /^(exp(ense|\b)|ausgabe|d[eé]pense|gasto|支出|지출)/i;
/** A transfer to such a payee pays a bill. */
const BILLED = ['housing', 'utilities', 'education', 'children', 'health'];
/** The same amount back from the same payee, within so many lines, reverses the payment. */
const NEAR_LINES = 30;
const NO_PURCHASE =
  /tax|steuer|finanzamt|impot|hacienda|\birs\b|hmrc|cash ?back|reward|還付|退[税稅]|奖励|返现|回饋|キャッシュバック|캐시백/i;

/** Judges each of a table's rows, by its own words and by the rows around it. */
export function judgeOf(
  movements: Movement[],
  table: Survey,
  spending: Spending,
): (row: Movement) => Verdict {
  const flowOf = flowReader(movements, spending);
  const flows = movements.map(flowOf);
  const spent = movements.filter((_, row) => flows[row] === 'out');
  const others = movements.filter((_, row) => flows[row] !== 'out');
  const cameBack = new Set(others.map(({ amount }) => amount));
  const spentAs = groupBy(
    spent.filter(({ amount }) => cameBack.has(amount)),
    ({ amount }) => amount,
  );
  const dearest = new Map(others.map(({ payee }) => [payee.key, 0]));
  spent.forEach(
    ({ payee, amount }) => amount > (dearest.get(payee.key) ?? amount) && dearest.set(payee.key, amount),
  );

  const boughtFrom = new Set(spent.filter(({ marks }) => marks.purchase).map(({ payee }) => payee.key));

  const credits = table.columns.find(({ index }) => index === table.layout.credit);
  const onlySpends = others.length > 0 && isCardOrList(movements, others, table, spending);
  const unsigned = spending === 'positive' && spent.length === movements.length && !credits;
  // In a tracker's three types, "Transfer" is between accounts. Among a bank's many it may be the rent.
  const plainTypes = movements.every(({ direction }) => direction) && spent.some(isOutgoing);
  const hasTypes = table.columns.some(
    (column) => column.index === table.layout.direction && !isNamed(column, HEADINGS.category),
  );
  const namesExpenses = hasTypes && EXPENSE.test(spent.find(isOutgoing)?.word ?? '');

  const purchasesLike = ({ amount, payee }: Movement): Movement[] =>
    spentAs
      .get(amount)
      ?.slice(0, 100)
      .filter((other) => other.payee.key === payee.key && payee.key) ?? [];

  const isTypedRefund = ({ direction }: Movement): boolean => direction === 'refund' && hasTypes;

  /** Whether money that came in is a refund. Undefined if it well may be. */
  const isRefund = (row: Movement): boolean | undefined => {
    const { marks, direction, payee, note, amount, line } = row;
    if (isTypedRefund(row) || (row.credited && credits && isNamed(credits, HEADINGS.refunded))) return true;
    if (table.own || payee.income || NO_PURCHASE.test(note ?? '')) return false;
    if (marks.refund || direction === 'out') return true;
    if (purchasesLike(row).some((purchase) => Math.abs(purchase.line.number - line.number) <= NEAR_LINES))
      return true;
    const isShop =
      (!!payee.expense && payee.expense !== 'gifts') || (!!payee.key && boughtFrom.has(payee.key));
    const wasPaid = (dearest.get(payee.key) ?? 0) >= amount;
    if (onlySpends && marks.paidBack) return true;
    if (onlySpends || marks.paidBack || direction === 'refund') return isShop || wasPaid || undefined;
    return (isShop && wasPaid) || (payee.chain && spending !== 'direction' ? undefined : false);
  };

  return (row) => {
    const { marks, payee, direction } = row;
    const flow = flowOf(row);
    const undirected = flow === undefined || flow === 'neither';
    const incoming = undirected ? !!marks.refund : flow !== 'out';
    const refund = incoming && isRefund(row);
    const kind = !incoming ? 'expense' : refund === false ? 'income' : 'refund';
    if (table.own && !undirected) return { kind };

    // A cancellation is either a mark on the purchase or a row that takes it back, and some files have both.
    if (incoming && (marks.cancelled || kind === 'refund')) {
      const purchases = purchasesLike(row);
      const cancelled = purchases.filter((purchase) => purchase.marks.cancelled).length;
      if (cancelled > 0)
        return { kind, reason: marks.cancelled || cancelled === purchases.length ? 'cancelled' : 'unclear' };
      if (purchases.length > 0 && !marks.moved && !marks.funding) return { kind: 'refund' };
    }
    if (marks.cancelled || (marks.refunded && !incoming && !cameBack.has(row.amount)))
      return { kind, reason: 'cancelled' };
    if (kind === 'refund' && (marks.refund || isTypedRefund(row))) return { kind };

    const repays = incoming && (marks.funding ?? (onlySpends && marks.repayment && !payee.chain));
    const typedSo = direction === 'neither' && (plainTypes || undirected);
    if (marks.moved || repays || typedSo || (marks.sum && !direction)) return { kind, reason: 'notSpending' };
    const otherType = namesExpenses && row.word !== '' && !direction;
    if (undirected || otherType || refund === undefined) return { kind, reason: 'unclear' };
    if (
      (marks.transfer || direction === 'neither') &&
      !(incoming ? payee.income : BILLED.includes(payee.expense ?? ''))
    )
      return { kind, reason: incoming ? 'notSpending' : 'unclear' };
    if (unsigned && (marks.refund ?? marks.paidBack)) return { kind: 'refund', reason: 'unclear' };
    if (unsigned && soundsEarned(row) && !payee.expense) return { kind: 'income', reason: 'unclear' };
    return { kind };
  };
}
