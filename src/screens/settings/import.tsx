import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportCard } from '@/components/csv/export-card';
import { ImportDone } from '@/components/csv/import-done';
import { ImportPreview } from '@/components/csv/import-preview';
import { ImportProgress } from '@/components/csv/import-progress';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { TaskCard } from '@/components/ui/task-card';
import type { Preview } from '@/domain/csv/preview';
import { type Imported, useImportExpenses } from '@/hooks/csv/use-csv';
import { useCsvDraft } from '@/hooks/csv/use-csv-draft';
import { useOpenedFile } from '@/hooks/use-opened-file';
import { showFailure } from '@/hooks/use-write';
import { describeError } from '@/i18n/describe-error';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const draft = useCsvDraft();
  const { preview, progress, error } = draft;
  const importExpenses = useImportExpenses();
  const [importing, setImporting] = useState<number | null>(null);
  const [lastImport, setLastImport] = useState<Imported | null>(null);
  useOpenedFile('Import', draft.open, importing === null);

  const start = (previewed: Preview): void => {
    setImporting(0);
    importExpenses
      .attempt(previewed, setImporting)
      .then((imported) => {
        if (imported) setLastImport(imported);
        draft.close();
      }, showFailure)
      .finally(() => setImporting(null));
  };

  if (preview) {
    return (
      <Screen title={t('csv.title')}>
        <ImportPreview
          draft={draft}
          preview={preview}
          importing={importing}
          onImport={() => start(preview)}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('settings.pages.Import')}>
      <ScrollBody>
        {lastImport && <ImportDone imported={lastImport} />}
        <TaskCard icon="download-outline" title={t('csv.title')} explanation={t('csv.about')}>
          {error !== null && <Notice tone="negative" message={describeError(error)} />}
          {progress === null ? (
            <Button label={t('csv.chooseFile')} onPress={draft.choose} />
          ) : (
            <ImportProgress step="reading" share={progress} onCancel={draft.close} />
          )}
        </TaskCard>
        <ExportCard />
      </ScrollBody>
    </Screen>
  );
}
