import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/constants/theme';
import { useNavigator } from '@/hooks/use-navigator';
import { themedStyles } from '@/hooks/use-theme';

import { IconButton } from './button';
import { DoubleTapShield } from './double-tap-shield';
import { Text } from './text';

interface Props {
  title: string;
  /** Grey words on the title's baseline. */
  note?: string;
  /** A tab, rather than a screen above the tabs: it has a large title and no Back. */
  tab?: boolean;
  /** Buttons at the header's right. */
  actions?: ReactNode;
  /** A `ScrollBody` or a `List`, under any `Toolbar`. */
  children?: ReactNode;
}

/** The shell of every screen. */
export function Screen({ title, note, tab, actions, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigator = useNavigator();
  return (
    <View
      role="main"
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: tab ? 0 : insets.bottom }]}
    >
      <View style={styles.header}>
        {!tab && <IconButton icon="chevron-back" label={t('actions.back')} onPress={navigator.goBack} />}
        <View style={[styles.titles, tab && styles.tabTitles]}>
          <Text role="heading" variant={tab ? 'pageTitle' : 'sheetTitle'} style={styles.title}>
            {title}
          </Text>
          {note ? <Text tone="secondary">{note}</Text> : null}
        </View>
        {actions}
      </View>
      {children}
      <ArrivalShield />
    </View>
  );
}

/** Each time that the screen is opened or uncovered. Apart, so that the screen is not drawn again for it. */
function ArrivalShield(): ReactElement | null {
  return useIsFocused() ? <DoubleTapShield /> : null;
}

/** Controls that stay put above or below a body that scrolls. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().toolbar}>{children}</View>;
}

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.header,
    paddingHorizontal: SPACE.sm,
    marginVertical: SPACE.xs,
  },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  tabTitles: { paddingLeft: SPACE.sm },
  title: { flexShrink: 1 },
  toolbar: { gap: SPACE.xs, paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
}));
