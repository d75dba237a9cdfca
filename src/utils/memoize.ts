/** Keeps each result for good. For costly things of which there are few, such as formatters. */
export function memoize<Args extends (string | number)[], Result>(
  build: (...args: Args) => Result,
): (...args: Args) => Result {
  const results = new Map<unknown, Result>();
  return (...args) => {
    const key = args.length === 1 ? args[0] : args.join('|');
    if (!results.has(key)) results.set(key, build(...args));
    return results.get(key) as Result;
  };
}
