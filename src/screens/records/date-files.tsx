import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DatesPreview } from '@/components/dates/dates-preview';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { TaskCard } from '@/components/ui/task-card';
import { useChooseDateFile, useExportDates } from '@/hooks/records/use-date-files';
import { useNextDates } from '@/hooks/records/use-dates';
import { describeError } from '@/i18n/describe-error';

export function DateFilesScreen(): ReactElement {
  const { t } = useTranslation();
  const choose = useChooseDateFile();
  const file = useMutation({ mutationFn: () => choose.attempt(), networkMode: 'always' });
  const exportDates = useExportDates();
  const hasDates = !!useNextDates();

  return (
    <Screen title={t('dateFiles.title')}>
      {file.data ? (
        <DatesPreview readings={file.data} onCancel={file.reset} />
      ) : (
        <ScrollBody>
          {file.error && <Notice tone="negative" message={describeError(file.error)} />}
          <TaskCard icon="download" title={t('dateFiles.import')} explanation={t('dateFiles.importAbout')}>
            <Button label={t('dateFiles.choose')} disabled={file.isPending} onPress={file.mutate} />
          </TaskCard>
          <TaskCard icon="share" title={t('dateFiles.export')} explanation={t('dateFiles.exportAbout')}>
            <Button
              variant="secondary"
              label={t('dateFiles.exportAs')}
              disabled={!hasDates}
              onPress={exportDates.run}
            />
          </TaskCard>
        </ScrollBody>
      )}
    </Screen>
  );
}
