import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Inline, Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Caption } from '@/components/ui/text';
import { expensesOf, type Preview } from '@/domain/csv/preview';
import { type CsvDraft, useImportExpenses } from '@/hooks/csv/use-csv';
import { useFormat } from '@/hooks/use-settings';
import { showFailure } from '@/hooks/use-write';
import { describeError } from '@/i18n/describe-error';

import { ChoicesCard } from './choices-card';
import { PreviewList } from './preview-list';
import { QuestionCard } from './question-card';
import { SummaryCard } from './summary-card';

interface Props {
  draft: CsvDraft;
  preview: Preview;
  onImported(id: string): void;
}

export function ImportPreview({ draft, preview, onImported }: Props): ReactElement {
  return (
    <>
      <PreviewList
        preview={preview}
        onDecide={draft.decide}
        header={
          <>
            {draft.error && <Notice tone="negative" message={describeError(draft.error)} />}
            {preview.question ? (
              <QuestionCard question={preview.question} reading={preview} onAnswer={draft.correct} />
            ) : (
              <SummaryCard preview={preview} onDecide={draft.decide} />
            )}
            <ChoicesCard preview={preview} onCorrect={draft.correct} />
          </>
        }
      />
      <ImportBar draft={draft} preview={preview} onImported={onImported} />
    </>
  );
}

/** Cancel and Import, or the progress of the import. */
function ImportBar({ draft, preview, onImported }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const importExpenses = useImportExpenses();
  const [progress, setProgress] = useState<number | null>(null);

  const start = (): void => {
    setProgress(0);
    importExpenses
      .attempt(preview, setProgress)
      .then(() => onImported(preview.id), showFailure)
      .finally(() => setProgress(null));
  };

  if (progress !== null) {
    return (
      <Stack padded>
        <Caption accessibilityLiveRegion="polite">
          {t('csv.importing', { share: format.percent(progress) })}
        </Caption>
        <ProgressBar share={progress} />
      </Stack>
    );
  }
  return (
    <Inline padded>
      <Button
        variant="secondary"
        label={t('actions.cancel')}
        disabled={draft.reading}
        onPress={draft.close}
      />
      <Button
        grow
        label={t(draft.reading ? 'csv.reading' : 'csv.import')}
        disabled={draft.reading || expensesOf(preview).length === 0}
        onPress={start}
      />
    </Inline>
  );
}
