import { hasRecords } from '@/db/backup/contents';
import { useServices } from '@/hooks/use-app';
import { useRead } from '@/hooks/use-read';
import { useWorkflow } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';
import { hideToast, showToast } from '@/store/toast.store';
import { exportBackup } from '@/workflows/backup/export';
import { restoreBackup } from '@/workflows/backup/restore';
import { eraseAll } from '@/workflows/erase-all';

import { type JobState, useJob } from './use-job';
import { type RestoreFlow, useRestoreFlow } from './use-restore';

export const useHasRecords = (): boolean | undefined => useRead(hasRecords);

export function useExportBackup(): [state: JobState, run: () => void] {
  const { attempt } = useWorkflow(exportBackup);
  const [state, start] = useJob();
  return [state, () => start(attempt)];
}

// These two first hide the toast, because its Undo belongs to the data that is about to go.

export function useRestoreBackup(): RestoreFlow {
  const { attempt } = useWorkflow(restoreBackup);
  return useRestoreFlow(useServices(), async (preview, onProgress) => {
    hideToast();
    await attempt(preview, onProgress);
    showToast({ message: i18n.t('backup.restore.done') });
  });
}

export function useEraseAll(): [state: JobState, run: () => void] {
  const { attempt } = useWorkflow(eraseAll);
  const [state, start] = useJob();
  const erase = async (): Promise<void> => {
    hideToast();
    const complete = await attempt();
    showToast({
      message: i18n.t(complete ? 'backup.erase.done' : 'backup.erase.incomplete'),
      failed: !complete,
    });
  };
  return [state, () => start(erase)];
}
