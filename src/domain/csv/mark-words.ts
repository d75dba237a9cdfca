import { CHARGE, OWN_MONEY } from './doubt-words';
import { anyOf, HEADINGS } from './heading-words';

/**
 * What a row's words say of it.
 *
 * - `purchase`: paid by card or at a till, and so to a shop.
 * - `charge`: a fee, a tax or cash, which is spending though no shop was paid.
 * - `paidBack`: filed under refunds, as is also what a friend pays back.
 * - `refunded`: a purchase that has been paid back in full.
 * - `moved`: between the household's own accounts, to its card, or to settle up.
 * - `settlement`: the same, unless it left an account.
 * - `funding`: the same, if the money came in. Going out, a top-up or an autopay is spending.
 * - `repayment`: the same, if it came in to a card.
 * - `transfer`: perhaps the same, and perhaps a payment to someone else.
 * - `ownMoney`: only a hint of the same, such as a broker's name.
 * - `card`: a card is named, which may have paid or been repaid.
 * - `equalsSum`: its amount is that of the rows above it together.
 */
export type Mark =
  | 'cancelled'
  | 'pending'
  | 'purchase'
  | 'charge'
  | 'refund'
  | 'paidBack'
  | 'refunded'
  | 'moved'
  | 'settlement'
  | 'funding'
  | 'repayment'
  | 'transfer'
  | 'ownMoney'
  | 'card'
  | 'equalsSum'
  | 'sum';
export type Patterns = Partial<Record<Mark, RegExp | undefined>>;

const CARD =
  '(credit ?ca?rd|\\bcc|amex|american express|barclaycard|mbna|applecard|apple card|discover|capital one)';

/** A line of a statement that only gives its balance. */
export const BALANCE_LINE = anyOf(
  /^((opening|closing|beginning|ending|starting|previous) balance|balance (brought|carried|b\/f|c\/f))/,
  /^((anfangs|end)saldo|(alter|neuer) kontostand|saldo (anterior|inicial|final)|(ancien|nouveau) solde)/,
);

