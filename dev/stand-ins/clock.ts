import type { Clock } from '@/services/clock';

const OFFSET_KEY = 'clockOffset';
const timeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The real time, shifted by an offset that lasts across reloads. */
export const browserClock: Clock = {
  now: () => Date.now() + Number(localStorage.getItem(OFFSET_KEY)),
  timeZone: () => timeZone,
};

export const setClock = (instant: number): void =>
  localStorage.setItem(OFFSET_KEY, String(instant - Date.now()));
