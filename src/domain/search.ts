import type { Day } from '@/utils/days';
import { foldSearch, tidy } from '@/utils/text';

import type { Entry } from './ledger/expense';
import type { Money } from './money';
import type { Chore } from './records/chore';
import type { DateEvent } from './records/date-event';
import type { Note } from './records/note';
import type { Repair } from './records/repair';
import type { Craving } from './savings/craving';
import type { Goods, Item } from './stock/item';
import type { Piece } from './wardrobe/piece';

interface FoundLine extends Goods {
  id: string;
  boughtOn: Day | null;
  tripId: string | null;
  itemId: string | null;
}

/** The record that a search finds in each part of the household. */
export interface Findable {
  stock: Item;
  shopping: FoundLine;
  wardrobe: Piece;
  dates: DateEvent;
  chores: Chore;
  notes: Pick<Note, 'id' | 'kind' | 'title' | 'body' | 'tags'>;
  repairs: Repair;
  cravings: Craving;
  ledger: Entry;
}

export type SearchGroup = keyof Findable;

export type Hit<Group extends SearchGroup = SearchGroup> = {
  [Each in Group]: { group: Each; record: Findable[Each] };
}[Group];

export interface SearchResults {
  /** What these are the results for. */
  typed: string;
  /** Those with a match, each with its first few. */
  groups: { group: SearchGroup; count: number; hits: Hit[] }[];
  /** Of all the matching expenses, less refunds. */
  total: Money;
}

const MOST_WORDS = 12;
const EXCERPT = { before: 24, length: 80 };

/** The words that a record must all have. A tag may be typed as it is shown, with its `#`. */
export const wordsOf = (typed: string): string[] =>
  foldSearch(typed)
    .split(' ', MOST_WORDS)
    .map((word) => word.replace(/^#(?=.)/, ''))
    .filter(Boolean);

/** A few words of a long text: those around the first match, or else its first. */
export function excerptOf(text: string, typed: string): string {
  const [word = ''] = wordsOf(typed);
  const lines = text.trim().split('\n');
  const line = tidy(lines.find((each) => foldSearch(each).includes(word)) ?? lines[0] ?? '');
  const letters = [...line];
  const place = Math.min(foldSearch(line).indexOf(word) - EXCERPT.before, letters.length - EXCERPT.length);
  const [start, end] = [Math.max(0, place), Math.max(0, place) + EXCERPT.length];
  return `${start > 0 ? '…' : ''}${letters.slice(start, end).join('')}${end < letters.length ? '…' : ''}`;
}
