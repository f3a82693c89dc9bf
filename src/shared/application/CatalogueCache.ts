import type { Catalogue } from '../api/catalogue';
import { unwrapResponse } from './api/ApiError';
import type { ApiClient } from './api/createApiClient';
import { Emitter } from './Emitter';
import type { KeyValueStore } from './ports/KeyValueStore';
import { CATALOGUE_KEY } from './store/storageKeys';

const MAX_AGE_MS = 3_600_000;

interface CachedCatalogue {
  etag: string;
  catalogue: Catalogue;
}

/** Downloads and stores the catalogue. Returns `current` when its ETag is still valid. */
async function downloadCatalogue(
  apiClient: ApiClient,
  keyValueStore: KeyValueStore,
  current?: CachedCatalogue,
): Promise<CachedCatalogue> {
  const result = await apiClient.GET('/catalogue', {
    params: { header: { 'If-None-Match': current?.etag } },
  });
  if (current && result.response.status === 304) {
    return current;
  }
  const downloaded = {
    catalogue: unwrapResponse(result),
    etag: result.response.headers.get('ETag') ?? '',
  };
  await keyValueStore.setMany({ [CATALOGUE_KEY]: JSON.stringify(downloaded) });
  return downloaded;
}

/** The device's copy of the catalogue. An open cache always has one. */
export class CatalogueCache {
  private readonly changes = new Emitter();
  private staleAt = 0;

  readonly subscribe = this.changes.subscribe;

  private constructor(
    private readonly apiClient: ApiClient,
    private readonly keyValueStore: KeyValueStore,
    private cached: CachedCatalogue,
  ) {}

  /** Uses the network only when the device has no copy. */
  static async open(
    apiClient: ApiClient,
    keyValueStore: KeyValueStore,
  ): Promise<CatalogueCache> {
    const json = await keyValueStore.getItem(CATALOGUE_KEY);
    const cached = json
      ? (JSON.parse(json) as CachedCatalogue)
      : await downloadCatalogue(apiClient, keyValueStore);
    return new CatalogueCache(apiClient, keyValueStore, cached);
  }

  getCatalogue(): Catalogue {
    return this.cached.catalogue;
  }

  getEtag(): string {
    return this.cached.etag;
  }

  /** Revalidates the copy on the first call, and at most once an hour after it. */
  async refreshIfStale(now: number): Promise<void> {
    if (now < this.staleAt) {
      return;
    }
    const previous = this.cached;
    this.cached = await downloadCatalogue(
      this.apiClient,
      this.keyValueStore,
      previous,
    );
    this.staleAt = now + MAX_AGE_MS;
    if (this.cached !== previous) {
      this.changes.emit();
    }
  }
}
