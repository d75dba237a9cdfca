import { strToU8, zipSync } from 'fflate';

import { mapSliced, type Sliced } from '@/utils/slices';

// SheetJS reads a workbook in one go, which for years of rows would hold up the screen. So a long one
// is handed to it as many small ones, each with a run of one sheet's rows.

/** Makes one of those small workbooks, when it is wanted. */
export type Piece = () => Uint8Array | string;

type Parts = Map<string, string>;

/** How a format names its elements, and how much of its XML is about 200 rows. */
const DIALECTS = {
  xlsx: { table: 'sheetData', row: 'row', length: 32_000 },
  ods: { table: 'table', row: 'table-row', length: 64_000 },
  xml: { table: 'Table', row: 'Row', length: 32_000 },
};

const ODS_CONTENT = 'content.xml';
const SHEET = /worksheets\/[^/]+\.xml$/i;
const SHARED_TEXTS = /sharedStrings\d*\.xml$/i;
/** These can be large, and no cell's value is in them. */
const UNUSED = /calcChain|pivotCache|theme|externalLinks|^(settings|meta)\.xml|^Object/i;
const SHARED_CELL = /(\st=["']s["'][^<>]*>\s*<(?:\w+:)?v(?:\s[^<>]*)?>\s*)(\d+)/g;

/** The prefix, such as `x:`, under which the XML has an element. */
const prefixOf = (xml: string, name: string): string => new RegExp(`</(\\w+:|)${name}>`).exec(xml)?.[1] ?? '';

/** Cuts XML into runs of whole elements. */
function runsOf(xml: string, closingTag: string, length: number): string[] {
  const runs: string[] = [];
  for (let start = 0, end = 0; start < xml.length; start = end) {
    const closing = xml.indexOf(closingTag, start + length);
    end = closing < 0 ? xml.length : closing + closingTag.length;
    runs.push(xml.slice(start, end));
  }
  return runs;
}

/** For each run of rows, the XML with no other rows in any of its tables. */
function byRuns(xml: string, { table, row, length }: typeof DIALECTS.xlsx): (() => string)[] {
  const prefix = prefixOf(xml, row);
  const tableEnd = `</${prefix}${table}>`;
  const tables = xml.split(tableEnd).map((text) => {
    const start = text.indexOf(`<${prefix}${row}`);
    return start < 0 ? { head: text, rows: '' } : { head: text.slice(0, start), rows: text.slice(start) };
  });
  return tables.flatMap((own) =>
    runsOf(own.rows, `</${prefix}${row}>`, length).map(
      (run) => () => tables.map((each) => (each === own ? each.head + run : each.head)).join(tableEnd),
    ),
  );
}

/** Makes archives of the parts that every piece needs and some of its own. */
function packerOf(parts: Parts): (own: Record<string, string>) => Uint8Array {
  const encoded = (entries: [string, string][]): Record<string, Uint8Array> =>
    Object.fromEntries(entries.map(([path, xml]) => [path, strToU8(xml)]));
  const isCommon = (path: string): boolean =>
    path !== ODS_CONTENT && ![SHEET, SHARED_TEXTS, UNUSED].some((pattern) => pattern.test(path));
  const common = encoded([...parts].filter(([path]) => isCommon(path)));
  return (own) => zipSync({ ...common, ...encoded(Object.entries(own)) }, { level: 0 });
}

/** A cell of an xlsx file names its text by a number, in a list that all its sheets share. */
function* sharedTextsIn(xml: string): Sliced<string[]> {
  const item = `${prefixOf(xml, 'si')}si`;
  const pattern = new RegExp(`<${item} ?/>|<${item}(?:\\s[^<>]*)?>([^]*?)(?:</${item}>|$)`, 'g');
  const textsIn = (run: string): string[] => Array.from(run.matchAll(pattern), ([, text = '']) => text);
  return (yield* mapSliced(runsOf(xml, `</${item}>`, DIALECTS.xlsx.length), textsIn, 1)).flat();
}

function* xlsxPieces(parts: Parts): Sliced<Piece[]> {
  const pack = packerOf(parts);
  const paths = [...parts.keys()];
  const textsPath = paths.find((path) => SHARED_TEXTS.test(path)) ?? 'xl/sharedStrings.xml';
  const texts = yield* sharedTextsIn(parts.get(textsPath) ?? '');

  const withOwnTexts = (path: string, sheet: string): Uint8Array => {
    const own: string[] = [];
    const add = (index: string): number => own.push(`<si>${texts[Number(index)] || '<t></t>'}</si>`) - 1;
    const renumbered = sheet.replace(
      SHARED_CELL,
      (_, opening: string, index: string) => opening + add(index),
    );
    return pack({ [path]: renumbered, [textsPath]: `<sst>${own.join('')}</sst>` });
  };
  return [...parts].flatMap(([path, xml]) => {
    // What follows the rows, such as a link for each of them, is not needed.
    const end = SHEET.test(path) ? xml.lastIndexOf('sheetData>') : -1;
    const sheets = end < 0 ? [] : byRuns(`${xml.slice(0, end)}sheetData>`, DIALECTS.xlsx);
    return sheets.map((sheet) => () => withOwnTexts(path, sheet()));
  });
}

/** The pieces of an unpacked xlsx or ods file. None if it is laid out in another way. */
export function* piecesOfArchive(parts: Parts): Sliced<Piece[]> {
  const content = parts.get(ODS_CONTENT);
  if (content === undefined) return yield* xlsxPieces(parts);
  const pack = packerOf(parts);
  return byRuns(content, DIALECTS.ods).map((piece) => () => pack({ [ODS_CONTENT]: piece() }));
}

/** The pieces of a workbook in Excel's XML. */
export const piecesOfText = (xml: string): Piece[] => byRuns(xml, DIALECTS.xml);
