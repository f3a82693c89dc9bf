import type { PhotoLibrary, PhotoServices } from './PhotoLibrary';
import { sendPhoto } from './sendPhoto';
import type { EntityName } from '../../../shared/api/records';
import { Emitter } from '../../../shared/application/Emitter';
import type { UserSession } from '../../../shared/application/session/UserSession';
import type { StoreEvent } from '../../../shared/application/store/LocalStore';
import type { PendingPhoto, UploadFailure } from '../domain/photoItem';

/** The delay before each of the three retries. */
const RETRY_DELAYS_MS = [2_000, 4_000, 8_000];

const PARENT_ENTITIES: EntityName[] = ['expense', 'defect'];

/** Uploads pending photos one at a time, while the device is online and the app is active. */
export class UploadQueue {
  private readonly progressChanges = new Emitter();
  private controller = new AbortController();
  private unsubscribers: (() => void)[] = [];
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private current: { photoId: string; fraction: number } | null = null;
  private isInterrupted = false;

  readonly subscribeToProgress = this.progressChanges.subscribe;

  constructor(
    private readonly library: PhotoLibrary,
    private readonly session: UserSession,
    private readonly services: PhotoServices,
  ) {}

  start(): void {
    const { library, services, session } = this;
    this.controller = new AbortController();
    this.unsubscribers = [
      library.pending.subscribe(() => this.handleQueueChange()),
      services.connectivity.subscribe(() => this.handleDeviceChange()),
      services.appLifecycle.subscribe(() => this.handleDeviceChange()),
      session.store.subscribe(event => this.handleStoreWrite(event)),
      session.syncEngine.subscribeToSuccess(() =>
        this.resumeUploads(
          library.removeDiscardedPhotos(this.current?.photoId),
        ),
      ),
    ];
    this.resumeUploads(library.open());
  }

  stop(): void {
    this.unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
    this.library.close();
    this.controller.abort();
    this.cancelRetryDelay();
  }

  /** Returns the fraction sent, or null unless the photo is being uploaded. */
  getProgress(photoId: string): number | null {
    return this.current?.photoId === photoId ? this.current.fraction : null;
  }

  retryUpload(photoId: string): Promise<void> {
    this.cancelRetryDelay();
    const state = { failure: null, failureCount: 0 };
    return this.library.setUploadState(photoId, state);
  }

  /** `prerequisite` rejects only when device storage fails. The next successful sync resumes the queue. */
  private resumeUploads(prerequisite = Promise.resolve()): void {
    prerequisite.then(() => this.uploadNextPhoto()).catch(() => undefined);
  }

  private canUpload(): boolean {
    const { appLifecycle, connectivity } = this.services;
    return (
      !this.controller.signal.aborted &&
      connectivity.isOnline() &&
      appLifecycle.isActive()
    );
  }

  private cancelRetryDelay(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }

  private handleQueueChange(): void {
    const photos = this.library.pending.listPhotos();
    this.session.syncEngine.setPendingPhotoCount(
      photos.filter(photo => !photo.isDiscarded).length,
    );
    this.resumeUploads();
  }

  private handleDeviceChange(): void {
    this.isInterrupted = true;
    this.cancelRetryDelay();
    this.resumeUploads();
  }

  private handleStoreWrite(event: StoreEvent): void {
    const { library, session } = this;
    const changedProjectIds = event
      .filter(
        ({ entity, projectId }) =>
          entity === 'photo' || !session.store.findProject(projectId),
      )
      .map(({ projectId }) => projectId);
    for (const projectId of new Set(changedProjectIds)) {
      this.resumeUploads(library.reconcileProject(projectId));
    }
    // Saving a parent releases its pending photos, and deleting it makes them obsolete.
    if (event.some(({ entity }) => PARENT_ENTITIES.includes(entity))) {
      this.resumeUploads(library.removeObsoletePhotos());
    }
  }

  private setCurrent(current: UploadQueue['current']): void {
    this.current = current;
    this.progressChanges.emit();
  }

  private async uploadNextPhoto(): Promise<void> {
    if (this.current || this.retryTimer || !this.canUpload()) {
      return;
    }
    const photo = this.library.pending
      .listPhotos()
      .find(
        item =>
          !item.failure && !item.isDiscarded && !this.library.isUnsaved(item),
      );
    if (!photo) {
      return;
    }
    this.isInterrupted = false;
    this.setCurrent({ photoId: photo.id, fraction: 0 });
    try {
      await this.uploadPhoto(photo);
    } finally {
      this.setCurrent(null);
    }
    await this.uploadNextPhoto();
  }

  private async uploadPhoto(photo: PendingPhoto): Promise<void> {
    const { library, services, session } = this;
    const result = await sendPhoto(photo, {
      files: library.files,
      services,
      session,
      onProgress: fraction => this.setCurrent({ photoId: photo.id, fraction }),
      signal: this.controller.signal,
    }).catch(() => 'transfer' as const);

    if (result === 'unauthorized') {
      this.stop();
      session.reportUnauthorized();
    } else if (typeof result === 'string') {
      await this.recordFailure(photo, result);
    } else {
      await library.completeUpload(result);
    }
  }

  private async recordFailure(
    photo: PendingPhoto,
    failure: UploadFailure,
  ): Promise<void> {
    // Going offline, leaving the app and signing out use up no retry.
    if (!this.canUpload() || (failure === 'transfer' && this.isInterrupted)) {
      return;
    }
    const delayMs =
      failure === 'transfer' ? RETRY_DELAYS_MS[photo.failureCount] : undefined;
    if (delayMs) {
      this.retryTimer = setTimeout(() => {
        this.retryTimer = undefined;
        this.resumeUploads();
      }, delayMs);
    }
    await this.library.setUploadState(photo.id, {
      failureCount: photo.failureCount + 1,
      failure: delayMs ? null : failure,
    });
  }
}
