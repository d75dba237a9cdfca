import { groupBy } from '@/utils/collections';
import { foldSearch } from '@/utils/text';

import type { Category } from '../category';
import { found } from '../rule-error';
import { termsOf } from '../search-terms';
import type { EntryKind } from './expense';

/** With the cell that shows the rest, they make two rows. */
const ALWAYS_SHOWN = 7;
const MOST_OFFERED = 5;
/** Only a note's latest uses count, so that a changed habit soon wins. */
const USES_COUNTED = 5;

/** What the keypad offers for one kind of entry. */
export interface CategoryChoice {
  kind: EntryKind;
  categories: Category[];
  /** Those that the latest entries have. */
  usedIds: string[];
  /** That of the entry which was last typed in, or null before the first. */
  lastUsedId: string | null;
  /** Whether that entry had a tag or a foreign currency, as the next on a holiday will. */
  usedMore: boolean;
}

/** The first of these ids that is among the categories, or else the first category. */
export const firstOffered = (categories: readonly Category[], ids: readonly (string | null)[]): Category =>
  found(ids.flatMap((id) => categories.filter((category) => category.id === id))[0] ?? categories[0]);

/** What the keypad shows unasked: the first categories, those in use and any that the household has named. */
export const usualCategories = (categories: readonly Category[], usedIds: readonly string[]): Category[] =>
  categories.filter(({ id, name }, index) => index < ALWAYS_SHOWN || name !== null || usedIds.includes(id));

export interface PastNote {
  note: string;
  categoryId: string;
}

export interface NoteSuggestion {
  note: string;
  /** Null when no category has more than half of the note's latest uses. */
  categoryId: string | null;
}

function likelyCategory(uses: readonly PastNote[]): string | null {
  const latest = uses.slice(0, USES_COUNTED);
  const byCategory = [...groupBy(latest, (use) => use.categoryId)];
  return byCategory.find(([, same]) => same.length * 2 > latest.length)?.[0] ?? null;
}

/**
 * The notes to offer, from past entries that hold the typed text, the newest first. The very note
 * that was typed leads, then those that begin with it, then the most used.
 */
export function suggestNotes(past: readonly PastNote[], typed: string): NoteSuggestion[] {
  const wanted = foldSearch(typed);
  const closeness = (key: string): number => Number(key === wanted) + Number(key.startsWith(wanted));
  // An entry may have been found by a tag alone.
  const terms = termsOf(typed);
  return [...groupBy(past, (use) => foldSearch(use.note))]
    .filter(([key]) => terms.every(({ word }) => key.includes(word)))
    .sort(([a, aUses], [b, bUses]) => closeness(b) - closeness(a) || bUses.length - aUses.length)
    .slice(0, MOST_OFFERED)
    .map(([key, uses]) => ({ note: uses[0]?.note ?? key, categoryId: likelyCategory(uses) }));
}

/** The suggestion that has been typed out in full, if any. */
export const typedInFull = (
  suggestions: readonly NoteSuggestion[],
  typed: string,
): NoteSuggestion | undefined => suggestions.find(({ note }) => foldSearch(note) === foldSearch(typed));
