const PAUSE_MS = 200;

/** Work that waits for a pause. A step says whether it found anything to do. */
export const idleSteps = new Set<() => boolean>();

let waiting = false;
let disturbed = false;

/** Takes one step in each pause, so that a tap waits for one at most. With nothing to do, it rests. */
function endPause(): void {
  waiting = false;
  if (disturbed || [...idleSteps].some((step) => step())) noteActivity();
}

/** Says that the user has touched, typed or scrolled, or that data has changed. Idle work goes on after a pause. */
export function noteActivity(): void {
  disturbed = waiting;
  if (!waiting) setTimeout(endPause, PAUSE_MS);
  waiting = true;
}
