import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PermissionStatus } from '../../../shared/application/ports/Permissions';
import { useServices } from '../../../shared/hooks/useServices';

/** Android cannot report a refusal without prompting again, so the device remembers it. */
const REFUSAL_KEY = 'cameraRefusal';

/** `refused`: the user said no, but the system may still prompt again. */
export type CameraStatus = PermissionStatus | 'refused';

interface CameraAccess {
  /** Undefined until the first check has finished. */
  status: CameraStatus | undefined;
  requestAccess: () => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}

/** The camera permission, checked on mount and on each return to the app. It never prompts unasked. */
export function useCameraAccess(): CameraAccess {
  const { appLifecycle, keyValueStore, permissions } = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['cameraAccess'],
    staleTime: 0,
    queryFn: async (): Promise<CameraStatus> => {
      const systemStatus = await permissions.checkCamera();
      const isRefused = (await keyValueStore.getItem(REFUSAL_KEY)) === 'true';
      return systemStatus === 'requestable' && isRefused
        ? 'refused'
        : systemStatus;
    },
  });

  useEffect(
    () => appLifecycle.subscribe(() => void refetch()),
    [appLifecycle, refetch],
  );

  return {
    status,
    async requestAccess() {
      const result = await permissions.requestCamera();
      const isRefused = result === 'requestable' || result === 'blocked';
      await keyValueStore.setMany({ [REFUSAL_KEY]: String(isRefused) });
      await refetch();
      return result;
    },
    async openSettings() {
      await permissions.openSettings();
      await refetch();
    },
  };
}
