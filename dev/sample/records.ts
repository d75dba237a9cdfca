import type { Writer } from '@/db/database';
import { saveDateEvent } from '@/db/records/dates';
import { recordRepairExpense, saveRepair } from '@/db/records/repairs';
import type { DateEvent } from '@/domain/records/date-event';
import type { RepairStatus } from '@/domain/records/repair';
import { addDays } from '@/utils/days';

import { addSampleChores } from './chores';
import { daysAgo, yearsBefore } from './history';
import { addSampleNotes } from './notes';

async function addSampleDates(writer: Writer): Promise<void> {
  const add = (title: string, inDays: number, yearsOld: number, more?: Partial<DateEvent>): Promise<void> =>
    saveDateEvent(writer, {
      id: writer.newId(),
      title,
      date: yearsBefore(addDays(writer.today, inDays), yearsOld),
      yearly: yearsOld > 0,
      pinned: false,
      warnDays: null,
      tags: [],
      ...more,
    });
  await add('Mia’s birthday', 6, 8, { warnDays: 7, tags: ['family'] });
  await add('Parents’ evening', 12, 0, {
    warnDays: 1,
    time: '18:30',
    note: 'Room 4, with Mr Adeyemi',
    tags: ['school'],
  });
  await add('Car inspection', 27, 0);
  await add('Grandma’s birthday', 58, 74, { warnDays: 7, tags: ['family'] });
  await add('Wedding anniversary', 141, 12);
  await add('Summer in Portugal', 189, 0, { pinned: true });
  await add('Moved into the house', -340, 0, { pinned: true });
  await add('Boiler serviced', -96, 0, { warnDays: 0 });
  await add('Passport runs out', 240, 0, { warnDays: 90 });
  await add('Mid-Autumn Festival', 0, 1, {
    date: '2025-10-06',
    lunar: { calendar: 'chinese', month: 8, leap: false, day: 15 },
    countsYears: false,
  });
  await saveDateEvent(daysAgo(writer, 40), {
    id: writer.newId(),
    title: 'School play',
    date: addDays(writer.today, -20),
  });
}

type SampleRepair = [
  title: string,
  location: string,
  vendor: string | null,
  cost: number | null,
  status: RepairStatus,
  daysOld: number,
];

const REPAIRS: SampleRepair[] = [
  ['Dripping tap', 'Kitchen', 'Miller Plumbing', 8500, 'open', 4],
  ['Loose stair rail', 'Hall', null, null, 'open', 19],
  ['Leo’s bike brakes', 'Shed', 'Spoke & Wheel', 3800, 'in_progress', 6],
  ['Dishwasher pump', 'Kitchen', 'Appliance Doctor', 14200, 'done', 45],
  ['Cracked roof tile', 'Roof', 'Hartley Roofing', 21000, 'done', 110],
];

async function addSampleRepairs(writer: Writer): Promise<void> {
  for (const [title, location, vendor, cost, status, daysOld] of REPAIRS) {
    const id = writer.newId();
    const openedOn = addDays(writer.today, -daysOld);
    const closedOn = addDays(openedOn, 5);
    await saveRepair(writer, { id, title, location, vendor, cost, status, openedOn, closedOn });
    if (status !== 'done' || cost === null) continue;
    await recordRepairExpense(writer, id, {
      id: writer.newId(),
      amount: cost,
      refund: false,
      categoryId: 'household',
      date: closedOn,
      note: title,
      source: 'repair',
    });
  }
}

export async function addSampleRecords(writer: Writer): Promise<void> {
  await addSampleDates(writer);
  await addSampleChores(writer);
  await addSampleNotes(writer);
  await addSampleRepairs(writer);
}
