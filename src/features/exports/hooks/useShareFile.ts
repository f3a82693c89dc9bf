import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { ApiError } from '../../../shared/application/api/ApiError';
import { getUserDirectory } from '../../../shared/application/store/storageKeys';
import { useServices } from '../../../shared/hooks/useServices';
import { useUserSession } from '../../../shared/hooks/useSession';
import type { ExportFile } from '../domain/documents';

// The account archive holds every photo.
const DOWNLOAD_TIMEOUT_MS = 600_000;

interface ShareRequest {
  file: ExportFile;
  /** The projects whose edits and derived fields the server needs first. */
  projectIds: string[];
}

/** Syncs, downloads a file and opens the share sheet, unless the component has unmounted. */
export function useShareFile(): UseMutationResult<void, Error, ShareRequest> {
  const { apiBaseUrl, fileStore, fileTransfer, shareSheet } = useServices();
  const { user, token, reportUnauthorized, syncProject } = useUserSession();
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function shareFile({ file, projectIds }: ShareRequest): Promise<void> {
    for (const projectId of projectIds) {
      await syncProject(projectId);
    }
    const path = `${getUserDirectory(user.id)}/exports/${file.name}`;
    try {
      const { status } = await fileTransfer.downloadFile({
        url: `${apiBaseUrl}${file.apiPath}`,
        token,
        path,
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
      });
      if (status === 401) {
        reportUnauthorized();
      }
      if (status !== 200) {
        throw new ApiError(status, null);
      }
      if (isMountedRef.current) {
        await shareSheet.shareFile({ path, mimeType: file.mimeType });
      }
    } finally {
      await fileStore.deletePath(path);
    }
  }

  return useMutation({ mutationFn: shareFile });
}
