import type { Writer } from '@/db/database';
import { countOpening, saveNote } from '@/db/records/notes';
import type { Note, NoteKind } from '@/domain/records/note';

import { daysAgo, yearsBefore } from './history';

export async function addSampleNotes(writer: Writer): Promise<void> {
  const add = async (
    kind: NoteKind,
    daysOld: number,
    title: string,
    lines: string[],
    more?: Partial<Note>,
  ): Promise<string> => {
    const then = daysAgo(writer, daysOld);
    const id = writer.newId();
    await saveNote(then, {
      id,
      kind,
      title,
      body: lines.join('\n'),
      date: then.today,
      pinned: false,
      tags: [],
      ...more,
    });
    return id;
  };

  await add(
    'note',
    40,
    'For the babysitter',
    ['Mia in bed by 8, Leo by 7.', 'The spare key is with the Okafors at number 12.'],
    { pinned: true },
  );
  await add('moment', 2, 'Leo rode without stabilisers', [
    'All the way to the oak tree, shouting “Don’t let go!” long after I had.',
  ]);
  const places = await add('wishlist', 5, 'Weekends away', [
    'The lighthouse walk',
    'A night train to Vienna',
    'Camping by the lake',
  ]);
  const sizes = await add('note', 9, 'Clothes and shoe sizes', ['Mia: 128, shoes 32', 'Leo: 110, shoes 28'], {
    tags: ['family'],
  });
  await add(
    'wishlist',
    14,
    'Food to try',
    ['Ramen by the station', 'Georgian dumplings', 'The new bakery’s cardamom buns'],
    { tags: ['food'] },
  );
  await add(
    'note',
    31,
    'Sunday pancakes',
    ['250 g flour, 3 eggs, 500 ml milk and a pinch of salt.', 'Rest the batter for 20 minutes.'],
    { tags: ['food'] },
  );
  await add(
    'moment',
    120,
    'First snow in the garden',
    ['We built a snowman before breakfast. The cat was not impressed.'],
    { date: yearsBefore(writer.today, 2) },
  );
  await add('note', 3, 'Packing for Portugal', [
    '- [x] Passports',
    '- [ ] Sun cream',
    '- [ ] Leo’s armbands',
  ]);

  for (const id of [sizes, sizes, places]) await countOpening(writer, id);
}
