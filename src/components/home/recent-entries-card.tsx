import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpenseRow } from '@/components/ledger/expense-row';
import { Band } from '@/components/ui/band';
import { Card, CardHeader, Divided } from '@/components/ui/card';
import { useDayName } from '@/hooks/use-day-name';
import { useRecentEntries } from '@/hooks/use-home';
import { useOpenSegment } from '@/hooks/use-navigator';
import { groupBy } from '@/utils/collections';

/** Absent while the ledger is empty, when the spending card offers the first expense. */
export function RecentEntriesCard(): ReactElement | null {
  const { t } = useTranslation();
  const dayName = useDayName();
  const openSegment = useOpenSegment();
  const entries = useRecentEntries();
  if (!entries?.length) return null;

  return (
    <Card>
      <CardHeader title={t('home.cards.entries')} onPress={() => openSegment('ledger')} />
      {[...groupBy(entries, ({ date }) => date)].map(([day, ofDay]) => (
        <Fragment key={day}>
          <Band title={dayName(day)} />
          <Divided>
            {ofDay.map((entry) => (
              <ExpenseRow key={entry.id} entry={entry} />
            ))}
          </Divided>
        </Fragment>
      ))}
    </Card>
  );
}
