import { isDamage } from '@/db/damage';
import { RuleError } from '@/domain/rule-error';
import { describeError } from '@/i18n/describe-error';
import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/services';
import { rebuildFromBackup, shareRawFile } from '@/workflows/backup/recover';

import { type JobState, useJob } from './use-job';
import { type RestoreFlow, useRestoreFlow } from './use-restore';

/** Only a failure with no known cause has a `detail`, which is the error's own text. */
export function describeFailure(error: unknown): { message: string; detail?: string } {
  if (error instanceof RuleError) return { message: describeError(error) };
  if (isDamage(error)) return { message: i18n.t('backup.recovery.damaged') };
  return { message: i18n.t('backup.recovery.explanation'), detail: String(error) };
}

export function useShareRawFile(services: Services): [state: JobState, run: () => void] {
  const [state, start] = useJob();
  return [state, () => start(() => shareRawFile(services))];
}

export const useRebuild = (services: Services, onRebuilt: () => void): RestoreFlow =>
  useRestoreFlow(services, (preview, onProgress) =>
    rebuildFromBackup(services, preview, onProgress).then(onRebuilt),
  );
