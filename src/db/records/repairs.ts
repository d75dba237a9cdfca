import { inArray } from 'drizzle-orm';

import type { Repair, RepairDraft } from '@/domain/records/repair';
import { searchTextOf } from '@/utils/text';

import type { Reader } from '../database';
import { repairs } from '../schema/repairs';

export const repairSearchText = ({
  title,
  vendor,
  location,
}: Pick<RepairDraft, 'title' | 'vendor' | 'location'>): string => searchTextOf(title, vendor, location);

/** Those that are open or in progress, the oldest first. */
export const listOpenRepairs = ({ db }: Reader): Promise<Repair[]> =>
  db
    .select()
    .from(repairs)
    .where(inArray(repairs.status, ['open', 'in_progress']))
    .orderBy(repairs.openedOn);
