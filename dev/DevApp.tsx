import { App } from '@/app/App';
import type { DeviceAdapters } from '@/services/device/deviceAdapters';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { DevHost } from './devHost';
import { ScenarioMenu } from './scenarios/ScenarioMenu';
import { findScenario } from './scenarios/scenarios';
import { resetScenario, startScenario } from './scenarios/startScenario';

async function prepareDevice(host: DevHost): Promise<DeviceAdapters> {
  const device = await host.createDevice();
  const scenarioName = await host.getScenarioName();
  return scenarioName === null ? device : startScenario(findScenario(scenarioName), device);
}

/** Mounts the app on the chosen scenario. An unknown name shows the list of scenarios. */
export function DevApp({ host }: { host: DevHost }): ReactElement {
  const [device, setDevice] = useState<DeviceAdapters | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  useEffect(() => {
    host.addMenuItem?.('Choose scenario', () => setIsMenuOpen(true));
    prepareDevice(host).then(setDevice, (error: Error) => {
      setErrorMessage(error.message);
      return hideAsync();
    });
  }, [host]);

  async function selectScenario(scenarioName: string | null): Promise<void> {
    await resetScenario();
    await host.restartApp(scenarioName);
  }

  if (errorMessage !== null) {
    return <ScenarioMenu message={errorMessage} onSelect={selectScenario} />;
  }
  if (!device) {
    return <ActivityIndicator aria-label="Preparing scenario" style={StyleSheet.absoluteFill} />;
  }
  return (
    <>
      <App device={device} views={host.views} />
      {isMenuOpen && (
        <ScenarioMenu onSelect={selectScenario} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
