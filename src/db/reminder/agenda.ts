import { datesBetween } from '@/domain/records/date-event';
import { type Agenda, AGENDA_LENGTH, agendaOf } from '@/domain/reminder/agenda';
import { addDays } from '@/utils/days';

import { listDues } from '../bills/due';
import type { Reader } from '../database';
import { readForecast } from './forecast';
import { listDatesAhead } from '../records/dates';
import { listComingExpiries } from '../stock/alerts';
import { listEndingWarranties } from '../warranty/warranties';

/** It has more than a forecast does: income, an item's later packs, and the dates whose warning is "none". */
export async function readAgenda(reader: Reader): Promise<Agenda> {
  const { today } = reader;
  const last = addDays(today, AGENDA_LENGTH - 1);
  const forecast = await readForecast(reader, ['chores'], { length: AGENDA_LENGTH, lookAheadDays: 0 });
  return agendaOf(
    { ...forecast, bills: await listDues(reader, last) },
    await listComingExpiries(reader, last),
    datesBetween(await listDatesAhead(reader), today, last),
    await listEndingWarranties(reader, last),
  );
}
