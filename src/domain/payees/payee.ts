import { groupBy } from '@/utils/collections';
import { memoize } from '@/utils/memoize';
import { foldSearch, truncate } from '@/utils/text';

import { LIMITS } from '../limits';
import { CHAINS, INCOME_WORDS, SPENDING_WORDS } from './shops';

/** Who a note says was paid, or paid. */
export interface Payee {
  /** The same for "STORES 3021" and "Card payment to Stores 5544". Each of its words is in the folded note. */
  key: string;
  chain: boolean;
  /** The built-in category that its name suggests, for an expense and for income. */
  expense: string | undefined;
  income: string | undefined;
}

interface Term {
  text: string;
  categoryId: string;
  chain: boolean;
  leading: boolean;
}

const MOST_WORDS = 4;
const WORD = /[a-z\d\u00df-\u024f]+|[\u0370-\u1fff\u3041-\u30fa\u30fc-\ud7ff]+/g;

/** What banks and card readers put around a name. */
const FILLERS = new Set(
  `pos card visa mastercard debit credit direct dd ach purchase payment pmt to at from on the ref authorized recurring
  bill eftpos wdl pin faster fpo bgc purch dbt crd achats transaction txn
  contactless checkcard pending sales return refund qr applepay aplpay paypal sq tst sumup zettle zelle www com inc ltd llc
  kartenzahlung lastschrift girocard sepa dauerauftrag uberweisung auftraggeber empfanger buchungstext erstattung gmbh
  cb carte paiement par achat prlv prelevement vir virement facture du remboursement compra pago tarjeta tarj en con recibo
  devolucion デビット カード 返金 株式会社 消费 消費 财付通 支付宝 退款 체크카드 주식회사 주 환불`.split(
    /\s+/,
  ),
);

/** Chinese, Japanese and Korean names are found inside words, and others only as whole words. */
const isUnspaced = (text: string): boolean => text >= '\u3041';

const openingOf = (word: string): string => (isUnspaced(word) ? word.slice(0, 2) : word);

const termsOf = (lists: Record<string, string>, chain: boolean): Term[] =>
  Object.entries(lists).flatMap(([categoryId, list]) =>
    list
      .split(/,\s*/)
      .map((term) => ({ text: term.replace('^', ''), categoryId, chain, leading: term.startsWith('^') })),
  );

const termsByOpening = memoize(() =>
  groupBy([...termsOf(CHAINS, true), ...termsOf(SPENDING_WORDS, false)], ({ text }) =>
    openingOf(text.split(' ')[0] ?? ''),
  ),
);

/** A chain beats a plain word, and then the longer beats the shorter. */
const weightOf = ({ chain, text }: Term): number => text.length + (chain ? 100 : 0);

function bestTermIn(words: string[], name: string): Term | undefined {
  const terms = termsByOpening();
  const note = ` ${words.join(' ')} `;
  const stands = ({ text, leading }: Term): boolean =>
    isUnspaced(text.slice(-1))
      ? note.includes(text)
      : (note.includes(` ${text} `) || note.includes(` ${text}s `)) && (!leading || name.startsWith(text));

  let best: Term | undefined;
  const consider = (opening: string): void => {
    for (const term of terms.get(opening) ?? []) {
      if ((!best || weightOf(term) > weightOf(best)) && stands(term)) best = term;
    }
  };
  for (const word of words) {
    if (isUnspaced(word)) for (let at = 0; at < word.length - 1; at++) consider(word.slice(at, at + 2));
    else consider(word);
    if (word.endsWith('s')) consider(word.slice(0, -1));
  }
  return best;
}

/** The words up to the number or the name of a branch. */
function nameAmong(words: string[]): string {
  const name: string[] = [];
  for (const word of words) {
    const numbered = /\d/.test(word);
    if (name.length === MOST_WORDS || (name.length > 0 && (numbered || /.[店점]$/.test(word)))) break;
    const letters = numbered ? /^\D{4,}/.exec(word)?.[0] : word;
    if (!letters || FILLERS.has(letters)) continue;
    name.push(letters);
    if (numbered) break;
  }
  return name.join(' ') || words.filter((word) => /\D/.test(word)).join(' ');
}

export function payeeOf(note: string): Payee {
  const folded = foldSearch(note);
  const words = folded.match(WORD) ?? [];
  const name = nameAmong(words);
  const term = bestTermIn(words, name);
  return {
    key: term?.chain ? term.text : name.length > LIMITS.name ? truncate(name, LIMITS.name) : name,
    chain: !!term?.chain,
    expense: term?.categoryId,
    income: Object.keys(INCOME_WORDS).find((id) => INCOME_WORDS[id]?.test(folded)),
  };
}

/** Whether a note has a word beyond numbers and what banks put around a name, as "CB****9630" has not. */
export const namesAnyone = (note: string): boolean =>
  foldSearch(note)
    .match(WORD)
    ?.some((word) => /\D/.test(word) && !FILLERS.has(word)) ?? false;

/** A bank's notes differ mostly by dates and long numbers. Without them, what is worked out for one serves many. */
export const withoutNumbers = (note: string): string => note.replace(/\d[\d./:]+\d/g, '0');

function mentions(note: string, { key }: Payee): boolean {
  const words = ` ${foldSearch(note).match(WORD)?.join(' ')} `;
  return key !== '' && words.includes(isUnspaced(key) ? key : ` ${key} `);
}

/** Whether two notes name the same payee, as "Bus" and "CITY BUS 12" do. */
export function areOnePayee(note: string, other: string): boolean {
  const [one, another] = [payeeOf(note), payeeOf(other)];
  return (one.key !== '' && one.key === another.key) || mentions(note, another) || mentions(other, one);
}
