import { timesShared } from '@/db/people/odd-cents';
import { getBillTerms, listPayers, setUsualSplit, shareBill, shareEntries } from '@/db/people/sharing';
import type { InstanceKey } from '@/domain/bills/bill';
import type { Money } from '@/domain/money';
import type { Person } from '@/domain/people/person';
import { type Sharing, sharingOfDue } from '@/domain/people/sharing';
import { useRead } from '@/hooks/use-read';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

export const usePayers = (): Person[] | undefined => useRead(listPayers);

export const useTimesShared = (amount: Money): number | undefined => useRead(timesShared, amount);

/** How a due would be shared, and everybody who might share it. All the rows of a list make one read. */
export function useDueSharing(due: InstanceKey): { sharing?: Sharing; people: Person[] } {
  const terms = useRead(getBillTerms);
  return { sharing: terms && sharingOfDue(terms, due), people: terms?.people ?? [] };
}

export const useSetUsualSplit = (): ActionOf<typeof setUsualSplit> => useWrite(setUsualSplit);

export const useShareBill = (): ActionOf<typeof shareBill> => useWrite(shareBill);

export const useShareEntries = (): ActionOf<typeof shareEntries> =>
  useWrite(shareEntries, { message: () => i18n.t('sharing.changed'), undo: shareEntries });
