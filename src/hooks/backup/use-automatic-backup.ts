import { useQuery } from '@tanstack/react-query';

import type { OnProgress } from '@/domain/backup/backup';
import { useServices } from '@/hooks/use-app';
import { useWorkflow } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';
import type { PickedFile } from '@/services/files';
import { showToast } from '@/store/toast.store';
import {
  backUpAutomatically,
  listOwnBackups,
  turnAutomaticBackupOff,
  turnAutomaticBackupOn,
} from '@/workflows/backup/automatic';

import { type JobState, useJob } from './use-job';

export interface AutomaticBackupControls {
  /** False where the app has a folder of its own. */
  picksFolder: boolean;
  job: JobState;
  /** Also changes the folder. The first backup follows at once. */
  turnOn(): void;
  turnOff(): void;
  retry(): void;
}

export function useAutomaticBackup(): AutomaticBackupControls {
  const { folders } = useServices();
  const [job, start] = useJob();
  const turningOn = useWorkflow(turnAutomaticBackupOn);
  const turningOff = useWorkflow(turnAutomaticBackupOff);
  const saving = useWorkflow(backUpAutomatically);

  const turnOn = async (onProgress: OnProgress): Promise<void> => {
    if (!(await turningOn.attempt())) return;
    showToast({ message: i18n.t('backup.automatic.turnedOn') });
    await saving.attempt(onProgress);
  };
  return {
    picksFolder: folders.own() === null,
    job,
    turnOn: () => start(turnOn),
    turnOff: () => turningOff.run(),
    retry: () => start(saving.attempt),
  };
}

/** A folder that cannot be listed offers nothing, and must not take Home down. */
export function useOwnBackups(): PickedFile[] | undefined {
  const services = useServices();
  return useQuery({
    queryKey: ['later', 'ownBackups'],
    queryFn: () => listOwnBackups(services).catch((): PickedFile[] => []),
  }).data;
}
