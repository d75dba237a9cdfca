import { A_DAY_MS } from '@/utils/days';

const COPY_REASONS = ['weekly', 'import', 'currency', 'migration', 'recovery'] as const;
export type CopyReason = (typeof COPY_REASONS)[number];

const WEEK_MS = 7 * A_DAY_MS;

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

export const surplusCopies = (copies: readonly SafetyCopy[]): SafetyCopy[] =>
  COPY_REASONS.flatMap((reason) => copies.filter((copy) => copy.reason === reason).slice(KEPT[reason]));

export function isWeeklyCopyDue(copies: readonly SafetyCopy[], now: number): boolean {
  const last = copies.find(({ reason }) => reason === 'weekly');
  return !last || Math.abs(now - last.madeAt) >= WEEK_MS;
}
