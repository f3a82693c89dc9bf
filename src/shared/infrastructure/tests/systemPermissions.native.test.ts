import { Platform } from 'react-native';
import { check, openSettings, request } from 'react-native-permissions';

import { systemPermissions } from '../systemPermissions';

jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    ANDROID: { CAMERA: 'android.permission.CAMERA' },
    IOS: { CAMERA: 'ios.permission.CAMERA' },
  },
  check: jest.fn(),
  request: jest.fn(),
  openSettings: jest.fn(),
}));

describe.each([
  ['checkCamera', check],
  ['requestCamera', request],
] as const)('%s', (method, nativeFunction) => {
  it("names this platform's camera permission", async () => {
    await systemPermissions[method]();

    expect(nativeFunction).toHaveBeenLastCalledWith(
      `${Platform.OS}.permission.CAMERA`,
    );
  });

  it.each([
    ['granted', 'granted'],
    ['limited', 'granted'],
    ['denied', 'requestable'],
    ['blocked', 'blocked'],
    ['unavailable', 'unavailable'],
  ] as const)('maps %s to %s', async (nativeStatus, expected) => {
    jest.mocked(nativeFunction).mockResolvedValue(nativeStatus);

    expect(await systemPermissions[method]()).toBe(expected);
  });
});

it("opens the app's own page in the settings", async () => {
  await systemPermissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
