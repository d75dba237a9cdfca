import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { cycleWords } from '@/components/chores/cycle-words';
import { CravingSheet } from '@/components/cravings/craving-sheet';
import { DayLeaf } from '@/components/dates/day-leaf';
import { ExpenseRow } from '@/components/ledger/expense-row';
import { NoteIcon } from '@/components/notes/note-icon';
import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { PiecePicture } from '@/components/wardrobe/piece-picture';
import { SIZE } from '@/constants/theme';
import { excerptOf, type Findable, type Hit } from '@/domain/search';
import { useOpenNote } from '@/hooks/records/use-notes';
import { useNavigator } from '@/hooks/use-navigator';
import { useFormat } from '@/hooks/use-settings';
import { openSheet } from '@/store/sheets.store';

import { LineHit } from './line-hit';

const hashed = (tags: string[]): string => tags.map((tag) => `#${tag}`).join(' ');

/** A found record, which a tap opens. */
export function HitRow({ hit: { group, record }, typed }: { hit: Hit; typed: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const { id } = record;
  const figureOf = (amount: number | null): string | undefined =>
    amount === null ? undefined : format.money(amount);

  switch (group) {
    case 'stock':
      return (
        <Row
          icon={<IconDisc name="cube" />}
          title={record.name}
          caption={hashed(record.tags)}
          figure={format.quantity(record.quantity, record.unit)}
          onPress={() => navigator.navigate('Item', { id })}
        />
      );
    case 'shopping':
      return <LineHit line={record} />;
    case 'wardrobe':
      return (
        <Row
          icon={<PiecePicture piece={record} size={SIZE.iconSlot} />}
          title={record.name}
          caption={[record.brand, record.colour, hashed(record.tags)]}
          onPress={() => navigator.navigate('Piece', { id })}
        />
      );
    case 'dates':
      return (
        <Row
          icon={<DayLeaf day={record.date} />}
          title={record.title}
          caption={[format.fullDay(record.date), hashed(record.tags)]}
          onPress={() => navigator.navigate('DateEditor', { id })}
        />
      );
    case 'chores':
      return (
        <Row
          icon={<IconDisc name="repeat" />}
          title={record.title}
          caption={cycleWords(t, format, record)}
          onPress={() => navigator.navigate('ChoreEditor', { id })}
        />
      );
    case 'notes':
      return <NoteHit note={record} typed={typed} />;
    case 'repairs':
      return (
        <Row
          icon={<IconDisc name="construct" />}
          title={record.title}
          caption={[t(`repairs.statuses.${record.status}`), record.location, record.vendor]}
          figure={figureOf(record.cost)}
          onPress={() => navigator.navigate('RepairEditor', { id })}
        />
      );
    case 'cravings':
      return (
        <Row
          icon={<IconDisc name="heart" />}
          title={record.name}
          caption={[
            record.status !== 'active' && t(`cravings.statuses.${record.status}`),
            ...record.tags.map((tag) => t(`cravings.tags.${tag}`)),
          ]}
          figure={figureOf(record.price)}
          onPress={() => openSheet(<CravingSheet id={id} />)}
        />
      );
    case 'ledger':
      return <ExpenseRow dated entry={record} />;
  }
}

function NoteHit({ note, typed }: { note: Findable['notes']; typed: string }): ReactElement {
  const openNote = useOpenNote();
  return (
    <Row
      icon={<NoteIcon kind={note.kind} />}
      title={note.title}
      caption={[excerptOf(note.body, typed), hashed(note.tags)]}
      onPress={() => openNote(note.id)}
    />
  );
}
