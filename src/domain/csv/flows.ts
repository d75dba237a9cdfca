import type { Direction } from './cell-words';
import { isNamed } from './columns';
import type { Spending, Survey } from './layout';
import type { Movement } from './movements';
import { isOutgoing, mostlyNegative, soundsEarned } from './spending';

const CARD_HEADINGS =
  /(?<!bank |debit )card|karten?(nummer|inhaber|$)|carte|tarjeta|カード|利用(年月)?日|^卡|카드|승인|^post(ed)? date/;
const CARD_TITLE =
  /^(kredit)?karte\b|^credit card|^(carte|tarjeta) de cr[eé]dit|信用卡|クレジットカード|신용카드/i;

/** Which way each row's money went under a rule. Undefined where the rule does not say. */
export function flowReader(
  movements: Movement[],
  spending: Spending,
): (row: Movement) => Direction | undefined {
  const typed = spending === 'direction' ? movements : [];
  const outgoing = typed.filter(isOutgoing);
  const unknown = typed.filter(({ direction }) => !direction);
  const outIsNegative = mostlyNegative(outgoing.length > 0 ? outgoing : unknown);
  // Where most words are unknown they are categories, among which only income is named.
  const unknownMeans = outgoing.length >= unknown.length && !outIsNegative ? undefined : 'out';

  return ({ written, credited, word, direction, step, payee }) => {
    if (credited) return 'in';
    if (spending === 'negative' || spending === 'positive') {
      return !written.credit && written.negative === (spending === 'negative') ? 'out' : 'in';
    }
    if (direction === 'refund') return direction;
    if (spending === 'all' || spending === `=${word}`) return 'out';
    // The earliest row has no balance before it.
    if (spending === 'balance' && step === null)
      return payee.income ? 'in' : payee.expense ? 'out' : undefined;
    if (spending === 'balance') return (step ?? 0) < 0 ? 'out' : 'in';
    if (spending !== 'direction') return direction === 'out' ? undefined : direction;
    const said = direction ?? unknownMeans;
    const reversed = written.credit || written.negative !== outIsNegative;
    if (said === 'in' && written.negative && outIsNegative) return 'out';
    return said === 'out' && reversed ? 'in' : said;
  };
}

/** A card is never paid a salary, and neither is a list of costs: what comes in repays it or is a refund. */
export function isCardOrList(
  all: Movement[],
  incoming: Movement[],
  table: Survey,
  spending: Spending,
): boolean {
  if (table.account) return table.account === 'card';
  if (spending === 'positive' && incoming.every(({ written, credited }) => !credited && !written.credit))
    return true;
  if (incoming.some(soundsEarned)) return false;
  if (CARD_TITLE.test(table.above[0]?.cells[0] ?? '')) return true;
  if (all.some(({ balance }) => balance !== null)) return false;
  return (
    table.columns.some((column) => isNamed(column, CARD_HEADINGS)) ||
    incoming.some(({ marks, note }) => marks.moved && /thank/i.test(note ?? '')) ||
    all.some(({ direction, word }) => direction === 'out' && word.toLowerCase() === 'sale')
  );
}
