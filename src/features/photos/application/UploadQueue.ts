import type { PhotoLibrary, PhotoServices } from './PhotoLibrary';
import type { EntityName, Photo } from '../../../shared/api/records';
import { Emitter } from '../../../shared/application/Emitter';
import type { UserSession } from '../../../shared/application/session/UserSession';
import type { StoreEvent } from '../../../shared/application/store/LocalStore';
import {
  getParentId,
  type PendingPhoto,
  type UploadFailure,
} from '../domain/photoItem';

/** The delay before each of the three retries. */
const RETRY_DELAYS_MS = [2_000, 4_000, 8_000];

/** Repeating the request cannot change these responses. */
const PERMANENT_FAILURES: Partial<Record<number, UploadFailure>> = {
  409: 'limit',
  413: 'refused',
  422: 'refused',
};

const RELATED_ENTITIES: EntityName[] = ['photo', 'expense', 'defect'];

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
        this.resumeAfter(library.removeDiscardedPhotos(this.current?.photoId)),
      ),
    ];
    this.resumeAfter(library.open());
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

  /** A step rejects only when device storage fails. The next successful sync resumes the queue. */
  private resumeAfter(step = Promise.resolve()): void {
    step.then(() => this.uploadNextPhoto()).catch(() => undefined);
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
    this.resumeAfter();
  }

  private handleDeviceChange(): void {
    this.isInterrupted = true;
    this.cancelRetryDelay();
    this.resumeAfter();
  }

  private handleStoreWrite(event: StoreEvent): void {
    const relevantChanges = event.filter(
      ({ entity, projectId }) =>
        RELATED_ENTITIES.includes(entity) ||
        !this.session.store.findProject(projectId),
    );
    new Set(relevantChanges.map(({ projectId }) => projectId)).forEach(
      projectId => this.resumeAfter(this.library.reconcileProject(projectId)),
    );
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
      .find(p => !p.failure && !p.isDiscarded && !this.library.isUnsaved(p));
    if (!photo) {
      return;
    }
    this.isInterrupted = false;
    this.setCurrent({ photoId: photo.id, fraction: 0 });
    try {
      const result = await this.sendPhoto(photo).catch(
        () => 'transfer' as const,
      );
      await (typeof result === 'string'
        ? this.recordFailure(photo, result)
        : this.library.completeUpload(result));
    } finally {
      this.setCurrent(null);
    }
    await this.uploadNextPhoto();
  }

  private async sendPhoto(photo: PendingPhoto): Promise<Photo | UploadFailure> {
    const { files } = this.library;
    const { syncEngine, token } = this.session;
    // React Native reports an unreadable file as a network failure.
    if (!(await files.findUri(photo, 'image'))) {
      return 'missingFile';
    }
    // The server must have the project, and the record that the photo refers to.
    if (syncEngine.getStatus().pendingCount > 0) {
      await syncEngine.syncNow();
    }
    if (this.hasRejectedReference(photo)) {
      return 'rejectedReference';
    }
    const fields = Object.entries({ id: photo.id, ...photo.details }).filter(
      (entry): entry is [string, string] => entry[1] !== null,
    );
    const { status, body } = await this.services.fileTransfer.uploadFile({
      url: `${this.services.apiBaseUrl}/projects/${photo.projectId}/photos`,
      token,
      path: files.getPath(photo, 'image'),
      fields: Object.fromEntries(fields),
      onProgress: fraction => this.setCurrent({ photoId: photo.id, fraction }),
      signal: this.controller.signal,
    });
    if (status === 401) {
      this.stop();
      this.session.reportUnauthorized();
    }
    return status === 201
      ? (JSON.parse(body) as Photo)
      : (PERMANENT_FAILURES[status] ?? 'transfer');
  }

  /** The server would answer 422, which otherwise means that the file is unusable. */
  private hasRejectedReference({ projectId, details }: PendingPhoto): boolean {
    const records = this.session.store.getProjectRecords(projectId);
    return [projectId, details.taskId, getParentId(details)].some(id => {
      const record = id ? records.getStored(id) : undefined;
      return Boolean(record?.rejection && !record.server);
    });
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
        this.resumeAfter();
      }, delayMs);
    }
    await this.library.setUploadState(photo.id, {
      failureCount: photo.failureCount + 1,
      failure: delayMs ? null : failure,
    });
  }
}
