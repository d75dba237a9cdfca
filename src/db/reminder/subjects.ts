import type { ReminderSubject } from '@/domain/settings';

import type { Writer } from '../database';
import { getSettings, updateSettings } from '../settings';

export async function includeSubject(
  writer: Writer,
  subject: ReminderSubject,
  included: boolean,
): Promise<void> {
  const others = (await getSettings(writer)).mutedSubjects.filter((muted) => muted !== subject);
  await updateSettings(writer, { mutedSubjects: included ? others : [...others, subject] });
}
