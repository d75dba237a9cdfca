import { groupBy } from '@/utils/collections';
import { foldSearch } from '@/utils/text';

const MOST_OFFERED = 5;
/** Only a note's latest uses count, so that a changed habit soon wins. */
const USES_COUNTED = 5;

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
  return [...groupBy(past, (use) => foldSearch(use.note))]
    .sort(([a, aUses], [b, bUses]) => closeness(b) - closeness(a) || bUses.length - aUses.length)
    .slice(0, MOST_OFFERED)
    .map(([key, uses]) => ({ note: uses[0]?.note ?? key, categoryId: likelyCategory(uses) }));
}

/** The suggestion that has been typed out in full, if any. */
export const typedInFull = (
  suggestions: readonly NoteSuggestion[],
  typed: string,
): NoteSuggestion | undefined => suggestions.find(({ note }) => foldSearch(note) === foldSearch(typed));
