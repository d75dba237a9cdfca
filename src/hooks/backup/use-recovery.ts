import type { Services } from '@/services/services';
import { rebuildFromBackup, shareRawFile } from '@/workflows/backup/recover';

import { type JobState, useJob } from './use-job';
import { type RestoreFlow, useRestoreFlow } from './use-restore';

export function useShareRawFile(services: Services): [state: JobState, run: () => void] {
  const [state, start] = useJob();
  return [state, () => start(() => shareRawFile(services))];
}

export const useRebuild = (services: Services, onRebuilt: () => void): RestoreFlow =>
  useRestoreFlow(services, (preview, onProgress) =>
    rebuildFromBackup(services, preview, onProgress).then(onRebuilt),
  );
