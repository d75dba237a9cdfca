import type { PhoneState } from '@/domain/phone-state';

export interface PhoneStateStore {
  read(): Promise<PhoneState>;
  /** Changes those parts, whole or not at all. Undefined takes a part out. */
  update(changes: PhoneState): Promise<void>;
}
