import type { TFunction } from 'i18next';

import { type DaySummary, type Lead, TOPICS, totalOf } from '@/domain/reminder/summary';
import type { Reminder } from '@/services/reminders';

const NEAR_DAYS = ['today', 'tomorrow'] as const;

function leadText(t: TFunction, { topic, name, count, missed }: Lead): string {
  if (missed) return t('reminder.leads.missed', { name });
  if (topic === 'dates' || topic === 'expiring') {
    return t(`reminder.leads.${topic}.${NEAR_DAYS[count] ?? 'later'}`, { name, count });
  }
  return t(`reminder.leads.${topic}`, { name, count });
}

/** A line for each name, then one line that counts every topic which the names do not cover. */
export function reminderText(t: TFunction, summary: DaySummary): Pick<Reminder, 'title' | 'body'> {
  const { leads, counts } = summary;
  const counted = TOPICS.filter(
    (topic) => counts[topic] > leads.filter((lead) => lead.topic === topic).length,
  );
  const lines = [
    ...leads.map(
      (lead) => leadText(t, lead) + (lead.turn ? ` · ${t('turns.whose', { name: lead.turn })}` : ''),
    ),
    counted.map((topic) => t(`reminder.counts.${topic}`, { count: counts[topic] })).join(' · '),
  ];
  return { title: t('reminder.title', { count: totalOf(summary) }), body: lines.filter(Boolean).join('\n') };
}
