import type { ReactElement, ReactNode } from 'react';

import { Band } from '@/components/ui/band';
import { List } from '@/components/ui/list';
import { SwipeToDelete } from '@/components/ui/swipe-to-delete';
import type { ListedEntry } from '@/domain/ledger/expense';
import { useTrashExpense } from '@/hooks/ledger/use-ledger';
import { useDayName } from '@/hooks/use-day-name';
import type { Paged } from '@/hooks/use-read';
import { useFormat } from '@/hooks/use-settings';
import { showFailure } from '@/hooks/use-write';
import { weekdayOf } from '@/utils/days';

import { ExpenseRow } from './expense-row';

interface Props extends Paged<ListedEntry> {
  header: ReactNode;
  empty: ReactNode;
}

/** Entries by day, each day under its total. */
export function EntryList(list: Props): ReactElement {
  const trash = useTrashExpense();
  const remove = (id: string): Promise<boolean> => trash.attempt(id).catch(showFailure).then(Boolean);
  return (
    <List
      {...list}
      keyOf={(entry) => entry.id}
      groupOf={(entry) => entry.date}
      renderBand={({ date, dayTotal }) => <DayBand date={date} dayTotal={dayTotal} />}
      renderRow={(entry) => (
        <SwipeToDelete id={entry.id} onDelete={remove}>
          <ExpenseRow entry={entry} />
        </SwipeToDelete>
      )}
    />
  );
}

function DayBand({ date, dayTotal = 0 }: Pick<ListedEntry, 'date' | 'dayTotal'>): ReactElement {
  const format = useFormat();
  const name = useDayName()(date);
  const note =
    name === format.day(date) ? format.weekday(weekdayOf(date), 'long') : format.dayWithWeekday(date);
  return <Band title={name} note={note} figure={format.money(dayTotal)} />;
}
