import { use, useState } from 'react';

import { countRecords, hasRecords } from '@/db/backup/contents';
import { useApp, useServices } from '@/hooks/use-app';
import { useOpenedFile } from '@/hooks/use-opened-file';
import { useRead } from '@/hooks/use-read';
import { useSettings } from '@/hooks/use-settings';
import { Restart } from '@/hooks/use-start-up';
import { useWorkflow } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';
import { resetViews } from '@/store/segments.store';
import { hideToast, showToast } from '@/store/toast.store';
import { instantOf } from '@/utils/instant';
import { exportBackup, noteBackedUp } from '@/workflows/backup/export';
import { saveToFolder } from '@/workflows/backup/folder';
import { isLiveFileSound } from '@/workflows/backup/live-file';
import { rebuildFromBackup } from '@/workflows/backup/recover';
import { restoreBackup } from '@/workflows/backup/restore';
import { eraseAll, eraseDamagedFile } from '@/workflows/erase-all';

import { type JobState, useJob } from './use-job';
import { usePhoneState } from './use-phone-state';
import { type RestoreFlow, useRestoreFlow } from './use-restore';

export const useHasRecords = (): boolean | undefined => useRead(hasRecords);

/** How many records were added after the last backup. Of one made on another phone, only the day is known. */
export function useNotBackedUp(): number | undefined {
  const { clock } = useServices();
  const { exportedOn } = useSettings();
  const endOfThatDay = exportedOn
    ? instantOf({ day: exportedOn, time: '23:59' }, clock.timeZone())
    : undefined;
  return useRead(countRecords, usePhoneState()?.backedUpAt ?? endOfThatDay);
}

export interface ExportFlow {
  job: JobState;
  share(): void;
  saveToFolder(): void;
  /** Set once a file has gone to the share sheet, until the user says whether it arrived. */
  answer: ((arrived: boolean) => void) | null;
}

export function useExportFlow(): ExportFlow {
  const [job, start] = useJob();
  const [shared, setShared] = useState<Awaited<ReturnType<typeof exportBackup>> | null>(null);
  const sharing = useWorkflow(exportBackup);
  const saving = useWorkflow(saveToFolder);
  const noting = useWorkflow(noteBackedUp);
  return {
    job,
    share: () => start(async (onProgress) => setShared(await sharing.attempt(onProgress))),
    saveToFolder: () =>
      start(async (onProgress) => {
        if (!(await saving.attempt(onProgress))) return;
        setShared(null);
        showToast({ message: i18n.t('backup.folder.saved') });
      }),
    answer:
      shared &&
      ((arrived) =>
        start(async () => {
          if (arrived) await noting.attempt(shared);
          setShared(null);
        })),
  };
}

// These two first hide the toast, because its Undo belongs to the data that is about to go.

export function useRestoreBackup(): RestoreFlow {
  const services = useServices();
  const restart = use(Restart);
  const { attempt } = useWorkflow(restoreBackup);
  const flow = useRestoreFlow(services, async (preview, onProgress) => {
    hideToast();
    if (preview.current) await attempt(preview, onProgress);
    else await rebuildFromBackup(services, preview, onProgress).then(restart);
    showToast({ message: i18n.t('backup.restore.done') });
  });
  useOpenedFile('Backup', flow.check, !flow.checking.running && !flow.replacing.running);
  return flow;
}

export function useEraseAll(onErased: () => void): [state: JobState, run: () => void] {
  const app = useApp();
  const restart = use(Restart);
  const { attempt } = useWorkflow(eraseAll);
  const [state, start] = useJob();

  const replaceFile = async (): Promise<boolean> => {
    await eraseDamagedFile(app.services);
    restart();
    return true;
  };
  const deleteRows = async (): Promise<boolean> => {
    const complete = await attempt();
    onErased();
    return complete;
  };
  const erase = async (): Promise<void> => {
    hideToast();
    const complete = await ((await isLiveFileSound(app)) ? deleteRows() : replaceFile());
    resetViews();
    showToast({
      message: i18n.t(complete ? 'backup.erase.done' : 'backup.erase.incomplete'),
      failed: !complete,
    });
  };
  return [state, () => start(erase)];
}
