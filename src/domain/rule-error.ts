import type { ParseKeys } from 'i18next';

/** A key of the catalogues. */
export type MessageKey = ParseKeys;

interface Details {
  /** The form field that the message stands beside. */
  field?: string;
  /** Values for the message's placeholders. */
  values?: Record<string, string | number>;
}

/** A refusal that the user can act on. Thrown inside a write, it rolls the write back. */
export class RuleError extends Error {
  constructor(
    readonly key: MessageKey,
    readonly details: Details = {},
  ) {
    super(key);
    this.name = 'RuleError';
  }
}

/** The record, or a refusal when it was deleted while something still showed it. */
export function found<T>(record: T | null | undefined): T {
  if (record === null || record === undefined) throw new RuleError('errors.gone');
  return record;
}
