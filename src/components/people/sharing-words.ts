import type { TFunction } from 'i18next';

import type { Option } from '@/components/ui/option';
import type { Division } from '@/domain/people/division';
import { modeOf } from '@/domain/people/division-form';
import { nameOf, type Person } from '@/domain/people/person';

const MOST_NAMED = 2;

/** Those who live here, and any who have left but are already chosen. */
export const personOptions = (people: readonly Person[], ...chosen: (string | null)[]): Option<string>[] =>
  people
    .filter(({ id, archived }) => !archived || chosen.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));

/** The way in which it is split or, for an equal split that leaves someone out, who it is for. */
export function divisionWords(t: TFunction, people: readonly Person[], division: Division | null): string {
  const mode = modeOf(division);
  const ids = division?.weights.map(([id]) => id) ?? [];
  const isForAll = people.every(({ id, archived }) => archived || ids.includes(id));
  if (mode !== 'equally' || isForAll) return t(`sharing.modes.${mode}`);
  const names = ids.slice(0, MOST_NAMED).map((id) => nameOf(people, id));
  const more = ids.length - names.length;
  return t('sharing.forNamed', { names: names.join(', ') + (more > 0 ? ` +${more}` : '') });
}
