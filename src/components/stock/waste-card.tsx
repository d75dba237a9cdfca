import type { Month } from '@/utils/days';

export function WasteCard(_props: { month: Month }): null {
  return null;
}
