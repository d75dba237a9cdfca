import { LONG_STEP_AHEAD, type Sliced } from '@/utils/slices';

import { CSV_LIMITS } from '../../limits';
import { RuleError } from '../../rule-error';

/** Makes a library's call that goes through a whole file and cannot stop. The file must be small enough for that. */
export function* inOneStep<Content extends Uint8Array | string, Result>(
  content: Content,
  call: (content: Content) => Result,
): Sliced<Result> {
  const limit = CSV_LIMITS.wholeMegabytes;
  if (content.length > limit * 2 ** 20)
    throw new RuleError('csv.refusals.tooLargeForKind', { values: { limit } });
  yield LONG_STEP_AHEAD;
  const result = call(content);
  yield 0;
  return result;
}
