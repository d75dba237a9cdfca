import { addMonths, clampedDay, type Day, dayOfMonth, monthOf } from '@/utils/days';

export const yearsBefore = (day: Day, years: number): Day =>
  clampedDay(addMonths(monthOf(day), -12 * years), dayOfMonth(day));
