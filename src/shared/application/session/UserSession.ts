import type { components } from '../../api/schema.generated';
import {
  type ApiClient,
  createApiClient,
  type Credentials,
} from '../api/createApiClient';
import { CatalogueCache } from '../CatalogueCache';
import type { Services } from '../ports/Services';
import { LocalStore } from '../store/LocalStore';
import { RecordWriter } from '../store/RecordWriter';
import { SummaryUpdater } from '../SummaryUpdater';
import { DerivedFieldsWriter } from '../sync/DerivedFieldsWriter';
import { SyncClient } from '../sync/SyncClient';
import { SyncEngine } from '../sync/SyncEngine';

export type SignInResult = components['schemas']['SignInResult'];
export type User = SignInResult['user'];

export type SessionServices = Pick<
  Services,
  | 'apiBaseUrl'
  | 'appLifecycle'
  | 'appVersion'
  | 'clock'
  | 'connectivity'
  | 'createId'
  | 'fetch'
  | 'fileStore'
  | 'keyValueStore'
  | 'shareSheet'
  | 'tokenStore'
>;

/** Everything that exists only while a user is signed in. */
export interface UserSession {
  user: User;
  /** For requests that bypass `apiClient`, such as uploads and the chat stream. */
  token: string;
  /** Call when such a request gets a 401. It ends the session as a 401 from `apiClient` does. */
  reportUnauthorized: () => void;
  apiClient: ApiClient;
  catalogueCache: CatalogueCache;
  store: LocalStore;
  writer: RecordWriter;
  syncEngine: SyncEngine;
  /**
   * Resolves once the queue is pushed, the server's changes are pulled, and the server has the
   * project's current derived fields. Await it before a question or an export. Rejects offline.
   */
  syncProject: (projectId: string) => Promise<void>;
  /** Starts the background work: syncs, catalogue checks and project summaries. */
  start: () => void;
  /** Stops the background work and waits for the store's last write. */
  close: () => Promise<void>;
}

/** Needs the network only when the device has no catalogue. */
export async function openUserSession(
  services: SessionServices,
  { token, user }: SignInResult,
  onUnauthorized: Credentials['onUnauthorized'],
): Promise<UserSession> {
  const apiClient = createApiClient(services, { token, onUnauthorized });
  const [store, catalogueCache] = await Promise.all([
    LocalStore.open(services.keyValueStore, user.id),
    CatalogueCache.open(apiClient, services.keyValueStore),
  ]);
  const writer = new RecordWriter(store, services);
  const derivedFields = new DerivedFieldsWriter(
    store,
    writer,
    catalogueCache,
    services.clock,
  );
  const syncClient = new SyncClient(store, apiClient, services, projectId =>
    derivedFields.writeDerivedFields(projectId),
  );
  const syncEngine = new SyncEngine(store, services, () =>
    syncClient.synchroniseRecords(),
  );
  const summaryUpdater = new SummaryUpdater(store, catalogueCache);

  return {
    user,
    token,
    reportUnauthorized() {
      // The 401 of this request has the error code, which says whether the account was deleted.
      const endSession = () => onUnauthorized();
      apiClient.GET('/me').then(endSession, endSession);
    },
    apiClient,
    catalogueCache,
    store,
    writer,
    syncEngine,
    async syncProject(projectId) {
      await syncEngine.syncNow();
      await derivedFields.saveGeneratedLines(projectId);
      await derivedFields.writeDerivedFields(projectId);
      if (store.countRecords('edited') + store.countRecords('derived') > 0) {
        await syncEngine.syncNow();
      }
    },
    start() {
      // After a failure the stored catalogue stays in use, and the next sync tries again.
      syncEngine.subscribeToSuccess(() => {
        catalogueCache
          .refreshIfStale(services.clock.getTime())
          .catch(() => undefined);
      });
      syncEngine.start();
      summaryUpdater.start();
    },
    close() {
      syncEngine.stop();
      summaryUpdater.stop();
      return store.close();
    },
  };
}
