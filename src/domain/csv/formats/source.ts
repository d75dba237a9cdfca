import { sumOf } from '@/utils/collections';
import type { Sliced } from '@/utils/slices';

import { decode } from './decode';
import { readDelimited, type Separator } from './delimited';
import { readOfx } from './ofx';
import { readQif } from './qif';
import { readWebPage } from './web-page';
import { readWorkbook } from './workbook';
import { CSV_LIMITS } from '../../limits';
import { RuleError } from '../../rule-error';
import type { Line, Page } from '../lines';
import { MOST_LINES, tooManyRows } from '../table';

/** How a file's bytes become cells. Each is set only where the format leaves it open. */
export interface TextChoices {
  encoding?: string;
  separator?: Separator;
}

/** A file of any format, as lines of cells. */
export interface Source extends TextChoices {
  pages: Page[];
}

/** How xlsx and ods begin, and xls. */
const WORKBOOK = /^(PK\x03\x04|\xd0\xcf\x11\xe0)/;
const HEAD_LENGTH = 2000;

function* byContent(bytes: Uint8Array, chosen: TextChoices): Sliced<Source> {
  if (WORKBOOK.test(String.fromCharCode(...bytes.subarray(0, 4))))
    return { pages: yield* readWorkbook(bytes) };

  const { text, encoding } = yield* decode(bytes, chosen.encoding);
  const head = text.trimStart().slice(0, HEAD_LENGTH);
  if (/^ofxheader|^(<[^]*)?<\??ofx[\s>]/i.test(head)) return { encoding, pages: yield* readOfx(text) };
  if (/^!(type|account|option)|^\^\s*D ?\d/im.test(head)) return { encoding, pages: yield* readQif(text) };
  if (/^<[^]*<(ss:)?Workbook\s/.test(head)) return { encoding, pages: yield* readWorkbook(text.trimStart()) };
  if (head.startsWith('<') && /<tr[\s>]/i.test(text)) return { encoding, pages: yield* readWebPage(text) };
  const { lines, separator } = yield* readDelimited(text, chosen.separator);
  return { encoding, separator, pages: [{ lines }] };
}

const isTooWide = ({ cells }: Line): boolean =>
  cells.length > CSV_LIMITS.columns && cells.slice(CSV_LIMITS.columns).some(Boolean);

/** Tells a file's format by what it holds, since its name may say anything. */
export function* readSource(bytes: Uint8Array, chosen: TextChoices = {}): Sliced<Source> {
  const source = yield* byContent(bytes, chosen);
  const pages = source.pages.filter(({ lines, account }) => lines.length > (account ? 1 : 0));
  if (pages.length === 0) throw new RuleError('csv.refusals.empty');
  if (sumOf(pages, ({ lines }) => lines.length) > MOST_LINES) throw tooManyRows();
  if (pages.some(({ lines }) => lines.some(isTooWide))) {
    throw new RuleError('csv.refusals.tooManyColumns', { values: { limit: CSV_LIMITS.columns } });
  }
  return { ...source, pages };
}
