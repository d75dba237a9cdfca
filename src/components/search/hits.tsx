import type { ReactElement } from 'react';

import { NoteIcon } from '@/components/notes/note-icon';
import { Avatar } from '@/components/people/avatar';
import { JarRow } from '@/components/savings/jar-row';
import { Row } from '@/components/ui/row';
import { excerptOf, type Findable } from '@/domain/search';
import { usePayers } from '@/hooks/people/use-sharing';
import { useOpenNote } from '@/hooks/records/use-notes';
import { useJars } from '@/hooks/savings/use-savings';
import { useNavigator } from '@/hooks/use-navigator';

// The found records whose rows read or write something of their own.

export const hashed = (tags: string[]): string => tags.map((tag) => `#${tag}`).join(' ');

export function JarHit({ id }: { id: string }): ReactElement | null {
  const jar = useJars()?.find((each) => each.id === id);
  return jar ? <JarRow jar={jar} /> : null;
}

export function PersonHit({ person }: { person: Findable['people'] }): ReactElement {
  const navigator = useNavigator();
  const hasBalance = (usePayers()?.length ?? 0) > 1;
  return (
    <Row
      icon={<Avatar person={person} />}
      title={person.name}
      onPress={() =>
        hasBalance ? navigator.navigate('Person', { id: person.id }) : navigator.navigate('People')
      }
    />
  );
}

export function NoteHit({ note, typed }: { note: Findable['notes']; typed: string }): ReactElement {
  const openNote = useOpenNote();
  const excerpt = excerptOf(note.body, typed);
  return (
    <Row
      icon={<NoteIcon kind={note.kind} />}
      title={note.title}
      caption={[excerpt !== note.title && excerpt, hashed(note.tags)]}
      onPress={() => openNote(note.id)}
    />
  );
}
