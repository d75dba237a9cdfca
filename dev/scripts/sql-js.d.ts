/** As much of sql.js as the scripts use. The package has no types of its own. */
declare module 'sql.js' {
  type Value = string | number | Uint8Array | null;

  class Database {
    constructor(bytes?: Uint8Array);
    exec(sql: string, params?: Value[]): { values: Value[][] }[];
    export(): Uint8Array;
    close(): void;
  }

  export default function initSqlJs(): Promise<{ Database: typeof Database }>;
}
