import { bestOf, range } from '@/utils/collections';

import { looksLikeDate, writtenDateOf } from './dates';
import { foldHeading, HEADINGS } from './heading-words';
import { cellOf, type Line } from './lines';
import { MOST_COLUMNS } from './table';

export interface Column {
  index: number;
  /** As the header spells it. Blank when there is none. */
  name: string;
  heading: string;
  cells: string[];
  /** The first cells that say anything. */
  sample: string[];
}

const SAMPLE_SIZE = 200;

/** Empty, or a dash or slash that stands for empty. */
export const isBlank = (cell: string): boolean => cell === '' || /^[-–—/]+$/.test(cell);

export function columnsOf(header: Line | null, rows: Line[]): Column[] {
  const widest =
    header?.cells.length ?? Math.max(0, ...rows.slice(0, SAMPLE_SIZE).map(({ cells }) => cells.length));
  return range(Math.min(widest, MOST_COLUMNS)).map((index) => {
    const name = header?.cells[index] ?? '';
    const cells = rows.map((row) => cellOf(row, index));
    const sample = cells.filter((cell) => !isBlank(cell)).slice(0, SAMPLE_SIZE);
    return { index, name, heading: foldHeading(name), cells, sample };
  });
}

export const isNamed = ({ heading }: Column, ...words: RegExp[]): boolean =>
  words.some((word) => word.test(heading));

export const mostly = ({ sample }: Column, test: (cell: string) => unknown): boolean =>
  sample.length > 0 && sample.filter(test).length >= sample.length / 2;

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
