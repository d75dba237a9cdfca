import type { Day } from '@/utils/days';
import { foldKey } from '@/utils/text';

import type { Money } from '../money';
import { plainNumber } from '../typed-number';
import type { Line } from './lines';
import type { ReadExpense } from './rows';

// How a row is known again. All three marks are stored, so how they are made must never change.

export interface Fingerprint {
  /** What was read: this finds a row again in a file that was saved anew, or has other columns. */
  key: string;
  /** What was written: this finds it whatever was guessed about the columns, dates and signs. */
  digest: string | null;
  /** This tells apart two transactions that the first takes for one. */
  reference: string | null;
}

/** The day and the amount, at face value, which a change of currency keeps. A minus is money coming in. */
export const keyStart = (date: Day, signed: Money, decimals: number): string =>
  `${date} ${signed < 0 ? '-' : ''}${plainNumber(Math.abs(signed), decimals, '.')} `;

export function readKey(key: string, decimals: number): { date: Day; signed: Money; note: string } {
  const noteAt = key.indexOf(' ', 11) + 1;
  const signed = Math.round(Number(key.slice(11, noteAt)) * 10 ** decimals);
  return { date: key.slice(0, 10), signed, note: key.slice(noteAt) };
}

export const signedOf = ({ amount, incoming }: ReadExpense): Money => (incoming ? -amount : amount);

/** Two FNV-like hashes of 32 bits with different primes. */
function hashOf(text: string): string {
  let first = 0x811c9dc5;
  let second = text.length;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    first = Math.imul(first ^ code, 0x01000193);
    second = Math.imul(second ^ code ^ (second >>> 15), 0x9e3779b1);
  }
  return `${(first >>> 0).toString(36)}.${(second >>> 0).toString(36)}`;
}

export const digestOf = (line: Line, { context }: ReadExpense): string =>
  hashOf(`${context}\t${line.cells.join('\t')}`.trimEnd());

export const referenceOf = ({ reference }: ReadExpense): string | null =>
  reference ? hashOf(reference) : null;

export const fingerprintOf = (line: Line, expense: ReadExpense, decimals: number): Fingerprint => ({
  key: keyStart(expense.date, signedOf(expense), decimals) + foldKey(expense.note ?? ''),
  digest: digestOf(line, expense),
  reference: referenceOf(expense),
});
