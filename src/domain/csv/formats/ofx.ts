import { Parser } from 'htmlparser2';

import { inPieces, type Sliced } from '@/utils/slices';
import { tidy } from '@/utils/text';

import { asDecimal, type Page } from '../lines';
import { MARKUP_PIECE } from './web-page';

type Fields = Record<string, string | undefined>;

const HEADINGS = ['Date', 'Amount', 'Currency', 'Payee', 'Memo', 'Type', 'Transaction ID', 'Account number'];
const ACCOUNTS: Record<string, Page['account']> = { stmtrs: 'bank', invstmtrs: 'bank', ccstmtrs: 'card' };

/** Any other transaction of a brokerage account buys, sells or moves securities. */
const TRANSACTION = 'stmttrn';

function cellsOf(own: Fields, statement: Fields): string[] {
  const date = [own.dtuser, own.dtposted].find((written) => /^\s*[12]\d{7}/.test(written ?? '')) ?? '';
  return [
    date.replace(/^\s*(\d{4})(\d\d)(\d\d)[^]*/, '$1-$2-$3'),
    asDecimal(own.trnamt?.trim() ?? ''),
    // Under ORIGCURRENCY, the amount has been converted already.
    (own.currency !== undefined && own.cursym?.trim()) || statement.curdef,
    own.name,
    own.memo,
    own.trntype,
    own.fitid,
    statement.acctid,
  ].map((cell) => tidy(cell ?? ''));
}

/** Each account's statement in an OFX or QFX file, as a table. Both its SGML and its XML are read. */
export function* readOfx(text: string): Sliced<Page[]> {
  const pages: Page[] = [];
  let statement: Fields = {};
  let transaction: Fields | null = null;
  let [field, number] = ['', 0];

  const finish = (): void => {
    if (transaction) pages.at(-1)?.lines.push({ number: ++number, cells: cellsOf(transaction, statement) });
    transaction = null;
  };
  const begin = (account: Page['account']): void => {
    pages.push({ account, lines: [{ number: 0, cells: HEADINGS }] });
  };
  const parser = new Parser(
    {
      onopentagname(name) {
        if (name === TRANSACTION) {
          finish();
          if (pages.length === 0) begin('bank');
          transaction = {};
        } else if (Object.hasOwn(ACCOUNTS, name)) {
          finish();
          begin(ACCOUNTS[name]);
          statement = {};
        }
        field = name;
        (transaction ?? statement)[field] = '';
      },
      ontext(words) {
        if (field) (transaction ?? statement)[field] += words;
      },
      onclosetag(name) {
        field = '';
        if (name === TRANSACTION) finish();
      },
    },
    { xmlMode: true, lowerCaseTags: true },
  );
  yield* inPieces(text, MARKUP_PIECE, (piece) => parser.write(piece));
  parser.end();
  return pages;
}
