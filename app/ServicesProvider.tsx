import { memoize } from 'es-toolkit';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider as ReduxProvider } from 'react-redux';
import { ErrorState } from '@/components/common/ErrorState';
import { ServicesContext } from '@/components/hooks/useServices';
import { Screen } from '@/components/layout/Screen';
import { useAppFonts } from '@/components/theme/useAppFonts';
import { createServices, type Services } from '@/services/createServices';
import type { DeviceAdapters } from '@/services/device/deviceAdapters';
import { describeError } from '@/services/errors';

interface ServicesProviderProps {
  device: DeviceAdapters;
  children: ReactNode;
}

type LaunchResult = { services: Services } | { error: unknown };

/**
 * Android mounts the app again in the same process when it recreates the activity, as it does after
 * a change of font size. A second set of services would share the first one's SQLite connection
 * without sharing its queue.
 */
const getServices = memoize(createServices);

async function launchServices(device: DeviceAdapters): Promise<LaunchResult> {
  try {
    return { services: await getServices(device) };
  } catch (error) {
    getServices.cache.delete(device);
    return { error };
  }
}

/** Builds the services behind the splash screen. A failure shows an error and changes no data. */
export function ServicesProvider({ device, children }: ServicesProviderProps): ReactElement | null {
  const areFontsReady = useAppFonts();
  const [result, setResult] = useState<LaunchResult | null>(null);
  const isReady = areFontsReady && result !== null;

  useEffect(() => {
    void launchServices(device).then(setResult);
  }, [device]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  if ('error' in result) {
    return (
      <Screen>
        <ErrorState
          title="Your records couldn’t be opened"
          message={`Nothing has been deleted. ${describeError(result.error)}`}
          onRetry={() => launchServices(device).then(setResult)}
        />
      </Screen>
    );
  }

  return (
    <ServicesContext value={result.services}>
      <ReduxProvider store={result.services.store}>{children}</ReduxProvider>
    </ServicesContext>
  );
}
