import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupPreview, OnProgress } from '@/domain/backup/backup';
import type { SafetyCopy } from '@/domain/backup/safety-copy';
import { resolveLocale } from '@/domain/language';
import { type Format, formatFor } from '@/i18n/format';
import type { Services } from '@/services/services';
import { localTimeAt } from '@/utils/local-time';
import { listFinishedCopies } from '@/workflows/backup/safety-copies';
import { discardStaged, stageBackup } from '@/workflows/backup/stage';

import { type JobState, useJob } from './use-job';

/** From choosing a backup, through its preview, to replacing the data. */
export interface RestoreFlow {
  /** Undefined until they are listed. */
  copies: SafetyCopy[] | undefined;
  preview: BackupPreview | null;
  checking: JobState;
  /** The safety copy that `checking` is about, or null for a file. */
  checkedCopy: SafetyCopy | null;
  replacing: JobState;
  pickFile(): void;
  pickCopy(copy: SafetyCopy): void;
  confirm(): void;
  cancel(): void;
  formatCount: Format['number'];
  formatMoment(instant: number): string;
}

type Replace = (preview: BackupPreview, onProgress: OnProgress) => Promise<void>;

/** It needs only the services, so it also serves when the database will not open. */
export function useRestoreFlow(services: Services, replace: Replace): RestoreFlow {
  const { t, i18n } = useTranslation();
  const [copies, setCopies] = useState<SafetyCopy[]>();
  const [preview, setPreview] = useState<BackupPreview | null>(null);
  const [checkedCopy, setCheckedCopy] = useState<SafetyCopy | null>(null);
  const [checking, startChecking] = useJob();
  const [replacing, startReplacing] = useJob();

  useEffect(() => {
    if (preview) return () => void discardStaged(services, preview);
    listFinishedCopies(services).then(setCopies, () => setCopies([]));
    return undefined;
  }, [services, preview]);

  const check = (copy: SafetyCopy | null): void =>
    startChecking(async () => {
      setCheckedCopy(copy);
      const source = copy ?? (await services.files.pick());
      if (source) setPreview(await stageBackup(services, source));
    });

  const timeZone = services.clock.timeZone();
  // No amount is shown, so any currency will do.
  const format = formatFor(
    { locale: resolveLocale(null, [i18n.language]).language, currency: 'USD' },
    services.locale(),
    localTimeAt(services.clock.now(), timeZone).day,
  );

  return {
    copies,
    preview,
    checking,
    checkedCopy,
    replacing,
    pickFile: () => check(null),
    pickCopy: check,
    confirm: () =>
      startReplacing(async (onProgress) => {
        if (preview) await replace(preview, onProgress);
        setPreview(null);
      }),
    // As a job, it is ignored while the data is being replaced, and it clears the last refusal.
    cancel: () => startReplacing(async () => setPreview(null)),
    formatCount: format.number,
    formatMoment(instant) {
      const { day, time } = localTimeAt(instant, timeZone);
      return t('backup.moment', { day: format.day(day), time: format.time(time) });
    },
  };
}
