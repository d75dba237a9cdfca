import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DonutChart } from 'react-native-chart-kit/v2';

import { SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const SIZE = 236;
const HOLE = 0.68;
const CENTRE_WIDTH = 124;

interface Props {
  slices: { share: number; colour: string }[];
  /** Stands in the hole. */
  children: ReactNode;
}

/** Shares of a whole. It is decoration, so a list beside it must say the same. */
export function Ring({ slices, children }: Props): ReactElement {
  const theme = useTheme();
  const drawn = slices.filter(({ share }) => share > 0);
  return (
    <View style={styles.ring}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <DonutChart
          data={drawn.length > 0 ? drawn : [{ share: 1, colour: theme.muted }]}
          valueKey="share"
          colorKey="colour"
          width={SIZE}
          height={SIZE}
          innerRadiusRatio={HOLE}
          legend={false}
          sliceSeparator={{ visible: drawn.length > 1, color: theme.card, width: SPACE.xxs }}
          theme={{ background: theme.card }}
        />
      </View>
      <View style={styles.centre}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', width: SIZE, height: SIZE },
  centre: { width: CENTRE_WIDTH },
});
