import {
  archivePerson,
  bringPersonBack,
  countEverybodysChores,
  deletePerson,
  hasHistory,
  listPeople,
  savePerson,
} from '@/db/people/people';
import { suggestRota, type Tally, tallyChores } from '@/db/people/turns';
import { restoreRows } from '@/db/removal';
import type { Person } from '@/domain/people/person';
import { useRead } from '@/hooks/use-read';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

export const usePeople = (): Person[] | undefined => useRead(listPeople);

export const useHasHistory = (id: string): boolean | undefined => useRead(hasHistory, id);

export const useEverybodysChores = (): number | undefined => useRead(countEverybodysChores);

export const useSavePerson = (): ActionOf<typeof savePerson> => useWrite(savePerson);

export const useBringPersonBack = (): ActionOf<typeof bringPersonBack> => useWrite(bringPersonBack);

export const useArchivePerson = (): ActionOf<typeof archivePerson> =>
  useWrite(archivePerson, {
    message: (_, { name }) => i18n.t('people.archivedNamed', { name }),
    undo: bringPersonBack,
  });

export const useDeletePerson = (): ActionOf<typeof deletePerson> =>
  useWrite(deletePerson, {
    message: (_, { name }) => i18n.t('actions.deleted', { name }),
    undo: restoreRows,
    untilNextWrite: true,
  });

export const useSuggestedRota = (): string[] | undefined => useRead(suggestRota);

export const useChoreTally = (): Tally | undefined => useRead(tallyChores);
