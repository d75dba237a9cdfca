import { memoize } from '@/utils/memoize';
import { foldSearch } from '@/utils/text';

import { type Column, isNamed } from './columns';
import { anyOf, HEADINGS } from './heading-words';
import type { Line } from './lines';

/**
 * What a row's words say of it.
 *
 * - `refunded`: a purchase that has been paid back in full.
 * - `moved`: between the household's own accounts, to its card, or to settle up.
 * - `funding`: the same, if the money came in. Going out, a top-up or an autopay is spending.
 * - `repayment`: the same, if it came in to a card.
 * - `transfer`: perhaps the same, and perhaps a payment to someone else.
 */
export type Mark =
  'cancelled' | 'pending' | 'refund' | 'refunded' | 'moved' | 'funding' | 'repayment' | 'transfer' | 'sum';
export type Marks = Partial<Record<Mark, true>>;
type Patterns = Partial<Record<Mark, RegExp>>;

const CARD =
  '(credit ?ca?rd|\\bcc|amex|american express|barclaycard|mbna|applecard|apple card|discover|capital one)';

/** In any words. Each pattern is in lower case and without accents. */
const ANYWHERE = {
  pending: /^pending\b|vorgemerkt/,
  refund: anyOf(
    /refund|reversal|chargeback|^return(ed)?\b(?! (ticket|flight|fare|trip|train))|\breturn$/,
    /erstattung|retoure|rembours|\bavoir\b|devolucion|reembolso|返金|返品|退款|退[货貨]|환불|반품/,
  ),
  moved: anyOf(
    /internal transfer|^standard transfer$|general withdrawal|own account|between accounts|acct.xfer|balance transfer|pot transfer|^transfer ?: |^exchanged? to /,
    /(^|transfer |tfr |xfer )(to|from) (my |our |[a-z]{3} )?(savings?|sav|checking|chequing|chk|vault|pocket|isa)\b|savings transfer/,
    /umbuchung|eigenes konto|(eigen|konto)ubertrag|tagesgeld|virement interne|vers livret|traspaso|cuenta propia/,
    /提现|[购结换]汇|換匯|両替|환전|[转轉][入出到]+(零钱通|余额宝)|(零钱通|余额宝)-?.{0,4}转[入出]|口座間|내 ?계좌/,
    new RegExp(
      `${CARD} (bill |auto ?|e-?|re|ach |online )?(pay|pmt|pymt)(ment)?\\b(?! (to|at) )|payment to .*${CARD}`,
    ),
    /payment\W+(received\W+)?thank ?you|thank you for your payment|card (repayment|autopay|bill)|payment to .*card ending/,
    /kreditkarten-?(abr|ausgleich)|(visa|karten)-?abrechnung|releve (de )?carte|(pago|liquidacion) (de )?(la )?(tarjeta (de )?credito|tdc)/,
    /信用卡.{0,2}([还還]款|[缴繳]款|卡?費)|花呗.{0,4}还款|カード(引き?落|代金)|카드 ?대금/,
    /settle[d -]+(up|all)/,
  ),
  funding: anyOf(
    /top.?up|auto ?pay|automatic payment|(bank|card) deposit to|general card deposit|add(ed)? money|aufladung|auf paypal-konto/,
    /ausgleich|su pago|チャージ|充值|儲值|[还還]款|[缴繳]款|自動?扣繳|충전/,
  ),
  repayment:
    /\b(payment|pymt|pmt|direct debit|zahlung|lastschrift|paiement|reglement|prelevement|pago)\b|einzahlung|入金|支払|振替|입금|결제/,
  transfer: anyOf(
    /^((online|internet|mobile|funds?) )?(banking )?(transfer|tfr|xfer)\b(?! fee)/,
    /^振替( |$)|預金$|積立|적금/,
    // A card's issuer, as a bank names it.
    /..(?<!デビット|ギフト|図書)カ[ー-](ド|ト ?\u3099)(サ[ー-]|\W?カ?\W?$)|(신한|삼성|현대|국민|롯데|우리|하나|비씨|농협)카드$/,
  ),
  sum: anyOf(
    /^((sub|grand|monthly|daily) ?)?total\W*( (for|spent|expenses?|balance)\b.*)?$|^(sum(me|a)?|(gesamt|zwischen)(summe)?|sous-total)\W*$/,
    /^((opening|closing|beginning|ending|starting|previous|new) balance|balance (brought|carried|b\/f|c\/f)|(average|balance)$)/,
    /^((anfangs|end)saldo|(alter|neuer) kontostand|saldo (anterior|inicial|final)|(ancien|nouveau) solde)/,
    /^.{0,3}([合小总總][计計]|[합소총]계)\W?$|^(前月)?繰越/,
  ),
};

