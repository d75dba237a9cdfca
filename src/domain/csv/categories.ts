import { memoize } from '@/utils/memoize';
import { foldKey } from '@/utils/text';

import type { CategoryDraft } from '../category';
import type { ReadExpense } from './rows';
import type { Kind } from './verdicts';
import type { EntryKind } from '../ledger/expense';
import { payeeOf } from '../payees/payee';
import { type FilingRule, ruleIdOf, type RuleSubject } from '../payees/rule';

/** More than this, and another app's column is not a list of categories. */
export const MOST_NEW = 100;

type NamedCategory = Pick<CategoryDraft, 'id' | 'name'>;

/** What the household has for one kind of entry, for a file's rows to be filed under. */
export interface KnownCategories {
  /** A category may have several names. Of two that are equal, the later wins. */
  names: NamedCategory[];
  /** The category that each payee last had. */
  byPayee: Map<string, string>;
  /** Where a guess at each built-in category goes. */
  byGuess: Map<string | undefined, string | null>;
  fallback: string;
}

export const scopeOf = (kind: Kind): EntryKind => (kind === 'income' ? 'income' : 'expense');

/** What a row is grouped and remembered by. Blank if it has no such thing. */
export const keyOf = (expense: ReadExpense, subject: RuleSubject): string =>
  subject === 'payee' ? expense.payee.key : expense.category && foldKey(expense.category);

/** Gives a row its category: by a rule, by the file's name for it, by the payee's past, or by a guess. */
export function filerOf(
  scope: EntryKind,
  { names, byPayee, byGuess, fallback }: KnownCategories,
  rules: Map<string, FilingRule>,
  ownExport: boolean,
): (expense: ReadExpense) => string {
  const ids = new Set(names.map(({ id }) => id));
  const idsByName = new Map(names.map(({ id, name }) => [foldKey(name), id]));
  // Of a name such as "Everyday: Groceries", the last part that is known counts.
  const named = memoize((name: string) =>
    [name, ...name.split(/[:>/.]/).reverse()].map((part) => idsByName.get(foldKey(part))).find(Boolean),
  );
  const guessed = memoize((name: string) => byGuess.get(payeeOf(name)[scope]));
  const ruled = memoize((subject: RuleSubject, key: string) =>
    [scope === 'income', scope !== 'income']
      .map((incoming) => rules.get(ruleIdOf({ subject, key, incoming }))?.categoryId)
      .find((id) => id && ids.has(id)),
  );

  return (expense) => {
    const { category, payee } = expense;
    const byName = named(category);
    if (ownExport && byName) return byName;
    return (
      ruled('payee', payee.key) ??
      ruled('category', keyOf(expense, 'category')) ??
      (byName === fallback ? undefined : byName) ??
      byPayee.get(payee.key) ??
      byGuess.get(payee[scope]) ??
      guessed(category) ??
      fallback
    );
  };
}

/** The file's categories that the household lacks, each in one spelling. */
export function unknownCategories(expenses: ReadExpense[], { names }: KnownCategories): string[] {
  const spellings = [...new Set(expenses.map(({ category }) => category))].filter(Boolean);
  const unknown = new Map(spellings.map((name) => [foldKey(name), name]));
  for (const { name } of names) unknown.delete(foldKey(name));
  return [...unknown.values()];
}
