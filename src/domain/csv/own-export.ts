import { truncate } from '@/utils/text';

import { tidyTags } from '../field-rules';
import type { Expense } from '../ledger/expense';
import { LIMITS } from '../limits';
import { decimalsOf, isCurrency } from '../money';
import type { DecimalMark } from '../typed-number';
import { moneyOf, writtenAmountOf } from './amounts';
import { foldHeading } from './heading-words';
import type { Line } from './lines';

/** The columns that every release's export of the ledger begins with. */
export const OWN_COLUMNS = { date: 0, direction: 1, amount: 2, currency: 3, category: 4, note: 5 } as const;
const FIRST_COLUMNS = Object.keys(OWN_COLUMNS).length;

/** Their headings in each language. Files that exist have them, so a new wording is added and replaces none. */
const OWN_HEADERS = new Set([
  'date,type,amount,currency,category,note',
  '日期,类型,金额,币种,分类,备注',
  '日期,類型,金額,幣別,分類,備註',
  '日付,種別,金額,通貨,カテゴリ,メモ',
  '날짜,유형,금액,통화,카테고리,메모',
  'fecha,tipo,importe,moneda,categoria,nota',
  'date,type,montant,devise,categorie,note',
  'datum,typ,betrag,wahrung,kategorie,notiz',
]);

/** Our own export is taken at its word: nothing in it is guessed at. */
export const isOwnHeader = (header: Line | null): boolean =>
  OWN_HEADERS.has(header?.cells.slice(0, FIRST_COLUMNS).map(foldHeading).join() ?? '');

export type LaterFields = Pick<Expense, 'tags' | 'originalAmount' | 'originalCurrency' | 'rate'>;

/** What the columns after those hold. Format 1's export has none of them. */
export function laterFieldsIn({ cells }: Line): LaterFields {
  const [tags = '', original = '', originalCurrency = '', writtenRate = ''] = cells.slice(FIRST_COLUMNS);
  const fields: LaterFields = {};
  if (tags) {
    fields.tags = tidyTags(tidyTags([tags]).map((tag) => truncate(tag, LIMITS.tag))).slice(0, LIMITS.tags);
  }
  const written = writtenAmountOf(original);
  const rate = writtenRate.replace(',', '.');
  if (!written || !isCurrency(originalCurrency) || !/^(?=.*[1-9])(?=.{1,20}$)\d*\.?\d*$/.test(rate))
    return fields;
  const mark: DecimalMark = original.includes(',') ? ',' : '.';
  const originalAmount = moneyOf(written, mark, decimalsOf(originalCurrency));
  return originalAmount ? { ...fields, originalAmount, originalCurrency, rate } : fields;
}
