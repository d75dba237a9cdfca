import BottomSheet from '@gorhom/bottom-sheet';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, startTransition, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Switch } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { AmountLine } from '@/components/keypad/amount-line';
import { Keys } from '@/components/keypad/keys';
import { CategoryGrid } from '@/components/ledger/category-grid';
import { ExpenseForm } from '@/components/ledger/expense-form';
import { PriceBox } from '@/components/trip/price-box';
import { TripForm } from '@/components/trip/trip-form';
import { TripRow } from '@/components/trip/trip-row';
import { DayField, TextField } from '@/components/ui/form/fields';
import { FormRow } from '@/components/ui/form/form-row';
import { Sheet } from '@/components/ui/overlay/sheet';
import { type SegmentName, SEGMENTS } from '@/constants/routes';
import { useKeypadAhead } from '@/hooks/ledger/use-ledger';
import { refreshOutOfView } from '@/hooks/refresh';
import { useIdleWork } from '@/hooks/use-idle-work';
import { useInView } from '@/hooks/use-in-view';

/** Those that the tabs open on come first. */
const ORDER = [...new Set<SegmentName>(['ledger', 'shopping', 'dates', ...Object.values(SEGMENTS).flat()])];

/** Requires are inlined, so naming these is what evaluates them. */
const FORM_CODE = [
  () => [z, zodResolver, useForm, BottomSheet, GestureDetector],
  () => [Sheet, ExpenseForm, CategoryGrid, AmountLine, Keys],
  () => [KeyboardAwareScrollView, TripForm, TripRow, PriceBox, FormRow, TextField, DayField, Switch],
];

/** The segments that are mounted ahead of their first visit. */
export const Prepared = createContext<SegmentName[]>([]);

/** While the app is idle, mounts the segments one by one and keeps them up to date, so that opening one only shows it. */
export function usePreparation(): SegmentName[] {
  const client = useQueryClient();
  const inView = useInView();
  const [count, setCount] = useState(0);

  useKeypadAhead();
  useIdleWork(() => refreshOutOfView(client));
  useIdleWork(() => {
    if (count === ORDER.length + FORM_CODE.length || !inView()) return false;
    FORM_CODE[count - ORDER.length]?.();
    startTransition(() => setCount(count + 1));
    return true;
  });

  return ORDER.slice(0, count);
}
