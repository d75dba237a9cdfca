import { groupBy, range } from '@/utils/collections';
import { mapSliced, type Sliced } from '@/utils/slices';

import { signedOf } from './identity';
import type { Fits, Matcher } from './matcher';
import { type EntryRow, spanOf, type Twin } from './twins';
import { areOnePayee } from '../payees/payee';

/** A bank books a purchase up to this many days from the day on which it was typed. */
const TYPED_DAYS = 3;
/** A pending charge posts within this many. */
const POSTING_DAYS = 7;
/** A hotel's may take this many. */
export const PAIRING_DAYS = 14;

/** Days from a row to its twin, the nearest first. */
const SHIFTS = [0, ...range(POSTING_DAYS, 1).flatMap((distance) => [-distance, distance])];

type Test = (row: EntryRow, twin: Twin, shift: number) => boolean;

const isAlike: Fits = ({ expense }, { note }) => areOnePayee(expense.note ?? '', note);

/** The same payee and amount, typed on a near day, or pending on the earlier day and posted on the later. */
const isSure: Test = (row, twin, shift) => {
  if (!twin.known) return Math.abs(shift) <= TYPED_DAYS && isAlike(row, twin);
  const posts = twin.known.pending ? !row.expense.pending && shift <= 0 : row.expense.pending && shift > 0;
  return posts && isAlike(row, twin);
};

/** A tip or a rate of exchange changes a pending charge by less than half. */
const mayHaveChanged: Fits = (row, twin) =>
  Math.abs(signedOf(row.expense) - twin.signed) < Math.abs(twin.signed) / 2 && isAlike(row, twin);

/** A pump or a hotel holds a token or a round amount, whatever it charges in the end. */
const mayBeHold: Fits = (row, twin) =>
  twin.signed > 0 &&
  (twin.signed === 100 || twin.signed % 2500 === 0) &&
  !row.expense.incoming &&
  isAlike(row, twin);

const isUnchanged: Fits = (row, twin) => signedOf(row.expense) === twin.signed && isAlike(row, twin);

/** Finds the rows that have a twin of their amount on a near day, and those that a pending charge may have become. */
export function* matchSimilar(matcher: Matcher, all: EntryRow[], twins: Twin[]): Sliced<void> {
  const { dayOf } = matcher;
  const rows = all.filter((row) => (!row.reason || row.reason === 'unclear') && matcher.isOpen(row));
  if (rows.length === 0 || twins.length === 0) return;

  const [first, last] = spanOf(all);
  const rowsOf = groupBy(all, ({ expense }) => signedOf(expense));
  const twinsOf = yield* matcher.waiting(twins, ({ signed }) => signed);
  const isPossible: Test = (row, twin, shift) => {
    const close = Math.abs(shift) <= TYPED_DAYS;
    if (!twin.known) return close;
    // This file covers the twin's day and lacks it: it has moved, or was paid from another account.
    if (twin.date >= first && twin.date <= last) return (close && twin.known.live) || isAlike(row, twin);
    // Otherwise it is only from the statement before, as yesterday's fare is.
    const isHabit = (rowsOf.get(twin.signed)?.length ?? 0) + (twinsOf.get(twin.signed)?.length ?? 0) > 2;
    return close && !isHabit && !twin.known.typed && isAlike(row, twin);
  };

  const byPlace = yield* matcher.waiting(twins, ({ date, signed }) => `${dayOf(date)} ${signed}`);
  const placeOf = ({ expense }: EntryRow, shift: number): string =>
    `${dayOf(expense.date) + shift} ${signedOf(expense)}`;
  const hasNear = yield* mapSliced(
    rows,
    (row) => twinsOf.has(signedOf(row.expense)) && SHIFTS.some((shift) => byPlace.has(placeOf(row, shift))),
  );
  const near = rows.filter((_, index) => hasNear[index]);
  for (const [as, test] of [
    ['paired', isSure],
    ['similar', isPossible],
  ] as const) {
    for (const shift of SHIFTS) {
      const fits: Fits = (row, twin) => test(row, twin, shift);
      yield* matcher.match(as, near, byPlace, (row) => placeOf(row, shift), fits);
    }
  }

  const pending = twins.filter(({ known }) => known?.pending);
  if (pending.length === 0) return;
  const postingDays = new Set(pending.flatMap(({ date }) => range(PAIRING_DAYS + 1, dayOf(date))));
  const posted = rows.filter(({ expense }) => !expense.pending && postingDays.has(dayOf(expense.date)));
  const byDay = yield* matcher.waiting(pending, ({ date }) => dayOf(date));
  for (const [fits, within] of [
    [mayHaveChanged, POSTING_DAYS],
    [isUnchanged, PAIRING_DAYS],
    [mayBeHold, POSTING_DAYS],
  ] as const) {
    for (const days of range(within + 1)) {
      yield* matcher.match('similar', posted, byDay, ({ expense }) => dayOf(expense.date) - days, fits);
    }
  }
}
