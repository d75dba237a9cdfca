import { type Reader, withSummary } from '@/db/database';
import { getBalances, listPersonsShares } from '@/db/people/balances';
import { getStatement, listDealingsOf } from '@/db/people/dealings';
import { deleteRepayment, saveRepayment } from '@/db/people/repayments';
import { restoreRows } from '@/db/removal';
import type { Span } from '@/domain/months';
import type { Balances, Dealing, PersonsShare, Statement } from '@/domain/people/balances';
import { type SummarisedPages, useRead, useReadLater, useSummarisedRead } from '@/hooks/use-read';
import { type ActionOf, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';
import type { Day } from '@/utils/days';

const dealingsWithBalances = withSummary(listDealingsOf, (reader: Reader, _: string) => getBalances(reader));

export const useBalances = (): Balances | undefined => useRead(getBalances);

/** The same as a hint, so that the ledger's rows do not wait for years of shares to be summed. */
export const useBalancesLater = (): Balances | undefined => useReadLater(getBalances);

export const useDealingsOf = (personId: string): SummarisedPages<Dealing, Balances> =>
  useSummarisedRead(dealingsWithBalances, personId);

export const useStatement = (since: Day): Statement | undefined => useRead(getStatement, since);

export const usePersonsShares = (span: Span): PersonsShare[] | undefined => useRead(listPersonsShares, span);

export const useSaveRepayment = (): ActionOf<typeof saveRepayment> =>
  useWrite(saveRepayment, { message: () => i18n.t('balances.repaid'), undo: deleteRepayment });

export const useDeleteRepayment = (): ActionOf<typeof deleteRepayment> =>
  useWrite(deleteRepayment, { message: () => i18n.t('balances.repaymentDeleted'), undo: restoreRows });
