import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader, Divided } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { checklistOf, firstWordsOf } from '@/domain/records/note';
import { useHomeNotes, useOpenNote } from '@/hooks/records/use-notes';
import { useOpenSegment } from '@/hooks/use-navigator';

import { Checklist } from './checklist';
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
        {notes?.map((note) => {
          const lines = checklistOf(note);
          return (
            <Fragment key={note.id}>
              <Row
                icon={<NoteIcon kind={note.kind} />}
                title={note.title}
                caption={lines.length === 0 ? firstWordsOf(note) : undefined}
                onPress={() => openNote(note.id)}
              />
              {lines.length > 0 && <Checklist id={note.id} lines={lines} glimpse={5} />}
            </Fragment>
          );
        })}
      </Divided>
    </Card>
  );
}
