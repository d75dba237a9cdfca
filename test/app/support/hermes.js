// Takes away what Hermes lacks, then adds what the phone's entry point adds.
const iterators = Object.getPrototypeOf(Object.getPrototypeOf([].keys()));
const HERMES_INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

const missing = [
  [Array.prototype, ['toSorted']],
  [Array, ['fromAsync']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [RegExp, ['escape']],
  [iterators, Object.getOwnPropertyNames(iterators)],
  [globalThis, ['Buffer', 'Temporal', 'crypto']],
  [Intl, Object.getOwnPropertyNames(Intl).filter((name) => !HERMES_INTL.includes(name))],
  [Intl.NumberFormat.prototype, ['formatToParts']],
];

for (const [owner, names] of missing) {
  for (const name of names) delete owner[name];
}

require('@/device/plural-rules');
