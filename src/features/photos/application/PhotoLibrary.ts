import { PendingPhotoStore } from './PendingPhotoStore';
import { PhotoFiles, type PhotoIdentity } from './PhotoFiles';
import type { Photo } from '../../../shared/api/records';
import { Mutex } from '../../../shared/application/Mutex';
import type { Services } from '../../../shared/application/ports/Services';
import type { UserSession } from '../../../shared/application/session/UserSession';
import { diffFields } from '../../../shared/application/store/diffFields';
import {
  RECORD_LIMITS,
  RecordLimitError,
} from '../../../shared/application/store/recordLimits';
import {
  getParentId,
  isAttachment,
  mergePhotos,
  type PendingPhoto,
  type PhotoDetails,
} from '../domain/photoItem';

export type PhotoServices = Pick<
  Services,
  | 'apiBaseUrl'
  | 'appLifecycle'
  | 'connectivity'
  | 'createId'
  | 'fileStore'
  | 'fileTransfer'
  | 'keyValueStore'
>;

/**
 * Changes a user's photos on this device, one operation at a time. A photo is pending until its
 * upload succeeds; from then on it is a record, whose edits go through sync.
 */
export class PhotoLibrary {
  private readonly mutex = new Mutex();
  private isLoaded = false;

  readonly files: PhotoFiles;
  readonly pending: PendingPhotoStore;

  constructor(
    private readonly session: UserSession,
    private readonly services: PhotoServices,
  ) {
    this.files = new PhotoFiles(session, services);
    this.pending = new PendingPhotoStore(
      services.keyValueStore,
      session.user.id,
    );
  }

  /** Reads the stored queue, which every other operation also does first. */
  open(): Promise<void> {
    return this.runOperation(() => Promise.resolve());
  }

  /** Moves the file at `sourceUri` to durable storage and queues it. */
  addPhoto(
    projectId: string,
    sourceUri: string,
    details: PhotoDetails,
  ): Promise<void> {
    return this.runOperation(async () => {
      await this.session.store.loadProjects([projectId]);
      const photos = mergePhotos(
        this.getRecords(projectId).listRecords('photo'),
        this.listPendingPhotos(projectId),
      );
      if (photos.length >= RECORD_LIMITS.photo.maximum) {
        throw new RecordLimitError('photo');
      }
      const identity = { id: this.services.createId(), projectId };
      await this.files.importImage(identity, sourceUri);
      await this.pending.putPhoto({
        ...identity,
        details,
        edits: {},
        failureCount: 0,
        failure: null,
        isDiscarded: false,
      });
    });
  }

  updatePhoto(
    { id, projectId }: PhotoIdentity,
    changes: Partial<PhotoDetails>,
  ): Promise<void> {
    return this.runOperation(() => {
      const photo = this.pending.findPhoto(id);
      return photo
        ? this.pending.putPhoto({
            ...photo,
            details: { ...photo.details, ...changes },
            edits: { ...photo.edits, ...changes },
          })
        : this.session.writer.update('photo', projectId, id, changes);
    });
  }

  deletePhoto({ id, projectId }: PhotoIdentity): Promise<void> {
    return this.runOperation(() => {
      const photo = this.pending.findPhoto(id);
      return photo
        ? this.pending.putPhoto({ ...photo, isDiscarded: true })
        : this.session.writer.delete('photo', projectId, id);
    });
  }

  setUploadState(
    photoId: string,
    state: Pick<PendingPhoto, 'failure' | 'failureCount'>,
  ): Promise<void> {
    return this.runOperation(async () => {
      const photo = this.pending.findPhoto(photoId);
      if (photo) {
        await this.pending.putPhoto({ ...photo, ...state });
      }
    });
  }

  /** False for an attachment whose expense or defect is still an unsaved form. */
  hasSavedParent({ projectId, details }: PendingPhoto): boolean {
    const parentId = getParentId(details);
    return !parentId || !!this.getRecords(projectId).getStored(parentId);
  }

  /** Drops the attachments of a form that was closed without being saved. */
  discardDraftAttachments(parentId: string): Promise<void> {
    return this.runOperation(() =>
      this.removePendingPhotos(
        photo =>
          getParentId(photo.details) === parentId &&
          !this.hasSavedParent(photo),
      ),
    );
  }

  /** Call after a sync, which has delivered any attempt that reached the server. */
  removeDiscardedPhotos(uploadingPhotoId: string | undefined): Promise<void> {
    return this.runOperation(() =>
      this.removePendingPhotos(
        ({ id, isDiscarded }) => isDiscarded && id !== uploadingPhotoId,
      ),
    );
  }

  async completeUpload(record: Photo): Promise<void> {
    // A pull brings the record with its timestamps, which an edit has to exceed. The response
    // has none, so it is stored only if the pull fails.
    await this.session.syncEngine.syncNow().catch(() => undefined);
    await this.session.writer.insertServerRecord('photo', record);
    await this.reconcileProject(record.projectId);
  }

  /** Brings a project's pending photos, attachments and files in line with its records. */
  reconcileProject(projectId: string): Promise<void> {
    return this.runOperation(() => this.reconcile(projectId));
  }

  private runOperation(operation: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.isLoaded) {
        await this.pending.loadPhotos();
        const projectIds = this.pending.listPhotos().map(p => p.projectId);
        await this.session.store.loadProjects(projectIds);
        // No form survives a restart, so an attachment without a parent has been abandoned.
        await this.removePendingPhotos(photo => !this.hasSavedParent(photo));
        for (const projectId of new Set(projectIds)) {
          await this.reconcile(projectId);
        }
        this.isLoaded = true;
      }
      await operation();
    });
  }

  private getRecords(projectId: string) {
    return this.session.store.getProjectRecords(projectId);
  }

  private listPendingPhotos(projectId: string): PendingPhoto[] {
    return this.pending.listPhotos().filter(p => p.projectId === projectId);
  }

  private async removePendingPhotos(
    isRemoved: (photo: PendingPhoto) => boolean,
  ): Promise<void> {
    for (const photo of this.pending.listPhotos().filter(isRemoved)) {
      await this.forwardEdits(photo);
      await this.pending.removePhoto(photo.id);
      await this.deleteUnusedFiles(photo.projectId);
    }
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

  private async reconcile(projectId: string): Promise<void> {
    await this.removePendingPhotos(
      photo => photo.projectId === projectId && this.isSettled(photo),
    );
    // A reference to a deleted expense or defect reads as null.
    const orphans = this.getRecords(projectId)
      .listRecords('photo')
      .filter(photo => isAttachment(photo) && !getParentId(photo));
    for (const { id } of orphans) {
      await this.session.writer.delete('photo', projectId, id);
    }
    await this.deleteUnusedFiles(projectId);
  }

  /** True if the server has the photo, or if its project or its parent has been deleted. */
  private isSettled({ id, projectId, details }: PendingPhoto): boolean {
    const records = this.getRecords(projectId);
    const parentId = getParentId(details);
    const parent = parentId ? records.getStored(parentId) : undefined;
    return (
      records.isProjectDeleted() ||
      records.getStored(id) !== undefined ||
      (parent !== undefined && !records.getRecord(parent.entity, parent.id))
    );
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
