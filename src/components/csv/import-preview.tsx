import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { type Preview, tallyOf } from '@/domain/csv/preview';
import type { CsvDraft } from '@/hooks/csv/use-csv-draft';
import { describeError } from '@/i18n/describe-error';

import { ChoicesCard } from './choices-card';
import { ImportProgress } from './import-progress';
import { PreviewList } from './preview-list';
import { QuestionCard } from './question-card';
import { SimilarBar } from './similar';
import { SummaryCard } from './summary-card';

interface Props {
  draft: CsvDraft;
  preview: Preview;
  /** The progress of the import, once it has begun. */
  importing: number | null;
  onImport(): void;
}

export function ImportPreview({ draft, preview, importing, onImport }: Props): ReactElement {
  const { t } = useTranslation();
  const tally = tallyOf(preview);
  const asking = preview.tables.find(({ question }) => question);
  const ready = tally.expenses + tally.incomes + tally.noted > 0;
  return (
    <>
      <PreviewList
        preview={preview}
        onDecide={draft.decide}
        header={
          <>
            {draft.error !== null && <Notice tone="negative" message={describeError(draft.error)} />}
            {asking?.question ? (
              <QuestionCard question={asking.question} table={asking} onAnswer={draft.correct} />
            ) : (
              <SummaryCard preview={preview} tally={tally} onAddCategories={draft.addCategories} />
            )}
            {tally.unsure > 0 && <Notice message={t('csv.unsure', { count: tally.unsure })} />}
            <ChoicesCard preview={preview} draft={draft} />
          </>
        }
      />
      {importing !== null ? (
        <ImportProgress padded step="importing" share={importing} />
      ) : draft.progress !== null ? (
        <ImportProgress padded step="reading" share={draft.progress} onCancel={draft.close} />
      ) : tally.unanswered > 0 ? (
        <SimilarBar preview={preview} count={tally.unanswered} onDecide={draft.decide} />
      ) : (
        <Inline padded>
          <Button variant="secondary" label={t('actions.cancel')} onPress={draft.close} />
          <Button grow label={t('csv.import')} disabled={!ready} onPress={onImport} />
        </Inline>
      )}
    </>
  );
}
