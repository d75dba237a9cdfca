import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Card, CardFooter } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { Inline, Stack } from '@/components/ui/layout';
import { StatColumns } from '@/components/ui/stat-columns';
import { Caption, Text } from '@/components/ui/text';
import { type CountedDate, shelfOf, soonestOf } from '@/domain/records/date-event';
import { useFormat } from '@/hooks/use-settings';

import { distanceWords } from './count-words';

const SPANS = [7, 30];

/** Counts down to the next date or, with none ahead, up from the one that heads the list. */
export function DatesHero({ dates }: { dates: CountedDate[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [next, ...sameDay] = soonestOf(dates);
  const shown = next ?? dates.find((date) => shelfOf(date) !== 'past');
  if (!shown) return null;

  return (
    <Card>
      <Stack padded gap="xs">
        <Caption>{shown.days < 0 ? t('dates.countingUp') : t('dates.next')}</Caption>
        <Figure variant="hero">{distanceWords(t, shown.days)}</Figure>
        <Text variant="section">{shown.title}</Text>
        <Inline>
          <Caption>{format.fullDay(shown.day)}</Caption>
          {shown.years > 0 && (
            <Badge tone="accentText" icon="repeat" label={t('dates.years', { count: shown.years })} />
          )}
          {sameDay.length > 0 && <Badge label={t('home.more', { number: sameDay.length })} />}
        </Inline>
      </Stack>
      <CardFooter>
        <StatColumns
          stats={SPANS.map((span) => ({
            label: t('dates.within', { days: span }),
            figure: format.number(dates.filter(({ days }) => days >= 0 && days <= span).length),
          }))}
        />
      </CardFooter>
    </Card>
  );
}
