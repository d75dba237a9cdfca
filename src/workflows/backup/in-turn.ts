import { Mutex } from 'async-mutex';

const turns = new Mutex();

/** Jobs on the backup files and the photos run one at a time. Take this before the database's queue. */
export const inTurn = <Result>(job: () => Promise<Result>): Promise<Result> => turns.runExclusive(job);
