import { utils, write } from '@e965/xlsx';
import { strToU8, zipSync } from 'fflate';

import { unpack } from '@/domain/csv/formats/archive';
import { piecesOfArchive, piecesOfText } from '@/domain/csv/formats/workbook-pieces';
import { CSV_LIMITS } from '@/domain/limits';

import { finish, read, readingOf, workbookOf } from './read';

const HEADER = ['Date', 'Payee', 'Amount'];
const day = (serial) => ({ t: 'n', v: serial, z: 'dd/mm/yyyy' });

describe.each(['xlsx', 'xls', 'ods', 'xlml'])('a workbook saved as %s', (type) => {
  test('keeps each date’s calendar day, and its numbers are exact', () => {
    const rows = [['Statement'], [], HEADER, [day(46370), 'Café', 1.125], [day(46370.99), 'Sofa', 1250]];
    expect(read(workbookOf(type, { Bank: rows }))).toEqual(['2026-12-14 113 Café', '2026-12-14 125000 Sofa']);
  });

  test('is read sheet by sheet, without its summary and what it lists twice', () => {
    const [tea, bus] = [
      ['2026-11-02', 'Tea', 3],
      ['2026-12-02', 'Bus', 2],
    ];
    const sheets = {
      Summary: [
        ['Month', 'Total'],
        ['November', 3],
      ],
      November: [HEADER, tea],
      December: [HEADER, bus, bus],
      All: [HEADER, tea],
      Income: [HEADER, ['2026-12-25', 'Acme', 900]],
    };
    expect(read(workbookOf(type, sheets))).toEqual([
      '2026-11-02 300 Tea',
      '2026-12-02 200 Bus',
      '2026-12-02 200 Bus',
      'repeated',
      'income',
    ]);
  });
});

test.each(['xlsx', 'xls'])('an %s file may count its days from 1904', (type) => {
  const book = workbookOf(type, { Bank: [HEADER, [day(44908), 'Tea', 3]] }, { WBProps: { date1904: true } });
  expect(read(book)).toEqual(['2026-12-14 300 Tea']);
});

describe('a long workbook is opened in pieces', () => {
  const notes = Array.from({ length: 700 }, (_, index) => `B&Q <店> ${index % 400}`);
  const expected = notes.map((note, index) => `2026-12-14 ${(index + 1) * 100} ${note}`);
  const saved = (options, date = '2026-12-14' as unknown, WBProps = {}) => {
    const rows = notes.map((note, index) => [date, note, index + 1, '']);
    const book = { ...utils.book_new(), Workbook: { WBProps } };
    utils.book_append_sheet(book, utils.aoa_to_sheet([HEADER, ...rows.slice(0, 600)]), 'Bank');
    utils.book_append_sheet(book, utils.aoa_to_sheet([]), 'Empty');
    utils.book_append_sheet(book, utils.aoa_to_sheet([HEADER, ...rows.slice(600)]), 'Card');
    return write(book, { type: 'buffer', compression: true, ...options });
  };

  /** As .NET writes it, with a prefix on every element. */
  const prefixed = (bytes) =>
    zipSync(
      Object.fromEntries(
        [...finish(unpack(bytes))].map(([path, xml]) => [
          path,
          strToU8(/sheet\d|shared/.test(path) ? xml.replace(/<\/?(?=\w)/g, '$&x:') : xml),
        ]),
      ),
    );

  test.each([
    ['xlsx', () => saved({ bookSST: false })],
    ['xlsx from 1904, with shared texts', () => saved({ bookSST: true }, day(44908), { date1904: true })],
    ['xlsx with prefixes', () => prefixed(saved({ bookSST: true }))],
    ['ods', () => saved({ bookType: 'ods' })],
    ['xlml', () => saved({ bookType: 'xlml' })],
  ])('as %s', (name, make) => {
    const bytes = make();
    const pieces =
      name === 'xlml' ? piecesOfText(String(bytes)) : finish(piecesOfArchive(finish(unpack(bytes))));
    expect(pieces.length).toBeGreaterThan(2);
    expect(read(bytes)).toEqual(expected);
    expect(readingOf(bytes).rows[599].line).toMatchObject({ number: 601, sheet: 'Bank' });
  });
});

test.each(['\xd0\xcf\x11\xe0', 'Date'])(
  'a large file that could only be read in one step is refused',
  (start) => {
    const bytes = Buffer.alloc(CSV_LIMITS.wholeMegabytes * 2 ** 20 + 1, start, 'latin1');
    expect(() => read(bytes)).toThrow('csv.refusals.tooLargeForKind');
  },
);

test('a workbook that unpacks past the limit is refused, even if it says that it is small', () => {
  const bomb = Buffer.from(
    zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(51 * 2 ** 20) }, { level: 1 }),
  );
  expect(() => read(bomb)).toThrow('csv.refusals.unpacksTooLarge');
  for (const at of [22, bomb.lastIndexOf('PK\x01\x02') + 24]) bomb.writeUInt32LE(100, at);
  expect(() => read(bomb)).toThrow('csv.refusals.unpacksTooLarge');
});