const CANCELLED = anyOf(
  /^(revert|reversed|declin|denied|fail|cancel|void|reject|expired|removed|stornier|storno$|abgelehnt|fehlgeschlagen|ungultig)/,
  /^(annul|refus|rejet|echou|anulad|rechazad|denegad|fallid)|\((void|voided|cancell?ed|declined)\)/,
  /关闭|關閉|失[败敗]|全[额額]退款|取り?消|作[废廢]|撤[销銷]|[注註][销銷]|[无無][效効]|キャンセル|^(승인|전체|매입|결제|거래)? ?취소|거절|실패|무효/,
);

/** Under such a heading, a cell says more. The first heading that fits counts. */
const UNDER_HEADINGS: [heading: RegExp, Patterns][] = [
  [/^(is )?(transfer|振替)$/, { moved: /^(1|y|yes|true)$/ }],
  [/^(is )?(void(ed)?|cancell?ed|취소 ?여부)$/, { cancelled: anyOf(/^(1|x|y|yes|true)$/, CANCELLED) }],
  [/^(is )?pending$/, { pending: /^(1|y|yes|true)$/ }],
  [/balance impact|auswirkung/, { cancelled: /^memo$/ }],
  [
    HEADINGS.status,
    {
      cancelled: CANCELLED,
      pending:
        /pend|^authori|^processing|uncleared|hold|vorgemerkt|^offen|ausstehend|en attente|en cours|未確定|未入[账帳]|[处處]理中|미매입|대기/,
      refunded:
        /^(refunded|returned|(zuruck)?erstattet|remboursee?|reembolsad[ao]|返金済み?|已退款|환불 ?완료)$/,
      refund: /^(refund|return|退款成功|返品|返金|환불|반품|부분 ?취소)$/,
    },
  ],
  [
    HEADINGS.category,
    {
      refund: /^(refunds?|returns?|erstattung|remboursements?|devolucion|返金|退款|환불)$/,
      moved: anyOf(
        /^(transfers?|transferts?|振替|[转轉][账帳]|이체|payment|settlement|zahlung|ausgleich|paiement|pago|liquidacion|精算|정산)$/,
        /^(credit card|card) (re)?payments?$|^transfers?\W+(in|out|savings)/,
        ANYWHERE.moved,
      ),
    },
  ],
  [/^(payment|card|account) ?type/, {}],
  [
    HEADINGS.direction,
    {
      ...ANYWHERE,
      cancelled:
        /^(void(ed)?|cancell?ed|declined|failed|storniert|annule|anulad[ao]|作[废廢]|取消|(승인 ?)?취소)$/,
      transfer:
        /^(instant )?(transfers?|transfert|tfr|xfer|top.?up|(オート)?チャージ|充值|儲值)([ -](in|out))?$|移行/,
    },
  ],
];

function marksIn(cell: string, patterns: Patterns): Marks | undefined {
  const folded = foldSearch(cell);
  const found = Object.entries(patterns).filter(([, pattern]) => pattern.test(folded));
  return found.length > 0 ? Object.fromEntries(found.map(([mark]) => [mark, true])) : undefined;
}

/** What a remark beside an amount says. */
export const marksInRemark = (remark: string): Marks =>
  marksIn(remark, { cancelled: CANCELLED, refund: HEADINGS.refunded, pending: ANYWHERE.pending }) ?? {};

/** Only the start of a long text is read, where a bank says what kind of payment it is. */
const LONGEST_READ = 120;

/**
 * Reads the marks of a table's rows from its notes, and from its columns of types, categories and states.
 * Cells of one shape are read once.
 */
export function markReader(
  columns: Column[],
  notes: number[],
  shapeOf: (cell: string) => string,
): (line: Line) => Marks {
  const readers = columns.flatMap((column) => {
    const own = UNDER_HEADINGS.find(([heading]) => isNamed(column, heading))?.[1];
    const patterns = own ?? (notes.includes(column.index) ? ANYWHERE : undefined);
    return patterns
      ? {
          index: column.index,
          read: memoize((cell: string) => marksIn(cell.slice(0, LONGEST_READ), patterns)),
        }
      : [];
  });
  return ({ cells }) =>
    readers.reduce<Marks>((marks, { index, read }) => {
      const found = cells[index] && read(shapeOf(cells[index]));
      return found ? { ...marks, ...found } : marks;
    }, {});
}

/** For a row with no date, where "December total" cannot be a shop. */
export const isSum = (cell: string): boolean =>
  /\b(totals?|summe)\b/i.test(cell) || ANYWHERE.sum.test(foldSearch(cell));
