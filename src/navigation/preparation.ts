import { useQueryClient } from '@tanstack/react-query';
import { createContext, startTransition, useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { TripForm } from '@/components/trip/trip-form';
import { TripRow } from '@/components/trip/trip-row';
import { TextField } from '@/components/ui/form/fields';
import { FormRow } from '@/components/ui/form/form-row';
import { type SegmentName, SEGMENTS } from '@/constants/routes';
import { refreshOutOfView } from '@/hooks/refresh';
import { useIdleWork, useIdleWorkInView } from '@/hooks/use-idle-work';

/** Those that the tabs open on come first. */
const ORDER = [...new Set<SegmentName>(['ledger', 'shopping', 'dates', ...Object.values(SEGMENTS).flat()])];

/** Requires are inlined, so naming these is what evaluates them. */
const loadFormScreens = (): unknown[] => [KeyboardAwareScrollView, FormRow, TextField, TripForm, TripRow];

/** The segments that are mounted ahead of their first visit. */
export const Prepared = createContext<SegmentName[]>([]);

/** While the app is idle, mounts the segments one by one and keeps them up to date, so that opening one only shows it. */
export function usePreparation(): SegmentName[] {
  const client = useQueryClient();
  const [count, setCount] = useState(0);

  useIdleWork(() => refreshOutOfView(client));
  useIdleWorkInView(() => {
    if (count < ORDER.length) startTransition(() => setCount(count + 1));
    else loadFormScreens();
    return count < ORDER.length;
  });

  return ORDER.slice(0, count);
}
