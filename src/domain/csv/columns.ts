import { bestOf, range } from '@/utils/collections';
import { mapSliced, type Sliced } from '@/utils/slices';

import { looksLikeDate, writtenDateOf } from './dates';
import { foldHeading, HEADINGS } from './heading-words';
import type { Line } from './lines';

export interface Column {
  index: number;
  /** As the header spells it. Blank when there is none. */
  name: string;
  heading: string;
  cells: string[];
  /** The first cells that say anything. */
  sample: string[];
}

const SAMPLE_SIZE = 100;
const CELLS_PER_SLICE = 20_000;

/** Empty, or a dash or slash that stands for empty. */
export const isBlank = (cell: string): boolean =>
  cell === '' || (cell[0] === cell[cell.length - 1] && /^[-–—/]+$/.test(cell));

/** The first cells that pass a test, enough to judge a column by. */
export function sampleOf(cells: string[], test: (cell: string) => boolean): string[] {
  const sample: string[] = [];
  cells.some((cell) => test(cell) && sample.push(cell) === SAMPLE_SIZE);
  return sample;
}

export function columnsOf(header: Line | null, rows: Line[]): Sliced<Column[]> {
  const widest = header?.cells.length ?? rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const columnAt = (index: number): Column => {
    const name = header?.cells[index] ?? '';
    const cells = rows.map((row) => row.cells[index] ?? '');
    return {
      index,
      name,
      heading: foldHeading(name),
      cells,
      sample: sampleOf(cells, (cell) => !isBlank(cell)),
    };
  };
  return mapSliced(range(widest), columnAt, Math.ceil(CELLS_PER_SLICE / rows.length));
}

export const isNamed = ({ heading }: Column, ...words: RegExp[]): boolean =>
  words.some((word) => word.test(heading));

export const mostly = ({ sample }: Column, test: (cell: string) => unknown): boolean =>
  sample.length > 0 && sample.filter(test).length >= sample.length / 2;

export function isMostlyFilled({ cells }: Column): boolean {
  const first = cells.slice(0, SAMPLE_SIZE);
  return first.filter(isBlank).length < first.length / 2;
}

export function dateColumnOf(columns: Column[]): Column | undefined {
  const counts = columns.map(
    (column) => column.sample.filter(isNamed(column, HEADINGS.date) ? writtenDateOf : looksLikeDate).length,
  );
  const dated = columns.filter(({ index }) => (counts[index] ?? 0) > 0.8 * Math.max(...counts));
  return bestOf(
    bestOf(dated, (column) => mostly(column, looksLikeDate)),
    (column) => (isNamed(column, HEADINGS.laterDate) ? -1 : isNamed(column, HEADINGS.purchaseDate)),
  )[0];
}
