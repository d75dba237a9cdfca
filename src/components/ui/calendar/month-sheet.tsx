import type { ReactElement } from 'react';

import { useSheet } from '@/hooks/use-sheet';
import type { Month } from '@/utils/days';

import { MonthPicker } from './month-picker';
import { Sheet } from '../overlay/sheet';

interface Props {
  title: string;
  value: Month;
  onPick(month: Month): void;
}

/** The month picker. One tap picks and closes. */
export function MonthSheet({ title, value, onPick }: Props): ReactElement {
  const sheet = useSheet();
  const pick = (month: Month): void => {
    sheet.close();
    onPick(month);
  };
  return (
    <Sheet title={title}>
      <MonthPicker value={value} onPick={pick} />
    </Sheet>
  );
}
