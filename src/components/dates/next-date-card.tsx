import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { soonestOf } from '@/domain/records/date-event';
import { useDates } from '@/hooks/records/use-dates';
import { useOpenSegment } from '@/hooks/use-navigator';

import { DateRow } from './date-row';
import { NoDates } from './no-dates';

export function NextDateCard(): ReactElement | null {
  const { t } = useTranslation();
  const openSegment = useOpenSegment();
  const dates = useDates();
  if (!dates) return null;

  const next = soonestOf(dates);
  const open = (): void => openSegment('dates');
  return (
    <Card>
      <CardHeader title={t('dates.next')} onPress={open} />
      {dates.length === 0 && <NoDates />}
      {next && <DateRow date={next} onPress={open} />}
      {dates.length > 0 && !next && (
        <Row icon={<IconDisc name="calendar-clear" tone="secondary" />} title={t('dates.nothingAhead')} />
      )}
    </Card>
  );
}
