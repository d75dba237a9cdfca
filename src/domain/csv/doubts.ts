import { median, sumOf } from '@/utils/collections';
import { memoize } from '@/utils/memoize';
import { foldSearch } from '@/utils/text';

import { matcherOf } from './accounts';
import { isBlank, isMostlyFilled, isNamed } from './columns';
import { NO_PURCHASE } from './doubt-words';
import { HEADINGS } from './heading-words';
import { cellOf } from './lines';
import type { Movement } from './movements';
import { oddStatesIn, oddTypesIn } from './odd-words';
import type { Overview } from './overview';
import { soundsEarned } from './spending';
import { payeeOf } from '../payees/payee';

// No list has every bank's words for a transfer or a refund. So a row that has none of the known ones is
// held against the rest of its table, and if it has the shape of one, the user is asked to look at it.

type Doubt = (row: Movement) => boolean;

const RETURN_DAYS = 60;
const PENDING_DAYS = 7;
const ROWS_WEIGHED = 300;
const TITLE_LINES = 30;

/** As people choose an amount, and prices seldom are: 50.00, 1,250.00 or ¥30,000. */
export const isRound = ({ amount }: Movement): boolean =>
  amount >= 5000 && amount % 1000 === 0 && /^\d\d5?0*$/.test(String(amount));

/** Tells which rows may be something else than the plain expense or income that they were taken for. */
export function doubtsOf(overview: Overview): Record<'expense' | 'income', Doubt> {
  const { table, spent, others, mirrored, dearest, largest, isBank, isAccount, unsigned, namesExpenses } =
    overview;
  const { columns, layout } = table;
  const [hasOddType, hasOddState] = [oddTypesIn(columns), oddStatesIn(columns)];

  const isSpendingCategory = memoize((name: string) => !!payeeOf(name).expense);
  const isForGoods: Doubt = ({ payee, marks, line }) =>
    !!payee.expense ||
    !!marks.purchase ||
    (layout.category !== null && isSpendingCategory(cellOf(line, layout.category)));

  const payees = columns.find((column) => isNamed(column, HEADINGS.notes[0]) && isMostlyFilled(column));
  const cameInToo = matcherOf(
    others.filter(({ marks }) => !marks.funding && !marks.refund),
    0,
  );
  const prices = spent.slice(0, ROWS_WEIGHED).filter((row) => !isRound(row));
  const usualPrice = median(prices.map(({ amount }) => amount)) ?? 0;
  const total = sumOf(isAccount ? spent : [], ({ amount }) => amount);

  // Where most rows name a card, it is the one that paid.
  const cardsAreRare = prices.filter(({ marks }) => marks.card).length <= Math.max(2, prices.length / 4);

  const title = foldSearch(
    table.above
      .slice(0, TITLE_LINES)
      .flatMap(({ cells }) => cells)
      .join(' '),
  );
  const isHolder = memoize((name: string) => name.includes(' ') && title.includes(name));

  /**
   * Money that stays in the household goes to nobody, to the account's holder or to someone who also sends
   * some. It is a round or a large amount, and may be seen arriving.
   */
  const looksMoved: Doubt = (row) =>
    (isRound(row) && row.amount > usualPrice) ||
    (spent.length > 5 && row.amount > total / 2) ||
    (!!payees && isBlank(cellOf(row.line, payees.index))) ||
    (title !== '' && isHolder(row.payee.key)) ||
    (others.length > 0 &&
      ((row.payee.key !== '' && dearest.has(row.payee.key)) || cameInToo(row).length > 0));

  const pendingAmounts = new Set(spent.filter(({ marks }) => marks.pending).map(({ amount }) => amount));
  const postedLike = matcherOf(
    spent.filter(({ marks, amount }) => !marks.pending && pendingAmounts.has(amount)),
    PENDING_DAYS,
  );
  const hasPosted: Doubt = (row) =>
    postedLike(row).some(({ payee, day }) => payee.key === row.payee.key && (day ?? '') >= (row.day ?? ''));

  const wasSpent = matcherOf(mirrored, RETURN_DAYS);
  const hasGoods = spent.slice(0, ROWS_WEIGHED).some(isForGoods);
  const mayBeCard = hasGoods && !isBank && !namesExpenses && !others.some(soundsEarned);

  return {
    expense(row) {
      const { payee, marks, line } = row;
      if (marks.equalsSum ?? marks.sum) return true;
      if (marks.pending && hasPosted(row)) return true;
      if ((hasOddState(line) && !marks.pending) || (unsigned && hasOddType(line))) return true;
      if (marks.charge && row.note !== null) return false;
      // A shop may have a card or a savings plan of its own.
      const hinted = marks.ownMoney ?? (isAccount && cardsAreRare && marks.card && !marks.purchase);
      if (hinted && (!payee.expense || isRound(row))) return true;
      if (namesExpenses || isForGoods(row)) return false;
      return hasOddType(line) || (isAccount ? looksMoved(row) : unsigned && !hasGoods && isRound(row));
    },
    income(row) {
      const { payee, marks, amount } = row;
      if (payee.income || NO_PURCHASE.test(row.note ?? '')) return false;
      if (marks.ownMoney || marks.card || (payee.key && (dearest.get(payee.key) ?? 0) >= amount)) return true;
      if (!namesExpenses && isForGoods(row) && payee.expense !== 'housing' && payee.expense !== 'gifts')
        return true;
      return (
        !isRound(row) && ((mayBeCard && (amount <= largest || !!marks.repayment)) || wasSpent(row).length > 0)
      );
    },
  };
}
