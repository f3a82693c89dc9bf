import { PendingPhotoStore } from './PendingPhotoStore';
import { PhotoFiles, type PhotoIdentity } from './PhotoFiles';
import { PhotoReconciler } from './PhotoReconciler';
import type { Photo } from '../../../shared/api/records';
import { Mutex } from '../../../shared/application/Mutex';
import type { Services } from '../../../shared/application/ports/Services';
import type { UserSession } from '../../../shared/application/session/UserSession';
import {
  RECORD_LIMITS,
  RecordLimitError,
} from '../../../shared/application/store/recordLimits';
import {
  getParentId,
  mergePhotos,
  type PendingPhoto,
  type PhotoDetails,
  recoverDetails,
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
  private readonly reconciler: PhotoReconciler;
  private isLoaded = false;
  private isOpen = false;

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
    this.reconciler = new PhotoReconciler(session, this.pending, this.files);
  }

  /** Reads the stored queue, which every other operation also does first. */
  open(): Promise<void> {
    this.isOpen = true;
    return this.runOperation(() => Promise.resolve());
  }

  close(): void {
    this.isOpen = false;
  }

  /** Moves the file at `sourceUri` to durable storage and queues it. Returns the photo's id. */
  addPhoto(
    projectId: string,
    sourceUri: string,
    details: PhotoDetails,
    { isDraft = false } = {},
  ): Promise<string> {
    return this.runOperation(async () => {
      const { store } = this.session;
      await store.loadProjects([projectId]);
      const photos = mergePhotos(
        store.getProjectRecords(projectId).listRecords('photo'),
        this.pending.listPhotos(),
        projectId,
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
        isDraft,
      });
      return identity.id;
    });
  }

  saveDraft(photoId: string, details: PhotoDetails): Promise<void> {
    return this.updatePendingPhoto(photoId, { details, isDraft: false });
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
    return this.updatePendingPhoto(photoId, state);
  }

  /** True while the photo's form is unsaved: New photo, or its expense or defect. */
  isUnsaved({ projectId, details, isDraft }: PendingPhoto): boolean {
    const parentId = getParentId(details);
    const records = this.session.store.getProjectRecords(projectId);
    return isDraft || (!!parentId && !records.getStored(parentId));
  }

  /** True while the expense or defect `parentId` has photos and is not saved. */
  hasUnsavedPhotos(parentId: string): boolean {
    return this.pending
      .listPhotos()
      .some(
        photo =>
          !photo.isDiscarded &&
          getParentId(photo.details) === parentId &&
          this.isUnsaved(photo),
      );
  }

  /** Calls `listener` when a pending photo or a record changes. Returns the unsubscribe function. */
  readonly subscribe = (listener: () => void): (() => void) => {
    const unsubscribers = [this.pending, this.session.store].map(source =>
      source.subscribe(listener),
    );
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  };

  /**
   * Drops the unsaved photos among `ids`, which are ids of photos or of their parents. An expired
   * session also closes forms, so a closed library keeps the photos for the next sign-in.
   */
  discardUnsavedPhotos(ids: readonly string[]): Promise<void> {
    return this.runOperation(() =>
      this.reconciler.removePendingPhotos(
        photo =>
          this.isOpen &&
          ids.includes(getParentId(photo.details) ?? photo.id) &&
          this.isUnsaved(photo),
      ),
    );
  }

  /** Call after a sync, which has delivered any attempt that reached the server. */
  removeDiscardedPhotos(uploadingPhotoId: string | undefined): Promise<void> {
    return this.runOperation(() =>
      this.reconciler.removePendingPhotos(
        ({ id, isDiscarded }) => isDiscarded && id !== uploadingPhotoId,
      ),
    );
  }

  /** Unlike `reconcileProject`, this reads no directory unless it removes a photo. */
  removeObsoletePhotos(): Promise<void> {
    return this.runOperation(() => this.reconciler.removeObsoletePhotos());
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
    return this.runOperation(() => this.reconciler.reconcileProject(projectId));
  }

  private runOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      if (!this.isLoaded) {
        await this.loadQueue();
        this.isLoaded = true;
      }
      return operation();
    });
  }

  private async loadQueue(): Promise<void> {
    await this.pending.loadPhotos();
    const photos = this.pending.listPhotos();
    const projectIds = [...new Set(photos.map(photo => photo.projectId))];
    await this.session.store.loadProjects(projectIds);
    // No form survives a restart, and a camera photo has no other copy.
    for (const photo of photos.filter(item => this.isUnsaved(item))) {
      const details = recoverDetails(photo.details);
      await this.pending.putPhoto({ ...photo, details, isDraft: false });
    }
    for (const projectId of projectIds) {
      await this.reconciler.reconcileProject(projectId);
    }
  }

  private updatePendingPhoto(
    photoId: string,
    changes: Partial<PendingPhoto>,
  ): Promise<void> {
    return this.runOperation(async () => {
      const photo = this.pending.findPhoto(photoId);
      if (photo) {
        await this.pending.putPhoto({ ...photo, ...changes });
      }
    });
  }
}
