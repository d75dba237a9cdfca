import { strToU8, zipSync } from 'fflate';

import { mapSliced, type Sliced } from '@/utils/slices';

// SheetJS reads a workbook in one go, which for years of rows would hold up the screen. So a long xlsx file
// is handed to it as many small ones, each with a run of one sheet's rows and the texts that those use.

const PIECE_LENGTH = 64_000;

const SHEET = /worksheets\/[^/]+\.xml$/i;
const SHARED_TEXTS = /sharedStrings\.xml$/i;
/** These can be large, and no cell's value is in them. */
const UNUSED = /calcChain|pivotCache|theme/i;
const SHARED_CELL = /(<c\s[^<>]*?\bt=["']s["'][^<>]*>\s*<v>)(\d+)/g;

/** Cuts XML into runs of whole elements. */
function runsOf(xml: string, closingTag: string): string[] {
  const runs: string[] = [];
  for (let start = 0, end = 0; start < xml.length; start = end) {
    const closing = xml.indexOf(closingTag, start + PIECE_LENGTH);
    end = closing < 0 ? xml.length : closing + closingTag.length;
    runs.push(xml.slice(start, end));
  }
  return runs;
}

/** A sheet's XML as runs of rows, and the way to make a sheet of one. */
function cutSheet(xml: string): { runs: string[]; around(rows: string): string } {
  const [start, end] = [xml.indexOf('<sheetData>'), xml.lastIndexOf('</sheetData>')];
  if (start < 0 || end < 0) return { runs: [], around: () => xml };
  const head = xml.slice(0, start + '<sheetData>'.length);
  return {
    runs: runsOf(xml.slice(head.length, end), '</row>'),
    around: (rows) => `${head}${rows}</sheetData></worksheet>`,
  };
}

/** Each piece is made when it is asked for. Null for a workbook that is short, or not laid out as xlsx usually is. */
export function* smallWorkbooksOf(parts: Map<string, string>): Sliced<(() => Uint8Array)[] | null> {
  const used = [...parts].filter(([path]) => !UNUSED.test(path));
  const sheets = used.filter(([path]) => SHEET.test(path)).map(([path, xml]) => ({ path, ...cutSheet(xml) }));
  const [textsPath = 'xl/sharedStrings.xml', textsXml = ''] =
    used.find(([path]) => SHARED_TEXTS.test(path)) ?? [];
  if (sheets.every(({ runs }) => runs.length < 2) || /<\w+:sst/.test(textsXml.slice(0, PIECE_LENGTH)))
    return null;

  const textsIn = (run: string): string[] => run.match(/<si ?\/>|<si[\s>][^]*?(<\/si>|$)/g) ?? [];
  const texts = (yield* mapSliced(runsOf(textsXml, '</si>'), textsIn, 1)).flat();
  const emptied = new Map([...used, [textsPath, '']]);
  for (const { path, around } of sheets) emptied.set(path, around(''));
  const shell = Object.fromEntries([...emptied].map(([path, xml]) => [path, strToU8(xml)]));

  return sheets.flatMap(({ path, runs, around }) =>
    runs.map((run) => () => {
      const own: string[] = [];
      const rows = run.replace(
        SHARED_CELL,
        (_, opening: string, index: string) => `${opening}${own.push(texts[Number(index)] ?? '<si/>') - 1}`,
      );
      const ownXml = `<sst>${own.join('').replace(/<si ?\/>/g, '<si><t></t></si>')}</sst>`;
      return zipSync({ ...shell, [path]: strToU8(around(rows)), [textsPath]: strToU8(ownXml) }, { level: 0 });
    }),
  );
}
