import { listRepairsOf } from '@/db/records/repairs';
import { getLastBoughtOn, getPapers, listRepairable, type Repairable } from '@/db/warranty/papers';
import type { Repair } from '@/domain/records/repair';
import type { Papers } from '@/domain/warranty';
import { useRead } from '@/hooks/use-read';
import type { Day } from '@/utils/days';

export const usePapers = (itemId: string | null): Papers | null | undefined =>
  useRead(getPapers, itemId ?? '');

export const useLastBoughtOn = (itemId: string): Day | null | undefined => useRead(getLastBoughtOn, itemId);

export const useRepairsOf = (itemId: string): Repair[] | undefined => useRead(listRepairsOf, itemId);

export const useRepairable = (typed: string, limit: number): Repairable[] | undefined =>
  useRead(listRepairable, typed, limit);
