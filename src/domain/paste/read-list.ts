import { lengthOf, tidy } from '@/utils/text';

import { readUnit } from '../field-rules';
import type { Language } from '../language';
import { LIMITS } from '../limits';
import { isSmallUnit, ONE } from '../quantity';
import { RuleError } from '../rule-error';
import type { Goods } from '../stock/item';
import { type NumberMarks, parseQuantity } from '../typed-number';
import { quantityOf } from './numerals';
import { type SharedLine, splitShared } from './shared-text';
import { isAmountAlone, narrowed, splitPhrase } from './split-phrase';

export const MOST_LINES = 1000;
/** No name and amount are this long together, so a longer line is not searched for one. */
const LONGEST_PHRASE = 300;

/** How the user writes. */
interface Writing {
  language: Language;
  marks: NumberMarks;
}

export interface ListText extends Writing {
  text: string;
}

export interface ReadLine extends SharedLine {
  /** The text that it was read from. */
  source: string;
  /** The source without its bullet. Null in our own form, which leaves nothing to infer. */
  phrase: string | null;
  /** Why it cannot be saved as it stands. */
  problem: RuleError | null;
}

/** What chat apps put before each copied message: `[08/01, 10:02] Anna: `. */
const SENDER = /^\[[^\]]{0,20}\d:\d\d[^\]]{0,20}\] [^:]{1,40}: /;
const BULLET = /^(?:[-*+>•◦▪■●○‣⁃·・･–—]+|\(?\d{1,3}\)|\d{1,4}(?:\.(?!\d)|、)|[①-⑳]) ?/;
const BOX = /^(?:\[ ?\]|[☐□◻⬜]|(\[[x✓✔]\]|[☑☒✅✓✔]))\ufe0f? ?/i;

/** Markdown's bold and the quotes round a spreadsheet's cell. */
const WRAPPED = /(?<![^ ,;])(\*\*|")(.*?)\1(?![^ ,;:])/g;
const CODE_FENCE = /^```\w*$/;

/** The result, or the refusal that took its place. */
function attempt<Result>(read: () => Result): Result | RuleError {
  try {
    return read();
  } catch (error) {
    if (error instanceof RuleError) return error;
    throw error;
  }
}

function readOwnForm(source: string): ReadLine | null {
  const parts = splitShared(source);
  if (!parts) return null;
  const { numeral, ...line } = parts;
  const quantity = attempt(() => parseQuantity(numeral, { decimal: '.', group: '' }));
  if (quantity instanceof RuleError || attempt(() => readUnit(line.unit)) instanceof RuleError) return null;
  return { ...line, quantity, source, phrase: null, problem: null };
}

function withoutMarkers(source: string): { phrase: string; ticked: boolean } {
  const after = (marker: RegExp, text: string): string => text.slice(marker.exec(narrowed(text))?.[0].length);
  const boxed = after(BULLET, tidy(source.replace(WRAPPED, '$2')));
  const phrase = after(BOX, boxed).replace(/ ?[,;，；、。]+$/, '');
  return { phrase: phrase.normalize('NFC') || source, ticked: !!BOX.exec(narrowed(boxed))?.[1] };
}

function readFreeForm(source: string, { language, marks }: Writing): ReadLine {
  const { phrase, ticked } = withoutMarkers(source);
  const unsplit: ReadLine = { name: phrase, quantity: ONE, unit: '', ticked, source, phrase, problem: null };
  const parts = splitPhrase(phrase, language);
  if (!parts) return unsplit;

  const { name, numeral, unit = '', packs = 1 } = parts;
  // Nobody buys 1.500 g, so for grams either mark might be another language's grouping.
  const group = (isSmallUnit(unit) && /[.,]/.exec(numeral)?.[0]) || marks.group;
  const quantity = attempt(() => quantityOf(numeral, { ...marks, group }) * Number(packs));
  if (quantity instanceof RuleError) {
    const isDoubtful = quantity.key === 'errors.ambiguousNumber';
    return isDoubtful ? { ...unsplit, name, unit, quantity: 0, problem: quantity } : unsplit;
  }
  // "Coke 0" is a name, and "Rice 0 kg" a count for a stocktake.
  const isAmount = quantity <= LIMITS.quantity && (quantity > 0 || unit !== '');
  return isAmount ? { ...unsplit, name, quantity, unit } : unsplit;
}

function readLine(source: string, writing: Writing): ReadLine {
  const line =
    source.length > LONGEST_PHRASE
      ? { name: source, quantity: ONE, unit: '', ticked: false, source, phrase: null, problem: null }
      : (readOwnForm(source) ?? readFreeForm(source, writing));
  if (lengthOf(line.name) <= LIMITS.name) return line;
  return { ...line, problem: new RuleError('errors.tooLong', { values: { limit: LIMITS.name } }) };
}

/** "milk, eggs, bread" is three things. "Tomatoes, peeled" and "Milk, 2, L" are one. */
function entriesIn(line: string): string[] {
  if (BULLET.test(narrowed(line)) || BOX.test(line)) return [line];
  const parts = line
    .split(/[,;] |[、，；](?!\d)|(?<!\d)[,;、，；]/)
    .map(tidy)
    .filter(Boolean);
  const fewest = /[、，]/.test(line) || parts.every((part) => /\d/.test(part)) ? 2 : 3;
  return parts.length >= fewest && !parts.some(isAmountAlone) ? parts : [line];
}

/**
 * Reads a typed or pasted list. What it cannot split becomes a name with quantity 1, so nothing is
 * dropped. Null for a text past the limit.
 */
export function readList({ text, ...writing }: ListText): ReadLine[] | null {
  if (text.length > MOST_LINES * LONGEST_PHRASE) return null;
  const entries = text
    .split(/[\n\r\v\f\u2028\u2029]/)
    .map((line) => tidy(line).replace(SENDER, '').replace(CODE_FENCE, ''))
    .filter(Boolean)
    .flatMap(entriesIn);
  return entries.length > MOST_LINES ? null : entries.map((source) => readLine(source, writing));
}

/** Reads "2 kg rice" in a form's name, if its quantity and unit were left alone. "7 Up" has no unit, and stays. */
export function withAmountFromName(typed: Goods, writing: Writing): Goods {
  if (typed.quantity !== ONE || typed.unit !== '') return typed;
  const { name, quantity, unit } = readFreeForm(typed.name, writing);
  return unit !== '' && quantity > 0 ? { name, quantity, unit } : typed;
}

/** A single-line field turns a pasted list's breaks into spaces. Gives them back, or null for no list. */
export function unflattened(text: string): string | null {
  const bullet = /^(?:[-*–] |[•・])/.exec(text)?.[0];
  const restored = bullet ? text.replaceAll(` ${bullet}`, `\n${bullet}`) : text;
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

/** The text that reads as these lines. */
export const textOf = (lines: readonly Pick<ReadLine, 'source'>[]): string =>
  lines.flatMap(({ source }) => source || []).join('\n');
