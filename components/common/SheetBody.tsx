import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet, TextInput, View, type ViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/components/theme/useColors';
import { MAX_BAR_FONT_SCALE, SIZES, SPACING } from '@/constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** Shown between the title and the close button. */
  headerAction?: ReactNode;
  children?: ReactNode;
  /** Docked beneath the scrolling content, and above the keyboard. */
  footer?: ReactNode;
}

interface SheetBodyProps extends SheetContentProps {
  onRequestClose?(): void;
  /** Receives the height at which the content would not need to scroll. */
  onHeightChange(height: number): void;
}

export function SheetBody({
  title,
  subtitle,
  headerAction,
  children,
  footer,
  onRequestClose,
  onHeightChange,
}: SheetBodyProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<ViewInstance>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const height = headerHeight + contentHeight + footerHeight;
  const dividerColor = contentHeight > viewportHeight + SPACING.sm ? colors.border : colors.surface;

  useEffect(() => onHeightChange(height), [height, onHeightChange]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  /** The keyboard shortens a tall sheet, which can leave the focused input outside the viewport. */
  function scrollToFocusedInput(visibleHeight: number): void {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, inputHeight) => {
        scrollViewRef.current?.scrollTo({
          animated: false,
          y: Math.max(0, top + inputHeight + SPACING.xl - visibleHeight),
        });
      },
    );
  }

  return (
    <>
      <View
        style={[styles.header, { borderColor: dividerColor }]}
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          {!!subtitle && (
            <AppText
              variant="detail"
              color="textSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {headerAction}
        {onRequestClose && (
          <IconButton
            icon="close"
            color="textSecondary"
            accessibilityLabel="Close"
            onPress={onRequestClose}
          />
        )}
      </View>
      <BottomSheetScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent: { layout } }) => {
          setViewportHeight(layout.height);
          scrollToFocusedInput(layout.height);
        }}
      >
        <View
          ref={contentRef}
          style={styles.content}
          onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
        >
          {children}
        </View>
      </BottomSheetScrollView>
      <View
        style={[
          styles.footer,
          {
            borderColor: footer ? dividerColor : colors.surface,
            paddingBottom: Math.max(insets.bottom + SPACING.xs, SPACING.lg),
          },
        ]}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
  },
  titles: { flex: 1, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
  },
});
