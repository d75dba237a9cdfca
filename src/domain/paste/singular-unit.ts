import { LANGUAGES } from '../language';
import { wordsFor } from './list-words';

// No wider than this, or a tube would be a tub and a dozen a doz.
const ENDINGS = [/[sxn]$/i, /es$/i, /(?<=ung)en$/i];
const COUNTERS = LANGUAGES.map((language) => new Set(wordsFor('counters', [language])));

/** "bottle" for "bottles", for a price of one. It changes a unit only when one language knows both forms. */
export function singularUnit(unit: string): string {
  const known = COUNTERS.filter((counters) => counters.has(unit.toLowerCase()));
  const stems = ENDINGS.map((ending) => unit.replace(ending, ''));
  return (
    stems.find((stem) => known.some((counters) => counters.has(stem.toLowerCase())) && stem !== unit) ?? unit
  );
}
