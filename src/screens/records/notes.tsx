import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoNotes } from '@/components/notes/no-notes';
import { NoteCard } from '@/components/notes/note-card';
import { NotesHero } from '@/components/notes/notes-hero';
import { ChoiceChips } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchBox } from '@/components/ui/input-box';
import { List } from '@/components/ui/list';
import { Toolbar } from '@/components/ui/screen';
import { NOTE_KINDS } from '@/domain/records/note';
import { useMomentOnThisDay, useNotes, useOpenNote } from '@/hooks/records/use-notes';
import { setView, useSegmentsStore, useView } from '@/store/segments.store';

import type { Segment } from '../segment';

function Body(): ReactElement {
  const { t } = useTranslation();
  const { kind, typed } = useView('notes');
  const { rows, summary: count, loadMore } = useNotes(kind, typed);
  const memory = useMomentOnThisDay();
  const open = useOpenNote();
  const searching = typed.trim() !== '';
  const ready = count !== undefined && memory !== undefined;
  return (
    <>
      <Toolbar>
        <SearchBox
          label={t('notes.search')}
          value={typed}
          onChangeText={(text) => setView('notes', { kind, typed: text })}
        />
        <ChoiceChips
          scrolls
          label={t('notes.kind')}
          options={[null, ...NOTE_KINDS].map((value) => ({
            value,
            label: t(`notes.kinds.${value ?? 'all'}`),
          }))}
          value={kind}
          onChange={(value) => setView('notes', { kind: value, typed })}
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
  add: (navigator) =>
    navigator.navigate('NoteEditor', { kind: useSegmentsStore.getState().notes.kind ?? 'note' }),
};
