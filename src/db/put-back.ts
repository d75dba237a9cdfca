import type { Connection } from '@/services/database';

/** Undoes a setting of the connection after a job. It never throws, or a committed job would seem to have failed. */
export const putBack = (connection: Connection, statement: string): Promise<void> =>
  connection.exec(statement).catch(() => undefined);
