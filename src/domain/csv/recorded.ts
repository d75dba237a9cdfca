import { mapSliced, type Sliced } from '@/utils/slices';
import { foldKey } from '@/utils/text';

import { referenceOf, signedOf } from './identity';
import { type Fits, type Match, Matcher } from './matcher';
import { matchSimilar } from './similar';
import {
  type EntryRow,
  isEntryRow,
  type KnownRow,
  knownTwins,
  type LedgerEntry,
  type PreviewRow,
  type Twin,
  twinOfEntry,
  typedTwins,
} from './twins';

interface File {
  rows: PreviewRow[];
  digests: Map<PreviewRow, string>;
  own: boolean;
}

interface Household {
  known: KnownRow[];
  entries: LedgerEntry[];
  decimals: number;
}

const rowPlace = ({ expense }: EntryRow): string => `${expense.date} ${signedOf(expense)}`;
const twinPlace = ({ date, signed }: Twin): string => `${date} ${signed}`;
const rowKey = (row: EntryRow): string => `${rowPlace(row)} ${foldKey(row.expense.note ?? '')}`;
const twinKey = (twin: Twin): string => `${twinPlace(twin)} ${foldKey(twin.note)}`;

const hasSameReference: Fits = ({ expense }, { known }) =>
  !known?.reference || known.pending || !expense.reference || known.reference === referenceOf(expense);

const cancelsPending: Fits = ({ reason }, { known }) => reason === 'cancelled' && !!known?.pending;

/** A declined try may stand beside the charge that then posted, which has the first claim. */
const mayBeSame: Fits = (row, twin) => hasSameReference(row, twin) && !cancelsPending(row, twin);

/** Whichever column was taken for the note then, the row still has that cell. Format 1 took even a blank one. */
const holdsNote: Fits = (row, twin) =>
  (twin.note !== '' || twin.known?.digest === null) &&
  row.line.cells.some((cell) => foldKey(cell) === twin.note) &&
  mayBeSame(row, twin);

/** Finds the rows that an earlier file had. */
function* matchKnown(matcher: Matcher, rows: EntryRow[], { digests }: File, twins: Twin[]): Sliced<void> {
  // One entry may have stood in files both as pending and as posted, and each of those rows is known.
  const byDigest = yield* matcher.waiting(twins, ({ known }) => known?.digest);
  yield* mapSliced(rows.filter(matcher.isOpen), (row) => {
    const twin = byDigest.get(digests.get(row))?.pop();
    if (twin) matcher.take(row, twin, 'known');
  });
  yield* matcher.match('known', rows, yield* matcher.waiting(twins, twinKey), rowKey, mayBeSame);

  const byPlace = yield* matcher.waiting(twins, twinPlace);
  yield* matcher.match('known', rows, byPlace, rowPlace, holdsNote);
  // Format 1 knew no fees and no income.
  const asFormat1 = ({ expense }: EntryRow): string => `${expense.date} ${expense.stated}`;
  yield* matcher.match(
    'known',
    rows,
    byPlace,
    asFormat1,
    (row, twin) => !twin.known?.digest && holdsNote(row, twin),
  );
}

function marked(row: EntryRow, { twin, as }: Match): PreviewRow {
  // An import deletes nothing, so a charge that has since been cancelled is offered as a refund.
  if (cancelsPending(row, twin) && twin.known?.live)
    return {
      ...row,
      reason: 'unclear',
      expense: { ...row.expense, kind: 'refund', incoming: true, pending: false },
    };
  const reason = as === 'similar' ? as : twin.known?.live === false ? 'dismissed' : 'recorded';
  return { ...row, reason, twin, pairs: as === 'paired' };
}

/** Marks the rows that the household has or may have, going from the surest sign to the weakest. */
export function* markRecorded(file: File, { known, entries, decimals }: Household): Sliced<PreviewRow[]> {
  if (known.length + entries.length === 0) return file.rows;
  const matcher = new Matcher();
  const read = file.rows.filter(isEntryRow);
  // A row that is left out anyway must not take the twin of one that is not.
  const rows = read.filter(({ reason }) => !reason).concat(read.filter(({ reason }) => reason));

  if (file.own) {
    yield* matcher.match('known', rows, yield* matcher.waiting(entries.map(twinOfEntry), twinKey), rowKey);
  }
  const earlier = yield* knownTwins(known, decimals);
  if (earlier.length > 0) yield* matchKnown(matcher, rows, file, earlier);
  yield* matchSimilar(matcher, rows, earlier.concat(typedTwins(entries)).filter(matcher.isFree));
  const cancelled = rows.filter(({ reason }) => reason === 'cancelled');
  const pending = earlier.filter((twin) => twin.known?.pending);
  yield* matcher.match('known', cancelled, yield* matcher.waiting(pending, twinKey), rowKey);

  return yield* mapSliced(file.rows, (row) => {
    const match = isEntryRow(row) && matcher.matches.get(row);
    return match ? marked(row, match) : row;
  });
}
