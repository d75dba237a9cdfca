import { memoize } from '@/utils/memoize';
import { foldSearch } from '@/utils/text';

import { type Column, isNamed, mostly } from './columns';
import { ANYWHERE, BALANCE_LINE, IN_REMARKS, type Mark, type Patterns, UNDER_HEADINGS } from './mark-words';

export type Marks = Partial<Record<Mark, true>>;

const NO_MARKS: Marks = {};

function marksIn(cell: string, patterns: Patterns): Marks {
  const folded = foldSearch(cell);
  const found = Object.entries(patterns).filter(([, pattern]) => pattern?.test(folded));
  return found.length > 0 ? Object.fromEntries(found.map(([mark]) => [mark, true])) : NO_MARKS;
}

/** What a remark beside an amount says. */
export const marksInRemark = (remark: string): Marks => marksIn(remark, IN_REMARKS);

/** Only the start of a long text is read, where a bank says what kind of payment it is. */
const LONGEST_READ = 120;

/** Reads the marks of a table's rows from its notes, and from its columns of types, categories and states. */
export function markReader(columns: Column[], notes: number[]): (cells: string[]) => Marks {
  const readers = columns.flatMap((column) => {
    const own = UNDER_HEADINGS.find(([heading]) => isNamed(column, heading))?.[1];
    // Under any heading, a cell that says nothing but "Void" means it.
    const other = mostly(column, (cell) => !/\d/.test(cell)) && {
      cancelled: ANYWHERE.cancelled,
      moved: BALANCE_LINE,
    };
    const patterns = own ?? (notes.includes(column.index) ? ANYWHERE : other);
    return patterns
      ? {
          index: column.index,
          read: memoize((cell: string) => marksIn(cell.slice(0, LONGEST_READ), patterns)),
        }
      : [];
  });
  return (cells) => {
    let marks = NO_MARKS;
    for (const { index, read } of readers) {
      const found = cells[index] ? read(cells[index]) : NO_MARKS;
      if (found !== NO_MARKS) marks = marks === NO_MARKS ? found : { ...marks, ...found };
    }
    return marks;
  };
}

/** For a row with no date, where "December total" cannot be a shop. */
export const isSum = (cell: string): boolean =>
  /total(s|es)?\b|summe\b|[合小总總][计計]|[합소총]계/i.test(cell) || ANYWHERE.sum.test(foldSearch(cell));
