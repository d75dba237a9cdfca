/**
 * Long work that can stop for the screen to be drawn. It goes over its rows in passes, and each time
 * that it could stop it yields how far the present pass has come, from 0 to 1. Between passes it yields 0.
 */
export type Sliced<Result> = Generator<number, Result, void>;

/** Yielded before a library's call that cannot stop, so that the screen is drawn first. */
export const LONG_STEP_AHEAD = -1;

const ITEMS_PER_SLICE = 200;
const MS_PER_TURN = 30;
/** Two frames. */
const MS_TO_DRAW = 34;

export function* mapSliced<Item, Result>(
  items: readonly Item[],
  change: (item: Item, index: number) => Result,
  size = ITEMS_PER_SLICE,
): Sliced<Result[]> {
  const results: Result[] = [];
  // A generator's own loop is slow on a phone.
  const addSlice = (start: number): void => {
    const end = Math.min(start + size, items.length);
    for (let index = start; index < end; index++) results[index] = change(items[index] as Item, index);
  };
  while (results.length < items.length) {
    addSlice(results.length);
    if (items.length > size) yield results.length / items.length;
  }
  return results;
}

/** Hands over a long text, or many bytes, a piece at a time. */
export function* inPieces<Whole extends string | Uint8Array>(
  whole: Whole,
  size: number,
  take: (piece: Whole) => void,
): Sliced<void> {
  for (let start = 0; start < whole.length; start += size) {
    take(whole.slice(start, start + size) as Whole);
    yield Math.min(1, (start + size) / whole.length);
  }
}

export type Runner = <Result>(work: Sliced<Result>) => Promise<Result>;

/** Does one job's work in turns. After each, `onPause` is told how many passes are done, and may throw to end it. */
export function runnerOf(onPause?: (passes: number) => void): Runner {
  let [passes, began] = [0, performance.now()];
  return async (work) => {
    for (let step = work.next(); ; step = work.next()) {
      if (step.done) return step.value;
      if (step.value > 0) passes = Math.floor(passes) + step.value;
      const mustDraw = step.value === LONG_STEP_AHEAD;
      if (!mustDraw && performance.now() - began < MS_PER_TURN) continue;
      onPause?.(passes);
      await new Promise((resolve) => setTimeout(resolve, mustDraw ? MS_TO_DRAW : 0));
      if (mustDraw) onPause?.(passes);
      began = performance.now();
    }
  };
}
