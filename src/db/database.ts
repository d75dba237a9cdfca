import { Semaphore } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Connection, SqlValue } from '@/services/database';
import type { Services } from '@/services/services';
import type { Day } from '@/utils/days';
import { localTimeAt } from '@/utils/local-time';

import { inTransaction } from './transaction';

/** What a query gets. */
export interface Reader {
  db: SqliteRemoteDatabase;
  today: Day;
}

/** What a write gets. Pass it down to other writes and queries: taking the queue twice deadlocks. */
export interface Writer extends Reader {
  now: number;
  newId(): string;
}

export type Query<Args extends unknown[], Result> = (reader: Reader, ...args: Args) => Promise<Result>;
export type Write<Args extends unknown[], Result> = (writer: Writer, ...args: Args) => Promise<Result>;

/** One connection behind one queue, so nothing ever sees half of a write. */
export interface Database {
  read<Args extends unknown[], Result>(query: Query<Args, Result>, ...args: Args): Promise<Result>;
  /** Runs in one transaction. If it throws, nothing has changed. */
  write<Args extends unknown[], Result>(write: Write<Args, Result>, ...args: Args): Promise<Result>;
  /** Holds the queue with no transaction open, for ATTACH and VACUUM. */
  exclusive<Result>(job: (connection: Connection, writer: Writer) => Promise<Result>): Promise<Result>;
}

/** iOS cuts text at a NUL and binds NaN as NULL, so neither may reach it. */
function bindable(value: SqlValue): SqlValue {
  if (typeof value === 'number' && !Number.isSafeInteger(value)) {
    throw new RangeError(`Only integers are stored, not ${value}`);
  }
  return typeof value === 'string' ? value.replaceAll('\0', '') : value;
}

/** Drizzle wraps SQLite's reason in a copy of the statement and its values. */
function throwCause(error: unknown): never {
  throw error instanceof DrizzleQueryError ? error.cause : error;
}

/** A read takes one of the queue's places, so a screen's reads overlap. Anything else takes them all. */
const PLACES = 16;

type Surroundings = Pick<Services, 'clock' | 'newId'>;

function createDatabase(connection: Connection, { clock, newId }: Surroundings): Database {
  const queue = new Semaphore(PLACES);
  const db = drizzle(async (sql, params, method) => {
    const rows = await connection.query(sql, params.map(bindable));
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });

  const taking =
    (places: number): Database['exclusive'] =>
    (job) =>
      queue.runExclusive(() => {
        const now = clock.now();
        return job(connection, { db, now, newId, today: localTimeAt(now, clock.timeZone()).day }).catch(
          throwCause,
        );
      }, places);
  const [shared, exclusive] = [taking(1), taking(PLACES)];

  return {
    exclusive,
    read: (query, ...args) => shared((_, reader) => query(reader, ...args)),
    write: (write, ...args) =>
      exclusive((_, writer) => inTransaction(connection, () => write(writer, ...args))),
  };
}

const databases = new WeakMap<Connection, Database>();

/** A connection has one queue for life, however often the app is started again on it. */
export function databaseOn(connection: Connection, surroundings: Surroundings): Database {
  const database = databases.get(connection) ?? createDatabase(connection, surroundings);
  databases.set(connection, database);
  return database;
}
