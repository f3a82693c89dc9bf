import { randomUUID } from 'node:crypto';

import { createFakeAppLifecycle } from './fakes/fakeAppLifecycle';
import { createFakeConnectivity } from './fakes/fakeConnectivity';
import { createFakeFileStore } from './fakes/fakeFiles';
import { createFakeKeyValueStore } from './fakes/fakeKeyValueStore';
import { createFakeShareSheet } from './fakes/fakeShareSheet';
import { createFakeTokenStore } from './fakes/fakeTokenStore';
import type { EntityName, EntityRecord } from '../src/shared/api/records';
import {
  openUserSession,
  type SessionServices,
  type SignInResult,
  type UserSession,
} from '../src/shared/application/session/UserSession';
import type { RecordEdit } from '../src/shared/application/store/applyEdit';
import type { UserCreatedEntity } from '../src/shared/application/store/entityRules';
import type { StoredRecord } from '../src/shared/application/store/StoredRecord';

export type Backend = Pick<SessionServices, 'apiBaseUrl' | 'clock' | 'fetch'>;

export function createSessionServices(backend: Backend) {
  const values = new Map<string, string>();
  const fileStore = createFakeFileStore();
  return {
    ...backend,
    appVersion: '1.0.0',
    appLifecycle: createFakeAppLifecycle(),
    connectivity: createFakeConnectivity(),
    createId: (): string => randomUUID(),
    fileStore,
    keyValueStore: createFakeKeyValueStore(values),
    shareSheet: createFakeShareSheet(fileStore),
    tokenStore: createFakeTokenStore(),
    values,
  };
}

export function toCreateEdit<Entity extends UserCreatedEntity>(
  entity: Entity,
  { id, projectId: _projectId, ...fields }: EntityRecord<Entity>,
): RecordEdit {
  return { action: 'create', entity, id, fields } as unknown as RecordEdit;
}

type Interceptor = (
  send: () => Promise<Response>,
  request: Request,
) => Promise<Response>;

/** The real store and sync client over fake storage. It syncs only when told to. */
export class TestDevice {
  readonly services: ReturnType<typeof createSessionServices>;
  session!: UserSession;
  /** Milliseconds that this device's clock is ahead of the server's. */
  clockSkew = 0;
  /** Wraps every request. */
  intercept: Interceptor = send => send();

  private constructor(
    backend: Backend,
    private readonly credentials: SignInResult,
  ) {
    this.services = createSessionServices({
      apiBaseUrl: backend.apiBaseUrl,
      clock: { getTime: () => backend.clock.getTime() + this.clockSkew },
      fetch: request => this.intercept(() => backend.fetch(request), request),
    });
  }

  static async open(
    backend: Backend,
    credentials: SignInResult,
  ): Promise<TestDevice> {
    const device = new TestDevice(backend, credentials);
    await device.restart();
    return device;
  }

  get writer() {
    return this.session.writer;
  }

  /** Discards everything in memory, as when the app is killed. */
  async restart(): Promise<void> {
    this.session = await openUserSession(
      this.services,
      this.credentials,
      () => {
        throw new Error('The server refused the token.');
      },
    );
  }

  sync(): Promise<void> {
    return this.session.syncEngine.syncNow();
  }

  /** Wraps the next request that carries changes. */
  interceptNextPush(interceptor: Interceptor): void {
    this.intercept = async (send, request) => {
      if (!(await request.clone().text()).includes('"changes":[{')) {
        return send();
      }
      this.intercept = next => next();
      return interceptor(send, request);
    };
  }

  /** Saves records of one project in one write. */
  create<Entity extends UserCreatedEntity>(
    entity: Entity,
    ...records: EntityRecord<Entity>[]
  ): Promise<void> {
    const edits = records.map(record => toCreateEdit(entity, record));
    return this.writer.write(records[0]!.projectId, edits);
  }

  /** The records of every project, sorted by id. */
  async list<Entity extends EntityName>(
    entity: Entity,
  ): Promise<EntityRecord<Entity>[]> {
    const { store } = this.session;
    await store.loadProjects(store.listProjectIds());
    return store
      .listProjectIds()
      .flatMap(id => store.getProjectRecords(id).listRecords(entity))
      .sort((first, second) => (first.id < second.id ? -1 : 1));
  }

  async listRejected(): Promise<StoredRecord[]> {
    const records = await this.session.store.listUnsyncedRecords();
    return records.filter(({ rejection }) => rejection);
  }
}
