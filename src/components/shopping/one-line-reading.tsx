import type { ReactElement } from 'react';

import { type ListText, problemOf, type ReadLine, readList } from '@/domain/paste/read-list';
import type { NewLine } from '@/domain/shopping/line';
import { completedBy } from '@/domain/shopping/suggestion';
import { useReading } from '@/hooks/paste/use-paste';
import { useSuggestions } from '@/hooks/shopping/use-shopping';

import { LineReading } from './line-reading';
import { SuggestionStrip } from './suggestion-strip';

interface Props {
  typed: ListText;
  onPick(line: NewLine): void;
}

/** How the line is being read, and what its name might be short for. */
export function OneLineReading({ typed, onPick }: Props): ReactElement | null {
  const read = (useReading(typed) ?? []).filter(({ problem }) => !problem);
  // A suggestion brings its own unit, so it starts from the line as typed and not as stock completed it.
  const [first, second] = readList(typed) ?? [];
  if (!first || problemOf(first, 'shopping')) return null;
  return (
    <>
      <LineReading lines={read} />
      {!second && <Completions line={first} onPick={onPick} />}
    </>
  );
}

function Completions({ line, onPick }: { line: ReadLine } & Pick<Props, 'onPick'>): ReactElement {
  return (
    <SuggestionStrip
      suggestions={useSuggestions(line.name)}
      onPick={(picked) => onPick(completedBy(picked, line))}
    />
  );
}