test('a web page is read by its table rows', () => {
  const page = `<html><style>td { color: red }</style><table><tr><td>
    <table><tr><th>Date<th colspan=2>Payee<th>Amount</table>
    <table><tr><td rowspan=2>14.12.2026<td>Marks &amp;<br>Spencer<td><td>-1.250,50&nbsp;€
    <tr><td>Caf&eacute;<td><td><b>-3,00</b></table></td></tr></table>`;
  expect(read(page)).toEqual(['2026-12-14 125050 Marks & Spencer', '2026-12-14 300 Café']);
});

describe('OFX', () => {
  const sgml = (type, amount, name, more = '') =>
    `<STMTTRN>\n<TRNTYPE>${type}\n<DTPOSTED>20261214233000.000[-8:PST]\n<TRNAMT>${amount}\n<NAME>${name}\n${more}</STMTTRN>`;

  test('as SGML gives each account’s transactions', () => {
    const text = `OFXHEADER:100\n\n<OFX><STMTRS><CURDEF>EUR<BANKTRANLIST>
      ${sgml('POS', '-12.750', 'B&Q')}${sgml('CREDIT', '900', 'Acme')}${sgml('XFER', '-50', 'To savings')}
      ${sgml('POS', '-9', 'Hotel', '<CURRENCY><CURRATE>1.1<CURSYM>GBP</CURRENCY>')}
      ${sgml('POS', '-8', 'Inn', '<ORIGCURRENCY><CURRATE>1.1<CURSYM>GBP</ORIGCURRENCY>')}
      </BANKTRANLIST></STMTRS><CCSTMTRS><CURDEF>EUR<BANKTRANLIST>
      ${sgml('CREDIT', '120,00', 'Payment')}${sgml('CREDIT', '30,00', 'Shoe shop')}</BANKTRANLIST></CCSTMTRS></OFX>`;
    expect(read(text)).toEqual([
      '2026-12-14 1275 B&Q',
      'income',
      'notSpending',
      'currency',
      '2026-12-14 800 Inn',
      'notSpending',
      '2026-12-14 -3000 Shoe shop',
    ]);
  });

  test('as XML reads the same, and a transaction with no date is listed', () => {
    const text = `<?xml version="1.0"?><?OFX OFXHEADER="200"?><OFX><STMTRS><CURDEF>EUR</CURDEF>
      <STMTTRN><DTPOSTED>20261214</DTPOSTED><TRNAMT>-3.5</TRNAMT><NAME/><MEMO>B&amp;Q <![CDATA[<7>]]></MEMO></STMTTRN>
      <STMTTRN><TRNAMT>-4</TRNAMT><NAME>Bus</NAME></STMTTRN></STMTRS></OFX>`;
    expect(read(text)).toEqual(['2026-12-14 350 B&Q <7>', 'noDate']);
  });
});

test('QIF keeps thousands, splits and categories, and leaves transfers and lists out', () => {
  const text = `!Type:Cat|NFood|E|^|!Type:Bank|D12/14'26|T-1,250.50|PSofa shop|LHousehold|^
    D1/ 5' 7|T-30|PMarket|SGroceries|$-20|SGifts|$-10|^|D12/15/2026|T-100|L[Savings]|^|D12/25/2026|T900|PAcme`.replaceAll(
    '|',
    '\r\n',
  );
  expect(read(text)).toEqual([
    '2026-12-14 125050 Sofa shop',
    '2007-01-05 2000 Market',
    '2007-01-05 1000 Market',
    'notSpending',
    'income',
  ]);
  expect(readingOf(text).rows.map(({ expense }) => expense.category)).toEqual([
    'Household',
    'Groceries',
    'Gifts',
    '',
    '',
  ]);
});

test.each([
  ['UTF-8', Buffer.from(`Date,Note,Amount\n${'2026-12-14,Tea,1\n'.repeat(20_000)}2026-12-14,Café,1`), 'Café'],
  ['UTF-16BE', Buffer.from('\ufeffDate,Note,Amount\n2026-12-14,Café,1', 'utf16le').swap16(), 'Café'],
  ['Big5', Buffer.from('a4e9b4c12cb6b5a5d82caaf7c3420a323032362f31322f31342cb971b64f2c31', 'hex'), '電費'],
  [
    'Shift_JIS',
    Buffer.from('93fa95742c93e097652c8be08a7a0a323032362f31322f31342c8358815b8370815b2c31', 'hex'),
    'スーパー',
  ],
])('text in %s is recognised', (_, bytes, note) => {
  expect(read(bytes).at(-1)).toBe(`2026-12-14 100 ${note}`);
});
