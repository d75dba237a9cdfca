import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader, Divided } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { firstWordsOf } from '@/domain/records/note';
import { useHomeNotes, useOpenNote } from '@/hooks/records/use-notes';
import { useOpenSegment } from '@/hooks/use-navigator';

import { NoNotes } from './no-notes';
import { NoteIcon } from './note-icon';

export function HomeNotesCard(): ReactElement {
  const { t } = useTranslation();
  const openSegment = useOpenSegment();
  const openNote = useOpenNote();
  const notes = useHomeNotes();
  return (
    <Card>
      <CardHeader title={t('segments.notes')} onPress={() => openSegment('notes')} />
      {notes?.length === 0 && <NoNotes kind="note" />}
      <Divided>
        {notes?.map((note) => (
          <Row
            key={note.id}
            icon={<NoteIcon kind={note.kind} />}
            title={note.title}
            caption={firstWordsOf(note)}
            onPress={() => openNote(note.id)}
          />
        ))}
      </Divided>
    </Card>
  );
}
