import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CardFooter } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { Inline, Stack } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Caption } from '@/components/ui/text';
import { isAnyTime, type TrackedChore } from '@/domain/records/chore';
import { choresDueByDay } from '@/domain/records/chore-forecast';
import { useFormat, useToday } from '@/hooks/use-settings';
import { addDays, weekdayOf } from '@/utils/days';

/** What is left today, over how many fall on each of the next seven days. */
export function ChoresHero({ chores }: { chores: TrackedChore[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [waiting = [], ...week] = choresDueByDay(chores, today, 1 + 7);
  const ahead = week.map((due) => due.filter(({ missedOn }) => !missedOn).length);
  const left = waiting.length;
  const done = chores.filter((chore) => chore.tasks[today] === 'done' && !isAnyTime(chore)).length;
  const total = done + left;
  const atRest = total === 0 ? t('chores.nothingDue') : t('chores.allDone');

  return (
    <Card>
      <Stack padded>
        <Inline spread>
          <Caption>{t('chores.today')}</Caption>
          {total > 0 && <Caption tabular>{t('chores.progress', { done, total })}</Caption>}
        </Inline>
        <Figure variant="hero">{left > 0 ? t('chores.toDo', { count: left }) : atRest}</Figure>
        {total > 0 && <ProgressBar share={done / total} />}
      </Stack>
      <CardFooter>
        <View style={styles.week}>
          {ahead.map((count, index) => {
            const weekday = weekdayOf(addDays(today, index + 1));
            return (
              <View
                key={weekday}
                accessible
                role="img"
                aria-label={t('chores.dueOnDay', { day: format.weekday(weekday, 'long'), count })}
                style={styles.day}
              >
                <Figure variant="tick" tone="secondary" align="center">
                  {format.weekday(weekday, 'short')}
                </Figure>
                <Figure variant="section" tone={count > 0 ? 'text' : 'secondary'} align="center">
                  {format.number(count)}
                </Figure>
              </View>
            );
          })}
        </View>
      </CardFooter>
    </Card>
  );
}

const styles = StyleSheet.create({ week: { flexDirection: 'row' }, day: { flex: 1 } });
