import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { Banner } from './Banner';
import type { ToastContent } from './showToast';

function renderToast({ props, isVisible, hide }: ToastConfigParams<ToastContent>): ReactElement {
  const { message, tone, action } = props;

  function runAction(): unknown {
    // The toast stays mounted while it slides away, when a second press must not repeat the action.
    if (!isVisible) return;
    hide();
    return action?.onPress();
  }

  return (
    <View aria-hidden={!isVisible} style={styles.container}>
      <Banner
        title={message}
        tone={tone}
        action={action && { label: action.label, onPress: runAction }}
        style={styles.toast}
      />
    </View>
  );
}

/** Mount once, after the navigator and its sheets, so toasts draw above both. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();

  return <Toast type="app" config={{ app: renderToast }} topOffset={insets.top + SPACING.xs} />;
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: SIZES.maxContentWidth, paddingHorizontal: SPACING.lg },
  toast: { boxShadow: SHADOWS.floating },
});
