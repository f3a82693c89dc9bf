import { Platform } from 'react-native';

import type { PermissionStatus } from '../../src/shared/application/ports/Permissions';

export function createFakePermissions() {
  let cameraStatus: PermissionStatus = 'granted';
  return {
    setCameraStatus(status: PermissionStatus) {
      cameraStatus = status;
    },
    checkCamera: async (): Promise<PermissionStatus> =>
      Platform.OS === 'android' && cameraStatus === 'blocked'
        ? 'requestable'
        : cameraStatus,
    requestCamera: jest.fn(async () => cameraStatus),
    openSettings: jest.fn(async () => {}),
  };
}
