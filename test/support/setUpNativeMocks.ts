import { configure } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
// The test renderer has no native views, and the sheet warns when it finds no handle for one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-pager-view', () => jest.requireActual('./fakePagerView').FakePagerView);

// The bottom sheet passes dependency arrays to Reanimated, which warns about each one.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

beforeEach(() => {
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(`appState:${type}`, listener),
    );
});

// Screens wait for real SQLite and file I/O, which is slow on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });
