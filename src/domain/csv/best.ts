/** Those that share the highest score, in their order. */
export function bestOf<T>(candidates: readonly T[], scoreOf: (candidate: T) => number | boolean): T[] {
  const scores = candidates.map((candidate) => Number(scoreOf(candidate)));
  const highest = Math.max(...scores);
  return candidates.filter((_, index) => scores[index] === highest);
}
