import { create } from 'zustand';

import type { NoteKind } from '@/domain/records/note';

/** The kind that Notes shows, which is also the kind that Add begins. Null is all. */
export const useNotesStore = create<{ kind: NoteKind | null }>(() => ({ kind: null }));
