import { foldSearch } from '@/utils/text';

// What files write in their cells, in our eight languages, in lower case and without accents.

export type Direction = 'out' | 'in' | 'refund' | 'neither';

const DIRECTION_WORDS: Record<Direction, string[]> = {
  out: [
    'debit,dr,db,dbit,d,exp,expense,expenses,spending,spent,out,outgoing,outflow,withdrawal,purchase,sale',
    'soll,s,ausgabe,ausgaben,ausgang,belastung,kauf,af,depense,depenses,sortie,achat,vente',
    'gasto,gastos,cargo,debito,compra',
    '支出,支,出金,支払,支払い,購入,消费,消費,借,지출,출금,구매',
  ],
  in: [
    'credit,cr,crdt,c,+,income,salary,in,incoming,inflow,deposit',
    'haben,h,einnahme,einnahmen,eingang,gutschrift,gehalt,bij,revenu,revenus,recette,entree,salaire',
    'ingreso,ingresos,abono,credito,nomina,收入,収入,收,入金,給与,給料,工资,薪資,存入,贷,貸,수입,입금,급여',
  ],
  refund: [
    'refund,refunds,return,returns,erstattung,ruckerstattung,retoure,ruckgabe,remboursement,retour,avoir',
    'reembolso,devolucion,返金,返品,退款,退货,退貨,환불,반품',
  ],
  neither: [
    '/,transfer,transfers,transfer-in,transfer-out,xfer,umbuchung,transfert,traspaso,振替,不计收支,转账,轉帳,이체',
  ],
};

const DIRECTIONS = new Map(
  Object.entries(DIRECTION_WORDS).flatMap(([direction, lines]) =>
    lines.flatMap((line) => line.split(',')).map((word) => [word, direction as Direction] as const),
  ),
);

/** Which way a cell says that the money went. All its words must say so, as in "借 Dr". */
export function directionOf(cell: string): Direction | undefined {
  const words = foldSearch(cell).replace(/\.$/, '').split(' ');
  const [first, ...others] = words.map((word) => DIRECTIONS.get(word));
  return others.every((other) => other === first) ? first : undefined;
}

/** How each month's name begins. */
export const MONTHS = [
  /^(jan|ene)/,
  /^fe[bv]/,
  /^(mar|mrz)/,
  /^a[pvb]r/,
  /^ma[iy]/,
  /^jui?n/,
  /^jui?l/,
  /^(aug|aou|ago)/,
  /^se[pt]/,
  /^o[ck]t/,
  /^nov/,
  /^d(e[cz]|ic)/,
];

const DOLLARS = 'USD CAD AUD NZD HKD SGD TWD MOP MXN ARS CLP COP UYU DOP';
const YUAN = 'CNY TWD HKD MOP SGD';

/** The currencies that a sign or a word can mean. */
export const CURRENCY_SIGNS = new Map(
  Object.entries({
    '€ euro euros 欧元 歐元': 'EUR',
    $: DOLLARS,
    'us$ $us 美元': 'USD',
    'c$ ca$ $ca': 'CAD',
    'a$ au$': 'AUD',
    nz$: 'NZD',
    s$: 'SGD',
    mx$: 'MXN',
    r$: 'BRL',
    'hk$ 港币 港幣 港元': 'HKD',
    'nt$ ntd 台幣 臺幣 新台幣 新臺幣': 'TWD',
    '£': 'GBP EGP',
    '¥': 'JPY CNY',
    '円 日元 日圓 jp¥': 'JPY',
    元: YUAN,
    'rmb cn¥ 人民币 人民幣': 'CNY',
    '₩ 원': 'KRW',
    // Japanese and Korean code pages keep their currency's sign where the backslash is.
    '\\': 'JPY KRW',
    '₹': 'INR',
    rm: 'MYR',
    fr: 'CHF',
    kr: 'SEK NOK DKK ISK',
    zł: 'PLN',
  }).flatMap(([signs, codes]) => signs.split(' ').map((sign) => [sign, codes.split(' ')] as const)),
);
