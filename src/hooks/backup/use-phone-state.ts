import { useQuery } from '@tanstack/react-query';

import type { PhoneState } from '@/domain/phone-state';
import { useServices } from '@/hooks/use-app';

/** Read again with everything else. */
export function usePhoneState(): PhoneState | undefined {
  const { phoneState } = useServices();
  return useQuery({ queryKey: ['now', 'phoneState'], queryFn: () => phoneState.read() }).data;
}
