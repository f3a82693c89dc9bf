import type {
  Permissions,
  PermissionStatus,
} from '../../src/shared/application/ports/Permissions';

/** Set this localStorage key to `blocked` to preview a refused camera permission. */
export const CAMERA_PERMISSION_KEY = 'renokira-camera-permission';

async function readStatus(): Promise<PermissionStatus> {
  const isBlocked = localStorage.getItem(CAMERA_PERMISSION_KEY) === 'blocked';
  return isBlocked ? 'blocked' : 'granted';
}

export const localStoragePermissions: Permissions = {
  checkCamera: readStatus,
  requestCamera: readStatus,
  async openSettings() {
    if (window.confirm('A phone opens its settings here. Allow the camera?')) {
      localStorage.removeItem(CAMERA_PERMISSION_KEY);
    }
  },
};
