import { useRoute } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { NoNotes } from '@/components/notes/no-notes';
import { NoteCard } from '@/components/notes/note-card';
import { NotesHero } from '@/components/notes/notes-hero';
import { ChoiceChips } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchBox } from '@/components/ui/input-box';
import { List } from '@/components/ui/list';
import { Toolbar } from '@/components/ui/screen';
import { NOTE_KINDS } from '@/domain/records/note';
import { useMomentOnThisDay, useNoteCount, useNotes, useOpenNote } from '@/hooks/records/use-notes';
import { useNotesStore } from '@/store/notes.store';

import type { Segment } from '../segment';

function Body(): ReactElement {
  const { t } = useTranslation();
  const { kind } = useNotesStore();
  const { params } = useRoute();
  const [search, setSearch] = useState({ params, text: '' });
  // Arriving from elsewhere starts afresh, or an old search would hide the notes.
  const typed = search.params === params ? search.text : '';
  const setTyped = useLatestCallback((text: string) => setSearch({ params, text }));
  const { rows, loadMore } = useNotes(kind, typed);
  const count = useNoteCount(kind);
  const memory = useMomentOnThisDay();
  const open = useOpenNote();
  const searching = typed.trim() !== '';
  const ready = count !== undefined && memory !== undefined;
  return (
    <>
      <Toolbar>
        <SearchBox label={t('notes.search')} value={typed} onChangeText={setTyped} />
        <ChoiceChips
          scrolls
          label={t('notes.kind')}
          options={[null, ...NOTE_KINDS].map((value) => ({
            value,
            label: t(`notes.kinds.${value ?? 'all'}`),
          }))}
          value={kind}
          onChange={(value) => useNotesStore.setState({ kind: value })}
        />
      </Toolbar>
      <List
        columns={1}
        rows={ready ? rows : undefined}
        loadMore={loadMore}
        keyOf={({ id }) => id}
        header={
          ready &&
          count > 0 &&
          !searching && <NotesHero kind={kind} count={count} memory={memory} onOpen={open} />
        }
        renderRow={(note) => <NoteCard note={note} onPress={() => open(note.id)} />}
        empty={
          searching ? (
            <EmptyState icon="search" message={t('notes.noMatch')} />
          ) : (
            <NoNotes kind={kind ?? 'note'} />
          )
        }
      />
    </>
  );
}

export const notesSegment: Segment = {
  Body,
  add: (navigator) => navigator.navigate('NoteEditor', { kind: useNotesStore.getState().kind ?? 'note' }),
};