/** In any words. Each pattern is in lower case and without accents. */
export const ANYWHERE = {
  cancelled: anyOf(
    /^(void(ed)?|cancell?ed|declined|failed|storniert|annulliert|annulee?|(anul|cancel)ad[ao])$/,
    // A wallet lists the hold beside the payment.
    /^(general authori[sz]ation|allgemeine autorisierung|autorisation standard|autorizacion general)$/,
    /^(已?(作[废廢]|取消)|(取消|キャンセル)済?み?|(승인 ?)?취소)$/,
  ),
  purchase:
    /^(sale|pos|kauf|achat|vente|compra)\b|purchase|card.payment|kartenzahlung|paiement (par )?c(b|arte)|消[费費]|購入|구매|체크카드/,
  charge: CHARGE,
  ownMoney: OWN_MONEY,
  card: /\bvisa\b|card\b|\b[ck]arte\b|tarjeta|カード|信用卡|카드/,
  pending: /^pending\b|vorgemerkt/,
  refund: anyOf(
    /refund|reversal|chargeback|^return(ed)?\b(?! (ticket|flight|fare|trip|train))|\breturn$/,
    /erstattung|retoure|rucksendung|rembours(?!ement (de )?(la )?carte( de credit)?$)|\bavoir\b|devolucion|reembolso|返金|返品|退款|退[货貨]|환불|반품/,
  ),
  moved: anyOf(
    /internal transfer|^standard transfer$|general withdrawal|own account|between accounts|acct.xfer|balance transfer|pot transfer|^transfer ?: |^exchanged? to /,
    /(^|transfer |tfr |xfer )(to|from) (my |our |[a-z]{3} )?(savings?|sav|checking|chequing|chk|vault|pocket|isa)\b|savings transfer/,
    /^transfer.*(money market|sweep account)|^converted \d|currency conversion$|wahrungsumrechnung$|^conversion de (devise|divisa)/,
    /allgemeine abbuchung|^virement standard$|retirada general|一般の引き出し/,
    /umbuchung|eigenes konto|(eigen|konto)ubertrag|tagesgeld|virement interne|vers livret|traspaso|cuenta propia/,
    /提现|[购结换]汇|換匯|両替|환전|[转轉][入出到]+(零钱通|余额宝)|(零钱通|余额宝)-?.{0,4}转[入出]|口座間|내 ?계좌/,
    new RegExp(
      `${CARD} (des:|gsbank )?(bill |auto ?|e-?|re|ach |online |mobile )?(pay|pmt|pymt)(ment)?\\b(?! (to|at) )|(payment|transfer) to .*${CARD}`,
    ),
    /payment\W+(received\W+)?thank ?you|thank you for your payment|card (repayment|autopay|bill)|credit c\w{0,3} ?(auto|e)pay|payment to .*card ending/,
    /kreditkarten-?(abr|ausgleich)|ausgleich kreditkarte|(visa|karten|mastercard)-?abrechnung/,
    /releve (de )?carte|^remboursement (de )?(la )?carte( de credit)?$|(pago|liquidacion) (de )?(la )?(tarjeta (de )?credito|tdc)/,
    /(cr|store)ca?rd.?pmt|\bccpymt|\b(citi|chase)( card)? (auto|e)pay|citi card (online )?payment|cardmember serv/,
    /(debit mensuel|releve differe) (de )?carte|(adeudo mensual|liquidacion) de (las? )?tarjeta/,
    /信用卡.{0,2}([还還]款|[缴繳]款|卡?費)|(花呗|白条|月付|掌上生活).{0,4}还款|カード(引き?落|代金)|카드 ?대금/,
    /settle[d -]+(up|all)|立替.?[精清]算/,
    BALANCE_LINE,
  ),
  funding: anyOf(
    /top.?up|auto ?pay|automatic payment|(bank|card) deposit to|general card deposit|add(ed)? (money|funds)|charge from .*card|^payment received$/,
    /^directpay|^(direct debit payment|payment by direct debit)$/,
    /aufladung|auf paypal-konto|approvisionnement|recarga|(カード|銀行口座)(による|から).*入金/,
    /ausgleich|su pago|チャージ|充值|儲值|[还還]款|[缴繳]款|自動?扣繳|충전/,
  ),
  repayment:
    /\b(payment|pymt|pmt|direct debit|zahlung|paiement|reglement|prelevement|pago)\b(?!.* (ltd|inc|llc|gmbh)\b)|einzahlung|lastschrift|domicilia|入金|支払|振替|返済|引き?落|입금|결제|이체/,
  transfer: anyOf(
    /^((online|internet|mobile|funds?) )?(banking )?(transfer(red)?|tfr|xfer)\b(?! fee)/,
    /^(自[动動]|主动)?[还還]款$|^振替( |$)|預金$|積立|적금/,
    // A card's issuer, as a bank names it.
    /american express(?! (travel|global))|barclaycard|^recibo (de )?tarjeta|ジ[エェ][ー-]シ[ー-]ビ|クレデ[イィ]セゾン/,
    /..(?<!デビット|ギフト|図書)カ[ー-](ド|ト ?\u3099)(サ[ー-]|\W{0,2}カ?\W?$)|(신한|삼성|현대|국민|롯데|우리|하나|비씨|농협)카드$/,
  ),
  sum: anyOf(
    /^((sub|grand|monthly|daily) ?)?total\W*( (for|spent|expenses?|balance)\b.*)?$|^(sum(me|a)?|(gesamt|zwischen)(summe)?|sous-total)\W*$/,
    /^(average|(new )?balance)$/,
    /^.{0,3}([合小总總][计計]|[합소총]계)\W?$|^(前月)?繰越/,
  ),
};

