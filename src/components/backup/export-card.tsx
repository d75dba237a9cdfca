import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { TaskCard } from '@/components/ui/task-card';
import { type ExportFlow, useNotBackedUp } from '@/hooks/backup/use-backup';
import { useFormat, useSettings } from '@/hooks/use-settings';

import { JobStatus } from './job-status';

export function ExportCard({ flow }: { flow: ExportFlow }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { exportedOn } = useSettings();
  const count = useNotBackedUp();
  const { job, answer } = flow;
  return (
    <TaskCard
      icon="shield-checkmark"
      title={t('backup.export.title')}
      note={exportedOn ? t('backup.export.last', { day: format.day(exportedOn) }) : t('backup.export.never')}
      explanation={t('backup.export.explanation')}
    >
      {count ? (
        <Inline>
          <Badge tone="warning" label={t('backup.export.waiting', { count })} />
        </Inline>
      ) : null}
      <Inline>
        <Button
          grow
          icon="folder-outline"
          label={t('backup.folder.action')}
          disabled={job.running}
          onPress={flow.saveToFolder}
        />
        <Button
          grow
          variant="secondary"
          icon="share-outline"
          label={t('backup.export.action')}
          disabled={job.running}
          onPress={flow.share}
        />
      </Inline>
      <JobStatus job={job} label={t('backup.export.working')} />
      {answer && !job.running && (
        <Notice tone="accentText" icon="help-circle" message={t('backup.export.question')}>
          <Button label={t('backup.export.arrived')} onPress={() => answer(true)} />
          <Button variant="plain" label={t('backup.export.notArrived')} onPress={() => answer(false)} />
        </Notice>
      )}
    </TaskCard>
  );
}
