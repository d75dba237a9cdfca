import { doubtsOf, isRound } from './doubts';
import { isSum } from './marks';
import type { Movement } from './movements';
import type { Overview } from './overview';
import { reversalsIn } from './reversals';
import { isOutgoing, soundsEarned } from './spending';
import type { Treatment } from '../payees/rule';

export type Kind = Exclude<Treatment, 'skip'>;

/** What a row is, or would be if the user included it, and why it is left out. */
export interface Verdict {
  kind: Kind;
  reason?: 'cancelled' | 'notSpending' | 'unclear';
  /** It counts as its kind, which is only the likeliest one. */
  doubtful?: boolean;
}

/** A transfer to such a payee pays a bill. */
const BILLED = ['housing', 'utilities', 'education', 'children', 'health'];
const COMPANY = /\b(ltd|inc|llc|plc|gmbh|sarl|s\.l)\b|株式会社|有限公司|\(주\)/i;

/** Judges each of a table's rows, by its own words and by the rows around it. */
export function judgeOf(overview: Overview): (row: Movement) => Verdict {
  const { table, flowOf, spent, others, largest, isAccount, onlySpends, unsigned, namesExpenses } = overview;
  const doubts = doubtsOf(overview);
  const reversals = reversalsIn(overview);
  // In a tracker's three types, "Transfer" is between accounts. Among a bank's many it may be the rent.
  const plainTypes =
    [spent, others].every((rows) => rows.every(({ direction }) => direction)) && spent.some(isOutgoing);

  /** Whether the file says that the money stayed in the household, or that the row is only a total. */
  const isNotSpending = (row: Movement, incoming: boolean, undirected: boolean): boolean => {
    const { marks, payee, direction, written, note } = row;
    if (marks.moved || (direction === 'neither' && (plainTypes || undirected))) return true;
    if (incoming && (marks.funding ?? (onlySpends && marks.repayment && !payee.chain))) return true;
    // In an account's statement, "Payment" is only how a shop was paid.
    if (marks.settlement && (incoming || !written.negative)) return true;
    return !!marks.sum && !direction && (note === null || isSum(note));
  };

  /** For a row whose words hint that it is not the expense or the income that its sign makes it. */
  const byHints = (row: Movement, kind: Kind): Verdict | undefined => {
    const { marks, payee, direction, note } = row;
    const incoming = kind !== 'expense';
    const isTransfer = marks.transfer ?? direction === 'neither';
    if (isTransfer && !(incoming ? payee.income : BILLED.includes(payee.expense ?? ''))) {
      if (COMPANY.test(note ?? '')) return { kind, doubtful: true };
      return { kind, reason: incoming ? 'notSpending' : 'unclear' };
    }
    if (marks.ownMoney && isAccount && !incoming && isRound(row) && !payee.expense && !marks.charge)
      return { kind, reason: 'unclear' };
    if (!unsigned) return undefined;
    if (marks.refund) return { kind: 'refund', doubtful: true };
    if (marks.paidBack) return { kind: 'refund', reason: 'unclear' };
    return soundsEarned(row) && !payee.expense ? { kind: 'income', reason: 'unclear' } : undefined;
  };

  const isDoubtful = (row: Movement, kind: Kind): boolean => {
    if (kind === 'refund') return !row.payee.expense;
    return doubts[kind](row) || (kind === 'expense' && !!reversals.repeatsOf(row)?.length);
  };

  return (row) => {
    const { marks, payee, direction } = row;
    const flow = flowOf(row);
    const undirected = flow === undefined || flow === 'neither';
    const incoming = undirected ? !!marks.refund : flow !== 'out';
    const refund = incoming && reversals.isRefund(row);
    const kind = !incoming ? 'expense' : refund === false ? 'income' : 'refund';
    if (table.own && !undirected) return { kind };

    const reversal = reversals.verdictOn(row, kind);
    if (reversal) return reversal;
    if (isNotSpending(row, incoming, undirected)) {
      const namesShop = !!payee.expense && !incoming && direction !== 'neither';
      return { kind, reason: namesShop ? 'unclear' : 'notSpending' };
    }
    const otherType = namesExpenses && row.word !== '' && !direction;
    if (undirected || otherType) return { kind, reason: 'unclear' };
    if (refund === undefined) {
      // A repayment is a round amount, or covers many purchases.
      const isLikely = payee.chain || (!!payee.key && !isRound(row) && row.amount <= largest);
      return isLikely ? { kind, doubtful: true } : { kind, reason: 'unclear' };
    }
    return byHints(row, kind) ?? { kind, doubtful: isDoubtful(row, kind) };
  };
}
