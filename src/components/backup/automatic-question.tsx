import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import { TaskCard } from '@/components/ui/task-card';
import { useAutomaticBackup } from '@/hooks/backup/use-automatic-backup';
import { useHasRecords } from '@/hooks/backup/use-backup';

import { JobStatus } from './job-status';

/** Asks once there is something to lose. */
export function AutomaticQuestion(): ReactElement | null {
  const { t } = useTranslation();
  const { job, picksFolder, turnOn, turnOff } = useAutomaticBackup();
  if (!useHasRecords()) return null;
  return (
    <TaskCard
      icon="shield-checkmark"
      title={t('backup.automatic.question')}
      note={t('backup.automatic.risk')}
      explanation={t(picksFolder ? 'backup.automatic.toFolder' : 'backup.automatic.toPhone')}
    >
      <Inline>
        <Button grow label={t('backup.automatic.accept')} disabled={job.running} onPress={turnOn} />
        <Button grow variant="secondary" label={t('backup.automatic.decline')} onPress={turnOff} />
      </Inline>
      <JobStatus job={job} label={t('backup.export.working')} />
    </TaskCard>
  );
}
