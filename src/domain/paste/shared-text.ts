import { groupBy } from '@/utils/collections';
import { localTimeAt } from '@/utils/local-time';
import { tidy } from '@/utils/text';

import { LANGUAGES } from '../language';
import { QUANTITY_DECIMALS } from '../quantity';
import type { Line } from '../shopping/line';
import type { Goods } from '../stock/item';
import { type DecimalMark, plainNumber } from '../typed-number';
import { wordsFor } from './list-words';
import { anyOf } from './numerals';
import { splitRemarks } from './remarks';
import { unitsOf } from './split-phrase';
import { stampText } from './stamp';

// Our own form of a line, which reads back the same in every language: `- [x] Milk 2 L (note) @shop`.

export interface SharedLine extends Goods {
  ticked: boolean;
  note?: string | null;
  shop?: string | null;
}

type SharedParts = Omit<SharedLine, 'quantity'> & { numeral: string };

const NUMERAL = '([\\d０-９]+(?:[.,][\\d０-９]+)?)';
const QUOTED = '"((?:[^"]|"")+)"';
const DASHED = /^- (?:\[([ x])\] )?(.+)$/i;
const PLAIN_FORM = new RegExp(`^(.+) ${NUMERAL}(?: (.+))?$`);
const QUOTED_FORM = new RegExp(`^${QUOTED} ${NUMERAL}(?: ${QUOTED})?(?: \\((.+?)\\))?(?: @(.+))?$`);

const UNIT = unitsOf(LANGUAGES);

/** Signs that a person wrote the line, so that its last number, here `\n`, need not be its amount. */
const HANDWRITTEN = new RegExp(
  [
    `^[\\d.,/½¼¾]+ ?(?:(?:\\(.*\\) )?${UNIT}\\.?|[x×])(?: .*)?\\n.`, // 2 cans tomatoes 400 g
    `(?:^| )${anyOf(wordsFor('labels'))}\\.?\\n(?!${UNIT}$)`, // Nappies size 4
    `\\d ?(?:[x×~]|${anyOf(wordsFor('ranges'))})\\n${UNIT}$`, // pasta 2 x 500 g
    `\\d ${anyOf(wordsFor('ranges'))}\\n`, // limes 4 or 5
    `(?:^| )${anyOf(wordsFor('hedges'))}\\.?\\n`, // Lauch ca. 400 g
    `\\n(?!${UNIT}$)(?:${anyOf(wordsFor('measures'))}\\.? |${UNIT},)`, // Milk 2 L organic
    `^\\d.*, ${anyOf(wordsFor('remarks'))}\\s`, // 2 peppers, cut in 4
    '^[-*"]|[-–—:,]\\n|\\n(?:[%¼-¾]|\\d/\\d)', // **Milk**: 2 L
  ].join('|'),
  'i',
);

/** Splits a line in our own form at its last free-standing number. Null for any other line. */
export function splitShared(line: string): SharedParts | null {
  const [, box = '', rest = ''] = DASHED.exec(line) ?? [];
  const ticked = box.toLowerCase() === 'x';
  const quoted = QUOTED_FORM.exec(rest);
  if (quoted) {
    const [, name = '', numeral = '', unit = '', note, shop] = quoted;
    const unquoted = (text: string): string => tidy(text.replaceAll('""', '"'));
    return unquoted(name)
      ? { name: unquoted(name), numeral, unit: unquoted(unit), ticked, note, shop }
      : null;
  }
  const { goods, note, shop } = splitRemarks(rest);
  const [, name, numeral, unit = ''] = PLAIN_FORM.exec(goods) ?? [];
  if (!name || !numeral || HANDWRITTEN.test(`${name}\n${unit}`)) return null;
  return { name, numeral, unit, ticked, note, shop };
}

/** The rare name or unit that would read back as something else is put in quotes. */
export function sharedText(line: SharedLine, mark: DecimalMark): string {
  const { name, unit, quantity, ticked, note, shop } = line;
  const written = (wrap: (text: string) => string): string =>
    [
      ticked ? '- [x]' : '-',
      wrap(name),
      plainNumber(quantity, QUANTITY_DECIMALS, mark),
      unit && wrap(unit),
      note && `(${note})`,
      shop && `@${shop}`,
    ]
      .filter(Boolean)
      .join(' ');
  const plain = written((text) => text);
  const read = splitShared(plain);
  const readsBack = (['name', 'unit', 'note', 'shop'] as const).every(
    (part) => (read?.[part] ?? '') === (line[part] ?? ''),
  );
  return readsBack ? plain : written((text) => `"${text.replaceAll('"', '""')}"`);
}

interface Sharing {
  mark: DecimalMark;
  /** "Bought", in the sender's language. */
  boughtTitle: string;
  timeZone: string;
}

/** The open lines, and then each day's purchases under their stamp. */
export function sharedList(lines: readonly Line[], { mark, boughtTitle, timeZone }: Sharing): string {
  const open = lines.filter(({ status }) => status === 'open');
  const bought = lines
    .filter(({ status }) => status === 'bought')
    .map(({ name, unit, quantity, boughtAt }) => ({
      name,
      unit,
      quantity,
      ...localTimeAt(boughtAt ?? 0, timeZone),
    }));
  return [
    ...open.map((line) => sharedText({ ...line, ticked: false }, mark)),
    ...[...groupBy(bought, ({ day }) => day)].flatMap(([day, purchases]) => [
      stampText(
        boughtTitle,
        day,
        purchases.map(({ time }) => time),
      ),
      ...purchases.map((purchase) => sharedText({ ...purchase, ticked: true }, mark)),
    ]),
  ].join('\n');
}
