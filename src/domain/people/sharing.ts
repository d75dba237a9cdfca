import { foldKey } from '@/utils/text';

import type { InstanceKey } from '../bills/bill';
import type { ExpenseDraft } from '../ledger/expense';
import type { Money } from '../money';
import { RuleError } from '../rule-error';
import { type Division, totalWeightOf } from './division';
import { livedHereOn, membersOf, type Person } from './person';

/** On an entry, both are set or neither is. On a bill, one that is null follows the household's usual. */
export interface Sharing {
  paidBy: string | null;
  division: Division | null;
}

export const NOT_SHARED: Sharing = { paidBy: null, division: null };

/** In the order of the names, so that two phones give the odd cent to the same person. */
export function divisionAmong(weighted: readonly [Person, number][]): Division {
  const named = weighted
    .filter(([, weight]) => weight > 0)
    .map(([{ id, name }, weight]) => ({ id, weight, key: foldKey(name) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1));
  return { weights: named.map(({ id, weight }) => [id, weight]) };
}

/** Paid by me, and split as usual. */
export function usualSharingOf(people: readonly Person[]): Sharing {
  const members = membersOf(people);
  const me = members.find((person) => person.me);
  if (!me) return NOT_SHARED;
  const isSet = members.some(({ usualShare }) => usualShare > 0);
  return { paidBy: me.id, division: divisionAmong(members.map((one) => [one, isSet ? one.usualShare : 1])) };
}

/** What an entry's form starts with. An edit and a refund keep the odd cent where it is, and a null payer stays so. */
export function sharingOfDraft(draft: ExpenseDraft, people: readonly Person[]): Sharing {
  const { paidBy = null, division = null } = draft;
  if (draft.id || draft.refundOf) return { paidBy, division };
  if (draft.paidBy === null) return NOT_SHARED;
  return sharingToday({ paidBy, division }, people);
}

/** A bill's or an earlier entry's sharing as it applies now: without those who have left, and else as usual. */
export function sharingToday({ paidBy, division }: Partial<Sharing>, people: readonly Person[]): Sharing {
  const usual = usualSharingOf(people);
  if (usual.paidBy === null || division?.weights.length === 0) return NOT_SHARED;
  const ids = membersOf(people).map(({ id }) => id);
  const weights = division?.weights.filter(([id]) => ids.includes(id)) ?? [];
  return {
    paidBy: paidBy && ids.includes(paidBy) ? paidBy : usual.paidBy,
    division: weights.length > 0 ? { weights, exact: division?.exact } : usual.division,
  };
}

/** All that decides how bills are shared. */
export interface BillTerms {
  people: Person[];
  /** By bill. Income is never shared, and is not here. */
  own: Record<string, Sharing>;
}

/** How a payment is shared unless the user says otherwise: among those who lived here when it fell due. */
export function sharingOfDue({ people, own }: BillTerms, { billId, dueDate }: InstanceKey): Sharing {
  const then = people.map((person) => ({ ...person, archived: !person.me && !livedHereOn(person, dueDate) }));
  return own[billId] ? sharingToday(own[billId], then) : NOT_SHARED;
}

/** As a bill keeps it. One that is not shared is for nobody. */
export const asBillsOwn = ({ paidBy, division }: Sharing): Sharing => ({
  paidBy,
  division: division ?? { weights: [] },
});

export function checkExactAmounts({ division }: Sharing, amount: Money): void {
  if (division?.exact && totalWeightOf(division) !== amount) throw new RuleError('sharing.staleAmounts');
}
