import { groupBy } from '@/utils/collections';
import { foldKey, lengthOf } from '@/utils/text';

import { readUnit } from '../field-rules';
import { findGood } from '../goods/match';
import type { Language } from '../language';
import { LIMITS } from '../limits';
import { isSmallUnit, ONE } from '../quantity';
import { RuleError } from '../rule-error';
import { joinedNotes, type NewLine } from '../shopping/line';
import type { Goods } from '../stock/item';
import { type NumberMarks, parseQuantity } from '../typed-number';
import { entriesOf, withoutMarkers } from './entries';
import { withoutFillers } from './fillers';
import { quantityOf } from './numerals';
import { splitAtComma, splitRemarks, withoutShop } from './remarks';
import { type SharedLine, splitShared } from './shared-text';
import { LONGEST_PHRASE, splitPhrase } from './split-phrase';
import { isStamp } from './stamp';

export const MOST_LINES = 1000;

/** How the user writes. */
export interface Writing {
  language: Language;
  marks: NumberMarks;
}

export interface ListText extends Writing {
  text: string;
}

export interface ReadLine extends SharedLine, Pick<NewLine, 'omits' | 'phrase'> {
  /** The text that it was read from. */
  source: string;
  /** The line above that says when it was bought. */
  stamp: string | null;
  /** Why it cannot be saved as it stands. */
  problem: RuleError | null;
}

/** The result, or the refusal that took its place. */
function attempt<Result>(read: () => Result): Result | RuleError {
  try {
    return read();
  } catch (error) {
    if (error instanceof RuleError) return error;
    throw error;
  }
}

type Reading = Omit<ReadLine, 'source' | 'stamp'>;

function readOwnForm(source: string): Reading | null {
  const parts = splitShared(source);
  if (!parts) return null;
  const { numeral, ...line } = parts;
  const quantity = attempt(() => parseQuantity(numeral, { decimal: '.', group: '' }));
  if (quantity instanceof RuleError || attempt(() => readUnit(line.unit)) instanceof RuleError) return null;
  return { ...line, quantity, problem: null };
}

function readFreeForm(source: string, { language, marks }: Writing): Reading {
  const { phrase, ticked } = withoutMarkers(source);
  const remarked = splitRemarks(phrase);
  const { goods, note } = splitAtComma(withoutFillers(remarked.goods, language), language);
  const said = {
    ticked,
    phrase,
    shop: remarked.shop,
    note: joinedNotes([note, remarked.note]),
    problem: null,
  };
  const unsplit: Reading = { ...said, name: goods, quantity: ONE, unit: '', omits: 'amount' };
  const parts = splitPhrase(goods, language);
  // The catalogue knows that "7 Up" is no seven of anything.
  if (!parts || (!parts.unit && foldKey(findGood(goods, language)?.name ?? '') === foldKey(goods)))
    return unsplit;

  const { numeral, unit = '', packs = 1, remark } = parts;
  const named = splitRemarks(parts.name);
  const split = { ...said, name: named.goods, unit, note: joinedNotes([named.note, remark, said.note]) };
  // Nobody buys 1.500 g, so for grams either mark might be another language's grouping.
  const group = (isSmallUnit(unit) && /[.,]/.exec(numeral)?.[0]) || marks.group;
  const quantity = attempt(() => quantityOf(numeral, { ...marks, group }) * Number(packs));
  if (quantity instanceof RuleError) {
    return quantity.key === 'errors.ambiguousNumber' ? { ...split, quantity: 0, problem: quantity } : unsplit;
  }
  // "Coke 0" is a name, and "Rice 0 kg" a count for a stocktake.
  const isAmount = quantity <= LIMITS.quantity && (quantity > 0 || unit !== '');
  return isAmount ? { ...split, quantity, omits: unit ? undefined : 'unit' } : unsplit;
}

function readLine(source: string, writing: Writing): Reading {
  const unread = { name: source, quantity: ONE, unit: '', ticked: false, problem: null };
  const own = source.length > LONGEST_PHRASE + LIMITS.memo ? null : readOwnForm(source);
  const line: Reading = own ?? (source.length > LONGEST_PHRASE ? unread : readFreeForm(source, writing));
  const tooLong = (limit: number): Reading => ({
    ...line,
    problem: new RuleError('errors.tooLong', { values: { limit } }),
  });
  if (Math.max(lengthOf(line.name), lengthOf(line.shop ?? '')) > LIMITS.name) return tooLong(LIMITS.name);
  return lengthOf(line.note ?? '') > LIMITS.memo ? tooLong(LIMITS.memo) : line;
}

/**
 * Reads a typed or pasted list. What it cannot split becomes a name with quantity 1, so nothing is
 * dropped. Null for a text past the limit.
 */
export function readList({ text, ...writing }: ListText): ReadLine[] | null {
  if (text.length > MOST_LINES * LONGEST_PHRASE) return null;
  const entries = entriesOf(text, writing.language);
  if (entries.filter((entry) => !isStamp(entry)).length > MOST_LINES) return null;
  const read: ReadLine[] = [];
  let stamp: string | null = null;
  for (const source of entries) {
    const line = isStamp(source) ? null : readLine(source, writing);
    if (line) read.push({ ...line, source, stamp: line.ticked ? stamp : null });
    else stamp = source;
  }
  return read;
}

/**
 * Reads a form's name as the one-line field would, if its quantity and unit were left alone: "2 kg rice".
 * "7 Up" has no unit, and stays.
 */
export function readNameField(typed: Goods, writing: Writing): NewLine {
  const { name, quantity, unit, note, shop } = readFreeForm(typed.name, writing);
  if (typed.quantity === ONE && typed.unit === '' && unit !== '' && quantity > 0) {
    return { name, quantity, unit, note, shop };
  }
  return { ...typed, name: withoutShop(typed.name).goods, shop, omits: typed.unit ? undefined : 'unit' };
}

/** Some keyboards turn a pasted list's breaks into spaces. Gives them back, or null for a single line. */
export function unflattened(text: string): string | null {
  const bullet = /^(?:[-*–] |[•・])/.exec(text)?.[0];
  const restored = bullet && !text.includes('\n') ? text.replaceAll(` ${bullet}`, `\n${bullet}`) : text;
  return restored.trim().includes('\n') ? restored : null;
}

/** Whether it only introduces the lines below, as "Fruit:" and "# Saturday" do. */
export const isHeading = ({ source }: ReadLine): boolean => /^#+ |[:：]\**$|^【[^】]*】$/.test(source);

export const DESTINATIONS = ['shopping', 'stock'] as const;
export type Destination = (typeof DESTINATIONS)[number];

/** Why a line cannot go there. Only a stocktake can count none of something. */
export function problemOf(line: ReadLine, destination: Destination): RuleError | null {
  const mayBeNone = destination === 'stock' && !line.ticked;
  return line.problem ?? (line.quantity > 0 || mayBeNone ? null : new RuleError('errors.notPositive'));
}

/** The text that reads as these lines. Those with no stamp come first, so that none falls under one. */
export function textOf(lines: readonly Pick<ReadLine, 'source' | 'stamp'>[]): string {
  const byStamp = groupBy(
    lines.filter(({ source }) => source),
    ({ stamp }) => stamp,
  );
  return [...byStamp]
    .sort(([a], [b]) => Number(a !== null) - Number(b !== null))
    .flatMap(([stamp, under]) => [...(stamp ? [stamp] : []), ...under.map(({ source }) => source)])
    .join('\n');
}
