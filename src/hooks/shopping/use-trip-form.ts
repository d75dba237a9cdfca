import { create } from 'zustand';

import { GROCERIES, UNCATEGORIZED } from '@/constants/categories';
import type { Category } from '@/domain/category';
import { tripDayOf, type TripLine, tripShopOf } from '@/domain/shopping/trip';
import { tripOf, tripSchema, type TypedTrip } from '@/domain/shopping/trip-form';
import type { Doubt } from '@/domain/stock/check';
import { type Form, useFieldRules, useForm } from '@/hooks/use-form';
import { useFormat, useSettings } from '@/hooks/use-settings';
import { categoryIdFor } from '@/i18n/names';

import { useFinishTrip } from './use-trip';

/** What was typed for the last trip. If its lines wait again it was undone, and nobody should type it twice. */
const useLastTrip = create<{ lineIds: string[]; typed?: TypedTrip }>(() => ({ lineIds: [] }));

export function useTripForm(lines: TripLine[], overdue: Doubt[], categories: Category[]): Form<TypedTrip> {
  const format = useFormat();
  const rules = useFieldRules();
  const { usualDates, lineTotals } = useSettings();
  const finish = useFinishTrip();
  const last = useLastTrip();
  const undone = lines.some(({ id }) => last.lineIds.includes(id)) ? last.typed : undefined;

  return useForm({
    schema: tripSchema,
    initial: undone ?? {
      edits: {},
      gone: {},
      clearsOverdue: true,
      date: tripDayOf(lines),
      shop: tripShopOf(lines) ?? '',
      recordsExpense: true,
      receipt: '',
      categoryId: categoryIdFor(GROCERIES, categories) ?? UNCATEGORIZED,
      note: '',
      photos: [],
    },
    async save(read) {
      const trip = tripOf(read, { lines, overdue, usualDates }, { rules, lineTotals });
      await finish.attempt(trip);
      useLastTrip.setState({
        lineIds: trip.lines.map(({ id }) => id),
        typed: {
          ...read,
          shop: read.shop ?? '',
          receipt: format.typedMoney(read.receipt),
          note: read.note ?? '',
        },
      });
    },
  });
}
