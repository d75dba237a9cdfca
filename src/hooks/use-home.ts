import { isStartingOut, listRecentEntries, moveCard, showCard } from '@/db/home';
import type { Entry } from '@/domain/ledger/expense';

import { useRead } from './use-read';
import { type ActionOf, useWrite } from './use-write';

export const useIsStartingOut = (): boolean | undefined => useRead(isStartingOut);

export const useRecentEntries = (): Entry[] | undefined => useRead(listRecentEntries);

export const useMoveCard = (): ActionOf<typeof moveCard> => useWrite(moveCard);

export const useShowCard = (): ActionOf<typeof showCard> => useWrite(showCard);
