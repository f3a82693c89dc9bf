import type { PhotoFiles } from './PhotoFiles';
import type { Photo } from '../../../shared/api/records';
import type { UploadRequest } from '../../../shared/application/ports/FileTransfer';
import type { Services } from '../../../shared/application/ports/Services';
import type { UserSession } from '../../../shared/application/session/UserSession';
import type { ProjectRecords } from '../../../shared/application/store/ProjectRecords';
import {
  getParentId,
  type PendingPhoto,
  type UploadFailure,
} from '../domain/photoItem';

type SendFailure = UploadFailure | 'unauthorized';

interface SendContext extends Pick<UploadRequest, 'onProgress' | 'signal'> {
  files: PhotoFiles;
  services: Pick<Services, 'apiBaseUrl' | 'fileTransfer'>;
  session: UserSession;
}

/** Repeating the request cannot change these responses. */
const FAILURE_BY_STATUS: Partial<Record<number, SendFailure>> = {
  401: 'unauthorized',
  409: 'limit',
  413: 'refused',
  422: 'refused',
};

/** The server would answer 422, which otherwise means that the file is unusable. */
function hasRejectedReference(
  { projectId, details }: PendingPhoto,
  records: ProjectRecords,
): boolean {
  return [projectId, details.taskId, getParentId(details)].some(id => {
    const record = id ? records.getStored(id) : undefined;
    return Boolean(record?.rejection && !record.server);
  });
}

/** Makes one upload attempt, and resolves to the server's record. Rejects on a transport failure. */
export async function sendPhoto(
  photo: PendingPhoto,
  { files, services, session, onProgress, signal }: SendContext,
): Promise<Photo | SendFailure> {
  const { store, syncEngine, token } = session;
  // React Native reports an unreadable file as a network failure.
  if (!(await files.findUri(photo, 'image'))) {
    return 'missingFile';
  }
  // The server must have the project, and the record that the photo refers to.
  if (syncEngine.getStatus().pendingCount > 0) {
    await syncEngine.syncNow();
  }
  if (hasRejectedReference(photo, store.getProjectRecords(photo.projectId))) {
    return 'rejectedReference';
  }
  const fields = Object.entries({ id: photo.id, ...photo.details }).filter(
    (entry): entry is [string, string] => entry[1] !== null,
  );
  const { status, body } = await services.fileTransfer.uploadFile({
    url: `${services.apiBaseUrl}/projects/${photo.projectId}/photos`,
    token,
    path: files.getPath(photo, 'image'),
    fields: Object.fromEntries(fields),
    onProgress,
    signal,
  });
  return status === 201
    ? (JSON.parse(body) as Photo)
    : (FAILURE_BY_STATUS[status] ?? 'transfer');
}
