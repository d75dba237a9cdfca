import { mapSliced, type Sliced } from '@/utils/slices';
import { tidy } from '@/utils/text';

import type { Page } from '../lines';

// A QIF file has a field on each line, named by its first letter, and a `^` after each record. Its dates
// and amounts are written in the bank's own way, so they go on as text to be read like any other file's.

type Fields = Record<string, string | undefined>;

const HEADINGS = ['Date', 'Amount', 'Payee', 'Memo', 'Category', 'Type'];
const LISTS = /^!(account|type: ?(cat|class|tag|memorized|security|prices))/i;

/** A record, or one of the parts that it is split into. */
function cellsOf(record: Fields, part: Fields, investing: boolean): string[] {
  const category = part.S ?? record.L ?? '';
  // An account's name in brackets stands in place of a category.
  const moved = investing || category.startsWith('[');
  return [
    // Quicken writes 5 January 2006 as `1/ 5' 6`.
    (record.D ?? '').replace(/' ?(\d)$/, "'0$1"),
    part.$ ?? record.T ?? record.U ?? '',
    record.P ?? '',
    part.E ?? record.M ?? '',
    moved ? '' : category,
    moved ? 'Internal transfer' : '',
  ];
}

export function* readQif(text: string): Sliced<Page[]> {
  const pages: Page[] = [];
  let section = '';
  let record: Fields = {};
  let parts: Fields[] = [];

  const finish = (number: number): void => {
    const priced = parts.filter((part) => part.$);
    if (!LISTS.test(section) && Object.keys(record).length > 0) {
      (priced.length > 0 ? priced : [{}]).forEach((part, index, { length }) => {
        const cells = cellsOf(record, part, /invst/i.test(section));
        pages.at(-1)?.lines.push({ number: number - length + index, cells });
      });
    }
    [record, parts] = [{}, []];
  };

  yield* mapSliced(['!', ...text.split(/\r\n?|\n/), '^'], (written, number) => {
    const line = tidy(written);
    const [letter, value] = [line.charAt(0), line.slice(1).trim()];
    if (letter === '^' || letter === '!') finish(number);
    else if (letter === 'S' || (letter === '$' && parts.at(-1)?.$)) parts.push({ [letter]: value });
    else if (letter) (letter === 'E' || letter === '$' ? (parts.at(-1) ?? {}) : record)[letter] = value;

    if (letter !== '!') return;
    section = line;
    pages.push({ account: /ccard/i.test(line) ? 'card' : 'bank', lines: [{ number, cells: HEADINGS }] });
  });
  return pages;
}
