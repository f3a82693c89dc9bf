import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createFakeAppLifecycle } from '../../../../test/fakes/fakeAppLifecycle';
import { createNetInfoConnectivity } from '../netInfoConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function setUpConnectivity() {
  jest.clearAllMocks();
  const appLifecycle = createFakeAppLifecycle();
  const connectivity = createNetInfoConnectivity(
    'https://api.example.com',
    appLifecycle,
  );
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.calls[0]!;
  return { appLifecycle, connectivity, emitState };
}

test('configures NetInfo with no host but our own server', () => {
  setUpConnectivity();

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.example.com/health',
    }),
  );
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s gives isOnline %s', (isConnected, expected) => {
  const { connectivity, emitState } = setUpConnectivity();

  emitState({ isConnected } as NetInfoState);

  expect(connectivity.isOnline()).toBe(expected);
});

test('notifies a listener only when the connection changes', () => {
  const { connectivity, emitState } = setUpConnectivity();
  const listener = jest.fn();
  connectivity.subscribe(listener);

  [true, false, false].forEach(isConnected =>
    emitState({ isConnected } as NetInfoState),
  );

  expect(listener).toHaveBeenCalledTimes(1);
});

test('refreshes the connection state on foreground', () => {
  const { appLifecycle } = setUpConnectivity();
  appLifecycle.setActive(false);

  appLifecycle.setActive(true);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
