import { discard, expectAgreement, PROBES } from './always-true';
import { act, beginLife, probe } from './life';
import { ACTIONS } from './table';
import { runs } from '../../support/property';

const ACTIONS_IN_A_LIFE = 500;
const { seed, numRuns: lives } = runs(2, 25_000 / ACTIONS_IN_A_LIFE);
const seeds = Array.from({ length: lives }, (_, index) => seed + index);
const done = [];

const lastSteps = ({ log }) =>
  log
    .slice(-8)
    .map((step) => JSON.stringify(step).slice(0, 500))
    .join('\n');

test.each(seeds)('the app agrees with the reference after every random action, seed %i', async (lifeSeed) => {
  const life = await beginLife(lifeSeed);
  try {
    while (life.log.length < ACTIONS_IN_A_LIFE) {
      await (life.user.chance(0.03) ? probe(life) : act(life));
      await expectAgreement(life);
    }
  } catch (cause) {
    throw new Error(`At action ${life.log.length}, the last of:\n${lastSteps(life)}`, { cause });
  }
  done.push(...life.log.map(({ name, refused, twice }) => ({ name, refused, twice })));
  await discard(life.home);
});

if (process.env.LONG) {
  test('the long form reaches every action and every Undo', () => {
    const count = (test) => done.filter(test).length;
    console.info({
      actions: done.length,
      refusals: count(({ refused }) => refused),
      doubleTaps: count(({ twice }) => twice),
      undos: count(({ name }) => name.startsWith('Undo')),
      ...Object.fromEntries(PROBES.map((check) => [check.name, count(({ name }) => name === check.name)])),
    });
    const reached = new Set(done.map(({ name, refused }) => !refused && name));
    const wanted = ACTIONS.flatMap(({ name, undo }) => (undo ? [name, `Undo of ${name}`] : name));
    expect(wanted.filter((name) => !reached.has(name))).toEqual([]);
  });
}
