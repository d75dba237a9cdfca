import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type AnimatedStyle, clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Size } from '@/domain/photo';

const DOUBLE_TAP_SCALE = 2.5;
/** Times the scale at which the picture is as wide as its frame. */
const MOST_SCALE = 6;

interface Zoom {
  /** For the frame: pinch, drag and double tap. */
  gesture: ComposedGesture;
  /** For the picture, which stands in the frame's middle. */
  style: AnimatedStyle<ViewStyle>;
  zoomBy(factor: number): void;
}

export function useZoom(frame: Size, picture: Size): Zoom {
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });
  const fullWidth = frame.width / picture.width;

  /** No edge of the picture comes further in than the frame's. */
  const show = (scale: number, x: number, y: number): void => {
    'worklet';
    const spareX = Math.max(0, picture.width * scale - frame.width) / 2;
    const spareY = Math.max(0, picture.height * scale - frame.height) / 2;
    view.set({ scale, x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) });
  };

  /** What is under that point of the frame stays there. */
  const zoomAt = (factor: number, left: number, top: number): void => {
    'worklet';
    const { scale, x, y } = view.get();
    const next = clamp(scale * factor, 1, fullWidth * MOST_SCALE);
    const fixedX = left - frame.width / 2;
    const fixedY = top - frame.height / 2;
    show(next, fixedX + ((x - fixedX) * next) / scale, fixedY + ((y - fixedY) * next) / scale);
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    zoomAt(scaleChange, focalX, focalY);
  });
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = view.get();
      show(scale, x + changeX, y + changeY);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      'worklet';
      zoomAt(view.get().scale > 1 ? 0 : Math.max(DOUBLE_TAP_SCALE, fullWidth), x, y);
    });

  const style = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, drag, doubleTap),
    style,
    zoomBy: (factor) => zoomAt(factor, frame.width / 2, frame.height / 2),
  };
}
