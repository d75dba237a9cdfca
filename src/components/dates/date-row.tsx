import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TagList } from '@/components/tags/tag-list';
import { Row } from '@/components/ui/row';
import type { CountedDate } from '@/domain/records/date-event';
import { useFormat } from '@/hooks/use-settings';

import { countWords } from './count-words';
import { DayLeaf } from './day-leaf';

interface Props {
  date: CountedDate;
  withTags?: boolean;
  onPress(): void;
}

export function DateRow({ date, withTags, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const past = date.days < 0;
  return (
    <Row
      icon={<DayLeaf day={date.day} faded={past} />}
      title={date.title}
      caption={format.dayWithWeekday(date.day)}
      figure={countWords(t, date)}
      figureTone={past ? 'secondary' : 'accentText'}
      onPress={onPress}
    >
      {withTags && date.tags.length > 0 && <TagList tags={date.tags} />}
    </Row>
  );
}
