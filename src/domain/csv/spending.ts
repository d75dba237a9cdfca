import { sumOf } from '@/utils/collections';

import { isNamed } from './columns';
import { HEADINGS } from './heading-words';
import type { Spending, Survey } from './layout';
import { balanceColumnOf, isBothWays, isMoneyOut } from './money-columns';
import type { Movement } from './movements';

type Sign = 'negative' | 'positive';

/** A sign is settled by evidence of this weight, if it also outweighs the other sign's so many times. */
const ENOUGH = 2;
const LEAD = 3;
const ROWS_WEIGHED = 300;

const BARE_PAYMENT =
  /^(\S+ )?(payment|pymt|zahlung|paiement|pago|入金|입금)( \S+)?$|^(online|internet|mobile|received)$/;

const isNegative = ({ written }: Movement): boolean => written.negative;

export const isOutgoing = ({ direction }: Movement): boolean => direction === 'out';

export const mostlyNegative = (movements: Movement[]): boolean =>
  movements.filter(isNegative).length >= Math.max(1, movements.length / 2);

/** Interest is charged as well as earned, so it says nothing. */
export const soundsEarned = ({ payee }: Movement): boolean =>
  payee.income === 'salary' || payee.income === 'benefits';

const soundsIncoming = (movement: Movement): boolean =>
  soundsEarned(movement) ||
  Boolean(movement.marks.refund) ||
  /^(transfer )?from |thank ?you|received|deposit\b|erhalten|gutschrift|re[cç]u\b|recibid|gracias/i.test(
    movement.note ?? '',
  );

const soundsSpent = (movement: Movement): boolean => !!movement.payee.expense && !soundsIncoming(movement);

const payeesAmong = (movements: Movement[]): number => new Set(movements.map(({ payee }) => payee.key)).size;

/** The sign of spending, when all the rows whose direction is known agree on it. */
function agreedSign(typed: Movement[]): Sign | null {
  const signs = new Set(typed.map((movement) => isNegative(movement) === isOutgoing(movement)));
  if (signs.size !== 1) return null;
  return signs.has(true) ? 'negative' : 'positive';
}

/** For amounts of both signs. How many rows have each is no evidence: a card may be repaid more often than used. */
function weighedSign(movements: Movement[], isAccount: boolean): Sign | null {
  const [minus, plus] = [movements.filter(isNegative), movements.filter((each) => !isNegative(each))];
  // A loan's instalment is called a refund in some languages.
  const refundsTell = ![minus, plus].every((side) => side.some(({ marks }) => marks.refund));
  const tells = (each: Movement): boolean => soundsIncoming(each) && (refundsTell || !each.marks.refund);
  const byWords = (spent: Movement[], incoming: Movement[]): number =>
    payeesAmong(spent.filter(soundsSpent)) + ENOUGH * payeesAmong(incoming.filter(tells));
  // An account's balance moves with its amounts, though so does a card's debt. Against them, plus is spending.
  const along = sumOf(movements, (each) => Math.sign(each.step ?? 0) * (isNegative(each) ? -1 : 1));
  // A household pays many and is paid by few.
  const manyPaid = payeesAmong(minus) >= Math.max(5, LEAD * payeesAmong(plus));
  const onlyRepaid = minus.every(
    ({ marks, payee }) => marks.funding ?? marks.moved ?? marks.refund ?? BARE_PAYMENT.test(payee.key),
  );

  const negative = byWords(minus, plus) + ENOUGH * (Number(isAccount && along >= 0) + Number(manyPaid));
  const positive = byWords(plus, minus) + ENOUGH * Number(along < 0) + Number(onlyRepaid);
  if (negative >= Math.max(ENOUGH, LEAD * positive)) return 'negative';
  return positive >= Math.max(ENOUGH, LEAD * negative) ? 'positive' : null;
}

/** For amounts of one sign: a list of expenses, unless its words or its balance say otherwise. */
function soleSign(movements: Movement[], sign: Sign, isAccount: boolean): Spending | null {
  const incoming = movements.filter((each) => soundsIncoming(each) || each.payee.income);
  if (sign === 'positive' && movements.some(({ step }) => (step ?? 0) < 0)) return 'balance';
  const spent = movements.filter(soundsSpent).length;
  const allCameIn =
    incoming.length === movements.length &&
    (movements.some(soundsEarned) || (spent === 0 && payeesAmong(movements) > 1));
  if (sign === 'positive' && allCameIn) return 'negative';
  if (incoming.length * 2 >= movements.length && spent === 0) return null;
  return sign === 'positive' && isAccount && spent * 2 <= movements.length ? null : sign;
}

/** Which rows are spending. Null when the file does not settle it. */
export function spendingOf(all: Movement[], table: Survey): Spending | null {
  const { columns, layout, account } = table;
  const movements = all.filter(({ written, credited, amount }) => !written.credit && !credited && amount > 0);
  const minus = movements.filter(isNegative);
  const plus = minus.length < movements.length ? movements.filter((each) => !isNegative(each)) : [];
  const negatives = minus.length;
  // A refund can be received or sent, so beside signs it tells nothing.
  const telling: Movement['direction'][] = negatives > 0 ? ['out', 'in'] : ['out', 'in', 'refund'];
  const typed = (layout.direction === null ? [] : movements).filter(
    ({ direction }) => direction && telling.includes(direction),
  );
  const amounts = columns.find(({ index }) => index === layout.amount);
  const named = (words: RegExp): boolean => columns.some((column) => isNamed(column, words));
  const weighed = [minus, plus].flatMap((side) => side.slice(0, ROWS_WEIGHED));

  if (amounts && (isMoneyOut(amounts) || layout.credit !== null) && typed.every(isOutgoing)) {
    const mixed = negatives > 0 && negatives < movements.length && layout.credit === null;
    if (!mostlyNegative(movements)) return 'positive';
    return mixed ? weighedSign(weighed, false) : 'negative';
  }
  // Signs are preferred where they agree with the words, since they also cover words we do not know.
  if (typed.length > 0 && negatives > 0) return agreedSign(typed) ?? (account ? 'negative' : 'direction');
  if (typed.length > 0) return 'direction';
  if (account || (table.ofIncome && negatives === 0)) return 'negative';
  if (amounts && isNamed(amounts, HEADINGS.bothWays) && negatives > 0) return 'negative';
  if (movements.length === 0 || all.some(({ written }) => written.credit)) {
    return negatives > 0 ? 'negative' : 'positive';
  }

  const isAccount = named(HEADINGS.ofAccount) || columns.some(isBothWays) || !!balanceColumnOf(columns);
  if (negatives > 0 && negatives < movements.length) return weighedSign(weighed, isAccount);
  return soleSign(weighed, negatives > 0 ? 'negative' : 'positive', isAccount);
}
