import { QUANTITY_DECIMALS } from '../quantity';
import type { Line } from '../shopping/line';
import type { Goods } from '../stock/item';
import { type DecimalMark, plainNumber } from '../typed-number';

// Our own form of a line, which reads back the same in every language: `- [x] Milk 2 L`.

export interface SharedLine extends Goods {
  ticked: boolean;
}

/** A start that is not read as a name: a box, or the multipack in "- 6 x 1.5 L cola". */
const NO_NAME = /^(?:\[[ x]\]|\d+ ?[x×] \d)/i;
const OWN_FORM = /^- (?:\[([ x])\] )?(.+) ([\d０-９]+(?:[.,][\d０-９]+)?)(?: (.+))?$/i;

export function sharedText({ name, unit, quantity, ticked }: SharedLine, mark: DecimalMark): string {
  const goods = `${name} ${plainNumber(quantity, QUANTITY_DECIMALS, mark)}`;
  // An empty box marks where the name begins, when that start would be read as something else.
  const box = ticked ? '[x]' : NO_NAME.test(goods) && '[ ]';
  return ['-', box, goods, unit].filter(Boolean).join(' ');
}

export const sharedList = (lines: readonly Line[], mark: DecimalMark): string =>
  lines.map((line) => sharedText({ ...line, ticked: line.status === 'bought' }, mark)).join('\n');

/** Splits a line in our own form at its last free-standing number. Null for any other line. */
export function splitShared(
  line: string,
): { name: string; numeral: string; unit: string; ticked: boolean } | null {
  const [, box = '', name, numeral, unit = ''] = OWN_FORM.exec(line) ?? [];
  if (!name || !numeral || (!box && NO_NAME.test(`${name} ${numeral}`))) return null;
  return { name, numeral, unit, ticked: box.toLowerCase() === 'x' };
}
