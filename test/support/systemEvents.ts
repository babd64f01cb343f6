import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, type AppStateStatus } from 'react-native';

/** Moves the app to the background or the foreground. */
export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  await act(() => DeviceEventEmitter.emit('appState:change', status));
}

/** Has no effect on the iOS preset. */
export async function pressAndroidBack() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
