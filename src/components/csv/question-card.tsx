import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { TaskCard } from '@/components/ui/task-card';
import type { Question } from '@/domain/csv/layout';
import type { Choices, Reading } from '@/domain/csv/read-csv';
import { useFormat, useToday } from '@/hooks/use-settings';

import { columnOption, examplesOf, optionsFor, shortened } from './choice-options';

interface Props {
  question: Question;
  reading: Reading;
  onAnswer(answer: Partial<Choices>): void;
}

/** Asks what the file cannot settle, beside some of the cells in doubt. */
export function QuestionCard({ question, reading, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  const surroundings = { t, format: useFormat(), today: useToday() };
  const { choices, columns, likelyAmounts } = reading;
  if (question === 'date') return <Notice tone="negative" message={t('csv.noDates')} />;
  if (question === 'amount' && likelyAmounts.length === 0)
    return <Notice tone="negative" message={t('csv.noAmounts')} />;

  const title = t(`csv.questions.${question}`);
  const inDoubt = columns.find(({ index }) => index === choices[question === 'spending' ? 'amount' : 'date']);
  return (
    <TaskCard
      icon="help"
      title={title}
      explanation={question === 'amount' ? undefined : examplesOf(inDoubt, 3).map(shortened).join(' · ')}
    >
      <ChoiceChips
        label={title}
        options={
          question === 'amount'
            ? likelyAmounts.map((column) => columnOption(t, column))
            : optionsFor(question, reading, surroundings)
        }
        value={null}
        onChange={(value) => onAnswer({ [question]: value })}
      />
    </TaskCard>
  );
}
