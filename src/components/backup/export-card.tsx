import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { TaskCard } from '@/components/ui/task-card';
import type { JobState } from '@/hooks/backup/use-job';
import { useFormat, useSettings } from '@/hooks/use-settings';

import { JobStatus } from './job-status';

export function ExportCard({ job, onExport }: { job: JobState; onExport(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { exportedOn } = useSettings();
  return (
    <TaskCard
      icon="shield-checkmark"
      title={t('backup.export.title')}
      note={exportedOn ? t('backup.export.last', { day: format.day(exportedOn) }) : t('backup.export.never')}
      explanation={t('backup.export.explanation')}
    >
      <Button
        icon="share-outline"
        label={t('backup.export.action')}
        disabled={job.running}
        onPress={onExport}
      />
      <JobStatus job={job} label={t('backup.export.working')} />
    </TaskCard>
  );
}
