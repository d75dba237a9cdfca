import ICAL from 'ical.js';

import { RuleError } from '../rule-error';
import { blocksOf, glimpseOf, linesOf, unfolded } from './content-lines';
import { type ContactOptions, readContact } from './read-contact';
import { EVENT_LINES, type EventOptions, readEvent, textOf } from './read-event';
import { DATE_FILE_LIMITS, isLeftOut, leftOut, type Reading } from './reading';

const ZONE_LINES = /^(BEGIN|END|TZID|DTSTART|TZOFFSETFROM|TZOFFSETTO|RRULE|RDATE)[;:]/i;
/** Many exporters leave out the `VALUE=DATE` that the library needs. */
const BARE_DAY = /^(DTSTART|DTEND|RECURRENCE-ID|EXDATE)[^:\n]*:(\d{8})$/gim;

/** What the library makes of an entry, or null if it is damaged. */
function unlessDamaged<Result>(read: () => Result): Result | null {
  try {
    return read();
  } catch {
    return null;
  }
}

function readEvents(content: string, blocks: string[], options: EventOptions): Reading[] {
  const zones = blocksOf(content, 'VTIMEZONE').map((block) =>
    unlessDamaged(() => ICAL.parse(linesOf(block, ZONE_LINES))),
  );
  const calendar = new ICAL.Component(['vcalendar', [], zones.filter(Boolean)]);
  const events = blocks.map(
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

/** The events of an .ics file, or the birthdays of a .vcf. It goes by content, since names and types mislead. */
export function readDateFile(bytes: Uint8Array, options: EventOptions & ContactOptions): Reading[] {
  const content = unfolded(bytes);
  if (!/^BEGIN:V(CALENDAR|CARD|EVENT)/im.test(content)) throw new RuleError('dateFiles.refusals.unknown');

  const [events, contacts] = [blocksOf(content, 'VEVENT|VTODO|VJOURNAL'), blocksOf(content, 'VCARD')];
  if (events.length + contacts.length > DATE_FILE_LIMITS.entries) {
    throw new RuleError('dateFiles.refusals.tooMany', { values: { limit: DATE_FILE_LIMITS.entries } });
  }
  const readings = [
    ...readEvents(content, events, options),
    ...contacts.flatMap(
      (block) =>
        unlessDamaged(() => readContact(block, options)) ?? leftOut('unreadable', glimpseOf(block, 'FN')),
    ),
  ];
  if (readings.length === 0) throw new RuleError('dateFiles.refusals.empty');
  return readings;
}