const CANCELLED = anyOf(
  /(?<!(partially|partly|not|teilweise|nicht) )\b(revert|reversed|declin|denied|fail|cancel|void|reject|expired|removed|deleted|invalid|stornier|storno$|abgelehnt|abgebrochen|fehlgeschlagen|ungultig)/,
  /\b(annul|refus|rejet|renvoye|echou|anulad|rechazad|denegad|fallid)/,
  /关闭|待付款|關閉|失[败敗]|全[额額]退款|取り?消|作[废廢]|撤[销銷]|[注註][销銷]|[无無][效効]|キャンセル|(?<!부분 ?|미)취소|거절|실패|무효/,
);

/** Under such a heading, a cell says more. The first heading that fits counts. */
export const UNDER_HEADINGS: [heading: RegExp, Patterns][] = [
  [/^(is )?(transfer|振替)$/, { moved: /^(1|y|yes|true)$/ }],
  [/^(is )?(void(ed)?|cancell?ed|취소 ?여부)$/, { cancelled: anyOf(/^(1|x|y|yes|true)$/, CANCELLED) }],
  [/^(is )?pending$/, { pending: /^(1|y|yes|true)$/ }],
  [/^(shares|symbol|ticker|isin|wkn)$/, { transfer: /[a-z1-9]/ }],
  [/balance impact|auswirkung/, { cancelled: /^memo$/ }],
  [
    HEADINGS.status,
    {
      cancelled: CANCELLED,
      pending:
        /pend|^authori|^processing|uncleared|hold|vorgemerkt|reserviert|^offen|ausstehend|en attente|en cours|a venir|retenid|未確定|保留|[未待](入[账帳]|[处處]理|出[账帳]|結算|结算)|授[权權]中|[处處]理中|미매입|대기/,
      refunded:
        /^(refunded|returned|(zuruck)?erstattet|remboursee?|reembolsad[ao]|返金済み?|已退款|환불 ?완료)$/,
      refund: /^(refund|return|退款成功|返品|返金|환불|반품|부분 ?취소)$/,
    },
  ],
  [
    HEADINGS.category,
    {
      charge: CHARGE,
      ownMoney: OWN_MONEY,
      settlement:
        /^(payment|settlement|zahlung|ausgleich|paiement|reglement|pago|liquidacion|付款|[精清结結]算|정산)$/,
      paidBack: /^(refunds?|returns?|erstattung|remboursements?|reembolsos?|devolucion|返金|退款|환불)$/,
      transfer: anyOf(
        /^(virement|transferencia|ubertrag|reimbursement|repayment|(ruck|ausgleichs)zahlung|[还還]款)$|(account|bank|internal) transfers?$|.이체$/,
        /^(savings?|sparen|epargne|ahorros?|[储儲]蓄|貯金|貯蓄|資金移動|저축)$/,
      ),
      moved: anyOf(
        /^(transfers?|transferts?|振替|[转轉][账帳]|이체)$/,
        /^(credit card|card) (re)?payments?$|^transfers?\W+(in|out|savings)|^(to|from) '.+'$/,
        ANYWHERE.moved,
      ),
    },
  ],
  [/^(payment|card|account) ?type/, {}],
  [
    HEADINGS.direction,
    {
      ...ANYWHERE,
      // As types, "Card" and "Credit transfer" are only how something was paid.
      card: undefined,
      ownMoney: new RegExp(`^(?!.*(transfer|card|karte|visa|tarjeta)).*(${OWN_MONEY.source})`),
      transfer:
        /^(instant )?(transfers?|transfert|tfr|xfer|top.?up|(オート)?チャージ|充值|儲值)([ -](in|out))?$|移行/,
    },
  ],
];

/** In brackets beside an amount. */
export const IN_REMARKS: Patterns = {
  cancelled: CANCELLED,
  pending: ANYWHERE.pending,
  refund: anyOf(
    HEADINGS.refunded,
    /return(ed)? ?\W*\d|returned|\d.* back$|credited|zuruck|retoure|rendu|devuel|devolu|退|返品|반품/,
  ),
};
