import { useState } from 'react';

import { FALLBACK_CATEGORIES } from '@/constants/categories';
import type { Category } from '@/domain/category';
import {
  type CategoryChoice,
  firstOffered,
  type NoteSuggestion,
  typedInFull,
} from '@/domain/ledger/likely-category';

interface EntryCategory {
  category: Category;
  /** Those that the grid must not fold away. */
  shownIds: string[];
  /** Whether the user has tapped one. */
  isPicked: boolean;
  pick(id: string): void;
  /** Follows the note as it is typed. It is called while rendering. */
  follow(note: string, suggestions: NoteSuggestion[]): void;
  /** Tells that of a suggestion which was tapped. */
  suggest(id: string | null): void;
}

/** The category that the keypad will save. A note picks it only while nobody else has. */
export function useEntryCategory(
  { kind, categories, usedIds, lastUsedId }: CategoryChoice,
  draftId: string | undefined,
): EntryCategory {
  const [pickedId, pick] = useState<string | null>(null);
  const [guessedId, setGuessedId] = useState<string | null>(null);
  const [suggestedId, suggest] = useState<string | null>(null);

  // A draft may name one that has been deleted.
  const draftedId = draftId && firstOffered(categories, [draftId, FALLBACK_CATEGORIES[kind]]).id;
  const proposedIds = [pickedId, draftedId ?? guessedId, suggestedId, lastUsedId].filter((id) => id !== null);
  return {
    category: firstOffered(categories, proposedIds),
    shownIds: [...usedIds, ...proposedIds],
    isPicked: pickedId !== null,
    pick,
    follow(note, suggestions) {
      const likelyId = typedInFull(suggestions, note)?.categoryId ?? null;
      if (likelyId !== guessedId) setGuessedId(likelyId);
      if (note === '' && suggestedId !== null) suggest(null);
    },
    suggest,
  };
}
