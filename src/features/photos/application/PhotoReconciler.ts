import type { PendingPhotoStore } from './PendingPhotoStore';
import type { PhotoFiles } from './PhotoFiles';
import type { UserSession } from '../../../shared/application/session/UserSession';
import { diffFields } from '../../../shared/application/store/diffFields';
import type { ProjectRecords } from '../../../shared/application/store/ProjectRecords';
import {
  getParentId,
  isAttachment,
  type PendingPhoto,
} from '../domain/photoItem';

/** Removes obsolete pending photos, attachments and files. The caller runs one operation at a time. */
export class PhotoReconciler {
  constructor(
    private readonly session: UserSession,
    private readonly pending: PendingPhotoStore,
    private readonly files: PhotoFiles,
  ) {}

  async reconcileProject(projectId: string): Promise<void> {
    await this.removeObsoletePhotos();
    // A reference to a deleted expense or defect reads as null.
    const orphans = this.getRecords(projectId)
      .listRecords('photo')
      .filter(photo => isAttachment(photo) && !getParentId(photo));
    for (const { id } of orphans) {
      await this.session.writer.delete('photo', projectId, id);
    }
    await this.deleteUnusedFiles(projectId);
  }

  /** Removes the pending photos that the server has, or whose project or parent is deleted. */
  removeObsoletePhotos(): Promise<void> {
    return this.removePendingPhotos(photo => this.isObsolete(photo));
  }

  async removePendingPhotos(
    shouldRemove: (photo: PendingPhoto) => boolean,
  ): Promise<void> {
    for (const photo of this.pending.listPhotos().filter(shouldRemove)) {
      await this.forwardEdits(photo);
      await this.pending.removePhoto(photo.id);
      await this.deleteUnusedFiles(photo.projectId);
    }
  }

  private getRecords(projectId: string): ProjectRecords {
    return this.session.store.getProjectRecords(projectId);
  }

  private isObsolete({ id, projectId, details }: PendingPhoto): boolean {
    const records = this.getRecords(projectId);
    const parentId = getParentId(details);
    const parent = parentId ? records.getStored(parentId) : undefined;
    return (
      records.isProjectDeleted() ||
      records.getStored(id) !== undefined ||
      (parent !== undefined && !records.getRecord(parent.entity, parent.id))
    );
  }

  /** Applies to the record, if there is one, what the user changed after the upload started. */
  private async forwardEdits(photo: PendingPhoto): Promise<void> {
    const { id, projectId } = photo;
    const { writer } = this.session;
    const record = this.getRecords(projectId).getRecord('photo', id);
    if (record) {
      const changes = diffFields(record, photo.edits);
      await (photo.isDiscarded
        ? writer.delete('photo', projectId, id)
        : writer.update('photo', projectId, id, changes));
    }
  }

  private deleteUnusedFiles(projectId: string): Promise<void> {
    return this.files.deleteUnusedFiles(
      projectId,
      photoId =>
        !!this.pending.findPhoto(photoId) ||
        !!this.getRecords(projectId).getRecord('photo', photoId),
    );
  }
}
