import { datesBetween } from '@/domain/records/date-event';
import { type Agenda, AGENDA_LENGTH, agendaOf } from '@/domain/reminder/agenda';
import { addDays } from '@/utils/days';

import type { Reader } from '../database';
import { readForecast } from './forecast';
import { listDateEvents } from '../records/dates';

export async function readAgenda(reader: Reader): Promise<Agenda> {
  const { today } = reader;
  const span = { length: AGENDA_LENGTH, lookAheadDays: 0 };
  return agendaOf(
    await readForecast(reader, ['expiring', 'bills', 'chores'], span),
    // An forecast leaves out the dates whose warning is "none".
    datesBetween(await listDateEvents(reader), today, addDays(today, span.length - 1)),
  );
}
