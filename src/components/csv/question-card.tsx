import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { TaskCard } from '@/components/ui/task-card';
import type { Question, TableReading } from '@/domain/csv/reading';
import type { CsvDraft } from '@/hooks/csv/use-csv-draft';
import { useFormat, useToday } from '@/hooks/use-settings';

import { columnOption, excerptOf, optionsFor } from './choice-options';

interface Props {
  question: Question;
  table: TableReading;
  onAnswer: CsvDraft['correct'];
}

/** Asks what the file cannot settle, over a few of its rows. */
export function QuestionCard({ question, table, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  const surroundings = { t, format: useFormat(), today: useToday() };
  const { place, likelyAmounts, examples } = table;
  if (question === 'date') return <Notice tone="negative" message={t('csv.noDates')} />;
  if (question === 'amount' && likelyAmounts.length === 0)
    return <Notice tone="negative" message={t('csv.noAmounts')} />;

  const title = t(`csv.questions.${question}`);
  return (
    <TaskCard icon="help" title={title} explanation={examples.map(excerptOf).join('\n')}>
      <ChoiceChips
        label={title}
        options={
          question === 'amount'
            ? likelyAmounts.map((column) => columnOption(t, column))
            : optionsFor(question, table, surroundings)
        }
        value={null}
        onChange={(value) => onAnswer(place, { [question]: value })}
      />
    </TaskCard>
  );
}
