import { anyOf } from './heading-words';

// These words settle nothing. They only decide which rows the user is asked to look at.
// Each pattern is in lower case and without accents.

/** Where a household keeps money, or how it moves it there. */
export const OWN_MONEY = anyOf(
  /\b(sav(ings?|er)|isa|ira|(pot|vault|pocket)s?|spaces|round.?up|top.?up|wallet|etf|wise|amex|pe[al]|ldds?|tdc|nisa)\b/,
  /invest|broker|vanguard|fidelity|schwab|robinhood|trading ?212|trade republic|degiro|coinbase|revolut\b/,
  /credit ca?rd|(transfer|xfer|tfr) (to|from)|\bexchange|\bconver[st]/,
  /spar(en|konto|plan|buch|rate)|bauspar|festgeld|wertpapier|depot|rucklage|ue?bertrag|kreditkarte/,
  /epargne|livret|placement|assurance.vie|compte (joint|courant|commun)|vers (\w+ )?compte|depenses carte|differe/,
  /ahorro|inversion|hucha|\bfondos?\b|plazo fijo|\ba (mi )?cuenta|tarjeta( de)? credito/,
  /貯[金蓄]|定[期存]|[証证證]券|投[資资信]|チャージ|理[财財]|基金|[储儲][蓄值]|[充加]值|[转轉][出存]|[还還]款|卡[费費]|余额宝|零钱/,
  /저축|예금|증권|청약|펀드|투자|충전/,
);

/** Costs that are paid to no shop, and cash. */
export const CHARGE = anyOf(
  /\b(cash|fees?|charges?|tax(es)?|che(ck|que)|dab|frais)\b|\batm(?!os)|insurance|\bloan|mortgage/,
  /gebuhr|entgelt|abschluss|bargeld|geldautomat|steuer|versicherung|retrait|cotisation|impot|cajero|efectivo|comision|seguro|impuesto/,
  /手数料|手[续續][费費]|保[険险險]|[税稅]|[房车車][贷貸]|[贷貸]款|提款|取[现款]|수수료|보험|세금/,
);

/** Money that comes back, but for no purchase. */
export const NO_PURCHASE =
  /tax|steuer|finanzamt|impot|hacienda|\birs\b|hmrc|cash ?back|reward|還付|退[税稅]|奖励|返现|回饋|ポイント|キャッシュバック|캐시백/i;

/** In a column of types, the ordinary ways to pay. */
export const USUAL_TYPE = anyOf(
  /pay|debit|card|order|bill|standing|presentment|contactless|online|other|^(ach|bp|cpt|chg|d\/?d|deb|fpo|s\/?o|srvchg|vis)\b/,
  /zahlung|lastschrift|karte|auftrag|ue?berweisung|paiement|prelevement|virement|carte|pago|recibo|tarjeta|transferencia/,
  /払|一括|本人|家族|分割|リボ|ショッピング|振込|支付|付款|[缴繳]费|一般|分期|결제|승인|매입|일시불|할부|국내|해외|신용|체크|본인|가족/,
);

/** In a column of states, a payment that went through. */
export const DONE = anyOf(
  /complet|posted|cleared|reconciled|settled|booked|processed|success|approved|paid|^ok$/,
  /gebucht|abgeschlossen|abgerechnet|ausgefuhrt|termine|effectue|valide|execute|realizad|aprobad|liquidad/,
  /成功|完[成了]|確定|已(入[账帳]|收|存|转|支付|到)|開立|정상|완료|승인|매입|확정/,
);
