import { switchLanguage } from '@/i18n/i18n';
import { startUp } from '@/workflows/start-up';

import { PROBES } from './always-true';
import { emptyReference, Refusal } from './reference/basics';
import { keepingMoneyRules } from './reference/savings';
import { offersUndo, outcomeOf, PARTS } from './table';
import { NothingToChoose, userOf } from './user';
import { openHousehold } from '../../support/household';

const { clock, categories, ...screens } = PARTS;
const SCREENS = [...Object.values(screens), PARTS.items, PARTS.items, PARTS.items];

/** An empty household, its reference, and someone to live in both. */
export async function beginLife(seed) {
  switchLanguage('en');
  const home = await openHousehold();
  const user = userOf(home, seed);
  return {
    home,
    user,
    ref: { ...emptyReference(), today: user.today() },
    screen: PARTS.items,
    undo: null,
    log: [],
  };
}

/** Null when the rules refuse the change, which then leaves no trace. */
function expectedOf(ref, change) {
  const before = JSON.stringify(ref);
  try {
    return { undo: keepingMoneyRules(ref, change) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    Object.assign(ref, JSON.parse(before));
    return null;
  }
}

/** Does one action to both sides, now and then with a double tap. Both must refuse it, or neither. */
async function perform(life, action, choice) {
  const { home, ref, user } = life;
  const twice = !action.everyTapCounts && user.chance(0.1);
  ref.today = user.today();
  const expected = expectedOf(ref, () => action.effect(ref, choice));
  life.log.push({ day: ref.today, name: action.name, twice, refused: !expected, choice });

  const tap = () => outcomeOf(action.run(home, ...action.args(choice)));
  const outcomes = await Promise.all(twice ? [tap(), tap()] : [tap()]);
  expect({ refused: !outcomes[0] }).toEqual({ refused: !expected });
  if (action.replacesFile) await startUp(home.services);

  if (action.endsUndo || life.undo?.untilNextWrite) life.undo = null;
  const toast = outcomes.findLast((outcome) => offersUndo(action, outcome?.result));
  if (!toast) return;
  life.undo = {
    name: `Undo of ${action.name}`,
    run: () => home.write(action.undo, toast.result),
    args: () => [],
    effect: () => expected.undo?.(),
    endsUndo: true,
    untilNextWrite: action.untilNextWrite,
  };
}

/**
 * One random action. The user stays on a screen for a while, so that writes meet on the same records,
 * and an Undo waits for as long as no other takes its place.
 */
export async function act(life) {
  const { user } = life;
  if (life.undo && user.chance(0.2)) return perform(life, life.undo, null);
  for (;;) {
    if (user.chance(0.06)) life.screen = user.pick(SCREENS);
    const action = user.pick(user.chance(0.12) ? user.pick([clock, clock, categories]) : life.screen);
    if (!user.chance(action.odds)) continue;
    try {
      return await perform(life, action, await action.choose(user));
    } catch (error) {
      if (!(error instanceof NothingToChoose)) throw error;
    }
  }
}

export async function probe(life) {
  const check = life.user.pick(PROBES);
  life.log.push({ day: life.ref.today, name: check.name });
  await check(life);
}
