import { payeeOf } from './payee';

/** What a row of a file can be made. */
export const TREATMENTS = ['expense', 'refund', 'income', 'skip'] as const;
export type Treatment = (typeof TREATMENTS)[number];

/** Rows are grouped by who was paid, or by the category that their file gives them. */
export const RULE_SUBJECTS = ['payee', 'category'] as const;
export type RuleSubject = (typeof RULE_SUBJECTS)[number];

/** What the user chose for a group of rows, kept for the next file and for the keypad. */
export interface FilingRule {
  subject: RuleSubject;
  key: string;
  /** Money from someone has another rule than money to them. */
  incoming: boolean;
  name: string;
  /** Null leaves it to the file. */
  treatment: Treatment | null;
  categoryId: string | null;
}

export type RuleTarget = Pick<FilingRule, 'subject' | 'key' | 'incoming'>;

/** A choice that leaves the rest of its rule as it is. */
export type RuleChange = RuleTarget & Pick<FilingRule, 'name'> & Partial<FilingRule>;

export const ruleIdOf = ({ subject, key, incoming }: RuleTarget): string => `${subject} ${incoming} ${key}`;

/** The rules by their ids, after some changes. */
export function withChanges(
  rules: readonly FilingRule[],
  changes: readonly RuleChange[],
): Map<string, FilingRule> {
  const changed = new Map(rules.map((rule) => [ruleIdOf(rule), rule]));
  for (const change of changes) {
    const id = ruleIdOf(change);
    changed.set(id, { treatment: null, categoryId: null, ...changed.get(id), ...change });
  }
  return changed;
}

/** What several notes of one payee begin with, if that still names the payee, or else the first of them. */
export function sharedName(notes: readonly string[]): string {
  const [first = ''] = notes;
  let shared = `${first} `;
  for (const note of notes) {
    while (!`${note} `.startsWith(shared)) shared = shared.replace(/\S* $/, '');
  }
  return shared && payeeOf(shared).key === payeeOf(first).key ? shared.trim() : first;
}
