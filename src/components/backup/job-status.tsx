import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Inline, Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Caption, Text } from '@/components/ui/text';
import type { JobState } from '@/hooks/backup/use-job';
import { useTheme } from '@/hooks/use-theme';
import { describeError } from '@/i18n/describe-error';

/** How far a job has come, or why it failed. */
export function JobStatus({ job, label }: { job: JobState; label: string }): ReactElement | null {
  const { t } = useTranslation();
  const theme = useTheme();
  if (job.error) return <Notice tone="negative" message={describeError(job.error)} />;
  if (!job.running) return null;
  return (
    <Stack>
      <Inline nowrap>
        <ActivityIndicator aria-hidden color={theme.accentIcon} />
        <Stack fill>
          <Text variant="chip">{label}</Text>
        </Stack>
      </Inline>
      {job.photos && (
        <>
          <ProgressBar thin share={job.photos.done / job.photos.total} />
          <Caption tabular>
            {t('backup.photoProgress', { number: job.photos.done + 1, total: job.photos.total })}
          </Caption>
        </>
      )}
    </Stack>
  );
}
