import type { Writer } from '@/db/database';
import { addDays } from '@/utils/days';

/** The same writer on an earlier day, so that the app's own writes can make a history. */
export const daysAgo = (writer: Writer, days: number): Writer => ({
  ...writer,
  today: addDays(writer.today, -days),
  now: writer.now - days * 86_400_000,
});
