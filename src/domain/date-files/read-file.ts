import ICAL from 'ical.js';

import { mapSliced, type Sliced } from '@/utils/slices';

import { RuleError } from '../rule-error';
import { contentOf } from './content';
import { blocksOf, glimpseOf, linesOf } from './content-lines';
import { type ContactOptions, readContact } from './read-contact';
import { EVENT_LINES, type EventOptions, readEvent, textOf } from './read-event';
import { DATE_FILE_LIMITS, isLeftOut, leftOut, type Reading, tooLarge } from './reading';

const ZONE_LINES = /^(BEGIN|END|TZID|DTSTART|TZOFFSETFROM|TZOFFSETTO|RRULE|RDATE)[;:]/i;
/** Many exporters leave out the `VALUE=DATE` that the library needs. */
const BARE_DAY = /^(DTSTART|DTEND|RECURRENCE-ID|EXDATE)[^:\n]*:(\d{8})$/gim;

const ENTRIES_PER_SLICE = 20;

/** What the library makes of an entry, or null if it is damaged. */
function unlessDamaged<Result>(read: () => Result): Result | null {
  try {
    return read();
  } catch {
    return null;
  }
}

function* readEvents(content: string, blocks: string[], options: EventOptions): Sliced<Reading[]> {
  const zones = blocksOf(content, 'VTIMEZONE').map((block) =>
    unlessDamaged(() => ICAL.parse(linesOf(block, ZONE_LINES))),
  );
  const calendar = new ICAL.Component(['vcalendar', [], zones.filter(Boolean)]);
  const events = yield* mapSliced(
    blocks,
    (block) =>
      unlessDamaged(() => {
        const event = new ICAL.Component(
          ICAL.parse(linesOf(block, EVENT_LINES).replace(BARE_DAY, '$1;VALUE=DATE:$2')),
          calendar,
        );
        return {
          uid: textOf(event, 'uid'),
          turn: textOf(event, 'recurrence-id'),
          reading: readEvent(event, options),
        };
      }) ?? { uid: '', turn: '', reading: leftOut('unreadable', glimpseOf(block, 'SUMMARY')) },
    ENTRIES_PER_SLICE,
  );

  // A changed turn of a series belongs to that series, which with one still ahead is no plain yearly date.
  const series = new Set(events.filter(({ turn }) => !turn).map(({ uid }) => uid));
  const changed = new Set(events.filter(({ turn }) => turn >= options.today).map(({ uid }) => uid));
  return events.flatMap(({ uid, turn, reading }) => {
    if (turn) return series.has(uid) ? [] : reading;
    return changed.has(uid) && !isLeftOut(reading)
      ? leftOut('repeats', reading.title, reading.date)
      : reading;
  });
}

/** The shared readers' refusals speak of bank statements. */
function* readContent(bytes: Uint8Array): Sliced<string> {
  try {
    return yield* contentOf(bytes);
  } catch (error) {
    const isLarge = error instanceof RuleError && /tooLarge$/i.test(error.key);
    throw isLarge ? tooLarge() : new RuleError('dateFiles.refusals.unknown');
  }
}

/** The events of an .ics file, or the birthdays of a .vcf. It goes by content, since names and types mislead. */
export function* readDateFile(bytes: Uint8Array, options: EventOptions & ContactOptions): Sliced<Reading[]> {
  const content = yield* readContent(bytes);
  if (!/^BEGIN:V(CALENDAR|CARD|EVENT)/im.test(content)) throw new RuleError('dateFiles.refusals.unknown');

  const [events, contacts] = [blocksOf(content, 'VEVENT|VTODO|VJOURNAL'), blocksOf(content, 'VCARD')];
  if (events.length + contacts.length > DATE_FILE_LIMITS.entries) {
    throw new RuleError('dateFiles.refusals.tooMany', { values: { limit: DATE_FILE_LIMITS.entries } });
  }
  const birthdaysIn = (block: string): Reading[] =>
    unlessDamaged(() => readContact(block, options)) ?? [leftOut('unreadable', glimpseOf(block, 'FN'))];
  const readings = [
    ...(yield* readEvents(content, events, options)),
    ...(yield* mapSliced(contacts, birthdaysIn, ENTRIES_PER_SLICE)).flat(),
  ];
  if (readings.length === 0) throw new RuleError('dateFiles.refusals.empty');
  return readings;
}
