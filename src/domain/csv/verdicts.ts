import { groupBy } from '@/utils/collections';

import type { Direction } from './cell-words';
import { isNamed } from './columns';
import { HEADINGS } from './heading-words';
import type { Spending, Survey } from './layout';
import type { Movement } from './movements';
import { isOutgoing, mostlyNegative, soundsEarned } from './spending';
import type { Treatment } from '../payees/rule';

export type Kind = Exclude<Treatment, 'skip'>;

/** What a row is, or would be if the user included it, and why it is left out. */
export interface Verdict {
  kind: Kind;
  reason?: 'cancelled' | 'notSpending' | 'unclear';
}

const CARD_HEADINGS =
  /(?<!bank |debit )card|karten?(nummer|inhaber|$)|carte|tarjeta|カード|利用(年月)?日|^卡|카드|승인|^post(ed)? date/;
const EXPENSE = /^(expense|ausgabe|d[eé]pense|gasto|支出|지출)/i;
/** A transfer to such a payee pays a bill. */
const BILLED = ['housing', 'utilities', 'education', 'children', 'health'];
/** The same amount back from the same payee, within so many lines, reverses the payment. */
const NEAR_LINES = 30;
const NO_PURCHASE =
  /tax|steuer|finanzamt|impot|hacienda|\birs\b|hmrc|cash ?back|reward|還付|退[税稅]|奖励|返现|回饋|キャッシュバック|캐시백/i;

/** Which way each row's money went under a rule. Undefined where the rule does not say. */
function flowReader(movements: Movement[], spending: Spending): (row: Movement) => Direction | undefined {
  const typed = spending === 'direction' ? movements : [];
  const outgoing = typed.filter(isOutgoing);
  const unknown = typed.filter(({ direction }) => !direction);
  const outIsNegative = mostlyNegative(outgoing.length > 0 ? outgoing : unknown);
  // Where most words are unknown they are categories, among which only income is named.
  const unknownMeans = outgoing.length >= unknown.length && !outIsNegative ? undefined : 'out';

  return ({ written, credited, word, direction, step, payee }) => {
    if (credited) return 'in';
    if (spending === 'negative' || spending === 'positive') {
      return !written.credit && written.negative === (spending === 'negative') ? 'out' : 'in';
    }
    if (direction === 'refund') return direction;
    if (spending === 'all' || spending === `=${word}`) return 'out';
    // The earliest row has no balance before it.
    if (spending === 'balance' && step === null)
      return payee.income ? 'in' : payee.expense ? 'out' : undefined;
    if (spending === 'balance') return (step ?? 0) < 0 ? 'out' : 'in';
    if (spending !== 'direction') return direction === 'out' ? undefined : direction;
    const said = direction ?? unknownMeans;
    const reversed = written.credit || written.negative !== outIsNegative;
    if (said === 'in' && written.negative && outIsNegative) return 'out';
    return said === 'out' && reversed ? 'in' : said;
  };
}

/** A card is never paid a salary, and neither is a list of costs: what comes in repays it or is a refund. */
function isCardOrList(all: Movement[], incoming: Movement[], table: Survey, spending: Spending): boolean {
  if (table.account) return table.account === 'card';
  if (spending === 'positive' && incoming.every(({ written, credited }) => !credited && !written.credit))
    return true;
  if (incoming.some(soundsEarned) || all.some(({ balance }) => balance !== null)) return false;
  return (
    table.columns.some((column) => isNamed(column, CARD_HEADINGS)) ||
    incoming.some(({ marks, note }) => marks.moved && /thank/i.test(note ?? '')) ||
    all.some(({ direction, word }) => direction === 'out' && word.toLowerCase() === 'sale')
  );
}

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

  const credits = table.columns.find(({ index }) => index === table.layout.credit);
  const onlySpends = others.length > 0 && isCardOrList(movements, others, table, spending);
  const unsigned = spending === 'positive' && spent.length === movements.length && !credits;
  // In a tracker's three types, "Transfer" is between accounts. Among a bank's many it may be the rent.
  const plainTypes = movements.every(({ direction }) => direction) && spent.some(isOutgoing);
  const namesExpenses =
    table.layout.direction !== table.layout.category && EXPENSE.test(spent.find(isOutgoing)?.word ?? '');

  const purchasesLike = ({ amount, payee }: Movement): Movement[] =>
    spentAs
      .get(amount)
      ?.slice(0, 100)
      .filter((other) => other.payee.key === payee.key && payee.key) ?? [];

  /** Whether money that came in is a refund. Undefined if it well may be. */
  const isRefund = (row: Movement): boolean | undefined => {
    const { marks, direction, payee, note, amount, line } = row;
    if (direction === 'refund' || (row.credited && credits && isNamed(credits, HEADINGS.refunded)))
      return true;
    if (table.own || payee.income || NO_PURCHASE.test(note ?? '')) return false;
    if (marks.refund || direction === 'out') return true;
    if (purchasesLike(row).some((purchase) => Math.abs(purchase.line.number - line.number) <= NEAR_LINES))
      return true;
    const isShop = !!payee.expense && payee.expense !== 'gifts';
    const wasPaid = (dearest.get(payee.key) ?? 0) >= amount;
    if (onlySpends) return isShop || wasPaid || undefined;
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
      if (purchases.length > 0 && !marks.moved) return { kind: 'refund' };
    }
    if (marks.cancelled || (marks.refunded && !incoming && !cameBack.has(row.amount)))
      return { kind, reason: 'cancelled' };
    if (kind === 'refund' && (marks.refund || direction === 'refund')) return { kind };

    const repays = incoming && (marks.funding ?? (onlySpends && marks.repayment && !payee.chain));
    const typedSo = direction === 'neither' && (plainTypes || undirected);
    if (marks.moved || repays || typedSo || (marks.sum && !direction)) return { kind, reason: 'notSpending' };
    const otherType = namesExpenses && row.word !== '' && !direction;
    if (undirected || otherType || refund === undefined) return { kind, reason: 'unclear' };
    if (
      (marks.transfer || direction === 'neither') &&
      !(incoming ? payee.income : BILLED.includes(payee.expense ?? ''))
    )
      return { kind, reason: 'unclear' };
    if (unsigned && marks.refund) return { kind: 'refund', reason: 'unclear' };
    if (unsigned && soundsEarned(row) && !payee.expense) return { kind: 'income', reason: 'unclear' };
    return { kind };
  };
}
