import { type Months, monthsStartingOn } from '@/domain/months';
import { found } from '@/domain/rule-error';

import { remembered } from './database';
import { settings } from './schema/settings';

/** The household's months, for a query or a write. A component has `useMonths`. */
export const getMonths = remembered(async ({ db }): Promise<Months> => {
  const { monthStart } = found(await db.select({ monthStart: settings.monthStart }).from(settings).get());
  return monthsStartingOn(monthStart);
});
