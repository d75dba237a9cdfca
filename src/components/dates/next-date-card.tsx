import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyCard } from '@/components/home/empty-card';
import { Button } from '@/components/ui/button';
import { Card, CardHeader, Divided } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { useNextDates } from '@/hooks/records/use-dates';
import { useOpenSegment } from '@/hooks/use-navigator';

import { DateRow } from './date-row';
import { NoDates } from './no-dates';

const MOST_SHOWN = 5;

export function NextDateCard(): ReactElement | null {
  const { t } = useTranslation();
  const openSegment = useOpenSegment();
  const dates = useNextDates();
  if (dates === undefined) return null;
  if (dates === null)
    return (
      <EmptyCard title={t('dates.next')} segment="dates">
        <NoDates />
      </EmptyCard>
    );

  const more = dates.length - MOST_SHOWN;
  const open = (): void => openSegment('dates');
  return (
    <Card>
      <CardHeader title={t('dates.next')} onPress={open} />
      <Divided>
        {dates.slice(0, MOST_SHOWN).map((date) => (
          <DateRow key={date.id} date={date} onPress={open} />
        ))}
        {more > 0 && <Button variant="plain" label={t('home.more', { number: more })} onPress={open} />}
      </Divided>
      {dates.length === 0 && (
        <Row icon={<IconDisc name="calendar-clear" tone="secondary" />} title={t('dates.nothingAhead')} />
      )}
    </Card>
  );
}
