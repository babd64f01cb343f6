import BottomSheet from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, FadeIn, FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/components/theme/useColors';
import { FIXED_COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { IsInSheetContext, IsOnSurfaceContext } from './contexts';
import { Form } from './Form';
import { SheetBody, type SheetContentProps } from './SheetBody';
import { useIsSheetCovered } from './SheetHost';

const HANDLE_HEIGHT_PT = 16;
const ANIMATION_DURATION_MS = 220;
const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface SheetOverlayProps extends SheetContentProps {
  /** Called by the close button, the backdrop, Android Back and a swipe. */
  onRequestClose?(): void;
  isSwipeEnabled: boolean;
}

/** The backdrop and the sliding panel of an open sheet. */
export function SheetOverlay({
  onRequestClose,
  isSwipeEnabled,
  ...contentProps
}: SheetOverlayProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isCovered = useIsSheetCovered();
  const [bodyHeight, setBodyHeight] = useState(0);
  const snapPoints = useMemo(() => [Math.ceil(bodyHeight) + HANDLE_HEIGHT_PT], [bodyHeight]);

  const handleBackPress = useEffectEvent(() => {
    onRequestClose?.();
    return true;
  });

  // The newest subscription is called first, so Back reaches the top sheet before the navigator.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <View
      role="dialog"
      // A flattened view has no native view to receive VoiceOver's escape gesture.
      collapsable={false}
      aria-hidden={isCovered}
      onAccessibilityEscape={onRequestClose}
      style={styles.overlay}
    >
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={() => onRequestClose?.()}
          style={styles.backdrop}
        />
      </Animated.View>
      <Animated.View
        exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)}
        pointerEvents="box-none"
        style={styles.column}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          enablePanDownToClose={isSwipeEnabled}
          onClose={isSwipeEnabled ? onRequestClose : undefined}
          topInset={insets.top + SPACING.sm}
          keyboardBlurBehavior="restore"
          animationConfigs={ANIMATION_CONFIG}
          backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
          handleStyle={styles.handle}
          handleIndicatorStyle={[styles.handleIndicator, { backgroundColor: colors.border }]}
        >
          <IsInSheetContext value>
            <IsOnSurfaceContext value>
              <Form>
                <SheetBody
                  {...contentProps}
                  onRequestClose={onRequestClose}
                  onHeightChange={setBodyHeight}
                />
              </Form>
            </IsOnSurfaceContext>
          </IsInSheetContext>
        </BottomSheet>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center' },
  backdrop: { flex: 1, backgroundColor: FIXED_COLORS.scrim },
  column: { flex: 1, width: '100%', maxWidth: SIZES.maxContentWidth },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: { height: HANDLE_HEIGHT_PT, padding: 0, justifyContent: 'flex-end' },
  handleIndicator: { width: 32 },
});
