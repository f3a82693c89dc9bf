import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  type PermissionStatus as NativeStatus,
  request,
} from 'react-native-permissions';

import type {
  Permissions,
  PermissionStatus,
} from '../application/ports/Permissions';

const CAMERA =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

const STATUSES: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

export const systemPermissions: Permissions = {
  checkCamera: async () => STATUSES[await check(CAMERA)],
  requestCamera: async () => STATUSES[await request(CAMERA)],
  openSettings: () => openSettings('application'),
};
