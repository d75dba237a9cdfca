export type SqlValue = string | number | Uint8Array | null;

/** One open SQLite database. */
export interface Connection {
  /** Runs any number of statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement and gives its rows, each as an array of columns. */
  query(sql: string, params?: SqlValue[]): Promise<SqlValue[][]>;
}

export interface DatabaseService {
  /** The household's database. Every call gives the same connection. */
  open(): Promise<Connection>;
  /** Only for recovery, which replaces the file. Hold the queue: closing in mid-query crashes iOS. */
  close(): Promise<void>;
}
