import { mapSliced, type Sliced } from '@/utils/slices';

import { amountIn } from './amounts';
import { cellOf, type Line } from './lines';
import { isSum } from './marks';

const DITTO = /^(["”〃]|''|同上|ditto)?$/;

/**
 * A sheet may give each date once, on its day's first row. This writes it into the rows below, unless
 * they are totals, have no words of their own, or stand apart under the table.
 */
export function* withDatesRepeated(
  rows: Line[],
  column: number,
  isDate: (cell: string) => unknown,
): Sliced<Line[]> {
  const lastDated = rows.findLastIndex((row) => isDate(cellOf(row, column)));
  let above: Line | undefined;
  let closest = Infinity;

  return yield* mapSliced(rows, (row, index) => {
    const cell = cellOf(row, column);
    const gap = row.number - (rows[index - 1]?.number ?? -Infinity);
    if (gap > 0) closest = Math.min(closest, gap);
    if (isDate(cell)) return (above = row);

    const filled = row.cells.filter((other, place) => other && place !== column);
    if (filled.some(isSum) && index < lastDated) return row;
    const amounts = filled.filter(amountIn).length;
    const linesUp = row.cells.some((other, place) => other && above?.cells[place]);
    const isEntry = DITTO.test(cell) && amounts > 0 && linesUp && !filled.some(isSum);
    const underTable = index > lastDated && (gap > closest || amounts === filled.length);
    if (!isEntry || underTable || above?.sheet !== row.sheet) above = undefined;
    // An amount with no words is a day's total, unless no row has any.
    if (!above || (amounts === filled.length && above.cells.filter(Boolean).length > amounts + 1)) return row;

    const cells = [...row.cells];
    cells[column] = cellOf(above, column);
    return { ...row, undated: true, cells: Array.from(cells, (other = '') => other) };
  });
}
