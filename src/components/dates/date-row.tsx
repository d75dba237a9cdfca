import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TagList } from '@/components/tags/tag-list';
import { Row } from '@/components/ui/row';
import { Caption } from '@/components/ui/text';
import type { CountedDate } from '@/domain/records/date-event';
import { useFormat } from '@/hooks/use-settings';
import { shortened, tidy } from '@/utils/text';

import { distanceWords, lunarWords } from './count-words';
import { DayLeaf } from './day-leaf';

const NOTE_GLIMPSE = 80;

interface Props {
  date: CountedDate;
  /** With its note and tags. */
  detailed?: boolean;
  onPress(): void;
}

export function DateRow({ date, detailed, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const past = date.days < 0;
  return (
    <Row
      icon={<DayLeaf day={date.day} faded={past} />}
      title={date.title}
      caption={[
        format.dayWithWeekday(date.day),
        date.time && format.time(date.time),
        date.years > 0 && t('dates.years', { count: date.years }),
      ]}
      figure={distanceWords(t, date.days)}
      figureTone={past ? 'secondary' : 'accentText'}
      onPress={onPress}
    >
      {date.lunar && <Caption>{lunarWords(t, date.lunar)}</Caption>}
      {detailed && date.note && <Caption>{shortened(tidy(date.note), NOTE_GLIMPSE)}</Caption>}
      {detailed && date.tags.length > 0 && <TagList tags={date.tags} />}
    </Row>
  );
}
