import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, Toolbar } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { type SegmentedTab, segmentOf, SEGMENTS, type TabRoutes } from '@/constants/routes';
import { ReadingAhead, useFirstReadsDone } from '@/hooks/use-read';

import { SEGMENT_SCREENS } from './segments';

/** Items, Records or Money: a header, the segment track and the segment that the route names. */
export function SegmentedTabScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, SegmentedTab>): ReactElement {
  const { t } = useTranslation();
  const title = t(`tabs.${route.name}`);
  const showing = segmentOf(route.name, route.params);
  const { Body, Actions } = SEGMENT_SCREENS[showing]();
  const loaded = useFirstReadsDone();
  return (
    <ReadingAhead value={!loaded}>
      <Screen tab title={title} actions={Actions && <Actions />}>
        <Toolbar>
          <Segments
            label={title}
            options={SEGMENTS[route.name].map((value) => ({ value, label: t(`segments.${value}`) }))}
            value={showing}
            onChange={(segment) => navigation.replaceParams({ segment })}
          />
        </Toolbar>
        <Body />
      </Screen>
    </ReadingAhead>
  );
}
