// Most text needs none of the steps below, which are slow on a phone, so each first asks whether it does.
const UNTIDY = /[^\S ]| {2}|[\0\u00ad\u200b\u200e\u200f\u2060]/;
const BEYOND_ASCII = /[^ -~]/;

/** Typed text as it is stored: on one line, trimmed, with single spaces and nothing invisible. */
export function tidy(text: string): string {
  if (!UNTIDY.test(text)) return text.trim();
  return text
    .replace(/[\0\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The form in which two names are the same name. SQLite folds only ASCII, so this is done here. */
export const foldKey = (text: string): string =>
  (BEYOND_ASCII.test(text) || text.includes('  ') ? tidy(text.normalize('NFKC')) : text.trim()).toLowerCase();

/** Like `foldKey`, and without the accents of Latin letters. Kana keep their voicing marks. */
export function foldSearch(text: string): string {
  const key = foldKey(text);
  if (!BEYOND_ASCII.test(key)) return key;
  return key
    .normalize('NFD')
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replace(/œ/g, 'oe')
    .replace(/ß/g, 'ss');
}

/** A record's searchable column. Parts stand on their own lines, so no match spans two of them. */
export const searchTextOf = (...parts: (string | null | undefined)[]): string =>
  parts.flatMap((part) => (part ? foldSearch(part) : [])).join('\n');

/** Length in code points, as SQLite counts it. */
export const lengthOf = (text: string): number => [...text].length;

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const truncate = (text: string, limit: number): string => [...text].slice(0, limit).join('');

/** Cuts at a space where one is near, since not every script has them. */
export const firstWords = (text: string, limit: number): string =>
  lengthOf(text) <= limit ? text : truncate(text, limit).replace(/\s+\S{0,12}$/u, '');

/** The text, or its first words and an ellipsis. */
export const shortened = (text: string, limit: number): string =>
  lengthOf(text) <= limit ? text : `${firstWords(text, limit - 1)}…`;
