import type { Writer } from '@/db/database';
import type { Money } from '@/domain/money';
import { addDays, addMonths, clampedDay, type Day, dayOfMonth, monthOf } from '@/utils/days';

/** The same writer on an earlier day, so that the app's own writes can make a history. */
export const daysAgo = (writer: Writer, days: number): Writer => ({
  ...writer,
  today: addDays(writer.today, -days),
  now: writer.now - days * 86_400_000,
});

export const yearsBefore = (day: Day, years: number): Day =>
  clampedDay(addMonths(monthOf(day), -12 * years), dayOfMonth(day));

/** An amount that strays by up to `spread` of itself from one time to the next, the same in every run. */
export const varied = (amount: Money, spread: number, time: number): Money =>
  Math.round(amount * (1 + spread * Math.sin(time * 2.4)));
