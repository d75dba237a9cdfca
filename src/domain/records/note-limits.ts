import { range } from '@/utils/collections';
import { firstWords, tidy, truncate } from '@/utils/text';

import { tidyTags } from '../field-rules';
import { LIMITS } from '../limits';
import type { Note } from './note';

/** What does not fit in the title opens the body. */
export function withTitleFitted(note: Note): Note {
  const whole = tidy(note.title);
  const title = firstWords(whole, LIMITS.name);
  return { ...note, title, body: [whole.slice(title.length).trim(), note.body].filter(Boolean).join('\n') };
}

/** A note as it can be stored when there is nobody to ask: text beyond the limit goes on in further bodies. */
export function withinLimits(typed: Note): [note: Note, ...sequels: string[]] {
  const note = withTitleFitted(typed);
  const letters = [...note.body];
  const [body = '', ...sequels] = range(Math.ceil(letters.length / LIMITS.noteBody)).map((part) =>
    letters.slice(part * LIMITS.noteBody, (part + 1) * LIMITS.noteBody).join(''),
  );
  const tags = tidyTags(tidyTags(note.tags).map((tag) => truncate(tag, LIMITS.tag))).slice(0, LIMITS.tags);
  return [{ ...note, body, tags }, ...sequels];
}
