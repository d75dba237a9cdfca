import { memoize } from '@/utils/memoize';
import { foldSearch } from '@/utils/text';

import { type Column, isNamed, mostly } from './columns';
import type { Line } from './lines';
import { ANYWHERE, IN_REMARKS, type Mark, type Patterns, UNDER_HEADINGS } from './mark-words';

export type Marks = Partial<Record<Mark, true>>;

function marksIn(cell: string, patterns: Patterns): Marks | undefined {
  const folded = foldSearch(cell);
  const found = Object.entries(patterns).filter(([, pattern]) => pattern.test(folded));
  return found.length > 0 ? Object.fromEntries(found.map(([mark]) => [mark, true])) : undefined;
}

/** What a remark beside an amount says. */
export const marksInRemark = (remark: string): Marks => marksIn(remark, IN_REMARKS) ?? {};

/** Only the start of a long text is read, where a bank says what kind of payment it is. */
const LONGEST_READ = 120;

/**
 * Reads the marks of a table's rows from its notes, and from its columns of types, categories and states.
 * Cells of one shape are read once.
 */
export function markReader(
  columns: Column[],
  notes: number[],
  shapeOf: (cell: string) => string,
): (line: Line) => Marks {
  const readers = columns.flatMap((column) => {
    const own = UNDER_HEADINGS.find(([heading]) => isNamed(column, heading))?.[1];
    // Under any heading, a cell that says nothing but "Void" means it.
    const other = mostly(column, (cell) => !/\d/.test(cell)) && { cancelled: ANYWHERE.cancelled };
    const patterns = own ?? (notes.includes(column.index) ? ANYWHERE : other);
    return patterns
      ? {
          index: column.index,
          read: memoize((cell: string) => marksIn(cell.slice(0, LONGEST_READ), patterns)),
        }
      : [];
  });
  return ({ cells }) =>
    readers.reduce<Marks>((marks, { index, read }) => {
      const found = cells[index] && read(shapeOf(cells[index]));
      return found ? { ...marks, ...found } : marks;
    }, {});
}

/** For a row with no date, where "December total" cannot be a shop. */
export const isSum = (cell: string): boolean =>
  /\b(totals?|summe)\b/i.test(cell) || ANYWHERE.sum.test(foldSearch(cell));
