import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BillIcon } from '@/components/bills/bill-icon';
import { cycleWords } from '@/components/chores/cycle-words';
import { CravingSheet } from '@/components/cravings/craving-sheet';
import { DateRow } from '@/components/dates/date-row';
import { ExpenseRow } from '@/components/ledger/expense-row';
import { GoodPicture } from '@/components/pictures/good-picture';
import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { PiecePicture } from '@/components/wardrobe/piece-picture';
import { SIZE } from '@/constants/theme';
import { countOf } from '@/domain/records/date-event';
import type { Hit } from '@/domain/search';
import { useNavigator, useOpenSegment } from '@/hooks/use-navigator';
import { useFormat, useToday } from '@/hooks/use-settings';
import { amountText } from '@/i18n/ledger-text';
import { categoryName } from '@/i18n/names';
import { openSheet } from '@/store/sheets.store';

import { hashed, JarHit, NoteHit, PersonHit } from './hits';
import { LineHit } from './line-hit';

/** A found record, which a tap opens. */
export function HitRow({ hit: { group, record }, typed }: { hit: Hit; typed: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const navigator = useNavigator();
  const openSegment = useOpenSegment();
  const { id } = record;
  const figureOf = (amount: number | null): string | undefined =>
    amount === null ? undefined : format.money(amount);

  switch (group) {
    case 'stock':
      return (
        <Row
          icon={<GoodPicture {...record} />}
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
    case 'outfits':
      return (
        <Row
          icon={<IconDisc name="shirt" />}
          title={record.name}
          onPress={() => navigator.navigate('OutfitEditor', { id })}
        />
      );
    case 'dates':
      return (
        <DateRow
          detailed
          date={{ ...record, ...countOf(record, today) }}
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
    case 'bills':
      return (
        <Row
          icon={<BillIcon {...record} />}
          title={record.name}
          figure={amountText(format, record)}
          onPress={() => navigator.navigate('Bill', { id })}
        />
      );
    case 'budgets':
      return (
        <Row
          icon={<IconDisc name="speedometer" />}
          title={categoryName(t, record)}
          onPress={() => openSegment('budgets')}
        />
      );
    case 'savings':
      return <JarHit id={id} />;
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
    case 'people':
      return <PersonHit person={record} />;
    case 'ledger':
      return <ExpenseRow dated entry={record} />;
  }
}
