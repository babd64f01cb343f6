import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useReducer } from 'react';
import { AppState } from 'react-native';
import { useServices } from './useServices';

/** Returns the clock's time, and renders again when the screen or the app returns to the front. */
export function useCurrentTime(): Date {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useFocusEffect(
    useCallback(() => {
      requestRender();
      const listener = AppState.addEventListener('change', () => requestRender());
      return () => listener.remove();
    }, []),
  );

  return useServices().device.clock.getCurrentTime();
}
