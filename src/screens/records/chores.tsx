import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ChoreList } from '@/components/chores/chore-list';
import { ChoresStart } from '@/components/chores/chores-start';
import { isStarter } from '@/domain/records/starter-chores';
import { useChores } from '@/hooks/records/use-chores';

import type { Segment } from '../segment';

function Body(): ReactElement | null {
  const chores = useChores();
  const focused = useIsFocused();
  const [choosing, setChoosing] = useState(false);
  if (!chores) return null;

  // The common chores stay on offer after the first is taken, until the user moves on.
  const starting = chores.length === 0 || (choosing && focused && chores.every(isStarter));
  if (starting !== choosing) setChoosing(starting);
  return starting ? (
    <ChoresStart chores={chores} onDone={() => setChoosing(false)} />
  ) : (
    <ChoreList chores={chores} />
  );
}

export const choresSegment: Segment = { Body, add: (navigator) => navigator.navigate('ChoreEditor') };
