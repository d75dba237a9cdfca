import type { Database } from '@/db/database';
import type { Services } from '@/services/services';

/** What a workflow gets: the open database and the device. */
export interface AppContext {
  database: Database;
  services: Services;
}

export type Workflow<Args extends unknown[], Result> = (app: AppContext, ...args: Args) => Promise<Result>;
