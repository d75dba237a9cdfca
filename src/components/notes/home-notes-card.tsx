import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyCard } from '@/components/home/empty-card';
import { Card, CardHeader, Divided } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { checklistOf, excerptOf, isEchoOf, type NoteSummary } from '@/domain/records/note';
import { useHomeNotes, useOpenNote } from '@/hooks/records/use-notes';
import { useOpenSegment } from '@/hooks/use-navigator';
import { shortened } from '@/utils/text';

import { Checklist } from './checklist';
import { NoNotes } from './no-notes';
import { NoteIcon } from './note-icon';

const GLIMPSE = 80;

export function HomeNotesCard(): ReactElement | null {
  const { t } = useTranslation();
  const openSegment = useOpenSegment();
  const openNote = useOpenNote();
  const notes = useHomeNotes();
  if (!notes) return null;
  if (notes.length === 0)
    return (
      <EmptyCard title={t('segments.notes')} segment="notes">
        <NoNotes kind="note" />
      </EmptyCard>
    );

  return (
    <Card>
      <CardHeader title={t('segments.notes')} onPress={() => openSegment('notes')} />
      <Divided>
        {notes.map((note) => (
          <HomeNote key={note.id} note={note} onPress={() => openNote(note.id)} />
        ))}
      </Divided>
    </Card>
  );
}

function HomeNote({ note, onPress }: { note: NoteSummary; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { id, kind, title } = note;
  const icon = <NoteIcon kind={kind} />;
  const lines = checklistOf(note);
  if (lines.length === 0) {
    const words = shortened(excerptOf(note)[0] ?? '', GLIMPSE);
    const shown = isEchoOf(title, words) ? { title: words } : { title, caption: words };
    return <Row {...shown} icon={icon} onPress={onPress} />;
  }
  return (
    <>
      <Row
        icon={icon}
        title={isEchoOf(title, lines[0]?.text) ? t(`notes.kinds.${kind}`) : title}
        onPress={onPress}
      />
      <Checklist id={id} lines={lines} glimpse={5} />
    </>
  );
}
