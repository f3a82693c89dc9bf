import { randomUUID } from 'node:crypto';

import { addAccountRoutes } from './accountRoutes';
import { addCatalogueRoute } from './catalogueRoute';
import { addCrudRoutes } from './crudRoutes';
import { getToken, HttpError, type RouteHandler, runHandler } from './http';
import { addPhotoRoutes } from './photoRoutes';
import { RecordTable } from './RecordTable';
import { addSyncRoute } from './syncRoute';
import type { EntityName, EntityRecord } from '../../src/shared/api/records';
import type { Clock } from '../../src/shared/application/ports/Clock';
import type {
  SignInResult,
  User,
} from '../../src/shared/application/session/UserSession';

export const API_BASE_URL = 'http://api.test';

/** A project's `id` and its children's `projectId` tie these together. */
export type RecordsByEntity = {
  [Entity in EntityName]?: EntityRecord<Entity>[];
};

/** The API's routes over in-memory tables. Pass `fetch` to the app. */
export class InMemoryApi {
  readonly usersByEmail = new Map<string, User>();
  readonly usersByToken = new Map<string, User>();
  readonly deletedUserIds = new Set<string>();
  readonly table: RecordTable;
  /** Each request so far, as `METHOD /path`. */
  readonly requestLog: string[] = [];
  /** While false, `fetch` rejects as it does without a connection. */
  isReachable = true;
  epoch: string = randomUUID();
  private readonly routes: { pattern: RegExp; handler: RouteHandler }[] = [];

  constructor(readonly clock: Clock) {
    this.table = new RecordTable(clock);
    addAccountRoutes(this);
    addCatalogueRoute(this);
    addCrudRoutes(this);
    addPhotoRoutes(this);
    addSyncRoute(this);
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    if (!this.isReachable) {
      throw new TypeError('Network request failed');
    }
    const target = `${request.method} ${new URL(request.url).pathname}`;
    this.requestLog.push(target);
    const route = this.routes.find(({ pattern }) => pattern.test(target));
    if (!route) {
      throw new Error(`The in-memory API has no route for ${target}.`);
    }
    return runHandler(route.handler, {
      request,
      params: { ...route.pattern.exec(target)?.groups },
      authenticate: () => this.authenticate(request),
    });
  };

  /** `path` may have `:name` segments. A later route replaces an earlier one for its requests. */
  addRoute(method: string, path: string, handler: RouteHandler): void {
    const source = path.replace(/:(\w+)/g, '(?<$1>[^/]+)');
    this.routes.unshift({
      pattern: new RegExp(`^${method} ${source}$`),
      handler,
    });
  }

  /** Starts a session without a code, and creates the user if needed. */
  createSession(email: string): SignInResult {
    const user = this.usersByEmail.get(email) ?? {
      id: randomUUID(),
      email,
      createdAt: new Date(this.clock.getTime()).toISOString(),
    };
    const token = randomUUID();
    this.usersByEmail.set(email, user);
    this.usersByToken.set(token, user);
    return { token, user };
  }

  /** Deletes an account, as another device of the user would. */
  deleteUser(user: User): void {
    this.removeUser(user);
    this.deletedUserIds.add(user.id);
  }

  /** Removes an account without a deletion marker, as restoring an older backup would. */
  removeUser({ id, email }: User): void {
    this.usersByEmail.delete(email);
    this.table.listRows(id).forEach(row => this.table.rows.delete(row.id));
  }

  /** Creates or overwrites records, as another device of the user would. */
  insertRecords(userId: string, records: RecordsByEntity): void {
    for (const [entity, list] of Object.entries(records)) {
      list.forEach(record =>
        this.table.insertRecord(userId, entity as EntityName, record),
      );
    }
  }

  /** Deletes a record, as another device of the user would. */
  deleteRecord(id: string): void {
    const row = this.table.rows.get(id);
    if (!row) {
      throw new Error(`Record ${id} does not exist.`);
    }
    this.table.applyChange(row.userId, { ...row, isDeleted: true });
  }

  listRecords<Entity extends EntityName>(
    userId: string,
    entity: Entity,
  ): EntityRecord<Entity>[] {
    return this.table.listRecords(userId, entity);
  }

  private authenticate(request: Request): User {
    const user = this.usersByToken.get(getToken(request));
    if (user && this.deletedUserIds.has(user.id)) {
      throw new HttpError(401, 'account_deleted');
    }
    if (!user || this.usersByEmail.get(user.email)?.id !== user.id) {
      throw new HttpError(401, 'unauthorized');
    }
    return user;
  }
}
