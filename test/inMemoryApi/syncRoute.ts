import { HttpError, readJson } from './http';
import type { InMemoryApi } from './InMemoryApi';
import type { Change } from './RecordTable';

const PAGE_SIZE = 1_000;

export function addSyncRoute(api: InMemoryApi): void {
  const { table } = api;

  api.addRoute('POST', '/sync', async ({ authenticate, request }) => {
    const userId = authenticate().id;
    const { cursor, changes = [] } = await readJson<{
      cursor: number;
      changes?: Change[];
    }>(request);
    const forbidden = changes.find(change => table.isForbidden(userId, change));
    if (forbidden) {
      throw new HttpError(403, 'forbidden', { recordId: forbidden.id });
    }

    const rejections = changes.flatMap(change => {
      const refusal = table.applyChange(userId, change);
      return refusal
        ? { entity: change.entity, id: change.id, ...refusal }
        : [];
    });
    const newRows = table.listRows(userId).filter(row => row.revision > cursor);
    const page = newRows.slice(0, PAGE_SIZE);
    const echoedRows = changes.flatMap(({ id }) => table.rows.get(id) ?? []);
    return {
      cursor: page.at(-1)?.revision ?? cursor,
      hasMore: newRows.length > page.length,
      epoch: api.epoch,
      serverTime: api.clock.getTime(),
      records: [...new Set([...page, ...echoedRows])].map(
        ({ userId: _userId, revision: _revision, ...record }) => record,
      ),
      rejections,
    };
  });
}
