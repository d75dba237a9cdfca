import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Stack } from '@/components/ui/layout';
import { Screen, Toolbar } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { type SegmentedTab, type SegmentName, segmentOf, SEGMENTS, type TabRoutes } from '@/constants/routes';
import { IsChosenSegment } from '@/hooks/use-in-view';
import { useSegmentsStore } from '@/store/segments.store';

import { Pane } from './pane';
import { SEGMENT_SCREENS } from './segments';

/** Items, Records or Money: a header, the segment track and the segment that the route names. */
export function SegmentedTabScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, SegmentedTab>): ReactElement {
  const { t } = useTranslation();
  const title = t(`tabs.${route.name}`);
  const showing = segmentOf(route.name, route.params);
  const { Actions } = SEGMENT_SCREENS[showing]();

  // A field in the segment that is left would keep its focus.
  useEffect(() => () => Keyboard.dismiss(), [showing]);

  return (
    <Screen tab title={title} actions={Actions && <Actions />}>
      <Toolbar>
        <Segments
          label={title}
          options={SEGMENTS[route.name].map((value) => ({ value, label: t(`segments.${value}`) }))}
          value={showing}
          onChange={(segment) => navigation.replaceParams({ segment })}
        />
      </Toolbar>
      <Stack fill>
        {SEGMENTS[route.name].map((name) => (
          <SegmentPane key={name} name={name} shown={name === showing} />
        ))}
      </Stack>
    </Screen>
  );
}

/** Mounted from its first visit on. */
function SegmentPane({ name, shown }: { name: SegmentName; shown: boolean }): ReactElement | null {
  const isShown = useLatestCallback(() => shown);
  const restarts = useSegmentsStore((state) => state.restarts[name]);
  const [mounted, setMounted] = useState(shown);
  if (shown && !mounted) setMounted(true);
  if (!mounted) return null;

  const { Body } = SEGMENT_SCREENS[name]();
  return (
    <Pane shown={shown}>
      <IsChosenSegment value={isShown}>
        <Body key={restarts} />
      </IsChosenSegment>
    </Pane>
  );
}
