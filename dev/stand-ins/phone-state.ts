import type { PhoneState } from '@/domain/phone-state';
import type { PhoneStateStore } from '@/services/phone-state';

const KEY = 'phoneState';

const stored = (): PhoneState => JSON.parse(localStorage.getItem(KEY) ?? '{}');

export const browserPhoneState: PhoneStateStore = {
  read: async () => stored(),
  update: async (changes) => localStorage.setItem(KEY, JSON.stringify({ ...stored(), ...changes })),
};
