import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Band } from '@/components/ui/band';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { FormGroup } from '@/components/ui/form/form-group';
import { SwitchRow } from '@/components/ui/form/rows';
import { Inline } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Toolbar } from '@/components/ui/screen';
import { StatColumns } from '@/components/ui/stat-columns';
import { isLeftOut, type ReadDate, type Reading } from '@/domain/date-files/reading';
import { useImportDates } from '@/hooks/records/use-date-files';
import { useOpenSegment } from '@/hooks/use-navigator';
import { useFormat, useToday } from '@/hooks/use-settings';
import { showFailure } from '@/hooks/use-write';
import { groupBy } from '@/utils/collections';

import { lunarWords } from './count-words';

const GROUPS = ['fresh', 'leftOut', 'known'] as const;

function groupOf(reading: Reading): (typeof GROUPS)[number] {
  if (!isLeftOut(reading)) return 'fresh';
  return reading.obstacle === 'known' ? 'known' : 'leftOut';
}

/** What a file would add, what it cannot and why, and what is here already. */
export function DatesPreview({
  readings,
  onCancel,
}: {
  readings: Reading[];
  onCancel(): void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const openSegment = useOpenSegment();
  const importDates = useImportDates();
  const [unticked, setUnticked] = useState<ReadonlySet<Reading>>(new Set());

  const groups = groupBy(readings, groupOf);
  const fresh = readings.flatMap((reading) => (isLeftOut(reading) ? [] : reading));
  const past = fresh.filter(({ yearly, date }) => !yearly && date < today);
  const chosen = fresh.filter((date) => !unticked.has(date));

  const tick = (dates: ReadDate[], ticked: boolean): void => {
    const changed = new Set(dates);
    setUnticked(new Set(fresh.filter((date) => (changed.has(date) ? !ticked : unticked.has(date)))));
  };

  const renderRow = (reading: Reading): ReactElement => {
    const day = reading.date && format.fullDay(reading.date);
    if (isLeftOut(reading)) {
      const why = reading.obstacle !== 'known' && t(`dateFiles.obstacles.${reading.obstacle}`);
      return <Row title={reading.title || '—'} caption={[day, why]} />;
    }
    const { title, time, lunar, yearly, countsYears, date } = reading;
    return (
      <Row
        leading={
          <Checkbox label={title} checked={!unticked.has(reading)} onChange={(on) => tick([reading], on)} />
        }
        title={title}
        caption={[
          countsYears ? day : format.day(date),
          time && format.time(time),
          lunar && lunarWords(t, lunar),
          yearly && t('dateFiles.yearly'),
        ]}
      />
    );
  };

  return (
    <>
      <List
        inset="text"
        rows={GROUPS.flatMap((group) => groups.get(group) ?? []).map((reading, index) => ({
          reading,
          index,
        }))}
        keyOf={({ index }) => String(index)}
        groupOf={({ reading }) => groupOf(reading)}
        renderBand={({ reading }) => <Band title={t(`dateFiles.groups.${groupOf(reading)}`)} />}
        renderRow={({ reading }) => renderRow(reading)}
        header={
          <>
            <Card padded>
              <StatColumns
                stats={GROUPS.map((group) => ({
                  label: t(`dateFiles.groups.${group}`),
                  figure: format.number(groups.get(group)?.length ?? 0),
                }))}
              />
            </Card>
            {past.length > 0 && (
              <FormGroup>
                <SwitchRow
                  label={t('dateFiles.withPast')}
                  value={past.some((date) => !unticked.has(date))}
                  onChange={(on) => tick(past, on)}
                />
              </FormGroup>
            )}
          </>
        }
      />
      <Toolbar>
        <Inline>
          <Button variant="secondary" label={t('actions.cancel')} onPress={onCancel} />
          <Button
            grow
            disabled={chosen.length === 0}
            label={t('dateFiles.importCount', { count: chosen.length })}
            onPress={() => void importDates.attempt(chosen).then(() => openSegment('dates'), showFailure)}
          />
        </Inline>
      </Toolbar>
    </>
  );
}
