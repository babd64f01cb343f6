import { createContext, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Form } from '@/components/common/Form';
import { useColors } from '@/components/theme/useColors';

/** The height that the screen's footer occupies above an open keyboard. */
export const FooterHeightContext = createContext(0);

interface ScreenProps {
  header?: ReactNode;
  /** Docked at the bottom and above the keyboard. It pads the bottom safe area, as `ActionBar` does. */
  footer?: ReactNode;
  /** True for a screen above the bottom tab bar, which pads the bottom safe area itself. */
  hasTabBar?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, hasTabBar, children }: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: footer || hasTabBar ? 0 : insets.bottom,
  };

  return (
    <Form>
      <View style={[styles.fill, safeAreaPadding, { backgroundColor: colors.background }]}>
        {header}
        <FooterHeightContext value={footer ? footerHeight : 0}>
          <View style={styles.fill}>{children}</View>
        </FooterHeightContext>
        {!!footer && (
          <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
          >
            {footer}
          </KeyboardStickyView>
        )}
      </View>
    </Form>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
