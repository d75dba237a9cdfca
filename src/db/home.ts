import { lte } from 'drizzle-orm';

import { type HomeCard, orderedCards } from '@/domain/home';
import type { Entry } from '@/domain/ledger/expense';
import { daysBetween } from '@/utils/days';

import { hasRecords } from './backup/contents';
import type { Reader, Writer } from './database';
import { entriesWhere } from './ledger/entries';
import { expenses } from './schema/expenses';
import { getSettings, updateSettings } from './settings';

const ENTRIES_ON_HOME = 5;
const FIRST_DAYS = 7;

/** Whether the app is new here, and nothing has been entered yet. */
export async function isStartingOut(reader: Reader): Promise<boolean> {
  const { startedOn } = await getSettings(reader);
  return daysBetween(startedOn, reader.today) < FIRST_DAYS && !(await hasRecords(reader));
}

/** The last few up to today. One dated ahead would otherwise head them for months. */
export const listRecentEntries = (reader: Reader): Promise<Entry[]> =>
  entriesWhere(reader, { limit: ENTRIES_ON_HOME, offset: 0 }, lte(expenses.date, reader.today));

export async function moveCard(writer: Writer, card: HomeCard, place: number): Promise<void> {
  const others = orderedCards((await getSettings(writer)).cardOrder).filter((other) => other !== card);
  await updateSettings(writer, { cardOrder: [...others.slice(0, place), card, ...others.slice(place)] });
}

export async function showCard(writer: Writer, card: HomeCard, shown: boolean): Promise<void> {
  const others = (await getSettings(writer)).hiddenCards.filter((other) => other !== card);
  await updateSettings(writer, { hiddenCards: shown ? others : [...others, card] });
}
