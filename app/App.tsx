import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '@/components/common/ToastHost';
import { NativeViewsContext } from '@/components/hooks/useNativeViews';
import { ThemeProvider } from '@/components/theme/ThemeProvider';
import type { DeviceAdapters } from '@/services/device/deviceAdapters';
import type { NativeViews } from '@/services/device/nativeViews';
import { AppNavigation } from './AppNavigation';
import { RenderErrorBoundary } from './RenderErrorBoundary';
import { ServicesProvider } from './ServicesProvider';

interface AppProps {
  device: DeviceAdapters;
  views: NativeViews;
}

export function App({ device, views }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <NativeViewsContext value={views}>
              <ServicesProvider device={device}>
                <RenderErrorBoundary>
                  <AppNavigation />
                </RenderErrorBoundary>
              </ServicesProvider>
            </NativeViewsContext>
            <ToastHost />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
