import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupPreview, OnProgress } from '@/domain/backup/backup';
import type { SafetyCopy } from '@/domain/backup/safety-copy';
import { resolveLocale } from '@/domain/language';
import { type Format, formatFor } from '@/i18n/format';
import type { PickedFile } from '@/services/files';
import type { Services } from '@/services/services';
import { type LocalTime, localTimeAt } from '@/utils/local-time';
import { listOwnBackups } from '@/workflows/backup/automatic';
import { listFinishedCopies } from '@/workflows/backup/safety-copies';
import { type BackupSource, discardStaged, stageBackup } from '@/workflows/backup/stage';

import { type JobState, useJob } from './use-job';

/** From choosing a backup, through its preview, to replacing the data. */
export interface RestoreFlow {
  /** Undefined until they are listed. */
  copies: SafetyCopy[] | undefined;
  /** The automatic backups in the app's own folder, where it has one. */
  ownBackups: PickedFile[];
  preview: BackupPreview | null;
  checking: JobState;
  /** What `checking` is about, or null for a file from the picker. */
  checked: BackupSource | null;
  /** Whether that was handed to the screen, and so has no row or button on it. */
  cameFromElsewhere: boolean;
  replacing: JobState;
  /** Whether a backup has replaced the data. */
  restored: boolean;
  pickFile(): void;
  check(source: BackupSource): void;
  confirm(): void;
  cancel(): void;
  formatCount: Format['number'];
  formatMoment(moment: number | LocalTime): string;
}

type Replace = (preview: BackupPreview, onProgress: OnProgress) => Promise<void>;

/** It needs only the services, so it also serves when the database will not open. */
export function useRestoreFlow(services: Services, replace: Replace): RestoreFlow {
  const { t, i18n } = useTranslation();
  const [copies, setCopies] = useState<SafetyCopy[]>();
  const [preview, setPreview] = useState<BackupPreview | null>(null);
  const [ownBackups, setOwnBackups] = useState<PickedFile[]>([]);
  const [checked, setChecked] = useState<BackupSource | null>(null);
  const [restored, setRestored] = useState(false);
  const [checking, startChecking] = useJob();
  const [replacing, startReplacing] = useJob();

  useEffect(() => {
    if (preview) return () => void discardStaged(services, preview);
    listFinishedCopies(services).then(setCopies, () => setCopies([]));
    listOwnBackups(services).then(setOwnBackups, () => setOwnBackups([]));
    return undefined;
  }, [services, preview]);

  const check = (given: BackupSource | null): void =>
    startChecking(async () => {
      setChecked(given);
      setPreview(null);
      const source = given ?? (await services.files.pick());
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
    ownBackups,
    preview,
    checking,
    checked,
    cameFromElsewhere: checked !== null && ![...ownBackups, ...(copies ?? [])].includes(checked),
    replacing,
    restored,
    pickFile: () => check(null),
    check,
    confirm: () =>
      startReplacing(async (onProgress) => {
        if (preview) await replace(preview, onProgress);
        setRestored(true);
        setPreview(null);
      }),
    // As a job, it is ignored while the data is being replaced, and it clears the last refusal.
    cancel: () => startReplacing(async () => setPreview(null)),
    formatCount: format.number,
    formatMoment(moment) {
      const { day, time } = typeof moment === 'number' ? localTimeAt(moment, timeZone) : moment;
      return t('backup.moment', { day: format.day(day), time: format.time(time) });
    },
  };
}
