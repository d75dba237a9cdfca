import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DURATION } from '@/constants/theme';
import { useIsPrepared } from '@/hooks/use-sheet';

const TIMING = { duration: DURATION.sheet, easing: Easing.out(Easing.cubic) };

interface Motion extends Pick<BottomSheetProps, 'animatedIndex' | 'animatedPosition' | 'animationConfigs'> {
  /** For the scrim. */
  fade: AnimatedStyle<ViewStyle>;
  /** For a frame around the sheet. */
  slide: AnimatedStyle<ViewStyle>;
}

/**
 * The library slides a sheet in as it mounts. A prepared sheet has done that unseen, so its frame slides
 * instead. Mounting it closed is no way out: the library drops an opening that comes before its layout.
 */
export function useSheetMotion(windowHeight: number): Motion {
  const prepared = useIsPrepared();
  const animatedIndex = useSharedValue(-1);
  const animatedPosition = useSharedValue(0);
  const entered = useSharedValue(prepared ? 0 : 1);

  useEffect(() => {
    if (!prepared) entered.set(withTiming(1, TIMING));
  }, [prepared, entered]);

  const fade = useAnimatedStyle(() => ({ opacity: (animatedIndex.get() + 1) * entered.get() }));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entered.get()) * (windowHeight - animatedPosition.get()) }],
  }));
  return { fade, slide, animatedIndex, animatedPosition, animationConfigs: TIMING };
}
