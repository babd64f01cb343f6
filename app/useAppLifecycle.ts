import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/components/hooks/useServices';
import type { Services } from '@/services/createServices';

function refreshRemoteState({ subscription, sync }: Services): void {
  void subscription.refreshEntitlement();
  void sync.requestSync();
}

function runLaunchTasks(services: Services): void {
  refreshRemoteState(services);
  void services.files.deleteReleasedFiles();
  void services.backup.deleteTemporaryFiles();
}

/** Starts background work after the first render and on each return, and autosaves on leaving. */
export function useAppLifecycle(): void {
  const services = useServices();

  useEffect(() => {
    runLaunchTasks(services);
    const listener = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshRemoteState(services);
      else void services.editorSession.flushAutosave();
    });
    return () => listener.remove();
  }, [services]);
}
