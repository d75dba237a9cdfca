import { type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Month } from '@/utils/days';

/** `monthOf`, for a column of days. */
export const monthOfColumn = (day: SQLiteColumn): SQL<Month> => sql<Month>`substr(${day}, 1, 7)`;
