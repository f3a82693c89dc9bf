import { Emitter } from '../Emitter';
import { Mutex } from '../Mutex';
import { countRejections } from './rejections';
import type { Services } from '../ports/Services';
import type { LocalStore } from '../store/LocalStore';

export interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** True from a failed sync until the next successful one. */
  hasFailed: boolean;
  /** Records with edits that the server has not received. */
  pendingCount: number;
  /** Photos that exist only on this device. */
  pendingPhotoCount: number;
  /** Records that the server refused, which the user must edit or discard. */
  rejectedCount: number;
  /** Null until this device has pulled all of the user's records once. */
  lastSyncedAt: number | null;
}

/** Lets the screen paint, and further edits join the batch, before a sync starts. */
const EDIT_DELAY_MS = 300;
const POLL_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Exponential backoff. `jitter`, from 0 to 1, spreads devices over the upper half of the delay. */
export function calculateRetryDelay(
  failureCount: number,
  jitter: number,
): number {
  const delay = FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1);
  return (Math.min(delay, MAX_RETRY_DELAY_MS) * (1 + jitter)) / 2;
}

/** Decides when to sync, runs one sync at a time, and reports the status. */
export class SyncEngine {
  private readonly mutex = new Mutex();
  private readonly statusChanges = new Emitter();
  private readonly successes = new Emitter();
  private unsubscribers: (() => void)[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;
  private nextSync: Promise<void> | null = null;
  private isSyncing = false;
  private failureCount = 0;
  private pendingPhotoCount = 0;
  private settledRejectedCount: number;

  readonly subscribe = this.statusChanges.subscribe;
  /** Calls the listener each time the queue has been pushed and the server's changes pulled. */
  readonly subscribeToSuccess = this.successes.subscribe;

  constructor(
    private readonly store: LocalStore,
    private readonly services: Pick<Services, 'appLifecycle' | 'connectivity'>,
    private readonly synchroniseRecords: () => Promise<void>,
  ) {
    this.settledRejectedCount = countRejections(store);
  }

  start(): void {
    this.unsubscribers = [
      this.store.subscribe(() => this.handleStoreWrite()),
      this.services.connectivity.subscribe(() => this.handleDeviceChange()),
      this.services.appLifecycle.subscribe(() => this.handleDeviceChange()),
    ];
    this.scheduleSync(0);
  }

  stop(): void {
    this.unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
    clearTimeout(this.timer);
  }

  getStatus(): SyncStatus {
    const rejectedCount = countRejections(this.store);
    return {
      isOnline: this.services.connectivity.isOnline(),
      isSyncing: this.isSyncing,
      hasFailed: this.failureCount > 0,
      pendingCount: this.store.countRecords('edited'),
      pendingPhotoCount: this.pendingPhotoCount,
      // A running sync often settles a new rejection by retrying it.
      rejectedCount: this.isSyncing
        ? Math.min(rejectedCount, this.settledRejectedCount)
        : rejectedCount,
      lastSyncedAt: this.store.getSyncState().lastSyncedAt,
    };
  }

  /** Photo files have their own upload queue, which reports its length here. */
  setPendingPhotoCount(photoCount: number): void {
    this.pendingPhotoCount = photoCount;
    this.statusChanges.emit();
  }

  /** Resolves after a complete sync that started after this call. Rejects if that sync fails. */
  syncNow(): Promise<void> {
    this.nextSync ??= this.mutex.runExclusive(() => {
      this.nextSync = null;
      return this.runSync();
    });
    return this.nextSync;
  }

  private async runSync(): Promise<void> {
    clearTimeout(this.timer);
    this.settledRejectedCount = countRejections(this.store);
    this.setSyncing(true);
    try {
      await this.synchroniseRecords();
      this.failureCount = 0;
    } catch (error) {
      this.failureCount += 1;
      throw error;
    } finally {
      this.setSyncing(false);
      this.scheduleSync(this.getNextDelay());
    }
    this.successes.emit();
  }

  private setSyncing(isSyncing: boolean): void {
    this.isSyncing = isSyncing;
    this.statusChanges.emit();
  }

  private hasQueuedEdits(): boolean {
    return this.store.countRecords('edited') > 0;
  }

  private getNextDelay(): number {
    if (this.failureCount > 0) {
      return calculateRetryDelay(this.failureCount, Math.random());
    }
    return this.hasQueuedEdits() ? EDIT_DELAY_MS : POLL_INTERVAL_MS;
  }

  private handleStoreWrite(): void {
    this.statusChanges.emit();
    if (!this.isSyncing && this.hasQueuedEdits()) {
      this.scheduleSync(EDIT_DELAY_MS);
    }
  }

  private handleDeviceChange(): void {
    this.statusChanges.emit();
    this.scheduleSync(0);
  }

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    const { appLifecycle, connectivity } = this.services;
    const isStarted = this.unsubscribers.length > 0;
    // Leaving the foreground gives queued edits one immediate attempt.
    const isDue =
      appLifecycle.isActive() || (delayMs === 0 && this.hasQueuedEdits());
    if (isStarted && isDue && connectivity.isOnline()) {
      // A failure is reported through `getStatus`, and `runSync` schedules its retry.
      this.timer = setTimeout(
        () => void this.syncNow().catch(() => undefined),
        delayMs,
      );
    }
  }
}
