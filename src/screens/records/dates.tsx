import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRow } from '@/components/dates/date-row';
import { DatesHero } from '@/components/dates/dates-hero';
import { NoDates } from '@/components/dates/no-dates';
import { Band } from '@/components/ui/band';
import { Button, IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { shelfOf } from '@/domain/records/date-event';
import { useDates } from '@/hooks/records/use-dates';
import { useNavigator } from '@/hooks/use-navigator';

import type { Segment } from '../segment';

function Body(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const dates = useDates();
  const [unfolded, setUnfolded] = useState(false);
  const past = dates?.filter((date) => shelfOf(date) === 'past').length ?? 0;
  const fold = (
    <Button
      variant="plain"
      icon={unfolded ? 'chevron-up' : 'chevron-down'}
      label={t('dates.past', { number: past })}
      onPress={() => setUnfolded(!unfolded)}
    />
  );
  return (
    <List
      rows={unfolded ? dates : dates?.slice(0, dates.length - past)}
      keyOf={({ id }) => id}
      header={!!dates?.length && <DatesHero dates={dates} />}
      groupOf={shelfOf}
      renderBand={(first) => {
        const shelf = shelfOf(first);
        return shelf === 'past' ? fold : <Band title={t(`dates.${shelf}`)} />;
      }}
      renderRow={(date) => (
        <DateRow detailed date={date} onPress={() => navigator.navigate('DateEditor', { id: date.id })} />
      )}
      footer={past > 0 && !unfolded && fold}
      empty={
        past > 0 ? (
          <EmptyState icon="calendar-clear-outline" message={t('dates.nothingAhead')} />
        ) : (
          <NoDates offersImport />
        )
      }
    />
  );
}

function Actions(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <IconButton
      icon="download-outline"
      label={t('dateFiles.title')}
      onPress={() => navigator.navigate('DateFiles')}
    />
  );
}

export const datesSegment: Segment = { Body, Actions, add: (navigator) => navigator.navigate('DateEditor') };
