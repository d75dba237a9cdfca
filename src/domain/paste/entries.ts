import { tidy } from '@/utils/text';

import { findGood, isKnownName } from '../goods/match';
import type { Language } from '../language';
import { isRemark } from './remarks';
import { isAmountAlone, LONGEST_PHRASE, narrowed, splitPhrase } from './split-phrase';
import { readReceipt } from '../people/receipt';

// What chats, notes apps and Markdown put around the things on a list.

/** What chat apps put before each copied message: `[08/01, 10:02] Anna: `. */
const SENDER = /^\[[^\]]{0,20}\d:\d\d[^\]]{0,20}\] [^:]{1,40}: /;
const BULLET = /^(?:[-*+>•◦▪■●○‣⁃·・･–—]+|\(?\d{1,3}\)|\d{1,4}(?:\.(?!\d)|、)|[①-⑳]) ?/;
const BOX = /^(?:\[ ?\]|[☐□▢◻⬜]|(\[[x✓✔]\]|[☑☒✅✓✔]))\ufe0f? ?/i;

/** Markdown's bold and the quotes round a spreadsheet's cell. */
const WRAPPED = /(?<![^ ,;])(\*\*|")(.*?)\1(?![^ ,;:])/g;
/** A recipe site's "2 Zwiebel(n)" and "1 Dose/n". */
const EITHER_NUMBER = /(?<=[a-z]{2})(?:\((?:e?[nrs]|e|x)\)|\/(?:e?n|e|s)(?= |$))/gi;
/** The "buy" of 买点鸡蛋 and 买两斤排骨. The 点 of 点心 is part of its name. */
const BUY = /^[买買](?:[点點些](?=[^心])|(?=[\d\u4e00-\u9fff]{2}))/;
const CJK = /[\u2e80-\ud7af]/;
const CODE_FENCE = /^```\w*$/;
const TABLE_ROW = /^\|.*\|$/;
/** The rule under a table's column titles. */
const TABLE_RULE = /^(?=.*-)(?=.*\|)[-|: ]+$/;
const COMMA = /(?:[,;] |[、，；](?!\d)|(?<!\d)[,;、，；])(?![^(（]{0,80}[)）])/;

const cellsOf = (row: string): string => row.split('|').map(tidy).filter(Boolean).join(', ');

/** An entry without its bullet and its box, which may come in either order. */
export function withoutMarkers(source: string): { phrase: string; ticked: boolean } {
  const after = (marker: RegExp, text: string): string => text.slice(marker.exec(narrowed(text))?.[0].length);
  const boxed = after(
    BULLET,
    tidy((TABLE_ROW.test(source) ? cellsOf(source) : source).replace(WRAPPED, '$2')),
  );
  const box = BOX.exec(narrowed(boxed));
  const phrase = (box ? after(BULLET, after(BOX, boxed)) : boxed).replace(/ ?[,;，；、。]+$/, '');
  return {
    phrase: phrase.replace(EITHER_NUMBER, '').replace(BUY, '').normalize('NFC') || source,
    ticked: !!box?.[1],
  };
}

function areTwoThings(first: string, second: string, language: Language): boolean {
  const [one, other] = [findGood(first, language), findGood(second, language)];
  if (splitPhrase(first, language) && splitPhrase(second, language)) {
    return other !== null || /^\d/.test(first) === /^\d/.test(second);
  }
  // "Cheese, cheddar" and "Tomatoes, cherry" only say which kind.
  if (!one || !other || (one.picture === other.picture && one.aisle === other.aisle)) return false;
  return [one.name, other.name, undefined].includes(findGood(`${second} ${first}`, language)?.name);
}

/** 牛奶 鸡蛋 面包 is three things. Two words may be a brand and its good, or 딸기 우유, strawberry milk. */
function spacedEntriesIn(line: string, language: Language): string[] {
  const words = line.split(' ');
  if (words.length < 2 || line.length > LONGEST_PHRASE || !words.every((word) => CJK.test(word)))
    return [line];
  const [first = '', second = ''] = words;
  // Chinese writes no space within a name.
  const isPair =
    language.startsWith('zh') &&
    words.every((word) => isKnownName(word, language)) &&
    areTwoThings(first, second, language);
  const isList = words.length > 2 || isPair || words.every((word) => splitPhrase(word, language));
  return isList && words.every((word) => findGood(word, language)) ? words : [line];
}

/** "milk, eggs" is two things. "1 onion, peeled, diced" and "Milk, 2, L" are one. */
function entriesIn(line: string, language: Language): string[] {
  if (BULLET.test(narrowed(line)) || BOX.test(line) || TABLE_ROW.test(line)) return [line];
  const parts = line.split(COMMA).map(tidy).filter(Boolean);
  const [first = '', second, ...others] = parts;
  if (second === undefined) return spacedEntriesIn(line, language);
  if (isRemark(second) || parts.some(isAmountAlone)) return [line];

  if (/[、，]/.test(line) || line.length > LONGEST_PHRASE) return parts;
  if (others.length === 0) return areTwoThings(first, second, language) ? parts : [line];
  const isThing = (part: string): boolean => /^\d/.test(part) || areTwoThings(first, part, language);
  return /\d/.test(first) && ![second, ...others].some(isThing) ? [line] : parts;
}

/** The text of each thing on a list. */
export const entriesOf = (text: string, language: Language): string[] =>
  text
    .split(/[\n\r\v\f\u2028\u2029]/)
    .map((line) => tidy(line).replace(SENDER, '').replace(CODE_FENCE, ''))
    .filter((line) => line !== '' && !readReceipt(line))
    .filter(
      (line, index, all) =>
        !TABLE_RULE.test(line) && !(line.includes('|') && TABLE_RULE.test(all[index + 1] ?? '')),
    )
    .flatMap((line) => entriesIn(line, language));
