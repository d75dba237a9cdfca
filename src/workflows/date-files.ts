import { markKnownDates } from '@/db/records/date-import';
import { listDateEvents } from '@/db/records/dates';
import { getSettings } from '@/db/settings';
import { readDateFile } from '@/domain/date-files/read-file';
import { checkDateFileSize, type Reading } from '@/domain/date-files/reading';
import { writeCalendar } from '@/domain/date-files/write-calendar';
import { formatFor } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import { localTimeAt } from '@/utils/local-time';
import { runnerOf } from '@/utils/slices';

import type { AppContext } from './context';

/** Lets the user pick a calendar or contacts, and holds them against the dates. Null on a cancel. Nothing is written. */
export async function chooseDateFile({ database, services }: AppContext): Promise<Reading[] | null> {
  const picked = await services.files.pick();
  if (!picked) return null;
  checkDateFileSize(picked.size);
  const timeZone = services.clock.timeZone();
  const today = localTimeAt(services.clock.now(), timeZone).day;
  const format = formatFor(await database.read(getSettings), services.locale(), today);
  const reading = readDateFile(await picked.bytes(), {
    today,
    timeZone,
    birthdayOf: (name) => i18n.t('dateFiles.birthdayOf', { name }),
    lastsUntil: (day) => i18n.t('dateFiles.lastsUntil', { day: format.fullDay(day) }),
  });
  return database.read(markKnownDates, await runnerOf()(reading));
}

export async function exportDates({ database, services }: AppContext): Promise<void> {
  const today = localTimeAt(services.clock.now(), services.clock.timeZone()).day;
  await services.sharing.shareFile({
    name: `cubbybook-dates-${today}.ics`,
    mimeType: 'text/calendar',
    text: writeCalendar(await database.read(listDateEvents), today),
  });
}
