import type { Day } from '@/utils/days';
import { foldSearch } from '@/utils/text';

import type { Bill } from './bills/bill';
import type { Category } from './category';
import type { Entry } from './ledger/expense';
import type { Money } from './money';
import type { Person } from './people/person';
import { wordsIn } from './records/checklist';
import type { Chore } from './records/chore';
import type { DateEvent } from './records/date-event';
import type { Note } from './records/note';
import type { Repair } from './records/repair';
import type { Craving } from './savings/craving';
import type { Jar } from './savings/jar';
import { termsOf } from './search-terms';
import type { Goods, Item } from './stock/item';
import type { Outfit, Piece } from './wardrobe/piece';

interface FoundLine extends Goods {
  id: string;
  boughtOn: Day | null;
  note: string | null;
  categoryId: string | null;
  /** Its item's. */
  picture: string | null;
  tripId: string | null;
  itemId: string | null;
}

/** The record that a search finds in each part of the household. */
export interface Findable {
  stock: Item;
  shopping: FoundLine;
  wardrobe: Piece;
  outfits: Pick<Outfit, 'id' | 'name'>;
  dates: DateEvent;
  chores: Chore;
  notes: Pick<Note, 'id' | 'kind' | 'title' | 'body' | 'tags'>;
  repairs: Repair;
  bills: Bill;
  budgets: Category;
  savings: Pick<Jar, 'id' | 'kind' | 'name'>;
  cravings: Craving;
  people: Person;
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
  /** Of all the matching expenses, less refunds. Income is no part of it. */
  total: Money;
  /** How many of the matching entries are income. */
  incomeCount: number;
}

const EXCERPT = { before: 24, length: 80 };

/** A few words of a long text: those around the first match, or else its first. */
export function excerptOf(text: string, typed: string): string {
  const word = termsOf(typed)[0]?.word ?? '';
  const lines = text.trim().split('\n');
  const line = wordsIn(
    lines.find((each) => foldSearch(each).replaceAll('-', '').includes(word.replaceAll('-', ''))) ??
      lines[0] ??
      '',
  );
  const letters = [...line];
  const place = Math.min(foldSearch(line).indexOf(word) - EXCERPT.before, letters.length - EXCERPT.length);
  const [start, end] = [Math.max(0, place), Math.max(0, place) + EXCERPT.length];
  return `${start > 0 ? '…' : ''}${letters.slice(start, end).join('')}${end < letters.length ? '…' : ''}`;
}
