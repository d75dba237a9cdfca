import { z } from 'zod';

import { UNCATEGORIZED } from '@/constants/categories';
import { type Bill, BILL_KINDS, MONTH_INTERVALS, WEEK_INTERVALS } from '@/domain/bills/bill';
import { firstMonthIn } from '@/domain/bills/schedule';
import type { Division } from '@/domain/people/division';
import { type Form, useForm, useRecordId } from '@/hooks/use-form';
import { useMonths, useThisMonth } from '@/hooks/use-months';
import { useFormat, useToday } from '@/hooks/use-settings';
import { dayOfMonth, type Month } from '@/utils/days';

import { useSaveBill } from './use-bills';

export type TypedBill = Omit<Bill, 'id' | 'active' | 'amount' | 'dayOfMonth' | 'firstMonth'> & {
  amount: string;
  dayOfMonth: string;
  /** Null until one is chosen: the bill then starts in the household's present month. */
  firstMonth: Month | null;
  alsoWaiting: boolean;
};

export function useBillForm(saved: Bill | null): Form<TypedBill> {
  const format = useFormat();
  const today = useToday();
  const thisMonth = useMonths().span(useThisMonth());
  const id = useRecordId(saved?.id);
  const save = useSaveBill();
  return useForm({
    schema: (rules) =>
      z.object({
        income: z.boolean(),
        kind: z.enum(BILL_KINDS),
        name: rules.name,
        amount: rules.amount,
        categoryId: z.string(),
        dayOfMonth: rules.wholeNumber(1, 31),
        intervalMonths: z.literal(MONTH_INTERVALS),
        intervalWeeks: z.literal(WEEK_INTERVALS).nullable(),
        firstMonth: z.string().nullable(),
        paidBy: z.string().nullish(),
        division: z.custom<Division>().nullish(),
        alsoWaiting: z.boolean(),
      }),
    initial: {
      income: saved?.income ?? false,
      kind: saved?.kind ?? 'other',
      name: saved?.name ?? '',
      amount: format.typedMoney(saved?.amount ?? null),
      categoryId: saved?.categoryId ?? UNCATEGORIZED,
      dayOfMonth: String(saved?.dayOfMonth ?? dayOfMonth(today)),
      intervalMonths: saved?.intervalMonths ?? 1,
      intervalWeeks: saved?.intervalWeeks ?? null,
      firstMonth: saved?.firstMonth ?? null,
      paidBy: saved?.paidBy ?? null,
      division: saved?.division ?? null,
      alsoWaiting: false,
    },
    save: ({ alsoWaiting, firstMonth, ...bill }) =>
      save.attempt(
        { ...bill, id, firstMonth: firstMonth ?? firstMonthIn(thisMonth, bill.dayOfMonth) },
        alsoWaiting,
      ),
  });
}
