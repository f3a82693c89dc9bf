import { randomUUID } from 'node:crypto';

import {
  createJsonResponse,
  HttpError,
  readJson,
  type RouteContext,
} from './http';
import type { InMemoryApi } from './InMemoryApi';
import { type Change, type Row, toRecord } from './RecordTable';
import type { EntityName } from '../../src/shared/api/records';
import type { Fields } from '../../src/shared/application/store/StoredRecord';

const COLLECTION_PATHS: [EntityName, string][] = [
  ['project', '/projects'],
  ['task', '/projects/:projectId/tasks'],
  ['expense', '/projects/:projectId/expenses'],
  ['vendor', '/projects/:projectId/vendors'],
  ['changeOrder', '/projects/:projectId/change-orders'],
  ['photo', '/projects/:projectId/photos'],
];

export function addCrudRoutes(api: InMemoryApi): void {
  const { table } = api;

  const getRow = (userId: string, id = ''): Row => {
    const row = table.rows.get(id);
    if (row && row.userId !== userId) {
      throw new HttpError(403, 'forbidden', { recordId: id });
    }
    if (!row || row.isDeleted) {
      throw new HttpError(404, 'not_found');
    }
    return row;
  };

  /** Returns the user's id, after checking that the path's project is theirs. */
  const authorise = ({ authenticate, params }: RouteContext): string => {
    const userId = authenticate().id;
    return params.projectId ? getRow(userId, params.projectId).userId : userId;
  };

  const writeChange = (userId: string, change: Change): object => {
    if (table.isForbidden(userId, change)) {
      throw new HttpError(403, 'forbidden', { recordId: change.id });
    }
    const refusal = table.applyChange(userId, change);
    if (refusal) {
      const status = refusal.code === 'limit_reached' ? 409 : 422;
      throw new HttpError(status, refusal.code, { field: refusal.field });
    }
    return toRecord(table.rows.get(change.id) as Row);
  };

  for (const [entity, path] of COLLECTION_PATHS) {
    const findTarget = (context: RouteContext) =>
      getRow(authorise(context), context.params.id);

    api.addRoute('GET', path, context => {
      const { projectId } = context.params;
      const items = table
        .listRecords(authorise(context), entity)
        .filter(record => !projectId || record.projectId === projectId);
      return { items, nextCursor: null };
    });

    api.addRoute('POST', path, async context => {
      const userId = authorise(context);
      const { id = randomUUID(), ...fields } = await readJson<
        Fields & { id?: string }
      >(context.request);
      const projectId = context.params.projectId ?? id;
      const record = writeChange(userId, { entity, id, projectId, fields });
      return createJsonResponse(record, 201);
    });

    api.addRoute('GET', `${path}/:id`, context =>
      toRecord(findTarget(context)),
    );

    api.addRoute('PATCH', `${path}/:id`, async context => {
      const { id, projectId, userId } = findTarget(context);
      const fields = await readJson<Fields>(context.request);
      return writeChange(userId, { entity, id, projectId, fields });
    });

    api.addRoute('DELETE', `${path}/:id`, context => {
      const { id, projectId, userId } = findTarget(context);
      writeChange(userId, { entity, id, projectId, isDeleted: true });
    });
  }
}
