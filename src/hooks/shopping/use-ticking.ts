import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { tickLine, untickLine } from '@/db/shopping/ticks';
import type { Line } from '@/domain/shopping/line';
import { showFailure, useWrite } from '@/hooks/use-write';
import { i18n } from '@/i18n/i18n';

const HOLD_MS = 700;

/** The list as it stood before a run of ticks, and the lines that have changed sides since. */
interface Hold {
  places: Line[];
  flipped: string[];
}

export interface TickedLine extends Line {
  ticked: boolean;
}

interface Ticking {
  /** The lines in their places. A held line still has the status that it had. */
  rows: TickedLine[] | undefined;
  toggle(line: Line): void;
}

/**
 * Ticks and unticks. The list holds still until the ticks pause, so that the second half of a double
 * tap lands on the same row, which ignores it.
 */
export function useTicking(lines: Line[] | undefined): Ticking {
  const tick = useWrite(tickLine, {
    message: (line) => i18n.t('shopping.ticked', { name: line.name }),
    undo: (writer, { id }) => untickLine(writer, id),
  });
  const untick = useWrite(untickLine, {
    message: (line) => i18n.t('shopping.unticked', { name: line.name }),
  });

  const [hold, setHold] = useState<Hold | null>(null);
  const tapped = useRef(new Set<string>());
  const saving = useRef(0);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const releaseSoon = (): void => {
    saving.current -= 1;
    // The list is read again only after the ticks that still wait. Until then it would show none as made.
    if (saving.current > 0) return;
    timer.current = setTimeout(() => {
      tapped.current.clear();
      setHold(null);
    }, HOLD_MS);
  };

  const toggle = useLatestCallback(({ id, status }: Line) => {
    if (tapped.current.has(id)) return;
    tapped.current.add(id);
    saving.current += 1;
    clearTimeout(timer.current);
    const places = lines ?? [];
    const flip = (): void =>
      setHold((held) => ({ places: held?.places ?? places, flipped: [...(held?.flipped ?? []), id] }));
    void (status === 'open' ? tick : untick).attempt(id).then(flip, showFailure).then(releaseSoon);
  });

  const isFlipped = ({ id }: Line): boolean => hold !== null && hold.flipped.includes(id);
  const live = new Map(lines?.map((line) => [line.id, line]));
  const placed = hold
    ? hold.places.map((line) => (isFlipped(line) ? line : (live.get(line.id) ?? line)))
    : lines;
  return {
    rows: placed?.map((line) => ({ ...line, ticked: (line.status === 'bought') !== isFlipped(line) })),
    toggle,
  };
}
