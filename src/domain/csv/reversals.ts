import { groupBy } from '@/utils/collections';

import { isNamed } from './columns';
import { NO_PURCHASE } from './doubt-words';
import { HEADINGS } from './heading-words';
import { cellOf } from './lines';
import type { Movement } from './movements';
import type { Overview } from './overview';
import type { Kind, Verdict } from './verdicts';

interface Reversals {
  /** Whether money that came in is a refund. Undefined if it well may be. */
  isRefund(row: Movement): boolean | undefined;
  /** For a row that takes a purchase back, or is taken back. Undefined for any other. */
  verdictOn(row: Movement, kind: Kind): Verdict | undefined;
  /** The rows that may cancel a purchase by repeating it. They may also be tries that failed before it. */
  repeatsOf(row: Movement): Movement[] | undefined;
}

/** The same amount back from the same payee, within so many lines, reverses the payment. */
const NEAR_LINES = 30;
const MOST_COMPARED = 100;

/** Finds a table's refunds and cancellations. */
export function reversalsIn(overview: Overview): Reversals {
  const { table, spent, others, mirrored, dearest, onlySpends, hasTypes } = overview;
  const { spending } = table.layout;
  const cameBack = new Set(others.map(({ amount }) => amount));
  const spentAs = groupBy(mirrored, ({ amount }) => amount);
  const boughtFrom = new Set(spent.filter(({ marks }) => marks.purchase).map(({ payee }) => payee.key));

  const cancelledAs = groupBy(
    spent.filter(({ marks }) => marks.cancelled),
    ({ amount }) => amount,
  );
  const approvals = table.columns.filter((column) => isNamed(column, HEADINGS.approval));

  const credits = table.columns.find(({ index }) => index === table.layout.credit);

  const purchasesLike = ({ amount, payee }: Movement): Movement[] =>
    spentAs
      .get(amount)
      ?.slice(0, MOST_COMPARED)
      .filter((other) => other.payee.key === payee.key && payee.key) ?? [];

  const repeatsOf = ({ amount, payee, line }: Movement): Movement[] | undefined =>
    cancelledAs
      .get(amount)
      ?.slice(0, MOST_COMPARED)
      .filter(
        (other) => other.payee.key === payee.key && Math.abs(other.line.number - line.number) <= NEAR_LINES,
      );

  const approvalOf = ({ line }: Movement): string =>
    approvals.map(({ index }) => cellOf(line, index)).join('');

  const isTypedRefund = ({ direction }: Movement): boolean => direction === 'refund' && hasTypes;

  const isRefund = (row: Movement): boolean | undefined => {
    const { marks, direction, payee, note, amount, line } = row;
    if (isTypedRefund(row) || (row.credited && credits && isNamed(credits, HEADINGS.refunded))) return true;
    if (table.own || payee.income || NO_PURCHASE.test(note ?? '')) return false;
    if (marks.refund || direction === 'out') return true;
    if (direction === 'in' && !hasTypes) return false;
    if (purchasesLike(row).some((purchase) => Math.abs(purchase.line.number - line.number) <= NEAR_LINES))
      return true;
    const isShop =
      (!!payee.expense && payee.expense !== 'gifts') || (!!payee.key && boughtFrom.has(payee.key));
    const wasPaid = (dearest.get(payee.key) ?? 0) >= amount;
    if (onlySpends && marks.paidBack) return true;
    if (onlySpends || marks.paidBack || direction === 'refund') return isShop || wasPaid || undefined;
    return (isShop && wasPaid) || (payee.chain && spending !== 'direction' ? undefined : false);
  };

  const verdictOn: Reversals['verdictOn'] = (row, kind) => {
    const { marks, direction } = row;
    const incoming = kind !== 'expense';
    // A cancellation is either a mark on the purchase or a row that takes it back, and some files have both.
    if (incoming && (marks.cancelled || kind === 'refund')) {
      const purchases = purchasesLike(row);
      const cancelled = purchases.filter((purchase) => purchase.marks.cancelled).length;
      if (cancelled > 0)
        return { kind, reason: marks.cancelled || cancelled === purchases.length ? 'cancelled' : 'unclear' };
      if (purchases.length > 0 && !marks.moved && !marks.funding && direction !== 'neither')
        return { kind: 'refund', doubtful: marks.ownMoney ?? marks.transfer };
      // It may take back a purchase of the statement before.
      if (marks.cancelled && kind === 'refund' && !marks.refund) return { kind, reason: 'unclear' };
    }
    if (marks.cancelled || (marks.refunded && !incoming && !cameBack.has(row.amount)))
      return { kind, reason: 'cancelled' };
    const repeats = incoming ? undefined : repeatsOf(row);
    if (repeats?.some((other) => /\d/.test(approvalOf(row)) && approvalOf(other) === approvalOf(row)))
      return { kind, reason: 'cancelled' };
    return kind === 'refund' && (marks.refund || isTypedRefund(row)) ? { kind } : undefined;
  };

  return { isRefund, verdictOn, repeatsOf };
}
