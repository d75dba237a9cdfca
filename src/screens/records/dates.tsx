import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRow } from '@/components/dates/date-row';
import { DatesHero } from '@/components/dates/dates-hero';
import { NoDates } from '@/components/dates/no-dates';
import { Band } from '@/components/ui/band';
import { List } from '@/components/ui/list';
import { useDates } from '@/hooks/records/use-dates';
import { useNavigator } from '@/hooks/use-navigator';

import type { Segment } from '../segment';

function Body(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const dates = useDates();
  return (
    <List
      rows={dates}
      keyOf={({ id }) => id}
      header={!!dates?.length && <DatesHero dates={dates} />}
      groupOf={({ pinned }) => String(pinned)}
      renderBand={({ pinned }) => <Band title={pinned ? t('dates.pinned') : t('dates.nearest')} />}
      renderRow={(date) => (
        <DateRow withTags date={date} onPress={() => navigator.navigate('DateEditor', { id: date.id })} />
      )}
      empty={<NoDates />}
    />
  );
}

export const datesSegment: Segment = { Body, add: (navigator) => navigator.navigate('DateEditor') };
