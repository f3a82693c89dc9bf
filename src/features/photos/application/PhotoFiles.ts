import { ApiError } from '../../../shared/application/api/ApiError';
import type { Services } from '../../../shared/application/ports/Services';
import type { UserSession } from '../../../shared/application/session/UserSession';
import { getPhotoDirectory } from '../../../shared/application/store/storageKeys';
import type { PhotoItem } from '../domain/photoItem';

export type PhotoVariant = 'image' | 'thumbnail';

export type PhotoIdentity = Pick<PhotoItem, 'id' | 'projectId'>;

/** The device's copies of photos. They are in the user's directory, which signing out deletes. */
export class PhotoFiles {
  constructor(
    private readonly session: UserSession,
    private readonly services: Pick<
      Services,
      'apiBaseUrl' | 'fileStore' | 'fileTransfer'
    >,
  ) {}

  getPath({ id, projectId }: PhotoIdentity, variant: PhotoVariant): string {
    return `${this.getDirectory(projectId)}/${id}.${variant}.jpg`;
  }

  findUri(photo: PhotoIdentity, variant: PhotoVariant): Promise<string | null> {
    return this.services.fileStore.findFileUri(this.getPath(photo, variant));
  }

  importImage(photo: PhotoIdentity, sourceUri: string): Promise<void> {
    const path = this.getPath(photo, 'image');
    return this.services.fileStore.importFile(sourceUri, path);
  }

  /** Returns a local URI, and downloads `apiPath` only if the device has no copy that would do. */
  async loadUri(
    photo: PhotoIdentity,
    variant: PhotoVariant,
    apiPath: string | null,
  ): Promise<string> {
    let uri = await this.findUri(photo, variant);
    if (!uri && variant === 'thumbnail') {
      uri = await this.findUri(photo, 'image');
    }
    if (!uri && apiPath) {
      await this.downloadFile(apiPath, this.getPath(photo, variant));
      uri = await this.findUri(photo, variant);
    }
    if (!uri) {
      throw new Error(`Photo ${photo.id} has no ${variant} file.`);
    }
    return uri;
  }

  async deleteUnusedFiles(
    projectId: string,
    isPhotoKept: (photoId: string) => boolean,
  ): Promise<void> {
    const { fileStore } = this.services;
    const directory = this.getDirectory(projectId);
    for (const name of await fileStore.listFiles(directory)) {
      if (!isPhotoKept(name.slice(0, name.indexOf('.')))) {
        await fileStore.deletePath(`${directory}/${name}`);
      }
    }
  }

  private getDirectory(projectId: string): string {
    return getPhotoDirectory(this.session.user.id, projectId);
  }

  private async downloadFile(apiPath: string, path: string): Promise<void> {
    const { status } = await this.services.fileTransfer.downloadFile({
      url: this.services.apiBaseUrl + apiPath,
      token: this.session.token,
      path,
    });
    if (status === 401) {
      this.session.reportUnauthorized();
    }
    if (status !== 200) {
      throw new ApiError(status, null);
    }
  }
}
