import type { TFunction } from 'i18next';

import type { Option } from '@/components/ui/option';
import type { Division } from '@/domain/people/division';
import { modeOf } from '@/domain/people/division-form';
import { nameOf, type Person } from '@/domain/people/person';
import type { Sharing } from '@/domain/people/sharing';
import { payerText } from '@/i18n/people-text';

const MOST_NAMED = 3;

/** Those who live here, and any who have left but are already chosen. */
export const personOptions = (people: readonly Person[], ...chosen: (string | null)[]): Option<string>[] =>
  people
    .filter(({ id, archived }) => !archived || chosen.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));

/** Names those whom it is for, unless they are simply all who live here. */
function forWhom(t: TFunction, people: readonly Person[], { weights }: Division): string | null {
  const ids = weights.map(([id]) => id);
  if (people.every(({ id, archived }) => archived !== ids.includes(id))) return null;
  const names = ids
    .slice(0, ids.length > MOST_NAMED ? MOST_NAMED - 1 : MOST_NAMED)
    .map((id) => nameOf(people, id));
  const more = ids.length - names.length;
  return t('sharing.forNamed', { names: names.join(', ') + (more > 0 ? ` +${more}` : '') });
}

/** Who it is for or, if that is everybody, the way in which it is split. */
export const divisionWords = (t: TFunction, people: readonly Person[], division: Division | null): string =>
  (division && forWhom(t, people, division)) ?? t(`sharing.modes.${modeOf(division)}`);

/** For a row: what differs from being paid by me for everybody. */
export function sharingNotes(t: TFunction, people: readonly Person[], sharing?: Sharing): (string | null)[] {
  const payer = people.find(({ id }) => id === sharing?.paidBy);
  if (!payer || !sharing?.division) return [];
  return [payer.me ? null : payerText(t, payer.name, false), forWhom(t, people, sharing.division)];
}
