import { type Months, monthsStartingOn } from '@/domain/months';

import type { Reader } from './database';
import { getSettings } from './settings';

/** The household's months, for a query or a write. A component has `useMonths`. */
export const getMonths = async (reader: Reader): Promise<Months> =>
  monthsStartingOn((await getSettings(reader)).monthStart);
