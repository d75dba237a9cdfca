import { foldSearch } from '@/utils/text';

import type { WrittenAmount } from './amounts';
import { type Direction, INCOME_NOTE, SUM_NOTE } from './cell-words';

/**
 * Which rows are spending: those of one sign, all of them, those that the direction column calls
 * spending in words we know, or, after an `=`, those in which it has that very word.
 */
export const SPENDING_RULES = ['negative', 'positive', 'all', 'direction'] as const;
export type Spending = (typeof SPENDING_RULES)[number] | `=${string}`;

/** What one row says about the way its money went. */
export interface Movement {
  amount: WrittenAmount;
  word: string;
  direction: Direction | undefined;
  note: string;
}

interface Clues {
  /** The amount's column is for money going out. */
  debitColumn: boolean;
  /** The file keeps a balance, as an account does and a list of expenses does not. */
  balance: boolean;
}

const isNegative = ({ amount }: Movement): boolean => amount.negative;

const isOutgoing = ({ direction }: Movement): boolean => direction === 'out';

const mostlyNegative = (movements: Movement[]): boolean =>
  movements.filter(isNegative).length > movements.length / 2;

/** The sign of spending, when all the rows whose direction is known agree on it. */
function agreedSign(known: Movement[], isOut: (movement: Movement) => boolean): Spending | null {
  const signs = new Set(known.map((movement) => isNegative(movement) === isOut(movement)));
  if (signs.size !== 1) return null;
  return signs.has(true) ? 'negative' : 'positive';
}

/** Null when the file does not settle it. */
export function spendingOf(all: Movement[], { debitColumn, balance }: Clues): Spending | null {
  const movements = all.filter(({ amount }) => !amount.credit);
  const negatives = movements.filter(isNegative).length;
  // A refund can be received or sent, so beside signs it tells nothing.
  const telling: Movement['direction'][] = negatives > 0 ? ['out', 'in'] : ['out', 'in', 'refund'];
  const typed = movements.filter(({ direction }) => telling.includes(direction));
  if (debitColumn && typed.every(isOutgoing)) return mostlyNegative(movements) ? 'negative' : 'positive';
  // Signs are preferred where they agree with the words, since they also cover words we do not know.
  if (typed.length > 0) return (negatives > 0 && agreedSign(typed, isOutgoing)) || 'direction';
  if (negatives === 0) return balance && movements.length === all.length ? null : 'positive';
  if (mostlyNegative(movements)) return 'negative';

  // Mostly positive: a card's statement, or an account with more coming in than going out.
  const income = movements.filter(({ note }) => INCOME_NOTE.test(foldSearch(note)));
  const hinted = agreedSign(income, () => false);
  if (balance) return hinted === 'positive' ? null : 'negative';
  return hinted ?? (negatives * 2 === movements.length ? 'negative' : null);
}

/** Tells the direction of each of a file's rows under a rule. */
export function directionReader(movements: Movement[], spending: Spending): (row: Movement) => Direction {
  const outgoing = movements.filter(isOutgoing);
  const unknown = movements.filter(({ direction }) => !direction);
  const outIsNegative = mostlyNegative(outgoing.length > 0 ? outgoing : unknown);
  // Where most words are unknown they are categories, among which only income is named.
  const unknownMeans = outgoing.length >= unknown.length ? 'neither' : 'out';

  return ({ amount, word, direction, note }) => {
    if (!direction && !amount.negative && SUM_NOTE.test(note)) return 'neither';
    if (spending === 'negative' || spending === 'positive') {
      if (!amount.credit && amount.negative === (spending === 'negative')) return 'out';
      return direction === 'refund' ? direction : 'in';
    }
    if (direction === 'refund') return direction;
    if (spending === 'all' || spending === `=${word}`) return 'out';
    if (spending !== 'direction') return direction === 'in' ? 'in' : 'neither';
    const said = direction ?? unknownMeans;
    const reversed = amount.credit || amount.negative !== outIsNegative;
    return said === 'out' && reversed ? 'in' : said;
  };
}
