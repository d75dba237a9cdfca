import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE, wash } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { themedStyles, useTheme } from '@/hooks/use-theme';

import type { StatusTone } from './badge';
import { Icon, type IconName } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';

interface Props {
  message: string;
  /** A negative one is announced as an alert. */
  tone?: StatusTone;
  icon?: IconName;
  /** Buttons, under the message. */
  children?: ReactNode;
}

/** A sentence that must be seen: a warning, a failure or an offer. */
export function Notice({ message, tone = 'warning', icon = 'alert-circle', children }: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  useAnnouncement(tone === 'negative' ? message : undefined);
  return (
    <View style={styles.backing}>
      <View style={[styles.notice, { backgroundColor: wash(theme[tone], 'band') }]}>
        <Icon name={icon} tone={tone} />
        <Stack fill>
          <Text variant="chip" role={tone === 'negative' ? 'alert' : undefined}>
            {message}
          </Text>
          {children ? <Inline>{children}</Inline> : null}
        </Stack>
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  backing: { backgroundColor: theme.card, borderRadius: RADIUS.card, overflow: 'hidden' },
  notice: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md },
}));
