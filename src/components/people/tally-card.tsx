import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card, CardFooter, CardHeader, Divided } from '@/components/ui/card';
import { ShareSheet } from '@/components/ui/overlay/share-sheet';
import { Row } from '@/components/ui/row';
import type { Person } from '@/domain/people/person';
import { comingTurns, ROTA_DAYS, TALLY_DAYS } from '@/domain/people/turns';
import type { TrackedChore } from '@/domain/records/chore';
import { choresDueByDay } from '@/domain/records/chore-forecast';
import { useFormat, useToday } from '@/hooks/use-settings';
import { rotaText } from '@/i18n/people-text';
import { openSheet } from '@/store/sheets.store';

import { Avatar } from './avatar';

interface Props {
  tally: readonly (Person & { done: number })[];
  chores: readonly TrackedChore[];
}

/** Who did how many chores lately, and the coming week's rota to share. */
export function TallyCard({ tally, chores }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const share = (): void => {
    const text = rotaText(t, format, comingTurns(choresDueByDay(chores, today, ROTA_DAYS), today));
    openSheet(<ShareSheet title={t('turns.shareRota')} fileName="rota.txt" text={text} />);
  };
  return (
    <Card>
      <CardHeader title={t('turns.tally')} note={t('people.lastDays', { days: TALLY_DAYS })} />
      <Divided>
        {tally.map((person) => (
          <Row
            key={person.id}
            icon={<Avatar person={person} size={30} />}
            title={person.name}
            figure={format.number(person.done)}
          />
        ))}
      </Divided>
      <CardFooter>
        <Button variant="secondary" icon="share-outline" label={t('turns.shareRota')} onPress={share} />
      </CardFooter>
    </Card>
  );
}
