import { foldKey } from '@/utils/text';

import { LIST_WORDS } from './list-words';

const KEYS = new Map(
  Object.values(LIST_WORDS)
    .flatMap(({ measures, counters }) => `${measures}|${counters}`.split('|'))
    .flatMap((family) => family.split(/[=/]/).map((spelling, _, [key]) => [spelling, key] as const)),
);

/** Equal for two spellings of one unit: L, litres and 升 are all `l`. */
export function unitKeyOf(unit: string): string {
  const spelling = foldKey(unit).replace(/(?<=.)\.$/, '');
  // A unit that the household made up has a plural too.
  return KEYS.get(spelling) ?? spelling.replace(/(?<=ss|sh|ch|x)es$|(?<=[a-z]{2}[a-rt-z])s$/, '');
}
