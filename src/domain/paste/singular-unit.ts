import { LANGUAGES } from '../language';
import { wordsFor } from './list-words';

// No wider than this, or a tube would be a tub and a dozen a doz.
const ENDINGS = [/[sxn]$/i, /es$/i, /(?<=ung)en$/i];
const IRREGULAR = new Map(
  Object.entries({
    loaves: 'loaf',
    gläser: 'Glas',
    kästen: 'Kasten',
    köpfe: 'Kopf',
    säcke: 'Sack',
    bocaux: 'bocal',
    cartones: 'cartón',
  }),
);
const UNITS = LANGUAGES.map(
  (language) => new Set([...wordsFor('counters', [language]), ...wordsFor('measures', [language])]),
);

/** "bottle" for "bottles", for a price of one. It changes a unit only when one language knows both forms. */
export function singularUnit(unit: string): string {
  const irregular = IRREGULAR.get(unit.toLowerCase());
  if (irregular) return irregular;
  const known = UNITS.filter((units) => units.has(unit.toLowerCase()));
  const stems = ENDINGS.map((ending) => unit.replace(ending, ''));
  return stems.find((stem) => known.some((units) => units.has(stem.toLowerCase())) && stem !== unit) ?? unit;
}
