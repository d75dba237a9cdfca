import { QUANTITY_DECIMALS } from '../quantity';
import type { Line } from '../shopping/line';
import type { Goods } from '../stock/item';
import { type DecimalMark, plainNumber } from '../typed-number';

// Our own form of a line, which reads back the same in every language: `- [x] Milk 2 L`.

export interface SharedLine extends Goods {
  ticked: boolean;
}

const BOX = /^\[[ x]\]/i;
const OWN_FORM = /^- (?:\[([ x])\] |(?!\[[ x]\]))(.+) ([\d０-９]+(?:[.,][\d０-９]+)?)(?: (.+))?$/i;

export function sharedText({ name, unit, quantity, ticked }: SharedLine, mark: DecimalMark): string {
  // A name that begins like a box gets an empty one before it, or it would be read as the box.
  const box = ticked ? '[x]' : BOX.test(name) && '[ ]';
  return ['-', box, name, plainNumber(quantity, QUANTITY_DECIMALS, mark), unit].filter(Boolean).join(' ');
}

export const sharedList = (lines: readonly Line[], mark: DecimalMark): string =>
  lines.map((line) => sharedText({ ...line, ticked: line.status === 'bought' }, mark)).join('\n');

/** Splits a line in our own form at its last free-standing number. Null for any other line. */
export function splitShared(
  line: string,
): { name: string; numeral: string; unit: string; ticked: boolean } | null {
  const [, box = ' ', name, numeral, unit = ''] = OWN_FORM.exec(line) ?? [];
  return name && numeral ? { name, numeral, unit, ticked: box !== ' ' } : null;
}
