import { LIVE_FILE } from '@/constants/files';

import { discard } from './always-true';
import { act, beginLife } from './life';
import { ACTIONS, offersUndo, outcomeOf, PARTS } from './table';
import { NothingToChoose, userOf } from './user';
import { memoryConnection } from '../../fakes/database';
import { dump, openHousehold } from '../../support/household';
import { runs } from '../../support/property';

const ACTIONS_BEFORE = 200;
const MOST_TRIES = 500;

/** Every row and photo. Ids are masked, since a try that fails uses some up. */
export const dataOf = async (home) =>
  JSON.stringify([await dump(home), [...home.services.photos.files]])
    .replace(/id-\d{8}/g, 'id')
    .replaceAll('],', '],\n');

/** A copy of a life's household, in which the clock stands still. */
async function copyOf({ home: { services }, ref }) {
  const bytes = await services.backups.open(LIVE_FILE, ({ raw }) => raw.export());
  const home = await openHousehold({ now: ref.today, connection: await memoryConnection(bytes) });
  const { now } = home.clock;
  home.clock.now = () => Math.floor(now() / 60_000) * 60_000;
  home.services.backups.shared.push(...services.backups.shared.slice(-1));
  for (const [name, photo] of services.photos.files) home.services.photos.files.set(name, photo);
  return home;
}

/** Null if the user's choices, which the seed decides, lead to nothing that could be run. */
async function prepare(home, { action, isUndo }, seed) {
  try {
    const args = action.args(await action.choose(userOf(home, seed)));
    const run = () => action.run(home, ...args);
    if (!isUndo) return run;
    const result = (await outcomeOf(run()))?.result;
    return offersUndo(action, result) ? () => home.write(action.undo, result) : null;
  } catch (error) {
    if (error instanceof NothingToChoose) return null;
    throw error;
  }
}

/** Every action, and every Undo. */
export const JOBS = ACTIONS.flatMap((action) => [
  { name: action.name, action },
  ...(action.undo ? [{ name: `Undo of ${action.name}`, action, isUndo: true }] : []),
]);

let life;

/**
 * Lives on at random until the job would change something. `play(test)` then hands the test a fresh copy
 * of that moment, with the job ready to run. `before` and `after` are the data around one plain run.
 */
export async function sceneFor(job, suits = async (_) => true) {
  life ??= await beginLife(runs(1).seed);
  while (life.log.length < ACTIONS_BEFORE) await act(life);

  for (let seed = 0; seed < MOST_TRIES; seed++) {
    const play = async (test) => {
      const home = await copyOf(life);
      const run = await prepare(home, job, seed + life.log.length * MOST_TRIES);
      const result = run && (await test(home, run));
      await discard(home);
      return result;
    };
    const scene = await play(async (home, run) => ({
      play,
      before: await dataOf(home),
      done: await outcomeOf(run()),
      after: await dataOf(home),
    }));
    if (scene?.done && scene.before !== scene.after && (await suits(scene))) return scene;
    // An old household may have no way back to it, as when every person has a history.
    if (seed === MOST_TRIES / 2) life = await beginLife(runs(1).seed);
    life.screen = Object.values(PARTS).find((part) => part.includes(job.action));
    await act(life);
  }
  throw new Error(`${job.name} never changed anything`);
}
