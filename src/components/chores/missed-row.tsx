import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { RowActions } from '@/components/ui/row-actions';
import type { Person } from '@/domain/people/person';
import { useFormat } from '@/hooks/use-settings';
import type { Day } from '@/utils/days';

interface Props {
  title: string;
  due: Day;
  turn?: Person;
  onDoToday(): void;
  onSkip(): void;
}

export function MissedRow({ title, due, turn, onDoToday, onSkip }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Row
        icon={<IconDisc name="time" tone="warning" />}
        title={title}
        caption={[
          turn && t('turns.whose', { name: turn.name }),
          t('chores.wasDue', { day: format.day(due) }),
        ]}
      />
      <RowActions>
        <Button
          variant="secondary"
          label={t('chores.skip')}
          spokenLabel={t('chores.skipNamed', { name: title })}
          onPress={onSkip}
        />
        <Button
          label={t('chores.doToday')}
          spokenLabel={t('chores.doTodayNamed', { name: title })}
          onPress={onDoToday}
        />
      </RowActions>
    </>
  );
}
