import { RuleError } from '@/domain/rule-error';

import { i18n } from './i18n';

/** What to tell the user about anything that was thrown. */
export function describeError(error: unknown): string {
  if (error instanceof RuleError) return i18n.t(error.key, { ...error.details.values });
  return i18n.t(/disk is full|no space left/i.test(String(error)) ? 'errors.storageFull' : 'errors.failed');
}
