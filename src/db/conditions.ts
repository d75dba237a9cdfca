import { and, getTableColumns, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { LIMITS } from '@/domain/limits';
import { isUnspaced, JOINERS, piecesOf, type Term, termsOf } from '@/domain/search-terms';

type Text = SQLiteColumn | SQL;

/** Like `inArray`, with one parameter however many values there are. */
export const among = (column: Text, values: readonly string[]): SQL =>
  sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;

// instr, unlike LIKE, gives `%` and `_` no meaning.
const holds = (text: Text, word: string): SQL => sql`instr(${text}, ${word}) > 0`;

const literally = (letter: string): string => (/[*?[]/.test(letter) ? `[${letter}]` : letter);

const replacing = (text: Text, pairs: [from: string, to: string][]): SQL =>
  pairs.reduce((rest, [from, to]) => sql`replace(${rest}, ${from}, ${to})`, sql`${text}`);

/** Whether a text holds a word once both are rid of their joiners. Only a text that has one is rewritten. */
function holdsJoined(text: Text, word: string, joiners: string[]): SQL | undefined {
  const joined = replacing(
    text,
    joiners.map((joiner) => [joiner, '']),
  );
  return and(or(...joiners.map((joiner) => holds(text, joiner))), holds(joined, word));
}

/** Whether folded text has a word. The rules are applied here and not in what is stored, so they hold for old rows too. */
export function hasWord(text: Text, word: string): SQL | undefined {
  if (isUnspaced(word)) {
    const pieces = piecesOf(word).map((choices) => or(...choices.map((piece) => holds(text, piece))));
    return or(and(...pieces), holdsJoined(text, word, JOINERS.unspaced));
  }
  // The marks in a number are part of it.
  if (!/\p{L}/u.test(word) || /\d[.']\d/.test(word)) return holds(text, word);
  const joined = [...word].filter((letter) => !JOINERS.latin.includes(letter)).join('');
  // One test spares most rows the several after it.
  const hasFirstLetters = sql`${text} GLOB ${`*${[...joined].slice(0, 6).map(literally).join('*')}*`}`;
  return and(hasFirstLetters, or(holds(text, joined), holdsJoined(text, joined, JOINERS.latin)));
}

/** Whether one of a row's tags is, or begins with, the whole word. */
function hasTag(tags: SQLiteColumn, word: string): SQL {
  // Tags are stored as typed, and SQLite cannot fold them. So a letter stands for any that might fold to it.
  const pattern = [...word].map((letter) => {
    if (/[a-z\d]/.test(letter)) return `[${letter}${letter.toUpperCase()}À-ɏḀ-ỿ０-ｚ]`;
    return /\p{L}/u.test(letter) ? `[${letter}${letter.toUpperCase()}]` : '?';
  });
  const tag = replacing(sql`tag.value`, Object.entries({ ß: 'ss', œ: 'oe', Œ: 'oe' }));
  return sql`EXISTS (SELECT 1 FROM json_each(${tags}) AS tag WHERE ${tag} || ' ' GLOB ${`${pattern.join('')} *`})`;
}

/** Whether a row's `search_text` has a term. A `#word` must be one of its tags, or be written so in its text. */
export function hasTerm(searchText: SQLiteColumn, { word, tag }: Term): SQL | undefined {
  if (!tag || word.length > LIMITS.name) return hasWord(searchText, word);
  const { tags } = getTableColumns(searchText.table) as Record<string, SQLiteColumn | undefined>;
  const written = sql`${searchText} || ' ' GLOB ${`*#${[...word].map(literally).join('')}[^a-z0-9]*`}`;
  return and(holds(searchText, word), or(tags && hasTag(tags, word), written));
}

/** Rows that have each typed word. No condition at all when nothing is typed. */
export const matching = (searchText: SQLiteColumn, typed: string): SQL | undefined =>
  and(...termsOf(typed).map((term) => hasTerm(searchText, term)));
