import { datesBetween } from '@/domain/records/date-event';
import { type Agenda, AGENDA_LENGTH, agendaOf } from '@/domain/reminder/agenda';
import { addDays } from '@/utils/days';

import { listDues } from '../bills/due';
import type { Reader } from '../database';
import { readForecast } from './forecast';
import { listDatesAhead } from '../records/dates';

export async function readAgenda(reader: Reader): Promise<Agenda> {
  const { today } = reader;
  const span = { length: AGENDA_LENGTH, lookAheadDays: 0 };
  const last = addDays(today, span.length - 1);
  return agendaOf(
    // A forecast leaves out income that is expected, and the dates whose warning is "none".
    { ...(await readForecast(reader, ['expiring', 'chores'], span)), bills: await listDues(reader, last) },
    datesBetween(await listDatesAhead(reader), today, last),
  );
}
