import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// No idle period occurs unless a test provides one.
Object.assign(globalThis, { requestIdleCallback: jest.fn() });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/Modal/Modal', () =>
  jest.requireActual('./fakes/FakeModal'),
);

// A notice that animates in starts its hide timer afterwards, which can be after the test's unmount.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));
