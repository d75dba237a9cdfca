import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { QuickAddSheet } from '@/components/ledger/quick-add-sheet';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { segmentOf, type TabRoutes } from '@/constants/routes';
import { GROWTH, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useNavigator } from '@/hooks/use-navigator';
import { themedStyles } from '@/hooks/use-theme';
import { openSheet } from '@/store/sheets.store';

import { SEGMENT_SCREENS } from './segments';

const ICONS = {
  Home: 'home',
  Items: 'basket',
  Records: 'reader',
  Money: 'wallet',
} as const satisfies Record<keyof TabRoutes, IconName>;

const DISC = 52;
/** How far the disc stands above the bar. */
const RISE = 16;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigator = useNavigator();
  const route = state.routes[state.index];
  const showing = route?.name as keyof TabRoutes;

  const add = (): void => {
    if (showing === 'Home') openSheet(<QuickAddSheet />);
    else SEGMENT_SCREENS[segmentOf(showing, route?.params)]().add(navigator);
  };

  const open = useLatestCallback((name: string) => navigation.navigate(name, undefined, { merge: true }));
  const tab = (name: keyof TabRoutes): ReactElement => (
    <TabButton name={name} active={name === showing} onOpen={open} />
  );

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.ground} />
      <View role="tablist" style={styles.pair}>
        {tab('Home')}
        {tab('Items')}
      </View>
      <Touchable label={t('actions.add')} onPress={add} style={styles.disc}>
        <Icon name="add" size={28} tone="onAccent" />
      </Touchable>
      <View role="tablist" style={styles.pair}>
        {tab('Records')}
        {tab('Money')}
      </View>
    </View>
  );
}

function TabButton({
  name,
  active,
  onOpen,
}: {
  name: keyof TabRoutes;
  active: boolean;
  onOpen(name: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`tabs.${name}`);
  const tone = active ? 'text' : 'secondary';
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={active}
      onPress={() => onOpen(name)}
      style={styles.tab}
    >
      <Icon name={active ? ICONS[name] : `${ICONS[name]}-outline`} size={24} tone={tone} />
      <Text variant="tick" tone={tone} maxFontSizeMultiplier={GROWTH.tabLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  // On Android a child outside its parent gets no touches, so the bar reaches up to hold the disc.
  bar: { flexDirection: 'row', gap: SPACE.xs, marginTop: -RISE, pointerEvents: 'box-none' },
  ground: {
    ...StyleSheet.absoluteFill,
    top: RISE,
    backgroundColor: theme.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: theme.muted,
  },
  pair: { flex: 1, flexDirection: 'row', height: SIZE.tabBar, marginTop: RISE },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xxs },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: theme.accent,
  },
}));
