import { sql } from 'drizzle-orm';

import { describeError } from '@/i18n/describe-error';
import { i18n } from '@/i18n/i18n';

import { addBallast, saboteurOf } from './faults';
import { dataOf, JOBS, sceneFor } from './scene';
import { offersUndo, outcomeOf } from './table';
import { dump } from '../../support/household';

const failureOf = (running) =>
  running.then(
    () => null,
    (error) => error,
  );

const inTurn = (home, run) =>
  run()
    .then(() => outcomeOf(run()))
    .then(() => dataOf(home));
const secondTapShows = async ({ play, after }) => (await play(inTurn)) !== after;

beforeEach(() => expect.hasAssertions());

describe.each(JOBS)('$name', (job) => {
  const { action, isUndo } = job;
  const everyTapCounts = action.everyTapCounts && !isUndo;
  let scene;
  beforeAll(async () => {
    scene = await sceneFor(job, everyTapCounts ? secondTapShows : undefined);
  });

  /** The data after the Undo that the taps leave on offer, if they leave one. */
  async function undone(home, outcomes) {
    const toast = !isUndo && outcomes.findLast((outcome) => offersUndo(action, outcome?.result));
    return toast && home.write(action.undo, toast.result).then(() => dataOf(home));
  }

  if (everyTapCounts) {
    test('fired twice at once, it counts both taps', () =>
      scene.play(async (home, run) => {
        await Promise.all([run(), run()]);
        expect(await dataOf(home)).toBe(await scene.play(inTurn));
      }));
  } else {
    test('fired twice at once, it has one effect, and any Undo still works', () =>
      scene.play(async (home, run) => {
        const outcomes = await Promise.all([run(), run()].map(outcomeOf));
        expect(await dataOf(home)).toBe(scene.after);
        const data = await undone(home, outcomes);
        if (data)
          expect(data).toBe(
            await scene.play(async (other, once) => undone(other, [await outcomeOf(once())])),
          );
      }));
  }

  test('failed at each statement in turn, it changes nothing and says so, and a retry gives one result', () =>
    scene.play(async (home, run) => {
      const saboteur = await saboteurOf(home);
      for (let statement = 0; ; statement++) {
        saboteur.countdown = statement;
        const error = await failureOf(run());
        saboteur.countdown = -1;
        if (!error) break;
        expect(String(error)).toMatch('disk I/O error');
        expect(describeError(error)).toBe(i18n.t('errors.failed'));
        expect(await dataOf(home)).toBe(scene.before);
      }
      expect(saboteur.failed).toEqual(expect.arrayContaining(['BEGIN IMMEDIATE', 'COMMIT']));
      expect(await dataOf(home)).toBe(scene.after);
    }));

  // It writes to a new file, and none of the old one's pages.
  if (action.replacesFile) return;

  test('a query of any table that it changes is known to be outdated', () =>
    scene.play(async (home, run) => {
      const queries = Object.keys(await dump(home)).map((table) => [
        table,
        ({ db }) => db.values(sql`SELECT * FROM ${sql.identifier(table)}`),
      ]);
      const readAll = () => Promise.all(queries.map(([, query]) => home.read(query).then(JSON.stringify)));
      const before = await readAll();
      home.database.takeChanges();
      await run();
      const mayDiffer = home.database.takeChanges();
      const after = await readAll();
      const changed = queries.filter((_, index) => before[index] !== after[index]);
      expect(changed.filter(([, query]) => !mayDiffer(query))).toEqual([]);
    }));

  test('on a full database it changes nothing and says why, and with room again it gives one result', () =>
    scene.play(async (home, run) => {
      await home.sql('VACUUM');
      await addBallast(home);
      await home.sql('PRAGMA max_page_count = 1');
      expect(describeError(await failureOf(run()))).toBe(i18n.t('errors.storageFull'));
      expect(await dataOf(home)).toBe(scene.before);

      await home.sql('PRAGMA max_page_count = 1000000');
      await run();
      expect(await dataOf(home)).toBe(scene.after);
    }));
});
