import { type FilingRule, type RuleChange, withChanges } from '@/domain/payees/rule';

import { among } from '../conditions';
import type { Reader, Writer } from '../database';
import { reinsert } from '../reinsert';
import { filingRules } from '../schema/imports';

/** The rules that some keys had, for Undo. */
export interface FormerRules {
  keys: string[];
  rules: FilingRule[];
}

export const listRules = ({ db }: Reader): Promise<FilingRule[]> => db.select().from(filingRules);

export async function replaceRules(writer: Writer, { keys, rules }: FormerRules): Promise<void> {
  await writer.db.delete(filingRules).where(among(filingRules.key, keys));
  await reinsert(
    writer,
    filingRules,
    rules.map((rule) => ({ ...rule })),
  );
}

export async function changeRules(writer: Writer, changes: readonly RuleChange[]): Promise<FormerRules> {
  const keys = changes.map(({ key }) => key);
  const rules = await writer.db.select().from(filingRules).where(among(filingRules.key, keys));
  const changed = [...withChanges(rules, changes).values()];
  await replaceRules(writer, { keys, rules: changed.filter((rule) => rule.treatment ?? rule.categoryId) });
  return { keys, rules };
}
