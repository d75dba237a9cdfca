import { foldSearch } from '@/utils/text';

// What files call their columns, in our eight languages. To teach the reader another file, add its
// words here, in lower case and without accents. Each is a pattern that may match anywhere.

const LONGEST_HEADING = 60;

export const foldHeading = (name: string): string =>
  name.length > LONGEST_HEADING ? '' : foldSearch(name.replace(/_|([a-z])(?=[A-Z][a-z])/g, '$1 '));

export const anyOf = (...patterns: RegExp[]): RegExp =>
  new RegExp(patterns.map(({ source }) => source).join('|'));

export const HEADINGS = {
  date: anyOf(
    /date|datum|^data\b|time|fecha|^f\. |\b(day|when|dia|jour)\b|tag$|^buchung$/,
    /日|时间|時間|날짜|일자|일시|일$/,
  ),
  /** The day of the purchase itself. */
  purchaseDate: anyOf(
    /^date$|trans|purchase|started|buchung|umsatztag|beleg|opera[tc]i/,
    /利用|取引|交易|消[费費]|이용|거래|승인/,
  ),
  /** Languages none of whose countries put the month first. */
  dayFirst: /fecha|importe|montant|libelle|datum|betrag|buchung/,
  /** A day on which the bank did something about it. */
  laterDate: anyOf(
    /valu|valeur|valor|wertstellung|post|complet|settle|clear|due|updated/,
    /修改|入[账帳]|支払|결제/,
  ),

  amount: anyOf(
    /amount|amt|money|price|cost|total|\bsum\b|value|gross|paid|payment|charge/,
    /betrag|bedrag|importo|umsatz|preis|kosten|summe|brut|montant|prix|cout|somme|importe|monto|precio|cantidad|valor/,
    /[额額]|[价價]|[费費]|料金|値段|合[计計]|금액|가격|비용/,
  ),
  plainAmount:
    /^(transaction |交易|取引|거래 ?)?(amount|betrag|montant|importe|monto|金[额額]|금액)( ?\(.*\))?$/,
  /** What the account was charged, beside what the shop asked. */
  billed: /bill(ed|ing)|[入记記][账帳]|請求|청구/,
  cents: /\b(cents?|pence|minor|centimes|centimos|centavos)\b|\(分\)/,
  /** One signed column, whose heading names both ways. */
  bothWays:
    /\bin ?(\/|&|and|or|-) ?out|\bout ?\/ ?in|ein-? ?(\/|und) ?aus|[入出][\/・]?[出入]|[收収]\/?支|입\/?출|借\/?[贷貸]|存\/?提/,
  moneyOut: anyOf(
    /debit|withdraw|\bout\b|outflow|outgoing|spen[dt]|expense/,
    /soll|ausg(abe|ang)|belastung|depense|sortie|cargo|gasto|retiro|\bdebe\b/,
    /支出|出金|引き?出|利用金?額|消[费費]金|实付|提[款出]|借方|출금|지출|(이용|승인|사용) ?금액|찾으신/,
  ),
  moneyIn: anyOf(
    /credit(?! ?card)|deposit|\bin( ?\(|$)|inflow|incom|received|refund/,
    /haben|ein(nahme|gang)|gutschrift|recette|revenu|entree|abono|ingreso|haber/,
    /[收収]入|入金|預|払戻|存[入款]|退款|[贷貸]方|입금|수입|맡기신|취소/,
  ),
  balance:
    /balance|\bbal\b|running|cumul|saldo|kontostand|guthaben|solde|disponible|残|[余餘][额額]|結餘|잔액|잔고/,
  /** What was paid abroad, before the bank converted it. */
  foreign:
    /foreign|original|target|local|exchange|fremd|ursprung|origine|現地|海外|外[币幣貨]|原[币幣]|해외|현지|외화/,
  fee: /\bfees?\b|(sur|service |bank |^)charges?$|commission|gebuhr|entgelt|frais|comision|手数料|手[续續][费費]|服[务務][费費]|수수료/,
  /** A fee so named is for paying abroad, and is not itself in foreign money. */
  feeAbroad: /foreign|exchange|fremd|海外|해외/,
  /** Says that a fee is a part of the amount, over either of the two. */
  feeIncluded: /incl|inkl|of which|davon|\bdont\b|shipping|versand|うち|内手|含|포함/,
  net: /\bnet/,
  total: /\b(total|gesamt|summe)|総額|总额|總額|合[计計]|합계/,
  refunded: /refund|erstatt|rembours|reembols|返金|払戻|退款|환불|취소/,
  /** Money beside the amount, or a part of it. */
  extra: anyOf(
    /(?<!after )\bfees?\b|^(sales )?(tax|vat)|discount|shipping|insurance|budget|unit/,
    /gebuhr|steuer|versicherung|einzel|frais|com+is+ion/,
    /手数料|手[续續][费費]|服务费|[単单單][価价價]|[优優]惠|累[计計]|수수료|할인|부가세|단가|누계/,
  ),
  /** Digits that are not money. */
  counter: anyOf(
    /\b(id|no|nr|bic|qty|rate|year|month)\b|#|num[bme]|ref(?!erence$|und)|iban|account|card|code|quantit|point|konto|menge|anzahl|kurs/,
    /[号號]|数量|回数|ポイント|レート|번호|수량|포인트|할부/,
  ),
  /** Which of the household's accounts a row belongs to. */
  account:
    /^(account|wallet|konto|compte|cuenta|口座|[账帳][户戶]|계좌|자산|결제수단|保有金融機関)( ?(name|label|number|名称?|1))?$/,
  fromAccount:
    /^(from|source) account|^account from|transfer out\)|cuenta (de )?origen|支払元|出金元|[转轉]出(\)|[账帳][户戶])|출금 ?계좌/,
  toAccount:
    /^(to|target|destination) account|^account to|transfer in\)|cuenta (de )?destino|入金先|[转轉]入(\)|[账帳][户戶])|입금 ?계좌/,
  /** Only a bank's own file has these. */
  ofAccount: /iban|\bbic\b|sort code|wertstellung|valuta|verwendungszweck|date de valeur|fecha valor/,
  currency: /currency|\bccy\b|wahrung|devise|monnaie|divisa|moneda|通貨|[币幣]|통화/,

  /** The most telling first: who was paid, what for, and last any remark. */
  notes: [
    anyOf(
      /payee|merchant( name)?$|vendor|(counter|other) ?party( name)?$|partner ?name|^(name|shop|store)\b|^nom(bre)?$/,
      /empfa?e?nger|begue?nstigter|zahlungsbeteiligter|handler|geschaft$|^laden|beneficia|commercant|^tiers|^(nom de la )?contrepartie$|^naam\b|magasin|comercio|tienda|establecimiento/,
      /店[名舗铺鋪]|^名前|(利用|取引|支払い?)(先|箇所|場所)|お店|交易[对對]方|[对對]方[账帳]?[户戶]名|对手(名称|信息|$)|商[户戶家店](名|$)|賣方名|가맹점명?$|사용처|이용처|거래처|받는 ?분/,
    ),
    anyOf(
      /descri|\bdesc\b|detail|narrative|particulars|^(item|title|label|what|expense)\b/,
      /verwendungszweck|beschreibung|bezeichnung|libelle|intitule|concepto|detalle|omschrijving/,
      /内容|內容|詳細|摘要|商品|品名|[说說]明|[项項]目|내용|내역|적요/,
    ),
    /note|memo|^(payment )?reference$|comment|remark|purpose|text|notiz|bemerkung|nota|observaci|メモ|備[考註]|备注|附言|메모|비고/,
  ] as const,
  /** Who paid, where a file has that beside who was paid. */
  payer: /^(payer|sender|zahlungspflichtige|auftraggeber$|absender|ordenante|emetteur)/,
  /** What tells a transaction from another like it: the bank's number for it, its card or its time. */
  reference:
    /^(transaction |trans )?(id|time)$|^(account|card) (no|number|#)|^reference (no|number)|uhrzeit|transaktions(code|-id)|交易(订?单)?号|取引番号|승인 ?번호/,
  /** A card's number for a purchase, which its cancellation repeats. */
  approval: /^(approval|authori[sz]ation) (code|no|number)|autori[sz]aci|承認番号|授[权權][码碼]|승인 ?번호/,
  status:
    /stat(us|e|ut)\b|result|zustand|etat|estado|estatus|situaci|^info$|ステータス|[状狀][态態況]|상태|구분|여부/,
  /** A tracker's switch for leaving a row out of its sums. */
  excluded: /exclu[dir]|ignor|^hid(e|den)|ausgeschlossen|計算対象|集計|不[计計]入?|제외/,
  category: /[ck]ategor|rubrique|rubro|カテゴリ|大項目|費目|分[类類]|[类類][别別]|카테고리|분류|업종/,
  /** Here "Credit" and "Debit" are cards, not directions. */
  method:
    /method|paid|pay(ment)? ?(by|mode|type|$)|card|account|zahl(ungs)?(art|mittel)|paiement|pago|方[式法]|支払い?区分|수단/,
  direction:
    /typ|kind|direction|^[cdsh]r? ?\/ ?[cdsh]r?$|art$|sens|tipo|タイプ|[类類]型|交易名称|収支|收\/?支|種別|種類|区分|구분|유형|종류/,
};
