import { Emitter } from '../../../shared/application/Emitter';
import type { KeyValueStore } from '../../../shared/application/ports/KeyValueStore';
import { readJsonValues } from '../../../shared/application/store/readJsonValues';
import { getPendingPhotoKeyPrefix } from '../../../shared/application/store/storageKeys';
import type { PendingPhoto } from '../domain/photoItem';

/** The stored upload queue, with one key for each photo. Memory changes only after storage has. */
export class PendingPhotoStore {
  private readonly changes = new Emitter();
  private readonly keyPrefix: string;
  private photos: readonly PendingPhoto[] = [];

  readonly subscribe = this.changes.subscribe;
  /** The array keeps its identity until a photo changes. */
  readonly listPhotos = (): readonly PendingPhoto[] => this.photos;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    userId: string,
  ) {
    this.keyPrefix = getPendingPhotoKeyPrefix(userId);
  }

  async loadPhotos(): Promise<void> {
    const keys = await this.keyValueStore.getAllKeys();
    const photos = await readJsonValues<PendingPhoto>(
      this.keyValueStore,
      keys.filter(key => key.startsWith(this.keyPrefix)),
    );
    this.setPhotos(photos.filter(photo => photo !== null));
  }

  findPhoto(photoId: string): PendingPhoto | undefined {
    return this.photos.find(({ id }) => id === photoId);
  }

  async putPhoto(photo: PendingPhoto): Promise<void> {
    await this.keyValueStore.setMany({
      [this.keyPrefix + photo.id]: JSON.stringify(photo),
    });
    this.setPhotos(
      this.findPhoto(photo.id)
        ? this.photos.map(item => (item.id === photo.id ? photo : item))
        : [...this.photos, photo],
    );
  }

  async removePhoto(photoId: string): Promise<void> {
    await this.keyValueStore.removeMany([this.keyPrefix + photoId]);
    this.setPhotos(this.photos.filter(({ id }) => id !== photoId));
  }

  private setPhotos(photos: readonly PendingPhoto[]): void {
    this.photos = photos;
    this.changes.emit();
  }
}
