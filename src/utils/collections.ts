export const sumOf = <T>(items: readonly T[], valueOf: (item: T) => number): number =>
  items.reduce((total, item) => total + valueOf(item), 0);

/** Groups keep the order in which their first members came. */
export function groupBy<T, Key>(items: readonly T[], keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The middle value, or the lower of the two middle ones, so it is always one that occurred. */
export const median = (values: readonly number[]): number | undefined =>
  [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)];

export const toggled = <T>(items: readonly T[], item: T): T[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

/** `length` whole numbers, counting up from `first`. */
export const range = (length: number, first = 0): number[] =>
  Array.from({ length }, (_, index) => first + index);

/** Those that share the highest score, in their order. */
export function bestOf<T>(candidates: readonly T[], scoreOf: (candidate: T) => number | boolean): T[] {
  const scores = candidates.map((candidate) => Number(scoreOf(candidate)));
  const highest = Math.max(...scores);
  return candidates.filter((_, index) => scores[index] === highest);
}
