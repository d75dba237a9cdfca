import BottomSheet, { type BottomSheetBackgroundProps, BottomSheetView } from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION, RADIUS, SPACE } from '@/constants/theme';
import { useBack } from '@/hooks/use-back';
import { useSheetExit } from '@/hooks/use-leave-guard';
import { SheetState, useSheet } from '@/hooks/use-sheet';
import { themedStyles } from '@/hooks/use-theme';

import { IconButton } from '../button';
import { Surface } from '../card';
import { Text } from '../text';
import { SheetBody } from './sheet-body';

const HANDLE_HEIGHT = 20;
const TIMING = { duration: DURATION.sheet, easing: Easing.out(Easing.cubic) };

/** Tells a sheet's `heading` whether leaving would lose input. */
export const UnsavedInput = createContext(false);

export interface SheetProps {
  title: string;
  /** Drawn in place of the title, which then only names the sheet. */
  heading?: ReactNode;
  /** Whether closing would lose input, and so asks first. */
  changed?: boolean;
  /** Stays in view under the content, which scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Every bottom sheet. Show the component that renders it with `openSheet`. */
export function Sheet({ title, heading, changed = false, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { close } = useSheet();
  const state = use(SheetState);
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(useSafeAreaFrame().height);
  const keyboard = useKeyboardState((state) => state.height);
  const sheet = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  const leave = useSheetExit(changed);
  useBack(state === 'onTop', leave);
  useEffect(() => {
    if (state === 'closing') sheet.current?.forceClose();
  }, [state]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={leave}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[StyleSheet.absoluteFill, fade]}>
        <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={leave} style={styles.scrim} />
      </Animated.View>
      <BottomSheet
        ref={sheet}
        animatedIndex={animatedIndex}
        animationConfigs={TIMING}
        topInset={insets.top}
        enablePanDownToClose={!changed}
        enableContentPanningGesture={false}
        onClose={close}
        keyboardBehavior="interactive"
        keyboardBlurBehavior="restore"
        android_keyboardInputMode="adjustPan"
        // With its defaults the sheet is one accessible element, which hides its fields.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={Background}
        handleComponent={Handle}
      >
        <BottomSheetView>
          <View
            style={{
              maxHeight: height - insets.top - keyboard - HANDLE_HEIGHT - SPACE.sm,
              paddingBottom: (keyboard > 0 ? 0 : insets.bottom) + SPACE.md,
            }}
          >
            <Surface value="card">
              <View style={styles.header}>
                <View style={styles.heading}>
                  {heading ? (
                    <UnsavedInput value={changed}>{heading}</UnsavedInput>
                  ) : (
                    <Text role="heading" variant="sheetTitle">
                      {title}
                    </Text>
                  )}
                </View>
                <IconButton icon="close" tone="secondary" label={t('actions.close')} onPress={leave} />
              </View>
              <SheetBody>{children}</SheetBody>
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </Surface>
          </View>
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles((theme) => ({
  scrim: { flex: 1, backgroundColor: theme.scrim },
  background: {
    backgroundColor: theme.card,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: HANDLE_HEIGHT - 2 * SPACE.sm,
    marginVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: theme.muted,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  heading: { flex: 1 },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
}));
