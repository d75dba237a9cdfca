import { and, eq, ne, or } from 'drizzle-orm';

import { FALLBACK_CATEGORIES } from '@/constants/categories';
import type { EntryKind } from '@/domain/ledger/expense';
import { type NoteSuggestion, typedInFull } from '@/domain/ledger/likely-category';
import { payeeOf } from '@/domain/payees/payee';

import { matching } from '../conditions';
import type { Reader } from '../database';
import { listNoteSuggestions } from '../ledger/habits';
import { categories } from '../schema/categories';
import { filingRules } from '../schema/imports';

const MOST_PAYEES = 3;

/** What the keypad offers for a note: the payees that the household has filed, then its past notes. */
export async function listPayeeSuggestions(
  reader: Reader,
  typed: string,
  kind: EntryKind,
): Promise<NoteSuggestion[]> {
  const holdsTyped = matching(filingRules.key, typed);
  if (!holdsTyped) return [];

  const { key } = payeeOf(typed);
  const [notes, payees] = await Promise.all([
    listNoteSuggestions(reader, typed, kind),
    reader.db
      .select({ key: filingRules.key, name: filingRules.name, categoryId: categories.id })
      .from(filingRules)
      .innerJoin(categories, and(eq(categories.id, filingRules.categoryId), eq(categories.scope, kind)))
      .where(and(eq(filingRules.subject, 'payee'), or(holdsTyped, eq(filingRules.key, key))))
      .orderBy(ne(filingRules.key, key))
      .limit(MOST_PAYEES),
  ]);

  // What a very note has had of late says more than its payee's rule.
  const filed = notes.filter(({ categoryId }) => categoryId && categoryId !== FALLBACK_CATEGORIES[kind]);
  const all = [
    ...payees
      .map((payee) => ({ note: payee.key === key ? typed.trim() : payee.name, categoryId: payee.categoryId }))
      .filter(({ note }) => !typedInFull(filed, note)),
    ...notes,
  ];
  return all.filter((suggestion) => typedInFull(all, suggestion.note) === suggestion);
}
