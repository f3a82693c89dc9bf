import { ApiError } from '../../../shared/application/api/ApiError';
import type { Services } from '../../../shared/application/ports/Services';
import type { UserSession } from '../../../shared/application/session/UserSession';
import { getUserDirectory } from '../../../shared/application/store/storageKeys';
import type { ExportFile } from '../domain/documents';

// The account archive holds every photo.
const DOWNLOAD_TIMEOUT_MS = 600_000;

export interface ShareRequest {
  file: ExportFile;
  /** The projects whose edits and derived fields the server needs first. */
  projectIds: string[];
}

/** Syncs, downloads the file, and opens the share sheet unless `signal` has been aborted. */
export async function shareExportFile(
  { apiBaseUrl, createId, fileStore, fileTransfer, shareSheet }: Services,
  { user, token, reportUnauthorized, syncProject }: UserSession,
  { file, projectIds }: ShareRequest,
  signal: AbortSignal,
): Promise<void> {
  for (const projectId of projectIds) {
    await syncProject(projectId);
  }
  // An abandoned download of the same file may still be running, so each has its own directory.
  const directory = `${getUserDirectory(user.id)}/exports/${createId()}`;
  const path = `${directory}/${file.name}`;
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
    if (!signal.aborted) {
      await shareSheet.shareFile({ path, mimeType: file.mimeType });
    }
  } finally {
    await fileStore.deletePath(directory);
  }
}
