import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import { TaskCard } from '@/components/ui/task-card';
import { useAutomaticBackup } from '@/hooks/backup/use-automatic-backup';
import { useHasRecords } from '@/hooks/backup/use-backup';

import { ExportSuggestion } from './export-suggestion';
import { JobStatus } from './job-status';

/** For a household that has something to lose and no automatic backup. */
export function BackupOffers({ answered }: { answered: boolean }): ReactElement | null {
  if (!useHasRecords()) return null;
  return (
    <>
      {!answered && <Question />}
      <ExportSuggestion />
    </>
  );
}

function Question(): ReactElement {
  const { t } = useTranslation();
  const { job, picksFolder, turnOn, turnOff } = useAutomaticBackup();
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
