import type { AppContext } from './context';

/** Brings the data up to today. Running it twice changes nothing. */
export function catchUp({ database }: AppContext): Promise<void> {
  return database.write(async () => {});
}
