import { median } from '@/utils/collections';
import { A_DAY_MS } from '@/utils/days';

const COPY_REASONS = ['weekly', 'import', 'currency', 'migration', 'recovery'] as const;
export type CopyReason = (typeof COPY_REASONS)[number];

const WEEK_MS = 7 * A_DAY_MS;
const JUMP_MS = 3 * WEEK_MS;
const SPARE_PLACES = 3;

/** Each reason has its own places, so that a run of one kind cannot push the others out. */
const KEPT: Record<CopyReason, number> = { weekly: 3, import: 5, currency: 3, migration: 2, recovery: 2 };

/** Its file name says all of this, so the copies can be listed when no database will open. */
export interface SafetyCopy {
  file: string;
  /** Counts up. Copies are ordered by it, because the clock may have been wrong. */
  serial: number;
  madeAt: number;
  reason: CopyReason;
}

/** The safety copies among these files, the latest first. */
export function safetyCopiesAmong(files: readonly string[]): SafetyCopy[] {
  return files
    .flatMap((file) => {
      const [, serial, madeAt, word] = /^safety-(\d+)-(\d+)-(\w+)\.db$/.exec(file) ?? [];
      const reason = COPY_REASONS.find((known) => known === word);
      return reason ? { file, serial: Number(serial), madeAt: Number(madeAt), reason } : [];
    })
    .sort((a, b) => b.serial - a.serial);
}

export function nextCopy(copies: readonly SafetyCopy[], reason: CopyReason, madeAt: number): SafetyCopy {
  const serial = (copies[0]?.serial ?? 0) + 1;
  return { file: `safety-${serial}-${madeAt}-${reason}.db`, serial, madeAt, reason };
}

const nearestFirst = (copies: readonly SafetyCopy[], instant: number): SafetyCopy[] =>
  [...copies].sort((a, b) => Math.abs(a.madeAt - instant) - Math.abs(b.madeAt - instant));

/**
 * The earlier copies that a new one pushes out. A weekly copy far in time from all the others may come
 * from a wrong clock, so it takes a spare place, and goes itself once copies follow each other again.
 */
export function surplusCopies(copy: SafetyCopy, earlier: readonly SafetyCopy[]): SafetyCopy[] {
  const others = earlier.filter(({ reason }) => reason === copy.reason);
  const places = KEPT[copy.reason] - 1;
  if (copy.reason !== 'weekly') return others.slice(places);

  const instants = others.map(({ madeAt }) => madeAt);
  return instants.some((instant) => instant < copy.madeAt && copy.madeAt - instant < JUMP_MS)
    ? nearestFirst(others, copy.madeAt).slice(places)
    : nearestFirst(others, median(instants) ?? copy.madeAt).slice(places + SPARE_PLACES);
}

/** Any copy of this week will do, so a clock that is put right does not call for another. */
export const isWeeklyCopyDue = (copies: readonly SafetyCopy[], now: number): boolean =>
  !copies.some(({ reason, madeAt }) => reason === 'weekly' && Math.abs(now - madeAt) < WEEK_MS);
