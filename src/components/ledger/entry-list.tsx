import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Band } from '@/components/ui/band';
import { Checkbox } from '@/components/ui/checkbox';
import { List } from '@/components/ui/list';
import { SwipeRow, SwipeToDelete } from '@/components/ui/swipe-to-delete';
import type { Entry, ListedEntry } from '@/domain/ledger/expense';
import { useTrashExpense } from '@/hooks/ledger/use-ledger';
import { useDayName } from '@/hooks/use-day-name';
import type { Paged } from '@/hooks/use-read';
import { useFormat } from '@/hooks/use-settings';
import { showFailure } from '@/hooks/use-write';
import { amountText, entryTitle, sumsText } from '@/i18n/ledger-text';
import { type EntryListName, toggleSelected, useSelecting, useSelectionStore } from '@/store/selection.store';
import { weekdayOf } from '@/utils/days';

import { EntryRow } from './entry-row';
import { ExpenseRow } from './expense-row';
import { SelectionBar } from './selection-bar';

interface Props extends Paged<ListedEntry> {
  name: EntryListName;
  header: ReactNode;
  empty: ReactNode;
}

/** Entries by day, each day under its sums. */
export function EntryList({ name, header, ...list }: Props): ReactElement {
  const selecting = useSelecting(name);
  const trash = useTrashExpense();
  const remove = (id: string): Promise<boolean> => trash.attempt(id).catch(showFailure).then(Boolean);
  return (
    <SwipeToDelete onDelete={remove}>
      {selecting && <SelectionBar list={name} />}
      <List
        {...list}
        header={!selecting && header}
        inset={selecting ? 'control' : 'icon'}
        keyOf={(entry) => entry.id}
        groupOf={(entry) => entry.date}
        renderBand={({ date, daySums }) => <DayBand date={date} daySums={daySums} />}
        renderRow={(entry) =>
          selecting ? (
            <SelectableRow list={name} entry={entry} />
          ) : (
            <SwipeRow id={entry.id}>
              <ExpenseRow entry={entry} />
            </SwipeRow>
          )
        }
      />
    </SwipeToDelete>
  );
}

function SelectableRow({ list, entry }: { list: EntryListName; entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const checked = useSelectionStore((state) => !!state[list]?.some(({ id }) => id === entry.id));
  const toggle = (): void => toggleSelected(list, entry);
  const label = `${entryTitle(t, entry)} ${amountText(format, entry)}`;
  return (
    <EntryRow
      entry={entry}
      onPress={toggle}
      leading={<Checkbox label={label} checked={checked} onChange={toggle} />}
    />
  );
}

function DayBand({ date, daySums }: Pick<ListedEntry, 'date' | 'daySums'>): ReactElement {
  const format = useFormat();
  const name = useDayName()(date);
  const note =
    name === format.day(date) ? format.weekday(weekdayOf(date), 'long') : format.dayWithWeekday(date);
  return <Band title={name} note={note} figure={daySums && sumsText(format, daySums)} />;
}
