import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteIcon } from '@/components/notes/note-icon';
import { GoodPicture } from '@/components/pictures/good-picture';
import { JarRow } from '@/components/savings/jar-row';
import { Row } from '@/components/ui/row';
import { excerptOf, type Findable } from '@/domain/search';
import { useOpenNote } from '@/hooks/records/use-notes';
import { useJars } from '@/hooks/savings/use-savings';
import { useCategories } from '@/hooks/use-categories';
import { useNavigator } from '@/hooks/use-navigator';
import { useFormat } from '@/hooks/use-settings';
import { categoryName } from '@/i18n/names';

// The found records whose rows read or write something of their own.

export const hashed = (tags: string[]): string => tags.map((tag) => `#${tag}`).join(' ');

export function ItemHit({ item }: { item: Findable['stock'] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const place = useCategories('place')?.find(({ id }) => id === item.placeId);
  return (
    <Row
      icon={<GoodPicture {...item} />}
      title={item.name}
      caption={[place && categoryName(t, place), hashed(item.tags)]}
      figure={format.quantity(item.quantity, item.unit)}
      onPress={() => navigator.navigate('Item', { id: item.id })}
    />
  );
}

export function JarHit({ id }: { id: string }): ReactElement | null {
  const jar = useJars()?.find((each) => each.id === id);
  return jar ? <JarRow jar={jar} /> : null;
}

export function NoteHit({ note, typed }: { note: Findable['notes']; typed: string }): ReactElement {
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
