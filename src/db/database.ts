import { Semaphore } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Connection, SqlValue } from '@/services/database';
import type { Services } from '@/services/services';
import type { Day } from '@/utils/days';
import { localTimeAt } from '@/utils/local-time';

import type { Note } from './answers';
import { Changes, type MayDiffer } from './changes';
import { isDamage } from './damage';
import { inTransaction } from './transaction';

/** What a query gets. */
export interface Reader {
  db: SqliteRemoteDatabase;
  today: Day;
  /** For `remembered`. */
  recall<Args extends unknown[], Result>(query: Query<Args, Result>, today: Day, args: Args): Promise<Result>;
}

/** What a write gets. Pass it down to other writes and queries: taking the queue twice deadlocks. */
export interface Writer extends Reader {
  now: number;
  newId(): string;
}

export type Query<Args extends unknown[], Result> = (reader: Reader, ...args: Args) => Promise<Result>;
export type Write<Args extends unknown[], Result> = (writer: Writer, ...args: Args) => Promise<Result>;
type Job<Result> = (connection: Connection, writer: Writer) => Promise<Result>;

/** One connection behind one queue, so nothing ever sees half of a write. */
export interface Database {
  read<Args extends unknown[], Result>(query: Query<Args, Result>, ...args: Args): Promise<Result>;
  /** Runs in one transaction. If it throws, nothing has changed. */
  write<Args extends unknown[], Result>(write: Write<Args, Result>, ...args: Args): Promise<Result>;
  /** Holds the queue with no transaction open, for ATTACH and VACUUM. */
  exclusive<Result>(job: Job<Result>): Promise<Result>;
  /** The same, for a job that changes no row, such as copying the file. */
  readExclusive<Result>(job: Job<Result>): Promise<Result>;
  /** For a change outside the database that any query may depend on. */
  outdateAll(): void;
  /** Tells which queries are affected by what has happened since the last call. */
  takeChanges(): MayDiffer;
  /** Calls the listener whenever a job meets damage, even one whose failure nobody shows. Returns the way to stop. */
  onDamage(listener: (error: unknown) => void): () => void;
}

/** iOS cuts text at a NUL and binds NaN as NULL, so neither may reach it. */
function bindable(value: SqlValue): SqlValue {
  if (typeof value === 'number' && !Number.isSafeInteger(value)) {
    throw new RangeError(`Only integers are stored, not ${value}`);
  }
  return typeof value === 'string' ? value.replaceAll('\0', '') : value;
}

/** A read takes one of the queue's slots, so a screen's reads overlap. Anything else takes them all. */
const QUEUE_SLOTS = 16;

type Surroundings = Pick<Services, 'clock' | 'newId'>;

function createDatabase(connection: Connection, { clock, newId }: Surroundings): Database {
  const queue = new Semaphore(QUEUE_SLOTS);
  const changes = new Changes();
  const damageListeners = new Set<(error: unknown) => void>();

  /** Drizzle wraps SQLite's reason in a copy of the statement and its values. */
  function throwCause(error: unknown): never {
    const cause = error instanceof DrizzleQueryError ? error.cause : error;
    // A write that was rolled back may have read its own changes.
    changes.answers.forgetAll();
    if (isDamage(cause)) damageListeners.forEach((listener) => listener(cause));
    throw cause;
  }

  function readClock(): Pick<Writer, 'now' | 'today'> {
    const now = clock.now();
    const today = localTimeAt(now, clock.timeZone()).day;
    changes.noteDay(today);
    return { now, today };
  }

  /** A job whose statements nobody notes may change anything, so nothing is remembered for it. */
  const accessFor = (note?: Note): Omit<Reader, 'today'> => ({
    db: drizzle(async (sql, params, method) => {
      note?.(sql);
      const rows = await connection.query(sql, params.map(bindable));
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    }),
    recall(query, today, args) {
      // One of Drizzle's builders would run again each time that it is awaited.
      const read = (own?: Note): ReturnType<typeof query> =>
        Promise.resolve(query({ ...accessFor(own), today }, ...args));
      return note ? changes.answers.recall(query, JSON.stringify([today, args]), read, note) : read();
    },
  });

  const inQueue = <Result>(slots: number, job: Job<Result>, note?: Note): Promise<Result> =>
    queue.runExclusive(
      () => job(connection, { ...accessFor(note), newId, ...readClock() }).catch(throwCause),
      slots,
    );

  return {
    read: (query, ...args) =>
      inQueue(
        1,
        (_, reader) => query(reader, ...args),
        (sql) => changes.noteRead(query, sql),
      ),
    write: (write, ...args) =>
      inQueue(
        QUEUE_SLOTS,
        (_, writer) => inTransaction(connection, () => write(writer, ...args)),
        (sql) => changes.noteWrite(sql),
      ),
    exclusive: (job) =>
      inQueue(QUEUE_SLOTS, (...given) => job(...given).finally(() => changes.noteAnything())),
    readExclusive: (job) => inQueue(QUEUE_SLOTS, job),
    outdateAll: () => changes.noteAnything(),
    takeChanges() {
      readClock();
      return changes.take();
    },
    onDamage(listener) {
      damageListeners.add(listener);
      return () => void damageListeners.delete(listener);
    },
  };
}

const databases = new WeakMap<Connection, Database>();

/** A connection has one queue for life, however often the app is started again on it. */
export function databaseOn(connection: Connection, surroundings: Surroundings): Database {
  const database = databases.get(connection) ?? createDatabase(connection, surroundings);
  databases.set(connection, database);
  return database;
}

/**
 * Makes a query give its last answer again, with no statement, until the day or a table that it read changes.
 * For what many others ask, or what sums years. Its arguments must be plain JSON, and its answer is shared, so
 * must not be changed.
 */
export const remembered =
  <Args extends unknown[], Result>(query: Query<Args, Result>): Query<Args, Result> =>
  (reader, ...args) =>
    reader.recall(query, reader.today, args);

/** A slice of a long list. */
export interface Page {
  limit: number;
  offset: number;
}

export interface SummarisedPage<Row, Summary> {
  rows: Row[];
  /** Only on the first page. */
  summary?: Summary;
}

/** Makes one query of a long list and the figures above it, so that the two always agree. */
export const withSummary =
  <Args extends unknown[], Row, Summary>(
    list: Query<[Page, ...Args], Row[]>,
    summarise: (reader: Reader, ...args: Args) => Promise<Summary>,
  ): Query<[Page, ...Args], SummarisedPage<Row, Summary>> =>
  async (reader, page, ...args) => {
    const [rows, summary] = await Promise.all([
      list(reader, page, ...args),
      page.offset === 0 ? summarise(reader, ...args) : undefined,
    ]);
    return { rows, summary };
  };

const CACHE_KIB = 32_000;

/**
 * With SQLite's 2 MB, a search or an import over years of records reads the same pages again and
 * again. The memory is taken only as it is needed.
 */
export const enlargePageCache = (connection: Connection): Promise<void> =>
  connection.exec(`PRAGMA cache_size = -${CACHE_KIB}`);
