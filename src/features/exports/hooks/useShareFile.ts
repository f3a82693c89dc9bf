import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useServices } from '../../../shared/hooks/useServices';
import { useUserSession } from '../../../shared/hooks/useSession';
import {
  shareExportFile,
  type ShareRequest,
} from '../application/shareExportFile';

/** Unmounting abandons a request, so that no share sheet opens over another screen. */
export function useShareFile(): UseMutationResult<void, Error, ShareRequest> {
  const services = useServices();
  const session = useUserSession();
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return useMutation({
    mutationFn(request) {
      const controller = new AbortController();
      controllerRef.current = controller;
      return shareExportFile(services, session, request, controller.signal);
    },
  });
}
