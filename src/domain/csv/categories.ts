import { memoize } from '@/utils/memoize';
import { foldKey, searchTextOf } from '@/utils/text';

import type { ReadExpense } from './rows';

/** More than this, and the file's column is not a list of categories. */
const MOST_NEW = 100;

interface NamedCategory {
  id: string;
  name: string;
}

/** What the household has, for a file's rows to be sorted into. */
export interface KnownCategories {
  /** A category may have several names. Of two that are equal, the later wins. */
  names: NamedCategory[];
  /** The category that each note last had, by the note's search text. */
  byNote: Map<string, string>;
}

/** Finds a category by a name, or by the last part of one such as "Everyday: Groceries" that is known. */
function finderOf(names: NamedCategory[]): (name: string) => string | undefined {
  const ids = new Map(names.map(({ id, name }) => [foldKey(name), id]));
  return memoize((name: string) =>
    [name, ...name.split(/[:>/.]/).reverse()].map((part) => ids.get(foldKey(part))).find(Boolean),
  );
}

/** Gives an expense its category: by name, or else by what the same note had before. */
export function sorterOf({ names, byNote }: KnownCategories): (expense: ReadExpense) => string | undefined {
  const named = finderOf(names);
  return ({ category, note }) => named(category) ?? byNote.get(searchTextOf(note));
}

/** The file's categories that the household lacks, each in one spelling. */
export function unknownCategories(expenses: ReadExpense[], { names }: KnownCategories): string[] {
  const spellings = [...new Set(expenses.map(({ category }) => category))].filter(Boolean);
  const unknown = new Map(spellings.map((name) => [foldKey(name), name]));
  for (const { name } of names) unknown.delete(foldKey(name));
  return unknown.size > MOST_NEW ? [] : [...unknown.values()];
}
