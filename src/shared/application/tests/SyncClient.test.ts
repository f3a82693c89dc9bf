import { randomUUID } from 'node:crypto';

import {
  buildList,
  DAY_MS,
  failRequest,
  openInMemoryDevice,
} from './syncFixtures';
import {
  buildExpense,
  buildProject,
  buildTask,
  buildVendor,
  PROJECT_ID,
} from '../../../../test/factories';
import { createJsonResponse } from '../../../../test/inMemoryApi/http';
import type { TestDevice } from '../../../../test/TestDevice';
import type { SyncRequest } from '../../api/records';
import { listRejections } from '../sync/rejections';

function recordRequests(device: TestDevice): Required<SyncRequest>[] {
  const requests: Required<SyncRequest>[] = [];
  device.intercept = async (send, request) => {
    requests.push(await request.clone().json());
    return send();
  };
  return requests;
}

describe('SyncClient', () => {
  test('pulls before its first push', async () => {
    const { device } = await openInMemoryDevice();
    const requests = recordRequests(device);

    await device.sync();

    expect(requests.map(({ changes }) => changes.length)).toEqual([0, 1]);
  });

  test('pulls before it pushes again after a failure', async () => {
    const { device } = await openInMemoryDevice();
    device.interceptNextPush(failRequest);
    await expect(device.sync()).rejects.toThrow();
    const requests = recordRequests(device);

    await device.sync();

    expect(requests.map(({ changes }) => changes.length)).toEqual([0, 1]);
  });

  test('pushes at most 500 changes a request', async () => {
    const { device } = await openInMemoryDevice();
    await device.create('vendor', ...buildList(200, () => buildVendor()));
    await device.create('task', ...buildList(400, () => buildTask()));
    const requests = recordRequests(device);

    await device.sync();

    const counts = requests.map(({ changes }) => changes.length);
    expect(Math.max(...counts)).toBeLessThanOrEqual(500);
    expect(counts.reduce((total, count) => total + count)).toBe(601);
  });

  test('pushes a record after those that it refers to', async () => {
    const { device } = await openInMemoryDevice();
    const predecessor = buildTask();
    const successor = buildTask({ predecessorIds: [predecessor.id] });
    const expense = buildExpense({ taskId: successor.id });
    await device.create('expense', expense);
    await device.create('task', successor, predecessor);
    const requests = recordRequests(device);

    await device.sync();

    expect(requests[1]?.changes.map(({ id }) => id)).toEqual([
      PROJECT_ID,
      predecessor.id,
      successor.id,
      expense.id,
    ]);
  });

  test("restamps a fast clock's edits with the server's time", async () => {
    const { clock, device } = await openInMemoryDevice();
    device.clockSkew = DAY_MS;
    await device.create('expense', buildExpense());
    const requests = recordRequests(device);

    await device.sync();

    expect(requests[1]?.changes.at(-1)?.timestamps?.amount).toBe(
      clock.getTime(),
    );
  });

  test('does not resend a rejected record until the cursor advances', async () => {
    const { device } = await openInMemoryDevice();
    await device.create('expense', buildExpense({ amount: 0 }));
    await device.sync();
    const requests = recordRequests(device);

    await device.sync();

    expect(requests).toMatchObject([{ changes: [] }]);
  });

  test('reports a refused project once, not once for each of its records', async () => {
    const { api, device, userId } = await openInMemoryDevice();
    await device.create('task', buildTask(), buildTask());
    api.insertRecords(userId, {
      project: buildList(50, () => buildProject({ id: randomUUID() })),
    });

    await device.sync();

    expect(device.session.syncEngine.getStatus().rejectedCount).toBe(1);
    expect(await listRejections(device.session.store)).toMatchObject([
      { id: PROJECT_ID, rejection: { code: 'limit_reached' } },
    ]);
  });

  test('ignores an entity that it does not know', async () => {
    const { device } = await openInMemoryDevice();
    const unknown = {
      entity: 'warranty',
      id: randomUUID(),
      projectId: PROJECT_ID,
      isDeleted: false,
      fields: {},
      timestamps: {},
    };
    device.intercept = async send => {
      const body = await (await send()).json();
      return createJsonResponse({
        ...body,
        records: [unknown, ...body.records],
      });
    };

    await device.sync();

    expect(
      device.session.store.getProjectRecords(PROJECT_ID).listStored(),
    ).toMatchObject([{ entity: 'project', pending: null }]);
  });

  test('pulls from cursor 0 after an app upgrade', async () => {
    const { device } = await openInMemoryDevice();
    await device.sync();
    device.services.appVersion = '1.1.0';
    await device.restart();
    const requests = recordRequests(device);

    await device.sync();
    await device.sync();

    expect(requests.map(({ cursor }) => cursor)).toEqual([0, 1]);
  });

  test('keeps the queue when a proxy answers with an error page', async () => {
    const { device } = await openInMemoryDevice();
    device.interceptNextPush(
      async () => new Response('Bad Gateway', { status: 502 }),
    );

    await expect(device.sync()).rejects.toMatchObject({ status: 502 });

    expect(device.session.syncEngine.getStatus()).toMatchObject({
      hasFailed: true,
      pendingCount: 1,
    });
  });

  test('loses no saved edit when the app is killed between any two storage writes', async () => {
    let hasFinished = false;
    let allowedWriteCount = 0;
    for (; !hasFinished; allowedWriteCount += 1) {
      const { api, device, userId } = await openInMemoryDevice();
      const { keyValueStore } = device.services;
      const { setMany } = keyValueStore;
      let remainingCount = allowedWriteCount;
      keyValueStore.setMany = entries =>
        remainingCount-- > 0
          ? setMany(entries)
          : Promise.reject(new Error('Killed'));
      const expense = buildExpense();
      let savedAmounts: number[] = [];
      const runActions = async () => {
        await device.create('expense', expense);
        savedAmounts = [100];
        await device.sync();
        await device.writer.update('expense', PROJECT_ID, expense.id, {
          amount: 120,
        });
        savedAmounts = [120];
        await device.sync();
        await device.writer.delete('expense', PROJECT_ID, expense.id);
        savedAmounts = [];
        await device.sync();
      };
      hasFinished = await runActions().then(
        () => true,
        () => false,
      );

      keyValueStore.setMany = setMany;
      await device.restart();
      await device.sync();

      expect(
        api.listRecords(userId, 'expense').map(({ amount }) => amount),
      ).toEqual(savedAmounts);
    }
    expect(allowedWriteCount).toBeGreaterThan(7);
  });
});
