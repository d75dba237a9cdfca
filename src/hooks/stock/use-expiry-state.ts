import { type ExpiryState, expiryState } from '@/domain/stock/item';
import { useSettings, useToday } from '@/hooks/use-settings';
import type { Day } from '@/utils/days';

export function useExpiryState(): (expiryDate: Day | null) => ExpiryState {
  const today = useToday();
  const { expiryWindow } = useSettings();
  return (expiryDate) => expiryState(expiryDate, today, expiryWindow);
}
