import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportCard } from '@/components/csv/export-card';
import { ImportDone } from '@/components/csv/import-done';
import { ImportPreview } from '@/components/csv/import-preview';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { TaskCard } from '@/components/ui/task-card';
import { useCsvDraft } from '@/hooks/csv/use-csv';
import { describeError } from '@/i18n/describe-error';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const draft = useCsvDraft();
  const [lastImport, setLastImport] = useState<string | null>(null);

  const finish = (id: string): void => {
    setLastImport(id);
    draft.close();
  };

  if (draft.preview) {
    return (
      <Screen title={t('csv.title')}>
        <ImportPreview draft={draft} preview={draft.preview} onImported={finish} />
      </Screen>
    );
  }
  return (
    <Screen title={t('settings.pages.Import')}>
      <ScrollBody>
        {lastImport !== null && <ImportDone id={lastImport} />}
        <TaskCard icon="download-outline" title={t('csv.title')} explanation={t('csv.about')}>
          {draft.error && <Notice tone="negative" message={describeError(draft.error)} />}
          <Button
            label={t(draft.reading ? 'csv.reading' : 'csv.chooseFile')}
            disabled={draft.reading}
            onPress={draft.choose}
          />
        </TaskCard>
        <ExportCard />
      </ScrollBody>
    </Screen>
  );
}
